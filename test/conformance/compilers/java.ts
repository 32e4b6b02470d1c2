import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ReferenceCompiler } from '../referenceCompiler';
import { runCommand } from '../referenceCompiler';

/** These shorten the start of a JVM. */
const STARTUP_OPTIONS = ['-XX:TieredStopAtLevel=1', '-XX:+UseSerialGC'];

/** Each program's entry point is in the class `Main`. */
export const compileProgram: ReferenceCompiler['compileProgram'] = (program, scratchDirectory) => {
  const sourcePath = join(scratchDirectory, 'Main.java');
  writeFileSync(sourcePath, program.source);
  const options = [
    ...STARTUP_OPTIONS.map((option) => `-J${option}`),
    '-encoding',
    'UTF-8',
    '-proc:none',
  ];
  const { stderr } = runCommand(['javac', ...options, '-d', scratchDirectory, sourcePath]);
  const errorLines = [...stderr.matchAll(/\.java:(\d+): error/g)].map(([, line]) => Number(line));
  return { errorLine: errorLines.length > 0 ? Math.min(...errorLines) : null, log: stderr };
};

export const getRunCommand: ReferenceCompiler['getRunCommand'] = ({ source }, scratchDirectory) => {
  const [, packageName] = /^package ([\w.]+);/m.exec(source) ?? [];
  return [
    'java',
    ...STARTUP_OPTIONS,
    '-Dfile.encoding=UTF-8',
    '-cp',
    scratchDirectory,
    packageName ? `${packageName}.Main` : 'Main',
  ];
};

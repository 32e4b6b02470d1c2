import { join } from 'node:path';

import type { ReferenceCompiler } from '../referenceCompiler';
import { runCommand } from '../referenceCompiler';

export const compileProgram: ReferenceCompiler['compileProgram'] = (program, scratchDirectory) => {
  const { status, stderr } = runCommand([
    'g++',
    '-std=c++17',
    '-w',
    '-o',
    join(scratchDirectory, 'program'),
    program.path,
  ]);
  // An error inside a header is reported at the program's line that required it.
  const line = stderr
    .split('\n')
    .find(
      (text) =>
        text.startsWith(program.path) &&
        /:\d+:\d+: +(error|fatal error|required from here)/.test(text),
    );
  return {
    errorLine: status === 0 ? null : Number(/:(\d+):\d+:/.exec(line ?? '')?.[1] ?? 0),
    log: stderr,
  };
};

export const getRunCommand: ReferenceCompiler['getRunCommand'] = (_program, scratchDirectory) => [
  join(scratchDirectory, 'program'),
];

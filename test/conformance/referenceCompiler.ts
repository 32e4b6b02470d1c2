import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

import type { ConformanceProgram } from '@glowsmith/engine/compiler/testing/conformancePrograms';

/** What test/conformance/compilers/<language>.ts exports. Both functions work in `scratchDirectory`. */
export interface ReferenceCompiler {
  /** Returns the line of the first error, or null if the program compiles. */
  compileProgram(
    program: ConformanceProgram,
    scratchDirectory: string,
  ): { errorLine: number | null; log: string };
  /** Returns the command that runs what `compileProgram` built. */
  getRunCommand(program: ConformanceProgram, scratchDirectory: string): string[];
}

/** Returns the prefix that holds the conda-forge package, installing it on first use. */
export function installCondaPackage(name: string, version: string): string {
  const prefix = join(homedir(), '.cache', 'glowsmith', `${name}-${version}`);
  if (!existsSync(join(prefix, 'conda-meta'))) {
    const options = [
      '--yes',
      '--quiet',
      '--prefix',
      prefix,
      '--override-channels',
      '--channel',
      'conda-forge',
    ];
    execFileSync('micromamba', ['create', ...options, `${name}=${version}`], { stdio: 'inherit' });
  }
  return prefix;
}

export function runCommand([command, ...commandArguments]: string[], input = '') {
  const result = spawnSync(command, commandArguments, {
    input,
    encoding: 'utf8',
    timeout: 120_000,
  });
  if (result.error) throw result.error;
  return result;
}

import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ReferenceCompiler } from '../referenceCompiler';
import { installCondaPackage, runCommand } from '../referenceCompiler';

/** The implicit usings of `dotnet new console` that Glowsmith has too. */
const GLOBAL_USINGS = [
  'System',
  'System.Collections.Generic',
  'System.Linq',
  'System.IO',
  'System.Threading',
  'System.Threading.Tasks',
];

const RUNTIME_OPTIONS = {
  framework: { name: 'Microsoft.NETCore.App', version: '10.0.0' },
};

function getDotnetRoot(): string {
  return process.env.DOTNET_ROOT ?? join(installCondaPackage('dotnet-sdk', '10'), 'lib', 'dotnet');
}

function getVersionDirectory(...segments: string[]): string {
  const directory = join(getDotnetRoot(), ...segments);
  const version = readdirSync(directory).find((name) => name.startsWith('10.'));
  if (!version) throw new Error(`${directory} has no .NET 10`);
  return join(directory, version);
}

export const compileProgram: ReferenceCompiler['compileProgram'] = (program, scratchDirectory) => {
  const usingsPath = join(scratchDirectory, 'usings.cs');
  writeFileSync(usingsPath, GLOBAL_USINGS.map((name) => `global using ${name};`).join('\n'));
  writeFileSync(
    join(scratchDirectory, 'program.runtimeconfig.json'),
    JSON.stringify({ runtimeOptions: RUNTIME_OPTIONS }),
  );
  const referenceDirectory = join(
    getVersionDirectory('packs', 'Microsoft.NETCore.App.Ref'),
    'ref',
    'net10.0',
  );
  const references = readdirSync(referenceDirectory)
    .filter((name) => name.endsWith('.dll'))
    .map((name) => `-r:${join(referenceDirectory, name)}`);
  const { stdout } = runCommand([
    join(getDotnetRoot(), 'dotnet'),
    join(getVersionDirectory('sdk'), 'Roslyn', 'bincore', 'csc.dll'),
    '-shared',
    '-keepalive:30',
    '-nologo',
    '-warn:0',
    `-out:${join(scratchDirectory, 'program.dll')}`,
    ...references,
    usingsPath,
    program.path,
  ]);
  const errorLines = [...stdout.matchAll(/\((\d+),\d+\): error/g)].map(([, line]) => Number(line));
  return { errorLine: errorLines.length > 0 ? Math.min(...errorLines) : null, log: stdout };
};

export const getRunCommand: ReferenceCompiler['getRunCommand'] = (_program, scratchDirectory) => [
  // The C locale selects the invariant culture, which orders strings as a dictionary does.
  'env',
  'LC_ALL=C.UTF-8',
  join(getDotnetRoot(), 'dotnet'),
  join(scratchDirectory, 'program.dll'),
];

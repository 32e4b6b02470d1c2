// Checks the conformance programs that changed against the real compilers.
// Usage: tsx test/conformance/checkPrograms.ts [--update] [language...]
// programs/verified.json lists the hash of each program that was checked. With --update, the real
// compiler's results become the .expected files.
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import type { ConformanceProgram } from '@glowsmith/engine/compiler/testing/conformancePrograms';
import {
  getProgramHash,
  getProgramsDirectory,
  listConformancePrograms,
} from '@glowsmith/engine/compiler/testing/conformancePrograms';
import type { ScriptLanguage } from '@glowsmith/engine/project/primitives';

import type { ReferenceCompiler } from './referenceCompiler';
import { runCommand } from './referenceCompiler';

function getReferenceResult(compiler: ReferenceCompiler, program: ConformanceProgram): string {
  const scratchDirectory = mkdtempSync(join(tmpdir(), 'conformance-'));
  try {
    const { errorLine, log } = compiler.compileProgram(program, scratchDirectory);
    if (program.isValid !== (errorLine === null))
      throw new Error(log || 'it compiles without an error');
    if (errorLine !== null) return `${errorLine}\n`;
    const { status, stdout, stderr } = runCommand(
      compiler.getRunCommand(program, scratchDirectory),
      program.input,
    );
    if (status !== 0) throw new Error(`exit code ${status}\n${stderr}`);
    return stdout;
  } finally {
    rmSync(scratchDirectory, { recursive: true });
  }
}

async function checkLanguage(language: ScriptLanguage, shouldUpdate: boolean): Promise<void> {
  const compiler: ReferenceCompiler = await import(`./compilers/${language}.ts`);
  const hashesPath = join(getProgramsDirectory(language), 'verified.json');
  const knownHashes = existsSync(hashesPath) ? JSON.parse(readFileSync(hashesPath, 'utf8')) : {};
  const verifiedHashes: Record<string, string> = {};
  let changedCount = 0;
  for (const program of listConformancePrograms(language)) {
    try {
      if (knownHashes[program.name] !== getProgramHash(program)) {
        changedCount++;
        const result = getReferenceResult(compiler, program);
        if (shouldUpdate) writeFileSync(program.expectedPath, (program.expected = result));
        if (result !== program.expected) throw new Error(`the real compiler gives:\n${result}`);
      }
      verifiedHashes[program.name] = getProgramHash(program);
    } catch (error) {
      console.error(`${language}/${program.name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
  if (shouldUpdate) writeFileSync(hashesPath, `${JSON.stringify(verifiedHashes, null, 2)}\n`);
  console.log(`${language}: checked ${changedCount} changed programs`);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { update: { type: 'boolean', default: false } },
});
const allLanguages = readdirSync(new URL('compilers', import.meta.url)).map((name) =>
  basename(name, '.ts'),
);
for (const language of positionals.length > 0 ? positionals : allLanguages) {
  await checkLanguage(language as ScriptLanguage, values.update);
}

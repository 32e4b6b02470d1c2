import { readFileSync, writeSync } from 'node:fs';

import { emitProgram } from '@glowsmith/engine/compiler/backEnd/emitProgram';
import { formatProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';
import type { ConsoleStreams } from '@glowsmith/engine/compiler/execution/programServices';
import { loadFrontEnd } from '@glowsmith/engine/compiler/loadFrontEnd';
import { runConsoleProgram } from '@glowsmith/engine/compiler/runConsoleProgram';
import { findScriptLanguage } from '@glowsmith/engine/project/records/textFiles';

import { resolveUserPath } from '../commandLine';

const STANDARD_INPUT = 0;
const STANDARD_OUTPUT = 1;
const OUTPUT_BUFFER_LENGTH = 8192;

/** The program never returns to the event loop, so its output is written synchronously. */
function writeAll(text: string): void {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length;) {
    try {
      offset += writeSync(STANDARD_OUTPUT, bytes, offset);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EAGAIN') throw error;
    }
  }
}

function createProcessStreams(): ConsoleStreams & { flush(): void } {
  let pendingOutput = '';
  function flush(): void {
    writeAll(pendingOutput);
    pendingOutput = '';
  }
  return {
    flush,
    writeOutput(text) {
      pendingOutput += text;
      if (pendingOutput.length >= OUTPUT_BUFFER_LENGTH) flush();
    },
    writeError(text) {
      flush();
      process.stderr.write(text);
    },
    readInput() {
      flush();
      return readFileSync(STANDARD_INPUT, 'utf8');
    },
  };
}

/**
 * Compiles a console program and runs it with no time budget. `npm run cli` sets a stack of 7 MB,
 * so that a program can recurse about as deeply as a native one.
 */
export async function runScript(path: string): Promise<void> {
  const language = findScriptLanguage(path);
  if (!language) throw new Error(`Expected a .cs, .java or .cpp file: ${path}`);
  const source = readFileSync(resolveUserPath(path), 'utf8');
  const frontEnd = await loadFrontEnd(language);
  const { diagnostics, program } = frontEnd.compile({
    files: [{ path, source }],
    target: 'console',
  });
  if (!program)
    throw new Error(diagnostics.map((diagnostic) => formatProblem(diagnostic, 'en')).join('\n'));

  const streams = createProcessStreams();
  const { exitCode, failure } = runConsoleProgram(emitProgram(program), streams);
  streams.flush();
  if (failure) {
    const line = failure.location && 'line' in failure.location ? `:${failure.location.line}` : '';
    throw new Error(`${path}${line}: ${failure.message}`);
  }
  process.exitCode = exitCode;
}

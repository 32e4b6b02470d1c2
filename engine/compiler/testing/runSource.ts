import { emitProgram } from '../backEnd/emitProgram';
import { formatProblem } from '../diagnostics/describeProblem';
import type { SourceText } from '../diagnostics/SourceFile';
import type { IrProgram } from '../ir/nodes';
import type { LanguageFrontEnd } from '../languageFrontEnd';
import { runConsoleProgram } from '../runConsoleProgram';

export function runIrProgram(program: IrProgram, input = '', budgetMilliseconds = 30_000) {
  let output = '';
  const streams = {
    writeOutput: (text: string) => void (output += text),
    writeError() {},
    readInput: () => input,
  };
  const result = runConsoleProgram(emitProgram(program), streams, budgetMilliseconds);
  return { ...result, output };
}

/** Compiles and runs a console program. Throws its diagnostics if it does not compile. */
export function runSource(
  frontEnd: LanguageFrontEnd,
  files: SourceText[],
  input?: string,
  budgetMilliseconds?: number,
) {
  const { diagnostics, program } = frontEnd.compile({ files, target: 'console' });
  if (!program)
    throw new Error(diagnostics.map((diagnostic) => formatProblem(diagnostic, 'en')).join('\n'));
  return runIrProgram(program, input, budgetMilliseconds);
}

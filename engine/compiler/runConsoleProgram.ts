import { FailureTracker } from './execution/FailureTracker';
import type { LinkedProgram } from './execution/linkedProgram';
import { linkProgram } from './execution/linkedProgram';
import type { ConsoleStreams } from './execution/programServices';
import { createProgramServices, ProgramExit } from './execution/programServices';
import type { ProgramCode, ScriptFailure } from './programInterface';

export type ConsoleResult = { exitCode: number; failure: ScriptFailure | null };

/** Runs the main function of a program that was compiled for the target `console`. */
export function runConsoleProgram(
  code: ProgramCode,
  streams: ConsoleStreams,
  budgetMilliseconds = Infinity,
): ConsoleResult {
  const getProgram = (): LinkedProgram => program;
  const tracker = new FailureTracker(budgetMilliseconds, getProgram);
  const program = linkProgram(
    code,
    createProgramServices(tracker, streams, Math.random, getProgram),
    (key) => {
      throw new Error(`A console program cannot call the gameplay function ${key}`);
    },
  );
  try {
    program.initialize?.();
    const result = program.main?.();
    return { exitCode: typeof result === 'number' ? result : 0, failure: null };
  } catch (error) {
    if (error instanceof ProgramExit) return { exitCode: error.exitCode, failure: null };
    return { exitCode: 1, failure: tracker.describeFailure(error) };
  }
}

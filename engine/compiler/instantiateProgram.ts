import { FailureTracker } from './execution/FailureTracker';
import type { LinkedProgram } from './execution/linkedProgram';
import { linkProgram } from './execution/linkedProgram';
import type { ConsoleStreams } from './execution/programServices';
import { createProgramServices } from './execution/programServices';
import { ScriptRegistry } from './execution/ScriptRegistry';
import type { Program, ProgramCode, ProgramHost } from './programInterface';

/** How long one handler call or task step may run. */
export const HANDLER_BUDGET_MILLISECONDS = 1000;

/** An unfinished line of this length is logged without waiting for its end. */
const MAX_PENDING_LINE_LENGTH = 4096;

function createLineWriter(writeLine: (line: string) => void): (text: string) => void {
  let pendingLine = '';
  return (text) => {
    const lines = (pendingLine + text).split('\n');
    pendingLine =
      lines[lines.length - 1].length < MAX_PENDING_LINE_LENGTH ? (lines.pop() ?? '') : '';
    for (const line of lines) writeLine(line);
  };
}

/** Makes a game's compiled scripts runnable. No statement of a script runs before `createInstance`. */
export function instantiateProgram(
  code: ProgramCode,
  host: ProgramHost,
  budgetMilliseconds = HANDLER_BUDGET_MILLISECONDS,
): Program {
  const getProgram = (): LinkedProgram => program;
  const tracker = new FailureTracker(budgetMilliseconds, getProgram);
  const registry = new ScriptRegistry(host);
  const streams: ConsoleStreams = {
    writeOutput: createLineWriter((line) => host.log('info', line)),
    writeError: createLineWriter((line) => host.log('error', line)),
    readInput: () => '',
  };
  const getRandom = () => host.getRandom?.() ?? Math.random();
  const services = {
    ...createProgramServices(tracker, streams, getRandom, getProgram),
    ...registry.createServices(),
  };
  const program = linkProgram(code, services, (key) => host.getFunction(key));

  let isInitialized = false;
  function initializeOnce(): void {
    if (isInitialized) return;
    isInitialized = true;
    program.initialize?.();
  }

  return {
    scripts: program.scripts.map((script) => registry.createDefinition(script, initializeOnce)),
    resetBudget: () => tracker.resetBudget(),
    describeFailure: (error) => tracker.describeFailure(error),
  };
}

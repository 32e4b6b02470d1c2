import { Fault } from '../library/faults';
import type { ScriptFailure } from '../programInterface';
import type { LinkedProgram } from './linkedProgram';

class BudgetExceeded {}

/**
 * Firefox throws an `InternalError`; the other engines a `RangeError` that names the stack. This can
 * run on a full stack, where compiling a regular expression would throw a `SyntaxError`.
 */
function isStackOverflow(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error.name === 'InternalError' ||
      (error instanceof RangeError && error.message.includes('stack')))
  );
}

/** A null dereference is the engine's own `TypeError`, so compiled code needs no check for it. */
function findFault(error: unknown): Fault | undefined {
  if (error instanceof Fault) return error;
  if (error instanceof TypeError && /\bnull\b|not a function/.test(error.message))
    return new Fault('nullReference');
  return error instanceof RangeError && !isStackOverflow(error)
    ? new Fault('outOfMemory')
    : undefined;
}

/** Enforces the time budget of one program, and remembers where its latest error was thrown. */
export class FailureTracker {
  /** Whether a script's finalizer has run since the latest error was thrown. */
  hasRunFinalizer = false;
  private deadline = 0;
  private latestError: unknown;
  private latestLocationIndex = -1;

  constructor(
    private readonly budgetMilliseconds: number,
    private readonly getProgram: () => LinkedProgram,
  ) {}

  resetBudget(): void {
    this.deadline = 0;
    this.latestError = undefined;
  }

  /** The budget starts at the first check, so a short handler never reads the clock. */
  readonly checkBudget = (): void => {
    const now = Date.now();
    if (this.deadline === 0) this.deadline = now + this.budgetMilliseconds;
    else if (now > this.deadline) throw new BudgetExceeded();
  };

  /** Each function that an error passes calls this. The innermost known location is kept. */
  readonly locateError = (error: unknown, locationIndex: number): unknown => {
    if (error !== this.latestError) this.hasRunFinalizer = false;
    if (error !== this.latestError || this.latestLocationIndex < 0) {
      this.latestError = error;
      this.latestLocationIndex = locationIndex;
    }
    return error;
  };

  /** Returns `error` as an exception of the script's language, or rethrows it if it is none. */
  readonly catchError = (error: unknown, locationIndex: number): unknown => {
    this.locateError(error, locationIndex);
    const exception = this.findException(error);
    if (exception === undefined) throw error;
    this.latestError = exception;
    return exception;
  };

  describeFailure(error: unknown): ScriptFailure {
    const program = this.getProgram();
    const location =
      (error === this.latestError && program.locations[this.latestLocationIndex]) || null;
    if (error instanceof BudgetExceeded)
      return {
        kind: 'budgetExceeded',
        message: 'The script ran too long without waiting.',
        location,
      };
    if (isStackOverflow(error))
      return { kind: 'stackOverflow', message: 'Stack overflow.', location };
    const fault = findFault(error);
    if (!fault && error instanceof Error)
      return { kind: 'exception', message: error.message, location, cause: error };
    if (fault?.kind === 'unsupported')
      return { kind: 'exception', message: `Not supported: ${fault.detail}`, location };
    const fallback = fault ? `${fault.kind} ${fault.detail}`.trim() : 'Unhandled exception.';
    return { kind: 'exception', message: this.describeException(error) ?? fallback, location };
  }

  private findException(error: unknown): unknown {
    const fault = findFault(error);
    if (fault) return this.getProgram().convertFault?.(fault.kind, fault.detail) ?? undefined;
    return error instanceof Error || error instanceof BudgetExceeded ? undefined : error;
  }

  private describeException(error: unknown): string | undefined {
    this.resetBudget();
    try {
      const exception = this.findException(error);
      return exception === undefined ? undefined : this.getProgram().describeException?.(exception);
    } catch {
      // The message can be the script's own code, which can fail too.
      return undefined;
    }
  }
}

import type { NativeKind } from '../ir/nodes';
import * as arrays from '../library/arrays';
import { throwFault } from '../library/faults';
import type { RuntimeClass } from '../library/objects';
import type { FailureTracker } from './FailureTracker';
import type { LinkedProgram } from './linkedProgram';

export interface ConsoleStreams {
  writeOutput(text: string): void;
  writeError(text: string): void;
  /** Returns all of standard input. Called at most once. */
  readInput(): string;
}

/** Thrown by `exitProgram`. It is an `Error`, so that no script can catch it. */
export class ProgramExit extends Error {
  constructor(readonly exitCode: number) {
    super(`The script exited with code ${exitCode}.`);
  }
}

function getNativeKind(value: unknown): NativeKind {
  if (typeof value !== 'object') return typeof value as NativeKind;
  return Array.isArray(value) || ArrayBuffer.isView(value) ? 'array' : 'element';
}

function createInputServices(streams: ConsoleStreams) {
  let input: string | undefined;
  let offset = 0;
  const getInput = () => (input ??= streams.readInput());
  const peekInputCharacter = () =>
    offset < getInput().length ? getInput().charCodeAt(offset) : -1;
  return {
    /** Returns -1 at the end of the input, as `readInputCharacter` does. */
    peekInputCharacter,
    readInputCharacter(): number {
      const character = peekInputCharacter();
      if (character >= 0) offset++;
      return character;
    },
    /** Returns the line without its terminator, or null at the end of the input. */
    readInputLine(): string | null {
      const text = getInput();
      if (offset >= text.length) return null;
      const terminatorIndex = text.indexOf('\n', offset);
      const end = terminatorIndex < 0 ? text.length : terminatorIndex;
      const line = text.slice(offset, end).replace(/\r$/, '');
      offset = end + 1;
      return line;
    },
  };
}

/** One operation on this many elements takes about as long as the iterations between two checks. */
const LARGE_ELEMENT_COUNT = 4096;

/** The library's bulk operations, with a look at the clock before a large one. */
function createBulkServices({
  checkBudget,
}: FailureTracker): Pick<
  typeof arrays,
  'checkArrayLength' | 'copyElements' | 'sortNumbers' | 'sortStable'
> {
  function charge(count: number): number {
    if (count >= LARGE_ELEMENT_COUNT) checkBudget();
    return count;
  }
  return {
    checkArrayLength: (length) => arrays.checkArrayLength(charge(length)),
    copyElements: (source, from, target, to, count) =>
      arrays.copyElements(source, from, target, to, charge(count)),
    sortNumbers: (items, start, count) => arrays.sortNumbers(items, start, charge(count)),
    sortStable: (items, start, count, compare) =>
      arrays.sortStable(items, start, charge(count), compare),
  };
}

/** The `callLibrary` functions that have state, in games and in console programs. */
export function createProgramServices(
  tracker: FailureTracker,
  streams: ConsoleStreams,
  getRandom: () => number,
  getProgram: () => LinkedProgram,
): Record<string, unknown> {
  function getClassOf(value: unknown): RuntimeClass | null {
    if (value === null) return null;
    return (
      (value as Partial<RuntimeClass>).runtimeClass ??
      getProgram().nativeClasses[getNativeKind(value)] ??
      null
    );
  }
  return {
    checkBudget: tracker.checkBudget,
    locateError: tracker.locateError,
    catchError: tracker.catchError,
    noteFinalizer(): void {
      tracker.hasRunFinalizer = true;
    },
    hasRunFinalizer: () => tracker.hasRunFinalizer,
    getClassOf,
    /** The fault's detail is the two type names, separated by a line feed. */
    throwInvalidCast: (value: unknown, target: RuntimeClass) =>
      throwFault('invalidCast', `${getClassOf(value)?.typeName}\n${target.typeName}`),
    getTypeName: (value: unknown) => getClassOf(value)?.typeName ?? '',
    /** Returns a number from 0 up to 1. In a game it follows the simulation's seed. */
    getRandom,
    writeOutput: streams.writeOutput,
    writeError: streams.writeError,
    ...createBulkServices(tracker),
    ...createInputServices(streams),
    exitProgram(exitCode: number): never {
      throw new ProgramExit(exitCode);
    },
  };
}

import type { JsonObject } from '../project/primitives';

/** The runtime's entity object. Compiled code stores, compares and passes it, and nothing else. */
export type ElementHandle = object;

/** The implementation of a `FunctionDeclaration`, in the representation that `ValueType` lists. */
export type GameplayFunction = (...parameters: never[]) => unknown;

/** Compiled code reads and writes `value` directly, and changes a list in place. */
export interface VariableSlot {
  value: unknown;
}

/**
 * A handler or coroutine that can wait. Each value that it yields is the game time to wait, in
 * seconds; 0 means until the next frame.
 */
export type ScriptTask = Iterator<number, unknown, undefined>;

/** What the runtime gives to a compiled program. */
export interface ProgramHost {
  /**
   * Called once per catalog key that the program uses. The result is called without `this`, and
   * whatever it throws fails the calling script.
   */
  getFunction(key: string): GameplayFunction;
  /**
   * Returns the slot of a variable record as `owner` sees it (null for a scene's script): an
   * element variable of a prefab is the one of the same instance. Scripts keep the slot.
   */
  getVariableSlot(variableId: string, owner: ElementHandle | null): VariableSlot;
  /** Resolves an element id as `owner` sees it. Returns null if the element does not exist now. */
  findElement(elementId: string, owner: ElementHandle | null): ElementHandle | null;
  /** Runs `task` from the next frame on, until it ends or `instance` stops. */
  startTask(instance: ScriptInstance, task: ScriptTask): void;
  /** The simulation's seeded generator, from 0 up to 1. Without it, scripts use `Math.random`. */
  getRandom?(): number;
  /** Receives console output, one line per call. */
  log(level: 'info' | 'error', message: string): void;
}

export type ScriptOrigin =
  /** Runs on each element that has a `ScriptAttachment` with this path. */
  | { kind: 'code'; path: string }
  /** An event block record. Runs on its scene, or on its element and that element's instances. */
  | { kind: 'blocks'; blockId: string; ownerId: string };

/** The event that ends an instance which has not failed: its element is removed, or its scene ends. */
export const DISPOSAL_EVENT_KEY = 'disposal';

export interface EventHandlerDefinition {
  /** The key of an `EventDeclaration`, or `DISPOSAL_EVENT_KEY`. */
  eventKey: string;
  /** The values of the declaration's `filters`. An absent filter matches every occurrence. */
  filters: JsonObject;
  /** Whether `invoke` returns a task, none of which has run yet. Otherwise ignore the result. */
  canWait: boolean;
  /** Takes the declaration's `payload` after the instance's `state`. */
  invoke(state: unknown, ...payload: unknown[]): unknown;
}

export interface ScriptInstance {
  readonly definition: ScriptDefinition;
  readonly element: ElementHandle | null;
  /** The first argument of each handler. */
  readonly state: unknown;
  /** Hides the instance from other scripts. Call it when the instance fails or is destroyed. */
  dispose(): void;
}

export interface ScriptDefinition {
  readonly origin: ScriptOrigin;
  readonly handlers: readonly EventHandlerDefinition[];
  /**
   * Runs the creator's field initializers and constructor, so it can fail as a handler can.
   * `element` is null for a scene's blocks; `fieldValues` is the attachment's `params`.
   */
  createInstance(element: ElementHandle | null, fieldValues: JsonObject): ScriptInstance;
}

export type SourceLocation = { path: string; line: number } | { blockId: string };

export interface ScriptFailure {
  kind: 'exception' | 'budgetExceeded' | 'stackOverflow';
  /** In the script language's words, such as `NullReferenceException: Object reference not…`. */
  message: string;
  /** The innermost statement or block that was running. */
  location: SourceLocation | null;
  /** What a gameplay function threw, such as an `AppError`, if that is the cause. */
  cause?: unknown;
}

/** The result of `instantiateProgram`. Static fields live as long as this object. */
export interface Program {
  readonly scripts: readonly ScriptDefinition[];
  /** Call before each `createInstance`, `invoke` and task step that script code did not cause. */
  resetBudget(): void;
  /** Describes whatever `createInstance`, `invoke` or a task step threw. */
  describeFailure(error: unknown): ScriptFailure;
}

/** JavaScript source. `instantiateProgram(code, host)` in instantiateProgram.ts runs it. */
export type ProgramCode = string;

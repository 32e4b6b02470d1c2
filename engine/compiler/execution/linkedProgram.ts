import type { JsonObject } from '../../project/primitives';
import type { NativeKind } from '../ir/nodes';
import type { FaultKind } from '../library/faults';
import type { RuntimeClass } from '../library/objects';
import { standardLibrary } from '../library/standardLibrary';
import type {
  ElementHandle,
  EventHandlerDefinition,
  GameplayFunction,
  ProgramCode,
  ScriptOrigin,
  SourceLocation,
} from '../programInterface';

export interface LinkedScript {
  origin: ScriptOrigin;
  create(element: ElementHandle | null, fieldValues: JsonObject): object;
  handlers: EventHandlerDefinition[];
}

/** What the emitted code returns: an `IrProgram` as JavaScript values. */
export interface LinkedProgram {
  scripts: LinkedScript[];
  locations: SourceLocation[];
  nativeClasses: Partial<Record<NativeKind, RuntimeClass>>;
  initialize?(): void;
  main?(): unknown;
  convertFault?(kind: FaultKind, detail: string): unknown;
  describeException?(exception: unknown): string;
}

/** The one parameter of the emitted code. */
interface Linker {
  getLibraryFunction(name: string): unknown;
  getGameplayFunction(key: string): GameplayFunction;
}

/** Evaluates `code`, which declares functions and runs none of a script's statements. */
export function linkProgram(
  code: ProgramCode,
  services: Record<string, unknown>,
  getGameplayFunction: Linker['getGameplayFunction'],
): LinkedProgram {
  const linker: Linker = {
    getGameplayFunction,
    getLibraryFunction(name) {
      const implementation = services[name] ?? standardLibrary[name];
      if (typeof implementation !== 'function')
        throw new Error(`Unknown library function: ${name}`);
      return implementation;
    },
  };
  return new Function('linker', code)(linker);
}

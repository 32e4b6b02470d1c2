import type { Dimension } from '../project/primitives';

/**
 * The type of a gameplay value. At run time:
 *
 * | Type | Representation |
 * | --- | --- |
 * | number, integer | number |
 * | boolean | boolean |
 * | text | string |
 * | vector | `{ x, y, z }`, never mutated or retained by the callee |
 * | color | `{ r, g, b, a }` from 0 to 1, never mutated or retained by the callee |
 * | element | the runtime's entity object, opaque to scripts, or null |
 * | list, elementList | an array of `any` values, or of elements |
 * | any | number, boolean or string |
 * | a `ReferenceType` | string: a record id from blocks, or the name or path from code |
 * | option | one of the parameter's `options` |
 */
export type ValueType =
  | 'number'
  | 'integer'
  | 'boolean'
  | 'text'
  | 'vector'
  | 'color'
  | 'element'
  | 'list'
  | 'elementList'
  | 'any'
  | 'option'
  | ReferenceType;

/** Strings that name something in the project. A block's slot shows a picker for each. */
export type ReferenceType =
  | 'prefab'
  | 'scene'
  | 'sound'
  | 'image'
  | 'variable'
  | 'tag'
  | 'inputAction'
  | 'keyCode'
  | 'clip'
  | 'message'
  | 'behavior'
  | 'property';

export type GameplayCategory =
  | 'event'
  | 'control'
  | 'motion'
  | 'physics'
  | 'appearance'
  | 'input'
  | 'data'
  | 'math'
  | 'sound'
  | 'interface'
  | 'world'
  | 'behavior';

export interface ParameterDeclaration {
  name: string;
  type: ValueType;
  options?: readonly string[];
  /** The value that a new block starts with, in the stored form (a colour is `#RRGGBB`). */
  default?: number | boolean | string | { x: number; y: number; z: number };
  /** Code may omit this trailing argument, and `default` is passed. */
  isOptional?: boolean;
}

interface GameplayDeclaration {
  /** Stored in blocks, and the key of the implementation and of the translations. */
  key: string;
  category: GameplayCategory;
  /** A Lucide icon name. */
  icon: string;
  /** Absent if the declaration applies to both dimensions. */
  dimension?: Dimension;
  /** Set on the events, actions and state of a behavior. */
  behaviorKey?: string;
}

/** An action (no `returns`, or `hasSideEffect`) or an expression. */
export interface FunctionDeclaration extends GameplayDeclaration {
  /**
   * The class that has this function in code. For `Element` it is an instance member, and the
   * first parameter is the element; for any other class (`Input`, `Audio`) it is static.
   */
  className: string;
  /** The member's name in camelCase. Each language applies its own casing. */
  memberName: string;
  parameters: readonly ParameterDeclaration[];
  returns?: ValueType;
  /** Makes a function with `returns` usable as a statement block too, as spawn is. */
  hasSideEffect?: boolean;
  /** C# shows `getX` and `setX` functions with this flag as the property `X`. */
  isAccessor?: boolean;
}

/** A hat block, and in code an overridable method of `Script` named `memberName`. */
export interface EventDeclaration extends GameplayDeclaration {
  memberName: string;
  /** Slots of the hat block that narrow which occurrences run it, such as the other's tag. */
  filters: readonly ParameterDeclaration[];
  /** The arguments of the handler, in order. */
  payload: readonly ParameterDeclaration[];
}

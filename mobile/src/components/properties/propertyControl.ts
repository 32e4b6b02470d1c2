import type { PropertyDeclaration } from '@glowsmith/engine/catalog/propertyDeclarations';
import type { Dimension } from '@glowsmith/engine/project/primitives';
import isDeepEqual from 'fast-deep-equal';

export interface GestureCallbacks {
  onGestureBegin?(): void;
  onGestureCommit?(): void;
  /** If set, a gesture calls `onChange` once, with its last value, after `onGestureCommit`. */
  isDeferred?: boolean;
}

/** Computes a target's new value from its current one, so one axis can change on many targets. */
export type ValueUpdate<Value = unknown> = (currentValue: Value) => Value;

export interface PropertyControlProps<Type extends PropertyDeclaration['type'], Value> {
  label: string;
  declaration: PropertyDeclaration & { type: Type };
  dimension: Dimension;
  /** One value for each edited target. */
  values: readonly Value[];
  /** May throw an `AppError` to refuse the value. */
  onChange(update: ValueUpdate<Value>): void;
  gestureCallbacks?: GestureCallbacks;
}

/** Returns undefined if the targets have different values. */
export function findCommonValue<Value>(values: readonly Value[]): Value | undefined {
  return values.every((value) => isDeepEqual(value, values[0])) ? values[0] : undefined;
}

import type { BehaviorClass } from './Behavior';
import type { BehaviorDeclaration } from './behaviorDeclarations';

/** In the picker's order. */
export const BEHAVIOR_CLASSES: readonly BehaviorClass[] = [];

export const BEHAVIORS: readonly BehaviorDeclaration[] = BEHAVIOR_CLASSES.map(
  ({ declaration }) => declaration,
);

const classesByKey = new Map(
  BEHAVIOR_CLASSES.map((behaviorClass) => [behaviorClass.declaration.key, behaviorClass]),
);

export function findBehaviorClass(key: string): BehaviorClass | undefined {
  return classesByKey.get(key);
}

export function findBehavior(key: string): BehaviorDeclaration | undefined {
  return classesByKey.get(key)?.declaration;
}

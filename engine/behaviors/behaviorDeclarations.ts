import type { FunctionSignatures } from '../catalog/gameplay/functionGroups';
import { ELEMENT } from '../catalog/gameplay/functionGroups';
import type {
  EventDeclaration,
  FunctionDeclaration,
  ParameterDeclaration,
} from '../catalog/gameplayDeclarations';
import type { PropertySet, PropertyValues } from '../catalog/propertyDeclarations';
import { getDefaultValues } from '../catalog/propertyDeclarations';
import type { Dimension, JsonObject } from '../project/primitives';
import type { PhysicsBody } from '../project/records/element';

export const BEHAVIOR_CATEGORIES = [
  'playerControl',
  'touchInput',
  'movement',
  'enemyAi',
  'combat',
  'level',
  'gameRules',
  'visuals',
] as const;
export type BehaviorCategory = (typeof BEHAVIOR_CATEGORIES)[number];

export const PLAYER_TAG = 'player';

/** An on-screen widget that the behavior is played with. */
export interface BehaviorControl {
  widget: 'joystick' | 'button';
  /** The property whose value names the input action. */
  actionProperty: string;
}

export interface BehaviorDeclaration extends PropertySet {
  category: BehaviorCategory;
  /** Absent if the behavior works in both dimensions. */
  dimension?: Dimension;
  /** Two such behaviors on one element compete. */
  writesPosition?: boolean;
  /** The body that the behavior needs. An element without one gets it in play. */
  body?: Partial<PhysicsBody>;
  /** Whether it reads `Body.contacts`. Implementing `onTouch` implies this. */
  readsContacts?: boolean;
  controls?: readonly BehaviorControl[];
  /** In each listed dimension, the `cameraFollow` parameters of the camera that a scene without one is offered. */
  followCamera?: Partial<Record<Dimension, JsonObject>>;
  /** Whether an element with clips is offered `movementAnimator`. */
  isAnimated?: boolean;
  /** Defaults that differ in a 3D project. */
  defaults3d?: Readonly<Record<string, unknown>>;
  /** The payload of each event that the behavior raises on its element. */
  events?: Readonly<Record<string, readonly ParameterDeclaration[]>>;
  /** Its actions and state. Each is a method of the class; scripts pass the element first. */
  functions?: FunctionSignatures;
}

/** Keeps the literal types, from which `Behavior` derives its parameters, events and methods. */
export function declareBehavior<const Declaration extends BehaviorDeclaration>(
  declaration: Declaration,
): Declaration {
  return declaration;
}

const defaultsByDimension = {
  '2d': new Map<BehaviorDeclaration, object>(),
  '3d': new Map<BehaviorDeclaration, object>(),
};

/** The result is shared: do not change it. */
export function getBehaviorDefaults(
  declaration: BehaviorDeclaration,
  dimension: Dimension,
): Readonly<PropertyValues<PropertySet>> {
  const cache = defaultsByDimension[dimension];
  if (!cache.has(declaration))
    cache.set(declaration, {
      ...getDefaultValues(declaration),
      ...(dimension === '3d' ? declaration.defaults3d : {}),
    });
  return cache.get(declaration) as PropertyValues<PropertySet>;
}

export function capitalize(name: string): string {
  return name[0].toUpperCase() + name.slice(1);
}

export function listBehaviorFunctions({
  key,
  icon,
  dimension,
  functions = {},
}: BehaviorDeclaration): FunctionDeclaration[] {
  return Object.entries(functions).map(([memberName, { parameters = [], ...signature }]) => ({
    key: `${key}.${memberName}`,
    category: 'behavior',
    className: `${capitalize(key)}Behavior`,
    memberName,
    icon,
    dimension,
    behaviorKey: key,
    parameters: [ELEMENT, ...parameters],
    ...signature,
  }));
}

export function listBehaviorEvents({
  key,
  icon,
  dimension,
  events = {},
}: BehaviorDeclaration): EventDeclaration[] {
  return Object.entries(events).map(([name, payload]) => ({
    key: `${key}.${name}`,
    category: 'behavior',
    memberName: `on${capitalize(key)}${capitalize(name)}`,
    icon,
    dimension,
    behaviorKey: key,
    filters: [],
    payload,
  }));
}

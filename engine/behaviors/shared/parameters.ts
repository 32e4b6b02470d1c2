import { EASINGS } from '../../catalog/elements/sharedProperties';
import type { PropertyDeclaration, Unit } from '../../catalog/propertyDeclarations';

type NumberProperty = Extract<PropertyDeclaration, { type: 'number' }>;

/** Declares a number that cannot be negative, unless `fields` says otherwise. */
export function declareNumber(
  defaultValue: number,
  unit?: Unit,
  fields: Partial<NumberProperty> = {},
): NumberProperty {
  return { type: 'number', default: defaultValue, min: 0, unit, ...fields };
}

export function declareSpeed(defaultValue: number): NumberProperty {
  return declareNumber(defaultValue, 'metersPerSecond');
}

export function declareAcceleration(defaultValue: number): NumberProperty {
  return declareNumber(defaultValue, 'metersPerSecondSquared', { step: 1 });
}

export function declareTurnSpeed(defaultValue: number): NumberProperty {
  return declareNumber(defaultValue, 'degreesPerSecond', { step: 10 });
}

export function declareDistance(
  defaultValue: number,
  fields?: Partial<NumberProperty>,
): NumberProperty {
  return declareNumber(defaultValue, 'meters', fields);
}

export function declareDuration(
  defaultValue: number,
  fields?: Partial<NumberProperty>,
): NumberProperty {
  return declareNumber(defaultValue, 'seconds', { step: 0.05, ...fields });
}

export function declareAngle(defaultValue: number, max: number): NumberProperty {
  return declareNumber(defaultValue, 'degrees', { max, step: 1, hasSlider: true });
}

export function declareCount(
  defaultValue: number,
  fields?: Partial<NumberProperty>,
): NumberProperty {
  return declareNumber(defaultValue, undefined, { isInteger: true, ...fields });
}

export function declareVector(
  x: number,
  y: number,
  z: number,
  unit?: Unit,
): Extract<PropertyDeclaration, { type: 'vector3' }> {
  return { type: 'vector3', default: { x, y, z }, unit };
}

export function declareFlag(defaultValue: boolean): { type: 'boolean'; default: boolean } {
  return { type: 'boolean', default: defaultValue };
}

/** An empty tag means no restriction, unless the behavior says otherwise. */
export function declareTag(defaultValue = ''): { type: 'tag'; default: string } {
  return { type: 'tag', default: defaultValue };
}

export function declareAction(defaultValue: string): { type: 'inputAction'; default: string } {
  return { type: 'inputAction', default: defaultValue };
}

/** The first option is the default. */
export function declareOptions<const Options extends readonly string[]>(
  options: Options,
): { type: 'option'; default: string; options: Options } {
  return { type: 'option', default: options[0], options };
}

export const POSITIVE = { isMinExclusive: true } as const;
export const SIGNED = { min: undefined } as const;

export const ELEMENT_REFERENCE = { type: 'element', default: null } as const;
export const PREFAB_REFERENCE = { type: 'prefab', default: null } as const;
export const SCENE_REFERENCE = { type: 'scene', default: null } as const;
export const VARIABLE_REFERENCE = { type: 'variable', default: null } as const;
export const SOUND_REFERENCE = { type: 'asset', assetType: 'sound', default: null } as const;
export const EASING_OPTIONS = { type: 'option', default: 'linear', options: EASINGS } as const;

/** A score parameter that names no variable uses the variable with this name, if there is one. */
export const DEFAULT_SCORE_NAME = 'score';

export const AMOUNT = { name: 'amount', type: 'number', default: 1 } as const;
export const INDEX = { name: 'index', type: 'integer' } as const;

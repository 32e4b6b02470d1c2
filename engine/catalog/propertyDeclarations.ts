import type { z } from 'zod';

import type { Dimension, Vector2, Vector3 } from '../project/primitives';

export type Unit =
  | 'meters'
  | 'degrees'
  | 'seconds'
  | 'kilograms'
  | 'pixels'
  | 'hertz'
  | 'perSecond'
  | 'metersPerSecond'
  | 'metersPerSecondSquared'
  | 'degreesPerSecond'
  | 'newtons';

export type AssetType = 'image' | 'sound' | 'animation' | 'glb' | 'font';

export interface NumberRange {
  min: number;
  max: number;
}

/** Applies to a number, and to each component of a vector or range. */
export interface NumberLimits {
  min?: number;
  max?: number;
  /** Refuses `min` itself. */
  isMinExclusive?: boolean;
  isInteger?: boolean;
  /** The increment of one scrub or slider step. */
  step?: number;
  unit?: Unit;
}

interface CommonFields {
  /** Absent if the property applies to both dimensions. */
  dimension?: Dimension;
  /** Shown only while each named sibling property has one of the listed values. */
  visibleWhen?: Readonly<Record<string, readonly (string | boolean)[]>>;
}

export type PropertyDeclaration = CommonFields &
  (
    | ({ type: 'number'; default: number; hasSlider?: boolean } & NumberLimits)
    | ({ type: 'vector2'; default: Vector2 } & NumberLimits)
    | ({ type: 'vector3'; default: Vector3 } & NumberLimits)
    | ({ type: 'range'; default: NumberRange } & NumberLimits)
    | { type: 'boolean'; default: boolean }
    | { type: 'text'; default: string; isMultiline?: boolean }
    | { type: 'color'; default: string }
    | { type: 'option'; default: string; options: readonly string[] }
    // The id of a record, or null.
    | { type: 'asset'; default: null; assetType: AssetType }
    | { type: 'element' | 'prefab' | 'scene' | 'variable'; default: null }
    // A name, or '' for none.
    | { type: 'tag' | 'inputAction' | 'clip'; default: string }
    | { type: 'prefabList'; default: readonly string[] }
    // Positions relative to the element, edited with handles on the canvas.
    | { type: 'points'; default: readonly Vector3[] }
    // A structured value that has its own editor.
    | { type: 'custom'; default: unknown; schema: z.ZodType; editor: string }
  );

export type PropertyDeclarations = Readonly<Record<string, PropertyDeclaration>>;

/**
 * One inspector section. Files omit a value that equals its default, so changing a released
 * default needs a migration.
 */
export interface PropertySet<Properties extends PropertyDeclarations = PropertyDeclarations> {
  /** The prefix of the set's translation keys. */
  key: string;
  /** A Lucide icon name. */
  icon: string;
  properties: Properties;
}

interface ValueByType {
  number: number;
  vector2: Vector2;
  vector3: Vector3;
  range: NumberRange;
  boolean: boolean;
  text: string;
  color: string;
  option: string;
  asset: string | null;
  element: string | null;
  prefab: string | null;
  scene: string | null;
  variable: string | null;
  tag: string;
  inputAction: string;
  clip: string;
  prefabList: readonly string[];
  points: readonly Vector3[];
  custom: unknown;
}

export type PropertyValue<Declaration extends PropertyDeclaration> = Declaration extends {
  options: readonly (infer Option)[];
}
  ? Option
  : Declaration extends { schema: z.ZodType<infer Value> }
    ? Value
    : ValueByType[Declaration['type']];

export type PropertyValues<Set extends PropertySet> = {
  -readonly [Key in keyof Set['properties']]: PropertyValue<Set['properties'][Key]>;
};

export function definePropertySet<const Properties extends PropertyDeclarations>(
  propertySet: PropertySet<Properties>,
): PropertySet<Properties> {
  return propertySet;
}

export function getDefaultValues<Set extends PropertySet>(propertySet: Set): PropertyValues<Set> {
  const entries = Object.entries(propertySet.properties);
  return Object.fromEntries(
    entries.map(([key, declaration]) => [key, declaration.default]),
  ) as PropertyValues<Set>;
}

export function isPropertyVisible(
  declaration: PropertyDeclaration,
  siblingValues: Readonly<Record<string, unknown>>,
  dimension: Dimension,
): boolean {
  if (declaration.dimension && declaration.dimension !== dimension) return false;
  return Object.entries(declaration.visibleWhen ?? {}).every(([key, allowedValues]) =>
    allowedValues.includes(siblingValues[key] as string | boolean),
  );
}

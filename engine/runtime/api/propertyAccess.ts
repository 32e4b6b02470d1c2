import type { Behavior } from '../../behaviors/Behavior';
import { animationProperties } from '../../catalog/elements/animation';
import { bodyProperties } from '../../catalog/elements/body';
import { propertiesByKind } from '../../catalog/elements/elementKinds';
import { transformProperties } from '../../catalog/elements/transform';
import type {
  NumberLimits,
  PropertyDeclaration,
  PropertySet,
} from '../../catalog/propertyDeclarations';
import { AppError } from '../../errors/AppError';
import type { Vector3 } from '../../project/primitives';
import type { ElementAnimation } from '../../project/records/element';
import { convertToBoolean, convertToText } from '../Variable';
import { clamp, createVector } from '../vectorMath';
import type { Entity } from '../world/Entity';
import { findDescendant, getSubtreeProp, setSubtreeProp } from '../world/EntityTree';
import type { Scalar } from './implementationTypes';

/** What an exclusive minimum is raised by. */
const MIN_STEP = 1e-3;
const COLOR_PATTERN = /^#[0-9a-f]{6}([0-9a-f]{2})?$/i;
const INHERITED_PROPS = ['tint', 'opacity'];

/** The values of one property set on one entity. */
interface PropertySection {
  propertySet: PropertySet;
  getValue(name: string): unknown;
  setValue(name: string, value: unknown): void;
}

export interface PropertyAccessor {
  getValue(): Scalar;
  /** Clamps a number to its limits. Throws `runtime.valueInvalid` for a value of another kind. */
  setValue(value: Scalar): void;
}

function limitNumber(
  value: number,
  { min = -Infinity, max = Infinity, isMinExclusive, isInteger }: NumberLimits,
): number {
  return clamp(isInteger ? Math.round(value) : value, isMinExclusive ? min + MIN_STEP : min, max);
}

/** Returns undefined if `value` does not fit the declaration. */
function convertValue(
  { world, scope }: Entity,
  declaration: PropertyDeclaration,
  value: Scalar,
): unknown {
  const text = convertToText(value);
  switch (declaration.type) {
    case 'number':
    case 'vector2':
    case 'vector3':
    case 'range':
      return Number.isFinite(Number(value)) ? limitNumber(Number(value), declaration) : undefined;
    case 'boolean':
      return convertToBoolean(value);
    case 'text':
    case 'tag':
    case 'inputAction':
    case 'clip':
    case 'variable':
      return text;
    case 'color':
      return COLOR_PATTERN.test(text) ? text : undefined;
    case 'option':
      return declaration.options.includes(text) ? text : undefined;
    case 'asset':
      return world.game.lookup.findId(declaration.assetType, text);
    case 'prefab':
    case 'scene':
      return world.game.lookup.findId(declaration.type, text);
    case 'element':
      return (scope.findEntity(text) ?? world.tree.findByName(text))?.id ?? null;
    default:
      return undefined;
  }
}

function createAccessor(
  entity: Entity,
  section: PropertySection | null,
  path: string,
  [name, component]: readonly string[],
): PropertyAccessor {
  const value =
    section && Object.hasOwn(section.propertySet.properties, name)
      ? section.getValue(name)
      : undefined;
  const isCompound = typeof value === 'object' && value !== null;
  const isScalar = isCompound
    ? typeof (value as Record<string, unknown>)[component] === 'number'
    : value !== undefined && component === undefined;
  if (!section || !isScalar)
    throw new AppError('runtime.propertyMissing', { name: path, element: entity.name });
  return {
    getValue: () =>
      ((isCompound
        ? (section.getValue(name) as Record<string, unknown>)[component]
        : section.getValue(name)) as Scalar | null) ?? '',
    setValue(newValue) {
      const converted = convertValue(entity, section.propertySet.properties[name], newValue);
      if (converted === undefined)
        throw new AppError('runtime.valueInvalid', { name: path, value: convertToText(newValue) });
      section.setValue(
        name,
        isCompound ? { ...(section.getValue(name) as object), [component]: converted } : converted,
      );
    },
  };
}

function createPropsSection(entity: Entity, name: string): PropertySection {
  if (!INHERITED_PROPS.includes(name)) {
    return {
      propertySet: propertiesByKind[entity.kind],
      getValue: (key) => entity.getProp(key),
      setValue: (key, value) => entity.setProp(key, value),
    };
  }
  const owner =
    entity.getProp(name) === undefined
      ? findDescendant(entity, (child) => child.getProp(name) !== undefined)
      : entity;
  return {
    propertySet: propertiesByKind[(owner ?? entity).kind],
    getValue: (key) => getSubtreeProp(entity, key),
    setValue: (key, value) => setSubtreeProp(entity, key, value),
  };
}

function createTransformSection(entity: Entity): PropertySection {
  const methodNames = { pos: 'LocalPosition', rot: 'Rotation', scale: 'Scale' } as const;
  return {
    propertySet: transformProperties,
    getValue: (name) =>
      entity[`get${methodNames[name as keyof typeof methodNames]}`](createVector()),
    setValue: (name, value) =>
      entity[`set${methodNames[name as keyof typeof methodNames]}`](value as Vector3),
  };
}

function createBodySection({ body }: Entity): PropertySection | null {
  return (
    body && {
      propertySet: bodyProperties,
      getValue: (name) => body.settings[name as keyof typeof body.settings],
      setValue: (name, value) => body.updateSettings({ [name]: value }),
    }
  );
}

function createAnimationSection(entity: Entity): PropertySection {
  const animator = entity.world.animations.requireAnimator(entity);
  return {
    propertySet: animationProperties,
    getValue: (name) =>
      name === 'clip' ? animator.getClipName() : animator.settings[name as keyof ElementAnimation],
    setValue(name, value) {
      animator.settings = { ...animator.settings, [name]: value };
      if (name === 'clip') entity.world.animations.playInitialClip(entity);
      if (name === 'loopMode') animator.setLoopMode(animator.settings.loopMode);
    },
  };
}

const SECTION_FACTORIES = new Map<string, (entity: Entity, name: string) => PropertySection | null>(
  [
    ['props', createPropsSection],
    ['transform', createTransformSection],
    ['body', createBodySection],
    ['animation', createAnimationSection],
  ],
);

/** Resolves a path such as `opacity`, `size.x`, `body.mass` or `transform.pos.y`. Throws `runtime.propertyMissing`. */
export function getPropertyAccessor(entity: Entity, path: string): PropertyAccessor {
  const segments = path.split('.');
  const sectionName = SECTION_FACTORIES.has(segments[0]) ? segments.shift() : 'props';
  return createAccessor(
    entity,
    SECTION_FACTORIES.get(sectionName ?? '')?.(entity, segments[0]) ?? null,
    path,
    segments,
  );
}

/** Resolves a path such as `speed` or `velocity.x`. Throws `runtime.propertyMissing`. */
export function getParameterAccessor(behavior: Behavior, path: string): PropertyAccessor {
  const section: PropertySection = {
    propertySet: behavior.declaration,
    getValue: (name) => (behavior.params as Record<string, unknown>)[name],
    setValue: (name, value) => behavior.setParameter(name, value),
  };
  return createAccessor(behavior.entity, section, path, path.split('.'));
}

import type { Behavior } from '../../behaviors/Behavior';
import type { NumberLimits, PropertyDeclaration } from '../../catalog/propertyDeclarations';
import { AppError } from '../../errors/AppError';
import { memoize } from '../memoize';
import { convertToBoolean, convertToText } from '../Variable';
import { clamp } from '../vectorMath';
import type { Entity } from '../world/Entity';
import type { Scalar } from './implementationTypes';
import type { PropertySection } from './propertySections';
import { ENTITY_SECTIONS, parameterSection, propsSection } from './propertySections';

/** What an exclusive minimum is raised by. */
const MIN_STEP = 1e-3;
const COLOR_PATTERN = /^#[0-9a-f]{6}([0-9a-f]{2})?$/i;

interface ParsedPath<Owner> {
  section: PropertySection<Owner>;
  name: string;
  /** The key within a vector or a range. */
  component?: string;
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
  switch (declaration.type) {
    case 'number':
    case 'vector2':
    case 'vector3':
    case 'range':
      return Number.isFinite(Number(value)) ? limitNumber(Number(value), declaration) : undefined;
    case 'boolean':
      return convertToBoolean(value);
  }
  const text = convertToText(value);
  switch (declaration.type) {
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

/** Reads and writes the properties of an entity or a behavior by path. It parses each path once. */
class PathAccessor<Owner> {
  private readonly parsePath: (path: string) => ParsedPath<Owner>;

  constructor(
    parseSegments: (segments: string[]) => ParsedPath<Owner>,
    private readonly getEntity: (owner: Owner) => Entity,
  ) {
    this.parsePath = memoize((path: string) => parseSegments(path.split('.')));
  }

  /** Throws `runtime.propertyMissing`. */
  getValue(owner: Owner, path: string): Scalar {
    this.requireDeclaration(owner, path);
    const { section, name, component } = this.parsePath(path);
    const value = section.getValue(owner, name);
    if (component === undefined) return (value as Scalar | null) ?? '';
    return (value as Record<string, number>)[component];
  }

  /**
   * Clamps a number to its limits. Throws `runtime.propertyMissing`, or `runtime.valueInvalid` for a
   * value of another kind. A tween passes the `declaration` that it found when it started.
   */
  setValue(
    owner: Owner,
    path: string,
    value: Scalar,
    declaration = this.requireDeclaration(owner, path),
  ): void {
    const converted = convertValue(this.getEntity(owner), declaration, value);
    if (converted === undefined)
      throw new AppError('runtime.valueInvalid', { name: path, value: convertToText(value) });
    const { section, name, component } = this.parsePath(path);
    if (component === undefined) section.setValue(owner, name, converted);
    else section.setComponent?.(owner, name, component, converted as number);
  }

  /** Throws `runtime.propertyMissing` unless `path` leads to a scalar. */
  requireDeclaration(owner: Owner, path: string): PropertyDeclaration {
    const { section, name, component } = this.parsePath(path);
    const properties = section.findPropertySet(owner, name)?.properties;
    const value =
      properties && Object.hasOwn(properties, name) ? section.getValue(owner, name) : undefined;
    const isScalar =
      typeof value === 'object' && value !== null
        ? component !== undefined &&
          typeof (value as Record<string, unknown>)[component] === 'number'
        : value !== undefined && component === undefined;
    if (properties && isScalar) return properties[name];
    throw new AppError('runtime.propertyMissing', {
      name: path,
      element: this.getEntity(owner).name,
    });
  }
}

/** Takes paths such as `opacity`, `size.x`, `body.mass` or `transform.pos.y`. */
export const entityProperties = new PathAccessor<Entity>(
  (segments) => {
    const section = ENTITY_SECTIONS.get(segments[0]);
    const [name, component] = section ? segments.slice(1) : segments;
    return { section: section ?? propsSection, name, component };
  },
  (entity) => entity,
);

/** Takes paths such as `speed` or `velocity.x`. */
export const behaviorParameters = new PathAccessor<Behavior>(
  ([name, component]) => ({ section: parameterSection, name, component }),
  ({ entity }) => entity,
);

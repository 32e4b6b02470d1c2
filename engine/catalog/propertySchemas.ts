import { z } from 'zod';

import { AppError } from '../errors/AppError';
import { colorSchema, idSchema, vector3Schema } from '../project/primitives';
import type {
  NumberLimits,
  PropertyDeclaration,
  PropertySet,
  PropertyValues,
} from './propertyDeclarations';
import { getDefaultValues } from './propertyDeclarations';

/** Returns why `value` is outside `limits`, or null if it is acceptable. */
export function findNumberError(value: number, limits: NumberLimits): AppError | null {
  const { min, max, isMinExclusive, isInteger } = limits;
  if (!Number.isFinite(value)) return new AppError('project.numberNotFinite');
  if (isInteger && !Number.isInteger(value)) return new AppError('project.numberNotInteger');
  if (min !== undefined && isMinExclusive && value <= min) {
    return new AppError('project.numberNotAbove', { min });
  }
  if (min !== undefined && value < min) return new AppError('project.numberTooSmall', { min });
  if (max !== undefined && value > max) return new AppError('project.numberTooLarge', { max });
  return null;
}

export function createNumberSchema(limits: NumberLimits): z.ZodNumber {
  return z.number().refine((value) => findNumberError(value, limits) === null, {
    error: (issue) => findNumberError(issue.input as number, limits)?.message,
  });
}

export function createValueSchema(declaration: PropertyDeclaration): z.ZodType {
  switch (declaration.type) {
    case 'number':
      return createNumberSchema(declaration);
    case 'vector2': {
      const component = createNumberSchema(declaration);
      return z.strictObject({ x: component, y: component });
    }
    case 'vector3': {
      const component = createNumberSchema(declaration);
      return z.strictObject({ x: component, y: component, z: component });
    }
    case 'range': {
      const bound = createNumberSchema(declaration);
      return z.strictObject({ min: bound, max: bound });
    }
    case 'boolean':
      return z.boolean();
    case 'text':
    case 'tag':
    case 'inputAction':
    case 'clip':
      return z.string();
    case 'color':
      return colorSchema;
    case 'option':
      return z.enum(declaration.options);
    case 'asset':
    case 'element':
    case 'prefab':
    case 'scene':
    case 'variable':
      return idSchema.nullable();
    case 'prefabList':
      return z.array(idSchema);
    case 'points':
      return z.array(vector3Schema);
    case 'custom':
      return declaration.schema;
  }
}

/** Accepts any subset of the set's properties. Its cost follows the keys that are present. */
export function createPartialValuesSchema<Set extends PropertySet>(
  propertySet: Set,
): z.ZodType<Partial<PropertyValues<Set>>> {
  const valueSchemas = new Map<string, z.ZodType>();
  function parseEntry(key: string, value: unknown, context: z.RefinementCtx): unknown {
    if (!Object.hasOwn(propertySet.properties, key)) {
      context.addIssue({
        code: 'custom',
        path: [key],
        message: `Not a ${propertySet.key} property`,
      });
      return undefined;
    }
    const schema = valueSchemas.get(key) ?? createValueSchema(propertySet.properties[key]);
    valueSchemas.set(key, schema);
    const result = schema.safeParse(value);
    for (const { path, message } of result.error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: [key, ...path], message });
    }
    return result.data;
  }
  return z.record(z.string(), z.unknown()).transform((values, context) => {
    for (const key of Object.keys(values)) values[key] = parseEntry(key, values[key], context);
    return values as Partial<PropertyValues<Set>>;
  });
}

/** Like `createPartialValuesSchema`, and fills in the default of each absent property. */
export function createValuesSchema<Set extends PropertySet>(
  propertySet: Set,
): z.ZodType<PropertyValues<Set>> {
  return createPartialValuesSchema(propertySet)
    .transform((values) => ({ ...getDefaultValues(propertySet), ...values }))
    .prefault({});
}

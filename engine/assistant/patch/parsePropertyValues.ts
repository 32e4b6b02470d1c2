import { z } from 'zod';

import { animationProperties } from '../../catalog/elements/animation';
import { bodyProperties } from '../../catalog/elements/body';
import { propertiesByKind } from '../../catalog/elements/elementKinds';
import { transformProperties } from '../../catalog/elements/transform';
import type { PropertyDeclaration, PropertySet } from '../../catalog/propertyDeclarations';
import { createPartialValuesSchema } from '../../catalog/propertySchemas';
import type { JsonObject } from '../../project/primitives';
import type { ElementRecord } from '../../project/records/element';
import type { ElementOverrides } from '../../project/records/elementOverrides';
import type { NameScope } from './findByName';
import { findByName } from './findByName';

export const valuesSchema = z.record(z.string(), z.unknown());

function completeValue(
  scope: NameScope,
  declaration: PropertyDeclaration | undefined,
  value: unknown,
  currentValue: unknown,
): unknown {
  switch (declaration?.type) {
    case 'vector2':
    case 'vector3':
    case 'range':
      return typeof value === 'object'
        ? { ...(currentValue ?? declaration.default), ...value }
        : value;
    case 'asset':
    case 'element':
    case 'prefab':
    case 'scene':
    case 'variable':
      return typeof value === 'string' ? findByName(scope, declaration.type, value).id : value;
    case 'prefabList':
      return z
        .array(z.string())
        .parse(value)
        .map((name) => findByName(scope, 'prefab', name).id);
    default:
      return value;
  }
}

/** Validates values from a model. Names become ids, and a vector's missing axes keep their value. */
export function parsePropertyValues(
  scope: NameScope,
  propertySet: PropertySet,
  input: unknown,
  currentValues: Record<string, unknown> | null = null,
): JsonObject {
  const entries = Object.entries(valuesSchema.parse(input)).map(([key, value]) => [
    key,
    completeValue(scope, propertySet.properties[key], value, currentValues?.[key]),
  ]);
  return createPartialValuesSchema(propertySet).parse(Object.fromEntries(entries)) as JsonObject;
}

const elementInputSchema = z
  .strictObject({
    name: z.string().min(1),
    layer: z.int(),
    visible: z.boolean(),
    tags: z.array(z.string()),
    transform: valuesSchema,
    props: valuesSchema,
    body: valuesSchema.nullable(),
    animation: valuesSchema.nullable(),
  })
  .partial();

export function parseElementOverrides(
  scope: NameScope,
  element: ElementRecord,
  input: unknown,
): ElementOverrides {
  const { transform, props, body, animation, ...fields } = elementInputSchema.parse(input);
  return {
    ...fields,
    transform:
      transform && parsePropertyValues(scope, transformProperties, transform, element.transform),
    props:
      props && parsePropertyValues(scope, propertiesByKind[element.kind], props, element.props),
    body: body && parsePropertyValues(scope, bodyProperties, body, element.body),
    animation:
      animation && parsePropertyValues(scope, animationProperties, animation, element.animation),
  };
}

import { z } from 'zod';

import { environmentProperties } from '../../catalog/elements/environment';
import { sceneProperties } from '../../catalog/elements/scene';
import { createNumberSchema, createValuesSchema } from '../../catalog/propertySchemas';
import { colorSchema, idSchema, orderSchema, vector3Schema } from '../primitives';

const { physicsIterations } = sceneProperties.properties;

export const sceneSchema = z.strictObject({
  recordType: z.literal('scene'),
  id: idSchema,
  name: z.string().min(1),
  order: orderSchema,
  gravity: vector3Schema,
  physicsIterations: createNumberSchema(physicsIterations).default(physicsIterations.default),
  backgroundColor: colorSchema,
  environment: createValuesSchema(environmentProperties),
});
export type SceneRecord = z.infer<typeof sceneSchema>;

/**
 * A prefab's template is the elements, joints, variables and event blocks whose `containerId` is
 * the prefab's id. It has exactly one root element.
 */
export const prefabSchema = z.strictObject({
  recordType: z.literal('prefab'),
  id: idSchema,
  name: z.string().min(1),
});
export type PrefabRecord = z.infer<typeof prefabSchema>;

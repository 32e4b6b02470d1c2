import { z } from 'zod';

import { idSchema } from '../primitives';

export const VARIABLE_NAME_PATTERN = /^[A-Za-z_][A-Za-z0-9_]*$/;
export const VARIABLE_TYPES = ['number', 'text', 'bool', 'list'] as const;
export type VariableType = (typeof VARIABLE_TYPES)[number];

const scalarSchema = z.union([z.number(), z.string(), z.boolean()]);

export const variableSchema = z.strictObject({
  recordType: z.literal('variable'),
  id: idSchema,
  scope: z.enum(['global', 'scene', 'element']),
  /** The scene or the element. Null in the global scope, as is `containerId`. */
  ownerId: idSchema.nullable(),
  containerId: idSchema.nullable(),
  name: z.string().regex(VARIABLE_NAME_PATTERN),
  type: z.enum(VARIABLE_TYPES),
  initial: z.union([scalarSchema, z.array(scalarSchema)]),
});
export type VariableRecord = z.infer<typeof variableSchema>;
export type VariableValue = VariableRecord['initial'];

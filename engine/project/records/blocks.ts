import { z } from 'zod';

import type { JsonValue } from '../primitives';
import { idSchema, jsonValueSchema, orderSchema } from '../primitives';

/** The content of a slot: a constant or an expression block. An empty slot is absent. */
export type BlockArgument = { value: JsonValue } | { block: Block };

export interface Block {
  id: string;
  /** The key of a `BlockDeclaration`. */
  type: string;
  args: Record<string, BlockArgument>;
  children: Block[];
  isDisabled?: boolean;
  isCollapsed?: boolean;
  comment?: string;
}

const blockSchema: z.ZodType<Block> = z.lazy(() => z.strictObject(blockShape));

const blockShape = {
  id: idSchema,
  type: z.string(),
  args: z.record(
    z.string(),
    z.union([z.strictObject({ value: jsonValueSchema }), z.strictObject({ block: blockSchema })]),
  ),
  children: z.array(blockSchema),
  isDisabled: z.boolean().optional(),
  isCollapsed: z.boolean().optional(),
  comment: z.string().optional(),
};

/** A hat block with everything nested in it. */
export const eventBlockSchema = z.strictObject({
  recordType: z.literal('eventBlock'),
  ...blockShape,
  /** A scene or an element. A prefab's blocks belong to the elements of its template. */
  ownerId: idSchema,
  containerId: idSchema,
  order: orderSchema,
});
export type EventBlockRecord = z.infer<typeof eventBlockSchema>;

export const CUSTOM_RETURN_TYPES = ['number', 'text', 'boolean', 'vector', 'element'] as const;
export const CUSTOM_PARAMETER_TYPES = [...CUSTOM_RETURN_TYPES, 'list'] as const;

export const customBlockSchema = z.strictObject({
  recordType: z.literal('customBlock'),
  id: idSchema,
  name: z.string().min(1),
  params: z.array(
    z.strictObject({ id: idSchema, name: z.string().min(1), type: z.enum(CUSTOM_PARAMETER_TYPES) }),
  ),
  returnType: z.enum(CUSTOM_RETURN_TYPES).nullable(),
  body: z.array(blockSchema),
});
export type CustomBlockRecord = z.infer<typeof customBlockSchema>;
export type CustomParameter = CustomBlockRecord['params'][number];

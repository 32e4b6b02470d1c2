import { z } from 'zod';

import { animationProperties } from '../../catalog/elements/animation';
import { bodyProperties } from '../../catalog/elements/body';
import type { ElementKind } from '../../catalog/elements/elementKinds';
import { ELEMENT_KINDS, propertiesByKind } from '../../catalog/elements/elementKinds';
import { transformProperties } from '../../catalog/elements/transform';
import { createPartialValuesSchema } from '../../catalog/propertySchemas';
import type { TileChunks } from '../chunkTables';
import { flattenChunks } from '../chunkTables';
import { idSchema, jsonValueSchema, orderSchema } from '../primitives';
import type { ElementContent, ElementRecord } from './element';
import type { ElementOverrides } from './elementOverrides';
import { diffElement } from './elementOverrides';

/** An element as a file holds it: its identity, and how it differs from its base. */
export interface StoredElement extends ElementOverrides {
  id: string;
  kind: ElementKind;
  order: string;
  parentId?: string;
  prefabId?: string;
  templateElementId?: string;
}

const attachmentShape = {
  id: idSchema,
  isRemoved: z.literal(true).optional(),
  enabled: z.boolean().optional(),
  params: z.record(z.string(), jsonValueSchema).optional(),
};

const optionalFieldsSchema = z
  .strictObject({
    parentId: idSchema,
    prefabId: idSchema,
    templateElementId: idSchema,
    name: z.string(),
    layer: z.int(),
    visible: z.boolean(),
    locked: z.boolean(),
    tags: z.array(z.string().min(1)),
    transform: createPartialValuesSchema(transformProperties),
    body: createPartialValuesSchema(bodyProperties).nullable(),
    animation: createPartialValuesSchema(animationProperties).nullable(),
    behaviors: z.array(z.strictObject({ ...attachmentShape, behaviorKey: z.string().optional() })),
    scripts: z.array(z.strictObject({ ...attachmentShape, path: z.string().optional() })),
  })
  .partial();

const [firstKindSchema, ...otherKindSchemas] = ELEMENT_KINDS.map((kind) =>
  optionalFieldsSchema.extend({
    id: idSchema,
    kind: z.literal(kind),
    order: orderSchema,
    props: createPartialValuesSchema(propertiesByKind[kind]).optional(),
  }),
);

export const storedElementSchema: z.ZodType<StoredElement> = z.discriminatedUnion('kind', [
  firstKindSchema,
  ...otherKindSchemas,
]);

export function toStoredElement(element: ElementRecord, base: ElementContent): StoredElement {
  const overrides = diffElement(base, element);
  if (overrides.props?.chunks)
    overrides.props.chunks = flattenChunks(overrides.props.chunks as TileChunks);
  return {
    id: element.id,
    kind: element.kind,
    order: element.order,
    parentId: element.parentId ?? undefined,
    prefabId: element.prefabId ?? undefined,
    templateElementId: element.templateElementId ?? undefined,
    ...overrides,
  };
}

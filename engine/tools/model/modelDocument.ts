import { z } from 'zod';

import { colorSchema, vector3Schema } from '../../project/primitives';
import { defineLongArray } from '../../project/records/prevalidation';
import type { Steps } from '../../tasks/steps';

export const MODEL_PRIMITIVES = ['box', 'sphere', 'cylinder', 'cone', 'torus', 'wedge'] as const;
export type ModelPrimitive = (typeof MODEL_PRIMITIVES)[number];
export const SEGMENT_COUNTS = [8, 16, 32] as const;
export const MAX_PART_COUNT = 200;

/** `emission` is the fraction of the part's colour that it emits. */
export const FINISHES = {
  matte: { metalness: 0, roughness: 0.85, emission: 0 },
  glossy: { metalness: 0, roughness: 0.25, emission: 0 },
  metal: { metalness: 0.9, roughness: 0.35, emission: 0 },
  glow: { metalness: 0, roughness: 1, emission: 0.8 },
};
export const FINISH_KEYS = ['matte', 'glossy', 'metal', 'glow'] as const;

const positionsField = defineLongArray(z.number());
const facesField = defineLongArray(z.array(z.int().min(0)).min(3));

const faceMeshSchema = z
  .strictObject({
    /** Three coordinates for each vertex. Adjacent faces share vertices. */
    positions: positionsField.schema,
    /** Each face lists the vertex indices of its counter-clockwise triangles. */
    faces: facesField.schema.refine((faces) => faces.length > 0),
  })
  .refine(({ positions, faces }) =>
    faces.every(
      (face) => face.length % 3 === 0 && face.every((index) => index * 3 + 2 < positions.length),
    ),
  );
export type FaceMesh = z.infer<typeof faceMeshSchema>;

const shapeSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.enum(MODEL_PRIMITIVES), segmentCount: z.literal(SEGMENT_COUNTS) }),
  z.strictObject({ type: z.literal('mesh'), mesh: faceMeshSchema }),
]);
export type PartShape = z.infer<typeof shapeSchema>;

const partSchema = z.strictObject({
  id: z.string(),
  /** Parts with one `groupId` are selected together. */
  groupId: z.string().nullable(),
  shape: shapeSchema,
  transform: z.strictObject({ pos: vector3Schema, rot: vector3Schema, scale: vector3Schema }),
  color: colorSchema,
  finish: z.enum(FINISH_KEYS),
  isSmooth: z.boolean(),
});
export type Part = z.infer<typeof partSchema>;

const partsField = defineLongArray(partSchema);

export const modelDocumentSchema = z.strictObject({
  parts: partsField.schema.refine((parts) => parts.length <= MAX_PART_COUNT),
});
export type ModelDocument = z.infer<typeof modelDocumentSchema>;

/** Validates the long arrays of what may be a model, after which `modelDocumentSchema` takes little time. */
export function* prevalidateModelDocument(document: unknown): Steps {
  const { parts } = (document ?? {}) as { parts?: unknown };
  if (!Array.isArray(parts)) return;
  for (const part of parts) {
    yield* positionsField.prevalidate(part?.shape?.mesh?.positions);
    yield* facesField.prevalidate(part?.shape?.mesh?.faces);
  }
  yield* partsField.prevalidate(parts);
}

import { z } from 'zod';

import { colorSchema, vector3Schema } from '../../project/primitives';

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

const faceMeshSchema = z
  .strictObject({
    /** Three coordinates for each vertex. Adjacent faces share vertices. */
    positions: z.array(z.number()),
    /** Each face lists the vertex indices of its counter-clockwise triangles. */
    faces: z.array(z.array(z.int().min(0)).min(3)).min(1),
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

export const modelDocumentSchema = z.strictObject({
  parts: z.array(partSchema).max(MAX_PART_COUNT),
});
export type ModelDocument = z.infer<typeof modelDocumentSchema>;

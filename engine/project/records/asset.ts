import { z } from 'zod';

import { isSafeRelativePath } from '../../files/paths';
import type { Steps } from '../../tasks/steps';
import { idSchema, vector3Schema } from '../primitives';
import { fontStyleSchema } from './interfaceStyles';
import { defineLongArray, defineLongJson } from './prevalidation';

export const COLLIDER_SHAPES = ['box', 'circle', 'capsule', 'mesh'] as const;
export type ColliderShape = (typeof COLLIDER_SHAPES)[number];

const pixelCountSchema = z.number().min(0);

/** A rectangle of the sheet's image, measured in pixels from the top left. */
export const sheetFrameSchema = z.strictObject({
  x: pixelCountSchema,
  y: pixelCountSchema,
  /** The size when upright. A rotated frame occupies `height` by `width` pixels of the image. */
  width: pixelCountSchema,
  height: pixelCountSchema,
  /** Whether the image holds the frame turned 90 degrees clockwise. */
  isRotated: z.boolean(),
  /** The untrimmed size, and the position of the trimmed rectangle in it. */
  sourceWidth: pixelCountSchema,
  sourceHeight: pixelCountSchema,
  offsetX: z.number(),
  offsetY: z.number(),
});
export type SheetFrame = z.infer<typeof sheetFrameSchema>;

export const sheetClipSchema = z.strictObject({
  name: z.string().min(1),
  frames: z.array(
    z.strictObject({ index: z.int().min(0), durationSeconds: z.number().positive() }),
  ),
});
export type SheetClip = z.infer<typeof sheetClipSchema>;

const framesField = defineLongArray(sheetFrameSchema);
const clipsField = defineLongArray(sheetClipSchema);
const settingsField = defineLongJson();

const commonShape = {
  recordType: z.literal('asset'),
  id: idSchema,
  path: z
    .string()
    .refine(
      (path) => path.startsWith('assets/') && isSafeRelativePath(path),
      'Expected a path below assets/',
    ),
  sizeBytes: z.int().min(0),
  storeListingId: z.string().nullable(),
  /** Set on an asset that one of the app's tools made, so that the tool can open it again. */
  recipe: z.strictObject({ tool: z.string(), settings: settingsField.schema }).optional(),
};

/** SHA-256 of the file at `path`, in lower-case hexadecimal. */
const fileShape = { ...commonShape, contentHash: z.string().regex(/^[0-9a-f]{64}$/) };

/** Animations and fonts have no file: the record is their whole content. */
export const assetSchema = z.discriminatedUnion('type', [
  z.strictObject({
    ...fileShape,
    type: z.literal('image'),
    width: z.int().positive(),
    height: z.int().positive(),
    pixelsPerUnit: z.number().positive(),
  }),
  z.strictObject({ ...fileShape, type: z.literal('sound'), durationSeconds: z.number().min(0) }),
  z.strictObject({
    ...fileShape,
    type: z.literal('glb'),
    triangleCount: z.int().min(0),
    textureCount: z.int().min(0),
    /** In the model's own units, in its rest pose. */
    bounds: z.strictObject({ min: vector3Schema, max: vector3Schema }),
    clips: z.array(z.strictObject({ name: z.string(), durationSeconds: z.number().min(0) })),
    /** The scale that a newly placed element gets. */
    defaultScale: z.number().positive(),
    /** A newly placed element gets a static body of this shape. `circle` is a sphere. */
    colliderShape: z.enum(COLLIDER_SHAPES).optional(),
  }),
  z.strictObject({
    ...commonShape,
    type: z.literal('animation'),
    imageId: idSchema,
    frames: framesField.schema,
    clips: clipsField.schema,
  }),
  z.strictObject({ ...commonShape, type: z.literal('font'), style: fontStyleSchema }),
]);

export type AssetRecord = z.infer<typeof assetSchema>;
export type AssetOfType<Type extends AssetRecord['type']> = Extract<AssetRecord, { type: Type }>;
export type FileAsset = Extract<AssetRecord, { contentHash: string }>;

/** Validates the long fields of what may be an asset record, after which `assetSchema` takes little time. */
export function* prevalidateAsset(asset: unknown): Steps {
  const { frames, clips, recipe } = (asset ?? {}) as Partial<AssetOfType<'animation'>>;
  yield* framesField.prevalidate(frames);
  yield* clipsField.prevalidate(clips);
  yield* settingsField.prevalidate(recipe?.settings);
}

export function isFileAsset(asset: AssetRecord): asset is FileAsset {
  return 'contentHash' in asset;
}

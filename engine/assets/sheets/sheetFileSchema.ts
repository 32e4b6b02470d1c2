import { z } from 'zod';

import { AppError } from '../../errors/AppError';
import { sheetClipSchema } from '../../project/records/asset';
import type { Steps } from '../../tasks/steps';
import { mapInSteps } from '../../tasks/steps';
import { MAX_SHEET_FRAME_COUNT } from '../assetLimits';
import { parseJsonBytesInSteps } from '../parseJsonBytesInSteps';

const lengthSchema = z.number().min(0);
const sizeSchema = z.object({ w: lengthSchema, h: lengthSchema });

const frameSchema = z.object({
  frame: sizeSchema.extend({ x: lengthSchema, y: lengthSchema }),
  rotated: z.boolean().nullish(),
  spriteSourceSize: z.object({ x: z.number(), y: z.number() }).nullish(),
  sourceSize: sizeSchema.nullish(),
  /** In milliseconds. */
  duration: lengthSchema.nullish(),
});

const namedFrameSchema = frameSchema.extend({ filename: z.coerce.string().default('') });

const tagSchema = z.object({
  name: z.string(),
  from: z.int().min(0),
  to: z.int().min(0),
  direction: z.enum(['forward', 'reverse', 'pingpong', 'pingpong_reverse']).nullish(),
});
export type SheetTag = z.infer<typeof tagSchema>;

const sheetFieldsSchema = z.object({
  /** TexturePacker's frame names by clip name. */
  animations: z.record(z.string(), z.array(z.string())).nullish(),
  meta: z
    .object({
      image: z.string().nullish(),
      size: sizeSchema.nullish(),
      frameTags: z.array(tagSchema).nullish(),
      /** Glowsmith's own clips, which may repeat and reorder frames. */
      clips: z.array(sheetClipSchema).nullish(),
    })
    .nullish(),
});

export type SheetFile = z.infer<typeof sheetFieldsSchema> & {
  frames: z.infer<typeof namedFrameSchema>[];
};

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function parseAt<Value>(schema: z.ZodType<Value>, value: unknown, path: string[]): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new AppError('assets.invalidAnimation', {
    location: [...path, ...result.error.issues[0].path].join('.'),
  });
}

/** TexturePacker's Phaser form lists its images, each with frames in the array form. */
function unwrapTextureList(json: unknown): unknown {
  if (!isObject(json) || !Array.isArray(json.textures) || !json.textures[0]?.frames) return json;
  if (json.textures.length > 1) throw new AppError('assets.multipleSheets');
  const [{ frames, image, size }] = json.textures;
  return { frames, meta: { image, size } };
}

/** Aseprite's tags count frames, so frames named `hero 0`, `hero 1` and so on are put in that order. */
function listHashEntries(frames: Record<string, unknown>): [string, unknown][] {
  const entries = Object.entries(frames);
  const [, prefix, suffix] = /^(.* )\d+(\.\w+)?$/.exec(entries[0][0]) ?? [];
  const numberedNames = entries.map((_entry, index) => `${prefix}${index}${suffix ?? ''}`);
  return numberedNames.every((name) => Object.hasOwn(frames, name))
    ? numberedNames.map((name) => [name, frames[name]])
    : entries;
}

/** Validates an Aseprite or TexturePacker export, and returns its frames in the array form. */
export function* parseSheetFile(bytes: Uint8Array): Steps<SheetFile> {
  const sheet = unwrapTextureList(yield* parseJsonBytesInSteps(bytes));
  yield;
  if (!isObject(sheet) || !isObject(sheet.frames)) throw new AppError('assets.notAnimation');
  const frameCount = Object.keys(sheet.frames).length;
  if (frameCount === 0) throw new AppError('assets.invalidAnimation', { location: 'frames' });
  if (frameCount > MAX_SHEET_FRAME_COUNT)
    throw new AppError('assets.tooManyFrames', { limit: MAX_SHEET_FRAME_COUNT });

  const frames = Array.isArray(sheet.frames)
    ? yield* mapInSteps(sheet.frames, (frame, index) =>
        parseAt(namedFrameSchema, frame, ['frames', String(index)]),
      )
    : yield* mapInSteps(listHashEntries(sheet.frames), ([filename, frame]) => ({
        filename,
        ...parseAt(frameSchema, frame, ['frames', filename]),
      }));
  return { ...parseAt(sheetFieldsSchema, sheet, []), frames };
}

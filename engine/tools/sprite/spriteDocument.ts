import { z } from 'zod';

import { packHexColor } from '../../math/color';
import { colorSchema } from '../../project/primitives';

export const SPRITE_SIZES = [8, 16, 24, 32, 48, 64] as const;
export const MAX_FRAME_COUNT = 32;
export const MAX_FRAMES_PER_SECOND = 30;

export const TRANSPARENT_PIXEL = '.';
/** The character at index `n` stands for the palette's colour `n`. */
export const PIXEL_CHARACTERS = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ+-';
export const MAX_COLOR_COUNT = PIXEL_CHARACTERS.length;

export const spriteDocumentSchema = z
  .strictObject({
    /** The side of the square canvas, in pixels. */
    size: z.literal(SPRITE_SIZES),
    palette: z.array(colorSchema).min(1).max(MAX_COLOR_COUNT),
    /** Each frame has one character for each pixel, row by row from the top left. */
    frames: z.array(z.string()).min(1).max(MAX_FRAME_COUNT),
    framesPerSecond: z.int().min(1).max(MAX_FRAMES_PER_SECOND),
  })
  .refine(({ size, frames }) => frames.every((frame) => frame.length === size * size));
export type SpriteDocument = z.infer<typeof spriteDocumentSchema>;

export function createEmptyFrame(size: number): string {
  return TRANSPARENT_PIXEL.repeat(size * size);
}

export function isFrameEmpty(frame: string): boolean {
  return !/[^.]/.test(frame);
}

/** Returns the frames side by side as unpremultiplied RGBA rows. */
export function renderFrames(
  frames: readonly string[],
  size: number,
  palette: readonly string[],
): Uint8Array {
  const colorsByCharacter = new Map(
    palette.map((color, index) => [PIXEL_CHARACTERS[index], packHexColor(color)]),
  );
  const pixels = new Uint32Array(frames.length * size * size);
  frames.forEach((frame, frameIndex) => {
    for (let index = 0; index < frame.length; index += 1) {
      const rowOffset = (Math.floor(index / size) * frames.length + frameIndex) * size;
      pixels[rowOffset + (index % size)] = colorsByCharacter.get(frame[index]) ?? 0;
    }
  });
  return new Uint8Array(pixels.buffer);
}

import { strToU8 } from 'fflate';

import type { AssetOfType } from '../../project/records/asset';

/** Returns JSON in the array form, which imports again with the same frames and clips. */
export function writeSheetFile(
  { frames, clips }: Pick<AssetOfType<'animation'>, 'frames' | 'clips'>,
  imagePath: string,
): Uint8Array {
  return strToU8(
    JSON.stringify({
      frames: frames.map((frame, index) => ({
        filename: String(index),
        frame: { x: frame.x, y: frame.y, w: frame.width, h: frame.height },
        rotated: frame.isRotated,
        spriteSourceSize: { x: frame.offsetX, y: frame.offsetY, w: frame.width, h: frame.height },
        sourceSize: { w: frame.sourceWidth, h: frame.sourceHeight },
      })),
      meta: { image: imagePath, clips },
    }),
  );
}

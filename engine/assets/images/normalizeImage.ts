import type { ImageResizer } from './ImageResizer';
import type { ImageSize } from './imageSize';
import { exceedsTextureSize, fitTextureSize } from './imageSize';
import type { ImageHeader } from './readImageHeader';
import { readImageHeader } from './readImageHeader';

export interface NormalizedImage extends ImageSize {
  bytes: Uint8Array;
  extension: ImageHeader['extension'];
  isScaledDown: boolean;
}

/** Returns an upright image that fits a texture. One that already is keeps its bytes. */
export async function normalizeImage(
  bytes: Uint8Array,
  expectedFormat: string,
  resizeImage: ImageResizer,
): Promise<NormalizedImage> {
  const header = readImageHeader(bytes, expectedFormat);
  const size = fitTextureSize(header);
  const isScaledDown = exceedsTextureSize(header);
  if (!isScaledDown && !header.isReoriented)
    return { bytes, extension: header.extension, ...size, isScaledDown };

  // WebKit has no WebP encoder.
  const extension = header.extension === 'jpg' ? 'jpg' : 'png';
  const resizedBytes = await resizeImage({ bytes, ...size, outputExtension: extension });
  return { bytes: resizedBytes, extension, ...size, isScaledDown };
}

import { AppError } from '../../errors/AppError';
import { MAX_IMAGE_PIXEL_COUNT, MAX_TEXTURE_SIZE } from '../assetLimits';

export interface ImageSize {
  width: number;
  height: number;
}

export function checkPixelCount({ width, height }: ImageSize): void {
  if (width * height > MAX_IMAGE_PIXEL_COUNT)
    throw new AppError('assets.tooManyPixels', { limit: MAX_IMAGE_PIXEL_COUNT / 1e6 });
}

export function exceedsTextureSize({ width, height }: ImageSize): boolean {
  return Math.max(width, height) > MAX_TEXTURE_SIZE;
}

/** Returns the largest size with the same aspect ratio that fits a texture. It never enlarges. */
export function fitTextureSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_TEXTURE_SIZE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

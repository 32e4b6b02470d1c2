import type { ImageSize } from './imageSize';

export const JPEG_QUALITY = 0.92;

export interface ResizeRequest extends ImageSize {
  bytes: Uint8Array;
  outputExtension: 'png' | 'jpg';
}

/** Decodes an image, turns it upright, scales it to exactly the requested size and encodes it. */
export type ImageResizer = (request: ResizeRequest) => Promise<Uint8Array>;

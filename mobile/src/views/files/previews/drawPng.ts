import type { SkCanvas } from '@shopify/react-native-skia';

import type { PixelSize } from '~/graphics/skia/skiaImages';
import { renderImage, withDisposal } from '~/graphics/skia/skiaImages';

/** Draws on a transparent image, and returns it as a PNG file. */
export function drawPng(size: PixelSize, draw: (canvas: SkCanvas) => void): Uint8Array {
  return withDisposal(renderImage(size, draw), (image) => image.encodeToBytes());
}

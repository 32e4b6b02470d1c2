import type { ImageDecoder } from '@glowsmith/engine/render/3d/loadModel';
import { createRgbaTexture } from '@glowsmith/engine/render/3d/loadModel';

import { decodeImage, readRgbaImage, withDisposal } from '../skia/skiaImages';

/** Decodes with Skia, because Hermes has no image decoder and expo-gl takes no encoded bytes. */
export const decodeTexture: ImageDecoder = async (bytes) =>
  createRgbaTexture(withDisposal(decodeImage(bytes), readRgbaImage));

import { readFile } from 'node:fs/promises';

import { MAX_PREVIEW_FILE_BYTES } from '@glowsmith/engine/store/listingRules';
import sharp from 'sharp';

import { ApiException } from '../../shared/errors/ApiException';
import type { ReceivedFile } from '../dto/input/listing-files.dto';
import { detectFormat } from './detectFormat';

const PREVIEW_SIZE_PIXELS = 768;
const MAX_SOURCE_PIXEL_COUNT = 4096 * 4096;

export async function readPreviewUpload({ path, size }: ReceivedFile): Promise<Buffer> {
  if (size > MAX_PREVIEW_FILE_BYTES) {
    throw new ApiException('previewInvalid', {
      detail: `The preview has ${size} bytes; the limit is ${MAX_PREVIEW_FILE_BYTES}.`,
    });
  }
  return readFile(path);
}

/** Re-encodes a PNG, JPEG or WebP image as WebP, which also drops its metadata. */
export async function encodePreview(source: Buffer): Promise<Buffer> {
  if (detectFormat(source)?.fileType !== 'image') {
    throw new ApiException('previewInvalid', { detail: 'The preview is not PNG, JPEG or WebP.' });
  }
  return sharp(source, { limitInputPixels: MAX_SOURCE_PIXEL_COUNT, autoOrient: true })
    .resize(PREVIEW_SIZE_PIXELS, PREVIEW_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 88 })
    .toBuffer()
    .catch((error: Error) => {
      throw new ApiException('previewInvalid', { detail: error.message });
    });
}

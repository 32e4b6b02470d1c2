import { AppError } from '../errors/AppError';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_ASSET_SIZE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_PACK_SIZE_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_PACK_ENTRY_COUNT = 2000;

/** The longest side of a stored image. Every OpenGL ES 3 phone in use supports it. */
export const MAX_TEXTURE_SIZE = 4096;
export const MAX_IMAGE_PIXEL_COUNT = 120_000_000;

/** Counts a mesh once for each node and GPU instance that draws it. */
export const MAX_MODEL_VERTEX_COUNT = 10_000_000;
export const MAX_DECODED_MODEL_SIZE_BYTES = 256 * BYTES_PER_MEGABYTE;
export const MAX_NODE_DEPTH = 256;

export const MAX_SHEET_FRAME_COUNT = 4096;
/** Of all of a sheet's tags together. Each tag of a small file can span every frame. */
export const MAX_TAGGED_FRAME_COUNT = 8 * MAX_SHEET_FRAME_COUNT;
export const MAX_ASSET_NAME_LENGTH = 60;

export function checkFileSize(sizeBytes: number, limitBytes: number): void {
  if (sizeBytes > limitBytes)
    throw new AppError('assets.fileTooLarge', { limit: limitBytes / BYTES_PER_MEGABYTE });
}

import { deflateSync, Inflate } from 'fflate';

import { AppError } from '../../errors/AppError';
import { computeCrc32 } from '../binary/checksums';

/** Deflate expands at most 1,032 times, so one step yields at most about 64 MB. */
const INFLATE_STEP_BYTES = 64 * 1024;

export interface CodedEntry {
  bytes: Uint8Array;
  /** The checksum of the uncompressed content. */
  crc32: number;
}

export function deflateEntry(content: Uint8Array): CodedEntry {
  return { bytes: deflateSync(content), crc32: computeCrc32(content) };
}

/** Throws `export.zipDamaged` as soon as the content exceeds `sizeBytes`, or if it ends short. */
export function inflateEntry(compressedBytes: Uint8Array, sizeBytes: number): CodedEntry {
  const bytes = new Uint8Array(sizeBytes);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError past the end of `bytes`.
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_STEP_BYTES) {
      const end = offset + INFLATE_STEP_BYTES;
      inflater.push(compressedBytes.subarray(offset, end), end >= compressedBytes.length);
    }
  } catch (cause) {
    throw new AppError('export.zipDamaged', {}, { cause });
  }
  if (byteCount !== sizeBytes) throw new AppError('export.zipDamaged');
  return { bytes, crc32: computeCrc32(bytes) };
}

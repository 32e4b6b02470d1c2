import { deflateSync, inflateSync } from 'fflate';

import { AppError } from '../../errors/AppError';
import { computeCrc32 } from '../binary/checksums';

export interface CodedEntry {
  bytes: Uint8Array;
  /** The checksum of the uncompressed content. */
  crc32: number;
}

export function deflateEntry(content: Uint8Array): CodedEntry {
  return { bytes: deflateSync(content), crc32: computeCrc32(content) };
}

/** Never allocates more than `sizeBytes`: longer content is cut, and then fails its checksum. */
export function inflateEntry(compressedBytes: Uint8Array, sizeBytes: number): CodedEntry {
  try {
    const bytes = inflateSync(compressedBytes, { out: new Uint8Array(sizeBytes) });
    return { bytes, crc32: computeCrc32(bytes) };
  } catch (cause) {
    throw new AppError('export.zipDamaged', {}, { cause });
  }
}

import { concatBytes } from '@noble/hashes/utils.js';

import { ByteReader } from '../ByteReader';
import { iterateJpegSegments } from './readJpegHeader';

const PNG_METADATA_CHUNKS = ['gAMA', 'cHRM', 'iCCP', 'cICP', 'eXIf'];
/** APP1 has the EXIF orientation, and APP2 the colour profile. */
const JPEG_METADATA_MARKERS = [0xe1, 0xe2];

type ByteRange = [start: number, end: number];

function listPngMetadata(reader: ByteReader): ByteRange[] {
  const ranges: ByteRange[] = [];
  for (let start = 8; !reader.hasText(start + 4, 'IEND');) {
    const end = start + 12 + reader.readUint32(start, 'big');
    if (PNG_METADATA_CHUNKS.some((type) => reader.hasText(start + 4, type)))
      ranges.push([start, end]);
    start = end;
  }
  return ranges;
}

function listJpegMetadata(reader: ByteReader): ByteRange[] {
  const ranges: ByteRange[] = [];
  for (const { marker, offset, length } of iterateJpegSegments(reader)) {
    if (JPEG_METADATA_MARKERS.includes(marker)) ranges.push([offset, offset + length]);
  }
  return ranges;
}

/**
 * Removes the orientation and the colour profile of a PNG or JPEG image, which glTF ignores and
 * image decoders do not. Returns `bytes` itself if it has neither.
 */
export function removeImageMetadata(bytes: Uint8Array): Uint8Array {
  const reader = new ByteReader(bytes);
  const isJpeg = reader.hasText(0, '\xff\xd8\xff');
  if (!isJpeg && !reader.hasText(0, '\x89PNG')) return bytes;
  const ranges = isJpeg ? listJpegMetadata(reader) : listPngMetadata(reader);
  if (ranges.length === 0) return bytes;
  const keptStarts = [0, ...ranges.map(([, end]) => end)];
  return concatBytes(
    ...keptStarts.map((start, index) => bytes.subarray(start, ranges[index]?.[0])),
  );
}

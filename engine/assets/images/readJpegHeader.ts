import { AppError } from '../../errors/AppError';
import { ByteReader } from '../ByteReader';
import type { ImageSize } from './imageSize';

const MARKER_PREFIX = 0xff;
const EXIF_MARKER = 0xe1;
const START_OF_SCAN_MARKER = 0xda;
const END_OF_IMAGE_MARKER = 0xd9;
/** Baseline, extended and progressive frames. Browsers and Skia decode no other kind. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const ORIENTATION_TAG = 0x0112;
const TIFF_ENTRY_LENGTH = 12;

/** Returns the EXIF orientation from 1 (upright) to 8. Damaged EXIF data counts as upright. */
export function readOrientation(tiff: ByteReader): number {
  if (tiff.length < 8) return 1;
  const byteOrder = tiff.hasText(0, 'II') ? 'little' : 'big';
  const directoryOffset = tiff.readUint32(4, byteOrder);
  if (directoryOffset + 2 > tiff.length) return 1;
  const entryCount = tiff.readUint16(directoryOffset, byteOrder);
  for (let index = 0; index < entryCount; index++) {
    const offset = directoryOffset + 2 + index * TIFF_ENTRY_LENGTH;
    if (offset + TIFF_ENTRY_LENGTH > tiff.length) break;
    if (tiff.readUint16(offset, byteOrder) !== ORIENTATION_TAG) continue;
    const orientation = tiff.readUint16(offset + 8, byteOrder);
    return orientation >= 1 && orientation <= 8 ? orientation : 1;
  }
  return 1;
}

/** Searches backwards, because cameras append a video or other data after the image. */
function hasEndMarker(bytes: Uint8Array, scanOffset: number): boolean {
  let index = bytes.lastIndexOf(END_OF_IMAGE_MARKER);
  while (index > scanOffset && bytes[index - 1] !== MARKER_PREFIX)
    index = bytes.lastIndexOf(END_OF_IMAGE_MARKER, index - 1);
  return index > scanOffset;
}

/** Yields the segments up to and including the header of the first scan. `length` includes the marker. */
export function* iterateJpegSegments(
  reader: ByteReader,
): Generator<{ marker: number; offset: number; length: number }> {
  for (let offset = 2; ;) {
    // Decoders skip padding between segments.
    while (
      reader.readUint8(offset) !== MARKER_PREFIX ||
      reader.readUint8(offset + 1) === MARKER_PREFIX
    )
      offset++;
    const marker = reader.readUint8(offset + 1);
    const length = 2 + reader.readUint16(offset + 2, 'big');
    yield { marker, offset, length };
    if (marker === START_OF_SCAN_MARKER) return;
    offset += length;
  }
}

/** Returns the stored size and the EXIF orientation. */
export function readJpegHeader(reader: ByteReader): ImageSize & { orientation: number } {
  let size: ImageSize | undefined;
  let orientation = 1;
  for (const { marker, offset, length } of iterateJpegSegments(reader)) {
    if (FRAME_MARKERS.includes(marker))
      size = {
        width: reader.readUint16(offset + 7, 'big'),
        height: reader.readUint16(offset + 5, 'big'),
      };
    if (marker === EXIF_MARKER && reader.hasText(offset + 4, 'Exif\0\0'))
      orientation = readOrientation(new ByteReader(reader.readBytes(offset + 10, length - 10)));
    if (marker === START_OF_SCAN_MARKER && size && !hasEndMarker(reader.bytes, offset))
      throw new AppError('assets.truncatedFile');
  }
  if (!size) throw new AppError('assets.damagedFile', { format: 'JPEG' });
  return { ...size, orientation };
}

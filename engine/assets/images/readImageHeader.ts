import { AppError } from '../../errors/AppError';
import { ByteReader } from '../ByteReader';
import type { ImageSize } from './imageSize';
import { checkPixelCount } from './imageSize';
import { readJpegHeader, readOrientation } from './readJpegHeader';

export interface ImageHeader extends ImageSize {
  extension: 'png' | 'jpg' | 'webp';
  /** Whether the stored pixels must be turned or mirrored to be upright. */
  isReoriented: boolean;
}

/** The size of the stored pixels, and their EXIF orientation. */
type StoredImage = ImageSize & { orientation: number };

const PNG_CHUNK_OVERHEAD = 12;

function readPngHeader(reader: ByteReader): StoredImage {
  const size = { width: reader.readUint32(16, 'big'), height: reader.readUint32(20, 'big') };
  if (!reader.hasText(12, 'IHDR')) throw new AppError('assets.damagedFile', { format: 'PNG' });
  checkPixelCount(size);
  let hasPixels = false;
  let orientation = 1;
  let offset = 8;
  while (!reader.hasText(offset + 4, 'IEND')) {
    hasPixels ||= reader.hasText(offset + 4, 'IDAT');
    const length = reader.readUint32(offset, 'big');
    // Decoders ignore an orientation that follows the pixels.
    if (!hasPixels && reader.hasText(offset + 4, 'eXIf'))
      orientation = readOrientation(new ByteReader(reader.readBytes(offset + 8, length)));
    offset += PNG_CHUNK_OVERHEAD + length;
  }
  if (!hasPixels) throw new AppError('assets.damagedFile', { format: 'PNG' });
  return { ...size, orientation };
}

function getUprightHeader({
  width,
  height,
  orientation,
}: StoredImage): Omit<ImageHeader, 'extension'> {
  const isQuarterTurned = orientation >= 5;
  const size = isQuarterTurned ? { width: height, height: width } : { width, height };
  return { ...size, isReoriented: orientation !== 1 };
}

function readWebpSize(reader: ByteReader): ImageSize {
  reader.requireLength(8 + reader.readUint32(4, 'little'));
  if (reader.hasText(12, 'VP8 '))
    return {
      width: reader.readUint16(26, 'little') & 0x3fff,
      height: reader.readUint16(28, 'little') & 0x3fff,
    };
  if (reader.hasText(12, 'VP8L')) {
    const bits = reader.readUint32(21, 'little');
    return { width: (bits & 0x3fff) + 1, height: ((bits >>> 14) & 0x3fff) + 1 };
  }
  if (reader.hasText(12, 'VP8X'))
    return {
      width: (reader.readUint32(24, 'little') & 0xffffff) + 1,
      height: (reader.readUint32(26, 'little') >>> 8) + 1,
    };
  throw new AppError('assets.damagedFile', { format: 'WebP' });
}

function readHeaderByFormat(reader: ByteReader): ImageHeader | undefined {
  if (reader.hasText(0, '\x89PNG\r\n\x1a\n'))
    return { extension: 'png', ...getUprightHeader(readPngHeader(reader)) };
  if (reader.hasText(0, '\xff\xd8\xff'))
    return { extension: 'jpg', ...getUprightHeader(readJpegHeader(reader)) };
  if (reader.hasText(0, 'RIFF') && reader.hasText(8, 'WEBP'))
    return { extension: 'webp', isReoriented: false, ...readWebpSize(reader) };
  return undefined;
}

/**
 * Identifies a PNG, JPEG or WebP image by its content, and checks that it is complete and within
 * the pixel limit without decoding it. `expectedFormat` names the format in the error for other data.
 */
export function readImageHeader(bytes: Uint8Array, expectedFormat: string): ImageHeader {
  const header = readHeaderByFormat(new ByteReader(bytes));
  if (!header?.width || !header.height)
    throw new AppError('assets.damagedFile', { format: expectedFormat });
  checkPixelCount(header);
  return header;
}

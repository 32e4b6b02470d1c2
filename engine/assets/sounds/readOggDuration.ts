import { AppError } from '../../errors/AppError';
import type { Steps } from '../../tasks/steps';
import type { ByteReader } from '../ByteReader';

const PAGE_HEADER_LENGTH = 27;
const OPUS_SAMPLE_RATE = 48_000;
/** The high word of the granule position of a page on which no packet ends. */
const NO_GRANULE_POSITION = 0xffffffff;

function readCodecHeader(reader: ByteReader): { sampleRate: number; skippedSampleCount: number } {
  const offset = PAGE_HEADER_LENGTH + reader.readUint8(26);
  reader.requireLength(offset + 16);
  if (reader.hasText(offset, '\x01vorbis'))
    return { sampleRate: reader.readUint32(offset + 12, 'little'), skippedSampleCount: 0 };
  if (reader.hasText(offset, 'OpusHead'))
    return {
      sampleRate: OPUS_SAMPLE_RATE,
      skippedSampleCount: reader.readUint16(offset + 10, 'little'),
    };
  throw new AppError('assets.unsupportedCodec');
}

export function* readOggDuration(reader: ByteReader): Steps<number> {
  const { sampleRate, skippedSampleCount } = readCodecHeader(reader);
  if (sampleRate === 0) throw new AppError('assets.damagedFile', { format: 'OGG' });
  let sampleCount = 0;
  let offset = 0;
  while (reader.hasText(offset, 'OggS')) {
    const highWord = reader.readUint32(offset + 10, 'little');
    if (highWord !== NO_GRANULE_POSITION)
      sampleCount = highWord * 2 ** 32 + reader.readUint32(offset + 6, 'little');
    const segmentLengths = reader.readBytes(
      offset + PAGE_HEADER_LENGTH,
      reader.readUint8(offset + 26),
    );
    offset +=
      PAGE_HEADER_LENGTH +
      segmentLengths.length +
      segmentLengths.reduce((sum, length) => sum + length, 0);
    reader.requireLength(offset);
    yield;
  }
  if (sampleCount === 0) throw new AppError('assets.truncatedFile');
  return Math.max(0, sampleCount - skippedSampleCount) / sampleRate;
}

import { AppError } from '../../errors/AppError';
import type { ByteReader } from '../ByteReader';

const EXTENSIBLE_FORMAT = 0xfffe;
/** An encoder that writes to a pipe leaves a data length of about 2 or 4 GiB. */
const MIN_PLACEHOLDER_LENGTH = 0x7fff0000;

export interface WavLayout {
  formatTag: number;
  channelCount: number;
  sampleRate: number;
  /** The bytes of one sample of every channel, or of one block of a compressed format. */
  blockLength: number;
  /** The number of samples in each channel, which only a compressed format needs to declare. */
  declaredSampleCount: number | undefined;
  data: Uint8Array;
}

export function readWavLayout(reader: ByteReader): WavLayout {
  let formatOffset: number | undefined;
  let declaredSampleCount: number | undefined;
  let offset = 12;
  while (!reader.hasText(offset, 'data')) {
    const chunkLength = reader.readUint32(offset + 4, 'little');
    if (reader.hasText(offset, 'fmt ')) formatOffset = offset + 8;
    if (reader.hasText(offset, 'fact'))
      declaredSampleCount = reader.readUint32(offset + 8, 'little');
    offset += 8 + chunkLength + (chunkLength % 2);
  }
  if (formatOffset === undefined) throw new AppError('assets.damagedFile', { format: 'WAV' });
  const formatTag = reader.readUint16(formatOffset, 'little');
  const channelCount = reader.readUint16(formatOffset + 2, 'little');
  const sampleRate = reader.readUint32(formatOffset + 4, 'little');
  const blockLength = reader.readUint16(formatOffset + 12, 'little');
  if (!channelCount || !sampleRate || !blockLength)
    throw new AppError('assets.damagedFile', { format: 'WAV' });

  const declaredLength = reader.readUint32(offset + 4, 'little');
  const dataLength =
    declaredLength >= MIN_PLACEHOLDER_LENGTH ? reader.length - offset - 8 : declaredLength;
  return {
    formatTag:
      formatTag === EXTENSIBLE_FORMAT ? reader.readUint16(formatOffset + 24, 'little') : formatTag,
    channelCount,
    sampleRate,
    blockLength,
    declaredSampleCount,
    data: reader.readBytes(offset + 8, dataLength),
  };
}

import { AppError } from '../../errors/AppError';
import type { ByteReader } from '../ByteReader';

const EXTENSIBLE_FORMAT = 0xfffe;
/** Integer PCM, floating-point PCM, A-law and mu-law. */
const PLAYABLE_FORMATS = [1, 3, 6, 7];
/** An encoder that writes to a pipe leaves a data length of about 2 or 4 GiB. */
const MIN_PLACEHOLDER_LENGTH = 0x7fff0000;

function readBytesPerSecond(reader: ByteReader, offset: number): number {
  const formatTag = reader.readUint16(offset, 'little');
  const format =
    formatTag === EXTENSIBLE_FORMAT ? reader.readUint16(offset + 24, 'little') : formatTag;
  if (!PLAYABLE_FORMATS.includes(format)) throw new AppError('assets.unsupportedCodec');
  const sampleRate = reader.readUint32(offset + 4, 'little');
  const bytesPerFrame = reader.readUint16(offset + 12, 'little');
  return sampleRate * bytesPerFrame;
}

export function readWavDuration(reader: ByteReader): number {
  let bytesPerSecond = 0;
  let offset = 12;
  while (!reader.hasText(offset, 'data')) {
    const chunkLength = reader.readUint32(offset + 4, 'little');
    if (reader.hasText(offset, 'fmt ')) bytesPerSecond = readBytesPerSecond(reader, offset + 8);
    offset += 8 + chunkLength + (chunkLength % 2);
  }
  if (bytesPerSecond === 0) throw new AppError('assets.damagedFile', { format: 'WAV' });

  const declaredLength = reader.readUint32(offset + 4, 'little');
  const dataLength =
    declaredLength >= MIN_PLACEHOLDER_LENGTH ? reader.length - offset - 8 : declaredLength;
  reader.requireLength(offset + 8 + dataLength);
  return dataLength / bytesPerSecond;
}

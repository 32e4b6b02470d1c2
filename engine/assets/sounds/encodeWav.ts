import { strToU8 } from 'fflate';

const HEADER_LENGTH = 44;
const PCM_FORMAT = 1;
const BYTES_PER_SAMPLE = 2;

/** Writes 16-bit PCM. `samples` are interleaved if there is more than one channel. */
export function encodeWav(samples: Int16Array, sampleRate: number, channelCount = 1): Uint8Array {
  const bytes = new Uint8Array(HEADER_LENGTH + samples.byteLength);
  const view = new DataView(bytes.buffer);
  bytes.set(strToU8('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(strToU8('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Length of the format chunk
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, channelCount, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * channelCount * BYTES_PER_SAMPLE, true);
  view.setUint16(32, channelCount * BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  bytes.set(strToU8('data'), 36);
  view.setUint32(40, samples.byteLength, true);
  new Int16Array(bytes.buffer, HEADER_LENGTH).set(samples);
  return bytes;
}

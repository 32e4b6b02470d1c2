import { AppError } from '../../errors/AppError';
import type { Steps } from '../../tasks/steps';
import { checkFileSize, MAX_ASSET_SIZE_BYTES } from '../assetLimits';
import type { ByteReader } from '../ByteReader';
import { encodeWav } from './encodeWav';
import type { WavLayout } from './readWavLayout';
import { readWavLayout } from './readWavLayout';
import type { BlockDecoder } from './wavBlockDecoders';
import { decodeFloat64Block, decodeImaAdpcmBlock, decodeMsAdpcmBlock } from './wavBlockDecoders';

const FORMAT_TAGS = { pcm: 1, msAdpcm: 2, float: 3, aLaw: 6, muLaw: 7, imaAdpcm: 0x11 };
const PLAYABLE_FORMAT_TAGS = [
  FORMAT_TAGS.pcm,
  FORMAT_TAGS.float,
  FORMAT_TAGS.aLaw,
  FORMAT_TAGS.muLaw,
];

/** Returns the decoder of a format that Chromium cannot play, and the most samples that a byte of it gives. */
function findDecoder({
  formatTag,
  blockLength,
  channelCount,
}: WavLayout): { decodeBlock: BlockDecoder; samplesPerByte: number } | undefined {
  if (formatTag === FORMAT_TAGS.imaAdpcm)
    return { decodeBlock: decodeImaAdpcmBlock, samplesPerByte: 2 };
  if (formatTag === FORMAT_TAGS.msAdpcm)
    return { decodeBlock: decodeMsAdpcmBlock, samplesPerByte: 2 };
  if (formatTag === FORMAT_TAGS.float && blockLength === 8 * channelCount)
    return { decodeBlock: decodeFloat64Block, samplesPerByte: 1 / 8 };
  return undefined;
}

/** Keeps a WAV file that every WebView plays, and rewrites ADPCM and 64-bit samples as 16-bit PCM. */
export function* normalizeWav(
  reader: ByteReader,
): Steps<{ bytes: Uint8Array; durationSeconds: number }> {
  const layout = readWavLayout(reader);
  const { data, blockLength, channelCount, sampleRate, declaredSampleCount } = layout;
  const decoder = findDecoder(layout);
  if (!decoder) {
    if (!PLAYABLE_FORMAT_TAGS.includes(layout.formatTag))
      throw new AppError('assets.unsupportedCodec');
    return { bytes: reader.bytes, durationSeconds: data.length / blockLength / sampleRate };
  }

  const capacity = Math.ceil(data.length * decoder.samplesPerByte);
  checkFileSize(capacity * Int16Array.BYTES_PER_ELEMENT, MAX_ASSET_SIZE_BYTES);
  const samples = new Int16Array(capacity);
  let writtenCount = 0;
  for (let offset = 0; offset < data.length; offset += blockLength) {
    const length = Math.min(blockLength, data.length - offset);
    const blockSamples = decoder.decodeBlock(
      new DataView(data.buffer, data.byteOffset + offset, length),
      channelCount,
    );
    samples.set(blockSamples, writtenCount);
    writtenCount += blockSamples.length;
    yield;
  }
  // The last block is padded, which would be a gap in a loop.
  const sampleCount = Math.min(
    Math.floor(writtenCount / channelCount),
    declaredSampleCount || Infinity,
  );
  return {
    bytes: encodeWav(samples.subarray(0, sampleCount * channelCount), sampleRate, channelCount),
    durationSeconds: sampleCount / sampleRate,
  };
}

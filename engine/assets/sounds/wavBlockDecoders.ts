import { AppError } from '../../errors/AppError';

/** Returns the interleaved 16-bit samples of one block. */
export type BlockDecoder = (block: DataView, channelCount: number) => number[];

// The tables are those of the IMA and Microsoft ADPCM specifications.
// prettier-ignore
const IMA_STEP_SIZES = [
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45, 50, 55, 60, 66, 73,
  80, 88, 97, 107, 118, 130, 143, 157, 173, 190, 209, 230, 253, 279, 307, 337, 371, 408, 449, 494,
  544, 598, 658, 724, 796, 876, 963, 1060, 1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499,
  2749, 3024, 3327, 3660, 4026, 4428, 4871, 5358, 5894, 6484, 7132, 7845, 8630, 9493, 10442, 11487,
  12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794, 32767,
];
const IMA_INDEX_CHANGES = [-1, -1, -1, -1, 2, 4, 6, 8];
const MS_ADAPTATIONS = [
  230, 230, 230, 230, 307, 409, 512, 614, 768, 614, 512, 409, 307, 230, 230, 230,
];
const MS_FIRST_COEFFICIENTS = [256, 512, 0, 192, 240, 460, 392];
const MS_SECOND_COEFFICIENTS = [0, -256, 0, 64, 0, -208, -232];
const MS_MIN_DELTA = 16;

function clampSample(sample: number): number {
  return Math.max(-0x8000, Math.min(0x7fff, sample));
}

/** After a header of 4 bytes for each channel, the channels take turns with words of 8 samples. */
export const decodeImaAdpcmBlock: BlockDecoder = (block, channelCount) => {
  const wordCount = Math.floor(block.byteLength / (4 * channelCount));
  if (wordCount === 0) return [];
  const samples = new Array<number>((8 * (wordCount - 1) + 1) * channelCount);
  for (let channel = 0; channel < channelCount; channel++) {
    let sample = (samples[channel] = block.getInt16(4 * channel, true));
    let stepIndex = block.getUint8(4 * channel + 2);
    if (stepIndex >= IMA_STEP_SIZES.length)
      throw new AppError('assets.damagedFile', { format: 'WAV' });
    for (let index = 0; index < 8 * (wordCount - 1); index++) {
      const word = block.getUint32(4 * (channelCount * ((index >> 3) + 1) + channel), true);
      const code = (word >>> (4 * (index & 7))) & 15;
      const step = IMA_STEP_SIZES[stepIndex];
      const difference =
        (step >> 3) +
        (code & 4 ? step : 0) +
        (code & 2 ? step >> 1 : 0) +
        (code & 1 ? step >> 2 : 0);
      sample = clampSample(code & 8 ? sample - difference : sample + difference);
      stepIndex = Math.max(
        0,
        Math.min(IMA_STEP_SIZES.length - 1, stepIndex + IMA_INDEX_CHANGES[code & 7]),
      );
      samples[(index + 1) * channelCount + channel] = sample;
    }
  }
  return samples;
};

/** The header has each channel's predictor, delta, second sample and first sample. The channels then take turns. */
export const decodeMsAdpcmBlock: BlockDecoder = (block, channelCount) => {
  const headerLength = 7 * channelCount;
  if (block.byteLength < headerLength) return [];
  const readFields = (offset: number): number[] =>
    Array.from({ length: channelCount }, (_value, channel) =>
      block.getInt16(offset * channelCount + 2 * channel, true),
    );
  const deltas = readFields(1);
  const samples = [...readFields(5), ...readFields(3)];
  for (let index = 0; index < 2 * (block.byteLength - headerLength); index++) {
    const channel = index % channelCount;
    const predictor = block.getUint8(channel);
    if (predictor >= MS_FIRST_COEFFICIENTS.length)
      throw new AppError('assets.damagedFile', { format: 'WAV' });
    const code = (block.getUint8(headerLength + (index >> 1)) >> (index & 1 ? 0 : 4)) & 15;
    const prediction =
      (samples[samples.length - channelCount] * MS_FIRST_COEFFICIENTS[predictor] +
        samples[samples.length - 2 * channelCount] * MS_SECOND_COEFFICIENTS[predictor]) >>
      8;
    samples.push(clampSample(prediction + (code < 8 ? code : code - 16) * deltas[channel]));
    deltas[channel] = Math.max(MS_MIN_DELTA, (MS_ADAPTATIONS[code] * deltas[channel]) >> 8);
  }
  return samples;
};

export const decodeFloat64Block: BlockDecoder = (block) =>
  Array.from({ length: block.byteLength >> 3 }, (_value, index) =>
    clampSample(Math.round(block.getFloat64(8 * index, true) * 0x8000)),
  );

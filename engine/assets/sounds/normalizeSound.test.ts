import { concatenateBytes, encodeUint16, encodeUint32 } from '../testing/sampleFiles';
import { normalizeSound } from './normalizeSound';

function createStereoWav(formatTag, block, extraChunk = []) {
  return concatenateBytes(
    'RIFF',
    encodeUint32(36 + extraChunk.length + block.length),
    'WAVEfmt ',
    encodeUint32(16),
    encodeUint16(formatTag, 2),
    encodeUint32(8000, 0),
    encodeUint16(block.length, 0),
    extraChunk,
    'data',
    encodeUint32(block.length),
    block,
  );
}

async function readStoredSamples(bytes) {
  return [...new Int16Array((await normalizeSound(bytes, 'WAV')).bytes.buffer, 44)];
}

const IMA_BLOCK = Buffer.from('e803140018fc28001732f49a80c5e63b', 'hex');

// SoX 14.4 decodes the ADPCM blocks to the expected samples.
test.each([
  [
    'IMA ADPCM',
    0x11,
    IMA_BLOCK,
    [
      1000, -1000, 1093, -958, 1132, -996, 1192, -614, 1269, -1073, 1359, -271, 1178, -1694, 1048,
      -3052, 978, -1819,
    ],
  ],
  [
    'Microsoft ADPCM',
    2,
    Buffer.from('010520004000e80318fc84037cfc17f28c3d', 'hex'),
    [900, -900, 1000, -1000, 1132, -618, 1236, 8, 1140, -32, 1269, -556],
  ],
  ['64-bit float', 3, new Uint8Array(Float64Array.of(0.5, -2).buffer), [16_384, -32_768]],
])('a WAV file in %s is stored as 16-bit PCM', async (_name, formatTag, block, expectedSamples) => {
  expect(await readStoredSamples(createStereoWav(formatTag, block))).toEqual(expectedSamples);
});

test('the padding of the last ADPCM block is dropped', async () => {
  const factChunk = concatenateBytes('fact', encodeUint32(4, 2));
  expect(await readStoredSamples(createStereoWav(0x11, IMA_BLOCK, factChunk))).toHaveLength(4);
});

import { describe, expect, test } from '@jest/globals';
import { strFromU8, strToU8 } from 'fflate';

import { suggestModelScale } from '../models/modelPlacement';
import { readGlbContainer } from '../models/readGlbContainer';
import { plainConverter } from '../testing/openImportSession';
import {
  concatenateBytes,
  createGlb,
  createMp3,
  createOgg,
  createPng,
  createSheetJson,
  createTriangleGlb,
  createWav,
  encodeJson,
  encodeUint16,
  encodeUint32,
} from '../testing/sampleFiles';
import { decodeAssetFile } from './decodeAssetFile';
import { createSourceFile } from './SourceFile';

function decodeBytes(name, bytes, image = { width: 64, height: 32 }) {
  return decodeAssetFile(createSourceFile(name, bytes), plainConverter, {
    resolveSheetImage: async () => image,
  });
}
const decodeSheet = (json, image?) => decodeBytes('a.json', encodeJson(json), image);
const decodeModel = (json) => decodeBytes('a.glb', createTriangleGlb(json));
const listClipIndices = ({ clips }) =>
  clips.map(({ name, frames }) => [name, frames.map(({ index }) => index)]);

test('an image that declares 400 megapixels is refused from its header', async () => {
  const bytes = createPng(1, 1);
  new DataView(bytes.buffer).setUint32(16, 20_000);
  new DataView(bytes.buffer).setUint32(20, 20_000);
  await expect(decodeBytes('a.png', bytes)).rejects.toMatchObject({ code: 'assets.tooManyPixels' });
});

describe('the duration of a sound', () => {
  const id3Tag = concatenateBytes('ID3', [3, 0, 0, 0, 0, 1, 0], new Uint8Array(128).fill(0xff));
  const vorbisHeader = concatenateBytes('\x01vorbis', encodeUint32(0), [2], encodeUint32(44_100));
  const opusHeader = concatenateBytes('OpusHead', [1, 2], encodeUint16(312), encodeUint32(16_000));

  test.each([
    ['WAV', createWav({ sampleCount: 4000, sampleRate: 8000 }), 0.5],
    ['WAV written to a pipe', createWav({ declaredLength: 0xffffffff }), 0.5],
    ['MP3', createMp3(100), (100 * 1152) / 44_100],
    [
      'MP3 between tags',
      concatenateBytes(id3Tag, createMp3(100), 'TAG', new Uint8Array(125)),
      (100 * 1152) / 44_100,
    ],
    ['Ogg Vorbis', createOgg(vorbisHeader, 88_200), 2],
    ['Ogg Opus', createOgg(opusHeader, 48_312), 1],
  ])('in %s is its sample count over its sample rate', async (_format, bytes, expectedSeconds) => {
    expect((await decodeBytes('a.mp3', bytes)).durationSeconds).toBeCloseTo(expectedSeconds, 6);
  });

  test('is not read from GSM, which no WebView plays', async () => {
    await expect(decodeBytes('a.wav', createWav({ format: 0x31 }))).rejects.toMatchObject({
      code: 'assets.unsupportedCodec',
    });
  });
});

describe('an animation file', () => {
  const frameNames = ['a', 'b', 'c', 'd'];

  test.each([
    ['forward', [0, 1, 2, 3]],
    ['reverse', [3, 2, 1, 0]],
    ['pingpong', [0, 1, 2, 3, 2, 1]],
    ['pingpong_reverse', [3, 2, 1, 0, 1, 2]],
  ])('plays a %s tag as %j', async (direction, expectedIndices) => {
    const sheet = await decodeSheet(
      createSheetJson(frameNames, { frameTags: [{ name: 'run', from: 0, to: 3, direction }] }),
    );
    expect(listClipIndices(sheet)).toEqual([['run', expectedIndices]]);
  });

  test('gives durations in seconds', async () => {
    expect(
      (await decodeSheet(createSheetJson(['a'], {}, { duration: 250 }))).clips[0].frames[0]
        .durationSeconds,
    ).toBe(0.25);
  });

  test('without tags gets a clip for each run of numbered names, in numeric order', async () => {
    const sheet = await decodeSheet(
      createSheetJson(['walk_10.png', 'walk_9.png', 'die1.png', 'die2.png']),
    );
    expect(listClipIndices(sheet)).toEqual([
      ['walk', [1, 0]],
      ['die', [2, 3]],
    ]);
  });

  test('counts Aseprite’s frames by their numbers after a tool has sorted the keys', async () => {
    const json = createSheetJson(['hero 0.ase', 'hero 1.ase', 'hero 2.ase']);
    const reordered = {
      ...json,
      frames: Object.fromEntries(Object.entries(json.frames).reverse()),
    };
    expect((await decodeSheet(reordered)).frames.map(({ x }) => x)).toEqual([0, 16, 32]);
  });

  test('keeps both tags of the same name', async () => {
    const frameTags = [
      { name: 'fall', from: 0, to: 0 },
      { name: 'fall', from: 1, to: 1 },
    ];
    expect(listClipIndices(await decodeSheet(createSheetJson(frameNames, { frameTags })))).toEqual([
      ['fall', [0]],
      ['fall 2', [1]],
    ]);
  });

  test('in the array form keeps a frame that is rotated and trimmed', async () => {
    const frame = {
      frame: { x: 2, y: 4, w: 20, h: 60 },
      rotated: true,
      spriteSourceSize: { x: 5, y: 1 },
      sourceSize: { w: 30, h: 64 },
    };
    expect((await decodeSheet({ frames: [frame] })).frames).toEqual([
      {
        x: 2,
        y: 4,
        width: 20,
        height: 60,
        isRotated: true,
        sourceWidth: 30,
        sourceHeight: 64,
        offsetX: 5,
        offsetY: 1,
      },
    ]);
  });

  test('follows an image that import scaled to half its size', async () => {
    const sheet = await decodeSheet(createSheetJson(frameNames, { size: { w: 8192, h: 16 } }), {
      width: 4096,
      height: 8,
    });
    expect(sheet.frames[1]).toMatchObject({ x: 8, width: 8, height: 8 });
  });

  test('reads the same with a byte-order mark and CRLF', async () => {
    const json = createSheetJson(frameNames);
    const windowsBytes = strToU8(`\uFEFF${strFromU8(encodeJson(json)).replace(/\n/g, '\r\n')}`);
    expect(await decodeBytes('a.json', windowsBytes)).toEqual(await decodeSheet(json));
  });

  test.each([
    ['assets.notAnimation', { name: 'package' }],
    [
      'assets.invalidAnimation',
      createSheetJson(['a'], { frameTags: [{ name: 'run', from: 0, to: 1 }] }),
    ],
    ['assets.frameOutsideImage', createSheetJson([...frameNames, 'e'])],
    ['assets.tooManyFrames', { frames: new Array(4097).fill({}) }],
    [
      'assets.tooManyFrames',
      createSheetJson(frameNames, {
        frameTags: new Array(8193).fill({ name: 'run', from: 0, to: 3 }),
      }),
    ],
  ])('is refused with %s', async (code, json) => {
    await expect(decodeSheet(json)).rejects.toMatchObject({ code });
  });
});

describe('a model', () => {
  test('that is already plain keeps its bytes', async () => {
    const bytes = createTriangleGlb();
    expect((await decodeBytes('a.glb', bytes)).bytes).toBe(bytes);
  });

  test('is measured through its node transforms, once for each node', async () => {
    const { summary } = await decodeModel({
      nodes: [
        { mesh: 0, children: [1], scale: [2, 2, 2] },
        { mesh: 0, translation: [0, 0, -3] },
      ],
    });
    expect(summary).toMatchObject({
      triangleCount: 2,
      bounds: { min: { x: 0, y: 0, z: -6 }, max: { x: 2, y: 4, z: 0 } },
    });
  });

  test.each([
    ['no scene', { scenes: undefined }],
    ['an empty default scene', { scene: 0, scenes: [{}, { nodes: [0] }] }],
  ])('with %s is stored with a default scene of its mesh', async (_name, fields) => {
    const { json } = readGlbContainer((await decodeModel(fields)).bytes);
    expect(json.scenes[json.scene].nodes).toEqual([0]);
  });

  test('gets a distinct name for each unnamed clip', async () => {
    const animation = { channels: [], samplers: [] };
    const { bytes } = await decodeModel({ animations: [animation, animation] });
    expect(readGlbContainer(bytes).json.animations.map(({ name }) => name)).toEqual([
      'Animation',
      'Animation 2',
    ]);
  });

  test('with a specular-glossiness material keeps its diffuse colour', async () => {
    const name = 'KHR_materials_pbrSpecularGlossiness';
    const { bytes } = await decodeModel({
      extensionsUsed: [name],
      extensionsRequired: [name],
      materials: [{ extensions: { [name]: { diffuseFactor: [1, 0, 0, 1] } } }],
    });
    expect(readGlbContainer(bytes).json.materials[0].pbrMetallicRoughness).toMatchObject({
      baseColorFactor: [1, 0, 0, 1],
      metallicFactor: 0,
    });
  });

  test('may use an unknown extension that it does not require', async () => {
    expect((await decodeModel({ extensionsUsed: ['ACME_sparkle'] })).summary.triangleCount).toBe(1);
  });

  test('that requires an unknown extension is refused with the name of that extension', async () => {
    await expect(decodeModel({ extensionsRequired: ['ACME_sparkle'] })).rejects.toMatchObject({
      code: 'assets.unsupportedExtension',
      parameters: { extension: 'ACME_sparkle' },
    });
  });

  const nestedNodes = Array.from({ length: 257 }, (_value, index) =>
    index < 256 ? { children: [index + 1] } : {},
  );
  const createAccessor = (count) => ({ componentType: 5126, type: 'VEC3', count });
  test.each([
    ['257 levels of nodes', 'assets.nestingTooDeep', { nodes: nestedNodes }],
    ['a cycle of nodes', 'assets.damagedFile', { nodes: [{ children: [1] }, { children: [0] }] }],
    [
      'over 10 million vertices',
      'assets.tooManyVertices',
      { accessors: [createAccessor(10_000_001)] },
    ],
    [
      '12 GB of implied zeros',
      'assets.modelTooLarge',
      { accessors: [createAccessor(3), createAccessor(1e9)] },
    ],
    [
      'an accessor past its buffer view',
      'assets.damagedFile',
      { accessors: [{ ...createAccessor(4), bufferView: 0 }] },
    ],
    ['fields of the wrong type', 'assets.damagedFile', { nodes: 'none' }],
  ])('with %s is refused with %s', async (_description, code, json) => {
    await expect(decodeModel(json)).rejects.toMatchObject({ code });
  });

  test('without a scene has no triangles', async () => {
    expect((await decodeBytes('a.glb', createGlb({}))).summary.triangleCount).toBe(0);
  });

  test.each([
    [180, 0.01],
    [1800, 0.001],
    [0.018, 100],
    [20, 1],
    [0, 1],
  ])('that is %d units tall gets the scale %d', (height, expectedScale) => {
    expect(suggestModelScale({ min: { x: 0, y: 0, z: 0 }, max: { x: 0, y: height, z: 0 } })).toBe(
      expectedScale,
    );
  });
});

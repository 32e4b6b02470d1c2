import { strToU8 } from 'fflate';

import { encodePng } from '../images/encodePng';

export function concatenateBytes(...parts) {
  const arrays = parts.map((part) => (typeof part === 'string' ? strToU8(part, true) : part));
  const bytes = new Uint8Array(arrays.reduce((sum, array) => sum + array.length, 0));
  arrays.reduce((offset, array) => (bytes.set(array, offset), offset + array.length), 0);
  return bytes;
}

export const encodeUint32 = (...values) => new Uint8Array(Uint32Array.from(values).buffer);
export const encodeUint16 = (...values) => new Uint8Array(Uint16Array.from(values).buffer);

export function createPng(width, height, shade = 255) {
  return encodePng(new Uint8Array(width * height * 4).fill(shade), { width, height });
}

/** Returns silent 16-bit mono PCM. */
export function createWav({
  sampleCount = 4000,
  sampleRate = 8000,
  format = 1,
  declaredLength = sampleCount * 2,
} = {}) {
  return concatenateBytes(
    'RIFF',
    encodeUint32(36 + sampleCount * 2),
    'WAVEfmt ',
    encodeUint32(16),
    encodeUint16(format, 1),
    encodeUint32(sampleRate, sampleRate * 2),
    encodeUint16(2, 16),
    'data',
    encodeUint32(declaredLength),
    new Uint8Array(sampleCount * 2),
  );
}

/** Returns MPEG-1 Layer III frames of 128 kbit/s at 44.1 kHz, which have 417 bytes and 1152 samples. */
export function createMp3(frameCount) {
  const bytes = new Uint8Array(frameCount * 417);
  for (let index = 0; index < frameCount; index++) bytes.set([0xff, 0xfb, 0x90, 0x00], index * 417);
  return bytes;
}

export function createOgg(codecHeader, granulePosition) {
  const createPage = (position, packet) =>
    concatenateBytes(
      'OggS',
      [0, 0],
      encodeUint32(position, 0, 1, 0, 0),
      [1, packet.length],
      packet,
    );
  return concatenateBytes(
    createPage(0, codecHeader),
    createPage(granulePosition, new Uint8Array(100)),
  );
}

export function createGlb(json, binaryChunk = new Uint8Array()) {
  const pad = (bytes, filler) =>
    concatenateBytes(bytes, new Uint8Array(-bytes.length & 3).fill(filler));
  const text = pad(strToU8(JSON.stringify({ asset: { version: '2.0' }, ...json })), 0x20);
  const binary = pad(binaryChunk, 0);
  return concatenateBytes(
    'glTF',
    encodeUint32(2, 28 + text.length + binary.length, text.length),
    'JSON',
    text,
    encodeUint32(binary.length),
    'BIN\0',
    binary,
  );
}

/** Returns a model of separate triangles from the origin to (1, 2, 0). `json` replaces top-level fields. */
export function createTriangleGlb(json = {}, triangleCount = 1) {
  const positions = new Float32Array(triangleCount * 9);
  for (let index = 0; index < triangleCount; index++)
    positions.set([0, 0, 0, 1, 0, 0, 0, 2, 0], index * 9);
  const { byteLength } = positions;
  return createGlb(
    {
      scenes: [{ nodes: [0] }],
      nodes: [{ mesh: 0 }],
      meshes: [{ primitives: [{ attributes: { POSITION: 0 }, material: 0 }] }],
      materials: [{}],
      accessors: [
        {
          bufferView: 0,
          componentType: 5126,
          type: 'VEC3',
          count: triangleCount * 3,
          min: [0, 0, 0],
          max: [1, 2, 0],
        },
      ],
      bufferViews: [{ buffer: 0, byteLength }],
      buffers: [{ byteLength }],
      ...json,
    },
    new Uint8Array(positions.buffer),
  );
}

export function createTexturedGlb(uri) {
  return createTriangleGlb({
    materials: [{ pbrMetallicRoughness: { baseColorTexture: { index: 0 } } }],
    textures: [{ source: 0 }],
    images: [{ uri }],
  });
}

/** Returns a sheet file in the hash form, with one 16-pixel frame for each name, in a row. */
export function createSheetJson(frameNames, meta = {}, frameFields = {}) {
  const frames = frameNames.map((name, index) => [
    name,
    { frame: { x: index * 16, y: 0, w: 16, h: 16 }, ...frameFields },
  ]);
  return { frames: Object.fromEntries(frames), meta: { image: 'sheet.png', ...meta } };
}

export const encodeJson = (json) => strToU8(JSON.stringify(json, null, 2));

import { Document, NodeIO } from '@gltf-transform/core';
import { EXTMeshoptCompression, KHRDracoMeshCompression } from '@gltf-transform/extensions';
import { decodeAssetFile } from '@glowsmith/engine/assets/import/decodeAssetFile';
import { createSourceFile } from '@glowsmith/engine/assets/import/SourceFile';
import { readGlbContainer } from '@glowsmith/engine/assets/models/readGlbContainer';
import { createGlb, createTexturedGlb } from '@glowsmith/engine/assets/testing/sampleFiles';
import { expect, test } from '@jest/globals';
import draco from 'draco3dgltf';
import { MeshoptEncoder } from 'meshoptimizer/encoder';
import sharp from 'sharp';

import { createNodeConverter } from './createNodeConverter';

const converter = createNodeConverter();
const decodeBytes = (name, bytes, modelFile?) =>
  decodeAssetFile(createSourceFile(name, bytes), converter, {
    readModelFile: async () => modelFile,
  });
const createImage = (width, height, channels = 3) =>
  sharp({ create: { width, height, channels, background: '#ff000080' } });

async function createCompressedSquare(Extension) {
  const document = new Document();
  const buffer = document.createBuffer();
  const createAccessor = (type, array) =>
    document.createAccessor().setBuffer(buffer).setType(type).setArray(array);
  const primitive = document
    .createPrimitive()
    .setAttribute(
      'POSITION',
      createAccessor('VEC3', Float32Array.of(0, 0, 0, 2, 0, 0, 2, 2, 0, 0, 2, 0)),
    )
    .setIndices(createAccessor('SCALAR', Uint16Array.of(0, 1, 2, 0, 2, 3)));
  document
    .createScene()
    .addChild(document.createNode().setMesh(document.createMesh().addPrimitive(primitive)));
  document.createExtension(Extension).setRequired(true);
  await MeshoptEncoder.ready;
  const encoders = {
    'draco3d.encoder': await draco.createEncoderModule(),
    'meshopt.encoder': MeshoptEncoder,
  };
  return new NodeIO()
    .registerExtensions([Extension])
    .registerDependencies(encoders)
    .writeBinary(document);
}

test.each([
  ['baseline JPEG', () => createImage(30, 20).jpeg()],
  ['progressive JPEG', () => createImage(30, 20).jpeg({ progressive: true })],
  ['palette PNG', () => createImage(30, 20).png({ palette: true })],
  ['lossy WebP', () => createImage(30, 20).webp()],
  ['lossless WebP', () => createImage(30, 20).webp({ lossless: true })],
  ['WebP with alpha', () => createImage(30, 20, 4).webp()],
])('a %s keeps its bytes and has the size that was encoded', async (_format, createEncoder) => {
  const bytes = await createEncoder().toBuffer();
  expect(await decodeBytes('a.JPEG', bytes)).toMatchObject({ bytes, width: 30, height: 20 });
});

test.each(['jpeg', 'webp'])(
  'a %s file without its last bytes is reported as truncated',
  async (format) => {
    const bytes = await createImage(30, 20).toFormat(format).toBuffer();
    await expect(decodeBytes('a.jpg', bytes.subarray(0, -4))).rejects.toMatchObject({
      code: 'assets.truncatedFile',
    });
  },
);

test.each(['jpeg', 'png'])(
  'a %s with EXIF rotation is stored upright, without the tag',
  async (format) => {
    const { bytes } = await decodeBytes(
      `a.${format}`,
      await createImage(30, 20).withMetadata({ orientation: 6 }).toFormat(format).toBuffer(),
    );
    const { width, height, orientation } = await sharp(bytes).metadata();
    expect({ width, height, orientation }).toEqual({
      width: 20,
      height: 30,
      orientation: undefined,
    });
  },
);

test('a 48-megapixel photo is scaled to 4096 pixels', async () => {
  const { bytes, isScaledDown } = await decodeBytes(
    'a.jpg',
    await createImage(8000, 6000).jpeg({ optimizeCoding: false }).toBuffer(),
  );
  expect({ ...(await sharp(bytes).metadata()), isScaledDown }).toMatchObject({
    width: 4096,
    height: 3072,
    isScaledDown: true,
  });
});

test.each([
  ['Draco', KHRDracoMeshCompression],
  ['meshopt', EXTMeshoptCompression],
])(
  'a %s model is stored so that a reader without extensions loads it',
  async (_name, Extension) => {
    const { bytes } = await decodeBytes('a.glb', await createCompressedSquare(Extension));
    const [primitive] = (await new NodeIO().readBinary(bytes))
      .getRoot()
      .listMeshes()[0]
      .listPrimitives();
    expect(primitive.getIndices().getCount()).toBe(6);
    expect(primitive.getAttribute('POSITION').getMax([])).toEqual([2, 2, 0]);
  },
);

test('a KHR_meshopt_compression model with the COLOR filter keeps its vertex colours', async () => {
  await MeshoptEncoder.ready;
  const colors = Float32Array.of(1, 0, 0, 1, 0, 1, 0, 1, 0, 0, 1, 1);
  // Version 1 of the vertex codec and the filter are what KHR adds to EXT.
  const data = MeshoptEncoder.encodeGltfBuffer(
    MeshoptEncoder.encodeFilterColor(colors, 3, 4, 8),
    3,
    4,
    'ATTRIBUTES',
    1,
  );
  const name = 'KHR_meshopt_compression';
  const compression = {
    buffer: 0,
    byteLength: data.length,
    byteStride: 4,
    count: 3,
    mode: 'ATTRIBUTES',
    filter: 'COLOR',
  };
  const glb = createGlb(
    {
      extensionsUsed: [name],
      extensionsRequired: [name],
      meshes: [{ primitives: [{ attributes: { COLOR_0: 0 } }] }],
      accessors: [{ bufferView: 0, componentType: 5121, normalized: true, type: 'VEC4', count: 3 }],
      bufferViews: [
        { buffer: 1, byteLength: 12, byteStride: 4, extensions: { [name]: compression } },
      ],
      buffers: [
        { byteLength: data.length },
        { byteLength: 12, extensions: { [name]: { fallback: true } } },
      ],
    },
    data,
  );
  const document = await new NodeIO().readBinary((await decodeBytes('a.glb', glb)).bytes);
  const [accessor] = document.getRoot().listAccessors();
  expect(Float32Array.from(accessor.getArray(), (value) => Math.round(value / 255))).toEqual(
    colors,
  );
});

test.each(['jpeg', 'png'])(
  'a %s texture loses its orientation and colour profile, which glTF ignores',
  async (format) => {
    const image = createImage(30, 20).withMetadata({ orientation: 6 }).withIccProfile('p3');
    const { bytes } = await decodeBytes(
      'a.glb',
      createTexturedGlb(`skin.${format}`),
      await image.toFormat(format).toBuffer(),
    );
    const [texture] = (await new NodeIO().readBinary(bytes)).getRoot().listTextures();
    const { width, orientation, hasProfile } = await sharp(texture.getImage()).metadata();
    expect({ width, orientation, hasProfile }).toEqual({
      width: 30,
      orientation: undefined,
      hasProfile: false,
    });
  },
);

test('an AVIF texture is stored as PNG', async () => {
  const { bytes } = await decodeBytes(
    'a.glb',
    createTexturedGlb('skin.avif'),
    await createImage(16, 16).avif().toBuffer(),
  );
  expect(readGlbContainer(bytes).json.images[0].mimeType).toBe('image/png');
});

test('a texture wider than 4096 pixels is scaled and counted', async () => {
  const { summary } = await decodeBytes(
    'a.glb',
    createTexturedGlb('skin.png'),
    await createImage(8192, 2).png().toBuffer(),
  );
  expect(summary.scaledTextureCount).toBe(1);
});

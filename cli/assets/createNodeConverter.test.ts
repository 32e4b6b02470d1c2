import { Document, NodeIO } from '@gltf-transform/core';
import { EXTMeshoptCompression, KHRDracoMeshCompression } from '@gltf-transform/extensions';
import { decodeAssetFile } from '@glowsmith/engine/assets/import/decodeAssetFile';
import { createSourceFile } from '@glowsmith/engine/assets/import/SourceFile';
import { readGlbContainer } from '@glowsmith/engine/assets/models/readGlbContainer';
import { createTexturedGlb } from '@glowsmith/engine/assets/testing/sampleFiles';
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

test('a JPEG with EXIF rotation is stored upright, without the tag', async () => {
  const { bytes } = await decodeBytes(
    'a.jpg',
    await createImage(30, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  const { width, height, orientation } = await sharp(bytes).metadata();
  expect({ width, height, orientation }).toEqual({ width: 20, height: 30, orientation: undefined });
});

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

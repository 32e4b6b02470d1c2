import {
  createSheetJson,
  createWav,
  encodeJson,
} from '@glowsmith/engine/assets/testing/sampleFiles';
import { createPrimitiveGeometry } from '@glowsmith/engine/math/primitiveGeometry';
import { Document, NodeIO } from '@gltf-transform/core';
import { KHRDracoMeshCompression } from '@gltf-transform/extensions';
import draco from 'draco3dgltf';
import sharp from 'sharp';

export const FRAME_COLORS = [
  '#E6194B',
  '#3CB44B',
  '#FFE119',
  '#4363D8',
  '#F58231',
  '#911EB4',
  '#46F0F0',
  '#F032E6',
];

export function drawSvg(width: number, height: number, shapes: string) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );
}

/** 4 by 2 frames of 16 pixels with margin 1 and spacing 2, each filled with one of `FRAME_COLORS`. */
export function createGridSheet(): Promise<Buffer> {
  const squares = FRAME_COLORS.map(
    (color, index) =>
      `<rect x="${1 + (index % 4) * 18}" y="${1 + Math.floor(index / 4) * 18}" width="16" height="16" fill="${color}"/>`,
  );
  return drawSvg(72, 36, `<rect width="72" height="36" fill="#FFFFFF"/>${squares.join('')}`)
    .png()
    .toBuffer();
}

export async function createCoinAnimation() {
  const coins = [7, 5, 2, 5].map(
    (radius, index) =>
      `<ellipse cx="${8 + index * 16}" cy="8" rx="${radius}" ry="7" fill="#FFC857" stroke="#C98A1B" shape-rendering="crispEdges"/>`,
  );
  const json = createSheetJson(['spin 1', 'spin 2', 'spin 3', 'spin 4'], {
    image: 'coin sheet.png',
  });
  return [
    { name: 'coin sheet.png', bytes: await drawSvg(64, 16, coins.join('')).png().toBuffer() },
    { name: 'coin.json', bytes: encodeJson(json) },
  ];
}

/** Returns one second of a tone that fades three times. */
export function createChime(): Uint8Array {
  const bytes = createWav({ sampleCount: 8000 });
  const samples = new Int16Array(bytes.buffer, bytes.length - 16_000);
  samples.forEach(
    (_sample, index) =>
      (samples[index] = 30_000 * Math.sin(index / 2) * Math.exp(-(index % 2700) / 900)),
  );
  return bytes;
}

/** Returns a Draco-compressed torus of 100 units, as if it was exported in centimetres. */
export async function createDracoTorus(): Promise<Uint8Array> {
  const { positions, normals, indices } = createPrimitiveGeometry('torus', 24);
  const document = new Document();
  const buffer = document.createBuffer();
  const createAccessor = (type, array) =>
    document.createAccessor().setBuffer(buffer).setType(type).setArray(array);
  const primitive = document
    .createPrimitive()
    .setAttribute('POSITION', createAccessor('VEC3', Float32Array.from(positions)))
    .setAttribute('NORMAL', createAccessor('VEC3', Float32Array.from(normals)))
    .setIndices(createAccessor('SCALAR', Uint16Array.from(indices)))
    .setMaterial(
      document.createMaterial().setBaseColorFactor([1, 0.2, 0.4, 1]).setMetallicFactor(0),
    );
  document
    .createScene()
    .addChild(
      document
        .createNode()
        .setScale([100, 100, 100])
        .setMesh(document.createMesh().addPrimitive(primitive)),
    );
  document.createExtension(KHRDracoMeshCompression).setRequired(true);
  const dependencies = { 'draco3d.encoder': await draco.createEncoderModule() };
  return new NodeIO()
    .registerExtensions([KHRDracoMeshCompression])
    .registerDependencies(dependencies)
    .writeBinary(document);
}

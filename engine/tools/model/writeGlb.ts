import { strToU8 } from 'fflate';

import { flattenVectors } from './faceMesh';
import { getPositionBounds } from './partGeometry';
import type { ShadedMesh } from './shadeMesh';

export interface GlbPrimitive extends ShadedMesh {
  /** A glTF material object. */
  material: object;
}

// Constants of the glTF 2.0 specification.
const GLB_MAGIC = 0x46546c67;
const JSON_CHUNK_TYPE = 0x4e4f534a;
const BINARY_CHUNK_TYPE = 0x004e4942;
const FLOAT = 5126;
const UNSIGNED_INT = 5125;
const ARRAY_BUFFER = 34962;
const ELEMENT_ARRAY_BUFFER = 34963;

function concatenateArrays(arrays: readonly ArrayBufferView[]): Uint8Array {
  const bytes = new Uint8Array(arrays.reduce((length, { byteLength }) => length + byteLength, 0));
  let offset = 0;
  for (const { buffer, byteOffset, byteLength } of arrays) {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += byteLength;
  }
  return bytes;
}

function writeContainer(json: object, binaryChunk: Uint8Array): Uint8Array {
  const text = strToU8(JSON.stringify(json));
  const jsonChunk = concatenateArrays([text, strToU8(' '.repeat((4 - (text.length % 4)) % 4))]);
  const chunks = concatenateArrays([
    Uint32Array.of(jsonChunk.length, JSON_CHUNK_TYPE),
    jsonChunk,
    Uint32Array.of(binaryChunk.length, BINARY_CHUNK_TYPE),
    binaryChunk,
  ]);
  return concatenateArrays([Uint32Array.of(GLB_MAGIC, 2, 12 + chunks.length), chunks]);
}

/** Writes one mesh. No primitive may be empty, and its normals must have unit length. */
export function writeGlb(glbPrimitives: readonly GlbPrimitive[]): Uint8Array {
  const arrays: ArrayBufferView[] = [];
  const bufferViews: object[] = [];
  const accessors: object[] = [];
  let byteLength = 0;

  function addAccessor(array: Float32Array | Uint32Array, limits = {}): number {
    const isVector = array instanceof Float32Array;
    const bufferView = arrays.push(array) - 1;
    bufferViews.push({
      buffer: 0,
      byteOffset: byteLength,
      byteLength: array.byteLength,
      target: isVector ? ARRAY_BUFFER : ELEMENT_ARRAY_BUFFER,
    });
    byteLength += array.byteLength;
    const layout = isVector
      ? { type: 'VEC3', componentType: FLOAT, count: array.length / 3 }
      : { type: 'SCALAR', componentType: UNSIGNED_INT, count: array.length };
    return accessors.push({ bufferView, ...layout, ...limits }) - 1;
  }

  const primitives = glbPrimitives.map(({ positions, normals, indices }, material) => {
    // The declared limits must be those of the stored single-precision values.
    const { min, max } = getPositionBounds(positions.map(Math.fround));
    const attributes = {
      POSITION: addAccessor(new Float32Array(positions), {
        min: flattenVectors([min]),
        max: flattenVectors([max]),
      }),
      NORMAL: addAccessor(new Float32Array(normals)),
    };
    return { attributes, indices: addAccessor(new Uint32Array(indices)), material };
  });
  const json = {
    asset: { version: '2.0', generator: 'Glowsmith' },
    scene: 0,
    scenes: [{ nodes: [0] }],
    nodes: [{ mesh: 0 }],
    meshes: [{ primitives }],
    materials: glbPrimitives.map(({ material }) => material),
    accessors,
    bufferViews,
    buffers: [{ byteLength }],
  };
  return writeContainer(json, concatenateArrays(arrays));
}

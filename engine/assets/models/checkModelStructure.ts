import type { GLTF } from '@gltf-transform/core';

import { AppError } from '../../errors/AppError';
import {
  BYTES_PER_MEGABYTE,
  MAX_DECODED_MODEL_SIZE_BYTES,
  MAX_MODEL_VERTEX_COUNT,
  MAX_NODE_DEPTH,
} from '../assetLimits';
import { isSupportedExtension } from './modelExtensions';
import type { ModelInspectionRequest } from './modelConversion';
import { createDamagedModelError, listExternalUris, parseJsonChunk } from './readGlbContainer';

const COMPONENT_COUNT_BY_TYPE = {
  SCALAR: 1,
  VEC2: 2,
  VEC3: 3,
  VEC4: 4,
  MAT2: 4,
  MAT3: 9,
  MAT4: 16,
};
const SIZE_BY_COMPONENT_TYPE: Record<number, number> = {
  5120: 1,
  5121: 1,
  5122: 2,
  5123: 2,
  5125: 4,
  5126: 4,
};

function getItem<Item>(items: Item[] | undefined, index: number): Item {
  const item = items?.[index];
  if (!item) throw new Error(`index ${index} is out of range`);
  return item;
}

function getElementSize(accessor: GLTF.IAccessor): number {
  const size =
    COMPONENT_COUNT_BY_TYPE[accessor.type] * SIZE_BY_COMPONENT_TYPE[accessor.componentType];
  if (!size || !Number.isInteger(accessor.count) || accessor.count < 0)
    throw new Error('accessor has an invalid type, componentType or count');
  return size;
}

function checkNodeTree({ nodes = [] }: GLTF.IGLTF): void {
  const childIndices = nodes.flatMap((node) => node.children ?? []);
  const childIndexSet = new Set(childIndices);
  if (childIndexSet.size < childIndices.length) throw new Error('a node has two parents');

  let level = nodes.filter((_node, index) => !childIndexSet.has(index));
  let visitedCount = 0;
  for (let depth = 1; level.length > 0; depth++) {
    if (depth > MAX_NODE_DEPTH)
      throw new AppError('assets.nestingTooDeep', { limit: MAX_NODE_DEPTH });
    visitedCount += level.length;
    level = level.flatMap((node) => (node.children ?? []).map((index) => getItem(nodes, index)));
  }
  if (visitedCount < nodes.length) throw new Error('nodes form a cycle');
}

function checkVertexCount({ nodes = [], meshes = [], accessors }: GLTF.IGLTF): void {
  const countElements = (accessorIndex: number | undefined): number | undefined =>
    accessorIndex === undefined ? undefined : getItem(accessors, accessorIndex).count;
  const meshVertexCounts = meshes.map(({ primitives }) =>
    primitives.reduce((sum, { attributes }) => sum + (countElements(attributes.POSITION) ?? 0), 0),
  );

  let vertexCount = 0;
  for (const node of nodes) {
    if (node.mesh === undefined) continue;
    getItem(meshes, node.mesh);
    const instancing = node.extensions?.EXT_mesh_gpu_instancing as
      { attributes: Record<string, number> } | undefined;
    const instanceCount = countElements(Object.values(instancing?.attributes ?? {})[0]) ?? 1;
    vertexCount += meshVertexCounts[node.mesh] * instanceCount;
  }
  if (vertexCount > MAX_MODEL_VERTEX_COUNT)
    throw new AppError('assets.tooManyVertices', { limit: MAX_MODEL_VERTEX_COUNT / 1e6 });
}

function checkDecodedSize({ accessors = [], bufferViews = [] }: GLTF.IGLTF): void {
  const accessorSize = accessors.reduce(
    (sum, accessor) => sum + accessor.count * getElementSize(accessor),
    0,
  );
  const bufferViewSize = bufferViews.reduce((sum, view) => sum + view.byteLength, 0);
  if (Math.max(accessorSize, bufferViewSize) > MAX_DECODED_MODEL_SIZE_BYTES)
    throw new AppError('assets.modelTooLarge', {
      limit: MAX_DECODED_MODEL_SIZE_BYTES / BYTES_PER_MEGABYTE,
    });
}

function checkByteRanges(json: GLTF.IGLTF, binaryLength: number): void {
  for (const view of json.bufferViews ?? []) {
    const buffer = getItem(json.buffers, view.buffer);
    // The other buffers are files, or the targets of meshopt decompression.
    const isBinaryChunk = view.buffer === 0 && buffer.uri === undefined && !buffer.extensions;
    const bufferLength = isBinaryChunk ? binaryLength : buffer.byteLength;
    if ((view.byteOffset ?? 0) + view.byteLength > bufferLength)
      throw new AppError('assets.truncatedFile');
  }
  for (const accessor of json.accessors ?? []) {
    if (accessor.bufferView === undefined) continue;
    const view = getItem(json.bufferViews, accessor.bufferView);
    const elementSize = getElementSize(accessor);
    const lastOffset =
      (accessor.byteOffset ?? 0) + (accessor.count - 1) * (view.byteStride || elementSize);
    if (lastOffset + elementSize > view.byteLength)
      throw new Error('accessor exceeds its bufferView');
  }
}

/** Refuses a model that is malformed, unsupported or past a limit, before anything is decoded. */
export function checkModelStructure(json: GLTF.IGLTF, binaryLength: number): void {
  try {
    const { version } = json.asset;
    if (!version.startsWith('2.')) throw new AppError('assets.unsupportedGltfVersion', { version });
    const extension = json.extensionsRequired?.find((name) => !isSupportedExtension(name));
    if (extension) throw new AppError('assets.unsupportedExtension', { extension });
    checkNodeTree(json);
    checkVertexCount(json);
    checkDecodedSize(json);
    checkByteRanges(json, binaryLength);
  } catch (error) {
    throw error instanceof AppError ? error : createDamagedModelError(error);
  }
}

/** Checks a model by its JSON chunk alone, and returns the URIs of the files that it refers to. */
export async function inspectModel({
  jsonChunk,
  binaryLength,
}: ModelInspectionRequest): Promise<string[]> {
  const json = parseJsonChunk(jsonChunk);
  checkModelStructure(json, binaryLength);
  return listExternalUris(json);
}

import type { GLTF } from '@gltf-transform/core';

import { AppError } from '../../errors/AppError';
import { ByteReader } from '../ByteReader';
import { parseJsonBytes } from '../parseJsonBytes';

const HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;

export interface GlbContainer {
  json: GLTF.IGLTF;
  binaryChunk: Uint8Array | undefined;
}

export function createDamagedModelError(cause?: unknown): AppError {
  return new AppError('assets.damagedFile', { format: 'GLB' }, { cause });
}

export function parseJsonChunk(bytes: Uint8Array): GLTF.IGLTF {
  try {
    return parseJsonBytes(bytes) as GLTF.IGLTF;
  } catch (cause) {
    throw createDamagedModelError(cause);
  }
}

/** Splits a GLB file into its chunks, and parses neither. */
export function readGlbChunks(bytes: Uint8Array): {
  jsonChunk: Uint8Array;
  binaryChunk: Uint8Array | undefined;
} {
  const reader = new ByteReader(bytes);
  if (!reader.hasText(0, 'glTF')) throw createDamagedModelError();
  const version = reader.readUint32(4, 'little');
  if (version !== 2) throw new AppError('assets.unsupportedGltfVersion', { version });
  const declaredLength = reader.readUint32(8, 'little');
  reader.requireLength(declaredLength);

  const readChunk = (offset: number): Uint8Array =>
    reader.readBytes(offset + CHUNK_HEADER_LENGTH, reader.readUint32(offset, 'little'));
  const jsonChunk = readChunk(HEADER_LENGTH);
  const binaryOffset = HEADER_LENGTH + CHUNK_HEADER_LENGTH + jsonChunk.length;
  const hasBinaryChunk = reader.hasText(binaryOffset + 4, 'BIN\0');
  return { jsonChunk, binaryChunk: hasBinaryChunk ? readChunk(binaryOffset) : undefined };
}

/** `checkModelStructure` validates the JSON. */
export function readGlbContainer(bytes: Uint8Array): GlbContainer {
  const { jsonChunk, binaryChunk } = readGlbChunks(bytes);
  return { json: parseJsonChunk(jsonChunk), binaryChunk };
}

/** Lists the files that the model refers to, as its JSON spells them. */
export function listExternalUris(json: GLTF.IGLTF): string[] {
  const uris = [...(json.buffers ?? []), ...(json.images ?? [])].map(({ uri }) => uri);
  return [...new Set(uris)].filter((uri): uri is string => !!uri && !uri.startsWith('data:'));
}

import { z } from 'zod';

import { readFileRange } from './readFileRange';

/** The file header (magic, version, length) and the first chunk's header (length, type). */
const HEADER_BYTES = 20;
const MAX_JSON_BYTES = 16 * 1024 * 1024;

const documentSchema = z.object({ asset: z.object({ version: z.string().startsWith('2.') }) });

/** Throws unless the file is a complete glTF 2 binary. The binary chunk is not read. */
export async function validateGlb(path: string, sizeBytes: number): Promise<void> {
  const header = await readFileRange(path, 0, HEADER_BYTES);
  if (header.length < HEADER_BYTES || header.readUInt32LE(8) > sizeBytes) {
    throw new Error(`The GLB is truncated at ${sizeBytes} bytes.`);
  }
  const jsonByteCount = header.readUInt32LE(12);
  if (jsonByteCount > MAX_JSON_BYTES)
    throw new Error(`The GLB's JSON chunk exceeds ${MAX_JSON_BYTES} bytes.`);
  const json = await readFileRange(path, HEADER_BYTES, jsonByteCount);
  if (!documentSchema.safeParse(JSON.parse(json.toString())).success) {
    throw new Error('The GLB does not declare glTF version 2.');
  }
}

import { strFromU8 } from 'fflate';

import { isRecordFilePath, parseRecordFilePath } from '../project/format/filePaths';
import type { JsonValue } from '../project/primitives';

const MAX_TEXT_BYTES = 8 * 1024 * 1024;
const NAME_SEARCH_BYTES = 4096;
/** The app writes `id` and `name` as the first fields of a file. */
const LEADING_NAME_PATTERN = /^\uFEFF?\s*\{\s*"id":\s*"[^"]*",\s*"name":\s*("(?:[^"\\]|\\.)*")/;

export type JsonObject = { [key: string]: JsonValue };

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns null for content that would not survive a round trip through text. */
export function decodeText(bytes: Uint8Array): string | null {
  if (bytes.length > MAX_TEXT_BYTES || bytes.includes(0)) return null;
  const text = strFromU8(bytes);
  return text.includes('\ufffd') ? null : text;
}

/** Returns null unless `path` is a record file and `text` is a JSON object. */
export function parseRecordFile(path: string, text: string | null): JsonObject | null {
  if (text === null || !isRecordFilePath(path)) return null;
  try {
    const value: unknown = JSON.parse(text.replace(/^\uFEFF/, ''));
    return isJsonObject(value) ? value : null;
  } catch {
    return null;
  }
}

/**
 * Returns the name of the scene, prefab or custom block in a file that is named by its id. It
 * decodes only the start of the file, of which `readLeadingBytes` returns at least `byteCount`.
 */
export async function findRecordName(
  path: string,
  readLeadingBytes: (byteCount: number) => Promise<Uint8Array>,
): Promise<string | null> {
  if (!parseRecordFilePath(path)) return null;
  const bytes = await readLeadingBytes(NAME_SEARCH_BYTES);
  const match = LEADING_NAME_PATTERN.exec(strFromU8(bytes.subarray(0, NAME_SEARCH_BYTES)));
  const name = match && parseRecordFile(path, `{"name":${match[1]}}`)?.name;
  return typeof name === 'string' ? name : null;
}

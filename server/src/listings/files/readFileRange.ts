import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

/** Returns fewer than `byteCount` bytes if the file ends first. */
export function readFileRange(path: string, start: number, byteCount: number): Promise<Buffer> {
  return buffer(createReadStream(path, { start, end: start + byteCount - 1 }));
}

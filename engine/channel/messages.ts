import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';

/** A multiple of 3, so that each chunk is base64 without padding. Hermes encodes one in about a frame. */
export const CHUNK_BYTE_COUNT = 3 * 16 * 1024;

/** What a page sends once it can receive messages. */
export const READY_MESSAGE = 'ready';
const CHUNK_PREFIX = 'chunk ';

export const bytesSchema = z.custom<Uint8Array>(
  (value) => value instanceof Uint8Array,
  'Expected a Uint8Array',
);

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('event'), name: z.string(), value: z.unknown().optional() }),
  z.object({
    type: z.literal('request'),
    id: z.int(),
    name: z.string(),
    value: z.unknown().optional(),
  }),
  z.object({ type: z.literal('result'), id: z.int(), value: z.unknown().optional() }),
  z.object({
    type: z.literal('error'),
    id: z.int(),
    message: z.string(),
    code: z.string().nullable(),
    parameters: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
]);
export type ChannelMessage = z.infer<typeof messageSchema>;

function findByteArrays(value: unknown, byteArrays: Uint8Array[]): Uint8Array[] {
  if (value instanceof Uint8Array) byteArrays.push(value);
  else if (typeof value === 'object' && value !== null) {
    for (const child of Object.values(value)) findByteArrays(child, byteArrays);
  }
  return byteArrays;
}

/** Yields the base64 chunks of each byte array in `message`, then its JSON. */
export function* encodeMessage(
  message: ChannelMessage,
): Generator<{ text: string; isFullChunk: boolean }> {
  const byteArrays = findByteArrays(message, []);
  for (const bytes of byteArrays) {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
      yield {
        text: CHUNK_PREFIX + fromByteArray(bytes.subarray(start, start + CHUNK_BYTE_COUNT)),
        isFullChunk: start + CHUNK_BYTE_COUNT <= bytes.length,
      };
    }
  }
  // `this[key]` is the value before `toJSON`, which a Node Buffer has.
  function replaceBytes(this: Record<string, unknown>, key: string, value: unknown): unknown {
    const original = this[key];
    return original instanceof Uint8Array ? { $byteCount: original.length } : value;
  }
  yield {
    text: byteArrays.length > 0 ? JSON.stringify(message, replaceBytes) : JSON.stringify(message),
    isFullChunk: false,
  };
}

/** Reassembles the strings of `encodeMessage`, which must arrive in order. */
export class MessageDecoder {
  private chunks: Uint8Array[] = [];

  /** Returns null until a message is complete. Throws if `text` is malformed. */
  decodeText(text: string): ChannelMessage | null {
    if (text.startsWith(CHUNK_PREFIX)) {
      this.chunks.push(toByteArray(text.slice(CHUNK_PREFIX.length)));
      return null;
    }
    const chunks = this.chunks;
    this.chunks = [];
    const restoreBytes = (_key: string, value: { $byteCount?: unknown } | null): unknown =>
      typeof value?.$byteCount === 'number' ? takeBytes(chunks, value.$byteCount) : value;
    const hasBytes = text.includes('{"$byteCount":');
    return messageSchema.parse(hasBytes ? JSON.parse(text, restoreBytes) : JSON.parse(text));
  }
}

function takeBytes(chunks: Uint8Array[], byteCount: number): Uint8Array {
  const ownChunks = chunks.splice(0, Math.ceil(byteCount / CHUNK_BYTE_COUNT));
  const receivedCount = ownChunks.reduce((sum, chunk) => sum + chunk.length, 0);
  if (receivedCount !== byteCount)
    throw new Error(`Expected ${byteCount} bytes, received ${receivedCount}`);
  const bytes = new Uint8Array(byteCount);
  ownChunks.forEach((chunk, index) => bytes.set(chunk, index * CHUNK_BYTE_COUNT));
  return bytes;
}

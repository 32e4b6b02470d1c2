import { z } from 'zod';

import { decodeBase64Into, encodeBase64 } from './base64';

/** A multiple of 3, so that each chunk is base64 without padding. Hermes encodes or decodes one in about 1 ms. */
export const CHUNK_BYTE_COUNT = 3 * 6 * 1024;

/** What a page sends once it can receive messages. */
export const READY_MESSAGE = 'ready';
/** What a receiver answers to each full chunk. */
export const CHUNK_ACKNOWLEDGEMENT = 'ack';
const CHUNK_PREFIX = 'chunk ';
/** Announces a byte array by its length, so that the receiver can copy each chunk as it arrives. */
const LENGTH_PREFIX = 'length ';
/** The length of the text of a full chunk. */
const FULL_CHUNK_TEXT_LENGTH = CHUNK_PREFIX.length + (CHUNK_BYTE_COUNT / 3) * 4;

export function isFullChunk(text: string): boolean {
  return text.length === FULL_CHUNK_TEXT_LENGTH && text.startsWith(CHUNK_PREFIX);
}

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
    for (const child of Array.isArray(value) ? value : Object.values(value))
      if (typeof child === 'object') findByteArrays(child, byteArrays);
  }
  return byteArrays;
}

/** Yields the length and the base64 chunks of each byte array in `message`, then its JSON. */
export function* encodeMessage(message: ChannelMessage): Generator<string, void> {
  const byteArrays = findByteArrays(message, []);
  for (const bytes of byteArrays) {
    yield LENGTH_PREFIX + bytes.length;
    for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT)
      yield CHUNK_PREFIX + encodeBase64(bytes.subarray(start, start + CHUNK_BYTE_COUNT));
  }
  // `this[key]` is the value before `toJSON`, which a Node Buffer has.
  function replaceBytes(this: Record<string, unknown>, key: string, value: unknown): unknown {
    const original = this[key];
    return original instanceof Uint8Array ? { $byteCount: original.length } : value;
  }
  yield byteArrays.length > 0 ? JSON.stringify(message, replaceBytes) : JSON.stringify(message);
}

interface IncomingBytes {
  bytes: Uint8Array;
  receivedCount: number;
}

/** Reassembles the strings of `encodeMessage`, which must arrive in order. */
export class MessageDecoder {
  private incomingArrays: IncomingBytes[] = [];

  /** Returns null until a message is complete. Throws if `text` is malformed. */
  decodeText(text: string): ChannelMessage | null {
    if (text.startsWith(LENGTH_PREFIX)) {
      const bytes = new Uint8Array(Number(text.slice(LENGTH_PREFIX.length)));
      this.incomingArrays.push({ bytes, receivedCount: 0 });
      return null;
    }
    if (text.startsWith(CHUNK_PREFIX)) {
      this.appendChunk(text.slice(CHUNK_PREFIX.length));
      return null;
    }
    const incomingArrays = this.incomingArrays;
    this.incomingArrays = [];
    const restoreBytes = (_key: string, value: { $byteCount?: unknown } | null): unknown =>
      typeof value?.$byteCount === 'number' ? takeBytes(incomingArrays, value.$byteCount) : value;
    const hasBytes = text.includes('{"$byteCount":');
    return messageSchema.parse(hasBytes ? JSON.parse(text, restoreBytes) : JSON.parse(text));
  }

  private appendChunk(base64: string): void {
    const incoming = this.incomingArrays.at(-1);
    if (!incoming) throw new Error('Received a chunk before the length of its byte array');
    incoming.receivedCount += decodeBase64Into(base64, incoming.bytes, incoming.receivedCount);
  }
}

function takeBytes(incomingArrays: IncomingBytes[], byteCount: number): Uint8Array {
  const incoming = incomingArrays.shift();
  if (incoming?.receivedCount !== byteCount || incoming.bytes.length !== byteCount)
    throw new Error(`Expected ${byteCount} bytes, received ${incoming?.receivedCount ?? 0}`);
  return incoming.bytes;
}

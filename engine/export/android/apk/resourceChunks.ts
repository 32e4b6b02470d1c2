import { ByteWriter, joinBytes } from '../../binary/ByteWriter';

// The building blocks that binary XML and the resource table share.

const STRING_POOL_CHUNK = 0x0001;
const CHUNK_PREFIX_BYTES = 8;
const STRING_POOL_HEADER_BYTES = 28;
const VALUE_BYTES = 8;

export const VALUE_TYPES = { reference: 0x01, string: 0x03, integer: 0x10, boolean: 0x12 };

/** A chunk is its type, its header size, its total size, the rest of its header, and a body. */
export function encodeChunk(
  type: number,
  header: ByteWriter,
  ...bodyParts: Uint8Array[]
): Uint8Array {
  const body = joinBytes(...bodyParts);
  const headerByteCount = CHUNK_PREFIX_BYTES + header.length;
  return new ByteWriter()
    .writeUint16(type, headerByteCount)
    .writeUint32(headerByteCount + body.length)
    .writeBytes(header.toBytes(), body)
    .toBytes();
}

/** Encodes `strings` as UTF-16. Each has fewer than 32,768 code units. */
export function encodeStringPool(strings: string[]): Uint8Array {
  const offsets = new ByteWriter();
  const characters = new ByteWriter();
  for (const text of strings) {
    offsets.writeUint32(characters.length);
    characters.writeUint16(text.length, ...toCodeUnits(text), 0);
  }
  const header = new ByteWriter()
    .writeUint32(strings.length, 0, 0) // No styles and no flags
    .writeUint32(STRING_POOL_HEADER_BYTES + offsets.length, 0);
  return encodeChunk(STRING_POOL_CHUNK, header, offsets.toBytes(), characters.alignTo(4).toBytes());
}

export function encodeTypedValue(valueType: number, data: number): Uint8Array {
  return new ByteWriter()
    .writeUint16(VALUE_BYTES)
    .writeUint8(0, valueType)
    .writeUint32(data)
    .toBytes();
}

export function toCodeUnits(text: string): number[] {
  return text.split('').map((unit) => unit.charCodeAt(0));
}

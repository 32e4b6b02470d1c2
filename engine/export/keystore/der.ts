import { createDataView, joinBytes } from '../binary/ByteWriter';

// The Distinguished Encoding Rules of ASN.1, as far as keystores and signatures use them. Parsed
// values keep their original bytes, because a signature covers a certificate's exact encoding.

export const DER_TAGS = {
  integer: 0x02,
  octetString: 0x04,
  null: 0x05,
  objectId: 0x06,
  bmpString: 0x1e,
  sequence: 0x30,
  set: 0x31,
  context0: 0xa0,
} as const;

export interface DerValue {
  tag: number;
  content: Uint8Array;
  /** Tag, length and content. */
  encoded: Uint8Array;
}

export function encodeDer(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const content = joinBytes(...parts);
  const lengthBytes = toBigEndianBytes(content.length);
  const header =
    content.length < 0x80
      ? [tag, content.length]
      : [tag, 0x80 | lengthBytes.length, ...lengthBytes];
  return joinBytes(Uint8Array.from(header), content);
}

export const encodeSequence = (...parts: Uint8Array[]): Uint8Array =>
  encodeDer(DER_TAGS.sequence, ...parts);
export const encodeSet = (...parts: Uint8Array[]): Uint8Array => encodeDer(DER_TAGS.set, ...parts);
export const encodeOctets = (bytes: Uint8Array): Uint8Array =>
  encodeDer(DER_TAGS.octetString, bytes);
export const encodeExplicit = (value: Uint8Array): Uint8Array =>
  encodeDer(DER_TAGS.context0, value);

export function encodeInteger(value: number): Uint8Array {
  const bytes = toBigEndianBytes(value);
  return encodeDer(DER_TAGS.integer, Uint8Array.from(bytes[0] < 0x80 ? bytes : [0, ...bytes]));
}

export function encodeObjectId(objectId: string): Uint8Array {
  const [firstArc, secondArc, ...otherArcs] = objectId.split('.').map(Number);
  const bytes = [firstArc * 40 + secondArc, ...otherArcs].flatMap((arc) => {
    const groups = [arc & 0x7f];
    for (let rest = arc >>> 7; rest > 0; rest >>>= 7) groups.unshift((rest & 0x7f) | 0x80);
    return groups;
  });
  return encodeDer(DER_TAGS.objectId, Uint8Array.from(bytes));
}

/** Encodes an AlgorithmIdentifier, by default with NULL parameters. */
export function encodeAlgorithm(
  objectId: string,
  parameters: Uint8Array = encodeDer(DER_TAGS.null),
): Uint8Array {
  return encodeSequence(encodeObjectId(objectId), parameters);
}

/** Parses the value at the start of `bytes`. Throws a RangeError if it is truncated. */
export function parseDer(bytes: Uint8Array): DerValue {
  const firstLengthByte = createDataView(bytes).getUint8(1);
  const headerLength = firstLengthByte < 0x80 ? 2 : 2 + (firstLengthByte & 0x7f);
  const contentLength =
    firstLengthByte < 0x80 ? firstLengthByte : parseUnsigned(bytes.subarray(2, headerLength));
  const end = headerLength + contentLength;
  if (end > bytes.length)
    throw new RangeError(`DER value needs ${end} bytes but has ${bytes.length}`);
  return {
    tag: bytes[0],
    content: bytes.subarray(headerLength, end),
    encoded: bytes.subarray(0, end),
  };
}

export function parseChildren({ content }: DerValue): DerValue[] {
  const children: DerValue[] = [];
  for (let offset = 0; offset < content.length;) {
    const child = parseDer(content.subarray(offset));
    children.push(child);
    offset += child.encoded.length;
  }
  return children;
}

export function parseUnsigned(bigEndianBytes: Uint8Array): number {
  return bigEndianBytes.reduce((value, byte) => value * 256 + byte, 0);
}

export function isObjectId(value: DerValue, objectId: string): boolean {
  return areBytesEqual(value.encoded, encodeObjectId(objectId));
}

export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/** Encodes UTF-16BE, the form of a BMPString and of a JKS password. */
export function encodeUtf16(text: string): Uint8Array {
  return Uint8Array.from(
    text.split('').flatMap((unit) => [unit.charCodeAt(0) >> 8, unit.charCodeAt(0)]),
  );
}

export function decodeUtf16(bytes: Uint8Array): string {
  const view = createDataView(bytes);
  return Array.from({ length: bytes.length >> 1 }, (_, index) =>
    String.fromCharCode(view.getUint16(index * 2)),
  ).join('');
}

function toBigEndianBytes(value: number): number[] {
  return value < 256 ? [value] : [...toBigEndianBytes(value >>> 8), value & 0xff];
}

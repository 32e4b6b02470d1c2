import { strFromU8 } from 'fflate';

// Hermes has native `btoa` and `atob`. A JavaScript encoder takes several times as long without a JIT.

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}

/** Returns the count of bytes written at `offset`. Throws if `text` is not base64, or does not fit. */
export function decodeBase64Into(text: string, target: Uint8Array, offset: number): number {
  const binaryText = atob(text);
  const { length } = binaryText;
  if (offset + length > target.length)
    throw new RangeError(`Expected at most ${target.length - offset} bytes, received ${length}`);
  for (let index = 0; index < length; index += 1)
    target[offset + index] = binaryText.charCodeAt(index);
  return length;
}

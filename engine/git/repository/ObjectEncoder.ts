import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

/** The steps of storing a file that are too slow in JavaScript on Hermes. */
export interface ObjectEncoder {
  /** Returns the digest in lower-case hexadecimal. */
  computeSha1(bytes: Uint8Array): Promise<string>;
  /** Returns a zlib stream. */
  compress(bytes: Uint8Array): Promise<Uint8Array>;
}

/** Returns the Git object for a file with `content`. Its SHA-1 is the blob id. */
export function addBlobHeader(content: Uint8Array): Uint8Array {
  return concatBytes(strToU8(`blob ${content.length}\0`), content);
}

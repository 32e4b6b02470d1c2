import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

/** Returns the Git object for a file with `content`. Its SHA-1 is the blob id. */
export function addBlobHeader(content: Uint8Array): Uint8Array {
  return concatBytes(strToU8(`blob ${content.length}\0`), content);
}

import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

/** An object as Git stores it outside a packfile: `bytes` is its header and content as a zlib stream. */
export interface LooseObject {
  oid: string;
  bytes: Uint8Array;
}

/** Relative to the `.git` directory. */
export function getLooseObjectPath(oid: string): string {
  return `objects/${oid.slice(0, 2)}/${oid.slice(2)}`;
}

/** Returns the bytes whose SHA-1 digest is the object's id. */
export function addObjectHeader(type: string, content: Uint8Array): Uint8Array {
  return concatBytes(strToU8(`${type} ${content.length}\0`), content);
}

/** The inverse of `addObjectHeader`. Throws unless `digest`, the SHA-1 of `object`, equals `oid`. */
export function extractObjectContent(object: Uint8Array, digest: string, oid: string): Uint8Array {
  if (digest !== oid) throw new Error(`The content of Git object ${oid} does not match its id`);
  return object.subarray(object.indexOf(0) + 1);
}

import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { unzlibSync, zlibSync } from 'fflate';

import type { LooseObject } from '../repository/looseObjects';
import { addObjectHeader, extractObjectContent } from '../repository/looseObjects';

// For the worker page. A blob crosses the channel compressed, which makes a scene a tenth as long.

/** Throws if the blob's content does not match its id. */
export function inflateBlob({ oid, bytes }: LooseObject): Uint8Array {
  const blob = unzlibSync(bytes);
  return extractObjectContent(blob, bytesToHex(sha1(blob)), oid);
}

export function deflateBlob(content: Uint8Array): LooseObject {
  const blob = addObjectHeader('blob', content);
  return { oid: bytesToHex(sha1(blob)), bytes: zlibSync(blob) };
}

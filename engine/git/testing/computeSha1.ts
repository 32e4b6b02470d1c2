import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export async function computeSha1(bytes: Uint8Array): Promise<string> {
  return bytesToHex(sha1(bytes));
}

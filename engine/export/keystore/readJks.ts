import { sha1 } from '@noble/hashes/legacy.js';
import { strFromU8, strToU8 } from 'fflate';

import { AppError } from '../../errors/AppError';
import { joinBytes } from '../binary/ByteWriter';
import { areBytesEqual, encodeUtf16, parseChildren, parseDer, parseUnsigned } from './der';
import type { KeystoreEntry } from './SigningKey';

const JKS_MAGIC = 0xfeedfeed;
const PRIVATE_KEY_TAG = 1;
const SHA1_BYTES = 20;
/** The format mixes this constant into its integrity digest. */
const DIGEST_SALT = 'Mighty Aphrodite';

export function isJks(keystore: Uint8Array): boolean {
  return parseUnsigned(keystore.subarray(0, 4)) === JKS_MAGIC;
}

/** Lists the keys of a Java KeyStore file, version 2. */
export function readJks(keystore: Uint8Array, storePassword: string): KeystoreEntry[] {
  const body = keystore.subarray(0, -SHA1_BYTES);
  const digest = sha1(joinBytes(encodeUtf16(storePassword), strToU8(DIGEST_SALT), body));
  if (!areBytesEqual(digest, keystore.subarray(-SHA1_BYTES)))
    throw new AppError('export.storePasswordWrong');

  let offset = 8; // After the magic number and the version
  function readBytes(byteCount: number): Uint8Array {
    offset += byteCount;
    if (offset > body.length) throw new RangeError(`JKS offset ${offset} exceeds ${body.length}`);
    return body.subarray(offset - byteCount, offset);
  }
  const readUint32 = () => parseUnsigned(readBytes(4));
  const readString = () => strFromU8(readBytes(parseUnsigned(readBytes(2))));
  function readCertificate(): Uint8Array {
    readString(); // Certificate type
    return readBytes(readUint32());
  }

  const entries: KeystoreEntry[] = [];
  for (let remainingCount = readUint32(); remainingCount > 0; remainingCount--) {
    const tag = readUint32();
    const alias = readString();
    readBytes(8); // Creation time
    if (tag === PRIVATE_KEY_TAG) {
      const [, protectedKey] = parseChildren(parseDer(readBytes(readUint32())));
      const certificates = Array.from({ length: readUint32() }, readCertificate);
      entries.push({
        alias,
        certificates,
        decryptKey: (keyPassword) => decryptKey(protectedKey.content, keyPassword),
      });
    } else {
      readCertificate();
    }
  }
  return entries;
}

/** `protectedKey` is a salt, the key XORed with a chain of SHA-1 digests, and a check digest. */
function decryptKey(protectedKey: Uint8Array, keyPassword: string): Uint8Array | null {
  const password = encodeUtf16(keyPassword);
  let keystreamBlock = protectedKey.subarray(0, SHA1_BYTES);
  const key = Uint8Array.from(protectedKey.subarray(SHA1_BYTES, -SHA1_BYTES), (byte, index) => {
    if (index % SHA1_BYTES === 0) keystreamBlock = sha1(joinBytes(password, keystreamBlock));
    return byte ^ keystreamBlock[index % SHA1_BYTES];
  });
  return areBytesEqual(sha1(joinBytes(password, key)), protectedKey.subarray(-SHA1_BYTES))
    ? key
    : null;
}

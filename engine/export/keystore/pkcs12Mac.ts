import forge from 'node-forge';

import { fromBinaryString, toBinaryString } from './forgeBytes';

const MAC_KEY_PURPOSE = 3;

export interface MacParameters {
  hashName: 'sha1' | 'sha256' | 'sha512';
  salt: Uint8Array;
  iterationCount: number;
}

/** Returns the password-based MAC that protects a PKCS#12 file (RFC 7292, appendix B). */
export function computePkcs12Mac(
  content: Uint8Array,
  password: string,
  { hashName, salt, iterationCount }: MacParameters,
): Uint8Array {
  const hash = forge.md[hashName].create();
  const saltBuffer = forge.util.createBuffer(toBinaryString(salt));
  const key = forge.pkcs12.generateKey(
    password,
    saltBuffer,
    MAC_KEY_PURPOSE,
    iterationCount,
    hash.digestLength,
    hash,
  );
  const hmac = forge.hmac.create();
  hmac.start(hashName, key);
  hmac.update(toBinaryString(content));
  return fromBinaryString(hmac.digest().getBytes());
}

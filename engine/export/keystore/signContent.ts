import forge from 'node-forge';

import { fromBinaryString, toBinaryString, toForgeAsn1 } from './forgeBytes';
import type { SigningKey } from './SigningKey';

/** Returns the RSASSA-PKCS1-v1_5 signature of `content` with SHA-256. */
export function signContent(key: SigningKey, content: Uint8Array): Uint8Array {
  const privateKey = forge.pki.privateKeyFromAsn1(toForgeAsn1(key.privateKey));
  return fromBinaryString(
    privateKey.sign(forge.md.sha256.create().update(toBinaryString(content))),
  );
}

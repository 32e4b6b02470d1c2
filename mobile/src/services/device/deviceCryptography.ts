import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

import { formatHex } from '~/utils/formatHex';

import type { Cryptography } from '../Cryptography';

export const deviceCryptography: Cryptography = {
  computeSha256: async (bytes) =>
    formatHex(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  computeSha1: async (bytes) =>
    formatHex(await digest(CryptoDigestAlgorithm.SHA1, bytes as Uint8Array<ArrayBuffer>)),
  // expo-crypto's `getRandomBytes` stops at 1024 bytes, and uses Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};

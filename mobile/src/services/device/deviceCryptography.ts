import { CachesDirectoryPath, hash } from '@dr.pogodin/react-native-fs';
import { joinPath } from '@glowsmith/engine/files/paths';
import { createId } from '@glowsmith/engine/project/primitives';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

import { formatHex } from '~/utils/formatHex';

import type { Cryptography } from '../Cryptography';
import { deviceFileSystem, MAX_SYNCHRONOUS_BYTE_COUNT } from './deviceFileSystem';

const EXPO_ALGORITHMS = { sha1: CryptoDigestAlgorithm.SHA1, sha256: CryptoDigestAlgorithm.SHA256 };

/** expo-crypto blocks the JavaScript thread, so react-native-fs hashes large data from a temporary file. */
async function computeHash(algorithm: 'sha1' | 'sha256', bytes: Uint8Array): Promise<string> {
  if (bytes.length <= MAX_SYNCHRONOUS_BYTE_COUNT)
    return formatHex(await digest(EXPO_ALGORITHMS[algorithm], bytes as Uint8Array<ArrayBuffer>));
  const path = joinPath(CachesDirectoryPath, createId());
  try {
    await deviceFileSystem.writeBytes(path, bytes);
    return await hash(path, algorithm);
  } finally {
    await deviceFileSystem.remove(path);
  }
}

export const deviceCryptography: Cryptography = {
  computeSha256: (bytes) => computeHash('sha256', bytes),
  computeSha1: (bytes) => computeHash('sha1', bytes),
  // expo-crypto's `getRandomBytes` stops at 1024 bytes, and uses Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};

import { writeAab } from '@glowsmith/engine/export/android/aab/writeAab';
import { writeApk } from '@glowsmith/engine/export/android/apk/writeApk';
import { drawDefaultIcon } from '@glowsmith/engine/export/android/drawDefaultIcon';
import { createArchiveFile } from '@glowsmith/engine/export/ArchiveFile';
import { computeCrc32 } from '@glowsmith/engine/export/binary/checksums';
import { toFileStem } from '@glowsmith/engine/export/exportFormats';
import { encodeInteger, encodeSequence } from '@glowsmith/engine/export/keystore/der';
import { deflateEntry, inflateEntry } from '@glowsmith/engine/export/zip/entryCodec';
import { ZipReader } from '@glowsmith/engine/export/zip/ZipReader';
import { MemoryFileSystem } from '@glowsmith/engine/files/testing/MemoryFileSystem';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// RSA never runs under Hermes, so a digest stands in for the signature.
const worker = {
  computeCrc32: async (content) => computeCrc32(content),
  computeSha256: async (content) => sha256(content),
  deflateEntry: async (content) => deflateEntry(content),
  inflateEntry: async (compressedBytes, sizeBytes) => inflateEntry(compressedBytes, sizeBytes),
  signContent: async (_key, content) => sha256(content),
};

/** Writes an APK and an AAB, reads them back, and returns their digests. */
export async function run() {
  const fileSystem = new MemoryFileSystem();
  const certificateFields = [1, 2, 3, 4, 5, 6].map(encodeInteger);
  const key = { certificate: encodeSequence(encodeSequence(...certificateFields)) };
  const app = {
    appName: 'مغامرة é 🎮',
    applicationId: 'com.example.game',
    versionName: '1.0',
    versionCode: 2_100_000_000,
    orientation: 'portrait',
    icon: { extension: 'png', bytes: drawDefaultIcon() },
    gameFiles: [createArchiveFile('index.html', '<!doctype html>'.repeat(100))],
  };
  const results = [toFileStem(app.appName)];
  for (const writeApp of [writeApk, writeAab]) {
    const archivePath = `/archive${results.length}`;
    await writeApp({ fileSystem, worker, archivePath }, app, key);
    results.push(bytesToHex(sha256(await fileSystem.readBytes(archivePath))));
    const reader = new ZipReader(fileSystem, worker, archivePath);
    for (const entry of await reader.listEntries())
      results.push(`${entry.path} ${(await reader.readEntry(entry)).length}`);
  }
  return results;
}

import { buffer } from 'node:stream/consumers';

import { PACK_MANIFEST_PATH, parsePackManifest } from '@glowsmith/engine/assets/packs/packManifest';
import { MAX_PREVIEW_FILE_BYTES } from '@glowsmith/engine/store/listingRules';
import yauzl, { type Entry, type ZipFile } from 'yauzl';

const PACK_PREVIEW_PATH = 'preview.png';
const MAX_MANIFEST_BYTES = 1024 * 1024;
const MAX_ZIP_ENTRY_COUNT = 20_000;

export interface PackContents {
  entryPaths: string[];
  embeddedPreview?: Buffer;
}

/** yauzl rejects an absolute path and a path with `..`. */
async function indexEntries(zipFile: ZipFile): Promise<Map<string, Entry>> {
  if (zipFile.entryCount > MAX_ZIP_ENTRY_COUNT)
    throw new Error(`The ZIP has more than ${MAX_ZIP_ENTRY_COUNT} entries.`);
  const entriesByPath = new Map<string, Entry>();
  for await (const entry of zipFile.eachEntry()) entriesByPath.set(entry.fileName, entry);
  return entriesByPath;
}

/** yauzl fails a stream that inflates beyond the entry's declared size. */
async function readEntry(zipFile: ZipFile, entry: Entry, maxByteCount: number): Promise<Buffer> {
  if (entry.uncompressedSize > maxByteCount)
    throw new Error(`${entry.fileName} exceeds ${maxByteCount} bytes.`);
  return buffer(await zipFile.openReadStreamPromise(entry));
}

/** Reads only a resource pack's directory, manifest and preview. Throws if the pack is invalid. */
export async function inspectPack(path: string): Promise<PackContents> {
  const zipFile = await yauzl.openPromise(path, { autoClose: false });
  try {
    const entriesByPath = await indexEntries(zipFile);
    const manifestEntry = entriesByPath.get(PACK_MANIFEST_PATH);
    if (!manifestEntry) throw new Error(`The ZIP has no ${PACK_MANIFEST_PATH}.`);
    const manifest = parsePackManifest(await readEntry(zipFile, manifestEntry, MAX_MANIFEST_BYTES));

    const entryPaths = manifest.entries.map((entry) => entry.path);
    const missingPath = entryPaths.find((entryPath) => !entriesByPath.has(entryPath));
    if (missingPath) throw new Error(`The ZIP lacks ${missingPath}, which its manifest lists.`);

    const previewEntry = entriesByPath.get(PACK_PREVIEW_PATH);
    return {
      entryPaths,
      embeddedPreview:
        previewEntry && (await readEntry(zipFile, previewEntry, MAX_PREVIEW_FILE_BYTES)),
    };
  } finally {
    zipFile.close();
  }
}

import type { Zippable } from 'fflate';
import { strToU8, zipSync } from 'fflate';

import type { PackEntry, PackManifest } from './packManifest';
import { PACK_FORMAT_VERSION, PACK_MANIFEST_PATH } from './packManifest';

/** The picture that the store shows for the pack. It is not an entry. */
export const PACK_PREVIEW_PATH = 'preview.png';

export type PackDetails = Omit<PackManifest, 'formatVersion' | 'entries'>;
export type PackFile = PackEntry & { bytes: Uint8Array };

/** Returns the same bytes for the same input. Entries are stored, because deflate is slow on Hermes. */
export function writeResourcePack(
  details: PackDetails,
  files: readonly PackFile[],
  previewPng?: Uint8Array,
): Uint8Array {
  const manifest: PackManifest = {
    formatVersion: PACK_FORMAT_VERSION,
    ...details,
    entries: files.map(({ bytes, ...entry }) => entry),
  };
  const contents: Zippable = { [PACK_MANIFEST_PATH]: strToU8(JSON.stringify(manifest, null, 2)) };
  for (const { path, bytes } of files) contents[path] = bytes;
  if (previewPng) contents[PACK_PREVIEW_PATH] = previewPng;
  return zipSync(contents, { level: 0, mtime: new Date(2000, 0, 1) });
}

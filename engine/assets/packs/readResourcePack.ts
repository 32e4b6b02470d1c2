import { unzipSync } from 'fflate';

import { AppError } from '../../errors/AppError';
import { joinPath } from '../../files/paths';
import { MAX_PACK_SIZE_BYTES } from '../assetLimits';
import { ASSET_ROOT, sanitizeName } from '../assetPaths';
import { checkFileSize, readSourceFile } from '../import/decodeAssetFile';
import type { SourceFile } from '../import/SourceFile';
import type { PackManifest } from './packManifest';
import { PACK_MANIFEST_PATH, parsePackManifest } from './packManifest';

export interface ResourcePack {
  manifest: PackManifest;
  /** One file for each entry of the manifest, in its order. */
  entryFiles: SourceFile[];
  /** The files that the manifest does not list, such as the textures of its models. */
  unlistedFiles: SourceFile[];
}

function unzip(
  bytes: Uint8Array,
  filter: (entry: { name: string; originalSize: number }) => boolean,
): Record<string, Uint8Array> {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw new AppError('assets.damagedFile', { format: 'ZIP' }, { cause });
  }
}

function listZipFiles(bytes: Uint8Array): Map<string, SourceFile> {
  const fileByPath = new Map<string, SourceFile>();
  unzip(bytes, ({ name: path, originalSize }) => {
    const readBytes = async (): Promise<Uint8Array> =>
      unzip(bytes, ({ name }) => name === path)[path];
    fileByPath.set(path, { path, sizeBytes: originalSize, readBytes });
    return false;
  });
  return fileByPath;
}

/** Reads the manifest of a pack. An entry is unpacked only when its `readBytes` is called. */
export async function readResourcePack(bytes: Uint8Array): Promise<ResourcePack> {
  checkFileSize(bytes.length, MAX_PACK_SIZE_BYTES);
  const fileByPath = listZipFiles(bytes);
  const manifestFile = fileByPath.get(PACK_MANIFEST_PATH);
  if (!manifestFile) throw new AppError('assets.invalidPack', { location: PACK_MANIFEST_PATH });
  const manifest = parsePackManifest(await readSourceFile(manifestFile));

  const entryFiles = manifest.entries.map(({ path, ...settings }) => {
    const file = fileByPath.get(path);
    if (!file) throw new AppError('assets.packEntryMissing', { name: path });
    return { ...file, settings };
  });
  for (const path of [PACK_MANIFEST_PATH, ...manifest.entries.map((entry) => entry.path)])
    fileByPath.delete(path);
  return { manifest, entryFiles, unlistedFiles: [...fileByPath.values()] };
}

/** Returns the arguments of `importFiles` for the entries at `entryPaths`, or for the whole pack. */
export function planPackImport(
  pack: ResourcePack,
  entryPaths?: readonly string[],
): { files: SourceFile[]; companionFiles: SourceFile[]; directory: string } {
  const selectedPaths = entryPaths && new Set(entryPaths);
  const isSelected = ({ path }: SourceFile): boolean => selectedPaths?.has(path) ?? true;
  return {
    files: pack.entryFiles.filter(isSelected),
    companionFiles: [...pack.entryFiles.filter((file) => !isSelected(file)), ...pack.unlistedFiles],
    directory: joinPath(ASSET_ROOT, sanitizeName(pack.manifest.title)),
  };
}

import { AppError } from '../../errors/AppError';
import type { ExportWorker } from '../../export/ExportWorker';
import { ZipReader } from '../../export/zip/ZipReader';
import type { FileSystem } from '../../files/FileSystem';
import { joinPath } from '../../files/paths';
import { checkFileSize, MAX_PACK_SIZE_BYTES } from '../assetLimits';
import { ASSET_ROOT, sanitizeName } from '../assetPaths';
import { readSourceFile } from '../import/decodeAssetFile';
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

export type PackWorker = Pick<ExportWorker, 'computeCrc32' | 'inflateEntry'>;

async function listZipFiles(
  bytes: Uint8Array,
  worker: PackWorker,
): Promise<Map<string, SourceFile>> {
  const archive: Pick<FileSystem, 'getStatus' | 'readByteRange'> = {
    getStatus: async () => ({ isDirectory: false, sizeBytes: bytes.length, modifiedAt: 0 }),
    readByteRange: async (_path, offset, length) => bytes.slice(offset, offset + length),
  };
  const reader = new ZipReader(archive, worker, '');
  const entries = await reader.listEntries();
  return new Map(
    entries.map((entry) => [
      entry.path,
      { path: entry.path, sizeBytes: entry.sizeBytes, readBytes: () => reader.readEntry(entry) },
    ]),
  );
}

/** Reads the manifest of a pack. An entry is unpacked only when its `readBytes` is called. */
export async function readResourcePack(
  bytes: Uint8Array,
  worker: PackWorker,
): Promise<ResourcePack> {
  checkFileSize(bytes.length, MAX_PACK_SIZE_BYTES);
  const fileByPath = await listZipFiles(bytes, worker);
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

import { AppError } from '../errors/AppError';
import {
  getExtension,
  getFileStem,
  getParentPath,
  joinPath,
  normalizePathCase,
} from '../files/paths';
import type { ProjectReader } from '../project/ProjectReader';
import type { AssetRecord } from '../project/records/asset';
import { MAX_ASSET_NAME_LENGTH } from './assetLimits';
import { findUnusedName } from './uniqueNames';

export const ASSET_ROOT = 'assets';

/** Windows forbids these, and a project may be cloned there. */
const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|\p{Cc}]/gu;
const FALLBACK_NAME = 'asset';

/** Returns a name that is valid on every file system. The extension is not part of it. */
export function sanitizeName(name: string): string {
  const characters = [...name.normalize('NFC').replace(FORBIDDEN_CHARACTERS, '_')];
  return (
    characters
      .slice(0, MAX_ASSET_NAME_LENGTH)
      .join('')
      .replace(/^[\s.]+|[\s.]+$/g, '') || FALLBACK_NAME
  );
}

/** Returns the trimmed name that a user typed, or throws `assets.invalidName`. */
export function parseAssetName(text: string): string {
  const name = text.normalize('NFC').trim();
  if (name !== sanitizeName(name))
    throw new AppError('assets.invalidName', { limit: MAX_ASSET_NAME_LENGTH });
  return name;
}

/** Returns the name that the editor shows: the file name without its extension. */
export function getAssetName(asset: AssetRecord): string {
  return getFileStem(asset.path);
}

export function isInsideDirectory(path: string, directory: string): boolean {
  return path.startsWith(`${directory}/`);
}

/** Lists every directory below `assets/`, sorted: the declared ones and those that hold an asset. */
export function listAssetDirectories(reader: ProjectReader): string[] {
  const directories = new Set<string>();
  const assetParents = reader.listRecords('asset').map(({ path }) => getParentPath(path));
  for (const path of [...reader.getProject().assetDirectories, ...assetParents]) {
    for (
      let current = path;
      isInsideDirectory(current, ASSET_ROOT);
      current = getParentPath(current)
    )
      directories.add(current);
  }
  return [...directories].sort();
}

/** Returns the paths of all assets and their directories, in the form of `normalizePathCase`. */
export function collectUsedPaths(reader: ProjectReader): Set<string> {
  const assetPaths = reader.listRecords('asset').map(({ path }) => path);
  return new Set([...assetPaths, ...listAssetDirectories(reader)].map(normalizePathCase));
}

/** Returns `path`, numbered if it is in `usedPaths`, and adds the result to `usedPaths`. */
export function reserveAssetPath(path: string, usedPaths: Set<string>): string {
  const extension = getExtension(path);
  const createPath = (name: string): string =>
    joinPath(getParentPath(path), extension ? `${name}.${extension}` : name);
  const name = findUnusedName(getFileStem(path), (candidate) =>
    usedPaths.has(normalizePathCase(createPath(candidate))),
  );
  usedPaths.add(normalizePathCase(createPath(name)));
  return createPath(name);
}

import { AppError } from '../../errors/AppError';
import {
  getExtension,
  getFileName,
  getParentPath,
  joinPath,
  normalizePathCase,
} from '../../files/paths';
import { createId } from '../../project/primitives';
import type { ProjectReader, Transaction } from '../../project/ProjectReader';
import type { AssetOfType, AssetRecord } from '../../project/records/asset';
import {
  ASSET_ROOT,
  collectUsedPaths,
  getAssetName,
  isInsideDirectory,
  parseAssetName,
  reserveAssetPath,
} from '../assetPaths';
import { updateScriptReferences } from '../scriptReferences';

function requireUnusedPath(reader: ProjectReader, path: string, currentPath = ''): void {
  const key = normalizePathCase(path);
  if (key !== normalizePathCase(currentPath) && collectUsedPaths(reader).has(key))
    throw new AppError('assets.nameTaken', { name: getFileName(path) });
}

function updateDirectories(
  transaction: Transaction,
  update: (directories: string[]) => string[],
): void {
  const project = transaction.getProject();
  const directories = update(project.assetDirectories).filter((path) => path !== ASSET_ROOT);
  transaction.putRecord({ ...project, assetDirectories: [...new Set(directories)].sort() });
}

/** Keeps the directory of `path` in the project after its last entry leaves. */
function retainParentDirectory(transaction: Transaction, path: string): void {
  updateDirectories(transaction, (directories) => [...directories, getParentPath(path)]);
}

export function listAssetsBelow(reader: ProjectReader, directory: string): AssetRecord[] {
  return reader.listRecords('asset').filter(({ path }) => isInsideDirectory(path, directory));
}

/** Records refer to an asset by its id, and scripts by its name or path. */
function relocateAsset(transaction: Transaction, asset: AssetRecord, path: string): void {
  transaction.putRecord({ ...asset, path });
  for (const script of transaction.listRecords('script')) {
    const source = updateScriptReferences(script.source, asset, path);
    if (source !== script.source) transaction.putRecord({ ...script, source });
  }
}

function setAssetPath(transaction: Transaction, asset: AssetRecord, path: string): void {
  requireUnusedPath(transaction, path, asset.path);
  relocateAsset(transaction, asset, path);
}

/** Keeps the extension, whether or not `name` repeats it. */
export function renameAsset(transaction: Transaction, assetId: string, name: string): void {
  const asset = transaction.getRecord('asset', assetId);
  const extension = getExtension(asset.path);
  const suffix = extension && `.${extension}`;
  const typedName = name.trim();
  const stem = typedName.toLowerCase().endsWith(suffix)
    ? typedName.slice(0, typedName.length - suffix.length)
    : typedName;
  setAssetPath(
    transaction,
    asset,
    joinPath(getParentPath(asset.path), parseAssetName(stem) + suffix),
  );
}

export function moveAsset(transaction: Transaction, assetId: string, directory: string): void {
  const asset = transaction.getRecord('asset', assetId);
  setAssetPath(transaction, asset, joinPath(directory, getFileName(asset.path)));
  retainParentDirectory(transaction, asset.path);
}

/** Also removes the animations of an image. Elements and blocks keep the id, and draw or play nothing. */
export function removeAssets(transaction: Transaction, assetIds: readonly string[]): void {
  const removedIds = new Set(assetIds);
  for (const asset of transaction.listRecords('asset')) {
    if (!removedIds.has(asset.id) && !(asset.type === 'animation' && removedIds.has(asset.imageId)))
      continue;
    transaction.removeRecord(asset.id);
    retainParentDirectory(transaction, asset.path);
  }
}

/** Adds an animation beside its image and with its name. */
export function addAnimation(
  transaction: Transaction,
  image: AssetOfType<'image'>,
  { frames, clips }: Pick<AssetOfType<'animation'>, 'frames' | 'clips'>,
): AssetOfType<'animation'> {
  const path = reserveAssetPath(
    joinPath(getParentPath(image.path), `${getAssetName(image)}.json`),
    collectUsedPaths(transaction),
  );
  const animation = {
    recordType: 'asset',
    type: 'animation',
    id: createId(),
    path,
    sizeBytes: 0,
    storeListingId: null,
    imageId: image.id,
    frames,
    clips,
  } as const;
  transaction.putRecord(animation);
  return animation;
}

/** Returns the path of the new directory. */
export function addAssetDirectory(
  transaction: Transaction,
  parentDirectory: string,
  name: string,
): string {
  const path = joinPath(parentDirectory, parseAssetName(name));
  requireUnusedPath(transaction, path);
  updateDirectories(transaction, (directories) => [...directories, path]);
  return path;
}

function setDirectoryPath(transaction: Transaction, directory: string, newDirectory: string): void {
  if (isInsideDirectory(newDirectory, directory)) throw new AppError('assets.moveIntoItself');
  requireUnusedPath(transaction, newDirectory, directory);
  const rebasePath = (path: string): string =>
    isInsideDirectory(`${path}/`, directory) ? newDirectory + path.slice(directory.length) : path;
  for (const asset of listAssetsBelow(transaction, directory))
    relocateAsset(transaction, asset, rebasePath(asset.path));
  updateDirectories(transaction, (directories) => directories.map(rebasePath));
}

export function renameAssetDirectory(
  transaction: Transaction,
  directory: string,
  name: string,
): void {
  setDirectoryPath(
    transaction,
    directory,
    joinPath(getParentPath(directory), parseAssetName(name)),
  );
}

export function moveAssetDirectory(
  transaction: Transaction,
  directory: string,
  parentDirectory: string,
): void {
  setDirectoryPath(transaction, directory, joinPath(parentDirectory, getFileName(directory)));
  retainParentDirectory(transaction, directory);
}

export function removeAssetDirectory(transaction: Transaction, directory: string): void {
  removeAssets(
    transaction,
    listAssetsBelow(transaction, directory).map(({ id }) => id),
  );
  updateDirectories(transaction, (directories) =>
    directories.filter((path) => !isInsideDirectory(`${path}/`, directory)),
  );
  retainParentDirectory(transaction, directory);
}

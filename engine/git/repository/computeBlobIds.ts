import { z } from 'zod';

import type { FileSystem } from '../../files/FileSystem';
import { joinPath } from '../../files/paths';
import { ASSET_INDEX_PATH } from '../../project/format/filePaths';
import { parseAssetIndex } from '../../project/format/parseProject';
import { isFileAsset } from '../../project/records/asset';
import { readStateFile, writeStateFile } from '../../files/stateFile';
import { runInSlices } from '../../tasks/steps';
import type { RepositoryLocation } from '../GitClient';
import type { GitWorker } from '../GitWorker';
import { addObjectHeader } from './looseObjects';

const CACHE_FILE_NAME = 'git-blob-ids.json';
/** Android's file times have whole seconds, so a younger file can change again unnoticed. */
const MIN_CACHEABLE_AGE_MILLISECONDS = 3000;

const cacheSchema = z.record(z.string(), z.string());

/** Returns the blob id of each of `paths`. Hashes only files that may have changed since the last call. */
export async function computeBlobIds(
  fileSystem: FileSystem,
  { filesDirectory, localDirectory }: RepositoryLocation,
  paths: string[],
  worker: GitWorker,
): Promise<string[]> {
  const cachePath = joinPath(localDirectory, CACHE_FILE_NAME);
  const previousCache = (await readStateFile(fileSystem, cachePath, cacheSchema)) ?? {};
  const nextCache: Record<string, string> = {};
  const contentHashes = await readAssetContentHashes(fileSystem, filesDirectory);
  const blobIds: string[] = [];
  for (const path of paths) {
    const absolutePath = joinPath(filesDirectory, path);
    const { sizeBytes = 0, modifiedAt = Date.now() } =
      (await fileSystem.getStatus(absolutePath)) ?? {};
    const isCacheable = Date.now() - modifiedAt > MIN_CACHEABLE_AGE_MILLISECONDS;
    // A copy keeps its source's time on iOS, so an asset's content hash is part of the key.
    const key = [path, sizeBytes, modifiedAt, contentHashes.get(path)].join(':');
    const blobId =
      previousCache[key] ??
      (await worker.computeSha1(addObjectHeader('blob', await fileSystem.readBytes(absolutePath))));
    if (isCacheable) nextCache[key] = blobId;
    blobIds.push(blobId);
  }
  await writeStateFile(fileSystem, cachePath, nextCache);
  return blobIds;
}

async function readAssetContentHashes(
  fileSystem: FileSystem,
  filesDirectory: string,
): Promise<Map<string, string>> {
  const indexPath = joinPath(filesDirectory, ASSET_INDEX_PATH);
  if (!(await fileSystem.getStatus(indexPath))) return new Map();
  const assets = await runInSlices(parseAssetIndex(await fileSystem.readText(indexPath)));
  return new Map(assets.filter(isFileAsset).map((asset) => [asset.path, asset.contentHash]));
}

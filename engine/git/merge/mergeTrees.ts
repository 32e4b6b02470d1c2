import isEqual from 'fast-deep-equal';

import { ASSET_INDEX_PATH } from '../../project/format/filePaths';
import { findRecordName } from '../fileContent';
import type { GitWorker } from '../GitWorker';
import { type FileTree, isRegularFile, listAllPaths, type TreeFile } from '../repository/FileTree';
import type { LooseObject } from '../repository/looseObjects';
import type { Repository } from '../repository/Repository';
import {
  type Conflict,
  type ConflictDetail,
  describeFileConflict,
  findUncontestedSide,
  getResolvedSide,
  loadVersions,
  mapVersions,
  type Resolution,
  type Versions,
} from './conflicts';
import type { AssetMerge } from './mergeAssets';

export interface TreeMerge {
  files: FileTree;
  conflicts: Conflict[];
}

interface FileMerge {
  file: TreeFile | undefined;
  conflict?: ConflictDetail;
}

/** Merges three whole trees, so that a conflict in one file never drops a change in another. */
export async function mergeTrees(
  repository: Repository,
  worker: GitWorker,
  trees: Versions<FileTree>,
  resolutions: ReadonlyMap<string, Resolution | null>,
): Promise<TreeMerge> {
  const assets = await mergeAssetsInWorker(repository, worker, trees, resolutions);
  const files: FileTree = new Map(assets?.files);
  const decidedPaths = new Set(assets?.decidedPaths);
  const conflicts: Conflict[] = [];
  function addConflict(path: string, detail: ConflictDetail, recordName: string | null): void {
    conflicts.push({ path, recordName, detail, resolution: resolutions.get(path) ?? null });
  }

  for (const [path, detail] of assets?.conflicts ?? []) addConflict(path, detail, null);
  for (const path of listAllPaths(trees.mine, trees.theirs)) {
    if (decidedPaths.has(path)) continue;
    const versions = mapVersions(trees, (tree) => tree.get(path));
    const { file, conflict } = await mergeFile(
      repository,
      worker,
      path,
      versions,
      resolutions.get(path),
    );
    if (file) files.set(path, file);
    if (conflict) {
      const existingFile = (versions.mine ?? versions.theirs) as TreeFile;
      addConflict(
        path,
        conflict,
        await findRecordName(path, () => repository.readBytes(existingFile)),
      );
    }
  }
  return { files, conflicts };
}

function readBlobs(
  repository: Repository,
  files: Versions<TreeFile | undefined>,
): Promise<Versions<LooseObject | null>> {
  return loadVersions(files, async (file) => (file ? repository.readLooseObject(file.oid) : null));
}

/** Returns null if neither side changed the asset index. Each file then merges on its own. */
async function mergeAssetsInWorker(
  repository: Repository,
  worker: GitWorker,
  trees: Versions<FileTree>,
  resolutions: ReadonlyMap<string, Resolution | null>,
): Promise<AssetMerge | null> {
  const indexFiles = mapVersions(trees, (tree) => tree.get(ASSET_INDEX_PATH));
  const { base, mine, theirs } = indexFiles;
  if (isEqual(base, mine) && isEqual(base, theirs)) return null;
  const merge = await worker.mergeAssets({
    indexBlobs: await readBlobs(repository, indexFiles),
    trees: mapVersions(trees, (tree) => [...tree]),
    resolutions: [...resolutions],
  });
  await repository.writeLooseObject(merge.indexBlob);
  return merge;
}

async function mergeFile(
  repository: Repository,
  worker: GitWorker,
  path: string,
  versions: Versions<TreeFile | undefined>,
  resolution: Resolution | null | undefined,
): Promise<FileMerge> {
  const uncontestedSide = findUncontestedSide(versions, isEqual);
  if (uncontestedSide) return { file: versions[uncontestedSide] };

  const { base, mine, theirs } = versions;
  if (mine && theirs && [base ?? mine, mine, theirs].every(isRegularFile)) {
    const blobs = await readBlobs(repository, versions);
    const merge = await worker.mergeContents({ path, blobs, resolution });
    if (merge) {
      await repository.writeLooseObject(merge.blob);
      return { file: { oid: merge.blob.oid, mode: mine.mode }, conflict: merge.conflict };
    }
  }
  return { file: versions[getResolvedSide(resolution)], conflict: describeFileConflict(versions) };
}

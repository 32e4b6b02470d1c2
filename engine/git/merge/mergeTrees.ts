import isEqual from 'fast-deep-equal';

import { findRecordName } from '../fileContent';
import type { GitWorker } from '../GitWorker';
import { type FileTree, isRegularFile, listAllPaths, type TreeFile } from '../repository/FileTree';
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
import { mergeAssets } from './mergeAssets';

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
  const assets = await mergeAssets(repository, trees, (path) =>
    getResolvedSide(resolutions.get(path)),
  );
  const { files } = assets;
  const conflicts: Conflict[] = [];
  function addConflict(path: string, detail: ConflictDetail, recordName: string | null): void {
    conflicts.push({ path, recordName, detail, resolution: resolutions.get(path) ?? null });
  }

  for (const [path, detail] of assets.conflicts) addConflict(path, detail, null);
  for (const path of listAllPaths(trees.mine, trees.theirs)) {
    if (assets.decidedPaths.has(path)) continue;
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
    const contents = await loadVersions(versions, async (file) =>
      file ? repository.readBytes(file) : new Uint8Array(),
    );
    const merge = await worker.mergeContents({ path, contents, resolution });
    if (merge)
      return {
        file: await repository.writeFile(merge.content, mine.mode),
        conflict: merge.conflict,
      };
  }
  return { file: versions[getResolvedSide(resolution)], conflict: describeFileConflict(versions) };
}

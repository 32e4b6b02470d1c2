import isEqual from 'fast-deep-equal';

import { formatJson } from '../../project/format/formatJson';
import { decodeText, findRecordName, parseRecordFile } from '../fileContent';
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
import { mergeRecords } from './mergeRecords';
import { mergeText } from './mergeText';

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
    const { file, conflict } = await mergeFile(repository, path, versions, resolutions.get(path));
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
  path: string,
  versions: Versions<TreeFile | undefined>,
  resolution: Resolution | null | undefined,
): Promise<FileMerge> {
  const uncontestedSide = findUncontestedSide(versions, isEqual);
  if (uncontestedSide) return { file: versions[uncontestedSide] };

  const side = getResolvedSide(resolution);
  const { base, mine, theirs } = await loadVersions(versions, async (file) => {
    if (!file) return '';
    return isRegularFile(file) ? decodeText(await repository.readBytes(file)) : null;
  });
  if (!versions.mine || !versions.theirs || base === null || mine === null || theirs === null) {
    return { file: versions[side], conflict: describeFileConflict(versions) };
  }

  const records = mapVersions(
    { base, mine, theirs },
    (text) => parseRecordFile(path, text) ?? undefined,
  );
  if (records.mine && records.theirs) {
    const { value, conflicts } = mergeRecords(records, side);
    return {
      file: await repository.writeFile(formatJson(value as object)),
      conflict: conflicts.length > 0 ? { type: 'records', differences: conflicts } : undefined,
    };
  }

  const { textBySide, markedText, hunks } = mergeText({ base, mine, theirs });
  const text = resolution && 'text' in resolution ? resolution.text : textBySide[side];
  return {
    file: await repository.writeFile(text, versions.mine.mode),
    conflict: hunks.length > 0 ? { type: 'text', markedText, hunks } : undefined,
  };
}

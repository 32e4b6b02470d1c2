import isEqual from 'fast-deep-equal';

import { AppError } from '../../errors/AppError';
import {
  getExtension,
  getFileStem,
  getParentPath,
  joinPath,
  normalizePathCase,
} from '../../files/paths';
import { ASSET_INDEX_PATH } from '../../project/format/filePaths';
import { formatJson } from '../../project/format/formatJson';
import { indexRecords } from '../diff/recordStructure';
import { type JsonObject, parseRecordFile } from '../fileContent';
import type { FileTree, TreeFile } from '../repository/FileTree';
import type { Repository } from '../repository/Repository';
import {
  type ConflictDetail,
  describeFileConflict,
  findUncontestedSide,
  loadVersions,
  mapVersions,
  type Side,
  type Versions,
} from './conflicts';
import { mergeRecords } from './mergeRecords';

/** An asset's record and its file. They merge as one, so that they never disagree. */
interface Asset {
  record: JsonObject & { path: string };
  file: TreeFile | undefined;
}

export interface AssetMerge {
  /** The merged index and asset files. */
  files: FileTree;
  /** The paths that this merge has decided, whether or not they remain. */
  decidedPaths: Set<string>;
  conflicts: Map<string, ConflictDetail>;
}

/** Merges assets by id, so that a rename on one side and a replacement on the other combine. */
export async function mergeAssets(
  repository: Repository,
  trees: Versions<FileTree>,
  getSide: (path: string) => Side,
): Promise<AssetMerge> {
  const assetLists = await loadVersions(trees, (tree) => readAssets(repository, tree));
  const allAssets = Object.values(assetLists).flatMap((assets) => [...assets]);
  const result: AssetMerge = {
    files: new Map(),
    decidedPaths: new Set(allAssets.map(([, asset]) => asset.record.path)),
    conflicts: new Map(),
  };
  if (allAssets.length === 0) return result;

  const records: JsonObject[] = [];
  const usedPaths = new Set<string>();
  // Mine come first, so that they keep their paths.
  for (const id of new Set([...assetLists.mine.keys(), ...assetLists.theirs.keys()])) {
    const versions = mapVersions(assetLists, (assets) => assets.get(id));
    const conflictPath = ((versions.mine ?? versions.theirs) as Asset).record.path;
    const { asset, conflict } = mergeAsset(versions, getSide(conflictPath));
    if (conflict) result.conflicts.set(conflictPath, conflict);
    if (!asset) continue;
    const path = findUnusedPath(asset.record.path, usedPaths);
    usedPaths.add(normalizePathCase(path));
    records.push({ ...asset.record, path });
    if (asset.file) result.files.set(path, asset.file);
  }
  records.sort((first, second) => (String(first.id) < String(second.id) ? -1 : 1));
  result.files.set(ASSET_INDEX_PATH, await repository.writeFile(formatJson({ assets: records })));
  result.decidedPaths.add(ASSET_INDEX_PATH);
  return result;
}

function mergeAsset(
  versions: Versions<Asset | undefined>,
  preferredSide: Side,
): { asset: Asset | undefined; conflict?: ConflictDetail } {
  const side = findUncontestedSide(versions, isEqual);
  if (side) return { asset: versions[side] };
  const files = mapVersions(versions, (asset) => asset?.file);
  const fileSide = findUncontestedSide(files, isEqual);
  if (!versions.mine || !versions.theirs || !fileSide)
    return { asset: versions[preferredSide], conflict: describeFileConflict(versions) };
  const { value, conflicts } = mergeRecords(
    mapVersions(versions, (asset) => asset?.record),
    preferredSide,
  );
  return {
    asset: { record: value as Asset['record'], file: files[fileSide] },
    conflict: conflicts.length > 0 ? { type: 'records', differences: conflicts } : undefined,
  };
}

async function readAssets(repository: Repository, tree: FileTree): Promise<Map<string, Asset>> {
  const indexFile = tree.get(ASSET_INDEX_PATH);
  const index =
    indexFile && parseRecordFile(ASSET_INDEX_PATH, await repository.readText(indexFile));
  if (indexFile && !index) throw new AppError('git.resultInvalid', { path: ASSET_INDEX_PATH });
  const records = [...(indexRecords(index?.assets) ?? [])] as [string, Asset['record']][];
  return new Map(records.map(([id, record]) => [id, { record, file: tree.get(record.path) }]));
}

/** Two people can import different files under one name. Both are kept, the second with a number. */
function findUnusedPath(path: string, usedPaths: Set<string>): string {
  let candidate = path;
  for (let number = 2; usedPaths.has(normalizePathCase(candidate)); number++) {
    const fileName = [`${getFileStem(path)} ${number}`, getExtension(path)]
      .filter(Boolean)
      .join('.');
    candidate = joinPath(getParentPath(path), fileName);
  }
  return candidate;
}

import isEqual from 'fast-deep-equal';
import { strFromU8, strToU8 } from 'fflate';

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
import { deflateBlob, inflateBlob } from '../pack/blobs';
import { type FileTree, REGULAR_FILE_MODE, type TreeFile } from '../repository/FileTree';
import type { LooseObject } from '../repository/looseObjects';
import {
  type ConflictDetail,
  describeFileConflict,
  findUncontestedSide,
  getResolvedSide,
  mapVersions,
  type Resolution,
  type Side,
  type Versions,
} from './conflicts';
import { mergeRecords } from './mergeRecords';

/** An asset's record and its file. They merge as one, so that they never disagree. */
interface Asset {
  record: JsonObject & { path: string };
  file: TreeFile | undefined;
}

/** Maps are lists of entries here, because the channel to the worker page carries JSON. */
type EntriesByPath<Value> = [path: string, value: Value][];

export interface AssetMergeRequest {
  indexBlobs: Versions<LooseObject | null>;
  trees: Versions<EntriesByPath<TreeFile>>;
  resolutions: EntriesByPath<Resolution | null>;
}

export interface AssetMerge {
  /** The merged index, which the caller must store. */
  indexBlob: LooseObject;
  /** The merged index and asset files. */
  files: EntriesByPath<TreeFile>;
  /** The paths that this merge has decided, whether or not they remain. */
  decidedPaths: string[];
  conflicts: EntriesByPath<ConflictDetail>;
}

/** Merges assets by id, so that a rename on one side and a replacement on the other combine. */
export function mergeAssets({ indexBlobs, trees, resolutions }: AssetMergeRequest): AssetMerge {
  const assetLists = {
    base: readAssets(indexBlobs.base, new Map(trees.base)),
    mine: readAssets(indexBlobs.mine, new Map(trees.mine)),
    theirs: readAssets(indexBlobs.theirs, new Map(trees.theirs)),
  };
  const resolutionsByPath = new Map(resolutions);
  const records: JsonObject[] = [];
  const files: FileTree = new Map();
  const conflicts = new Map<string, ConflictDetail>();
  const usedPaths = new Set<string>();
  // Mine come first, so that they keep their paths.
  for (const id of new Set([...assetLists.mine.keys(), ...assetLists.theirs.keys()])) {
    const versions = mapVersions(assetLists, (assets) => assets.get(id));
    const conflictPath = ((versions.mine ?? versions.theirs) as Asset).record.path;
    const side = getResolvedSide(resolutionsByPath.get(conflictPath));
    const { asset, conflict } = mergeAsset(versions, side);
    if (conflict) conflicts.set(conflictPath, conflict);
    if (!asset) continue;
    const path = findUnusedPath(asset.record.path, usedPaths);
    usedPaths.add(normalizePathCase(path));
    records.push({ ...asset.record, path });
    if (asset.file) files.set(path, asset.file);
  }
  records.sort((first, second) => (String(first.id) < String(second.id) ? -1 : 1));
  const indexBlob = deflateBlob(strToU8(formatJson({ assets: records })));
  files.set(ASSET_INDEX_PATH, { oid: indexBlob.oid, mode: REGULAR_FILE_MODE });
  const assetPaths = Object.values(assetLists).flatMap((assets) =>
    [...assets.values()].map(({ record }) => record.path),
  );
  return {
    indexBlob,
    files: [...files],
    decidedPaths: [...new Set([ASSET_INDEX_PATH, ...assetPaths])],
    conflicts: [...conflicts],
  };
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

function readAssets(indexBlob: LooseObject | null, tree: FileTree): Map<string, Asset> {
  const index = indexBlob && parseRecordFile(ASSET_INDEX_PATH, strFromU8(inflateBlob(indexBlob)));
  if (indexBlob && !index) throw new AppError('git.resultInvalid', { path: ASSET_INDEX_PATH });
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

import { getFileName, getParentPath } from '../files/paths';
import { listScenes } from '../project/edits/sceneEdits';
import type { ProjectReader } from '../project/ProjectReader';
import type { AssetRecord } from '../project/records/asset';
import type { PrefabRecord, SceneRecord } from '../project/records/scene';
import type { ScriptRecord } from '../project/records/textFiles';
import { ASSET_ROOT, getAssetName, listAssetDirectories } from './assetPaths';

export const ROOT_DIRECTORIES = [ASSET_ROOT, 'scenes', 'prefabs', 'scripts'] as const;
export type RootDirectory = (typeof ROOT_DIRECTORIES)[number];

export type FileRecord = AssetRecord | SceneRecord | PrefabRecord | ScriptRecord;

/** A directory, or a record that the file manager shows as a file. */
export interface TreeEntry {
  /** A directory's path, or a record's id. */
  key: string;
  name: string;
  /** '' for a root directory. */
  parentPath: string;
  record: FileRecord | null;
}

/** The entries of each directory by its path: subdirectories first, and then files. */
export type ProjectTree = ReadonlyMap<string, readonly TreeEntry[]>;

export function createDirectoryEntry(path: string): TreeEntry {
  return { key: path, name: getFileName(path), parentPath: getParentPath(path), record: null };
}

export function createFileEntry(record: FileRecord): TreeEntry {
  const entry = { key: record.id, record };
  switch (record.recordType) {
    case 'asset':
      return { ...entry, name: getAssetName(record), parentPath: getParentPath(record.path) };
    case 'script':
      return { ...entry, name: record.path.slice('scripts/'.length), parentPath: 'scripts' };
    case 'scene':
      return { ...entry, name: record.name, parentPath: 'scenes' };
    case 'prefab':
      return { ...entry, name: record.name, parentPath: 'prefabs' };
  }
}

/** Sorts by name and ignores case, with "tile 2" before "tile 10". */
export function sortEntries(entries: readonly TreeEntry[]): TreeEntry[] {
  return entries
    .map((entry) => ({
      entry,
      sortKey: entry.name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, '0')),
    }))
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    )
    .map(({ entry }) => entry);
}

export function buildProjectTree(reader: ProjectReader): ProjectTree {
  const records = [
    ...reader.listRecords('asset'),
    ...reader.listRecords('prefab'),
    ...reader.listRecords('script'),
  ];
  const entries = [
    ...ROOT_DIRECTORIES.map(createDirectoryEntry),
    ...sortEntries(listAssetDirectories(reader).map(createDirectoryEntry)),
    ...listScenes(reader).map(createFileEntry),
    ...sortEntries(records.map(createFileEntry)),
  ];
  const tree = new Map<string, TreeEntry[]>();
  for (const entry of entries) {
    const siblings = tree.get(entry.parentPath) ?? [];
    siblings.push(entry);
    tree.set(entry.parentPath, siblings);
  }
  return tree;
}

/** Lists the rows of the tree view: each entry whose ancestors are all expanded, with its depth. */
export function listVisibleEntries(
  tree: ProjectTree,
  expandedPaths: ReadonlySet<string>,
  directory = '',
  depth = 0,
): { entry: TreeEntry; depth: number }[] {
  return (tree.get(directory) ?? []).flatMap((entry) => [
    { entry, depth },
    ...(expandedPaths.has(entry.key)
      ? listVisibleEntries(tree, expandedPaths, entry.key, depth + 1)
      : []),
  ]);
}

export function filterEntries(entries: readonly TreeEntry[], query: string): TreeEntry[] {
  const words = query.normalize('NFC').toLowerCase().split(/\s+/);
  return entries.filter(({ name, record }) => {
    const text = (record?.recordType === 'asset' ? getFileName(record.path) : name).toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

/** Finds the entries below the root directories whose name or extension has every word of `query`. */
export function searchProjectTree(tree: ProjectTree, query: string): TreeEntry[] {
  return filterEntries(
    [...tree.values()].flat().filter(({ parentPath }) => parentPath !== ''),
    query,
  );
}

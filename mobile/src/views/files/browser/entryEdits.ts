import {
  listAssetsBelow,
  moveAsset,
  moveAssetDirectory,
  removeAssetDirectory,
  removeAssets,
  renameAsset,
  renameAssetDirectory,
} from '@glowsmith/engine/assets/edits/assetEdits';
import type { TreeEntry } from '@glowsmith/engine/assets/projectTree';
import { removeScene, renameScene } from '@glowsmith/engine/project/edits/sceneEdits';
import { removeScript, renameScript } from '@glowsmith/engine/project/edits/scriptEdits';
import { removePrefabInSteps, renamePrefab } from '@glowsmith/engine/project/prefabs/prefabEdits';
import type { ProjectReader, Transaction } from '@glowsmith/engine/project/ProjectReader';
import type { Steps } from '@glowsmith/engine/tasks/steps';

/** `key` is the key of a tree entry. */
export interface EntryEdits {
  rename(transaction: Transaction, key: string, name: string): void;
  remove(transaction: Transaction, key: string): Steps;
  move?(transaction: Transaction, key: string, directory: string): void;
}

function createSingleStep(
  remove: (transaction: Transaction, key: string) => void,
): EntryEdits['remove'] {
  return function* (transaction, key) {
    yield remove(transaction, key);
  };
}

const EDITS_BY_KIND: Record<string, EntryEdits | undefined> = {
  directory: {
    rename: renameAssetDirectory,
    remove: createSingleStep(removeAssetDirectory),
    move: moveAssetDirectory,
  },
  asset: {
    rename: renameAsset,
    remove: createSingleStep((transaction, id) => removeAssets(transaction, [id])),
    move: moveAsset,
  },
  scene: { rename: renameScene, remove: removeScene },
  prefab: { rename: renamePrefab, remove: removePrefabInSteps },
  script: { rename: renameScript, remove: createSingleStep(removeScript) },
};

export function findEntryEdits({ record }: TreeEntry): EntryEdits | undefined {
  return EDITS_BY_KIND[record?.recordType ?? 'directory'];
}

export function listEntryRecordIds(reader: ProjectReader, { key, record }: TreeEntry): string[] {
  return record ? [record.id] : listAssetsBelow(reader, key).map(({ id }) => id);
}

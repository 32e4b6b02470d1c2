import { AppError } from '../../errors/AppError';
import type { Steps } from '../../tasks/steps';
import { runAllSteps } from '../../tasks/steps';
import { listContainedRecords, listDependentRecords } from '../edits/dependentRecords';
import { createUniqueName, parseName } from '../edits/recordNames';
import { assignNewIds, remapIds } from '../edits/remapIds';
import { listSubtree } from '../elementTree';
import type { Vector3 } from '../primitives';
import { createId } from '../primitives';
import type { ProjectReader, Transaction } from '../ProjectReader';
import type { ElementRecord } from '../records/element';
import { DEFAULT_TRANSFORM } from '../records/element';
import type { PrefabRecord } from '../records/scene';
import { addPrefabInstance, getTemplateRoot } from './instances';
import {
  assertNoPrefabCycle,
  assertNotTemplateRoot,
  getDefaultParentId,
  listPartsOfOuterInstances,
} from './prefabRules';
import { unpackInstance } from './unpackInstance';

export function listPrefabNames(reader: ProjectReader, excludedPrefabId?: string): string[] {
  return reader
    .listRecords('prefab')
    .filter(({ id }) => id !== excludedPrefabId)
    .map(({ name }) => name);
}

/**
 * Makes a prefab, named after the element, from the element's subtree, which becomes its first
 * instance. Elements, variables and blocks keep their ids, so references to them stay valid.
 */
export function makePrefab(transaction: Transaction, elementId: string): PrefabRecord {
  const elements = listSubtree(transaction, elementId);
  const [root] = elements;
  assertNotTemplateRoot(transaction, root);
  const [outerPart] = listPartsOfOuterInstances(transaction, elementId);
  if (outerPart) throw new AppError('editor.prefabPart', { name: outerPart.name });

  const prefab: PrefabRecord = {
    recordType: 'prefab',
    id: createId(),
    name: createUniqueName(root.name, listPrefabNames(transaction)),
  };
  transaction.putRecord(prefab);
  const idMap = assignNewIds(elements);
  for (const record of listDependentRecords(transaction, elements)) {
    transaction.putRecord({ ...remapIds(record, idMap), containerId: prefab.id });
  }
  for (const element of elements) {
    const isRoot = element === root;
    const copy = remapIds(element, idMap);
    const rootFields = {
      parentId: null,
      transform: { ...root.transform, pos: DEFAULT_TRANSFORM.pos },
    };
    transaction.putRecord({ ...copy, containerId: prefab.id, ...(isRoot ? rootFields : {}) });
    transaction.putRecord({
      ...copy,
      id: element.id,
      parentId: element.parentId,
      prefabId: isRoot ? prefab.id : null,
      templateElementId: copy.id,
    });
  }
  return prefab;
}

/** Adds an instance to a scene or to another prefab. Throws if a prefab would contain itself. */
export function placePrefab(
  transaction: Transaction,
  prefabId: string,
  placement: { containerId: string; parentId?: string | null; position?: Vector3 },
): ElementRecord {
  assertNoPrefabCycle(transaction, prefabId, placement.containerId);
  const parentId = placement.parentId ?? getDefaultParentId(transaction, placement.containerId);
  return addPrefabInstance(transaction, prefabId, { ...placement, parentId });
}

export function renamePrefab(transaction: Transaction, prefabId: string, name: string): void {
  transaction.putRecord({
    ...transaction.getRecord('prefab', prefabId),
    name: parseName(name, listPrefabNames(transaction, prefabId)),
  });
}

/** Removes a prefab. Its instances are unpacked first, so that no scene loses an element. */
export function removePrefab(transaction: Transaction, prefabId: string): void {
  runAllSteps(removePrefabInSteps(transaction, prefabId));
}

/** Like `removePrefab`, with one step for each instance. */
export function* removePrefabInSteps(transaction: Transaction, prefabId: string): Steps {
  for (const instance of transaction.listInstancesOf(getTemplateRoot(transaction, prefabId).id)) {
    unpackInstance(transaction, instance.id);
    yield;
  }
  for (const { id } of listContainedRecords(transaction, prefabId)) transaction.removeRecord(id);
  transaction.removeRecord(prefabId);
}

import { AppError } from '../../errors/AppError';
import { listSubtree } from '../elementTree';
import type { ProjectReader } from '../ProjectReader';
import type { ElementRecord } from '../records/element';
import { findInstanceRoot } from './instances';

/** Whether an instance of `prefabId` inside `containerId` would make a prefab contain itself. */
export function createsPrefabCycle(
  reader: ProjectReader,
  prefabId: string,
  containerId: string,
): boolean {
  if (!reader.findRecord('prefab', containerId)) return false;
  // Iterating a Set also visits the ids that are added meanwhile.
  const nestedPrefabIds = new Set([prefabId]);
  for (const id of nestedPrefabIds) {
    for (const element of reader.listInContainer('element', id)) {
      if (element.prefabId) nestedPrefabIds.add(element.prefabId);
    }
  }
  return nestedPrefabIds.has(containerId);
}

export function assertNoPrefabCycle(
  reader: ProjectReader,
  prefabId: string,
  containerId: string,
): void {
  if (createsPrefabCycle(reader, prefabId, containerId)) {
    throw new AppError('editor.prefabCycle', { name: reader.getRecord('prefab', prefabId).name });
  }
}

export function isTemplateRoot(reader: ProjectReader, element: ElementRecord): boolean {
  return (
    element.parentId === null && reader.findRecord('prefab', element.containerId) !== undefined
  );
}

export function assertNotTemplateRoot(reader: ProjectReader, element: ElementRecord): void {
  if (isTemplateRoot(reader, element)) throw new AppError('editor.prefabRoot');
}

/** Returns the parent of an element that is added without one: a prefab's root, or null in a scene. */
export function getDefaultParentId(reader: ProjectReader, containerId: string): string | null {
  return reader.findRecord('prefab', containerId) ? reader.listChildIds(containerId)[0] : null;
}

/** Lists the instance elements in a subtree whose instance root is above that subtree. */
export function listPartsOfOuterInstances(
  reader: ProjectReader,
  elementId: string,
): ElementRecord[] {
  const subtree = listSubtree(reader, elementId);
  const subtreeIds = new Set(subtree.map(({ id }) => id));
  return subtree.filter(
    (element) =>
      element.templateElementId !== null &&
      !subtreeIds.has(findInstanceRoot(reader, element)?.id ?? ''),
  );
}

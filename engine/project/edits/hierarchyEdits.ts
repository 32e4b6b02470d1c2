import { AppError } from '../../errors/AppError';
import type { Steps } from '../../tasks/steps';
import { mapInSteps, runAllSteps } from '../../tasks/steps';
import { appendTreeKey, listAncestors } from '../elementTree';
import { findInstanceRoot } from '../prefabs/instances';
import {
  assertNotTemplateRoot,
  getDefaultParentId,
  listPartsOfOuterInstances,
} from '../prefabs/prefabRules';
import type { Vector3 } from '../primitives';
import { createOrderBetween, createOrdersBetween } from '../primitives';
import type { ProjectReader, Transaction } from '../ProjectReader';
import type { ElementRecord } from '../records/element';
import { convertTransform } from '../worldTransform';
import { addElement, removeDescendants, removeElement, updateElement } from './elementEdits';
import { parseName } from './recordNames';

/** A position in the tree: below `parentId`, before the sibling `nextSiblingId` or, if null, last. */
export interface TreePosition {
  parentId: string | null;
  nextSiblingId: string | null;
}

/** Lists, in tree order, the existing elements of `elementIds` that have no ancestor among them. */
export function* listTopmostElementsInSteps(
  reader: ProjectReader,
  elementIds: readonly string[],
): Steps<ElementRecord[]> {
  const idSet = new Set(elementIds);
  const elementsByTreeKey = new Map<string, ElementRecord>();
  for (const id of idSet) {
    yield;
    const element = reader.findRecord('element', id);
    if (!element) continue;
    const ancestors = listAncestors(reader, element);
    if (ancestors.some((ancestor) => idSet.has(ancestor.id))) continue;
    const parentKey = ancestors.reduceRight(appendTreeKey, '');
    elementsByTreeKey.set(appendTreeKey(parentKey, element), element);
  }
  return [...elementsByTreeKey.keys()].sort().map((treeKey) => elementsByTreeKey.get(treeKey)!);
}

export function listTopmostElements(
  reader: ProjectReader,
  elementIds: readonly string[],
): ElementRecord[] {
  return runAllSteps(listTopmostElementsInSteps(reader, elementIds));
}

export function findNextSiblingId(reader: ProjectReader, element: ElementRecord): string | null {
  return reader.findSibling(element.id, 1)?.id ?? null;
}

function findNeighborOrders(
  reader: ProjectReader,
  containerId: string,
  { parentId, nextSiblingId }: TreePosition,
): [previous: string | undefined, next: string | undefined] {
  const next = reader.findRecord('element', nextSiblingId);
  const previous = next
    ? reader.findSibling(next.id, -1)
    : reader.findLastChild(parentId ?? containerId);
  return [previous?.order, next?.order];
}

/** Returns the order that puts an element at `position`. */
export function createOrderAt(
  reader: ProjectReader,
  containerId: string,
  position: TreePosition,
): string {
  return createOrderBetween(...findNeighborOrders(reader, containerId, position));
}

function assertCanReparent(
  reader: ProjectReader,
  element: ElementRecord,
  parentId: string | null,
): void {
  assertNotTemplateRoot(reader, element);
  const parent = reader.findRecord('element', parentId);
  const ancestorIds = parent ? [parent, ...listAncestors(reader, parent)].map(({ id }) => id) : [];
  if (ancestorIds.includes(element.id))
    throw new AppError('editor.parentCycle', { name: element.name });
  for (const part of listPartsOfOuterInstances(reader, element.id)) {
    if (!ancestorIds.includes(findInstanceRoot(reader, part)?.id ?? '')) {
      throw new AppError('editor.prefabPart', { name: part.name });
    }
  }
}

/**
 * Reorders or reparents elements of one scene or prefab, which keep their world transforms and their
 * relative order. Throws if an element would be its own ancestor or would leave its prefab instance.
 */
export function* moveElementsInSteps(
  transaction: Transaction,
  elementIds: readonly string[],
  position: TreePosition,
): Steps {
  const elements = yield* listTopmostElementsInSteps(transaction, elementIds);
  if (elements.length === 0) return;
  yield;
  const [{ containerId }] = elements;
  const parentId = position.parentId ?? getDefaultParentId(transaction, containerId);
  let nextSiblingId = parentId === position.parentId ? position.nextSiblingId : null;
  const movedIds = new Set(elementIds);
  while (nextSiblingId && movedIds.has(nextSiblingId)) {
    nextSiblingId = findNextSiblingId(transaction, transaction.getRecord('element', nextSiblingId));
  }
  // Orders that are created one by one before the same sibling grow linearly in length.
  const orders = createOrdersBetween(
    ...findNeighborOrders(transaction, containerId, { parentId, nextSiblingId }),
    elements.length,
  );
  for (const [index, element] of elements.entries()) {
    yield;
    assertCanReparent(transaction, element, parentId);
    transaction.putRecord({
      ...element,
      parentId,
      order: orders[index],
      transform: convertTransform(transaction, element.transform, element.parentId, parentId),
    });
  }
}

/** Like `moveElementsInSteps`, for a few elements. */
export function moveElements(
  transaction: Transaction,
  elementIds: readonly string[],
  position: TreePosition,
): void {
  runAllSteps(moveElementsInSteps(transaction, elementIds, position));
}

function* getAveragePosition(
  reader: ProjectReader,
  elements: ElementRecord[],
  parentId: string | null,
): Steps<Vector3> {
  const positions = yield* mapInSteps(
    elements,
    (element) => convertTransform(reader, element.transform, element.parentId, parentId).pos,
  );
  const getAverage = (axis: keyof Vector3): number =>
    positions.reduce((sum, position) => sum + position[axis], 0) / positions.length;
  return { x: getAverage('x'), y: getAverage('y'), z: getAverage('z') };
}

/**
 * Puts elements below a new empty element, at their centre and at the first one's tree position.
 * Returns null if none of `elementIds` exists.
 */
export function* groupElements(
  transaction: Transaction,
  elementIds: readonly string[],
  name: string,
): Steps<ElementRecord | null> {
  const elements = yield* listTopmostElementsInSteps(transaction, elementIds);
  if (elements.length === 0) return null;
  const [{ id: firstId, containerId, parentId }] = elements;
  const pos = yield* getAveragePosition(transaction, elements, parentId);
  const { id } = addElement(transaction, {
    kind: 'empty',
    name,
    containerId,
    parentId,
    transform: { pos },
  });
  const order = createOrderAt(transaction, containerId, { parentId, nextSiblingId: firstId });
  transaction.putRecord({ ...transaction.getRecord('element', id), order });
  yield* moveElementsInSteps(transaction, elementIds, { parentId: id, nextSiblingId: null });
  return transaction.getRecord('element', id);
}

/** Replaces an element by its children, and returns their ids. */
export function* ungroupElement(
  transaction: Transaction,
  groupId: string,
): Steps<readonly string[]> {
  const group = transaction.getRecord('element', groupId);
  assertNotTemplateRoot(transaction, group);
  const childIds = transaction.listChildIds(groupId);
  yield* moveElementsInSteps(transaction, childIds, {
    parentId: group.parentId,
    nextSiblingId: groupId,
  });
  removeElement(transaction, groupId);
  return childIds;
}

export function renameElement(transaction: Transaction, elementId: string, name: string): void {
  updateElement(transaction, elementId, { name: parseName(name) });
}

/** Takes one step for each element. Throws if one of them is the root of a prefab's template. */
export function* removeElements(transaction: Transaction, elementIds: readonly string[]): Steps {
  for (const id of elementIds) {
    // An earlier id can have been an ancestor's.
    const element = transaction.findRecord('element', id);
    if (!element) continue;
    assertNotTemplateRoot(transaction, element);
    yield* removeDescendants(transaction, id);
    removeElement(transaction, id);
    yield;
  }
}

/** Swaps an element with its previous (`direction` -1) or next (1) sibling, if it has one. */
export function moveAmongSiblings(
  transaction: Transaction,
  elementId: string,
  direction: -1 | 1,
): void {
  const sibling = transaction.findSibling(elementId, direction);
  if (!sibling) return;
  const nextSiblingId = direction < 0 ? sibling.id : findNextSiblingId(transaction, sibling);
  moveElements(transaction, [elementId], { parentId: sibling.parentId, nextSiblingId });
}

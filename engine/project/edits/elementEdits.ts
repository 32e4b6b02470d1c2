import type { ElementKind, ElementProps } from '../../catalog/elements/elementKinds';
import type { Steps } from '../../tasks/steps';
import { createLastChildOrder } from '../elementTree';
import { createId } from '../primitives';
import type { Transaction } from '../ProjectReader';
import type { ElementOfKind, ElementRecord } from '../records/element';
import { getDefaultContent } from '../records/element';
import type { ElementOverrides } from '../records/elementOverrides';
import { applyOverrides } from '../records/elementOverrides';

export interface NewElement<Kind extends ElementKind> extends ElementOverrides<ElementProps<Kind>> {
  kind: Kind;
  name: string;
  containerId: string;
  parentId?: string | null;
}

/** Adds an element after its siblings. Absent values take their defaults. */
export function addElement<Kind extends ElementKind>(
  transaction: Transaction,
  newElement: NewElement<Kind>,
): ElementOfKind<Kind> {
  const { kind, containerId, parentId = null } = newElement;
  const element = {
    recordType: 'element',
    id: createId(),
    containerId,
    parentId,
    order: createLastChildOrder(transaction, parentId ?? containerId),
    prefabId: null,
    templateElementId: null,
    ...applyOverrides(getDefaultContent(kind), newElement as ElementOverrides),
  } as ElementOfKind<Kind>;
  transaction.putRecord(element as ElementRecord);
  return element;
}

/**
 * Merges `overrides` into an element. `{ body: {} }` adds a default body and `{ body: null }`
 * removes it. A behavior or script entry adds, updates or removes the attachment with its id.
 */
export function updateElement(
  transaction: Transaction,
  elementId: string,
  overrides: ElementOverrides,
): void {
  const element = transaction.getRecord('element', elementId);
  transaction.putRecord({ ...element, ...applyOverrides(element, overrides) } as ElementRecord);
}

/**
 * Removes an element with its descendants and their joints, variables and event blocks.
 * Properties and blocks that refer to it keep its id.
 */
export function removeElement(transaction: Transaction, elementId: string): void {
  for (let child; (child = transaction.findLastChild(elementId));)
    removeElement(transaction, child.id);
  removeRecords(transaction, transaction.listJointsOf(elementId));
  removeRecords(transaction, transaction.listOwnedBy('variable', elementId));
  removeRecords(transaction, transaction.listOwnedBy('eventBlock', elementId));
  transaction.removeRecord(elementId);
}

/** Removes the descendants of an element, or all elements of a scene, with one step for each. */
export function* removeDescendants(transaction: Transaction, parentOrSceneId: string): Steps {
  for (let child; (child = transaction.findLastChild(parentOrSceneId));) {
    if (transaction.hasChildren(child.id)) yield* removeDescendants(transaction, child.id);
    removeElement(transaction, child.id);
    yield;
  }
}

function removeRecords(transaction: Transaction, records: readonly { id: string }[]): void {
  for (const { id } of records) transaction.removeRecord(id);
}

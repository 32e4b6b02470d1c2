import { createOrderBetween } from './primitives';
import type { ProjectReader } from './ProjectReader';
import type { ElementRecord } from './records/element';

/** Lists the descendants of an element, or all elements of a scene or prefab, in tree order. */
export function listDescendants(
  reader: ProjectReader,
  parentOrContainerId: string,
): ElementRecord[] {
  const descendants: ElementRecord[] = [];
  function visitChildren(parentId: string): void {
    for (const childId of reader.listChildIds(parentId)) {
      descendants.push(reader.getRecord('element', childId));
      visitChildren(childId);
    }
  }
  visitChildren(parentOrContainerId);
  return descendants;
}

export function listSubtree(reader: ProjectReader, elementId: string): ElementRecord[] {
  return [reader.getRecord('element', elementId), ...listDescendants(reader, elementId)];
}

/** Lists the parent first and the root last. */
export function listAncestors(reader: ProjectReader, element: ElementRecord): ElementRecord[] {
  const parent = reader.findRecord('element', element.parentId);
  return parent ? [parent, ...listAncestors(reader, parent)] : [];
}

/** Whether `element` is the element with `rootId`, or one of its descendants. */
export function isInSubtree(
  reader: ProjectReader,
  element: ElementRecord,
  rootId: string,
): boolean {
  if (element.id === rootId) return true;
  const parent = reader.findRecord('element', element.parentId);
  return parent !== undefined && isInSubtree(reader, parent, rootId);
}

/** Returns a key that sorts as a string in tree order, and starts with the keys of the element's ancestors. */
export function appendTreeKey(parentKey: string, { order, id }: ElementRecord): string {
  // A space sorts before every character of an order.
  return `${parentKey}${order} ${id} `;
}

/** Returns the order that puts an element after all current children. */
export function createLastChildOrder(reader: ProjectReader, parentOrContainerId: string): string {
  return createOrderBetween(reader.findLastChild(parentOrContainerId)?.order, undefined);
}

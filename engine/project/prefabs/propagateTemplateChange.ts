import type { RecordChange } from '../changeSet';
import { removeElement } from '../edits/elementEdits';
import { isInSubtree } from '../elementTree';
import type { ProjectReader, Transaction } from '../ProjectReader';
import type { ElementRecord } from '../records/element';
import { listChangedFields, rebaseField } from '../records/elementOverrides';
import { addInstanceElement, findInstanceRoot } from './instances';

/** The instances of one template element, by the root of the prefab instance that each is a part of. */
type InstancesByRoot = Map<ElementRecord | undefined, ElementRecord>;

function mapInstancesByRoot(reader: ProjectReader, templateElementId: string): InstancesByRoot {
  const instancesByRoot: InstancesByRoot = new Map();
  for (const instance of reader.listInstancesOf(templateElementId))
    instancesByRoot.set(findInstanceRoot(reader, instance), instance);
  return instancesByRoot;
}

/** Adds the element to each instance that has its parent and lacks the element. */
function propagateAddition(transaction: Transaction, template: ElementRecord): void {
  if (!template.parentId) return;
  const existing = mapInstancesByRoot(transaction, template.id);
  for (const parent of transaction.listInstancesOf(template.parentId)) {
    if (existing.size > 0 && existing.has(findInstanceRoot(transaction, parent))) continue;
    addInstanceElement(transaction, template, {
      containerId: parent.containerId,
      parentId: parent.id,
    });
  }
}

/** An instance element stays where it is if its instance lacks the new parent, or has it below the element. */
function getNewParentId(
  reader: ProjectReader,
  instance: ElementRecord,
  parentsByRoot: InstancesByRoot,
): string | null {
  const root = findInstanceRoot(reader, instance);
  const parent = root && parentsByRoot.get(root);
  return parent && !isInSubtree(reader, parent, instance.id) ? parent.id : instance.parentId;
}

function propagateUpdate(
  transaction: Transaction,
  before: ElementRecord,
  after: ElementRecord,
): void {
  // Each instance has its own position, so moving a template's root changes none.
  const isRoot = after.parentId === null;
  const template = isRoot
    ? { ...after, transform: { ...after.transform, pos: before.transform.pos } }
    : after;
  const changedFields = listChangedFields(before, template);
  const isReordered = !isRoot && after.order !== before.order;
  const parentsByRoot =
    after.parentId !== null && after.parentId !== before.parentId
      ? mapInstancesByRoot(transaction, after.parentId)
      : null;
  if (changedFields.length === 0 && !isReordered && !parentsByRoot) return;

  for (const instance of transaction.listInstancesOf(after.id)) {
    const updated = { ...instance };
    for (const field of changedFields) rebaseField(updated, field, before, template);
    if (isReordered && instance.order === before.order) updated.order = after.order;
    if (parentsByRoot) updated.parentId = getNewParentId(transaction, instance, parentsByRoot);
    transaction.putRecord(updated);
  }
}

/** Carries a change of a template element to its instances. A value that differs is an override. */
export function propagateTemplateChange(
  transaction: Transaction,
  { id, before, after }: RecordChange,
): void {
  if (after === null) {
    for (const instance of transaction.listInstancesOf(id)) {
      if (transaction.findRecord('element', instance.id)) removeElement(transaction, instance.id);
    }
  } else if (
    after.recordType === 'element' &&
    transaction.findRecord('prefab', after.containerId)
  ) {
    if (before?.recordType === 'element') propagateUpdate(transaction, before, after);
    else propagateAddition(transaction, after);
  }
}

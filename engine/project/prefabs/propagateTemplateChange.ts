import type { RecordChange } from '../changeSet';
import { removeElement } from '../edits/elementEdits';
import { listAncestors } from '../elementTree';
import type { Transaction } from '../ProjectReader';
import type { ElementRecord } from '../records/element';
import { applyOverrides, diffElement } from '../records/elementOverrides';
import {
  addInstanceElement,
  findInstanceElement,
  findInstanceRoot,
  getTemplateRoot,
} from './instances';

/** Adds the element to each instance that has its parent and lacks the element. */
function propagateAddition(transaction: Transaction, template: ElementRecord): void {
  const templateRoot = getTemplateRoot(transaction, template.containerId);
  for (const root of transaction.listInstancesOf(templateRoot.id)) {
    if (!template.parentId || findInstanceElement(transaction, root.id, template.id)) continue;
    const parent = findInstanceElement(transaction, root.id, template.parentId);
    if (parent)
      addInstanceElement(transaction, template, {
        containerId: root.containerId,
        parentId: parent.id,
      });
  }
}

function findNewParentId(
  transaction: Transaction,
  instance: ElementRecord,
  templateParentId: string,
): string | null {
  const root = findInstanceRoot(transaction, instance);
  const parent = root && findInstanceElement(transaction, root.id, templateParentId);
  if (!parent) return instance.parentId;
  const createsCycle = listAncestors(transaction, parent).some(({ id }) => id === instance.id);
  return createsCycle ? instance.parentId : parent.id;
}

function propagateUpdate(
  transaction: Transaction,
  before: ElementRecord,
  after: ElementRecord,
): void {
  for (const instance of transaction.listInstancesOf(after.id)) {
    const overrides = diffElement(before, instance);
    const isRoot = instance.prefabId !== null;
    // Each instance has its own position, even where it equals the template's.
    if (isRoot) overrides.transform = { ...overrides.transform, pos: instance.transform.pos };
    const isReparented = !isRoot && after.parentId !== before.parentId;
    transaction.putRecord({
      ...instance,
      ...applyOverrides(after, overrides),
      order: !isRoot && instance.order === before.order ? after.order : instance.order,
      parentId:
        isReparented && after.parentId
          ? findNewParentId(transaction, instance, after.parentId)
          : instance.parentId,
    } as ElementRecord);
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

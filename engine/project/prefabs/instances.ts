import { createLastChildOrder, listSubtree } from '../elementTree';
import type { Vector3 } from '../primitives';
import { createId } from '../primitives';
import type { ProjectReader, Transaction } from '../ProjectReader';
import type { ElementIdentity, ElementRecord } from '../records/element';

export function getTemplateRoot(reader: ProjectReader, prefabId: string): ElementRecord {
  return reader.getRecord('element', reader.listChildIds(prefabId)[0]);
}

/** Lists the element's template element, then that one's, and so on through nested prefabs. */
export function listTemplateElements(
  reader: ProjectReader,
  element: ElementRecord,
): ElementRecord[] {
  const template = reader.findRecord('element', element.templateElementId);
  return template ? [template, ...listTemplateElements(reader, template)] : [];
}

/** Returns the root of the prefab instance that `element` is a part of. */
export function findInstanceRoot(
  reader: ProjectReader,
  element: ElementRecord,
): ElementRecord | undefined {
  const prefabId = reader.findRecord('element', element.templateElementId)?.containerId;
  let candidate: ElementRecord | undefined = element;
  while (candidate && candidate.prefabId !== prefabId)
    candidate = reader.findRecord('element', candidate.parentId);
  return candidate;
}

/** Returns the element that corresponds to a template element, within one instance. */
export function findInstanceElement(
  reader: ProjectReader,
  instanceRootId: string,
  templateElementId: string,
): ElementRecord | undefined {
  return listSubtree(reader, instanceRootId).find(
    (element) => element.templateElementId === templateElementId,
  );
}

export function addInstanceElement(
  transaction: Transaction,
  template: ElementRecord,
  fields: Pick<ElementIdentity, 'containerId' | 'parentId'> &
    Partial<Pick<ElementRecord, 'order' | 'prefabId' | 'transform'>>,
): ElementRecord {
  const element = {
    ...template,
    id: createId(),
    prefabId: null,
    templateElementId: template.id,
    ...fields,
  };
  transaction.putRecord(element);
  return element;
}

/** Adds an instance of a prefab after its siblings, and returns the instance's root. */
export function addPrefabInstance(
  transaction: Transaction,
  prefabId: string,
  placement: { containerId: string; parentId?: string | null; position?: Vector3 },
): ElementRecord {
  const { containerId, parentId = null, position } = placement;
  function addChildren(template: ElementRecord, instance: ElementRecord): void {
    for (const childId of transaction.listChildIds(template.id)) {
      const child = transaction.getRecord('element', childId);
      addChildren(
        child,
        addInstanceElement(transaction, child, { containerId, parentId: instance.id }),
      );
    }
  }
  const templateRoot = getTemplateRoot(transaction, prefabId);
  const root = addInstanceElement(transaction, templateRoot, {
    containerId,
    parentId,
    prefabId,
    order: createLastChildOrder(transaction, parentId ?? containerId),
    transform: { ...templateRoot.transform, pos: position ?? templateRoot.transform.pos },
  });
  addChildren(templateRoot, root);
  return root;
}

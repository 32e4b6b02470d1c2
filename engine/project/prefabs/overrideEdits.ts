import { updateElement } from '../edits/elementEdits';
import type { ProjectReader, Transaction } from '../ProjectReader';
import type { ElementContent, ElementRecord } from '../records/element';
import type { ElementOverrides } from '../records/elementOverrides';
import { applyOverrides, diffElement } from '../records/elementOverrides';

/** Returns the values that an element has with no override. A root's name and position are its own. */
export function getInheritedContent(reader: ProjectReader, element: ElementRecord): ElementContent {
  const template = reader.findRecord('element', element.templateElementId);
  if (!template) return element;
  return element.prefabId
    ? applyOverrides(template, { name: element.name, transform: { pos: element.transform.pos } })
    : template;
}

export function getPrefabOverrides(
  reader: ProjectReader,
  element: ElementRecord,
): ElementOverrides {
  return diffElement(getInheritedContent(reader, element), element);
}

/** Moves an element's overrides into its prefab, so that they reach the other instances. */
export function applyOverridesToPrefab(transaction: Transaction, elementId: string): void {
  const element = transaction.getRecord('element', elementId);
  if (element.templateElementId)
    updateElement(transaction, element.templateElementId, getPrefabOverrides(transaction, element));
}

export function revertOverrides(transaction: Transaction, elementId: string): void {
  const element = transaction.getRecord('element', elementId);
  const content = applyOverrides(getInheritedContent(transaction, element), {});
  transaction.putRecord({ ...element, ...content } as ElementRecord);
}

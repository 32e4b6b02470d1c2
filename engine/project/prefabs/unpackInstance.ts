import { listDependentRecords } from '../edits/dependentRecords';
import type { IdMap } from '../edits/remapIds';
import { assignNewIds, remapIds } from '../edits/remapIds';
import { listSubtree } from '../elementTree';
import type { Transaction } from '../ProjectReader';
import type { ElementRecord } from '../records/element';
import { findInstanceRoot } from './instances';

/**
 * Turns an instance into ordinary elements that own copies of the template's joints, variables and
 * event blocks. Prefabs nested in it stay instances.
 */
export function unpackInstance(transaction: Transaction, instanceRootId: string): void {
  const { containerId } = transaction.getRecord('element', instanceRootId);
  const pairs = listSubtree(transaction, instanceRootId).flatMap((element) => {
    const template = transaction.findRecord('element', element.templateElementId);
    const isPart = template && findInstanceRoot(transaction, element)?.id === instanceRootId;
    return isPart ? [{ element, template }] : [];
  });
  const idMap: IdMap = new Map(pairs.map(({ element, template }) => [template.id, element.id]));
  // A variable of the instance shadows the template's variable of the same name.
  for (const { element, template } of pairs) {
    const ownVariables = transaction.listOwnedBy('variable', element.id);
    for (const { id, name } of transaction.listOwnedBy('variable', template.id)) {
      const ownVariable = ownVariables.find((variable) => variable.name === name);
      if (ownVariable) idMap.set(id, ownVariable.id);
    }
  }
  const elements = pairs.map(({ element }) => element);
  const templates = pairs.map(({ template }) => template);
  const sharedRecords = listDependentRecords(transaction, templates).filter(
    ({ id }) => !idMap.has(id),
  );
  assignNewIds(sharedRecords, idMap);

  for (const record of [...listDependentRecords(transaction, elements), ...sharedRecords]) {
    transaction.putRecord({ ...remapIds(record, idMap), containerId });
  }
  for (const { element, template } of pairs) {
    const { prefabId, templateElementId } = template;
    transaction.putRecord({
      ...remapIds(element, idMap),
      prefabId,
      templateElementId,
    } as ElementRecord);
  }
}

import { jointProperties } from '../../catalog/elements/joint';
import { getDefaultValues } from '../../catalog/propertyDeclarations';
import { createId } from '../primitives';
import type { Transaction } from '../ProjectReader';
import type { JointRecord } from '../records/joint';
import { updateElement } from './elementEdits';

/** Joins two elements. If they have no body, A gets a dynamic one and B a static one. */
export function addJoint(
  transaction: Transaction,
  {
    aId,
    bId,
    type,
    params,
  }: Pick<JointRecord, 'aId' | 'bId' | 'type'> & { params?: Partial<JointRecord['params']> },
): JointRecord {
  const { body, containerId } = transaction.getRecord('element', aId);
  if (!body) updateElement(transaction, aId, { body: { type: 'dynamic' } });
  if (!transaction.getRecord('element', bId).body)
    updateElement(transaction, bId, { body: { type: 'static' } });
  const joint: JointRecord = {
    recordType: 'joint',
    id: createId(),
    containerId,
    aId,
    bId,
    type,
    params: { ...getDefaultValues(jointProperties), ...params },
  };
  transaction.putRecord(joint);
  return joint;
}

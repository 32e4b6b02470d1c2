import { AppError } from '../../errors/AppError';
import { createId } from '../primitives';
import type { ProjectReader, Transaction } from '../ProjectReader';
import type { VariableRecord, VariableType, VariableValue } from '../records/variable';
import { VARIABLE_NAME_PATTERN } from '../records/variable';
import { renameCodeReferences } from './codeReferences';

const INITIAL_VALUES: Record<VariableType, VariableValue> = {
  number: 0,
  text: '',
  bool: false,
  list: [],
};

/** `ownerId` is a scene, an element, or null for the global scope. */
function parseVariableName(
  reader: ProjectReader,
  text: string,
  ownerId: string | null,
  ownId?: string,
): string {
  const name = text.trim();
  if (!VARIABLE_NAME_PATTERN.test(name)) throw new AppError('project.variableNameInvalid');
  const isTaken = reader
    .listOwnedBy('variable', ownerId)
    .some((variable) => variable.name === name && variable.id !== ownId);
  if (isTaken) throw new AppError('project.variableNameTaken', { name });
  return name;
}

/** `ownerId` is a scene, an element, or null for the global scope. */
export function addVariable(
  transaction: Transaction,
  {
    name,
    type,
    ownerId,
    initial = INITIAL_VALUES[type],
  }: Pick<VariableRecord, 'name' | 'type' | 'ownerId'> & { initial?: VariableValue },
): VariableRecord {
  const element = transaction.findRecord('element', ownerId);
  const variable: VariableRecord = {
    recordType: 'variable',
    id: createId(),
    scope: ownerId === null ? 'global' : element ? 'element' : 'scene',
    ownerId,
    containerId: element?.containerId ?? ownerId,
    name: parseVariableName(transaction, name, ownerId),
    type,
    initial,
  };
  transaction.putRecord(variable);
  return variable;
}

/**
 * Blocks and behaviors refer to a variable by id, so they follow. Code refers to it by name, and is
 * updated unless a variable in another scope has the old name too.
 */
export function renameVariable(transaction: Transaction, variableId: string, text: string): void {
  const variable = transaction.getRecord('variable', variableId);
  const name = parseVariableName(transaction, text, variable.ownerId, variableId);
  transaction.putRecord({ ...variable, name });
  const isAmbiguous = transaction
    .listRecords('variable')
    .some((other) => other.name === variable.name);
  if (!isAmbiguous) renameCodeReferences(transaction, 'variable', variable.name, name);
}

export function setVariableType(
  transaction: Transaction,
  variableId: string,
  type: VariableType,
): void {
  const variable = transaction.getRecord('variable', variableId);
  if (variable.type !== type)
    transaction.putRecord({ ...variable, type, initial: INITIAL_VALUES[type] });
}

export function setInitialValue(
  transaction: Transaction,
  variableId: string,
  initial: VariableValue,
): void {
  transaction.putRecord({ ...transaction.getRecord('variable', variableId), initial });
}

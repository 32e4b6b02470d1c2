import type { Orientation } from '../primitives';
import type { Transaction } from '../ProjectReader';
import type { InputAction, ProjectRecord } from '../records/project';
import { updateElement } from './elementEdits';
import { parseName } from './recordNames';
import { renameNamedReferences } from './renameNamedReferences';

export function updateProject(transaction: Transaction, fields: Partial<ProjectRecord>): void {
  transaction.putRecord({ ...transaction.getProject(), ...fields });
}

/** Also turns the design resolution to match. */
export function setOrientation(transaction: Transaction, orientation: Orientation): void {
  const { width, height } = transaction.getProject().designResolution;
  const isTurned = (orientation === 'portrait') === width > height;
  updateProject(transaction, {
    orientation,
    designResolution: isTurned ? { width: height, height: width } : { width, height },
  });
}

export function addTag(transaction: Transaction, name: string): void {
  const { tags } = transaction.getProject();
  updateProject(transaction, { tags: [...tags, parseName(name, tags)] });
}

export function renameTag(transaction: Transaction, oldName: string, name: string): void {
  const { tags } = transaction.getProject();
  const newName = parseName(
    name,
    tags.filter((tag) => tag !== oldName),
  );
  updateProject(transaction, { tags: tags.map((tag) => (tag === oldName ? newName : tag)) });
  renameNamedReferences(transaction, { type: 'tag', oldName, newName });
}

/** Also removes the tag from every element. */
export function removeTag(transaction: Transaction, name: string): void {
  updateProject(transaction, { tags: transaction.getProject().tags.filter((tag) => tag !== name) });
  for (const { id, tags } of transaction.listRecords('element')) {
    if (tags.includes(name))
      updateElement(transaction, id, { tags: tags.filter((tag) => tag !== name) });
  }
}

export function addInputAction(
  transaction: Transaction,
  type: InputAction['type'],
  text: string,
): void {
  const { inputActions } = transaction.getProject();
  const name = parseName(
    text,
    inputActions.map((action) => action.name),
  );
  const action: InputAction =
    type === 'button'
      ? { type, name, keys: [], gamepadButtons: [] }
      : {
          type,
          name,
          keys: { left: [], right: [], up: [], down: [] },
          gamepadStick: null,
          usesTilt: false,
        };
  updateProject(transaction, { inputActions: [...inputActions, action] });
}

/** An `action` of null removes the input action. */
export function replaceInputAction(
  transaction: Transaction,
  name: string,
  action: InputAction | null,
): void {
  const inputActions = transaction
    .getProject()
    .inputActions.flatMap((other) => (other.name === name ? (action ?? []) : other));
  updateProject(transaction, { inputActions });
}

export function renameInputAction(
  transaction: Transaction,
  action: InputAction,
  name: string,
): void {
  const otherNames = transaction
    .getProject()
    .inputActions.map((other) => other.name)
    .filter((otherName) => otherName !== action.name);
  const newName = parseName(name, otherNames);
  replaceInputAction(transaction, action.name, { ...action, name: newName });
  renameNamedReferences(transaction, { type: 'inputAction', oldName: action.name, newName });
}

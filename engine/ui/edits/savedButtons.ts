import type { BoxStyle } from '../../catalog/elements/boxStyle';
import { updateElement } from '../../project/edits/elementEdits';
import { createUniqueName } from '../../project/edits/recordNames';
import { getTemplateRoot } from '../../project/prefabs/instances';
import { listPrefabNames, makePrefab, renamePrefab } from '../../project/prefabs/prefabEdits';
import { createId } from '../../project/primitives';
import type { ProjectReader, Transaction } from '../../project/ProjectReader';
import { deriveButtonStyle } from '../themes/buttonStyles';
import { getTheme } from '../themes/projectTheme';
import { ThemeStyles } from '../themes/ThemeStyles';
import type { WidgetRecord } from './widgetEdits';
import { addWidget } from './widgetEdits';

// A saved button is a prefab whose root is a button with its own `buttonStyle`. Its instances
// follow later changes of the design, and each can have its own size, label and action.

/** Lists the root of each prefab that is a widget. A root's `containerId` is its prefab's id. */
export function listWidgetPrefabRoots(reader: ProjectReader): WidgetRecord[] {
  return reader
    .listRecords('prefab')
    .map(({ id }) => getTemplateRoot(reader, id))
    .filter((root) => root.kind === 'ui')
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function isSavedButton({ props }: WidgetRecord): boolean {
  return props.widget === 'button' && props.buttonStyle !== null;
}

/** Returns the id of the new prefab. */
export function addSavedButton(
  transaction: Transaction,
  name: string,
  text: string,
  normal: BoxStyle,
): string {
  const prefab = {
    recordType: 'prefab' as const,
    id: createId(),
    name: createUniqueName(name, listPrefabNames(transaction)),
  };
  transaction.putRecord(prefab);
  addWidget(transaction, prefab.id, {
    name: prefab.name,
    props: { widget: 'button', text, buttonStyle: deriveButtonStyle(normal) },
  });
  return prefab.id;
}

export function renameSavedButton(transaction: Transaction, prefabId: string, name: string): void {
  renamePrefab(transaction, prefabId, name);
  updateElement(transaction, getTemplateRoot(transaction, prefabId).id, {
    name: transaction.getRecord('prefab', prefabId).name,
  });
}

/** Makes a scene's button the first instance of a saved button that looks as it does. Returns the prefab's id. */
export function convertToSavedButton(transaction: Transaction, button: WidgetRecord): string {
  const prefabId = button.prefabId ?? makePrefab(transaction, button.id).id;
  const root = getTemplateRoot(transaction, prefabId) as WidgetRecord;
  const themeBox = new ThemeStyles(transaction, getTheme(transaction)).getButtonBox(
    button.props,
    'normal',
  );
  if (!isSavedButton(root))
    updateElement(transaction, root.id, { props: { buttonStyle: deriveButtonStyle(themeBox) } });
  return prefabId;
}

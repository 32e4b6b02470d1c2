import type { BoxStyle } from '../../catalog/elements/boxStyle';
import { updateProject } from '../../project/edits/settingsEdits';
import { deriveId } from '../../project/primitives';
import type { Transaction } from '../../project/ProjectReader';
import type { Theme, ThemeKey, ThemeSurface } from '../../project/records/interfaceStyles';
import { findEditedTheme, getTheme } from '../themes/projectTheme';

export function selectTheme(transaction: Transaction, themeKey: ThemeKey): void {
  updateProject(transaction, { themeKey });
}

function updateTheme(transaction: Transaction, fields: Partial<Theme>): void {
  const key = transaction.getProject().themeKey;
  // A derived id makes two Git branches that edit the same theme edit the same record.
  transaction.putRecord({
    recordType: 'uiTheme',
    id: deriveId(`uiTheme ${key}`),
    key,
    ...getTheme(transaction),
    ...fields,
  });
}

/** Edits the selected theme. */
export function updateThemeText(transaction: Transaction, values: Partial<Theme['text']>): void {
  updateTheme(transaction, { text: { ...getTheme(transaction).text, ...values } });
}

/** Edits the selected theme. */
export function updateThemeSurface(
  transaction: Transaction,
  surface: ThemeSurface,
  values: Partial<BoxStyle>,
): void {
  const { surfaces } = getTheme(transaction);
  updateTheme(transaction, {
    surfaces: { ...surfaces, [surface]: { ...surfaces[surface], ...values } },
  });
}

/** Discards the edits of the selected theme. */
export function resetTheme(transaction: Transaction): void {
  const editedTheme = findEditedTheme(transaction, transaction.getProject().themeKey);
  if (editedTheme) transaction.removeRecord(editedTheme.id);
}

import type { ProjectReader } from '../../project/ProjectReader';
import type { Theme, ThemeKey, UiThemeRecord } from '../../project/records/interfaceStyles';
import { BUILT_IN_THEMES } from './builtInThemes';

export function findEditedTheme(reader: ProjectReader, key: ThemeKey): UiThemeRecord | undefined {
  return reader.listRecords('uiTheme').find((theme) => theme.key === key);
}

/** Returns the project's edited copy of the theme, or else the built-in one. */
export function getTheme(reader: ProjectReader, key = reader.getProject().themeKey): Theme {
  return findEditedTheme(reader, key) ?? BUILT_IN_THEMES[key];
}

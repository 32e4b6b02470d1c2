import type { ThemeKey } from '@glowsmith/engine/project/records/interfaceStyles';
import { getTheme } from '@glowsmith/engine/ui/themes/projectTheme';
import { ThemeStyles } from '@glowsmith/engine/ui/themes/ThemeStyles';
import { useMemo } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useProjectSelector } from '~/hooks/useProjectSelector';

/** Returns the styles of a theme, by default the selected one. They keep their identity until it changes. */
export function useThemeStyles(themeKey?: ThemeKey): ThemeStyles {
  const { store } = useProjectSession();
  const theme = useProjectSelector((reader) => getTheme(reader, themeKey));
  return useMemo(() => new ThemeStyles(store, theme), [store, theme]);
}

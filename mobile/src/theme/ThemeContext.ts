import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from './theme';
import { THEMES } from './theme';

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const darkStyles = StyleSheet.create<Styles>(defineStyles(THEMES.dark));
  const lightStyles = StyleSheet.create<Styles>(defineStyles(THEMES.light));
  return function useThemedStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

import type { EditorAppearance } from '@glowsmith/engine/codeEditor/codeEditorProtocol';
import { useMemo } from 'react';

import { useLanguage } from '~/contexts/SettingsContext';
import { usePreference } from '~/hooks/usePreference';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';
import { getSyntaxColors } from '~/theme/syntaxColors';
import { useTheme } from '~/theme/ThemeContext';

import { CODE_SETTINGS_PREFERENCE } from './codeSettings';

export function useEditorAppearance(): EditorAppearance {
  const theme = useTheme();
  const language = useLanguage();
  const accessibilityLabel = useTranslator(codeMessages)('codeEditor');
  const [settings] = usePreference(CODE_SETTINGS_PREFERENCE);
  return useMemo(() => {
    const { colors, isDark } = theme;
    const syntaxColors = getSyntaxColors(theme);
    return {
      ...settings,
      language,
      accessibilityLabel,
      isDark,
      colors: {
        ...colors,
        activeLine: isDark ? colors.sheet : colors.card,
        background: isDark ? colors.background : colors.sheet,
        selection: `${colors.accent}40`,
        searchMatch: `${colors.warning}33`,
        shadow: colors.scrim,
        syntaxComment: syntaxColors.comment,
        syntaxText: syntaxColors.text,
        syntaxNumber: syntaxColors.number,
        syntaxKeyword: syntaxColors.keyword,
        syntaxCall: syntaxColors.call,
        syntaxType: syntaxColors.type,
      },
    };
  }, [theme, language, accessibilityLabel, settings]);
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { editorShellMessages } from '~/locales/editorShell';
import { createThemedStyles } from '~/theme/ThemeContext';
import { WORDMARK_FONT } from '~/theme/typography';
import { StoreButton } from '~/views/store/StoreButton';

export function HomeHeader(): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(editorShellMessages);
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <AppText role="heading" color="accent" maxFontSizeMultiplier={1.1} style={styles.wordmark}>
        GLOWSMITH
      </AppText>
      <View style={styles.buttons}>
        <StoreButton />
        <IconButton
          icon="settings"
          accessibilityLabel={translate('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  header: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: 4,
    paddingEnd: 8,
  },
  // The padding keeps Android from clipping the shadow.
  wordmark: {
    padding: 12,
    fontFamily: WORDMARK_FONT,
    fontSize: 22,
    lineHeight: 30,
    letterSpacing: 2,
    textShadowRadius: 12,
    textShadowOffset: { width: 0, height: 0 },
    textShadowColor: isDark ? `${colors.accent}99` : 'transparent',
  },
  buttons: { flexDirection: 'row', gap: 4 },
}));

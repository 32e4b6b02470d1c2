import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '~/atoms/IconButton';
import { Touchable } from '~/atoms/Touchable';
import { useCompileProblems } from '~/hooks/useCompileProblems';
import { useTranslator } from '~/hooks/useTranslator';
import { playMessages } from '~/locales/play';
import { useTheme } from '~/theme/ThemeContext';

import { CountBadge } from './CountBadge';
import { usePlayTest } from './PlayTestContext';
import { usePlayActions } from './usePlayActions';

/** Plays the open scene, and a long press offers the whole game. While errors disable it, a tap explains them. */
export function PlayButton(): ReactElement {
  const translate = useTranslator(playMessages);
  const { playScene, showPlayMenu, explainErrors } = usePlayActions();
  const errorCount = useCompileProblems().filter(({ severity }) => severity === 'error').length;
  const isCompiling = useStore(usePlayTest().store, (state) => state.isCompiling);
  const { colors } = useTheme();
  return (
    <View>
      <IconButton
        icon="play"
        variant="glow"
        accessibilityLabel={translate('play')}
        isDisabled={errorCount > 0 || isCompiling}
        onPress={playScene}
        onLongPress={showPlayMenu}
      />
      {isCompiling && (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
      {errorCount > 0 && (
        <Touchable
          accessibilityLabel={translate('errorCount', { total: errorCount })}
          onPress={explainErrors}
          style={StyleSheet.absoluteFill}
        >
          <CountBadge count={errorCount} color="error" />
        </Touchable>
      )}
    </View>
  );
}

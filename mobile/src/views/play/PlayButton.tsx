import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { Touchable } from '~/atoms/Touchable';
import { useCompileProblems } from '~/hooks/useCompileProblems';
import { useTranslator } from '~/hooks/useTranslator';
import { playMessages } from '~/locales/play';

import { CountBadge } from './CountBadge';
import { usePlayActions } from './usePlayActions';

/** Plays the open scene, and a long press offers the whole game. While errors disable it, a tap explains them. */
export function PlayButton(): ReactElement {
  const translate = useTranslator(playMessages);
  const { playScene, showPlayMenu, explainErrors } = usePlayActions();
  const errorCount = useCompileProblems().filter(({ severity }) => severity === 'error').length;
  return (
    <View>
      <IconButton
        icon="play"
        variant="glow"
        accessibilityLabel={translate('play')}
        isDisabled={errorCount > 0}
        onPress={playScene}
        onLongPress={showPlayMenu}
      />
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

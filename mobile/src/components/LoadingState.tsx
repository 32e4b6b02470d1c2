import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '~/atoms/AppText';
import { CircuitTraces } from '~/atoms/CircuitTraces';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { useLoadingOpacity } from '~/theme/motion';
import { useTheme } from '~/theme/ThemeContext';

interface LoadingStateProps {
  message?: string;
  /** Shows the spinner alone, for a card or a small preview. */
  isInline?: boolean;
}

/** Takes its space at once, and fades in only if the load lasts, so that a short one shows no flash. */
export function LoadingState({ message, isInline }: LoadingStateProps): ReactElement {
  const translate = useTranslator(commonMessages);
  const { colors } = useTheme();
  const opacity = useLoadingOpacity();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-busy style={[styles.state, fadeStyle]}>
      {isInline ? (
        <ActivityIndicator aria-label={translate('loading')} color={colors.accent} />
      ) : (
        <>
          <View style={styles.illustration}>
            <CircuitTraces pattern="radial" />
            <ActivityIndicator size="large" color={colors.accent} />
          </View>
          <AppText color="mutedText" align="center">
            {message ?? translate('loading')}
          </AppText>
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16 },
  illustration: { width: 280, height: 120, alignItems: 'center', justifyContent: 'center' },
});

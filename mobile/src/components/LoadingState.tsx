import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { CircuitTraces } from '~/atoms/CircuitTraces';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { useTheme } from '~/theme/ThemeContext';

interface LoadingStateProps {
  message?: string;
  /** Shows the spinner alone, for a card or a small preview. */
  isInline?: boolean;
}

export function LoadingState({ message, isInline }: LoadingStateProps): ReactElement {
  const translate = useTranslator(commonMessages);
  const { colors } = useTheme();
  if (isInline)
    return (
      <ActivityIndicator
        aria-label={translate('loading')}
        color={colors.accent}
        style={styles.state}
      />
    );
  return (
    <View aria-busy style={styles.state}>
      <View style={styles.illustration}>
        <CircuitTraces pattern="radial" />
        <ActivityIndicator size="large" color={colors.accent} />
      </View>
      <AppText color="mutedText" align="center">
        {message ?? translate('loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16 },
  illustration: { width: 280, height: 120, alignItems: 'center', justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { CircuitTraces } from '~/atoms/CircuitTraces';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { useTheme } from '~/theme/ThemeContext';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const translate = useTranslator(commonMessages);
  const { colors } = useTheme();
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

import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { ProgressBar } from '~/atoms/ProgressBar';
import { EmptyState } from '~/components/EmptyState';
import { LoadingState } from '~/components/LoadingState';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { playMessages } from '~/locales/play';
import { createThemedStyles } from '~/theme/ThemeContext';

import { usePlayTest, usePlayTestState } from './PlayTestContext';
import { usePlayActions } from './usePlayActions';

/** Covers the game while it starts, and after it has failed. */
export function PlayStatusCover(): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslator(playMessages);
  const getErrorText = useErrorText();
  const playTest = usePlayTest();
  const { restartGame } = usePlayActions();
  const phase = usePlayTestState((state) => state.phase);
  const progress = usePlayTestState((state) => state.progress);
  const error = usePlayTestState((state) => state.error);
  if (phase === 'running') return null;
  return (
    <ScrollView style={styles.cover} contentContainerStyle={styles.content}>
      {phase === 'failed' ? (
        <EmptyState
          icon="monitor-x"
          tone="error"
          title={translate('failedTitle')}
          message={getErrorText(error)}
        >
          <View style={styles.actions}>
            <Button
              variant="filled"
              icon="rotate-ccw"
              label={translate('restart')}
              onPress={restartGame}
            />
            <Button label={translate('backToEditor')} onPress={() => playTest.stopGame()} />
          </View>
        </EmptyState>
      ) : (
        <View>
          <LoadingState message={translate('starting')} />
          <View style={styles.progress}>
            {progress !== null && (
              <ProgressBar accessibilityLabel={translate('starting')} progress={progress} />
            )}
          </View>
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: 48 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    marginTop: 8,
  },
  progress: { alignSelf: 'center', width: 200, height: 6 },
}));

import { unitMessages } from '@glowsmith/engine/locales/catalog/units';
import type { SoundDocument } from '@glowsmith/engine/tools/sound/soundDocument';
import { mutateSound, renderSound } from '@glowsmith/engine/tools/sound/soundTool';
import type { ToolSession } from '@glowsmith/engine/tools/ToolSession';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { IconButton } from '~/atoms/IconButton';
import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';
import { useTranslator } from '~/hooks/useTranslator';
import { soundMakerMessages } from '~/locales/soundMaker';
import { useTheme } from '~/theme/ThemeContext';
import { MeasuredView } from '~/views/files/previews/MeasuredView';
import { PreviewFrame } from '~/views/files/previews/PreviewFrame';
import { Waveform } from '~/views/files/previews/Waveform';

import { useSoundPreview } from './useSoundPreview';

const MESSAGES = { ...unitMessages, ...soundMakerMessages };

export function SoundStage({ session }: { session: ToolSession<SoundDocument> }): ReactElement {
  const { history, environment } = session;
  const translate = useTranslator(MESSAGES);
  const { colors } = useTheme();
  const { positionSeconds, playSound } = useSoundPreview(session);
  // Synthesis is too slow for each step of a slide, so the waveform follows when the finger lifts.
  const document = useStore(history.state, ({ committedDocument }) => committedDocument);
  const {
    data: sound,
    error,
    refetch,
  } = useQuery({
    queryKey: ['renderedSound', document],
    queryFn: () => renderSound(document, environment.encoder),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  return (
    <PreviewFrame style={styles.frame}>
      <MeasuredView>
        {(size) => {
          if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
          if (!sound) return <LoadingState isInline />;
          return (
            <Waveform
              {...size}
              peaks={sound.peaks}
              color={colors.accent}
              playedColor={colors.warning}
              progress={positionSeconds / sound.durationSeconds}
            />
          );
        }}
      </MeasuredView>
      <View style={styles.controls}>
        <IconButton
          icon="play"
          variant="glow"
          accessibilityLabel={translate('play')}
          onPress={playSound}
        />
        <AppText variant="mono" color="mutedText" style={styles.duration}>
          {sound && `${sound.durationSeconds.toFixed(2)} ${translate('seconds')}`}
        </AppText>
        <Button
          icon="dna"
          label={translate('mutate')}
          onPress={() => history.setDocument(mutateSound(history.document))}
        />
      </View>
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: 12, margin: 12, marginTop: 4, padding: 14 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  duration: { flex: 1 },
});

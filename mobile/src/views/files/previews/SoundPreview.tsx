import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { useErrorText } from '~/hooks/useErrorText';
import { useTheme } from '~/theme/ThemeContext';

import { formatClockTime } from '../assetLabels';
import { MeasuredView } from './MeasuredView';
import { SoundButton } from './SoundButton';
import { useSoundPlayback } from './useSoundPlayback';
import { useWaveform } from './useWaveform';
import { Waveform } from './Waveform';

const MAX_WAVEFORM_HEIGHT = 140;

export function SoundPreview({ sound }: { sound: AssetOfType<'sound'> }): ReactElement {
  const getErrorText = useErrorText();
  const { colors } = useTheme();
  const { data: peaks, error } = useWaveform(sound);
  const playback = useSoundPlayback();
  const { playingSound, positionSeconds } = playback;
  return (
    <DirectionView direction="ltr" style={styles.preview}>
      <MeasuredView>
        {({ width, height }) => {
          if (error)
            return (
              <AppText color="mutedText" align="center">
                {getErrorText(error)}
              </AppText>
            );
          if (!peaks) return <ActivityIndicator color={colors.accent} />;
          return (
            <Waveform
              peaks={peaks}
              width={width}
              height={Math.min(height, MAX_WAVEFORM_HEIGHT)}
              color={colors.outline}
              playedColor={colors.accent}
              progress={playingSound ? positionSeconds / (sound.durationSeconds || 1) : 1}
            />
          );
        }}
      </MeasuredView>
      <View style={styles.controls}>
        <AppText variant="mono" color="mutedText">
          {formatClockTime(positionSeconds)}
        </AppText>
        <SoundButton variant="filled" sound={sound} playback={playback} />
        <AppText variant="mono" color="mutedText">
          {formatClockTime(sound.durationSeconds)}
        </AppText>
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, gap: 12, padding: 16 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

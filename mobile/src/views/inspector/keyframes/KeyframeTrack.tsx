import type { Keyframe } from '@glowsmith/engine/project/edits/keyframeEdits';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { Icon } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { Touchable } from '~/atoms/Touchable';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';
import { MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

interface KeyframeTrackProps {
  label: string;
  keyframes: readonly Keyframe[];
  duration: number;
  time: number;
  onSeek(time: number): void;
  /** Adds a keyframe at `time`, or removes the one that is there. */
  onToggleKeyframe(): void;
}

export function KeyframeTrack({
  label,
  keyframes,
  duration,
  time,
  onSeek,
  onToggleKeyframe,
}: KeyframeTrackProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(inspectorMessages);
  const hasKeyframe = keyframes.some((keyframe) => keyframe.time === time);
  const getPosition = (seconds: number): { left: `${number}%` } => ({
    left: `${(seconds / duration) * 100}%`,
  });
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="mutedText" style={styles.label}>
        {label}
      </AppText>
      <DirectionView direction="ltr" style={styles.lane}>
        <View style={styles.timeline}>
          <View style={styles.baseline} />
          <View style={[styles.playhead, getPosition(time)]} />
          {keyframes.map((keyframe) => (
            <Touchable
              key={keyframe.time}
              accessibilityLabel={translate('keyframeAt', { name: label, time: keyframe.time })}
              onPress={() => onSeek(keyframe.time)}
              style={[styles.keyframe, getPosition(keyframe.time)]}
            >
              <Icon
                name="diamond"
                size={14}
                isFilled
                color={keyframe.time === time ? 'accent' : 'warning'}
              />
            </Touchable>
          ))}
        </View>
      </DirectionView>
      <IconButton
        icon={hasKeyframe ? 'diamond-minus' : 'diamond-plus'}
        color={hasKeyframe ? 'accent' : 'mutedText'}
        accessibilityLabel={translate(hasKeyframe ? 'removeKeyframe' : 'addKeyframe', {
          name: label,
        })}
        onPress={onToggleKeyframe}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { width: '30%', marginEnd: 4 },
  lane: {
    flex: 1,
    paddingHorizontal: 14,
    borderRadius: RADII.small,
    backgroundColor: colors.field,
  },
  timeline: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  baseline: { height: 1, backgroundColor: colors.border },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.accent,
  },
  keyframe: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

import type { KeyframeClip } from '@glowsmith/engine/catalog/elements/animation';
import { EASINGS } from '@glowsmith/engine/catalog/elements/sharedProperties';
import { spriteProperties } from '@glowsmith/engine/catalog/elements/sprite';
import { transformProperties } from '@glowsmith/engine/catalog/elements/transform';
import type { Keyframe, TrackName } from '@glowsmith/engine/project/edits/keyframeEdits';
import {
  getAnimatableValues,
  getMinimumDuration,
  KEYFRAME_TIME_STEP,
  listKeyframes,
  putKeyframe,
  removeKeyframe,
  snapKeyframeTime,
} from '@glowsmith/engine/project/edits/keyframeEdits';
import { sampleKeyframeClip } from '@glowsmith/engine/runtime/animation/keyframeSampling';
import type { ReactElement } from 'react';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { IconButton } from '~/atoms/IconButton';
import { Slider } from '~/atoms/Slider';
import { NumberField } from '~/components/numbers/NumberField';
import { OptionRow } from '~/components/properties/OptionRow';
import { PropertyList } from '~/components/properties/PropertyList';
import { PropertyRow } from '~/components/properties/PropertyRow';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useGestureCallbacks } from '~/hooks/useGestureCallbacks';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';

import { KeyframeTrack } from './KeyframeTrack';
import { useClipPreview } from './useClipPreview';

const MAX_DURATION_SECONDS = 600;
const TRACK_DECLARATIONS = {
  ...transformProperties.properties,
  opacity: spriteProperties.properties.opacity,
  tint: spriteProperties.properties.tint,
};

interface KeyframeEditorProps {
  elementId: string;
  clip: KeyframeClip;
  onChange(clip: KeyframeClip): void;
}

/** A timeline for each animatable value. The keyframes under the playhead show their fields. */
export function KeyframeEditor({ elementId, clip, onChange }: KeyframeEditorProps): ReactElement {
  const { store } = useProjectSession();
  const translate = useTranslator(inspectorMessages);
  const labels = useCatalogLabels();
  const gestureCallbacks = useGestureCallbacks();
  const { time, isPosed, isPlaying, seekTo, togglePlayback } = useClipPreview(elementId, clip);
  const readOwnValues = (): ReturnType<typeof getAnimatableValues> =>
    getAnimatableValues(store.getRecord('element', elementId));
  const easingOptions = EASINGS.map((value) => ({
    value,
    label: labels.getOptionLabel('keyframe', value),
  }));

  /** A new keyframe takes the value that the canvas shows. */
  function addKeyframe(trackName: TrackName): void {
    const value =
      (isPosed ? sampleKeyframeClip(clip, time)[trackName] : undefined) ??
      readOwnValues()[trackName];
    if (value !== undefined)
      onChange(
        putKeyframe(clip, trackName, { time: snapKeyframeTime(time), value, easing: 'easeInOut' }),
      );
  }

  function renderTrack(trackName: TrackName): ReactElement {
    const keyframes = listKeyframes(clip, trackName);
    const keyframe = isPlaying ? undefined : keyframes.find((candidate) => candidate.time === time);
    const updateKeyframe = (updated: Keyframe): void => {
      onChange(putKeyframe(clip, trackName, updated));
      seekTo(updated.time);
    };
    return (
      <Fragment key={trackName}>
        <KeyframeTrack
          label={labels.getPropertyLabel('keyframe', trackName)}
          keyframes={keyframes}
          duration={clip.duration}
          time={time}
          onSeek={seekTo}
          onToggleKeyframe={() =>
            keyframe ? onChange(removeKeyframe(clip, trackName, time)) : addKeyframe(trackName)
          }
        />
        {keyframe && (
          <>
            <PropertyList
              propertySet={{
                key: 'keyframe',
                icon: 'diamond',
                properties: { [trackName]: TRACK_DECLARATIONS[trackName] },
              }}
              dimension={store.getProject().dimension}
              valueSets={[{ [trackName]: keyframe.value }]}
              gestureCallbacks={gestureCallbacks}
              onChange={(_, update) =>
                updateKeyframe({ ...keyframe, value: update(keyframe.value) as Keyframe['value'] })
              }
            />
            <OptionRow
              label={translate('easing')}
              options={easingOptions}
              value={keyframe.easing}
              onChange={(easing) => updateKeyframe({ ...keyframe, easing })}
            />
          </>
        )}
      </Fragment>
    );
  }

  return (
    <>
      <AppText variant="caption" color="mutedText">
        {translate('keyframeHint')}
      </AppText>
      <DirectionView direction="ltr" style={styles.transport}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          variant="outline"
          accessibilityLabel={translate(isPlaying ? 'pausePreview' : 'playPreview')}
          onPress={togglePlayback}
        />
        <Slider
          accessibilityLabel={translate('time')}
          value={time}
          min={0}
          max={clip.duration}
          step={KEYFRAME_TIME_STEP}
          onChange={seekTo}
          style={styles.slider}
        />
        <NumberField
          label={translate('time')}
          value={snapKeyframeTime(time)}
          min={0}
          max={clip.duration}
          step={KEYFRAME_TIME_STEP}
          onChange={seekTo}
        />
      </DirectionView>
      <View style={styles.tracks}>
        {(Object.keys(readOwnValues()) as TrackName[]).map(renderTrack)}
      </View>
      <PropertyRow label={translate('duration')}>
        <NumberField
          {...gestureCallbacks}
          label={translate('duration')}
          value={clip.duration}
          min={getMinimumDuration(clip)}
          max={MAX_DURATION_SECONDS}
          onChange={(duration) => onChange({ ...clip, duration: snapKeyframeTime(duration) })}
        />
      </PropertyRow>
    </>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  slider: { flex: 1 },
  tracks: { gap: 4 },
});

import type { KeyframeClip } from '../../catalog/elements/animation';
import type { Easing } from '../../catalog/elements/sharedProperties';
import type { Vector3 } from '../primitives';
import type { ElementRecord } from '../records/element';

export type TrackName = keyof KeyframeClip['tracks'];

export interface Keyframe {
  time: number;
  value: Vector3 | number | string;
  easing: Easing;
}

/** Keyframes and the playhead snap to this interval, in seconds. */
export const KEYFRAME_TIME_STEP = 0.05;

export function snapKeyframeTime(time: number): number {
  return Number((Math.round(time / KEYFRAME_TIME_STEP) * KEYFRAME_TIME_STEP).toFixed(2));
}

/** Returns the element's own value for each track that its kind can animate. */
export function getAnimatableValues(
  element: ElementRecord,
): Partial<Record<TrackName, Keyframe['value']>> {
  const { props } = element;
  return {
    ...element.transform,
    ...('tint' in props && { opacity: props.opacity, tint: props.tint }),
  };
}

export function listKeyframes(clip: KeyframeClip, trackName: TrackName): readonly Keyframe[] {
  return clip.tracks[trackName] ?? [];
}

function replaceTrack(
  clip: KeyframeClip,
  trackName: TrackName,
  keyframes: Keyframe[],
): KeyframeClip {
  const { [trackName]: _replacedTrack, ...otherTracks } = clip.tracks;
  return {
    ...clip,
    tracks: keyframes.length > 0 ? { ...otherTracks, [trackName]: keyframes } : otherTracks,
  };
}

export function removeKeyframe(
  clip: KeyframeClip,
  trackName: TrackName,
  time: number,
): KeyframeClip {
  return replaceTrack(
    clip,
    trackName,
    listKeyframes(clip, trackName).filter((keyframe) => keyframe.time !== time),
  );
}

/** Adds a keyframe, or replaces the one at the same time. */
export function putKeyframe(
  clip: KeyframeClip,
  trackName: TrackName,
  keyframe: Keyframe,
): KeyframeClip {
  const otherKeyframes = listKeyframes(clip, trackName).filter(
    ({ time }) => time !== keyframe.time,
  );
  return replaceTrack(
    clip,
    trackName,
    [...otherKeyframes, keyframe].sort((first, second) => first.time - second.time),
  );
}

/** The shortest duration that leaves no keyframe past the end. */
export function getMinimumDuration(clip: KeyframeClip): number {
  return Math.max(
    KEYFRAME_TIME_STEP,
    ...Object.values(clip.tracks).map((keyframes) => keyframes.at(-1)?.time ?? 0),
  );
}

import type { KeyframeClip } from '../../catalog/elements/animation';
import type { Easing } from '../../catalog/elements/sharedProperties';
import { parseColor } from '../../math/color';
import type { Vector3 } from '../../project/primitives';
import { getColorText } from '../colorTexts';
import { clamp, createVector, interpolate, interpolateVectors } from '../vectorMath';
import { applyEasing } from './easing';

/** The values of a keyframe clip at one time. A value is undefined if the clip has no keys for it. */
export interface KeyframePose {
  pos?: Vector3;
  rot?: Vector3;
  scale?: Vector3;
  opacity?: number;
  tint?: string;
}

type Track<Value> = readonly { time: number; value: Value; easing: Easing }[] | undefined;
type Mixer<Value> = (
  start: Value,
  end: Value,
  fraction: number,
  reused: Value | undefined,
) => Value;

const startColor = parseColor('#000000');
const endColor = parseColor('#000000');

export function interpolateColors(start: string, end: string, fraction: number): string {
  parseColor(start, startColor);
  parseColor(end, endColor);
  startColor.r = interpolate(startColor.r, endColor.r, fraction);
  startColor.g = interpolate(startColor.g, endColor.g, fraction);
  startColor.b = interpolate(startColor.b, endColor.b, fraction);
  startColor.a = interpolate(startColor.a, endColor.a, fraction);
  return getColorText(startColor);
}

const mixVectors: Mixer<Vector3> = (start, end, fraction, reused) =>
  interpolateVectors(reused ?? createVector(), start, end, fraction);
const mixOpacities: Mixer<number> = (start, end, fraction) =>
  clamp(interpolate(start, end, fraction), 0, 1);

function sampleTrack<Value>(
  track: Track<Value>,
  time: number,
  mix: Mixer<Value>,
  reused: Value | undefined,
): Value | undefined {
  if (!track?.length) return undefined;
  let index = 0;
  while (index + 1 < track.length && track[index + 1].time <= time) index += 1;
  const start = track[index];
  const end = track[index + 1] ?? start;
  const progress = end.time > start.time ? (time - start.time) / (end.time - start.time) : 0;
  return mix(start.value, end.value, applyEasing(start.easing, progress), reused);
}

/** Writes and returns `pose`, reusing its vectors. Outside a track's keys, the nearest key applies. */
export function sampleKeyframeClip(
  { tracks }: KeyframeClip,
  time: number,
  pose: KeyframePose = {},
): KeyframePose {
  pose.pos = sampleTrack(tracks.pos, time, mixVectors, pose.pos);
  pose.rot = sampleTrack(tracks.rot, time, mixVectors, pose.rot);
  pose.scale = sampleTrack(tracks.scale, time, mixVectors, pose.scale);
  pose.opacity = sampleTrack(tracks.opacity, time, mixOpacities, pose.opacity);
  pose.tint = sampleTrack(tracks.tint, time, interpolateColors, pose.tint);
  return pose;
}

/** Changes `pose` into the mix that is `weight` of the way from `startPose` to it. */
export function blendPoses(
  startPose: Required<KeyframePose>,
  pose: KeyframePose,
  weight: number,
): void {
  if (pose.pos) mixVectors(startPose.pos, pose.pos, weight, pose.pos);
  if (pose.rot) mixVectors(startPose.rot, pose.rot, weight, pose.rot);
  if (pose.scale) mixVectors(startPose.scale, pose.scale, weight, pose.scale);
  if (pose.opacity !== undefined)
    pose.opacity = interpolate(startPose.opacity, pose.opacity, weight);
  if (pose.tint) pose.tint = interpolateColors(startPose.tint, pose.tint, weight);
}

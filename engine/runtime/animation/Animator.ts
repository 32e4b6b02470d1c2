import type { KeyframeClip } from '../../catalog/elements/animation';
import type { ElementAnimation } from '../../project/records/element';
import { DEFAULT_ANIMATION } from '../../project/records/element';
import { TIME_TOLERANCE } from '../limits';
import { createVector } from '../vectorMath';
import type { Entity } from '../world/Entity';
import { getSubtreeProp, setSubtreeProp } from '../world/EntityTree';
import type { Clip } from './clips';
import { getSheetFrame } from './clips';
import type { LoopMode } from './easing';
import { getLoopTime } from './easing';
import type { KeyframePose } from './keyframeSampling';
import { blendPoses, sampleKeyframeClip } from './keyframeSampling';

/** What a renderer poses a model from. An empty name means no clip. */
export interface ModelPose {
  clipName: string;
  timeSeconds: number;
  previousClipName: string;
  previousTimeSeconds: number;
  /** The share of `clipName`, from 0 to 1. */
  blendWeight: number;
}

interface Playback {
  clip: Clip;
  loopMode: LoopMode;
  elapsedSeconds: number;
}

const sampledPose: KeyframePose = {};
const sampledVectors = { pos: createVector(), rot: createVector(), scale: createVector() };

/** The result is reused by the next call. */
function samplePose(clip: KeyframeClip, time: number): KeyframePose {
  // A clip that lacks a track drops the pose's vector for it.
  sampledPose.pos = sampledVectors.pos;
  sampledPose.rot = sampledVectors.rot;
  sampledPose.scale = sampledVectors.scale;
  return sampleKeyframeClip(clip, time, sampledPose);
}

function getPlaybackTime({ clip, loopMode, elapsedSeconds }: Playback): number {
  return getLoopTime(loopMode, elapsedSeconds, clip.duration);
}

/** Plays one clip at a time on an entity. */
export class Animator {
  /** The record's own object until the first `setSetting`. */
  settings: ElementAnimation;
  isPlaying = false;
  readonly modelPose: ModelPose = {
    clipName: '',
    timeSeconds: 0,
    previousClipName: '',
    previousTimeSeconds: 0,
    blendWeight: 1,
  };

  private playback: Playback | null = null;
  private previousPlayback: Playback | null = null;
  private fadeSeconds = 0;
  private fadeElapsedSeconds = 0;
  /** Created by the first fade to a keyframe clip. */
  private fadeStartPose: Required<KeyframePose> | null = null;

  constructor(readonly entity: Entity) {
    this.settings = entity.record.animation ?? DEFAULT_ANIMATION;
  }

  /** `value` must fit the declaration. */
  setSetting(name: string, value: unknown): void {
    if (this.settings === (this.entity.record.animation ?? DEFAULT_ANIMATION))
      this.settings = { ...this.settings };
    (this.settings as Record<string, unknown>)[name] = value;
  }

  getClipName(): string {
    return this.playback?.clip.name ?? '';
  }

  /** A clip that is already playing continues. Sheet frames cannot fade, and switch at once. */
  play(clip: Clip, loopMode: LoopMode, fadeSeconds: number): void {
    if (this.isPlaying && this.playback?.clip.name === clip.name) return this.setLoopMode(loopMode);
    const playback = this.previousPlayback ?? { clip, loopMode, elapsedSeconds: NaN };
    playback.clip = clip;
    playback.loopMode = loopMode;
    playback.elapsedSeconds = 0;
    this.previousPlayback = this.playback;
    this.playback = playback;
    this.isPlaying = true;
    this.fadeSeconds = fadeSeconds;
    this.fadeElapsedSeconds = 0;
    if (clip.source === 'keyframes' && fadeSeconds > 0) this.captureFadeStartPose();
    this.applyPlayback(playback);
  }

  setLoopMode(loopMode: LoopMode): void {
    if (this.playback) this.playback.loopMode = loopMode;
  }

  update(deltaSeconds: number): void {
    const { playback, previousPlayback, entity } = this;
    if (!playback || !this.isPlaying) return;
    playback.elapsedSeconds += deltaSeconds * this.settings.speed;
    if (previousPlayback) previousPlayback.elapsedSeconds += deltaSeconds * this.settings.speed;
    const isFinished =
      playback.loopMode === 'once' &&
      playback.elapsedSeconds >= playback.clip.duration - TIME_TOLERANCE;
    this.fadeElapsedSeconds = isFinished
      ? this.fadeSeconds
      : this.fadeElapsedSeconds + deltaSeconds;
    if (isFinished) playback.elapsedSeconds = playback.clip.duration;
    this.applyPlayback(playback);
    if (!isFinished) return;
    this.isPlaying = false;
    entity.world.events.raise('animationFinish', entity, playback.clip.name);
  }

  private applyPlayback(playback: Playback): void {
    const { clip } = playback;
    const time = getPlaybackTime(playback);
    const weight =
      this.fadeElapsedSeconds < this.fadeSeconds ? this.fadeElapsedSeconds / this.fadeSeconds : 1;
    if (clip.source === 'sheet') {
      this.entity.setProp('frame', getSheetFrame(clip.frames, time));
    } else if (clip.source === 'keyframes') {
      const pose = samplePose(clip.keyframes, time);
      if (this.fadeStartPose && weight < 1) blendPoses(this.fadeStartPose, pose, weight);
      this.applyPose(pose);
    } else {
      const previous =
        weight < 1 && this.previousPlayback?.clip.source === 'model' ? this.previousPlayback : null;
      const { modelPose } = this;
      modelPose.clipName = clip.name;
      modelPose.timeSeconds = time;
      modelPose.previousClipName = previous?.clip.name ?? '';
      modelPose.previousTimeSeconds = previous ? getPlaybackTime(previous) : 0;
      modelPose.blendWeight = previous ? weight : 1;
    }
  }

  private captureFadeStartPose(): void {
    const { entity } = this;
    const pose = (this.fadeStartPose ??= {
      pos: createVector(),
      rot: createVector(),
      scale: createVector(),
      opacity: NaN,
      tint: '',
    });
    entity.getLocalPosition(pose.pos);
    entity.getRotation(pose.rot);
    entity.getScale(pose.scale);
    pose.opacity = (getSubtreeProp(entity, 'opacity') as number | undefined) ?? 1;
    pose.tint = (getSubtreeProp(entity, 'tint') as string | undefined) ?? '#FFFFFF';
  }

  private applyPose({ pos, rot, scale, opacity, tint }: KeyframePose): void {
    const { entity } = this;
    if (pos) entity.setLocalPosition(pos);
    if (rot) entity.setRotation(rot);
    if (scale) entity.setScale(scale);
    if (opacity !== undefined) setSubtreeProp(entity, 'opacity', opacity);
    if (tint) setSubtreeProp(entity, 'tint', tint);
  }
}

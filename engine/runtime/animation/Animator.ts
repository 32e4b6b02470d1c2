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

function getPlaybackTime({ clip, loopMode, elapsedSeconds }: Playback): number {
  return getLoopTime(loopMode, elapsedSeconds, clip.duration);
}

/** Plays one clip at a time on an entity. */
export class Animator {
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
  private fadeStartPose: Required<KeyframePose> | null = null;
  private readonly keyframePose: KeyframePose = {};

  constructor(readonly entity: Entity) {
    this.settings = entity.record.animation ?? DEFAULT_ANIMATION;
  }

  getClipName(): string {
    return this.playback?.clip.name ?? '';
  }

  /** A clip that is already playing continues. Sheet frames cannot fade, and switch at once. */
  play(clip: Clip, loopMode: LoopMode, fadeSeconds: number): void {
    if (this.isPlaying && this.playback?.clip.name === clip.name) return this.setLoopMode(loopMode);
    this.previousPlayback = this.playback;
    this.playback = { clip, loopMode, elapsedSeconds: 0 };
    this.isPlaying = true;
    this.fadeSeconds = fadeSeconds;
    this.fadeElapsedSeconds = 0;
    this.fadeStartPose = clip.source === 'keyframes' && fadeSeconds > 0 ? this.capturePose() : null;
    this.applyPlayback(this.playback);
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
      const pose = sampleKeyframeClip(clip.keyframes, time, this.keyframePose);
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

  private capturePose(): Required<KeyframePose> {
    const { entity } = this;
    return {
      pos: entity.getLocalPosition(createVector()),
      rot: entity.getRotation(createVector()),
      scale: entity.getScale(createVector()),
      opacity: (getSubtreeProp(entity, 'opacity') as number | undefined) ?? 1,
      tint: (getSubtreeProp(entity, 'tint') as string | undefined) ?? '#FFFFFF',
    };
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

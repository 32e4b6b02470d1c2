import type { AnimationAction, AnimationClip, Object3D } from 'three';
import { AnimationMixer, LoopOnce } from 'three';

/** A moment of a model's animation. A clip name of '' is the rest pose. */
export interface ModelPose {
  readonly clipName: string;
  readonly timeSeconds: number;
  readonly previousClipName: string;
  readonly previousTimeSeconds: number;
  /** The share of `clipName` in a cross-fade, from 0 to 1. */
  readonly blendWeight: number;
}

/** Poses the nodes, bones and morph targets of one copy of a model. The caller keeps the time. */
export class ModelAnimator {
  private readonly mixer: AnimationMixer;
  private readonly actions: AnimationAction[] = [];

  constructor(
    root: Object3D,
    private readonly clips: readonly AnimationClip[],
  ) {
    this.mixer = new AnimationMixer(root);
  }

  applyPose(pose: ModelPose): void {
    for (let index = 0; index < this.actions.length; index += 1) this.actions[index].weight = 0;
    if (pose.blendWeight < 1)
      this.addClip(pose.previousClipName, pose.previousTimeSeconds, 1 - pose.blendWeight);
    this.addClip(pose.clipName, pose.timeSeconds, pose.blendWeight);
    this.mixer.update(0);
  }

  private addClip(clipName: string, timeSeconds: number, weight: number): void {
    const action = this.findAction(clipName);
    if (!action) return;
    action.time = timeSeconds;
    action.weight += weight;
  }

  private findAction(clipName: string): AnimationAction | undefined {
    for (let index = 0; index < this.actions.length; index += 1) {
      if (this.actions[index].getClip().name === clipName) return this.actions[index];
    }
    return clipName === '' ? undefined : this.createAction(clipName);
  }

  private createAction(clipName: string): AnimationAction | undefined {
    const clip = this.clips.find(({ name }) => name === clipName);
    if (!clip) return undefined;
    const action = this.mixer.clipAction(clip).setLoop(LoopOnce, 1).play();
    action.weight = 0;
    this.actions.push(action);
    return action;
  }
}

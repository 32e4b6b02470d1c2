import type { Easing } from '../../catalog/elements/sharedProperties';
import { retainItems } from '../arrays';
import { TIME_TOLERANCE } from '../limits';
import type { Entity } from '../world/Entity';
import { applyEasing } from './easing';

interface Tween {
  entity: Entity;
  property: string;
  duration: number;
  easing: Easing;
  /** Takes the eased progress, which is 1 at the end. */
  apply(fraction: number): void;
}

interface RunningTween extends Tween {
  elapsedSeconds: number;
  isStopped: boolean;
}

function isRunning({ isStopped, entity }: RunningTween): boolean {
  return !isStopped && !entity.isDestroyed;
}

export class TweenSystem {
  private readonly tweens: RunningTween[] = [];
  private readonly tweensByEntity = new WeakMap<Entity, Map<string, RunningTween>>();

  /** Replaces a running tween of the same entity and property. */
  startTween(tween: Tween): void {
    const runningTween = { ...tween, elapsedSeconds: 0, isStopped: false };
    const tweensByProperty =
      this.tweensByEntity.get(tween.entity) ?? new Map<string, RunningTween>();
    const replacedTween = tweensByProperty.get(tween.property);
    if (replacedTween && !replacedTween.isStopped)
      return void Object.assign(replacedTween, runningTween);
    this.tweensByEntity.set(tween.entity, tweensByProperty.set(tween.property, runningTween));
    this.tweens.push(runningTween);
  }

  stopTweens(entity: Entity): void {
    for (const tween of this.tweensByEntity.get(entity)?.values() ?? []) tween.isStopped = true;
  }

  update(deltaSeconds: number): void {
    retainItems(this.tweens, isRunning);
    // A tween that a finish handler starts begins in the next step.
    const tweenCount = this.tweens.length;
    for (let index = 0; index < tweenCount; index += 1) {
      const tween = this.tweens[index];
      if (tween.isStopped || !tween.entity.isActive) continue;
      tween.elapsedSeconds += deltaSeconds;
      tween.isStopped = tween.elapsedSeconds >= tween.duration - TIME_TOLERANCE;
      tween.apply(
        tween.isStopped ? 1 : applyEasing(tween.easing, tween.elapsedSeconds / tween.duration),
      );
      if (tween.isStopped)
        tween.entity.world.events.raise('tweenFinish', tween.entity, tween.property);
    }
  }
}

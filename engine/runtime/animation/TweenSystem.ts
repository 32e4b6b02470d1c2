import type { Easing } from '../../catalog/elements/sharedProperties';
import type { PropertyDeclaration } from '../../catalog/propertyDeclarations';
import { TIME_TOLERANCE } from '../limits';
import { PooledList } from '../PooledList';
import { createVector } from '../vectorMath';
import type { Entity } from '../world/Entity';
import { applyEasing } from './easing';

/** Takes the eased progress, which is 1 at the end. */
type TweenApplier = (tween: Tween, fraction: number) => void;

/** `startTween` sets the fields, other than those that only the applier reads. */
export class Tween {
  entity!: Entity;
  property = '';
  duration = NaN;
  easing: Easing = 'linear';
  apply!: TweenApplier;
  elapsedSeconds = NaN;
  isStopped = true;
  /** For the applier. A tween of one number uses x. */
  readonly start = createVector();
  readonly end = createVector();
  declaration: PropertyDeclaration | undefined = undefined;
}

function isRunning({ isStopped, entity }: Tween): boolean {
  return !isStopped && !entity.isDestroyed;
}

/** For `Map.forEach`. `this` is the entity whose tweens stop. */
function stopOwnTween(this: Entity, tween: Tween): void {
  if (tween.entity === this) tween.isStopped = true;
}

export class TweenSystem {
  private readonly tweens = new PooledList(() => new Tween());
  /** An entry outlasts its tween, whose object may since serve another entity or property. */
  private readonly tweensByEntity = new WeakMap<Entity, Map<string, Tween>>();

  /** Replaces a running tween of the same entity and property. The caller sets what `apply` reads on the result. */
  startTween(
    entity: Entity,
    property: string,
    duration: number,
    easing: Easing,
    apply: TweenApplier,
  ): Tween {
    if (!this.tweensByEntity.has(entity)) this.tweensByEntity.set(entity, new Map());
    const tweensByProperty = this.tweensByEntity.get(entity)!;
    const latest = tweensByProperty.get(property);
    const isReplacing =
      latest?.entity === entity && latest.property === property && !latest.isStopped;
    const tween = isReplacing ? latest : this.tweens.append();
    tweensByProperty.set(property, tween);
    tween.entity = entity;
    tween.property = property;
    tween.duration = duration;
    tween.easing = easing;
    tween.apply = apply;
    tween.elapsedSeconds = 0;
    tween.isStopped = false;
    return tween;
  }

  stopTweens(entity: Entity): void {
    this.tweensByEntity.get(entity)?.forEach(stopOwnTween, entity);
  }

  update(deltaSeconds: number): void {
    this.tweens.retain(isRunning);
    // A tween that a finish handler starts begins in the next step.
    const tweenCount = this.tweens.length;
    for (let index = 0; index < tweenCount; index += 1) {
      const tween = this.tweens.get(index);
      if (tween.isStopped || !tween.entity.isActive) continue;
      tween.elapsedSeconds += deltaSeconds;
      tween.isStopped = tween.elapsedSeconds >= tween.duration - TIME_TOLERANCE;
      tween.apply(
        tween,
        tween.isStopped ? 1 : applyEasing(tween.easing, tween.elapsedSeconds / tween.duration),
      );
      if (tween.isStopped)
        tween.entity.world.events.raise('tweenFinish', tween.entity, tween.property);
    }
  }
}

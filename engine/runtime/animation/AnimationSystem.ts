import { ReusableList } from '../ReusableList';
import type { Entity } from '../world/Entity';
import { findDescendant } from '../world/EntityTree';
import { Animator } from './Animator';
import { findClip } from './clips';
import type { LoopMode } from './easing';

function isAlive({ entity }: Animator): boolean {
  return !entity.isDestroyed;
}

function hasClip(entity: Entity, clipName: string): boolean {
  return findClip(entity, clipName) !== undefined;
}

/** Returns the entity or the first descendant that has the clip, since a character's visual is often a child. */
export function findClipOwner(entity: Entity, clipName: string): Entity | null {
  return hasClip(entity, clipName) ? entity : findDescendant(entity, hasClip, clipName);
}

export class AnimationSystem {
  private readonly animators = new ReusableList<Animator>();

  requireAnimator(entity: Entity): Animator {
    if (!entity.animator) this.animators.push((entity.animator = new Animator(entity)));
    return entity.animator;
  }

  playInitialClip(entity: Entity): void {
    const { clip, loopMode } = this.requireAnimator(entity).settings;
    this.playClip(entity, clip, loopMode);
  }

  /** An empty name does nothing, and an unknown one logs a warning. */
  playClip(entity: Entity, clipName: string, loopMode: LoopMode, fadeSeconds = 0): void {
    if (clipName === '') return;
    if (entity.animator?.isPlaying && entity.animator.getClipName() === clipName)
      return entity.animator.setLoopMode(loopMode);
    const owner = findClipOwner(entity, clipName);
    const clip = owner && findClip(owner, clipName);
    if (clip) this.requireAnimator(owner).play(clip, loopMode, fadeSeconds);
    else
      entity.world.game.log.warn('runtime.clipMissing', { name: clipName, element: entity.name });
  }

  update(deltaSeconds: number): void {
    this.animators.retain(isAlive);
    for (let index = 0; index < this.animators.length; index += 1) {
      const animator = this.animators.get(index);
      if (animator.entity.isActive) animator.update(deltaSeconds);
    }
  }
}

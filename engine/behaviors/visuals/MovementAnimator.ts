import { findClipOwner } from '../../runtime/animation/AnimationSystem';
import { copyVector, createVector, getLength } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { faceSide } from '../../runtime/world/orientation';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { CharacterController } from '../shared/CharacterController';
import { projectOnWalkable } from '../shared/locomotion';
import { declareDuration, declareFlag } from '../shared/parameters';
import { VelocityMeter } from '../shared/VelocityMeter';

const declaration = declareBehavior({
  key: 'movementAnimator',
  icon: 'clapperboard',
  category: 'visuals',
  properties: {
    idleClip: { type: 'clip', default: 'idle' },
    runClip: { type: 'clip', default: 'run' },
    jumpClip: { type: 'clip', default: 'jump' },
    fallClip: { type: 'clip', default: 'fall' },
    blendTime: declareDuration(0.15),
    flipWithDirection: { ...declareFlag(true), dimension: '2d' },
  },
});

type ClipParameter = 'idleClip' | 'runClip' | 'jumpClip' | 'fallClip';

/** What plays when the element lacks a clip. */
const FALLBACKS: Record<ClipParameter, readonly ClipParameter[]> = {
  idleClip: ['idleClip'],
  runClip: ['runClip', 'idleClip'],
  jumpClip: ['jumpClip', 'fallClip', 'runClip', 'idleClip'],
  fallClip: ['fallClip', 'jumpClip', 'runClip', 'idleClip'],
};
const MIN_RUN_SPEED = 0.2;
const MAX_GROUND_GAP = 0.1;
const MIN_GROUND_NORMAL_Y = 0.5;

const walkVelocity = createVector();

/** It reads the movement of the nearest ancestor that has a body, so it can sit on a character's visual. */
export class MovementAnimator extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private readonly meter = new VelocityMeter();
  private state: ClipParameter | null = null;
  private clipOwner: Entity | null = null;
  private clipName = '';

  override onParameterChange(): void {
    this.state = null;
  }

  override lateUpdate(deltaSeconds: number): void {
    const { entity, params, world } = this;
    let mover: Entity | null = entity;
    while (mover && !mover.body) mover = mover.parent;
    mover ??= entity;
    const velocity = this.meter.measure(mover, deltaSeconds);
    const controller = mover.findBehavior(CharacterController);
    const motor = controller?.isEnabled ? controller.motor : undefined;
    projectOnWalkable(mover, copyVector(walkVelocity, motor?.runVelocity ?? velocity));
    if (
      world.dimension === '2d' &&
      params.flipWithDirection &&
      Math.abs(walkVelocity.x) > MIN_RUN_SPEED &&
      !motor
    )
      faceSide(entity, walkVelocity.x);
    const isSupported = motor
      ? motor.ground !== null || motor.isClimbing
      : !mover.body?.hasGravity() ||
        world.physics.queries.findGround(mover.body, MAX_GROUND_GAP, MIN_GROUND_NORMAL_Y) !== null;
    const isRunning = getLength(motor?.isClimbing ? velocity : walkVelocity) > MIN_RUN_SPEED;
    if (isSupported) this.enterState(isRunning ? 'runClip' : 'idleClip');
    else this.enterState(velocity.y > 0 ? 'jumpClip' : 'fallClip');
  }

  private enterState(state: ClipParameter): void {
    const animator = this.clipOwner?.animator;
    const isInterrupted = animator && animator.getClipName() !== this.clipName;
    // A clip that a script started, such as an attack, plays to its end first.
    if (isInterrupted ? animator.isPlaying : state === this.state) return;
    this.state = state;
    this.playStateClip(state);
  }

  private playStateClip(state: ClipParameter): void {
    const { entity, params } = this;
    const candidates = FALLBACKS[state];
    let clipName = '';
    this.clipOwner = null;
    for (let index = 0; !this.clipOwner && index < candidates.length; index += 1) {
      clipName = params[candidates[index]];
      this.clipOwner = findClipOwner(entity, clipName);
    }
    if (!this.clipOwner) return;
    this.world.animations.playClip(
      this.clipOwner,
      clipName,
      clipName === params.jumpClip ? 'once' : 'loop',
      params.blendTime,
    );
    this.clipName = this.clipOwner.animator?.getClipName() ?? '';
  }
}

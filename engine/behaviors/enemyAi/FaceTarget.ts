import {
  addVector,
  copyVector,
  createVector,
  getHeading,
  getLength,
} from '../../runtime/vectorMath';
import { getOffsetTo, turnToHeading } from '../../runtime/world/orientation';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior, PLAYER_TAG } from '../behaviorDeclarations';
import { findWeapon } from '../combat/Weapon';
import {
  declareDistance,
  declareFlag,
  declareNumber,
  declareTag,
  declareTurnSpeed,
  POSITIVE,
} from '../shared/parameters';
import { VelocityMeter } from '../shared/VelocityMeter';

const WHEN_TAGGED = { visibleWhen: { facesCamera: [false] } } as const;

const declaration = declareBehavior({
  key: 'faceTarget',
  icon: 'radar',
  category: 'enemyAi',
  properties: {
    facesCamera: { ...declareFlag(false), dimension: '3d' },
    targetTag: { ...declareTag(PLAYER_TAG), ...WHEN_TAGGED },
    turnSpeed: declareTurnSpeed(180),
    range: declareDistance(12, WHEN_TAGGED),
    // Aims where a shot of `projectileSpeed` would meet the moving target.
    leadTarget: { ...declareFlag(false), ...WHEN_TAGGED },
    projectileSpeed: declareNumber(12, 'metersPerSecond', {
      ...POSITIVE,
      visibleWhen: { leadTarget: [true] },
    }),
  },
  functions: { isOnTarget: { returns: 'boolean' } },
});

const MAX_AIM_ERROR_DEGREES = 5;
const LEAD_ITERATION_COUNT = 4;

const offset = createVector();
const aim = createVector();

/** With a weapon it is a turret: the weapon fires while it is on target, and ignores the player's input. */
export class FaceTarget
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private readonly targetMeter = new VelocityMeter();
  private isAimed = false;

  override start(): void {
    this.setControlsWeapon(!this.params.facesCamera);
  }

  override resume(): void {
    this.start();
  }

  override stop(): void {
    this.isAimed = false;
    this.setControlsWeapon(false);
  }

  override lateUpdate(deltaSeconds: number): void {
    const { entity, params, world } = this;
    const target = params.facesCamera
      ? world.camera.requireEntity()
      : world.tags.findNearest(entity, params.targetTag, params.range);
    this.isAimed = false;
    if (!target) return;
    copyVector(aim, getOffsetTo(entity, target, offset));
    const targetVelocity = this.targetMeter.measure(target, deltaSeconds);
    for (let iteration = 0; params.leadTarget && iteration < LEAD_ITERATION_COUNT; iteration += 1) {
      const flightSeconds = getLength(aim) / params.projectileSpeed;
      addVector(copyVector(aim, offset), targetVelocity, flightSeconds);
    }
    this.isAimed =
      turnToHeading(entity, getHeading(world.dimension, aim), params.turnSpeed * deltaSeconds) <=
      MAX_AIM_ERROR_DEGREES;
    if (this.isAimed && !params.facesCamera) findWeapon(entity)?.fire();
  }

  isOnTarget(): boolean {
    return this.isAimed;
  }

  private setControlsWeapon(isTurret: boolean): void {
    const weapon = findWeapon(this.entity);
    if (weapon) weapon.isTurret = isTurret;
  }
}

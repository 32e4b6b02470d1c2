import { OTHER } from '../../catalog/gameplay/functionGroups';
import { STEP_SECONDS, TIME_TOLERANCE } from '../../runtime/limits';
import { addVector, copyVector, createVector } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { findDescendant } from '../../runtime/world/EntityTree';
import { faceDirection, getFacingSign, getForward } from '../../runtime/world/orientation';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import {
  declareAction,
  declareAngle,
  declareCount,
  declareDuration,
  declareFlag,
  declareVector,
  PREFAB_REFERENCE,
  SOUND_REFERENCE,
} from '../shared/parameters';
import { spawnDot } from '../shared/spawnDot';
import { Projectile } from './Projectile';

const declaration = declareBehavior({
  key: 'weapon',
  icon: 'bomb',
  category: 'combat',
  controls: [{ widget: 'button', actionProperty: 'fireAction' }],
  properties: {
    // Without a prefab, it fires a plain bullet.
    projectilePrefab: PREFAB_REFERENCE,
    isAutomatic: declareFlag(false),
    fireAction: { ...declareAction('fire'), visibleWhen: { isAutomatic: [false] } },
    cooldown: declareDuration(0.25),
    projectileCount: declareCount(1, { min: 1, max: 100 }),
    // Several projectiles fan out over this angle. A single one strays randomly within it.
    spreadAngle: declareAngle(0, 360),
    // 0 means no limit.
    ammunitionCount: declareCount(0),
    // 0 means that only a script reloads.
    reloadTime: declareDuration(1),
    muzzleOffset: declareVector(0.6, 0, 0, 'meters'),
    sound: SOUND_REFERENCE,
  },
  defaults3d: { muzzleOffset: { x: 0, y: 0, z: 0.6 } },
  events: { fired: [OTHER], reloaded: [] },
  functions: { fire: {}, reload: {}, getAmmunition: { returns: 'integer' } },
});

const BULLET_SIZE = 0.25;
const BULLET_APPEARANCE = { tint: '#FFD166' };

const muzzle = createVector();
const vector = createVector();

export class Weapon
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  /** Set when another behavior decides when to fire. */
  isTurret = false;
  private readyTime = 0;
  private spentCount = 0;
  private emptySeconds = 0;

  override update(deltaSeconds: number): void {
    const { params } = this;
    if (this.getAmmunition() === 0 && params.reloadTime > 0) {
      this.emptySeconds += deltaSeconds;
      if (this.emptySeconds >= params.reloadTime - TIME_TOLERANCE) this.reload();
    }
    if (
      !this.isTurret &&
      (params.isAutomatic || this.world.game.input.isActionDown(params.fireAction))
    )
      this.fire();
  }

  /** Does nothing while it cools down or is empty. */
  fire(): void {
    const { params, world } = this;
    if (
      !this.isEnabled ||
      world.elapsedSeconds < this.readyTime - TIME_TOLERANCE ||
      this.getAmmunition() === 0
    )
      return;
    this.readyTime = world.elapsedSeconds + Math.max(params.cooldown, STEP_SECONDS);
    this.spentCount += 1;
    world.game.playSound(params.sound);
    const { projectileCount, spreadAngle } = params;
    // A full circle has as many gaps as projectiles, and any other fan has one fewer.
    const gapCount = spreadAngle === 360 ? projectileCount : projectileCount - 1;
    for (let index = 0; index < projectileCount; index += 1) {
      const fraction =
        projectileCount > 1
          ? index / gapCount
          : spreadAngle > 0
            ? world.game.random.getFraction()
            : 0;
      this.launchProjectile((fraction - 0.5) * spreadAngle);
    }
  }

  reload(): void {
    this.spentCount = this.emptySeconds = 0;
    this.raiseEvent('reloaded');
  }

  /** Returns -1 if there is no limit. */
  getAmmunition(): number {
    const { ammunitionCount } = this.params;
    return ammunitionCount === 0 ? -1 : Math.max(0, ammunitionCount - this.spentCount);
  }

  private launchProjectile(deviationDegrees: number): void {
    const { entity, params, world } = this;
    copyVector(muzzle, params.muzzleOffset);
    if (world.dimension === '2d') muzzle.x *= getFacingSign(entity);
    addVector(entity.convertDirectionToWorld(muzzle), entity.getPosition(vector));
    const shot =
      params.projectilePrefab !== null
        ? world.spawnPrefab(params.projectilePrefab, muzzle)
        : world.hasCapacity()
          ? spawnDot(entity, BULLET_SIZE, BULLET_APPEARANCE, 'projectile')
          : null;
    if (!shot) return;
    shot.teleport(muzzle);
    faceDirection(shot, getForward(entity, vector));
    shot.setAngle(shot.getAngle() + deviationDegrees);
    const projectile = shot.findBehavior(Projectile);
    if (projectile) projectile.shooter = entity;
    this.raiseEvent('fired', shot);
  }
}

function hasWeapon(entity: Entity): boolean {
  return entity.findBehavior(Weapon) !== undefined;
}

/** Finds the weapon of the entity or of a descendant. */
export function findWeapon(entity: Entity): Weapon | undefined {
  return (hasWeapon(entity) ? entity : findDescendant(entity, hasWeapon))?.findBehavior(Weapon);
}

import { TIME_TOLERANCE } from '../../runtime/limits';
import { clamp, createVector } from '../../runtime/vectorMath';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { TRIGGER_BODY } from '../shared/locomotion';
import {
  AMOUNT,
  declareDuration,
  declareFlag,
  declareNumber,
  DEFAULT_SCORE_NAME,
  POSITIVE,
  PREFAB_REFERENCE,
  SIGNED,
  VARIABLE_REFERENCE,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'health',
  icon: 'heart',
  category: 'combat',
  body: TRIGGER_BODY,
  properties: {
    maxHealth: declareNumber(3, undefined, { ...POSITIVE, step: 1 }),
    invulnerabilityTime: declareDuration(0.2),
    regeneration: declareNumber(0, 'perSecond'),
    // Receives the current health, for a bar or a row of hearts.
    healthVariable: VARIABLE_REFERENCE,
    destroyOnDeath: declareFlag(true),
    deathPrefab: PREFAB_REFERENCE,
    scoreOnDeath: declareNumber(0, undefined, { ...SIGNED, step: 1 }),
    scoreVariable: VARIABLE_REFERENCE,
  },
  events: { damaged: [AMOUNT], died: [] },
  functions: {
    applyDamage: { parameters: [AMOUNT] },
    heal: { parameters: [AMOUNT] },
    getHealth: { returns: 'number' },
  },
});

const position = createVector();

export class Health
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private health = this.params.maxHealth;
  private vulnerableTime = 0;

  override start(): void {
    this.setHealth(this.health);
  }

  override onParameterChange(): void {
    this.setHealth(this.health);
  }

  override update(deltaSeconds: number): void {
    if (this.params.regeneration > 0 && this.health > 0)
      this.heal(this.params.regeneration * deltaSeconds);
  }

  isVulnerable(): boolean {
    return (
      this.isEnabled &&
      this.health > 0 &&
      this.world.elapsedSeconds >= this.vulnerableTime - TIME_TOLERANCE
    );
  }

  applyDamage(amount: number): void {
    if (!(amount > 0) || !this.isVulnerable()) return;
    const isFatal = amount >= this.health;
    this.vulnerableTime = this.world.elapsedSeconds + this.params.invulnerabilityTime;
    this.setHealth(this.health - amount);
    this.raiseEvent('damaged', amount);
    if (isFatal && this.health === 0) this.die();
  }

  heal(amount: number): void {
    if (amount > 0) this.setHealth(this.health + amount);
  }

  getHealth(): number {
    return this.health;
  }

  private setHealth(health: number): void {
    this.health = clamp(health, 0, this.params.maxHealth);
    this.findVariable(this.params.healthVariable)?.assign(this.health);
  }

  private die(): void {
    const { entity, params, world } = this;
    if (params.scoreOnDeath !== 0)
      this.findVariable(params.scoreVariable ?? DEFAULT_SCORE_NAME)?.add(params.scoreOnDeath);
    world.spawnPrefab(params.deathPrefab, entity.getPosition(position));
    this.raiseEvent('died');
    // A handler can heal the entity, and the respawn behavior disables it to bring it back later.
    if (params.destroyOnDeath && this.health === 0 && entity.isActive) world.destroyEntity(entity);
  }
}

import { OTHER } from '../../catalog/gameplay/functionGroups';
import { createVector, moveVectorTowards } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { Behavior } from '../Behavior';
import { declareBehavior, PLAYER_TAG } from '../behaviorDeclarations';
import { TRIGGER_BODY } from '../shared/locomotion';
import { makeTrigger } from '../shared/makeTrigger';
import {
  declareDistance,
  declareFlag,
  declareNumber,
  declareTag,
  DEFAULT_SCORE_NAME,
  SIGNED,
  SOUND_REFERENCE,
  VARIABLE_REFERENCE,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'collectible',
  icon: 'coins',
  category: 'gameRules',
  body: TRIGGER_BODY,
  properties: {
    collectorTag: declareTag(PLAYER_TAG),
    variable: VARIABLE_REFERENCE,
    incrementAmount: declareNumber(1, undefined, { ...SIGNED, step: 1 }),
    sound: SOUND_REFERENCE,
    magnetRadius: declareDistance(0),
    // It stays collected on this device. Spawned copies are never remembered.
    persistCollected: declareFlag(false),
  },
  events: { collected: [OTHER] },
});

const MAGNET_SPEED = 10;

const position = createVector();
const goal = createVector();

export class Collectible extends Behavior<typeof declaration> {
  static readonly declaration = declaration;

  override start(): void {
    const { entity, world } = this;
    makeTrigger(entity);
    if (!this.isRemembered() || !world.game.savedData.getValue('collected', entity.id)) return;
    entity.setEnabled(false);
    world.destroyEntity(entity);
  }

  override update(deltaSeconds: number): void {
    const { entity, params } = this;
    const collector =
      params.magnetRadius > 0
        ? this.world.tags.findNearest(entity, params.collectorTag, params.magnetRadius)
        : null;
    if (collector)
      entity.setPosition(
        moveVectorTowards(
          entity.getPosition(position),
          collector.getPosition(goal),
          MAGNET_SPEED * deltaSeconds,
        ),
      );
  }

  override onTouch(other: Entity): void {
    const { entity, params, world } = this;
    if (!other.matchesTag(params.collectorTag)) return;
    this.findVariable(params.variable ?? DEFAULT_SCORE_NAME)?.add(params.incrementAmount);
    world.game.playSound(params.sound);
    if (this.isRemembered()) world.game.savedData.setValue('collected', entity.id, true);
    this.raiseEvent('collected', other);
    world.destroyEntity(entity);
  }

  private isRemembered(): boolean {
    return this.params.persistCollected && this.entity.record.containerId === this.world.scene.id;
  }
}

import { OTHER } from '../../catalog/gameplay/functionGroups';
import { createVector } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior, PLAYER_TAG } from '../behaviorDeclarations';
import { TRIGGER_BODY } from '../shared/locomotion';
import { makeTrigger } from '../shared/makeTrigger';
import { declareFlag, declareTag } from '../shared/parameters';
import { Respawn } from './Respawn';

const declaration = declareBehavior({
  key: 'checkpoint',
  icon: 'flag',
  category: 'gameRules',
  body: TRIGGER_BODY,
  properties: {
    playerTag: declareTag(PLAYER_TAG),
    activeAnimation: { type: 'clip', default: '' },
    // The player starts here the next time that the scene loads, on this device.
    persist: declareFlag(false),
  },
  events: { activated: [OTHER] },
  functions: { isActivated: { returns: 'boolean' } },
});

const position = createVector();

export class Checkpoint
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private isLatest = false;

  override start(): void {
    const { entity, params, world } = this;
    makeTrigger(entity);
    if (
      !params.persist ||
      world.game.savedData.getValue('checkpoint', world.scene.id) !== entity.id
    )
      return;
    for (const player of world.tags.listActive(params.playerTag)) {
      player.teleport(entity.getPosition(position));
      this.activate(player);
    }
  }

  override onTouch(other: Entity): void {
    if (this.isLatest || !other.matchesTag(this.params.playerTag)) return;
    this.activate(other);
    this.raiseEvent('activated', other);
  }

  isActivated(): boolean {
    return this.isLatest;
  }

  private activate(player: Entity): void {
    const { entity, params, world } = this;
    world.behaviors.getPeers(this).forEach(this.updatePeer, this);
    player.findBehavior(Respawn)?.setSpawnPoint(entity.getPosition(position));
    world.animations.playClip(entity, params.activeAnimation, 'loop');
    if (params.persist) world.game.savedData.setValue('checkpoint', world.scene.id, entity.id);
  }

  private updatePeer(peer: Checkpoint): void {
    peer.isLatest = peer === this;
  }
}

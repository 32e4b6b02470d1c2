import { OTHER } from '../../catalog/gameplay/functionGroups';
import { SCENE_TRANSITIONS } from '../../catalog/gameplay/gameFunctions';
import { createVector } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { Behavior } from '../Behavior';
import { declareBehavior, PLAYER_TAG } from '../behaviorDeclarations';
import { TRIGGER_BODY } from '../shared/locomotion';
import { makeTrigger } from '../shared/makeTrigger';
import {
  declareNumber,
  declareOptions,
  declareTag,
  SCENE_REFERENCE,
  SIGNED,
  VARIABLE_REFERENCE,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'scenePortal',
  icon: 'door-open',
  category: 'gameRules',
  body: TRIGGER_BODY,
  properties: {
    // Without a scene, it teleports within this one.
    scene: SCENE_REFERENCE,
    // The name of the element to arrive at, which may be in the other scene.
    spawnPoint: { type: 'text', default: '' },
    playerTag: declareTag(PLAYER_TAG),
    // The portal opens once this variable is at least `requiredValue`.
    requiredVariable: VARIABLE_REFERENCE,
    requiredValue: declareNumber(1, undefined, { ...SIGNED, step: 1 }),
    transition: { ...declareOptions(SCENE_TRANSITIONS), default: 'fade' },
  },
  events: { entered: [OTHER], refused: [OTHER] },
});

/** Arriving on another portal must not send the traveller straight back. */
const ARRIVAL_IMMUNITY_SECONDS = 0.1;
const arrivalTimes = new WeakMap<Entity, number>();
const position = createVector();

function placeTraveller(traveller: Entity, spawnPointName: string): void {
  const { world } = traveller;
  if (spawnPointName === '') return;
  const spawnPoint = world.tree.findByName(spawnPointName);
  if (!spawnPoint) return world.game.log.warn('runtime.elementMissing', { name: spawnPointName });
  traveller.teleport(spawnPoint.getPosition(position));
  arrivalTimes.set(traveller, world.elapsedSeconds);
}

export class ScenePortal extends Behavior<typeof declaration> {
  static readonly declaration = declaration;

  override start(): void {
    makeTrigger(this.entity);
  }

  override onTouch(other: Entity): void {
    const { params, world } = this;
    const hasJustArrived =
      world.elapsedSeconds - (arrivalTimes.get(other) ?? -Infinity) < ARRIVAL_IMMUNITY_SECONDS;
    if (hasJustArrived || !other.matchesTag(params.playerTag)) return;
    const variable = this.findVariable(params.requiredVariable);
    if (variable && variable.getNumber() < params.requiredValue)
      return this.raiseEvent('refused', other);
    this.raiseEvent('entered', other);
    if (params.scene === null) return placeTraveller(other, params.spawnPoint);
    this.requestScene(params);
  }

  private requestScene({ scene, transition, playerTag, spawnPoint }: ScenePortal['params']): void {
    this.world.game.requestScene(scene, transition === 'fade', (nextWorld) => {
      for (const player of nextWorld.tags.listActive(playerTag)) placeTraveller(player, spawnPoint);
    });
  }
}

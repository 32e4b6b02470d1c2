import { POSITION } from '../../catalog/gameplay/functionGroups';
import type { Vector3 } from '../../project/primitives';
import { copyVector, createVector, ORIGIN } from '../../runtime/vectorMath';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { Health } from '../combat/Health';
import {
  declareDistance,
  declareDuration,
  SCENE_REFERENCE,
  SIGNED,
  VARIABLE_REFERENCE,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'respawn',
  icon: 'refresh-ccw',
  category: 'gameRules',
  properties: {
    fallLimit: declareDistance(-12, SIGNED),
    delay: declareDuration(0.6),
    // Loses 1 at each death. Without it, lives are unlimited.
    livesVariable: VARIABLE_REFERENCE,
    gameOverScene: SCENE_REFERENCE,
  },
  events: { died: [], respawned: [], gameOver: [] },
  functions: { kill: {}, setSpawnPoint: { parameters: [POSITION] } },
});

const position = createVector();

/** The entity is disabled between its death and its return, and for good after the last life. */
export class Respawn
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private readonly spawnPoint = createVector();
  private isDead = false;
  private readonly boundRevive = this.revive.bind(this);

  override start(): void {
    this.entity.getPosition(this.spawnPoint);
  }

  override lateUpdate(): void {
    if (this.entity.getPosition(position).y < this.params.fallLimit) this.kill();
  }

  override onEvent(eventKey: string): void {
    if (eventKey === 'health.died') this.kill();
  }

  kill(): void {
    const { entity, params, world } = this;
    if (this.isDead) return;
    this.isDead = true;
    const lives = this.findVariable(params.livesVariable);
    lives?.add(-1);
    const isGameOver = lives !== undefined && lives.getNumber() <= 0;
    this.raiseEvent('died');
    if (isGameOver) this.raiseEvent('gameOver');
    entity.body?.setVelocity(ORIGIN);
    entity.setEnabled(false);
    if (isGameOver) this.scheduleGameOver(params.delay, params.gameOverScene);
    else world.timers.schedule(params.delay, this.boundRevive);
  }

  setSpawnPoint(point: Vector3): void {
    copyVector(this.spawnPoint, point);
  }

  private scheduleGameOver(seconds: number, scene: string | null): void {
    this.world.timers.schedule(seconds, () => this.world.game.requestScene(scene, true));
  }

  private revive(): void {
    const { entity } = this;
    if (entity.isDestroyed) return;
    this.isDead = false;
    entity.teleport(this.spawnPoint);
    entity.setEnabled(true);
    entity.findBehavior(Health)?.heal(Infinity);
    this.raiseEvent('respawned');
  }
}

import { OTHER } from '../../catalog/gameplay/functionGroups';
import { TIME_TOLERANCE } from '../../runtime/limits';
import { ReusableList } from '../../runtime/ReusableList';
import { addVector, createVector, setVector } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { declareCount, declareVector, INDEX } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'spawner',
  icon: 'copy-plus',
  category: 'combat',
  properties: {
    // Each spawn picks one at random.
    prefabs: { type: 'prefabList', default: [] },
    intervalRange: { type: 'range', default: { min: 1, max: 2 }, min: 0, unit: 'seconds' },
    // The size of the box around the element in which copies appear.
    area: { ...declareVector(0, 0, 0, 'meters'), min: 0 },
    // 0 means no limit.
    maxAliveCount: declareCount(20),
    // 0 means no waves. A wave begins once all of the one before are gone.
    waveSize: declareCount(0),
    waveGrowth: declareCount(0),
  },
  events: { spawned: [OTHER], waveStarted: [INDEX] },
  functions: {
    spawnNow: {},
    getAliveCount: { returns: 'integer' },
    getWave: { returns: 'integer' },
  },
});

const position = createVector();
const origin = createVector();

function isAlive({ isDestroyed }: Entity): boolean {
  return !isDestroyed;
}

export class Spawner
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private readonly spawnedEntities = new ReusableList<Entity>();
  private remainingSeconds = 0;
  private wave = 0;
  private remainingInWave = 0;

  override start(): void {
    this.remainingSeconds = this.world.game.random.getInRange(this.params.intervalRange);
  }

  override update(deltaSeconds: number): void {
    const { params } = this;
    const aliveCount = this.getAliveCount();
    const isWaveSpent = params.waveSize > 0 && this.remainingInWave === 0;
    if (
      (isWaveSpent && aliveCount > 0) ||
      (params.maxAliveCount > 0 && aliveCount >= params.maxAliveCount)
    )
      return;
    this.remainingSeconds -= deltaSeconds;
    if (this.remainingSeconds > TIME_TOLERANCE) return;
    this.start();
    if (isWaveSpent) {
      this.remainingInWave = params.waveSize + params.waveGrowth * this.wave;
      this.raiseEvent('waveStarted', ++this.wave);
    }
    this.remainingInWave = Math.max(0, this.remainingInWave - 1);
    this.spawnNow();
  }

  spawnNow(): void {
    const { entity, world } = this;
    const { prefabs, area } = this.params;
    const { random } = world.game;
    setVector(
      position,
      area.x * (random.getFraction() - 0.5),
      area.y * (random.getFraction() - 0.5),
      area.z * (random.getFraction() - 0.5),
    );
    if (world.dimension === '2d') position.z = 0;
    addVector(entity.convertDirectionToWorld(position), entity.getPosition(origin));
    const copy = world.spawnPrefab(
      prefabs[Math.floor(random.getFraction() * prefabs.length)] ?? null,
      position,
    );
    if (!copy) return;
    this.spawnedEntities.push(copy);
    this.raiseEvent('spawned', copy);
  }

  getAliveCount(): number {
    this.spawnedEntities.retain(isAlive);
    return this.spawnedEntities.length;
  }

  getWave(): number {
    return this.wave;
  }
}

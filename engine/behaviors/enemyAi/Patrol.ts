import type { Vector3 } from '../../project/primitives';
import { TIME_TOLERANCE } from '../../runtime/limits';
import type { CastFilter } from '../../runtime/physics/PhysicsQueries';
import {
  addVector,
  createVector,
  DOWN,
  getDotProduct,
  scaleVector,
  setLength,
} from '../../runtime/vectorMath';
import { faceSide, getExtent, getForward } from '../../runtime/world/orientation';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import {
  faceMovement,
  isFixedSolid,
  prepareWalkingBody,
  projectOnWalkable,
  stopWalking,
  walk,
} from '../shared/locomotion';
import { declareDistance, declareDuration, declareFlag, declareSpeed } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'patrol',
  icon: 'arrow-left-right',
  category: 'enemyAi',
  writesPosition: true,
  properties: {
    speed: declareSpeed(2),
    // To each side of the start. 0 means no limit.
    maxDistance: declareDistance(3),
    turnAtLedge: declareFlag(true),
    waitTime: declareDuration(0),
  },
  events: { turned: [] },
  functions: { turnAround: {} },
});

const WALL_GAP = 0.05;
/** A drop deeper than this is a ledge. */
const LEDGE_DEPTH = 0.5;
/** A surface steeper than 45 degrees is a wall. */
const MAX_WALL_NORMAL_Y = Math.SQRT1_2;

const position = createVector();
const extent = createVector();

/** Walks along the direction that the entity faces at the start. */
export class Patrol
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private readonly origin = createVector();
  private readonly direction = createVector();
  private readonly wallFilter: CastFilter = { source: this.entity, accepts: isFixedSolid };
  private readonly floorFilter: CastFilter = { source: this.entity };
  private remainingWaitSeconds = 0;

  override start(): void {
    const { entity } = this;
    entity.getPosition(this.origin);
    setLength(projectOnWalkable(entity, getForward(entity, this.direction)), 1);
    if (entity.body?.isDynamic()) prepareWalkingBody(entity);
  }

  override stop(): void {
    stopWalking(this.entity);
  }

  override update(deltaSeconds: number): void {
    const { entity, direction } = this;
    this.remainingWaitSeconds -= deltaSeconds;
    if (this.remainingWaitSeconds <= 0 && this.isWayClosed(deltaSeconds)) this.turnAround();
    if (this.remainingWaitSeconds > 0) return stopWalking(entity);
    if (this.world.dimension === '2d')
      faceSide(entity, Math.abs(direction.x) > 1e-3 ? direction.x : 0);
    else faceMovement(entity, direction, deltaSeconds);
    walk(entity, direction, this.params.speed, deltaSeconds);
  }

  turnAround(): void {
    scaleVector(this.direction, -1);
    this.remainingWaitSeconds = this.params.waitTime;
    this.raiseEvent('turned');
  }

  private isWayClosed(deltaSeconds: number): boolean {
    const { entity, params, direction } = this;
    const { queries } = this.world.physics;
    const progress =
      getDotProduct(entity.getPosition(position), direction) -
      getDotProduct(this.origin, direction);
    if (params.maxDistance > 0 && progress >= params.maxDistance - TIME_TOLERANCE) return true;
    const halfSize = entity.body?.box.halfSize ?? getExtent(entity, extent);
    if (entity.body) addVector(position, entity.body.box.center);
    const reach =
      (this.world.dimension === '2d' ? halfSize.x : Math.max(halfSize.x, halfSize.z)) +
      params.speed * deltaSeconds +
      WALL_GAP;
    const wall = queries.cast(position, direction, reach, halfSize.y / 2, this.wallFilter);
    if (
      wall &&
      wall.distance + halfSize.y / 2 <= reach &&
      getDotProduct(wall.normal, direction) < -MAX_WALL_NORMAL_Y
    )
      return true;
    if (!params.turnAtLedge || !this.hasFloor(position, halfSize)) return false;
    return !this.hasFloor(addVector(position, direction, reach), halfSize);
  }

  private hasFloor(center: Vector3, halfSize: Vector3): boolean {
    const { queries } = this.world.physics;
    return queries.cast(center, DOWN, halfSize.y + LEDGE_DEPTH, 0, this.floorFilter) !== null;
  }
}

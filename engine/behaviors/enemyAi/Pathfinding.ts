import type { Vector3 } from '../../project/primitives';
import type { CastFilter } from '../../runtime/physics/PhysicsQueries';
import { PooledList } from '../../runtime/PooledList';
import {
  addVector,
  copyVector,
  createVector,
  getLength,
  ORIGIN,
  projectOnPlane,
  setComponent,
  subtractVector,
  UP,
} from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { getOffsetTo } from '../../runtime/world/orientation';
import { Behavior } from '../Behavior';
import { declareBehavior, PLAYER_TAG } from '../behaviorDeclarations';
import {
  faceMovement,
  getInnerRadius,
  isFixedSolid,
  prepareWalkingBody,
  projectOnWalkable,
  stopWalking,
  walkTowards,
} from '../shared/locomotion';
import {
  declareDistance,
  declareDuration,
  declareFlag,
  declareSpeed,
  declareTag,
} from '../shared/parameters';
import type { GridCell } from './findGridPath';
import { findGridPath } from './findGridPath';

const declaration = declareBehavior({
  key: 'pathfinding',
  icon: 'waypoints',
  category: 'enemyAi',
  writesPosition: true,
  properties: {
    targetTag: declareTag(PLAYER_TAG),
    // Obstacles need a body. Empty means every static or kinematic solid.
    obstacleTag: declareTag(),
    cellSize: declareDistance(1, { min: 0.1 }),
    speed: declareSpeed(3),
    repathInterval: declareDuration(0.5, { min: 0.05 }),
    stopDistance: declareDistance(0.5),
    faceMovement: declareFlag(false),
  },
  defaults3d: { faceMovement: true },
  events: { arrived: [] },
});

/** The probe is a little thinner than the agent, so that it fits a corridor of its own width. */
const PROBE_RADIUS_FRACTION = 0.9;

const position = createVector();
const goal = createVector();
const offset = createVector();
/** Of the collider of the entity that plans a route. */
const center = createVector();
const startCell: GridCell = { column: 0, row: 0 };
const goalCell: GridCell = { column: 0, row: 0 };

/** Cell (0, 0) spans from the world's origin, so a grid of the same size lines up with a tile map's. */
export class Pathfinding extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  /** The next point is last. Empty while the way to the target is straight. */
  private readonly waypoints = new PooledList<Vector3>(createVector);
  private isWayStraight = false;
  private target: Entity | null = null;
  private secondsToRepath = 0;
  private hasArrived = false;
  /** The sphere that tests a cell: its radius, and its height above the collider's centre. */
  private probeRadius = 0;
  private probeLift = 0;
  private readonly obstacleFilter: CastFilter = {
    source: this.entity,
    accepts: (body) =>
      body.entity !== this.target &&
      (this.params.obstacleTag
        ? body.entity.matchesTag(this.params.obstacleTag)
        : isFixedSolid(body)),
  };

  override start(): void {
    if (this.entity.body?.isDynamic())
      prepareWalkingBody(this.entity, this.world.dimension === '2d' ? { gravityScale: 0 } : {});
  }

  override stop(): void {
    stopWalking(this.entity);
  }

  override update(deltaSeconds: number): void {
    const { entity, params } = this;
    this.secondsToRepath -= deltaSeconds;
    if (this.secondsToRepath <= 0) this.planRoute();
    const { target, waypoints } = this;
    const destination = this.isWayStraight ? target?.getPosition(goal) : waypoints.getLast();
    if (!target?.isActive || !destination) return stopWalking(entity);
    if (params.faceMovement)
      faceMovement(
        entity,
        subtractVector(copyVector(offset, destination), entity.getPosition(position)),
        deltaSeconds,
      );
    const isThere = walkTowards(
      entity,
      destination,
      params.speed,
      this.isWayStraight ? params.stopDistance : 0,
      deltaSeconds,
    );
    if (this.isWayStraight) {
      if (isThere && !this.hasArrived) this.raiseEvent('arrived');
      this.hasArrived = isThere;
    } else if (
      getLength(
        projectOnWalkable(entity, subtractVector(entity.getPosition(position), destination)),
      ) <=
      params.speed * deltaSeconds
    ) {
      waypoints.removeLast();
    }
  }

  private planRoute(): void {
    const { entity, params, world, obstacleFilter } = this;
    this.secondsToRepath = params.repathInterval;
    this.target = world.tags.findNearest(entity, params.targetTag);
    if (!this.target) return;
    const { queries } = world.physics;
    const radius = getInnerRadius(entity) * PROBE_RADIUS_FRACTION;
    addVector(entity.getPosition(center), entity.body?.box.center ?? ORIGIN);
    projectOnPlane(getOffsetTo(entity, this.target, offset), world.dimension);
    this.isWayStraight =
      queries.cast(
        center,
        offset,
        getLength(offset) - params.stopDistance,
        radius,
        obstacleFilter,
      ) === null;
    if (this.isWayStraight) return;

    // A thin wall between two cell centres must block one of them. In 3D the probe must also clear the floor.
    this.probeRadius = Math.max(radius, params.cellSize * 0.499);
    this.probeLift = world.dimension === '3d' ? this.probeRadius - radius : 0;
    const lastNode = findGridPath(
      this.getCell(center, startCell),
      this.getCell(this.target.getPosition(goal), goalCell),
      this.isCellBlocked,
    );
    this.waypoints.clear();
    for (let node = lastNode; node.parent; node = node.parent)
      this.getCellCenter(node.column, node.row, this.waypoints.append());
  }

  private getCell({ x, y, z }: Vector3, result: GridCell): GridCell {
    result.column = Math.floor(x / this.params.cellSize);
    result.row = Math.floor((this.world.dimension === '2d' ? y : z) / this.params.cellSize);
    return result;
  }

  private getCellCenter(column: number, row: number, result: Vector3): Vector3 {
    const { cellSize } = this.params;
    copyVector(result, center).x = (column + 0.5) * cellSize;
    return setComponent(result, this.world.dimension === '2d' ? 'y' : 'z', (row + 0.5) * cellSize);
  }

  private readonly isCellBlocked = (column: number, row: number): boolean =>
    this.world.physics.queries.listBodiesInSphere(
      addVector(this.getCellCenter(column, row, position), UP, this.probeLift),
      this.probeRadius,
      this.obstacleFilter,
    ).length > 0;
}

import type { Vector3 } from '../../project/primitives';
import type { CastFilter } from '../../runtime/physics/PhysicsQueries';
import {
  addVector,
  copyVector,
  createVector,
  getLength,
  ORIGIN,
  projectOnPlane,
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
import { findGridPath, getCellKey } from './findGridPath';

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

/** Cell (0, 0) spans from the world's origin, so a grid of the same size lines up with a tile map's. */
export class Pathfinding extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  /** The next point is last. Empty while the way to the target is straight. */
  private waypoints: Vector3[] = [];
  private isWayStraight = false;
  private target: Entity | null = null;
  private secondsToRepath = 0;
  private hasArrived = false;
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
    const destination = this.isWayStraight ? target?.getPosition(goal) : waypoints.at(-1);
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
      waypoints.pop();
    }
  }

  private planRoute(): void {
    const { entity, params, world, obstacleFilter } = this;
    this.secondsToRepath = params.repathInterval;
    this.target = world.tags.findNearest(entity, params.targetTag);
    if (!this.target) return;
    const { queries } = world.physics;
    const radius = getInnerRadius(entity) * PROBE_RADIUS_FRACTION;
    const center = addVector(entity.getPosition(createVector()), entity.body?.box.center ?? ORIGIN);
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

    const rowAxis = world.dimension === '2d' ? 'y' : 'z';
    const getCell = (point: Vector3): GridCell => ({
      column: Math.floor(point.x / params.cellSize),
      row: Math.floor(point[rowAxis] / params.cellSize),
    });
    const getCellCenter = (column: number, row: number): Vector3 => ({
      ...center,
      x: (column + 0.5) * params.cellSize,
      [rowAxis]: (row + 0.5) * params.cellSize,
    });
    // A thin wall between two cell centres must block one of them. In 3D the probe must also clear the floor.
    const probeRadius = Math.max(radius, params.cellSize * 0.499);
    const probeLift = world.dimension === '3d' ? probeRadius - radius : 0;
    const blockedByKey = new Map<number, boolean>();
    const isBlocked = (column: number, row: number): boolean => {
      const key = getCellKey(column, row);
      if (!blockedByKey.has(key))
        blockedByKey.set(
          key,
          queries.listBodiesInSphere(
            addVector(getCellCenter(column, row), UP, probeLift),
            probeRadius,
            obstacleFilter,
          ).length > 0,
        );
      return blockedByKey.get(key) === true;
    };
    this.waypoints = findGridPath(
      getCell(center),
      getCell(this.target.getPosition(goal)),
      isBlocked,
    ).map(({ column, row }) => getCellCenter(column, row));
  }
}

import type { Vector3 } from '../../project/primitives';
import { ReusableList } from '../ReusableList';
import {
  addVector,
  copyVector,
  createVector,
  DOWN,
  getLength,
  isFiniteVector,
  setLength,
  setVector,
} from '../vectorMath';
import type { Entity } from '../world/Entity';
import type { Body } from './Body';
import type { CastHit, CastQuery } from './physicsBackend';
import type { PhysicsSystem } from './PhysicsSystem';

const MAX_CAST_DISTANCE = 1e5;
/** The ground probe is thinner than the body, so that a wall beside the body does not count. */
const PROBE_RADIUS_FRACTION = 0.9;

export type BodyHit = CastHit & { body: Body };

export interface CastFilter {
  /** Its own subtree, and the collision groups that its body ignores, are never hit. */
  source: Entity | null;
  /** Only bodies with this tag are hit. Empty means every solid body. */
  tag?: string;
  accepts?(body: Body): boolean;
}

const position = createVector();
const liftedPosition = createVector();

/** Casts and overlap tests. A returned hit or list is reused by the next query. */
export class PhysicsQueries {
  private readonly hit: CastHit = {
    body: null,
    distance: 0,
    point: createVector(),
    normal: createVector(),
  };
  private readonly groundHit: CastHit = {
    body: null,
    distance: 0,
    point: createVector(),
    normal: createVector(),
  };
  private filter: CastFilter = { source: null };
  private readonly groundFilter: CastFilter = { source: null };
  private readonly solidGroundFilter: CastFilter = {
    source: null,
    accepts: ({ settings, definition }) => !settings.sensor && !definition.isOneWay,
  };
  private readonly query: CastQuery = {
    origin: createVector(),
    direction: createVector(),
    maxDistance: 0,
    radius: 0,
    accepts: (body) => this.accepts(body),
  };
  private readonly overlappingBodies = new ReusableList<Body>();

  constructor(private readonly physics: PhysicsSystem) {}

  /** Sweeps a sphere, or a ray if `radius` is 0. `direction` need not have unit length. */
  cast(
    origin: Vector3,
    direction: Vector3,
    maxDistance: number,
    radius: number,
    filter: CastFilter,
  ): BodyHit | null {
    const { query, hit } = this;
    copyVector(query.direction, direction);
    if (this.physics.is2d) query.direction.z = 0;
    if (
      this.physics.bodyCount === 0 ||
      !isFiniteVector(origin) ||
      !isFiniteVector(direction) ||
      !(getLength(query.direction) * maxDistance > 0)
    )
      return null;
    copyVector(query.origin, origin);
    setLength(query.direction, 1);
    query.maxDistance = Math.min(maxDistance, MAX_CAST_DISTANCE);
    query.radius = radius;
    this.filter = filter;
    this.physics.getPhysicsWorld().cast(query, hit);
    return hit.body ? (hit as BodyHit) : null;
  }

  /** Lists each matching body that touches the sphere once. */
  listBodiesInSphere(center: Vector3, radius: number, filter: CastFilter): ReusableList<Body> {
    const bodies = this.overlappingBodies;
    bodies.truncate(0);
    this.filter = filter;
    if (this.physics.bodyCount > 0)
      this.physics.getPhysicsWorld().visitBodiesInSphere(center, radius, this.addOverlappingBody);
    for (let index = 0; index < bodies.length; index += 1) bodies.get(index).isListed = false;
    return bodies;
  }

  /**
   * Finds the surface within `maxGap` below an upright body whose normal has a y of at least
   * `minNormalY`. The hit's `distance` is the gap.
   */
  findGround(body: Body, maxGap: number, minNormalY: number): BodyHit | null {
    const { center, halfSize } = body.box;
    const radius = Math.min(
      this.physics.is2d ? halfSize.x : Math.max(halfSize.x, halfSize.z),
      halfSize.y,
    );
    // A wide body can rest on either end.
    const reach = halfSize.x > radius ? halfSize.x - radius : 0;
    const { groundHit } = this;
    groundHit.body = null;
    this.groundFilter.source = this.solidGroundFilter.source = body.entity;
    for (let side = reach > 0 ? -1 : 0; side <= (reach > 0 ? 1 : 0); side += 1) {
      addVector(body.entity.getPosition(position), center);
      setVector(position, position.x + side * reach, position.y - halfSize.y + radius, position.z);
      let hit = this.probeDown(radius, maxGap, minNormalY, this.groundFilter);
      if (
        hit?.body.definition.isOneWay &&
        !hit.body.blocksAsPlatform(body, hit.point.y, hit.normal.y)
      )
        hit = this.probeDown(radius, maxGap, minNormalY, this.solidGroundFilter);
      if (
        !hit ||
        hit.normal.y < minNormalY ||
        hit.distance > maxGap ||
        (groundHit.body && hit.distance >= groundHit.distance)
      )
        continue;
      groundHit.body = hit.body;
      groundHit.distance = hit.distance;
      copyVector(groundHit.point, hit.point);
      copyVector(groundHit.normal, hit.normal);
    }
    return groundHit.body ? (groundHit as BodyHit) : null;
  }

  /** Sweeps down from a sphere at `position`. The hit's `distance` is the gap below it, negative if it has sunk in. */
  private probeDown(
    radius: number,
    maxGap: number,
    minNormalY: number,
    filter: CastFilter,
  ): BodyHit | null {
    const inset = radius * (1 - PROBE_RADIUS_FRACTION);
    const maxDistance = maxGap + inset / minNormalY;
    let lift = 0;
    let hit = this.cast(position, DOWN, maxDistance, radius - inset, filter);
    if (hit?.distance === 0) {
      // A fast landing sinks into the ground for a few steps.
      lift = radius;
      hit = this.cast(
        addVector(copyVector(liftedPosition, position), DOWN, -lift),
        DOWN,
        maxDistance + lift,
        radius - inset,
        filter,
      );
    }
    if (hit && hit.normal.y > 0) hit.distance -= lift + inset / hit.normal.y;
    return hit;
  }

  private readonly addOverlappingBody = (body: Body): void => {
    if (body.isListed || !this.accepts(body)) return;
    body.isListed = true;
    this.overlappingBodies.push(body);
  };

  private accepts(body: Body): boolean {
    const { source, tag } = this.filter;
    if (!body.entity.isActive || (source && body.entity.isWithin(source))) return false;
    if (
      source?.body &&
      (source.body.definition.collisionMask & (1 << body.settings.collisionGroup)) === 0
    )
      return false;
    if (this.filter.accepts) return this.filter.accepts(body);
    return tag ? body.entity.matchesTag(tag) : !body.settings.sensor;
  }
}

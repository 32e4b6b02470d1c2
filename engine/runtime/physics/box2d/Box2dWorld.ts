import { DEGREES_PER_RADIAN } from '../../../math/angles';
import type { Vector3 } from '../../../project/primitives';
import { createVector, ORIGIN, setVector } from '../../vectorMath';
import type { Body } from '../Body';
import { ColliderOwners } from '../ColliderOwners';
import type {
  BackendJoint,
  BodyDefinition,
  CastHit,
  CastQuery,
  ContactListener,
  JointDefinition,
  PhysicsWorld,
  Pose,
} from '../physicsBackend';
import { Box2dBody } from './Box2dBody';
import type {
  Box2dContext,
  Box2dModule,
  Box2dShapeId,
  Box2dVector,
  Box2dWorldId,
} from './box2dModule';
import { getShapeKey, useAndDelete } from './box2dModule';
import { createBox2dJoint } from './createBox2dJoint';

const SUBSTEP_COUNT = 4;
const IGNORE_SHAPE = -1;

// The layout of b2BodyMoveEvent in box2d3-wasm 5.2.0, in 32-bit words. Reading the events from the
// heap is three times faster than the binding's getters; a test compares the two.
const MOVE_EVENT_WORD_COUNT = 8;
const X_WORD = 1;
const Y_WORD = 2;
const COSINE_WORD = 3;
const SINE_WORD = 4;
const BODY_INDEX_WORD = 5;

type ContactData = {
  shapeIdA: Box2dShapeId;
  shapeIdB: Box2dShapeId;
  manifold: InstanceType<Box2dModule['b2Manifold']>;
  delete(): void;
};
type CastResult = InstanceType<Box2dModule['b2RayCallbackResult']>;

const normal = createVector();

function getInverseMass(body: Body): number {
  return body.isDynamic() ? 1 / body.settings.mass : 0;
}

export class Box2dWorld implements PhysicsWorld {
  readonly id: Box2dWorldId;
  readonly colliderOwners = new ColliderOwners();
  readonly bodiesByIndex: (Box2dBody | undefined)[] = [];
  private readonly box2d: Box2dModule;
  private readonly preSolveCallbackId: number;
  /** The arguments of the running `cast`. */
  private castQuery!: CastQuery;
  private castHit!: CastHit;
  private heapFloats: Float32Array = new Float32Array(0);

  constructor(
    readonly context: Box2dContext,
    gravity: Vector3,
    private readonly listener: ContactListener,
  ) {
    const box2d = (this.box2d = context.box2d);
    this.id = useAndDelete(box2d.b2DefaultWorldDef(), (definition) =>
      box2d.b2CreateWorld(definition),
    );
    this.setGravity(gravity);
    this.preSolveCallbackId = box2d.b2World_SetPreSolveCallback(this.id, this.filterContact);
  }

  createBody(owner: Body, pose: Pose, definition: BodyDefinition): Box2dBody {
    const body = new Box2dBody(this, owner, pose, definition);
    this.bodiesByIndex[body.id.index1] = body;
    return body;
  }

  createJoint(definition: JointDefinition): BackendJoint {
    return createBox2dJoint(this.context, this.id, definition);
  }

  setGravity(gravity: Vector3): void {
    this.box2d.b2World_SetGravity(this.id, this.context.convertVector(gravity));
    for (const body of this.bodiesByIndex) body?.wake();
  }

  prepareQueries(): void {
    this.box2d.b2World_RebuildStaticTree(this.id);
  }

  step(deltaSeconds: number): void {
    this.box2d.b2World_Step(this.id, deltaSeconds, SUBSTEP_COUNT);
    this.readMoveEvents();
    this.readContactEvents();
    this.colliderOwners.finishStep();
  }

  cast(query: CastQuery, hit: CastHit): void {
    const { box2d, context, id } = this;
    hit.body = null;
    this.castQuery = query;
    this.castHit = hit;
    const translation = context.convertVector(
      query.direction,
      query.maxDistance,
      context.secondVector,
    );
    if (query.radius === 0)
      box2d.b2World_CastRay(
        id,
        context.convertVector(query.origin),
        translation,
        context.queryFilter,
        this.recordHit,
      );
    else
      box2d.b2World_CastShape(
        id,
        this.createCircleProxy(query.origin, query.radius),
        translation,
        context.queryFilter,
        this.recordHit,
      );
  }

  visitBodiesInSphere(center: Vector3, radius: number, visit: (body: Body) => void): void {
    this.box2d.b2World_OverlapShape(
      this.id,
      this.createCircleProxy(center, radius),
      this.context.queryFilter,
      ({ shapeId }: { shapeId: Box2dShapeId }) => {
        const body = this.findBody(shapeId);
        if (body) visit(body);
        return true;
      },
    );
  }

  dispose(): void {
    this.box2d.b2DestroyWorld(this.id);
    this.box2d.b2World_DeleteCallback(this.preSolveCallbackId);
  }

  private createCircleProxy(center: Vector3, radius: number): Box2dContext['proxy'] {
    const { proxy } = this.context;
    proxy.setPoint(0, this.context.convertVector(center));
    proxy.radius = radius;
    return proxy;
  }

  private findBody(shapeId: Box2dShapeId): Body | undefined {
    return this.colliderOwners.find(getShapeKey(shapeId));
  }

  private readonly recordHit = (result: CastResult): number => {
    const { castQuery: query, castHit: hit } = this;
    const body = this.findBody(result.shapeId);
    const { fraction } = result;
    const isAccepted = body !== undefined && query.accepts(body);
    if (isAccepted) {
      const { point, normal: surfaceNormal } = result;
      hit.body = body;
      hit.distance = fraction * query.maxDistance;
      setVector(hit.point, point.x, point.y, 0);
      setVector(hit.normal, surfaceNormal.x, surfaceNormal.y, 0);
    }
    result.delete();
    return isAccepted ? fraction : IGNORE_SHAPE;
  };

  private readonly filterContact = (
    firstId: Box2dShapeId,
    secondId: Box2dShapeId,
    point: Box2dVector,
    contactNormal: Box2dVector,
  ): boolean => {
    const pointY = point.y;
    const normalY = contactNormal.y;
    point.delete();
    contactNormal.delete();
    const first = this.findBody(firstId);
    const second = this.findBody(secondId);
    if (!first || !second) return true;
    return first.definition.isOneWay
      ? first.blocksAsPlatform(second, pointY, normalY)
      : second.blocksAsPlatform(first, pointY, -normalY);
  };

  private readMoveEvents(): void {
    const events = this.box2d.b2World_GetBodyEvents(this.id);
    const words: Uint32Array = this.box2d.HEAPU32;
    if (this.heapFloats.buffer !== words.buffer) this.heapFloats = new Float32Array(words.buffer);
    const floats = this.heapFloats;
    // The structure starts with the pointer to its array of events.
    const start = words[(events as unknown as { $$: { ptr: number } }).$$.ptr / 4] / 4;
    const end = start + events.moveCount * MOVE_EVENT_WORD_COUNT;
    events.delete();
    for (let offset = start; offset < end; offset += MOVE_EVENT_WORD_COUNT) {
      const owner = this.bodiesByIndex[words[offset + BODY_INDEX_WORD]]?.owner;
      if (!owner?.isDynamic()) continue;
      const degrees =
        Math.atan2(floats[offset + SINE_WORD], floats[offset + COSINE_WORD]) * DEGREES_PER_RADIAN;
      owner.receivePlanarPose(floats[offset + X_WORD], floats[offset + Y_WORD], degrees);
    }
  }

  private readContactEvents(): void {
    const contacts = this.box2d.b2World_GetContactEvents(this.id);
    const overlaps = this.box2d.b2World_GetSensorEvents(this.id);
    for (let index = 0, count = contacts.beginCount; index < count; index += 1) {
      const event = contacts.GetBeginEvent(index);
      this.reportCollision(event.shapeIdA, event.shapeIdB);
      event.delete();
    }
    for (let index = 0, count = overlaps.beginCount; index < count; index += 1) {
      const { sensorShapeId, visitorShapeId } = overlaps.GetBeginEvent(index);
      const sensor = this.findBody(sensorShapeId);
      const visitor = this.findBody(visitorShapeId);
      if (sensor && visitor) this.listener.beginContact(sensor, visitor, ORIGIN, 0);
    }
    for (let index = 0, count = contacts.endCount; index < count; index += 1) {
      const { shapeIdA, shapeIdB } = contacts.GetEndEvent(index);
      this.reportSeparation(shapeIdA, shapeIdB);
    }
    for (let index = 0, count = overlaps.endCount; index < count; index += 1) {
      const { sensorShapeId, visitorShapeId } = overlaps.GetEndEvent(index);
      this.reportSeparation(sensorShapeId, visitorShapeId);
    }
    contacts.delete();
    overlaps.delete();
  }

  private reportCollision(firstId: Box2dShapeId, secondId: Box2dShapeId): void {
    const first = this.findBody(firstId);
    const second = this.findBody(secondId);
    if (!first || !second) return;
    // A dynamic shape has few contacts, where the ground can have thousands.
    const shapeId = second.isDynamic() ? secondId : firstId;
    const contacts: ContactData[] = this.box2d.b2Shape_GetContactData(
      shapeId,
      this.box2d.b2Shape_GetContactCapacity(shapeId),
    );
    const manifold = contacts.find(
      ({ shapeIdA, shapeIdB }) =>
        shapeIdA.index1 === firstId.index1 && shapeIdB.index1 === secondId.index1,
    )?.manifold;
    setVector(normal, manifold?.normal.x ?? 0, manifold?.normal.y ?? 0, 0);
    let approachSpeed = 0;
    for (let index = 0; manifold && index < manifold.pointCount; index += 1) {
      approachSpeed -=
        useAndDelete(manifold.GetPoint(index), ({ normalVelocity }) => normalVelocity) /
        manifold.pointCount;
    }
    for (const contact of contacts) contact.delete();
    // The manifold's own impulses include the push that resolves overlap, so use the analytic value.
    const restitution = Math.max(first.settings.restitution, second.settings.restitution);
    const impulse =
      ((1 + restitution) * Math.max(0, approachSpeed)) /
      (getInverseMass(first) + getInverseMass(second));
    this.listener.beginContact(first, second, normal, impulse);
  }

  private reportSeparation(firstId: Box2dShapeId, secondId: Box2dShapeId): void {
    const first = this.findBody(firstId);
    const second = this.findBody(secondId);
    if (first && second) this.listener.endContact(first, second);
  }
}

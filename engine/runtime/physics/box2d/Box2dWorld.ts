import { DEGREES_PER_RADIAN } from '../../../math/angles';
import type { Vector3 } from '../../../project/primitives';
import { copyVector, createVector, ORIGIN, setVector } from '../../vectorMath';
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
import { CAST_RESULT_LAYOUT, getWordOffset, MOVE_EVENT_LAYOUT } from './Box2dHeap';
import type {
  Box2dContext,
  Box2dModule,
  Box2dShapeId,
  Box2dVector,
  Box2dWorldId,
} from './box2dModule';
import { getShapeKey, packShapeKey, useAndDelete } from './box2dModule';
import { createBox2dJoint } from './createBox2dJoint';

const SUBSTEP_COUNT = 4;
const IGNORE_SHAPE = -1;

type ContactData = {
  shapeIdA: Box2dShapeId;
  shapeIdB: Box2dShapeId;
  manifold: InstanceType<Box2dModule['b2Manifold']>;
  delete(): void;
};
type CastResult = InstanceType<Box2dModule['b2RayCallbackResult']>;

const normal = createVector();
const preSolvePoint = createVector();
const preSolveNormal = createVector();

function getInverseMass(body: Body): number {
  return body.isDynamic() ? 1 / body.settings.mass : 0;
}

/** Writes the manifold's normal, and returns the mean speed at which its points approach. */
function readManifold(manifold: ContactData['manifold'], result: Vector3): number {
  const { normal: manifoldNormal, pointCount } = manifold;
  setVector(result, manifoldNormal.x, manifoldNormal.y, 0);
  let approachSpeed = 0;
  for (let index = 0; index < pointCount; index += 1) {
    const point = manifold.GetPoint(index);
    approachSpeed -= point.normalVelocity / pointCount;
    point.delete();
  }
  return approachSpeed;
}

export class Box2dWorld implements PhysicsWorld {
  readonly id: Box2dWorldId;
  readonly colliderOwners = new ColliderOwners();
  readonly bodiesByIndex: (Box2dBody | undefined)[] = [];
  stepCount = 0;
  /** Velocities change throughout a step, during which the pre-solve callback reads them. */
  isStepping = false;
  private readonly box2d: Box2dModule;
  private readonly preSolveCallbackId: number;
  /** The arguments of the running `cast`. */
  private castQuery!: CastQuery;
  private castHit!: CastHit;
  /** The argument of the running `visitBodiesInSphere`. */
  private visitBody!: (body: Body) => void;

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
    for (let index = 0; index < this.bodiesByIndex.length; index += 1)
      this.bodiesByIndex[index]?.wake();
  }

  prepareQueries(): void {
    this.box2d.b2World_RebuildStaticTree(this.id);
  }

  step(deltaSeconds: number): void {
    this.isStepping = true;
    this.box2d.b2World_Step(this.id, deltaSeconds, SUBSTEP_COUNT);
    this.isStepping = false;
    this.stepCount += 1;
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
        context.convertCircle(query.origin, query.radius),
        translation,
        context.queryFilter,
        this.recordHit,
      );
  }

  visitBodiesInSphere(center: Vector3, radius: number, visit: (body: Body) => void): void {
    const { context } = this;
    this.visitBody = visit;
    this.box2d.b2World_OverlapShape(
      this.id,
      context.convertCircle(center, radius),
      context.queryFilter,
      this.visitShape,
    );
  }

  dispose(): void {
    this.box2d.b2DestroyWorld(this.id);
    this.box2d.b2World_DeleteCallback(this.preSolveCallbackId);
  }

  private findBody(shapeId: Box2dShapeId): Body | undefined {
    return this.colliderOwners.find(getShapeKey(shapeId));
  }

  private readonly visitShape = ({ shapeId }: { shapeId: Box2dShapeId }): boolean => {
    const body = this.findBody(shapeId);
    if (body) this.visitBody(body);
    return true;
  };

  private readonly recordHit = (result: CastResult): number => {
    const { castQuery: query, castHit: hit } = this;
    const { words, floats } = this.context.heap;
    const offset = getWordOffset(result);
    const layout = CAST_RESULT_LAYOUT;
    const body = this.colliderOwners.find(
      packShapeKey(
        words[offset + layout.shapeIndex],
        words[offset + layout.shapeGeneration] >>> 16,
      ),
    );
    const fraction = floats[offset + layout.fraction];
    const isAccepted = body !== undefined && query.accepts(body);
    if (isAccepted) {
      hit.body = body;
      hit.distance = fraction * query.maxDistance;
      setVector(hit.point, floats[offset + layout.pointX], floats[offset + layout.pointY], 0);
      setVector(hit.normal, floats[offset + layout.normalX], floats[offset + layout.normalY], 0);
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
    const pointY = this.context.readAndDeleteVector(point, preSolvePoint).y;
    const normalY = this.context.readAndDeleteVector(contactNormal, preSolveNormal).y;
    const first = this.findBody(firstId);
    const second = this.findBody(secondId);
    if (!first || !second) return true;
    return first.definition.isOneWay
      ? first.blocksAsPlatform(second, pointY, normalY)
      : second.blocksAsPlatform(first, pointY, -normalY);
  };

  private readMoveEvents(): void {
    const events = this.box2d.b2World_GetBodyEvents(this.id);
    const { words, floats } = this.context.heap;
    const layout = MOVE_EVENT_LAYOUT;
    // The structure starts with the pointer to its array of events.
    const start = words[getWordOffset(events)] / 4;
    const end = start + events.moveCount * layout.wordCount;
    events.delete();
    for (let offset = start; offset < end; offset += layout.wordCount) {
      const owner = this.bodiesByIndex[words[offset + layout.bodyIndex]]?.owner;
      if (!owner?.isDynamic()) continue;
      const degrees =
        Math.atan2(floats[offset + layout.sine], floats[offset + layout.cosine]) *
        DEGREES_PER_RADIAN;
      owner.receivePlanarPose(floats[offset + layout.x], floats[offset + layout.y], degrees);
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
    let approachSpeed = 0;
    copyVector(normal, ORIGIN);
    for (let index = 0; index < contacts.length; index += 1) {
      const contact = contacts[index];
      if (contact.shapeIdA.index1 === firstId.index1 && contact.shapeIdB.index1 === secondId.index1)
        approachSpeed = readManifold(contact.manifold, normal);
      contact.delete();
    }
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

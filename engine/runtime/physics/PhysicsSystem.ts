import type { Behavior } from '../../behaviors/Behavior';
import type { Vector3 } from '../../project/primitives';
import type { ElementRecord, PhysicsBody } from '../../project/records/element';
import { DEFAULT_BODY } from '../../project/records/element';
import type { ProjectRecord } from '../../project/records/project';
import { MAX_COLLISION_GROUP_COUNT } from '../../project/records/project';
import { ReusableList } from '../ReusableList';
import { copyVector } from '../vectorMath';
import type { Entity } from '../world/Entity';
import type { World } from '../world/World';
import type { BodyOptions } from './Body';
import { Body } from './Body';
import { appendColliderOutline } from './colliderOutlines';
import { ContactTracker } from './ContactTracker';
import { JointSystem } from './JointSystem';
import type { PhysicsWorld } from './physicsBackend';
import { PhysicsQueries } from './PhysicsQueries';
import { createPose, readWorldPose } from './poses';

const STATIC_BODY: PhysicsBody = { ...DEFAULT_BODY, type: 'static' };

function createCollisionMasks({ ignoredCollisionPairs }: ProjectRecord): number[] {
  const masks = new Array<number>(MAX_COLLISION_GROUP_COUNT).fill(
    2 ** MAX_COLLISION_GROUP_COUNT - 1,
  );
  for (const [first, second] of ignoredCollisionPairs) {
    masks[first] &= ~(1 << second);
    masks[second] &= ~(1 << first);
  }
  return masks;
}

function findRequiredBodySettings(entity: Entity): PhysicsBody | null {
  const requiredBodies = entity.behaviors.flatMap(({ declaration }) => declaration.body ?? []);
  const requiredBody =
    requiredBodies.find(({ type }) => type === 'dynamic') ??
    requiredBodies.find(({ sensor }) => !sensor) ??
    requiredBodies[0];
  return requiredBody ? { ...DEFAULT_BODY, ...requiredBody } : null;
}

function observesContacts({ onTouch, declaration }: Behavior): boolean {
  return onTouch !== undefined || declaration.readsContacts === true;
}

function isQueued(body: Body): boolean {
  return body.isQueued;
}

function applyNestedPose(body: Body): void {
  body.applyNestedPose();
}

/** Keeps the bodies of a world in step with their entities. */
export class PhysicsSystem {
  bodyCount = 0;
  isStepping = false;
  readonly is2d: boolean;
  readonly gravity: Vector3;
  /** By collision group. */
  readonly collisionMasks: readonly number[];
  readonly joints = new JointSystem(this);
  readonly queries = new PhysicsQueries(this);

  /** Created with the first body. */
  private physicsWorld: PhysicsWorld | null = null;
  private readonly contacts: ContactTracker;
  private readonly queuedBodies = new ReusableList<Body>();
  /** The bodies whose entity has a parent, parents first. */
  private readonly nestedBodies = new Set<Body>();
  /** The settings that a record's behaviors need, which the spawned copies of a prefab share. */
  private readonly requiredSettingsByRecord = new WeakMap<ElementRecord, PhysicsBody | null>();

  constructor(private readonly world: World) {
    this.is2d = world.dimension === '2d';
    this.gravity = { ...world.scene.gravity };
    this.collisionMasks = createCollisionMasks(world.game.settings);
    this.contacts = new ContactTracker(world);
  }

  getPhysicsWorld(): PhysicsWorld {
    return (this.physicsWorld ??= this.world.game.physicsBackend.createWorld(
      this.gravity,
      this.contacts,
      this.world.scene.physicsIterations,
    ));
  }

  /** Gives a new entity its body, if it has one. Contacts cost time, so they are reported only if something may listen. */
  attachBody(entity: Entity, hasListeningScripts: boolean): void {
    const settings = this.findBodySettings(entity);
    if (!settings) return;
    const reportsContacts = hasListeningScripts || entity.behaviors.some(observesContacts);
    this.createBody(entity, settings, { reportsContacts, hasColliders: true });
    let ancestor = entity.parent;
    while (ancestor && !ancestor.body?.isDynamic()) ancestor = ancestor.parent;
    // A solid part that follows its parent would otherwise push the parent away forever.
    if (ancestor && settings.type !== 'dynamic' && !settings.sensor)
      this.joints.createJoint(ancestor, entity, 'filter');
  }

  requireAnchorBody(entity: Entity): Body {
    return (
      entity.body ??
      this.createBody(entity, STATIC_BODY, { reportsContacts: false, hasColliders: false })
    );
  }

  detachBody(entity: Entity): void {
    const { body } = entity;
    if (!body) return;
    this.joints.removeJoints(entity, null);
    this.contacts.endAllContacts(body);
    this.nestedBodies.delete(body);
    body.handle.destroy();
    body.isRemoved = true;
    entity.body = null;
    this.bodyCount -= 1;
  }

  /** Call when an entity that has a body gets or loses its parent. */
  updateNesting(body: Body): void {
    this.nestedBodies.delete(body);
    if (body.entity.parent) this.nestedBodies.add(body);
  }

  queueBody(body: Body): void {
    if (body.isQueued) return;
    body.isQueued = true;
    this.queuedBodies.push(body);
  }

  setGravity(gravity: Vector3): void {
    copyVector(this.gravity, gravity);
    this.physicsWorld?.setGravity(gravity);
  }

  prepareQueries(): void {
    this.physicsWorld?.prepareQueries();
  }

  step(deltaSeconds: number): void {
    if (!this.physicsWorld) return;
    for (let index = 0; index < this.queuedBodies.length; index += 1) {
      const body = this.queuedBodies.get(index);
      body.isQueued = !body.isRemoved && body.synchronize(deltaSeconds);
    }
    this.queuedBodies.retain(isQueued);
    this.isStepping = true;
    this.physicsWorld.step(deltaSeconds);
    this.nestedBodies.forEach(applyNestedPose);
    this.isStepping = false;
    this.contacts.dispatchEvents();
  }

  /** Returns the world x, y and z of both ends of each collider edge. It allocates, and is for debugging. */
  listColliderOutlines(): number[] {
    const coordinates: number[] = [];
    const pose = createPose();
    for (const entity of this.world.listInTreeOrder()) {
      if (!entity.body || !entity.isActive) continue;
      readWorldPose(entity, pose);
      for (const shape of entity.body.definition.shapes)
        appendColliderOutline(coordinates, shape, pose, this.is2d);
    }
    return coordinates;
  }

  dispose(): void {
    this.physicsWorld?.dispose();
    this.physicsWorld = null;
    // Static fields of scripts can keep entities beyond their scene.
    for (const entity of this.world.listInTreeOrder()) {
      if (entity.body) entity.body.isRemoved = true;
      entity.isDestroyed = true;
    }
    this.bodyCount = 0;
  }

  /** Without a body of its own, an entity gets the one that a behavior needs, or that its solid tiles do. */
  private findBodySettings(entity: Entity): PhysicsBody | null {
    const { record } = entity;
    if (record.body) return record.body;
    if (entity.is('tilemap') && entity.props.solidTiles.length > 0) return STATIC_BODY;
    if (entity.behaviors.length === 0 || entity.kind === 'ui') return null;
    if (!this.requiredSettingsByRecord.has(record))
      this.requiredSettingsByRecord.set(record, findRequiredBodySettings(entity));
    return this.requiredSettingsByRecord.get(record) ?? null;
  }

  private createBody(entity: Entity, settings: PhysicsBody, options: BodyOptions): Body {
    const body = new Body(entity, settings, options, this, this.getPhysicsWorld());
    entity.body = body;
    entity.markCarriesBody();
    this.updateNesting(body);
    this.bodyCount += 1;
    return body;
  }
}

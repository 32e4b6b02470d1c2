import { FRACTION } from '../../catalog/elements/sharedProperties';
import type { Vector3 } from '../../project/primitives';
import { STEP_SECONDS } from '../../runtime/limits';
import type { Body } from '../../runtime/physics/Body';
import {
  addVector,
  clamp,
  copyVector,
  createVector,
  getLength,
  scaleVector,
  setLength,
  setVector,
  UP,
} from '../../runtime/vectorMath';
import { getExtent, getOffsetTo } from '../../runtime/world/orientation';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { getFootY } from '../shared/CharacterMotor';
import { makeKinematic, TRIGGER_BODY } from '../shared/locomotion';
import { makeTrigger } from '../shared/makeTrigger';
import {
  declareNumber,
  declareOptions,
  declareTag,
  declareVector,
  SIGNED,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'forceField',
  icon: 'wind',
  category: 'level',
  body: TRIGGER_BODY,
  readsContacts: true,
  properties: {
    forceMode: declareOptions(['wind', 'conveyor', 'magnet', 'buoyancy']),
    // An acceleration, or a conveyor's speed. A negative magnet repels.
    strength: declareNumber(15, undefined, { ...SIGNED, step: 0.5 }),
    direction: { ...declareVector(1, 0, 0), visibleWhen: { forceMode: ['wind', 'conveyor'] } },
    // The fraction of the strength that is lost from the centre to the edge.
    falloff: { ...FRACTION, default: 0, visibleWhen: { forceMode: ['wind', 'magnet'] } },
    targetTag: declareTag(),
  },
});

/** The rate at which water slows a submerged body. */
const WATER_DRAG = 3;

const acceleration = createVector();
const vector = createVector();

/** Acts on the dynamic bodies that touch it. A conveyor may be solid. */
export class ForceField extends Behavior<typeof declaration> {
  static readonly declaration = declaration;

  override start(): void {
    if (this.params.forceMode === 'conveyor') makeKinematic(this.entity);
    else makeTrigger(this.entity);
  }

  override update(): void {
    for (let contact = this.entity.body?.contacts.first; contact; contact = contact.next)
      this.applyForce(contact.other);
  }

  private applyForce(body: Body): void {
    const { params } = this;
    if (!body.isDynamic() || !body.entity.matchesTag(params.targetTag)) return;
    if (params.forceMode === 'conveyor')
      body.entity.translate(this.getDirection(), params.strength * STEP_SECONDS);
    else
      body.applyImpulse(
        params.forceMode === 'buoyancy' ? this.computeBuoyancy(body) : this.computePull(body),
        body.settings.mass * STEP_SECONDS,
      );
  }

  private getDirection(): Vector3 {
    return setLength(
      this.entity.convertDirectionToWorld(copyVector(acceleration, this.params.direction)),
      1,
    );
  }

  private computePull(body: Body): Vector3 {
    const { entity, params } = this;
    const distance = getLength(getOffsetTo(body.entity, entity, acceleration));
    const { x, y, z } = getExtent(entity, vector);
    const strength =
      params.strength * (1 - params.falloff * Math.min(1, distance / Math.max(x, y, z)));
    return setLength(params.forceMode === 'wind' ? this.getDirection() : acceleration, strength);
  }

  private computeBuoyancy(body: Body): Vector3 {
    const { entity } = this;
    const surfaceY = entity.convertPointToWorld(
      setVector(vector, 0, entity.getBounds().max.y, 0),
    ).y;
    const submergedFraction = clamp((surfaceY - getFootY(body)) / (2 * body.box.halfSize.y), 0, 1);
    addVector(scaleVector(body.getVelocity(acceleration), -WATER_DRAG), UP, this.params.strength);
    return scaleVector(acceleration, submergedFraction);
  }
}

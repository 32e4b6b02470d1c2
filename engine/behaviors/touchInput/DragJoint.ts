import type { Vector3 } from '../../project/primitives';
import type { Body } from '../../runtime/physics/Body';
import { DEFAULT_JOINT_SETTINGS } from '../../runtime/physics/JointSystem';
import { addVector, copyVector, createVector, ORIGIN } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';

const SPRING_FREQUENCY_HERTZ = 6;
/** Limits the pull, in metres a second squared, so that a wall stops the body. */
const MAX_ACCELERATION = 400;

const position = createVector();

/** Pulls one point of a dynamic body towards a moving anchor, with a critically damped spring. */
export class DragJoint {
  private readonly anchor: Entity;

  /** `gripOffset` leads from the body's position to the pulled point, in world axes. */
  constructor(
    private readonly body: Body,
    private readonly gripOffset: Vector3,
  ) {
    const { entity, settings } = body;
    this.anchor = entity.world.spawnElement('empty', {
      name: 'dragAnchor',
      transform: { pos: addVector(entity.getPosition(createVector()), gripOffset) },
    });
    entity.world.physics.joints.createJoint(this.anchor, entity, 'drag', {
      ...DEFAULT_JOINT_SETTINGS,
      springFrequency: SPRING_FREQUENCY_HERTZ,
      springDamping: 1,
      maxMotorForce: MAX_ACCELERATION * settings.mass,
    });
  }

  /** `goal` is where the body's position would be if it did not turn. */
  pullTowards(goal: Vector3): void {
    this.anchor.teleport(addVector(copyVector(position, goal), this.gripOffset));
    // An impulse of zero wakes a sleeping body.
    this.body.applyImpulse(ORIGIN);
  }

  destroy(): void {
    const { world } = this.anchor;
    world.physics.joints.removeJoints(this.anchor, null);
    world.destroyEntity(this.anchor);
  }
}

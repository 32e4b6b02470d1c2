import type { Vector3 } from '../../project/primitives';
import { addVector, createVector, scaleVector, setToHeading } from '../../runtime/vectorMath';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { makeKinematic } from '../shared/locomotion';
import {
  declareAngle,
  declareDistance,
  declareDuration,
  ELEMENT_REFERENCE,
  SIGNED,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'orbitTarget',
  icon: 'orbit',
  category: 'movement',
  writesPosition: true,
  properties: {
    // Without a target, it circles the point where it starts.
    target: ELEMENT_REFERENCE,
    radius: declareDistance(2),
    // A negative period circles the other way.
    period: declareDuration(4, SIGNED),
    startAngle: declareAngle(0, 360),
  },
});

const position = createVector();

export class OrbitTarget extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private readonly center = createVector();
  private turnedDegrees = 0;

  override start(): void {
    makeKinematic(this.entity);
    this.entity.getPosition(this.center);
    this.entity.teleport(this.computePosition());
  }

  override lateUpdate(deltaSeconds: number): void {
    if (this.params.period !== 0) this.turnedDegrees += (360 * deltaSeconds) / this.params.period;
    this.entity.setPosition(this.computePosition());
  }

  private computePosition(): Vector3 {
    const { target, radius, startAngle } = this.params;
    this.findElement(target)?.getPosition(this.center);
    return addVector(
      scaleVector(
        setToHeading(position, this.world.dimension, startAngle + this.turnedDegrees),
        radius,
      ),
      this.center,
    );
  }
}

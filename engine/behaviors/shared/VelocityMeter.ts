import type { Vector3 } from '../../project/primitives';
import {
  copyVector,
  createVector,
  ORIGIN,
  scaleVector,
  subtractVector,
} from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';

const position = createVector();

/** Measures the velocity of any entity, with or without a body, from its position in each step. */
export class VelocityMeter {
  readonly velocity = createVector();
  private readonly previousPosition = createVector();
  private entity: Entity | null = null;

  measure(entity: Entity, deltaSeconds: number): Vector3 {
    entity.getPosition(position);
    if (entity.body?.isDynamic()) entity.body.getVelocity(this.velocity);
    else if (entity === this.entity)
      scaleVector(
        subtractVector(copyVector(this.velocity, position), this.previousPosition),
        1 / deltaSeconds,
      );
    else copyVector(this.velocity, ORIGIN);
    copyVector(this.previousPosition, position);
    this.entity = entity;
    return this.velocity;
  }
}

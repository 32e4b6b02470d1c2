import { createVector } from '../../runtime/vectorMath';
import type { SteadyMotion } from '../../runtime/world/TransformStore';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { declareNumber, declareOptions, SIGNED } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'constantRotation',
  icon: 'rotate-cw',
  category: 'movement',
  properties: {
    axis: { ...declareOptions(['x', 'y', 'z']), default: 'y', dimension: '3d' },
    degreesPerSecond: declareNumber(90, 'degreesPerSecond', { ...SIGNED, step: 5 }),
  },
});

const rotation = createVector();

export class ConstantRotation extends Behavior<typeof declaration> {
  static readonly declaration = declaration;

  override addSteadyMotion(motion: SteadyMotion): boolean {
    if (this.turnsInPlane()) motion.degreesPerSecond += this.params.degreesPerSecond;
    return this.turnsInPlane();
  }

  override update(deltaSeconds: number): void {
    const { entity, params } = this;
    const degrees = params.degreesPerSecond * deltaSeconds;
    if (this.turnsInPlane()) return entity.setAngle(entity.getAngle() + degrees);
    entity.getRotation(rotation);
    if (params.axis === 'x') rotation.x += degrees;
    else rotation.z += degrees;
    entity.setRotation(rotation);
  }

  private turnsInPlane(): boolean {
    return this.params.axis === 'y' || this.world.dimension === '2d';
  }
}

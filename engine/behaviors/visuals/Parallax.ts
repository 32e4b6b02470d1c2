import { transformPoint } from '../../math/matrix4';
import type { Vector3 } from '../../project/primitives';
import { createVector, ORIGIN, setVector, subtractVector } from '../../runtime/vectorMath';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import type { AxisOption } from '../shared/axisLimits';
import { includesAxis } from '../shared/axisLimits';
import { declareOptions } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'parallax',
  icon: 'mountain',
  category: 'visuals',
  dimension: '2d',
  writesPosition: true,
  properties: {
    // 0 stays fixed on the screen, and 1 moves with the world.
    scrollFactor: { type: 'vector2', default: { x: 0.3, y: 0.3 }, step: 0.05 },
    autoScrollVelocity: { type: 'vector2', default: { x: 0, y: 0 }, unit: 'metersPerSecond' },
    repeatAxes: declareOptions(['horizontal', 'vertical', 'both', 'none']),
  },
});

const vector = createVector();

export class Parallax extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private readonly previousViewCenter = createVector();

  override start(): void {
    this.readViewCenter(this.previousViewCenter);
    this.setRepeat(this.params.repeatAxes);
  }

  override resume(): void {
    this.start();
  }

  override onParameterChange(): void {
    this.setRepeat(this.params.repeatAxes);
  }

  override updateForView(deltaSeconds: number): void {
    const { scrollFactor, autoScrollVelocity } = this.params;
    const { x, y } = subtractVector(this.readViewCenter(vector), this.previousViewCenter);
    this.readViewCenter(this.previousViewCenter);
    this.entity.translate(
      setVector(
        vector,
        x * (1 - scrollFactor.x) + autoScrollVelocity.x * deltaSeconds,
        y * (1 - scrollFactor.y) + autoScrollVelocity.y * deltaSeconds,
        0,
      ),
    );
  }

  private readViewCenter(result: Vector3): Vector3 {
    return transformPoint(this.world.camera.view.worldMatrix, ORIGIN, result);
  }

  private setRepeat(repeatAxes: AxisOption): void {
    const { entity } = this;
    const { min, max } = entity.getBounds();
    const scale = entity.getWorldScale(vector);
    const repeat = (entity.repeat =
      repeatAxes === 'none' ? null : (entity.repeat ?? { x: 0, y: 0 }));
    if (repeat) {
      repeat.x = includesAxis(repeatAxes, 'x') ? Math.abs((max.x - min.x) * scale.x) : 0;
      repeat.y = includesAxis(repeatAxes, 'y') ? Math.abs((max.y - min.y) * scale.y) : 0;
    }
    this.world.listener?.onAppearanceChange(entity);
  }
}

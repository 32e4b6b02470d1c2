import { createVector } from '../../runtime/vectorMath';
import { getExtent } from '../../runtime/world/orientation';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { AXIS_OPTIONS, includesAxis } from '../shared/axisLimits';
import { declareDistance } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'screenWrap',
  icon: 'repeat',
  category: 'movement',
  dimension: '2d',
  properties: { axes: AXIS_OPTIONS, margin: declareDistance(0) },
  events: { wrapped: [] },
});

const position = createVector();
const extent = createVector();

function wrapCoordinate(value: number, min: number, max: number): number {
  return value < min || value > max
    ? value - (max - min) * Math.floor((value - min) / (max - min))
    : value;
}

/** The entity wraps once it is wholly outside the view. */
export class ScreenWrap extends Behavior<typeof declaration> {
  static readonly declaration = declaration;

  override lateUpdate(): void {
    const { entity } = this;
    const { viewMin, viewMax } = entity.world.camera;
    const { x, y } = entity.getPosition(position);
    if (x >= viewMin.x && x <= viewMax.x && y >= viewMin.y && y <= viewMax.y) return;
    const { axes, margin } = this.params;
    getExtent(entity, extent);
    if (includesAxis(axes, 'x'))
      position.x = wrapCoordinate(x, viewMin.x - extent.x - margin, viewMax.x + extent.x + margin);
    if (includesAxis(axes, 'y'))
      position.y = wrapCoordinate(y, viewMin.y - extent.y - margin, viewMax.y + extent.y + margin);
    if (position.x === x && position.y === y) return;
    entity.teleport(position);
    this.raiseEvent('wrapped');
  }
}

import {
  addVector,
  clamp,
  clampVector,
  copyVector,
  createVector,
  getDistance,
  getDotProduct,
  ONES,
  setLength,
  subtractVector,
} from '../../runtime/vectorMath';
import { getExtent } from '../../runtime/world/orientation';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { declareDistance, declareOptions, declareVector, SIGNED } from '../shared/parameters';

const WHEN_REGION = { visibleWhen: { boundsSource: ['region'] } } as const;

const declaration = declareBehavior({
  key: 'keepInBounds',
  icon: 'square-dashed',
  category: 'movement',
  properties: {
    boundsSource: declareOptions(['view', 'region']),
    boundsMin: { ...declareVector(-8, -8, -8, 'meters'), ...WHEN_REGION },
    boundsMax: { ...declareVector(8, 8, 8, 'meters'), ...WHEN_REGION },
    margin: declareDistance(0, SIGNED),
  },
});

const position = createVector();
const clamped = createVector();
const min = createVector();
const max = createVector();
const extent = createVector();
const velocity = createVector();

export class KeepInBounds extends Behavior<typeof declaration> {
  static readonly declaration = declaration;

  override updateForView(): void {
    const { entity } = this;
    entity.getPosition(position);
    getExtent(entity, extent);
    if (this.params.boundsSource === 'view') this.clampToView();
    else this.clampToRegion();
    if (getDistance(clamped, position) < 1e-6) return;
    entity.setPosition(clamped);
    if (!entity.body?.isDynamic()) return;
    const inward = setLength(subtractVector(clamped, position), 1);
    entity.body.getVelocity(velocity);
    entity.body.setVelocity(
      addVector(velocity, inward, Math.max(0, -getDotProduct(velocity, inward))),
    );
  }

  private clampToRegion(): void {
    const { boundsMin, boundsMax, margin } = this.params;
    addVector(addVector(copyVector(min, boundsMin), extent), ONES, margin);
    addVector(subtractVector(copyVector(max, boundsMax), extent), ONES, -margin);
    clampVector(copyVector(clamped, position), min, max);
    if (this.world.dimension === '2d') clamped.z = 0;
  }

  private clampToView(): void {
    const { camera } = this.world;
    const { viewport, halfWidth, isPerspective } = camera.view;
    const { x, y, z: depth } = camera.view.projectPoint(position, clamped);
    const pixelsPerMeter = viewport.width / (2 * halfWidth * (isPerspective ? depth : 1));
    const insetX = (extent.x + this.params.margin) * pixelsPerMeter;
    const insetY = (extent.y + this.params.margin) * pixelsPerMeter;
    const screenX = clamp(x, viewport.x + insetX, viewport.x + viewport.width - insetX);
    const screenY = clamp(y, viewport.y + insetY, viewport.y + viewport.height - insetY);
    if (screenX === x && screenY === y) copyVector(clamped, position);
    else camera.convertScreenPoint(screenX, screenY, position, clamped);
  }
}

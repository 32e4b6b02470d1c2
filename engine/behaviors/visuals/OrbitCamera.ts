import { RADIANS_PER_DEGREE } from '../../math/angles';
import type { CastFilter } from '../../runtime/physics/PhysicsQueries';
import {
  addVector,
  clamp,
  copyVector,
  createVector,
  getSmoothingFraction,
  interpolate,
  ORIGIN,
  scaleVector,
  setToHeading,
} from '../../runtime/vectorMath';
import { faceDirection } from '../../runtime/world/orientation';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { findCameraTarget, getDrivenCamera, readLookInput } from '../shared/cameraRig';
import { isFixedSolid } from '../shared/locomotion';
import {
  declareAction,
  declareDistance,
  declareNumber,
  declareVector,
  ELEMENT_REFERENCE,
  POSITIVE,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'orbitCamera',
  icon: 'rotate-3d',
  category: 'visuals',
  dimension: '3d',
  properties: {
    target: ELEMENT_REFERENCE,
    // From the target to the point that the camera looks at.
    offset: declareVector(0, 1, 0, 'meters'),
    distance: declareDistance(8, POSITIVE),
    // Degrees above the horizontal.
    pitchRange: {
      type: 'range',
      default: { min: 5, max: 70 },
      min: -89,
      max: 89,
      step: 1,
      unit: 'degrees',
    },
    sensitivity: declareNumber(0.25, undefined, { max: 2, step: 0.01, hasSlider: true }),
    // 0 lets the camera pass through walls.
    collisionRadius: declareDistance(0.3),
    lookAction: declareAction('aim'),
  },
});

/** The camera jumps in front of a wall at once, and eases back out. */
const RETURN_SMOOTHING_SECONDS = 0.2;

const pivot = createVector();
const vector = createVector();

export class OrbitCamera extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private yaw = 0;
  private pitch = 0;
  private currentDistance = this.params.distance;
  private readonly wallFilter: CastFilter = { source: null, accepts: isFixedSolid };

  override start(): void {
    const { x, y } = getDrivenCamera(this.entity).getRotation(vector);
    this.yaw = y;
    this.pitch = -x;
    this.lateUpdate(0);
  }

  override lateUpdate(deltaSeconds: number): void {
    const { entity, params, world } = this;
    const target = findCameraTarget(entity, params.target);
    if (target && !target.isActive) return;
    const look = readLookInput(
      world.game,
      params.lookAction,
      params.sensitivity,
      deltaSeconds,
      vector,
    );
    this.yaw -= look.x;
    this.pitch = clamp(this.pitch - look.y, params.pitchRange.min, params.pitchRange.max);
    addVector(target?.getPosition(pivot) ?? copyVector(pivot, ORIGIN), params.offset);
    const pitchRadians = this.pitch * RADIANS_PER_DEGREE;
    scaleVector(setToHeading(vector, '3d', this.yaw), Math.cos(pitchRadians)).y =
      Math.sin(pitchRadians);

    this.wallFilter.source = target;
    const wall =
      params.collisionRadius > 0
        ? world.physics.queries.cast(
            pivot,
            vector,
            params.distance,
            params.collisionRadius,
            this.wallFilter,
          )
        : null;
    const freeDistance = wall?.distance || params.distance;
    this.currentDistance = Math.min(
      freeDistance,
      interpolate(
        this.currentDistance,
        freeDistance,
        getSmoothingFraction(RETURN_SMOOTHING_SECONDS, deltaSeconds),
      ),
    );
    const camera = getDrivenCamera(entity);
    camera.setPosition(addVector(pivot, vector, this.currentDistance));
    faceDirection(camera, scaleVector(vector, -1));
  }
}

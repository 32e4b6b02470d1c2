import type { Vector3 } from '../../project/primitives';
import { STEP_SECONDS } from '../../runtime/limits';
import {
  addVector,
  clamp,
  clampVector,
  copyVector,
  createVector,
  getSmoothingFraction,
  interpolateVectors,
  ONES,
  scaleVector,
  setVector,
  subtractVector,
} from '../../runtime/vectorMath';
import { faceDirection } from '../../runtime/world/orientation';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { AXIS_OPTIONS, restrictToAxes } from '../shared/axisLimits';
import { findCameraTarget, getDrivenCamera } from '../shared/cameraRig';
import { projectOnWalkable } from '../shared/locomotion';
import {
  declareDistance,
  declareDuration,
  declareFlag,
  declareVector,
  ELEMENT_REFERENCE,
} from '../shared/parameters';
import { VelocityMeter } from '../shared/VelocityMeter';

const WHEN_BOUNDED = { visibleWhen: { hasBounds: [true] } } as const;

const declaration = declareBehavior({
  key: 'cameraFollow',
  icon: 'video',
  category: 'visuals',
  properties: {
    target: ELEMENT_REFERENCE,
    offset: declareVector(0, 0, 0, 'meters'),
    smoothing: declareDuration(0.15),
    // How far the target can stray on each axis before the camera moves.
    deadZone: declareDistance(0),
    // The camera leads by this many seconds of the target's horizontal movement.
    lookAhead: declareDuration(0),
    axes: AXIS_OPTIONS,
    looksAtTarget: { ...declareFlag(true), dimension: '3d' },
    // In 2D the view's edges stay within the bounds, and in 3D the camera does.
    hasBounds: declareFlag(false),
    boundsMin: { ...declareVector(-20, -10, -20, 'meters'), ...WHEN_BOUNDED },
    boundsMax: { ...declareVector(20, 10, 20, 'meters'), ...WHEN_BOUNDED },
  },
  defaults3d: { offset: { x: 0, y: 5, z: 9 } },
});

const LEAD_SMOOTHING_SECONDS = 0.4;

const position = createVector();
const goal = createVector();
const min = createVector();
const max = createVector();
const viewSize = createVector();

/** Bounds that are smaller than the view hold it at their centre. */
function clampOrCenter(value: number, start: number, end: number): number {
  return start > end ? (start + end) / 2 : clamp(value, start, end);
}

export class CameraFollow extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private readonly targetMeter = new VelocityMeter();
  private readonly lead = createVector();
  /** The point that the dead zone is centred on. */
  private readonly focus = createVector();
  private hasFocus = false;

  override start(): void {
    this.lateUpdate(STEP_SECONDS);
  }

  override lateUpdate(deltaSeconds: number): void {
    const { entity, params, focus, lead, world } = this;
    const target = findCameraTarget(entity, params.target);
    if (!target?.isActive) return;
    const camera = getDrivenCamera(entity);
    const deadZone = this.hasFocus ? params.deadZone : 0;
    target.getPosition(position);
    clampVector(
      focus,
      addVector(copyVector(min, position), ONES, -deadZone),
      addVector(copyVector(max, position), ONES, deadZone),
    );
    scaleVector(
      projectOnWalkable(target, copyVector(goal, this.targetMeter.measure(target, deltaSeconds))),
      params.lookAhead,
    );
    interpolateVectors(
      lead,
      lead,
      goal,
      getSmoothingFraction(LEAD_SMOOTHING_SECONDS, deltaSeconds),
    );

    addVector(addVector(copyVector(goal, focus), lead), params.offset);
    restrictToAxes(goal, params.axes, camera.getPosition(position));
    if (params.hasBounds) this.clampToBounds(goal);
    camera.setPosition(
      interpolateVectors(
        position,
        position,
        goal,
        this.hasFocus ? getSmoothingFraction(params.smoothing, deltaSeconds) : 1,
      ),
    );
    // The direction is taken from the goal, so that smoothing does not swing the view.
    if (world.dimension === '3d' && params.looksAtTarget)
      faceDirection(camera, subtractVector(addVector(copyVector(position, focus), lead), goal));
    this.hasFocus = true;
  }

  private clampToBounds(point: Vector3): void {
    const { boundsMin, boundsMax } = this.params;
    const { camera, dimension } = this.world;
    subtractVector(copyVector(viewSize, camera.viewMax), camera.viewMin);
    const insetFactor = dimension === '2d' ? 0.5 : 0;
    addVector(copyVector(min, boundsMin), viewSize, insetFactor);
    addVector(copyVector(max, boundsMax), viewSize, -insetFactor);
    setVector(
      point,
      clampOrCenter(point.x, min.x, max.x),
      clampOrCenter(point.y, min.y, max.y),
      clampOrCenter(point.z, min.z, max.z),
    );
  }
}

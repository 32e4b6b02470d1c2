import type { Vector3 } from '../../project/primitives';
import { applyEasing } from '../../runtime/animation/easing';
import { TIME_TOLERANCE } from '../../runtime/limits';
import {
  addVector,
  createVector,
  getDistance,
  interpolateVectors,
  ORIGIN,
} from '../../runtime/vectorMath';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { makeKinematic } from '../shared/locomotion';
import {
  declareDuration,
  declareOptions,
  declareSpeed,
  EASING_OPTIONS,
  INDEX,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'followPath',
  icon: 'route',
  category: 'movement',
  writesPosition: true,
  properties: {
    // The path starts where the element is, and then visits these offsets from there.
    waypoints: { type: 'points', default: [{ x: 3, y: 0, z: 0 }] },
    speed: declareSpeed(2),
    loopMode: declareOptions(['pingPong', 'loop', 'once']),
    waitTime: declareDuration(0),
    easing: EASING_OPTIONS,
  },
  events: { reached: [INDEX], finished: [] },
});

const position = createVector();

export class FollowPath extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  /** In the parent's space, so that the path moves with the parent. */
  private points: Vector3[] = [];
  private index = 0;
  private indexStep = 1;
  private travelledDistance = 0;
  private remainingWaitSeconds = 0;

  override start(): void {
    const { entity } = this;
    makeKinematic(entity);
    const worldPoints = [ORIGIN, ...this.params.waypoints].map((point) =>
      addVector(entity.getPosition(createVector()), point),
    );
    this.points = worldPoints.map((point) => entity.parent?.convertPointToLocal(point) ?? point);
  }

  override update(deltaSeconds: number): void {
    const { params, points } = this;
    const isAtEnd = this.index === (this.indexStep > 0 ? points.length - 1 : 0);
    if (points.length < 2 || (isAtEnd && params.loopMode === 'once')) return;
    this.remainingWaitSeconds -= deltaSeconds;
    if (this.remainingWaitSeconds > -TIME_TOLERANCE) return;
    if (isAtEnd && params.loopMode === 'pingPong') this.indexStep *= -1;
    const nextIndex = (this.index + this.indexStep + points.length) % points.length;
    const length = getDistance(points[this.index], points[nextIndex]);
    this.travelledDistance += params.speed * deltaSeconds;
    const hasArrived = this.travelledDistance >= length - TIME_TOLERANCE;
    const fraction = hasArrived ? 1 : applyEasing(params.easing, this.travelledDistance / length);
    this.entity.setLocalPosition(
      interpolateVectors(position, points[this.index], points[nextIndex], fraction),
    );
    if (!hasArrived) return;
    this.travelledDistance = params.waitTime > 0 ? 0 : this.travelledDistance - length;
    this.remainingWaitSeconds = params.waitTime;
    this.index = nextIndex;
    this.raiseEvent('reached', nextIndex);
    if (params.loopMode === 'once' && nextIndex === points.length - 1) this.raiseEvent('finished');
  }
}

import type { Vector3 } from '../../project/primitives';
import { applyEasing, getLoopTime } from '../../runtime/animation/easing';
import { interpolateColors } from '../../runtime/animation/keyframeSampling';
import { TIME_TOLERANCE } from '../../runtime/limits';
import {
  clamp,
  copyVector,
  createVector,
  interpolate,
  scaleVector,
} from '../../runtime/vectorMath';
import { getSubtreeProp, setSubtreeProp } from '../../runtime/world/EntityTree';
import type { BehaviorFunctions } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { makeKinematic } from '../shared/locomotion';
import {
  declareDuration,
  declareNumber,
  declareOptions,
  declareVector,
  EASING_OPTIONS,
  POSITIVE,
  SIGNED,
} from '../shared/parameters';
import { TRIGGER_PROPERTIES, TriggeredBehavior } from '../shared/TriggeredBehavior';

const declaration = declareBehavior({
  key: 'tween',
  icon: 'spline',
  category: 'visuals',
  properties: {
    property: declareOptions(['scale', 'position', 'angle', 'opacity', 'tint']),
    // A factor of the starting scale, an angle to turn by, or an opacity.
    endValue: declareNumber(1.3, undefined, {
      ...SIGNED,
      visibleWhen: { property: ['scale', 'angle', 'opacity'] },
    }),
    endOffset: { ...declareVector(0, 1, 0, 'meters'), visibleWhen: { property: ['position'] } },
    endColor: { type: 'color', default: '#FF5C7A', visibleWhen: { property: ['tint'] } },
    duration: declareDuration(0.6, POSITIVE),
    easing: { ...EASING_OPTIONS, default: 'easeInOut' },
    delay: declareDuration(0),
    loopMode: declareOptions(['pingPong', 'once', 'loop']),
    ...TRIGGER_PROPERTIES,
  },
  events: { finished: [] },
  functions: { play: {} },
});

const vector = createVector();

export class Tween
  extends TriggeredBehavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  /** Negative during the delay, and null while it does not play. */
  private elapsedSeconds: number | null = null;
  /** Position and angle change by the difference, so they add to other movement. */
  private appliedFraction = 0;
  private startState: { scale: Vector3; opacity: number; tint: string } | null = null;

  play(): void {
    const { entity } = this;
    this.startState ??= {
      scale: entity.getScale(createVector()),
      opacity: (getSubtreeProp(entity, 'opacity') as number | undefined) ?? 1,
      tint: (getSubtreeProp(entity, 'tint') as string | undefined) ?? '#FFFFFF',
    };
    if (this.params.property === 'position') makeKinematic(entity);
    this.elapsedSeconds = -this.params.delay;
  }

  override update(deltaSeconds: number): void {
    const { duration, loopMode, easing, trigger } = this.params;
    if (this.elapsedSeconds === null) return;
    this.elapsedSeconds += deltaSeconds;
    if (this.elapsedSeconds <= 0) return;
    // A triggered ping-pong goes there and back once, as a pulse.
    const playSeconds =
      loopMode === 'once'
        ? duration
        : loopMode === 'pingPong' && trigger !== 'start'
          ? 2 * duration
          : Infinity;
    const isFinished = this.elapsedSeconds >= playSeconds - TIME_TOLERANCE;
    this.apply(
      applyEasing(
        easing,
        getLoopTime(loopMode, isFinished ? playSeconds : this.elapsedSeconds, duration) / duration,
      ),
    );
    if (!isFinished) return;
    this.elapsedSeconds = null;
    this.raiseEvent('finished');
  }

  private apply(fraction: number): void {
    const { entity, startState } = this;
    const { property, endValue, endOffset, endColor } = this.params;
    const change = fraction - this.appliedFraction;
    this.appliedFraction = fraction;
    if (!startState) return;
    if (property === 'position') entity.translate(endOffset, change);
    else if (property === 'angle') entity.setAngle(entity.getAngle() + endValue * change);
    else if (property === 'scale')
      entity.setScale(
        scaleVector(copyVector(vector, startState.scale), interpolate(1, endValue, fraction)),
      );
    else if (property === 'opacity')
      setSubtreeProp(
        entity,
        'opacity',
        clamp(interpolate(startState.opacity, endValue, fraction), 0, 1),
      );
    else setSubtreeProp(entity, 'tint', interpolateColors(startState.tint, endColor, fraction));
  }
}

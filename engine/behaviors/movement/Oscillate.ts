import { FRACTION } from '../../catalog/elements/sharedProperties';
import { addVector, copyVector, createVector, setLength } from '../../runtime/vectorMath';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { makeKinematic } from '../shared/locomotion';
import {
  declareDistance,
  declareDuration,
  declareFlag,
  declareNumber,
  declareOptions,
  declareVector,
  POSITIVE,
} from '../shared/parameters';

const WHEN_POSITION = { visibleWhen: { property: ['position'] } } as const;

const declaration = declareBehavior({
  key: 'oscillate',
  icon: 'audio-waveform',
  category: 'movement',
  properties: {
    property: declareOptions(['position', 'angle', 'scale']),
    amplitude: declareDistance(0.5, WHEN_POSITION),
    direction: { ...declareVector(0, 1, 0), ...WHEN_POSITION },
    angleAmplitude: declareNumber(20, 'degrees', { step: 1, visibleWhen: { property: ['angle'] } }),
    scaleAmplitude: { ...FRACTION, default: 0.15, visibleWhen: { property: ['scale'] } },
    period: declareDuration(2, POSITIVE),
    waveform: declareOptions(['sine', 'triangle', 'square', 'sawtooth']),
    randomPhase: declareFlag(false),
  },
});

/** Each takes the fraction of a period, and gives a value from -1 to 1. */
const WAVEFORMS = {
  sine: (phase: number) => Math.sin(2 * Math.PI * phase),
  triangle: (phase: number) => 1 - 4 * Math.abs(((phase + 0.25) % 1) - 0.5),
  square: (phase: number) => (phase < 0.5 ? 1 : -1),
  sawtooth: (phase: number) => 2 * ((phase + 0.5) % 1) - 1,
};

const vector = createVector();

/** Applies only the change of the wave, so it adds to whatever else moves the entity. */
export class Oscillate extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private phase = 0;
  private appliedValue = 0;
  private readonly baseScale = createVector();

  override start(): void {
    if (this.params.randomPhase) this.phase = this.world.game.random.getFraction();
    if (this.params.property === 'position') makeKinematic(this.entity);
    this.entity.getScale(this.baseScale);
  }

  override update(deltaSeconds: number): void {
    const { entity, params } = this;
    this.phase = (this.phase + deltaSeconds / params.period) % 1;
    const amplitude =
      params.property === 'position'
        ? params.amplitude
        : params.property === 'angle'
          ? params.angleAmplitude
          : params.scaleAmplitude;
    const change = amplitude * WAVEFORMS[params.waveform](this.phase) - this.appliedValue;
    this.appliedValue += change;
    if (params.property === 'position')
      entity.translate(setLength(copyVector(vector, params.direction), change));
    else if (params.property === 'angle') entity.setAngle(entity.getAngle() + change);
    else
      entity.setScale(
        addVector(
          entity.getScale(vector),
          this.baseScale,
          change * Math.sign(vector.x * this.baseScale.x || 1),
        ),
      );
  }
}

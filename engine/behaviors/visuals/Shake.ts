import type { Vector3 } from '../../project/primitives';
import { Vibration } from '../../runtime/animation/Vibration';
import { copyVector, createVector, ORIGIN, subtractVector } from '../../runtime/vectorMath';
import type { BehaviorFunctions } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import {
  declareDistance,
  declareDuration,
  declareFlag,
  declareNumber,
  POSITIVE,
} from '../shared/parameters';
import { TRIGGER_PROPERTIES, TriggeredBehavior } from '../shared/TriggeredBehavior';

const declaration = declareBehavior({
  key: 'shake',
  icon: 'vibrate',
  category: 'visuals',
  properties: {
    amplitude: declareDistance(0.15, { step: 0.01 }),
    // Above half the step rate, a wave cannot be sampled.
    frequency: declareNumber(20, 'hertz', { ...POSITIVE, max: 28, step: 1 }),
    duration: declareDuration(0.4),
    shakesCamera: declareFlag(false),
    ...TRIGGER_PROPERTIES,
  },
  functions: { play: {} },
});

const offset = createVector();

export class Shake
  extends TriggeredBehavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private readonly vibration = new Vibration();
  private readonly appliedOffset = createVector();

  play(): void {
    const { amplitude, frequency, duration, shakesCamera } = this.params;
    if (shakesCamera || this.entity.kind === 'camera')
      this.world.camera.shake(amplitude, duration, frequency);
    else this.vibration.start(amplitude, frequency, duration);
  }

  override stop(): void {
    this.vibration.stop();
    this.applyOffset(ORIGIN);
  }

  override lateUpdate(deltaSeconds: number): void {
    if (this.vibration.isRunning()) this.applyOffset(this.vibration.advance(deltaSeconds, offset));
  }

  private applyOffset(newOffset: Vector3): void {
    this.entity.translate(subtractVector(this.appliedOffset, newOffset), -1);
    copyVector(this.appliedOffset, newOffset);
  }
}

import { SECONDS } from '../../catalog/gameplay/functionGroups';
import { TIME_TOLERANCE } from '../../runtime/limits';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { declareDuration, declareFlag, POSITIVE, VARIABLE_REFERENCE } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'countdownTimer',
  icon: 'timer',
  category: 'gameRules',
  properties: {
    duration: declareDuration(30, { ...POSITIVE, step: 1 }),
    // Receives the remaining whole seconds, rounded up.
    variable: VARIABLE_REFERENCE,
    repeat: declareFlag(false),
    autoStart: declareFlag(true),
  },
  events: { finished: [] },
  functions: {
    startCountdown: {},
    pauseCountdown: {},
    addTime: { parameters: [SECONDS] },
    getRemainingTime: { returns: 'number' },
  },
});

export class CountdownTimer
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private remainingSeconds = this.params.duration;
  private isCounting = this.params.autoStart;

  override start(): void {
    this.addTime(0);
  }

  override update(deltaSeconds: number): void {
    if (!this.isCounting) return;
    this.addTime(-deltaSeconds);
    if (this.remainingSeconds > TIME_TOLERANCE) return;
    this.isCounting = false;
    if (this.params.repeat) this.startCountdown();
    this.raiseEvent('finished');
  }

  /** Continues after a pause, and starts over after the end. */
  startCountdown(): void {
    if (this.remainingSeconds <= TIME_TOLERANCE) this.addTime(this.params.duration);
    this.isCounting = true;
  }

  pauseCountdown(): void {
    this.isCounting = false;
  }

  addTime(seconds: number): void {
    this.remainingSeconds = Math.max(0, this.remainingSeconds + seconds);
    this.findVariable(this.params.variable)?.assign(
      Math.ceil(this.remainingSeconds - TIME_TOLERANCE),
    );
  }

  getRemainingTime(): number {
    return this.remainingSeconds;
  }
}

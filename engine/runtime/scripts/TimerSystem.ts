import { retainItems } from '../arrays';
import { TIME_TOLERANCE } from '../limits';
import type { Entity } from '../world/Entity';
import type { World } from '../world/World';

const DEFAULT_INTERVAL_SECONDS = 1;

interface Timer {
  owner: Entity | null;
  name: string;
  period: number;
  repeats: boolean;
  remainingSeconds: number;
  isStopped: boolean;
  /** Runs in place of the event. */
  callback?: () => void;
}

function isRunning({ isStopped, owner }: Timer): boolean {
  return !isStopped && !owner?.isDestroyed;
}

/** Raises `timer` and `interval` events, each at most once a step. */
export class TimerSystem {
  private readonly timers: Timer[] = [];
  private readonly timersByOwner = new WeakMap<Entity | World, Map<string, Timer>>();

  constructor(private readonly world: World) {}

  /** Restarts the owner's timer of the same name. A null owner is the scene. */
  startTimer(owner: Entity | null, name: string, period: number, repeats: boolean): void {
    this.stopTimer(owner, name);
    const timer = { owner, name, period, repeats, remainingSeconds: period, isStopped: false };
    const timersByName = this.timersByOwner.get(owner ?? this.world) ?? new Map<string, Timer>();
    this.timersByOwner.set(owner ?? this.world, timersByName.set(name, timer));
    this.timers.push(timer);
  }

  /** Runs `callback` after a delay of game time, even if the entity that asked is disabled meanwhile. */
  schedule(seconds: number, callback: () => void): void {
    this.timers.push({
      owner: null,
      name: '',
      period: seconds,
      repeats: false,
      remainingSeconds: seconds,
      isStopped: false,
      callback,
    });
  }

  stopTimer(owner: Entity | null, name: string): void {
    const timersByName = this.timersByOwner.get(owner ?? this.world);
    const timer = timersByName?.get(name);
    if (timer) timer.isStopped = true;
    timersByName?.delete(name);
  }

  update(deltaSeconds: number): void {
    retainItems(this.timers, isRunning);
    const timerCount = this.timers.length;
    for (let index = 0; index < timerCount; index += 1) {
      const timer = this.timers[index];
      if (timer.isStopped || timer.owner?.isActive === false) continue;
      timer.remainingSeconds -= deltaSeconds;
      if (timer.remainingSeconds > TIME_TOLERANCE) continue;
      if (timer.callback) {
        timer.isStopped = true;
        timer.callback();
        continue;
      }
      if (timer.repeats) timer.remainingSeconds += timer.period;
      else this.stopTimer(timer.owner, timer.name);
      this.world.events.raise('timer', timer.owner, timer.name);
    }
    this.updateIntervals(deltaSeconds);
  }

  private updateIntervals(deltaSeconds: number): void {
    const subscriptions = this.world.scripts.listSubscriptions('interval');
    for (let index = 0; index < subscriptions.length; index += 1) {
      const subscription = subscriptions[index];
      if (!subscription.isListening) continue;
      const period = Number(subscription.filter ?? DEFAULT_INTERVAL_SECONDS);
      subscription.elapsedSeconds += deltaSeconds;
      if (subscription.elapsedSeconds < period - TIME_TOLERANCE) continue;
      subscription.elapsedSeconds -= period;
      this.world.scripts.invoke(subscription);
    }
  }
}

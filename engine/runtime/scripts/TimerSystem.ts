import { TIME_TOLERANCE } from '../limits';
import { PooledList } from '../PooledList';
import type { Entity } from '../world/Entity';
import type { World } from '../world/World';

const DEFAULT_INTERVAL_SECONDS = 1;
/** Deleting from a `Map` allocates, so an owner keeps the names of stopped timers up to this many names. */
const MAX_RETAINED_NAME_COUNT = 64;

class Timer {
  owner: Entity | null = null;
  name = '';
  period = NaN;
  repeats = false;
  remainingSeconds = NaN;
  isStopped = true;
  /** Runs in place of the event. */
  callback: (() => void) | null = null;
}

function isRunning({ isStopped, owner }: Timer): boolean {
  return !isStopped && !owner?.isDestroyed;
}

/** Raises `timer` and `interval` events, each at most once a step. */
export class TimerSystem {
  private readonly timers = new PooledList(() => new Timer());
  /** The entry of a stopped timer is null. */
  private readonly timersByOwner = new WeakMap<Entity | World, Map<string, Timer | null>>();

  constructor(private readonly world: World) {}

  /** Restarts the owner's timer of the same name. A null owner is the scene. */
  startTimer(owner: Entity | null, name: string, period: number, repeats: boolean): void {
    this.stopTimer(owner, name);
    const key = owner ?? this.world;
    if (!this.timersByOwner.has(key)) this.timersByOwner.set(key, new Map());
    this.timersByOwner.get(key)!.set(name, this.addTimer(owner, name, period, repeats));
  }

  /** Runs `callback` after a delay of game time, even if the entity that asked is disabled meanwhile. */
  schedule(seconds: number, callback: () => void): void {
    this.addTimer(null, '', seconds, false).callback = callback;
  }

  stopTimer(owner: Entity | null, name: string): void {
    const timersByName = this.timersByOwner.get(owner ?? this.world);
    const timer = timersByName?.get(name);
    if (!timersByName || !timer) return;
    // The timer of a destroyed owner has stopped already, and its object may serve another owner.
    if (!owner?.isDestroyed) timer.isStopped = true;
    if (timersByName.size > MAX_RETAINED_NAME_COUNT) timersByName.delete(name);
    else timersByName.set(name, null);
  }

  update(deltaSeconds: number): void {
    this.timers.retain(isRunning);
    const timerCount = this.timers.length;
    for (let index = 0; index < timerCount; index += 1) {
      const timer = this.timers.get(index);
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

  private addTimer(owner: Entity | null, name: string, period: number, repeats: boolean): Timer {
    const timer = this.timers.append();
    timer.owner = owner;
    timer.name = name;
    timer.period = timer.remainingSeconds = period;
    timer.repeats = repeats;
    timer.isStopped = false;
    timer.callback = null;
    return timer;
  }

  private updateIntervals(deltaSeconds: number): void {
    const subscriptions = this.world.scripts.listSubscriptions('interval');
    for (let index = 0; index < subscriptions.length; index += 1) {
      const subscription = subscriptions.get(index);
      if (!subscription.isListening) continue;
      const period = Number(subscription.filter ?? DEFAULT_INTERVAL_SECONDS);
      subscription.elapsedSeconds += deltaSeconds;
      if (subscription.elapsedSeconds < period - TIME_TOLERANCE) continue;
      subscription.elapsedSeconds -= period;
      this.world.scripts.invoke(subscription);
    }
  }
}

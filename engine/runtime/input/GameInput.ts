import type { Vector3 } from '../../project/primitives';
import type { InputAction } from '../../project/records/project';
import type { Game } from '../Game';
import { SmallSet } from '../SmallSet';
import {
  addVector,
  copyVector,
  createVector,
  getLength,
  limitLength,
  setLength,
  setVector,
} from '../vectorMath';
import type { InputEvent, ReplayEvent } from './inputEvents';
import { InputQueue } from './InputQueue';
import { PointerTracker } from './PointerTracker';

const GAMEPAD_DEAD_ZONE = 0.15;
/** The tilt at which a stick action is fully deflected: about 30 degrees. */
const FULL_DEFLECTION_TILT = 0.5;

interface ActionState {
  action: InputAction;
  isDown: boolean;
  wasPressed: boolean;
  virtualSourceIds: SmallSet<unknown>;
  virtualStick: Vector3;
  /** What `stick` input events set. Unlike `virtualStick`, it outlasts a scene. */
  directStick: Vector3;
}

const stickValue = createVector();
const deflection = createVector();

function hasAnyItem<Item>(set: SmallSet<Item>, items: readonly Item[]): boolean {
  for (let index = 0; index < items.length; index += 1) if (set.has(items[index])) return true;
  return false;
}

/**
 * The state of keys, gamepads, tilt, pointers and named actions. Device input is queued and applied
 * between steps, and a press stays visible for one whole step however brief it was.
 */
export class GameInput {
  readonly pointers: PointerTracker;
  readonly tilt = createVector();

  private readonly queue = new InputQueue();
  private replayEvents: readonly ReplayEvent[] = [];
  private replayIndex = 0;
  private readonly keysDown = new SmallSet<string>();
  private readonly keysPressed = new SmallSet<string>();
  private readonly gamepadButtonsDown = new SmallSet<number>();
  private readonly gamepadSticks = [createVector(), createVector()];
  private readonly actionStates: readonly ActionState[];

  constructor(private readonly game: Game) {
    this.pointers = new PointerTracker(game);
    this.actionStates = game.settings.inputActions.map((action) => ({
      action,
      isDown: false,
      wasPressed: false,
      virtualSourceIds: new SmallSet(),
      virtualStick: createVector(),
      directStick: createVector(),
    }));
  }

  /** Queues a copy of `event`. */
  enqueue(event: InputEvent): void {
    Object.assign(this.queue.append(event.type), event);
  }

  pressPointer(id: number, x: number, y: number): void {
    this.queue.appendPointer('press', id, x, y);
  }

  movePointer(id: number, x: number, y: number): void {
    this.queue.appendPointer('move', id, x, y);
  }

  releasePointer(id: number, x: number, y: number): void {
    this.queue.appendPointer('release', id, x, y);
  }

  cancelPointer(id: number): void {
    this.queue.appendPointer('cancel', id, 0, 0);
  }

  setKey(code: string, isDown: boolean): void {
    const event = this.queue.append('key');
    event.code = code;
    event.isDown = isDown;
  }

  /** The gamepad setters ignore an unchanged value, so they can be called on each poll. */
  setGamepadButton(index: number, isDown: boolean): void {
    if (isDown === this.gamepadButtonsDown.has(index)) return;
    const event = this.queue.append('gamepadButton');
    event.index = index;
    event.isDown = isDown;
  }

  setGamepadStick(index: number, x: number, y: number): void {
    const stick = this.gamepadSticks[index];
    if (stick && (stick.x !== x || stick.y !== y))
      this.queue.appendPosition('gamepadStick', x, y).index = index;
  }

  setTilt(x: number, y: number): void {
    this.queue.appendPosition('tilt', x, y);
  }

  /** Lifts every key, button, stick and pointer, as when the page loses focus. */
  releaseAll(): void {
    this.queue.clear();
    for (const code of this.keysDown.toArray()) this.setKey(code, false);
    for (const index of this.gamepadButtonsDown.toArray()) this.setGamepadButton(index, false);
    for (const id of this.pointers.listTrackedIds()) this.cancelPointer(id);
    this.gamepadSticks.forEach((_, index) => this.setGamepadStick(index, 0, 0));
  }

  /** Holds a button action down for as long as any source does. It applies at once. */
  setVirtualButton(actionName: string, sourceId: unknown, isDown: boolean): void {
    this.findState(actionName)?.virtualSourceIds.setMembership(sourceId, isDown);
    this.updateButtons();
  }

  setVirtualStick(actionName: string, x: number, y: number): void {
    const state = this.findState(actionName);
    if (state) setVector(state.virtualStick, x, y, 0);
  }

  /** Forgets what the ending scene's widgets and behaviors were holding. */
  resetSceneInput(): void {
    for (const state of this.actionStates) {
      state.virtualSourceIds.retain((sourceId) => sourceId === this);
      state.isDown = this.isButtonHeld(state);
      setVector(state.virtualStick, 0, 0, 0);
    }
    this.pointers.forgetTargets();
    this.finishStep();
  }

  setReplay(events: readonly ReplayEvent[]): void {
    this.replayEvents = [...events].sort((first, second) => first.frame - second.frame);
    this.replayIndex = 0;
  }

  isKeyDown(code: string): boolean {
    return this.keysDown.has(code) || this.keysPressed.has(code);
  }

  wasKeyPressed(code: string): boolean {
    return this.keysPressed.has(code);
  }

  /** A stick action is down while it is deflected. */
  isActionDown(actionName: string): boolean {
    const state = this.findState(actionName);
    if (state?.action.type === 'stick') return getLength(this.getStick(actionName, stickValue)) > 0;
    return state !== undefined && (state.isDown || state.wasPressed);
  }

  wasActionPressed(actionName: string): boolean {
    return this.findState(actionName)?.wasPressed ?? false;
  }

  /** Writes the sum of the action's sources, with a length of at most 1. */
  getStick(actionName: string, result: Vector3): Vector3 {
    const state = this.findState(actionName);
    if (state?.action.type !== 'stick') return setVector(result, 0, 0, 0);
    const { keys, gamepadStick, usesTilt } = state.action;
    setVector(
      result,
      this.readKeys(keys.right) - this.readKeys(keys.left),
      this.readKeys(keys.up) - this.readKeys(keys.down),
      0,
    );
    addVector(addVector(result, state.virtualStick), state.directStick);
    if (gamepadStick !== null) {
      const stick = copyVector(deflection, this.gamepadSticks[gamepadStick]);
      addVector(
        result,
        setLength(
          stick,
          Math.max(0, getLength(stick) - GAMEPAD_DEAD_ZONE) / (1 - GAMEPAD_DEAD_ZONE),
        ),
      );
    }
    if (usesTilt) addVector(result, this.tilt, 1 / FULL_DEFLECTION_TILT);
    return limitLength(result, 1);
  }

  /** Applies the queued events and the replay's events up to `frame`, and raises their handlers. */
  dispatchEvents(frame: number): void {
    const { queue, replayEvents } = this;
    while (this.replayIndex < replayEvents.length && replayEvents[this.replayIndex].frame <= frame)
      this.enqueue(replayEvents[this.replayIndex++]);
    for (let index = 0; index < queue.length; index += 1) this.applyEvent(queue.get(index));
    queue.clear();
  }

  /** Clears the presses that a step has now seen. */
  finishStep(): void {
    this.keysPressed.truncate(0);
    for (let index = 0; index < this.actionStates.length; index += 1)
      this.actionStates[index].wasPressed = false;
    this.pointers.finishStep();
  }

  private applyEvent(event: InputEvent): void {
    switch (event.type) {
      case 'pointer':
        return this.pointers.applyEvent(event);
      case 'key':
        return this.applyKey(event.code, event.isDown);
      case 'gamepadButton':
        this.gamepadButtonsDown.setMembership(event.index, event.isDown);
        return this.updateButtons();
      case 'gamepadStick':
        if (event.index < this.gamepadSticks.length)
          setVector(this.gamepadSticks[event.index], event.x, event.y, 0);
        return;
      case 'tilt':
        return void setVector(this.tilt, event.x, event.y, 0);
      case 'button':
        return this.setVirtualButton(event.action, this, event.isDown);
      case 'stick': {
        const state = this.findState(event.action);
        if (state) setVector(state.directStick, event.x, event.y, 0);
      }
    }
  }

  private applyKey(code: string, isDown: boolean): void {
    if (isDown === this.keysDown.has(code)) return;
    this.keysDown.setMembership(code, isDown);
    if (isDown) this.keysPressed.add(code);
    this.game.events.broadcast(isDown ? 'keyDown' : 'keyUp', code);
    this.updateButtons();
  }

  private updateButtons(): void {
    for (let index = 0; index < this.actionStates.length; index += 1) {
      const state = this.actionStates[index];
      if (state.isDown === this.isButtonHeld(state)) continue;
      state.isDown = !state.isDown;
      state.wasPressed ||= state.isDown;
      this.game.events.broadcast(state.isDown ? 'actionPress' : 'actionRelease', state.action.name);
    }
  }

  private isButtonHeld({ action, virtualSourceIds }: ActionState): boolean {
    if (action.type !== 'button') return false;
    return (
      virtualSourceIds.length > 0 ||
      hasAnyItem(this.keysDown, action.keys) ||
      hasAnyItem(this.gamepadButtonsDown, action.gamepadButtons)
    );
  }

  private readKeys(codes: readonly string[]): number {
    return hasAnyItem(this.keysDown, codes) || hasAnyItem(this.keysPressed, codes) ? 1 : 0;
  }

  /** An empty name means no action. An unknown one logs a warning. */
  private findState(actionName: string): ActionState | undefined {
    for (let index = 0; index < this.actionStates.length; index += 1) {
      if (this.actionStates[index].action.name === actionName) return this.actionStates[index];
    }
    if (actionName) this.game.log.warn('runtime.inputActionMissing', { name: actionName });
    return undefined;
  }
}

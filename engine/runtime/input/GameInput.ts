import type { Vector3 } from '../../project/primitives';
import type { InputAction } from '../../project/records/project';
import type { Game } from '../Game';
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
import { PointerTracker } from './PointerTracker';

const GAMEPAD_DEAD_ZONE = 0.15;
/** The tilt at which a stick action is fully deflected: about 30 degrees. */
const FULL_DEFLECTION_TILT = 0.5;

interface ActionState {
  action: InputAction;
  isDown: boolean;
  wasPressed: boolean;
  virtualSourceIds: Set<unknown>;
  virtualStick: Vector3;
  /** What `stick` input events set. Unlike `virtualStick`, it outlasts a scene. */
  directStick: Vector3;
}

const stickValue = createVector();
const deflection = createVector();

/**
 * The state of keys, gamepads, tilt, pointers and named actions. Device input is queued and applied
 * between steps, and a press stays visible for one whole step however brief it was.
 */
export class GameInput {
  readonly pointers: PointerTracker;
  readonly tilt = createVector();

  private readonly queuedEvents: InputEvent[] = [];
  private replayEvents: readonly ReplayEvent[] = [];
  private replayIndex = 0;
  private readonly keysDown = new Set<string>();
  private readonly keysPressed = new Set<string>();
  private readonly gamepadButtonsDown = new Set<number>();
  private readonly gamepadSticks = [createVector(), createVector()];
  private readonly actionStates: readonly ActionState[];

  constructor(private readonly game: Game) {
    this.pointers = new PointerTracker(game);
    this.actionStates = game.settings.inputActions.map((action) => ({
      action,
      isDown: false,
      wasPressed: false,
      virtualSourceIds: new Set(),
      virtualStick: createVector(),
      directStick: createVector(),
    }));
  }

  enqueue(event: InputEvent): void {
    const lastEvent = this.queuedEvents.at(-1);
    // Tilt arrives continuously, also while the game is suspended.
    if (event.type === 'tilt' && lastEvent?.type === 'tilt') this.queuedEvents.pop();
    this.queuedEvents.push(event);
  }

  pressPointer(id: number, x: number, y: number): void {
    this.enqueue({ type: 'pointer', phase: 'press', id, x, y });
  }

  movePointer(id: number, x: number, y: number): void {
    this.enqueue({ type: 'pointer', phase: 'move', id, x, y });
  }

  releasePointer(id: number, x: number, y: number): void {
    this.enqueue({ type: 'pointer', phase: 'release', id, x, y });
  }

  cancelPointer(id: number): void {
    this.enqueue({ type: 'pointer', phase: 'cancel', id, x: 0, y: 0 });
  }

  setKey(code: string, isDown: boolean): void {
    this.enqueue({ type: 'key', code, isDown });
  }

  /** The gamepad setters ignore an unchanged value, so they can be called on each poll. */
  setGamepadButton(index: number, isDown: boolean): void {
    if (isDown !== this.gamepadButtonsDown.has(index))
      this.enqueue({ type: 'gamepadButton', index, isDown });
  }

  setGamepadStick(index: number, x: number, y: number): void {
    const stick = this.gamepadSticks[index];
    if (stick && (stick.x !== x || stick.y !== y))
      this.enqueue({ type: 'gamepadStick', index, x, y });
  }

  setTilt(x: number, y: number): void {
    this.enqueue({ type: 'tilt', x, y });
  }

  /** Lifts every key, button, stick and pointer, as when the page loses focus. */
  releaseAll(): void {
    this.queuedEvents.length = 0;
    for (const code of this.keysDown) this.setKey(code, false);
    for (const index of this.gamepadButtonsDown) this.setGamepadButton(index, false);
    for (const id of this.pointers.listTrackedIds()) this.cancelPointer(id);
    this.gamepadSticks.forEach((_, index) => this.setGamepadStick(index, 0, 0));
  }

  /** Holds a button action down for as long as any source does. It applies at once. */
  setVirtualButton(actionName: string, sourceId: unknown, isDown: boolean): void {
    const state = this.findState(actionName);
    if (isDown) state?.virtualSourceIds.add(sourceId);
    else state?.virtualSourceIds.delete(sourceId);
    this.updateButtons();
  }

  setVirtualStick(actionName: string, x: number, y: number): void {
    const state = this.findState(actionName);
    if (state) setVector(state.virtualStick, x, y, 0);
  }

  /** Forgets what the ending scene's widgets and behaviors were holding. */
  resetSceneInput(): void {
    for (const state of this.actionStates) {
      for (const sourceId of state.virtualSourceIds)
        if (sourceId !== this) state.virtualSourceIds.delete(sourceId);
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
    while (this.replayEvents[this.replayIndex]?.frame <= frame)
      this.enqueue(this.replayEvents[this.replayIndex++]);
    for (let index = 0; index < this.queuedEvents.length; index += 1)
      this.applyEvent(this.queuedEvents[index]);
    this.queuedEvents.length = 0;
  }

  /** Clears the presses that a step has now seen. */
  finishStep(): void {
    if (this.keysPressed.size > 0) this.keysPressed.clear();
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
        if (event.isDown) this.gamepadButtonsDown.add(event.index);
        else this.gamepadButtonsDown.delete(event.index);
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
    if (isDown) {
      this.keysDown.add(code);
      this.keysPressed.add(code);
    } else {
      this.keysDown.delete(code);
    }
    this.game.events.broadcast(isDown ? 'keyDown' : 'keyUp', code);
    this.updateButtons();
  }

  private updateButtons(): void {
    for (const state of this.actionStates) {
      if (state.isDown === this.isButtonHeld(state)) continue;
      state.isDown = !state.isDown;
      state.wasPressed ||= state.isDown;
      this.game.events.broadcast(state.isDown ? 'actionPress' : 'actionRelease', state.action.name);
    }
  }

  private isButtonHeld({ action, virtualSourceIds }: ActionState): boolean {
    if (action.type !== 'button') return false;
    return (
      virtualSourceIds.size > 0 ||
      action.keys.some((code) => this.keysDown.has(code)) ||
      action.gamepadButtons.some((index) => this.gamepadButtonsDown.has(index))
    );
  }

  private readKeys(codes: readonly string[]): number {
    for (let index = 0; index < codes.length; index += 1)
      if (this.isKeyDown(codes[index])) return 1;
    return 0;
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

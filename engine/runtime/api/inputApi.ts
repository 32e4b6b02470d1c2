import type { inputFunctions } from '../../catalog/gameplay/inputFunctions';
import type { Game } from '../Game';
import { normalizeKeyCode } from '../input/keyCodes';
import { clamp, createVector, ORIGIN } from '../vectorMath';
import { checkNumber } from './argumentChecks';
import type { GroupImplementation } from './implementationTypes';

const MAX_VIBRATION_SECONDS = 2;
const result = createVector();

export function createInputApi({ input, host }: Game): GroupImplementation<typeof inputFunctions> {
  const { pointers } = input;
  return {
    isActionDown: (action) => input.isActionDown(action),
    wasActionPressed: (action) => input.wasActionPressed(action),
    getStick: (action) => input.getStick(action, result),
    getStickX: (action) => input.getStick(action, result).x,
    getStickY: (action) => input.getStick(action, result).y,
    isKeyDown: (key) => input.isKeyDown(normalizeKeyCode(key)),
    wasKeyPressed: (key) => input.wasKeyPressed(normalizeKeyCode(key)),
    isScreenTouched: () => pointers.active.length > 0 || pointers.pressed !== null,
    getTouchCount: () => pointers.active.length,
    getTouchPosition(index) {
      const pointer = pointers.active.getOptional(index) ?? pointers.latest;
      return pointer ? pointers.getWorldPosition(pointer, result) : ORIGIN;
    },
    getTilt: () => input.tilt,
    vibrate: (seconds) => host.vibrate(clamp(checkNumber(seconds), 0, MAX_VIBRATION_SECONDS)),
  };
}

import { defineFunctionGroup } from './functionGroups';

const BUTTON_ACTION = { name: 'action', type: 'inputAction', default: 'jump' } as const;
const STICK_ACTION = { name: 'action', type: 'inputAction', default: 'move' } as const;
const KEY = { name: 'key', type: 'keyCode', default: 'Space' } as const;
const TOUCH_INDEX = { name: 'index', type: 'integer', default: 0, isOptional: true } as const;

export const inputFunctions = defineFunctionGroup({
  category: 'input',
  className: 'Input',
  icon: 'gamepad-2',
  functions: {
    isActionDown: { parameters: [BUTTON_ACTION], returns: 'boolean' },
    wasActionPressed: { parameters: [BUTTON_ACTION], returns: 'boolean' },
    getStick: { parameters: [STICK_ACTION], returns: 'vector', icon: 'joystick' },
    getStickX: { parameters: [STICK_ACTION], returns: 'number', icon: 'joystick' },
    getStickY: { parameters: [STICK_ACTION], returns: 'number', icon: 'joystick' },
    isKeyDown: { parameters: [KEY], returns: 'boolean', icon: 'keyboard' },
    wasKeyPressed: { parameters: [KEY], returns: 'boolean', icon: 'keyboard' },
    isScreenTouched: { returns: 'boolean', icon: 'pointer' },
    getTouchCount: { returns: 'integer', isAccessor: true, icon: 'hand' },
    getTouchPosition: { parameters: [TOUCH_INDEX], returns: 'vector', icon: 'pointer' },
    getTilt: { returns: 'vector', isAccessor: true, icon: 'smartphone' },
    vibrate: {
      className: 'Game',
      parameters: [{ name: 'seconds', type: 'number', default: 0.05, isOptional: true }],
      icon: 'vibrate',
    },
  },
});

import { ANY_VALUE, defineFunctionGroup, ELEMENT, SECONDS } from './functionGroups';

const MESSAGE = { name: 'message', type: 'message' } as const;
const OPTIONAL_VALUE = { ...ANY_VALUE, isOptional: true } as const;
const TIMER_NAME = { name: 'name', type: 'text', default: 'timer' } as const;
const FOR_TIME = { className: 'Time', icon: 'timer' } as const;

export const SCENE_TRANSITIONS = ['none', 'fade'] as const;

export const gameFunctions = defineFunctionGroup({
  category: 'world',
  className: 'Game',
  icon: 'gamepad-2',
  functions: {
    changeScene: {
      className: 'Scene',
      memberName: 'load',
      parameters: [
        { name: 'scene', type: 'scene' },
        {
          name: 'transition',
          type: 'option',
          options: SCENE_TRANSITIONS,
          default: 'none',
          isOptional: true,
        },
      ],
      icon: 'door-open',
    },
    restartScene: { className: 'Scene', memberName: 'restart', icon: 'refresh-cw' },
    getSceneName: {
      className: 'Scene',
      memberName: 'getName',
      returns: 'text',
      isAccessor: true,
      icon: 'door-open',
    },
    pauseGame: { memberName: 'pause', icon: 'pause' },
    resumeGame: { memberName: 'resume', icon: 'play' },
    isGamePaused: { memberName: 'isPaused', returns: 'boolean', icon: 'pause' },
    setTimeScale: {
      ...FOR_TIME,
      parameters: [{ name: 'value', type: 'number', default: 0.5 }],
      isAccessor: true,
    },
    getTimeScale: { ...FOR_TIME, returns: 'number', isAccessor: true },
    getElapsedTime: { ...FOR_TIME, returns: 'number', isAccessor: true },
    getDeltaTime: { ...FOR_TIME, returns: 'number', isAccessor: true },
    // A timer belongs to the element or scene whose script started it.
    startTimer: {
      ...FOR_TIME,
      category: 'control',
      parameters: [
        TIMER_NAME,
        SECONDS,
        { name: 'repeats', type: 'boolean', default: false, isOptional: true },
      ],
    },
    stopTimer: { ...FOR_TIME, category: 'control', parameters: [TIMER_NAME] },
    broadcastMessage: {
      category: 'event',
      memberName: 'broadcast',
      parameters: [MESSAGE, OPTIONAL_VALUE],
      icon: 'megaphone',
    },
    sendMessage: {
      category: 'event',
      className: 'Element',
      parameters: [ELEMENT, MESSAGE, OPTIONAL_VALUE],
      icon: 'send',
    },
    log: {
      category: 'data',
      parameters: [{ name: 'value', type: 'any', default: '' }],
      icon: 'scroll-text',
    },
  },
});

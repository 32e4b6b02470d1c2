import type { EventDeclaration } from '../gameplayDeclarations';
import { OTHER, POSITION, SECONDS, TAG } from './functionGroups';

/** A declaration without its key. `memberName` defaults to the key after `on`. */
export type EventSignature = Pick<EventDeclaration, 'icon'> &
  Partial<Omit<EventDeclaration, 'key'>>;

export const SWIPE_DIRECTIONS = ['left', 'right', 'up', 'down'] as const;
export type SwipeDirection = (typeof SWIPE_DIRECTIONS)[number];

const DELTA_TIME = { name: 'deltaTime', type: 'number' } as const;
const KEY = { name: 'key', type: 'keyCode', default: 'Space' } as const;
const ACTION = { name: 'action', type: 'inputAction', default: 'jump' } as const;
const WIDGET = { name: 'widget', type: 'element' } as const;
const VALUE = { name: 'value', type: 'any' } as const;
const TIMER_NAME = { name: 'name', type: 'text', default: 'timer' } as const;
const MESSAGE = { name: 'message', type: 'message' } as const;
const VARIABLE = { name: 'variable', type: 'variable' } as const;
const CLIP = { name: 'clip', type: 'clip' } as const;
const PROPERTY = { name: 'property', type: 'property' } as const;

/**
 * A filter selects on the first payload value: by its tags for `tag`, and by equality otherwise.
 * An empty filter matches every occurrence, except that on a widget an empty `widget` means itself.
 */
export const coreEvents = {
  start: { icon: 'play', memberName: 'start' },
  update: { icon: 'repeat', memberName: 'update', payload: [DELTA_TIME] },
  fixedUpdate: { icon: 'repeat-2', memberName: 'fixedUpdate', payload: [DELTA_TIME] },
  sceneStart: { icon: 'flag' },
  sceneEnd: { icon: 'flag-off' },
  destroyed: { icon: 'trash', memberName: 'onDestroy' },
  // These four concern the element under the pointer. A scene's blocks receive them anywhere.
  tap: { icon: 'pointer', payload: [POSITION] },
  press: { icon: 'pointer', payload: [POSITION] },
  release: { icon: 'pointer-off', payload: [POSITION] },
  drag: { icon: 'hand', payload: [POSITION, { name: 'offset', type: 'vector' }] },
  screenPress: { icon: 'smartphone', payload: [POSITION] },
  screenRelease: { icon: 'smartphone', payload: [POSITION] },
  swipe: {
    icon: 'move-horizontal',
    filters: [
      { name: 'direction', type: 'option', options: ['any', ...SWIPE_DIRECTIONS], default: 'any' },
    ],
    payload: [{ name: 'direction', type: 'text' }],
  },
  keyDown: { icon: 'keyboard', filters: [KEY], payload: [KEY] },
  keyUp: { icon: 'keyboard', filters: [KEY], payload: [KEY] },
  actionPress: { icon: 'gamepad-2', filters: [ACTION], payload: [ACTION] },
  actionRelease: { icon: 'gamepad-2', filters: [ACTION], payload: [ACTION] },
  buttonClick: { icon: 'mouse-pointer-click', filters: [WIDGET], payload: [WIDGET] },
  widgetChange: { icon: 'sliders-horizontal', filters: [WIDGET], payload: [WIDGET, VALUE] },
  // The normal points from the other element to this one. The impulse is in newton-seconds.
  collisionBegin: {
    icon: 'zap',
    filters: [TAG],
    payload: [OTHER, { name: 'normal', type: 'vector' }, { name: 'impulse', type: 'number' }],
  },
  collisionEnd: { icon: 'zap-off', filters: [TAG], payload: [OTHER] },
  overlapBegin: { icon: 'blend', filters: [TAG], payload: [OTHER] },
  overlapEnd: { icon: 'blend', filters: [TAG], payload: [OTHER] },
  // Without a period, as in code, it runs every second.
  interval: { icon: 'clock', filters: [SECONDS] },
  timer: { icon: 'timer', filters: [TIMER_NAME], payload: [TIMER_NAME] },
  message: { icon: 'mail', filters: [MESSAGE], payload: [MESSAGE, VALUE] },
  variableChange: { icon: 'variable', filters: [VARIABLE], payload: [VARIABLE, VALUE] },
  animationFinish: { icon: 'clapperboard', filters: [CLIP], payload: [CLIP] },
  tweenFinish: { icon: 'spline', payload: [PROPERTY] },
  leaveView: { icon: 'scan' },
  appPause: { icon: 'pause' },
  appResume: { icon: 'play' },
  back: { icon: 'undo-2' },
} as const satisfies Record<string, EventSignature>;

export type CoreEventKey = keyof typeof coreEvents;

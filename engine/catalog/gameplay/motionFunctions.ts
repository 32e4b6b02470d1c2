import { EASINGS } from '../elements/sharedProperties';
import {
  defineFunctionGroup,
  ELEMENT,
  NUMBER_VALUE,
  OTHER,
  POSITION,
  SECONDS,
  ZERO_VECTOR,
} from './functionGroups';

const DEGREES = { name: 'degrees', type: 'number', default: 15 } as const;
const SCALE = { name: 'scale', type: 'vector', default: { x: 1, y: 1, z: 1 } } as const;
const DISTANCE = { name: 'distance', type: 'number', default: 0.1 } as const;
const EASING = {
  name: 'easing',
  type: 'option',
  options: EASINGS,
  default: 'easeInOut',
  isOptional: true,
} as const;

/**
 * Positions are in world space; rotation and scale are relative to the parent. The angle is the
 * rotation about z in 2D and about y in 3D.
 */
export const motionFunctions = defineFunctionGroup({
  category: 'motion',
  className: 'Element',
  icon: 'move',
  functions: {
    setPosition: { parameters: [ELEMENT, POSITION], isAccessor: true },
    setX: { parameters: [ELEMENT, NUMBER_VALUE], isAccessor: true },
    setY: { parameters: [ELEMENT, NUMBER_VALUE], isAccessor: true },
    setZ: { parameters: [ELEMENT, NUMBER_VALUE], isAccessor: true, dimension: '3d' },
    setLocalPosition: { parameters: [ELEMENT, POSITION], isAccessor: true },
    moveBy: {
      parameters: [ELEMENT, { name: 'offset', type: 'vector', default: { x: 1, y: 0, z: 0 } }],
    },
    moveForward: { parameters: [ELEMENT, DISTANCE], icon: 'arrow-right' },
    moveTowards: { parameters: [ELEMENT, POSITION, DISTANCE], icon: 'locate' },
    setAngle: { parameters: [ELEMENT, DEGREES], isAccessor: true, icon: 'rotate-ccw' },
    rotateBy: { parameters: [ELEMENT, DEGREES], icon: 'rotate-ccw' },
    setRotation: {
      parameters: [ELEMENT, { name: 'rotation', type: 'vector', default: ZERO_VECTOR }],
      isAccessor: true,
      icon: 'rotate-3d',
    },
    lookAt: { parameters: [ELEMENT, POSITION], icon: 'eye' },
    setScale: { parameters: [ELEMENT, SCALE], isAccessor: true, icon: 'scaling' },
    tweenPosition: { parameters: [ELEMENT, POSITION, SECONDS, EASING], icon: 'spline' },
    tweenAngle: { parameters: [ELEMENT, DEGREES, SECONDS, EASING], icon: 'spline' },
    tweenScale: { parameters: [ELEMENT, SCALE, SECONDS, EASING], icon: 'spline' },
    tweenProperty: {
      parameters: [
        ELEMENT,
        { name: 'property', type: 'property', default: 'opacity' },
        NUMBER_VALUE,
        SECONDS,
        EASING,
      ],
      icon: 'spline',
    },
    stopTweens: { parameters: [ELEMENT], icon: 'circle-stop' },
    getPosition: { parameters: [ELEMENT], returns: 'vector', isAccessor: true },
    getX: { parameters: [ELEMENT], returns: 'number', isAccessor: true },
    getY: { parameters: [ELEMENT], returns: 'number', isAccessor: true },
    getZ: { parameters: [ELEMENT], returns: 'number', isAccessor: true, dimension: '3d' },
    getLocalPosition: { parameters: [ELEMENT], returns: 'vector', isAccessor: true },
    getAngle: { parameters: [ELEMENT], returns: 'number', isAccessor: true, icon: 'rotate-ccw' },
    getRotation: { parameters: [ELEMENT], returns: 'vector', isAccessor: true, icon: 'rotate-3d' },
    getScale: { parameters: [ELEMENT], returns: 'vector', isAccessor: true, icon: 'scaling' },
    getForward: { parameters: [ELEMENT], returns: 'vector', isAccessor: true, icon: 'arrow-right' },
    getDistanceTo: { parameters: [ELEMENT, OTHER], returns: 'number', icon: 'ruler' },
    getAngleTo: { parameters: [ELEMENT, OTHER], returns: 'number', icon: 'compass' },
    getDirectionTo: { parameters: [ELEMENT, OTHER], returns: 'vector', icon: 'compass' },
  },
});

import { JOINT_TYPES } from '../../project/records/joint';
import {
  defineFunctionGroup,
  ELEMENT,
  NUMBER_VALUE,
  OPTIONAL_OTHER,
  OTHER,
  POSITION,
  TAG,
} from './functionGroups';

const UPWARD = { type: 'vector', default: { x: 0, y: 5, z: 0 } } as const;
const ABOUT_Z = { type: 'vector', default: { x: 0, y: 0, z: 10 } } as const;
const RAYCAST_RESULT = { className: 'Physics', icon: 'scan-line', isAccessor: true } as const;

/** A force or torque acts for one step. Angular velocity is in degrees a second; 2D uses its z. */
export const physicsFunctions = defineFunctionGroup({
  category: 'physics',
  className: 'Element',
  icon: 'weight',
  functions: {
    setVelocity: {
      parameters: [ELEMENT, { name: 'velocity', ...UPWARD }],
      isAccessor: true,
      icon: 'gauge',
    },
    setVelocityX: { parameters: [ELEMENT, NUMBER_VALUE], isAccessor: true, icon: 'gauge' },
    setVelocityY: { parameters: [ELEMENT, NUMBER_VALUE], isAccessor: true, icon: 'gauge' },
    setAngularVelocity: {
      parameters: [ELEMENT, { name: 'velocity', ...ABOUT_Z }],
      isAccessor: true,
      icon: 'rotate-cw',
    },
    applyForce: { parameters: [ELEMENT, { name: 'force', ...UPWARD }], icon: 'wind' },
    applyImpulse: { parameters: [ELEMENT, { name: 'impulse', ...UPWARD }], icon: 'zap' },
    applyTorque: { parameters: [ELEMENT, { name: 'torque', ...ABOUT_Z }], icon: 'rotate-cw' },
    setGravity: {
      className: 'Physics',
      parameters: [{ name: 'gravity', type: 'vector', default: { x: 0, y: -9.81, z: 0 } }],
      isAccessor: true,
      icon: 'arrow-down-to-line',
    },
    createJoint: {
      parameters: [
        ELEMENT,
        OTHER,
        { name: 'jointType', type: 'option', options: JOINT_TYPES, default: 'revolute' },
      ],
      icon: 'link',
    },
    removeJoints: { parameters: [ELEMENT, OPTIONAL_OTHER], icon: 'link-off' },
    driveJoints: {
      parameters: [
        ELEMENT,
        { name: 'speed', type: 'number', default: 90 },
        { name: 'force', type: 'number', default: 1000, isOptional: true },
      ],
      icon: 'cog',
    },
    getVelocity: { parameters: [ELEMENT], returns: 'vector', isAccessor: true, icon: 'gauge' },
    getVelocityX: { parameters: [ELEMENT], returns: 'number', isAccessor: true, icon: 'gauge' },
    getVelocityY: { parameters: [ELEMENT], returns: 'number', isAccessor: true, icon: 'gauge' },
    getAngularVelocity: {
      parameters: [ELEMENT],
      returns: 'vector',
      isAccessor: true,
      icon: 'rotate-cw',
    },
    getGravity: {
      className: 'Physics',
      returns: 'vector',
      isAccessor: true,
      icon: 'arrow-down-to-line',
    },
    isGrounded: { parameters: [ELEMENT], returns: 'boolean', icon: 'footprints' },
    isTouching: { parameters: [ELEMENT, TAG], returns: 'boolean', icon: 'blend' },
    raycast: {
      className: 'Physics',
      parameters: [
        POSITION,
        { name: 'direction', type: 'vector', default: { x: 0, y: -1, z: 0 } },
        { name: 'distance', type: 'number', default: 10 },
      ],
      returns: 'element',
      hasSideEffect: true,
      icon: 'scan-line',
    },
    getRaycastPoint: { ...RAYCAST_RESULT, returns: 'vector' },
    getRaycastNormal: { ...RAYCAST_RESULT, returns: 'vector' },
    getRaycastDistance: { ...RAYCAST_RESULT, returns: 'number' },
  },
});

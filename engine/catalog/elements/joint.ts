import { definePropertySet } from '../propertyDeclarations';

const ORIGIN = { x: 0, y: 0, z: 0 };
const WHEN_MOVABLE = { type: ['revolute', 'prismatic', 'distance'] } as const;

/**
 * `type` in `visibleWhen` is the joint record's. Limits, speed and force are in degrees and
 * newton-metres for a revolute joint, and in metres and newtons otherwise.
 */
export const jointProperties = definePropertySet({
  key: 'joint',
  icon: 'link',
  properties: {
    // In the local space of element A. All but a distance joint connect both elements at this point.
    anchorA: { type: 'vector3', default: ORIGIN, unit: 'meters' },
    // In the local space of element B.
    anchorB: {
      type: 'vector3',
      default: ORIGIN,
      unit: 'meters',
      visibleWhen: { type: ['distance'] },
    },
    hingeAxis: {
      type: 'vector3',
      default: { x: 0, y: 0, z: 1 },
      dimension: '3d',
      visibleWhen: { type: ['revolute'] },
    },
    slideAxis: {
      type: 'vector3',
      default: { x: 1, y: 0, z: 0 },
      visibleWhen: { type: ['prismatic'] },
    },
    // 0 keeps the distance that the anchors have when the joint is created.
    length: {
      type: 'number',
      default: 0,
      min: 0,
      unit: 'meters',
      visibleWhen: { type: ['distance'] },
    },
    hasLimit: { type: 'boolean', default: false, visibleWhen: WHEN_MOVABLE },
    limit: {
      type: 'range',
      default: { min: 0, max: 1 },
      visibleWhen: { ...WHEN_MOVABLE, hasLimit: [true] },
    },
    hasMotor: { type: 'boolean', default: false, visibleWhen: WHEN_MOVABLE },
    motorSpeed: { type: 'number', default: 0, visibleWhen: { ...WHEN_MOVABLE, hasMotor: [true] } },
    maxMotorForce: {
      type: 'number',
      default: 1000,
      min: 0,
      visibleWhen: { ...WHEN_MOVABLE, hasMotor: [true] },
    },
    hasSpring: { type: 'boolean', default: false, visibleWhen: WHEN_MOVABLE },
    springFrequency: {
      type: 'number',
      default: 2,
      min: 0,
      max: 30,
      unit: 'hertz',
      visibleWhen: { ...WHEN_MOVABLE, hasSpring: [true] },
    },
    springDamping: {
      type: 'number',
      default: 0.3,
      min: 0,
      max: 2,
      hasSlider: true,
      visibleWhen: { ...WHEN_MOVABLE, hasSpring: [true] },
    },
    collidesConnected: { type: 'boolean', default: false },
  },
});

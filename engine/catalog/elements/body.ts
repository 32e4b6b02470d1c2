import { definePropertySet } from '../propertyDeclarations';
import { FRACTION, LENGTH_LIMITS } from './sharedProperties';

const WHEN_DYNAMIC = { type: ['dynamic'] } as const;

/** `circle` is a sphere in 3D. `mesh` follows the element's own geometry. */
export const bodyProperties = definePropertySet({
  key: 'body',
  icon: 'weight',
  properties: {
    type: { type: 'option', default: 'dynamic', options: ['static', 'dynamic', 'kinematic'] },
    shape: {
      type: 'option',
      default: 'box',
      options: ['box', 'circle', 'capsule', 'polygon', 'mesh'],
    },
    sensor: { type: 'boolean', default: false },
    mass: {
      type: 'number',
      default: 1,
      min: 0,
      isMinExclusive: true,
      unit: 'kilograms',
      visibleWhen: WHEN_DYNAMIC,
    },
    friction: { ...FRACTION, default: 0.4 },
    restitution: { ...FRACTION, default: 0 },
    // While set, the collider covers the element's bounds, and size and offset are ignored.
    fitsElement: {
      type: 'boolean',
      default: true,
      visibleWhen: { shape: ['box', 'circle', 'capsule'] },
    },
    size: {
      type: 'vector3',
      default: { x: 1, y: 1, z: 1 },
      ...LENGTH_LIMITS,
      visibleWhen: { fitsElement: [false], shape: ['box', 'circle', 'capsule'] },
    },
    offset: {
      type: 'vector3',
      default: { x: 0, y: 0, z: 0 },
      unit: 'meters',
      visibleWhen: { fitsElement: [false], shape: ['box', 'circle', 'capsule'] },
    },
    // An outline, concave or convex. In 3D it is extruded along z to the depth of the element.
    points: {
      type: 'points',
      default: [
        { x: -0.5, y: -0.5, z: 0 },
        { x: 0.5, y: -0.5, z: 0 },
        { x: 0, y: 0.5, z: 0 },
      ],
      visibleWhen: { shape: ['polygon'] },
    },
    locksRotation: { type: 'boolean', default: false, visibleWhen: WHEN_DYNAMIC },
    gravityScale: { type: 'number', default: 1, visibleWhen: WHEN_DYNAMIC },
    linearDamping: { type: 'number', default: 0, min: 0, visibleWhen: WHEN_DYNAMIC },
    angularDamping: { type: 'number', default: 0, min: 0, visibleWhen: WHEN_DYNAMIC },
    isContinuous: { type: 'boolean', default: false, visibleWhen: WHEN_DYNAMIC },
    // An index into the project's collisionGroups.
    collisionGroup: { type: 'number', default: 0, min: 0, max: 15, isInteger: true },
  },
});

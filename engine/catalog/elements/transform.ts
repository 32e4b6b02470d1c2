import { definePropertySet } from '../propertyDeclarations';

/** Relative to the parent. `rot` holds Euler angles applied in YXZ order; 2D uses `rot.z` alone. */
export const transformProperties = definePropertySet({
  key: 'transform',
  icon: 'move',
  properties: {
    pos: { type: 'vector3', default: { x: 0, y: 0, z: 0 }, unit: 'meters' },
    rot: { type: 'vector3', default: { x: 0, y: 0, z: 0 }, unit: 'degrees', step: 1 },
    scale: { type: 'vector3', default: { x: 1, y: 1, z: 1 } },
  },
});

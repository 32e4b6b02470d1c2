import { definePropertySet } from '../propertyDeclarations';

/** Fields of the scene record. `hasSky` in `visibleWhen` is the environment's. */
export const sceneProperties = definePropertySet({
  key: 'scene',
  icon: 'clapperboard',
  properties: {
    gravity: { type: 'vector3', default: { x: 0, y: -9.81, z: 0 }, unit: 'metersPerSecondSquared' },
    // One iteration cannot hold a stack of ten boxes.
    physicsIterations: {
      type: 'number',
      default: 4,
      min: 2,
      max: 16,
      isInteger: true,
      step: 1,
      dimension: '3d',
    },
    backgroundColor: { type: 'color', default: '#1B2A3A', visibleWhen: { hasSky: [false] } },
  },
});

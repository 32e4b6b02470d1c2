import { definePropertySet } from '../propertyDeclarations';

/** Fields of the scene record. `hasSky` in `visibleWhen` is the environment's. */
export const sceneProperties = definePropertySet({
  key: 'scene',
  icon: 'clapperboard',
  properties: {
    gravity: { type: 'vector3', default: { x: 0, y: -9.81, z: 0 }, unit: 'metersPerSecondSquared' },
    backgroundColor: { type: 'color', default: '#1B2A3A', visibleWhen: { hasSky: [false] } },
  },
});

import { definePropertySet } from '../propertyDeclarations';
import { FRACTION } from './sharedProperties';

const WHEN_PRIMITIVE = { source: ['primitive'] } as const;

/** A primitive is centred on the element and fills a cube of 1 m. */
export const meshProperties = definePropertySet({
  key: 'mesh',
  icon: 'box',
  properties: {
    source: { type: 'option', default: 'primitive', options: ['primitive', 'model'] },
    primitive: {
      type: 'option',
      default: 'box',
      options: ['box', 'sphere', 'cylinder', 'cone', 'capsule', 'torus', 'wedge', 'plane'],
      visibleWhen: WHEN_PRIMITIVE,
    },
    model: { type: 'asset', assetType: 'glb', default: null, visibleWhen: { source: ['model'] } },
    // Multiplies a model's own colours.
    tint: { type: 'color', default: '#FFFFFF' },
    opacity: { ...FRACTION, default: 1 },
    texture: { type: 'asset', assetType: 'image', default: null, visibleWhen: WHEN_PRIMITIVE },
    textureRepeat: { type: 'vector2', default: { x: 1, y: 1 }, visibleWhen: WHEN_PRIMITIVE },
    metalness: { ...FRACTION, default: 0, visibleWhen: WHEN_PRIMITIVE },
    roughness: { ...FRACTION, default: 0.8, visibleWhen: WHEN_PRIMITIVE },
    emissive: { type: 'color', default: '#000000', visibleWhen: WHEN_PRIMITIVE },
    castsShadow: { type: 'boolean', default: true },
    receivesShadow: { type: 'boolean', default: true },
    usesModelLights: { type: 'boolean', default: true, visibleWhen: { source: ['model'] } },
  },
});

import { definePropertySet } from '../propertyDeclarations';

const WHEN_SKY = { hasSky: [true] } as const;
const WHEN_FOG = { hasFog: [true] } as const;

export const environmentProperties = definePropertySet({
  key: 'environment',
  icon: 'sun',
  properties: {
    ambientColor: { type: 'color', default: '#FFFFFF' },
    ambientIntensity: { type: 'number', default: 1, min: 0, max: 2, step: 0.05, hasSlider: true },
    // A vertical gradient that replaces the background colour.
    hasSky: { type: 'boolean', default: true },
    skyColor: { type: 'color', default: '#5BB3F2', visibleWhen: WHEN_SKY },
    horizonColor: { type: 'color', default: '#CDEEFF', visibleWhen: WHEN_SKY },
    // A built-in directional light, so that a scene without light elements has shading.
    hasSun: { type: 'boolean', default: true, dimension: '3d' },
    hasShadows: { type: 'boolean', default: true, dimension: '3d' },
    hasFog: { type: 'boolean', default: false, dimension: '3d' },
    fogColor: { type: 'color', default: '#CDEEFF', dimension: '3d', visibleWhen: WHEN_FOG },
    fogRange: {
      type: 'range',
      default: { min: 20, max: 80 },
      min: 0,
      unit: 'meters',
      dimension: '3d',
      visibleWhen: WHEN_FOG,
    },
  },
});

import { definePropertySet } from '../propertyDeclarations';
import { FRACTION, LENGTH_LIMITS } from './sharedProperties';

/** A directional or spot light shines along the element's -z axis. Every 2D light is a point. */
export const lightProperties = definePropertySet({
  key: 'light',
  icon: 'lightbulb',
  properties: {
    lightType: {
      type: 'option',
      default: 'point',
      options: ['directional', 'point', 'spot'],
      dimension: '3d',
    },
    color: { type: 'color', default: '#FFFFFF' },
    intensity: { type: 'number', default: 1, min: 0, max: 10, step: 0.05, hasSlider: true },
    range: {
      type: 'number',
      default: 6,
      ...LENGTH_LIMITS,
      visibleWhen: { lightType: ['point', 'spot'] },
    },
    coneAngle: {
      type: 'number',
      default: 60,
      min: 1,
      max: 179,
      step: 1,
      unit: 'degrees',
      hasSlider: true,
      dimension: '3d',
      visibleWhen: { lightType: ['spot'] },
    },
    softness: { ...FRACTION, default: 0.3, dimension: '3d', visibleWhen: { lightType: ['spot'] } },
    castsShadow: { type: 'boolean', default: false, dimension: '3d' },
  },
});

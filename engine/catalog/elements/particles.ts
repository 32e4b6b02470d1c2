import { definePropertySet } from '../propertyDeclarations';

/** Particles leave along the element's +y axis, within `spreadAngle`. */
export const particleProperties = definePropertySet({
  key: 'particles',
  icon: 'sparkles',
  properties: {
    isEmitting: { type: 'boolean', default: true },
    rate: { type: 'number', default: 30, min: 0, max: 2000, step: 1, unit: 'perSecond' },
    burstCount: { type: 'number', default: 0, min: 0, max: 5000, isInteger: true },
    lifetime: {
      type: 'range',
      default: { min: 0.6, max: 1.2 },
      min: 0.01,
      max: 60,
      unit: 'seconds',
    },
    speed: { type: 'range', default: { min: 1, max: 3 }, unit: 'metersPerSecond' },
    spreadAngle: {
      type: 'number',
      default: 40,
      min: 0,
      max: 360,
      step: 1,
      unit: 'degrees',
      hasSlider: true,
    },
    emitterSize: { type: 'vector3', default: { x: 0, y: 0, z: 0 }, min: 0, unit: 'meters' },
    acceleration: {
      type: 'vector3',
      default: { x: 0, y: 0, z: 0 },
      unit: 'metersPerSecondSquared',
    },
    spin: { type: 'range', default: { min: 0, max: 0 }, step: 5, unit: 'degreesPerSecond' },
    startSize: { type: 'number', default: 0.3, min: 0, unit: 'meters' },
    endSize: { type: 'number', default: 0.05, min: 0, unit: 'meters' },
    startColor: { type: 'color', default: '#FFE9A8' },
    endColor: { type: 'color', default: '#FF7A4500' },
    // Without an image, a particle is a soft disc.
    image: { type: 'asset', assetType: 'image', default: null },
    blendMode: { type: 'option', default: 'normal', options: ['normal', 'additive'] },
    followsElement: { type: 'boolean', default: false },
  },
});

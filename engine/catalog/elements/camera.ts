import { definePropertySet } from '../propertyDeclarations';
import { LENGTH_LIMITS } from './sharedProperties';

/** Looks along the element's -z axis. The first active camera in tree order is used. */
export const cameraProperties = definePropertySet({
  key: 'camera',
  icon: 'video',
  properties: {
    isActive: { type: 'boolean', default: true },
    projection: {
      type: 'option',
      default: 'perspective',
      options: ['perspective', 'orthographic'],
      dimension: '3d',
    },
    // At zoom 1, a 2D or orthographic camera shows the design resolution at 100 pixels a metre.
    zoom: { type: 'number', default: 1, min: 0.01, max: 100, step: 0.05 },
    fieldOfView: {
      type: 'number',
      default: 55,
      min: 10,
      max: 120,
      step: 1,
      unit: 'degrees',
      hasSlider: true,
      dimension: '3d',
      visibleWhen: { projection: ['perspective'] },
    },
    nearPlane: { type: 'number', default: 0.1, ...LENGTH_LIMITS, dimension: '3d' },
    farPlane: { type: 'number', default: 500, ...LENGTH_LIMITS, dimension: '3d' },
  },
});

import { definePropertySet } from '../propertyDeclarations';
import { FONT_FAMILIES, FRACTION, LENGTH_LIMITS } from './sharedProperties';

const WHEN_IMAGE = { appearance: ['image'] } as const;
const WHEN_TEXTURED = { appearance: ['image', 'sheet'] } as const;
const WHEN_SHAPE = { appearance: ['shape'] } as const;
const WHEN_TEXT = { appearance: ['text'] } as const;

export const spriteProperties = definePropertySet({
  key: 'sprite',
  icon: 'image',
  properties: {
    appearance: { type: 'option', default: 'shape', options: ['image', 'sheet', 'shape', 'text'] },
    image: { type: 'asset', assetType: 'image', default: null, visibleWhen: WHEN_IMAGE },
    sheet: {
      type: 'asset',
      assetType: 'animation',
      default: null,
      visibleWhen: { appearance: ['sheet'] },
    },
    frame: {
      type: 'number',
      default: 0,
      min: 0,
      isInteger: true,
      visibleWhen: { appearance: ['sheet'] },
    },
    shape: {
      type: 'option',
      default: 'rectangle',
      options: ['rectangle', 'circle', 'capsule', 'triangle', 'hexagon', 'star'],
      visibleWhen: WHEN_SHAPE,
    },
    cornerRadius: {
      type: 'number',
      default: 0,
      min: 0,
      unit: 'meters',
      visibleWhen: { ...WHEN_SHAPE, shape: ['rectangle'] },
    },
    text: { type: 'text', default: '', isMultiline: true, visibleWhen: WHEN_TEXT },
    fontFamily: {
      type: 'option',
      default: 'poppins',
      options: FONT_FAMILIES,
      visibleWhen: WHEN_TEXT,
    },
    // A font asset replaces fontFamily.
    font: { type: 'asset', assetType: 'font', default: null, visibleWhen: WHEN_TEXT },
    fontSize: { type: 'number', default: 0.6, ...LENGTH_LIMITS, visibleWhen: WHEN_TEXT },
    textAlign: {
      type: 'option',
      default: 'center',
      options: ['left', 'center', 'right'],
      visibleWhen: WHEN_TEXT,
    },
    size: {
      type: 'vector2',
      default: { x: 1, y: 1 },
      ...LENGTH_LIMITS,
      visibleWhen: { appearance: ['image', 'sheet', 'shape'] },
    },
    tint: { type: 'color', default: '#FFFFFF' },
    opacity: { ...FRACTION, default: 1 },
    // (0, 0) is the bottom left corner and (1, 1) the top right.
    pivot: { type: 'vector2', default: { x: 0.5, y: 0.5 }, step: 0.05 },
    flipX: { type: 'boolean', default: false },
    flipY: { type: 'boolean', default: false },
    filtering: {
      type: 'option',
      default: 'smooth',
      options: ['smooth', 'pixel'],
      visibleWhen: WHEN_TEXTURED,
    },
    drawMode: {
      type: 'option',
      default: 'stretch',
      options: ['stretch', 'tile', 'nineSlice'],
      visibleWhen: WHEN_IMAGE,
    },
    sliceBorder: {
      type: 'vector2',
      default: { x: 16, y: 16 },
      min: 0,
      isInteger: true,
      unit: 'pixels',
      visibleWhen: { ...WHEN_IMAGE, drawMode: ['nineSlice'] },
    },
    blendMode: { type: 'option', default: 'normal', options: ['normal', 'additive'] },
    isLit: { type: 'boolean', default: true, dimension: '2d' },
  },
});

import { z } from 'zod';

import type { PropertyValues } from '../propertyDeclarations';
import { definePropertySet } from '../propertyDeclarations';
import { createValuesSchema } from '../propertySchemas';
import { FONT_FAMILIES } from './sharedProperties';

const SLIDER = { type: 'number', min: 0, step: 1, hasSlider: true } as const;

/** The look of one surface of a widget. Lengths are in interface units. */
export const boxStyleProperties = definePropertySet({
  key: 'boxStyle',
  icon: 'square-round-corner',
  properties: {
    shape: {
      type: 'option',
      default: 'rectangle',
      options: ['rectangle', 'capsule', 'bevel', 'hexagon'],
    },
    cornerRadius: {
      ...SLIDER,
      default: 28,
      max: 100,
      visibleWhen: { shape: ['rectangle', 'bevel'] },
    },
    topColor: { type: 'color', default: '#FFFFFF' },
    bottomColor: { type: 'color', default: '#FFFFFF' },
    contentColor: { type: 'color', default: '#FFFFFF' },
    borderWidth: { ...SLIDER, default: 0, max: 24 },
    borderColor: { type: 'color', default: '#FFFFFF' },
    shadowColor: { type: 'color', default: '#00000000' },
    shadowBlur: { ...SLIDER, default: 0, max: 60 },
    shadowOffset: { ...SLIDER, default: 0, max: 30 },
  },
});
export type BoxStyle = PropertyValues<typeof boxStyleProperties>;
export const boxStyleSchema = createValuesSchema(boxStyleProperties);

export const BUTTON_STATES = ['normal', 'pressed', 'disabled'] as const;
export type ButtonState = (typeof BUTTON_STATES)[number];

export const buttonStyleSchema = z.record(z.enum(BUTTON_STATES), boxStyleSchema);
export type ButtonStyle = z.infer<typeof buttonStyleSchema>;

/** The values of a theme that belong to no single surface. */
export const themeTextProperties = definePropertySet({
  key: 'themeText',
  icon: 'type',
  properties: {
    fontFamily: { type: 'option', default: 'poppins', options: FONT_FAMILIES },
    // A font asset replaces fontFamily.
    font: { type: 'asset', assetType: 'font', default: null },
    titleTopColor: { type: 'color', default: '#FFFFFF' },
    titleBottomColor: { type: 'color', default: '#FFFFFF' },
    titleOutlineColor: { type: 'color', default: '#00000000' },
    titleShadowColor: { type: 'color', default: '#00000000' },
    backdropColor: { type: 'color', default: '#000000A6' },
  },
});

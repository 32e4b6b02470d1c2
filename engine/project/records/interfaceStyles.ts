import { z } from 'zod';

import { boxStyleSchema, themeTextProperties } from '../../catalog/elements/boxStyle';
import { FONT_FAMILIES } from '../../catalog/elements/sharedProperties';
import { createValuesSchema } from '../../catalog/propertySchemas';
import { colorSchema, idSchema, vector2Schema } from '../primitives';

/** Lengths are fractions of the font size. */
export const fontStyleSchema = z.strictObject({
  family: z.enum(FONT_FAMILIES),
  isBold: z.boolean(),
  fillColor: colorSchema,
  /** The colour at the bottom of each line, or null for a solid fill. */
  gradientColor: colorSchema.nullable(),
  outlineColor: colorSchema,
  outlineWidth: z.number().min(0).max(0.5),
  shadowColor: colorSchema,
  shadowOffset: vector2Schema,
  shadowBlur: z.number().min(0).max(1),
  letterSpacing: z.number().min(-0.5).max(2),
});
export type FontStyle = z.infer<typeof fontStyleSchema>;

export const THEME_KEYS = ['neon', 'candy', 'parchment', 'arcade', 'frost'] as const;
export type ThemeKey = (typeof THEME_KEYS)[number];
export const DEFAULT_THEME_KEY: ThemeKey = 'neon';

/** `inset` is a track or a field, `bar` its filled part, and `control` a translucent button above the game. */
export const THEME_SURFACES = [
  'button',
  'buttonPressed',
  'secondary',
  'secondaryPressed',
  'control',
  'controlPressed',
  'disabled',
  'panel',
  'inset',
  'bar',
  'knob',
] as const;
export type ThemeSurface = (typeof THEME_SURFACES)[number];

const themeSchema = z.strictObject({
  text: createValuesSchema(themeTextProperties),
  surfaces: z.record(z.enum(THEME_SURFACES), boxStyleSchema),
});
export type Theme = z.infer<typeof themeSchema>;

/** The project's edited copy of a built-in theme. */
export const uiThemeSchema = themeSchema.extend({
  recordType: z.literal('uiTheme'),
  id: idSchema,
  key: z.enum(THEME_KEYS),
});
export type UiThemeRecord = z.infer<typeof uiThemeSchema>;

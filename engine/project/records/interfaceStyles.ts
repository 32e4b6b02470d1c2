import { z } from 'zod';

import { FONT_FAMILIES } from '../../catalog/elements/sharedProperties';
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

export const uiThemeSchema = z.strictObject({
  recordType: z.literal('uiTheme'),
  id: idSchema,
  name: z.string().min(1),
});
export type UiThemeRecord = z.infer<typeof uiThemeSchema>;

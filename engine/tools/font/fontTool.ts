import { createPlainFontStyle } from '../../math/textMetrics';
import type { FontStyle } from '../../project/records/interfaceStyles';
import { fontStyleSchema } from '../../project/records/interfaceStyles';
import type { AssetTool } from '../assetTool';

const OUTLINED_STYLE: FontStyle = {
  ...createPlainFontStyle('rubik', true),
  outlineWidth: 0.08,
  shadowOffset: { x: 0, y: 0.08 },
  letterSpacing: 0.04,
};

export const FONT_PRESETS = {
  gold: {
    ...OUTLINED_STYLE,
    fillColor: '#FFF3A3',
    gradientColor: '#FFA51F',
    outlineColor: '#6B3410',
    shadowColor: '#3A1A06',
  },
  neon: {
    ...createPlainFontStyle('orbitron', true),
    fillColor: '#F0FFFF',
    outlineColor: '#12B8D9',
    outlineWidth: 0.03,
    shadowColor: '#2BE7FF',
    shadowBlur: 0.4,
    letterSpacing: 0.08,
  },
  candy: {
    ...OUTLINED_STYLE,
    family: 'poppins',
    fillColor: '#FF9AC8',
    gradientColor: '#F23D8C',
    outlineColor: '#FFFFFF',
    shadowColor: '#A31D5D',
  },
  ice: {
    ...OUTLINED_STYLE,
    family: 'poppins',
    gradientColor: '#7CCBFF',
    outlineColor: '#1F5FA8',
    outlineWidth: 0.06,
    shadowColor: '#0E2F5A',
  },
  fire: {
    ...OUTLINED_STYLE,
    fillColor: '#FFE14D',
    gradientColor: '#F2391D',
    outlineColor: '#4A0D06',
    outlineWidth: 0.05,
    shadowColor: '#FF5A1F',
    shadowOffset: { x: 0, y: 0 },
    shadowBlur: 0.35,
  },
  terminal: {
    ...createPlainFontStyle('jetBrainsMono', true),
    fillColor: '#5EE6A3',
    shadowColor: '#0B6E3F',
    shadowOffset: { x: 0.06, y: 0.06 },
  },
} satisfies Record<string, FontStyle>;

export const fontTool: AssetTool<FontStyle> = {
  key: 'font',
  schema: fontStyleSchema,
  initialDocument: FONT_PRESETS.gold,
  createOutput: async (style) => ({
    extension: 'font',
    bytes: null,
    fields: { type: 'font', style },
  }),
};

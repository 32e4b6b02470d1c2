const DARK_COLORS = {
  background: '#0B1218',
  sheet: '#121C25',
  card: '#18242F',
  /** The inside of an input on a card. */
  field: '#0B1218',
  /** Chips, keys and tracks on a card. */
  raised: '#243444',
  border: '#243444',
  outline: '#30687D',
  text: '#E9F3F7',
  mutedText: '#93A7B5',
  accent: '#87FBFF',
  onAccent: '#0B1218',
  selectedFill: '#1F4252',
  error: '#FF8591',
  errorFill: '#2E1C24',
  warning: '#FFC857',
  success: '#5EE6A3',
  axisX: '#FF8591',
  axisY: '#5EE6A3',
  axisZ: '#79B2FF',
  scrim: '#03070BB3',
};

export type ColorName = keyof typeof DARK_COLORS;

const LIGHT_COLORS: Record<ColorName, string> = {
  background: '#E6ECEE',
  sheet: '#F4F7F8',
  card: '#FFFFFF',
  field: '#EDF2F4',
  raised: '#DCE5E8',
  border: '#B2BDC1',
  outline: '#30687D',
  text: '#0B1218',
  mutedText: '#4A5D69',
  accent: '#0A6B80',
  onAccent: '#FFFFFF',
  selectedFill: '#CDEFF4',
  error: '#B3202F',
  errorFill: '#FCE8EA',
  warning: '#7D5400',
  success: '#0B6E3F',
  axisX: '#B3202F',
  axisY: '#0B6E3F',
  axisZ: '#1A5BBF',
  scrim: '#0B121873',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** A `boxShadow` for the primary action, Play and the active tab only. */
  glow: string;
  /** A `boxShadow` for a surface that floats above other content. */
  elevation: string;
}

export const THEMES: Record<'dark' | 'light', Theme> = {
  dark: {
    isDark: true,
    colors: DARK_COLORS,
    glow: '0 0 16px #87FBFF59',
    elevation: '0 6px 24px #00000080',
  },
  light: {
    isDark: false,
    colors: LIGHT_COLORS,
    glow: '0 2px 14px #0A6B8047',
    elevation: '0 6px 24px #0B121833',
  },
};

/** The same in both themes. */
export const BLOCK_COLORS = {
  event: '#FFC857',
  control: '#FF9F6B',
  motion: '#79B2FF',
  data: '#C3A2FF',
  sound: '#FF9AC8',
  world: '#5EE6C0',
  text: '#0B1218',
} as const;

export const RADII = { small: 8, control: 12, card: 14, sheet: 20 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Forms and lists stop growing at this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;
/** The same limit for content in two columns. */
export const MAX_WIDE_CONTENT_WIDTH = 1120;

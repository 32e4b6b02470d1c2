import type { BoxStyle, ButtonState, ButtonStyle } from '../../catalog/elements/boxStyle';
import { formatColor, parseColor } from '../../math/color';
import { BUILT_IN_THEMES } from './builtInThemes';

const PRESSED_BRIGHTNESS = 0.84;
const PRESSED_SHADOW_FRACTION = 0.25;
const DISABLED_GRAY = 0.55;
/** The share of a colour's own brightness that remains when it is disabled. */
const DISABLED_CONTRAST = 0.5;

function darkenColor(text: string): string {
  const { r, g, b, a } = parseColor(text);
  return formatColor({
    r: r * PRESSED_BRIGHTNESS,
    g: g * PRESSED_BRIGHTNESS,
    b: b * PRESSED_BRIGHTNESS,
    a,
  });
}

function fadeColor(text: string): string {
  const { r, g, b, a } = parseColor(text);
  const gray = DISABLED_GRAY + ((r + g + b) / 3 - DISABLED_GRAY) * DISABLED_CONTRAST;
  return formatColor({ r: gray, g: gray, b: gray, a });
}

/** Returns `normal` with a darker, lower pressed state and a grey disabled one. */
export function deriveButtonStyle(normal: BoxStyle): ButtonStyle {
  const {
    topColor,
    bottomColor,
    contentColor,
    borderColor,
    shadowColor,
    shadowBlur,
    shadowOffset,
  } = normal;
  return {
    normal,
    pressed: {
      ...normal,
      topColor: darkenColor(topColor),
      bottomColor: darkenColor(bottomColor),
      shadowBlur: Math.round(shadowBlur / 2),
      shadowOffset: Math.round(shadowOffset * PRESSED_SHADOW_FRACTION),
    },
    disabled: {
      ...normal,
      topColor: fadeColor(topColor),
      bottomColor: fadeColor(bottomColor),
      contentColor: fadeColor(contentColor),
      borderColor: fadeColor(borderColor),
      shadowColor: fadeColor(shadowColor),
      shadowBlur: 0,
    },
  };
}

/** Changes one state. The other states follow a change of the normal one, except in the values that were set by hand. */
export function updateButtonStyle(
  style: ButtonStyle,
  state: ButtonState,
  values: Partial<BoxStyle>,
): ButtonStyle {
  const box = { ...style[state], ...values };
  if (state !== 'normal') return { ...style, [state]: box };
  const previous = deriveButtonStyle(style.normal);
  const next = deriveButtonStyle(box);
  function followNormal(otherState: ButtonState): BoxStyle {
    const ownEntries = Object.entries(style[otherState]).filter(
      ([key, value]) => value !== previous[otherState][key as keyof BoxStyle],
    );
    return { ...next[otherState], ...Object.fromEntries(ownEntries) };
  }
  return { normal: box, pressed: followNormal('pressed'), disabled: followNormal('disabled') };
}

const { neon, candy, parchment, arcade, frost } = BUILT_IN_THEMES;

/** What the button maker offers to start from. */
export const BUTTON_PRESETS = {
  jelly: candy.surfaces.button,
  laser: neon.surfaces.button,
  gold: {
    ...parchment.surfaces.button,
    shape: 'hexagon',
    topColor: '#FFE27A',
    bottomColor: '#F0A023',
    contentColor: '#5A3205',
    borderColor: '#FFF6CF',
    shadowColor: '#9C5C0B',
  },
  wood: parchment.surfaces.secondary,
  pixel: arcade.surfaces.secondary,
  soft: frost.surfaces.button,
  lime: {
    ...candy.surfaces.button,
    shape: 'rectangle',
    cornerRadius: 32,
    topColor: '#A4EB4B',
    bottomColor: '#55B822',
    contentColor: '#1B4205',
    borderColor: '#DFFFB0',
    shadowColor: '#2F7A0F',
  },
  ghost: neon.surfaces.control,
} satisfies Record<string, BoxStyle>;
export type ButtonPresetKey = keyof typeof BUTTON_PRESETS;

import type { Color } from 'three';
import { SRGBColorSpace } from 'three';

import { parseColor } from '../../math/color';

const scratchColor = parseColor('#000000');

/** Sets `target` from `#RRGGBB[AA]` and returns the alpha. */
export function setHexColor(target: Color, text: string): number {
  const { r, g, b, a } = parseColor(text, scratchColor);
  target.setRGB(r, g, b, SRGBColorSpace);
  return a;
}

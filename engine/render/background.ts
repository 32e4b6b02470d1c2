import { parseColor } from '../math/color';
import type { SceneRecord } from '../project/records/scene';
import type { PixelTexture } from './2d/textureSources';
import { createPixelTexture } from './2d/textureSources';

const GRADIENT_ROW_COUNT = 64;

/** Returns the colours at the top and the bottom of the view. The background is opaque and is not lit. */
export function getBackgroundColors({
  environment,
  backgroundColor,
}: SceneRecord): [top: string, bottom: string] {
  return environment.hasSky
    ? [environment.skyColor, environment.horizonColor]
    : [backgroundColor, backgroundColor];
}

/** Returns an opaque vertical gradient, one pixel wide. */
export function createGradientTexture(topColor: string, bottomColor: string): PixelTexture {
  const top = parseColor(topColor);
  const bottom = parseColor(bottomColor);
  return createPixelTexture(
    `gradient ${topColor} ${bottomColor}`,
    1,
    GRADIENT_ROW_COUNT,
    (_x, y) => {
      const mix = (key: 'r' | 'g' | 'b'): number =>
        Math.round(255 * (top[key] + ((bottom[key] - top[key]) * y) / (GRADIENT_ROW_COUNT - 1)));
      return [mix('r'), mix('g'), mix('b'), 255];
    },
  );
}

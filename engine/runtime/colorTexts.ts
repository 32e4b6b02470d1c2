import type { Color } from '../math/color';
import { formatColor, packColor, parseColor, unpackColor } from '../math/color';
import { memoize } from './memoize';

const MAX_CACHED_COLOR_COUNT = 4096;

const formatPackedColor = memoize(
  (packedColor: number) => formatColor(unpackColor(packedColor)),
  MAX_CACHED_COLOR_COUNT,
);

/** Returns what `formatColor` does, and allocates no string for a recent colour. */
export function getColorText({ r, g, b, a }: Color): string {
  return formatPackedColor(packColor(r, g, b, a));
}

/** Parses `#RRGGBB[AA]`. The result is shared, and must not be changed. */
export const getSharedColor = memoize(
  (text: string): Readonly<Color> => parseColor(text),
  MAX_CACHED_COLOR_COUNT,
);

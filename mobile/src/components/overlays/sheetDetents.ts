export const SHEET_DETENTS = ['collapsed', 'half', 'full'] as const;
export type SheetDetent = (typeof SHEET_DETENTS)[number];
export type SheetHeights = Record<SheetDetent, number>;

/** How far ahead, in seconds, a release velocity carries the sheet. */
const MOMENTUM_SECONDS = 0.15;

/** Returns the height of each detent, in dp, for a sheet inside a view of `containerHeight`. */
export function getSheetHeights(containerHeight: number, collapsedHeight = 68): SheetHeights {
  return {
    collapsed: collapsedHeight,
    half: Math.max(collapsedHeight, Math.round(containerHeight * 0.48)),
    full: Math.max(collapsedHeight, containerHeight - 8),
  };
}

/** `velocityY` is in dp per second, and positive downwards. */
export function findNearestDetent(
  heights: SheetHeights,
  height: number,
  velocityY: number,
): SheetDetent {
  const projectedHeight = height - velocityY * MOMENTUM_SECONDS;
  const getDistance = (detent: SheetDetent): number => Math.abs(heights[detent] - projectedHeight);
  return SHEET_DETENTS.reduce((nearest, detent) =>
    getDistance(detent) < getDistance(nearest) ? detent : nearest,
  );
}

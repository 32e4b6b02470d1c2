/** From this many elements on, editing or reading a selection takes longer than a frame. */
export const MIN_LARGE_SELECTION_COUNT = 200;

export function isLargeSelection(elementIds: readonly string[]): boolean {
  return elementIds.length >= MIN_LARGE_SELECTION_COUNT;
}

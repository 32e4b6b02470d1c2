/** In dp. Every row has this height, so a drop target follows from the pointer's position alone. */
export const ROW_HEIGHT = 48;

const INDENT_WIDTH = 16;
/** Deeper rows are indented no further, which leaves room for their names. */
const MAX_INDENTED_DEPTH = 6;

export function getIndent(depth: number): number {
  return Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH;
}

import { expect, test } from '@jest/globals';

import { createPlainFontStyle, estimateLineWidth } from '../../math/textMetrics';
import { WidgetTextures } from './WidgetTextures';

const STYLE = createPlainFontStyle('poppins');

/** Returns the label's texture in a box of each width. On one line it is 14 × 5.8 = 81.2 wide. */
function listLabelTextures(widths) {
  const textures = new WidgetTextures({ measureLine: estimateLineWidth }, 1);
  return widths.map((width) => textures.getText('press to start', STYLE, 10, width, 40, 'left'));
}

test('a label keeps its texture in each box that holds it unwrapped', () => {
  expect(new Set(listLabelTextures([100, 300, 82])).size).toBe(1);
});

test('a label wraps when its box narrows, and unwraps when it widens', () => {
  const lineCounts = listLabelTextures([100, 81, 90]).map(({ layout }) => layout.lines.length);
  expect(lineCounts).toEqual([1, 2, 1]);
});

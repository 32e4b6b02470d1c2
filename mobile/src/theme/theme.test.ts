import { THEMES } from './theme';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .slice(1)
    .match(/../g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const [darker, lighter] = [firstColor, secondColor]
    .map(getLuminance)
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_COLORS = [
  'text',
  'mutedText',
  'accent',
  'error',
  'warning',
  'success',
  'axisX',
  'axisY',
  'axisZ',
];
const COLOR_PAIRS = [
  ...['background', 'sheet', 'card', 'field', 'raised'].flatMap((surface) =>
    TEXT_COLORS.map((text) => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['accent', 'selectedFill'],
  ['text', 'selectedFill'],
  ['error', 'errorFill'],
];

test.each(['dark', 'light'])('text has a contrast of at least 4.5 in the %s theme', (themeName) => {
  const { colors } = THEMES[themeName];
  expect(
    COLOR_PAIRS.filter(([text, surface]) => getContrast(colors[text], colors[surface]) < 4.5),
  ).toEqual([]);
});

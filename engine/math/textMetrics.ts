import type { ElementProps } from '../catalog/elements/elementKinds';
import type { Vector2 } from '../project/primitives';
import type { ProjectReader } from '../project/ProjectReader';
import type { FontStyle } from '../project/records/interfaceStyles';

/** The distance between baselines, as a fraction of the font size. */
export const LINE_HEIGHT = 1.3;
const AVERAGE_CHARACTER_WIDTH = 0.58;
const RIGHT_TO_LEFT_LETTER = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** Returns the advance width of one line, letter spacing included, as a fraction of the font size. */
export type LineMeasurer = (line: string, style: FontStyle) => number;

/** For code that has no font, such as a simulation without a display. */
export const estimateLineWidth: LineMeasurer = (line, style) =>
  [...line].length * (AVERAGE_CHARACTER_WIDTH + style.letterSpacing);

/** Returns white text with no outline or shadow, which a tint then colours. */
export function createPlainFontStyle(family: FontStyle['family'], isBold = false): FontStyle {
  return {
    family,
    isBold,
    fillColor: '#FFFFFF',
    gradientColor: null,
    outlineColor: '#000000',
    outlineWidth: 0,
    shadowColor: '#00000000',
    shadowOffset: { x: 0, y: 0 },
    shadowBlur: 0,
    letterSpacing: 0,
  };
}

export function getSpriteFontStyle(
  reader: ProjectReader,
  props: ElementProps<'sprite'>,
): FontStyle {
  const font = reader.findRecord('asset', props.font);
  return font?.type === 'font' ? font.style : createPlainFontStyle(props.fontFamily);
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|\r|\n/);
}

export function hasRightToLeftLetter(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text);
}

/** The first letter sets the direction, which decides where digits and punctuation go. */
export function isRightToLeftLine(line: string): boolean {
  return hasRightToLeftLetter(/\p{L}/u.exec(line)?.[0] ?? '');
}

/** Returns the size of `text` as fractions of the font size. */
export function measureText(text: string, style: FontStyle, measureLine: LineMeasurer): Vector2 {
  const lines = splitLines(text);
  const width = lines.reduce((maxWidth, line) => Math.max(maxWidth, measureLine(line, style)), 0);
  return { x: width, y: lines.length * LINE_HEIGHT };
}

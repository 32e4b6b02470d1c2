import type { LineMeasurer } from '../../math/textMetrics';
import { LINE_HEIGHT, measureText, splitLines } from '../../math/textMetrics';
import type { FontStyle } from '../../project/records/interfaceStyles';

const SHRINK_FACTOR = 0.92;
/** Text beyond this length is not shown, which bounds the cost of wrapping. */
const MAX_TEXT_LENGTH = 2000;

/** `maxWidth` is a multiple of the font size. A word is never split. */
function wrapParagraph(
  paragraph: string,
  style: FontStyle,
  maxWidth: number,
  measureLine: LineMeasurer,
): string[] {
  const [firstWord, ...otherWords] = paragraph.split(' ');
  const lines = [firstWord];
  for (const word of otherWords) {
    const longerLine = `${lines.at(-1)} ${word}`;
    if (measureLine(longerLine, style) <= maxWidth) lines[lines.length - 1] = longerLine;
    else lines.push(word);
  }
  return lines;
}

/** Returns the smallest box that holds `text` as it is. One line may be as tall as the box allows its letters. */
export function measureTextBox(
  text: string,
  style: FontStyle,
  fontSize: number,
  measureLine: LineMeasurer,
): { width: number; height: number } {
  const size = measureText(text, style, measureLine);
  return { width: size.x * fontSize, height: (size.y - (LINE_HEIGHT - 1)) * fontSize };
}

/** Wraps `text` at spaces, and shrinks the font until the text fits `box`. */
export function fitText(
  text: string,
  style: FontStyle,
  preferredFontSize: number,
  box: { width: number; height: number },
  measureLine: LineMeasurer,
): { text: string; fontSize: number } {
  const paragraphs = splitLines(text.slice(0, MAX_TEXT_LENGTH));
  for (let fontSize = preferredFontSize; ; fontSize *= SHRINK_FACTOR) {
    const wrappedText = paragraphs
      .flatMap((paragraph) => wrapParagraph(paragraph, style, box.width / fontSize, measureLine))
      .join('\n');
    const { width, height } = measureTextBox(wrappedText, style, fontSize, measureLine);
    if (fontSize <= 1 || (width <= box.width && height <= box.height))
      return { text: wrappedText, fontSize };
  }
}

import { hasUnicodeProperty, isLineEnd } from './characterSets';

/** A condition on the position `index` of `text`. The previous match ended at `searchStart`. */
export type Anchor = (text: string, index: number, searchStart: number) => boolean;

function splitsLineEnd(text: string, index: number): boolean {
  return text[index - 1] === '\r' && text[index] === '\n';
}

export const isLineStart: Anchor = (text, index) =>
  index < text.length &&
  (index === 0 || (isLineEnd(text.charCodeAt(index - 1)) && !splitsLineEnd(text, index)));

export const isBeforeLineEnd: Anchor = (text, index) =>
  index === text.length || (isLineEnd(text.charCodeAt(index)) && !splitsLineEnd(text, index));

function isWordCharacter(text: string, index: number): boolean {
  return text[index] === '_' || hasUnicodeProperty(text.charCodeAt(index), 'javaLetterOrDigit');
}

/** By the letter of their escape. */
export const ANCHORS = new Map(
  Object.entries<Anchor>({
    A: (_text, index) => index === 0,
    b: (text, index) => isWordCharacter(text, index - 1) !== isWordCharacter(text, index),
    B: (text, index) => isWordCharacter(text, index - 1) === isWordCharacter(text, index),
    G: (_text, index, searchStart) => index === searchStart,
    z: (text, index) => index === text.length,
    Z: (text, index, searchStart) =>
      (index >= text.length - 1 || (index === text.length - 2 && splitsLineEnd(text, index + 1))) &&
      isBeforeLineEnd(text, index, searchStart),
  }),
);

import { ARABIC_LETTER } from './typography';

const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';
/** The symbols of `C#`, `C++`, `US$` and `#7C5CFF`, which have no direction of their own. */
const SYMBOL_TOKEN = /\bC#|\bC\+\+|\b[A-Z]+\$|#[\dA-Fa-f]{6,8}\b/g;

/**
 * Prepares `text` for a right-to-left paragraph. A paragraph takes the direction of its first letter,
 * so Arabic that starts with a Latin name, as `Hero.cs:6: …` does, would run from left to right.
 */
export function addDirectionMarks(text: string): string {
  if (!ARABIC_LETTER.test(text) && !text.startsWith(RIGHT_TO_LEFT_MARK)) return text;
  const markedText = text.replace(SYMBOL_TOKEN, (token) =>
    token.startsWith('#') ? LEFT_TO_RIGHT_MARK + token : token + LEFT_TO_RIGHT_MARK,
  );
  return /^[^\u0620-\u064A]*[A-Za-z]/.test(text) ? RIGHT_TO_LEFT_MARK + markedText : markedText;
}

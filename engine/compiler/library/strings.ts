import { throwIndexOutOfRange } from './faults';

// A character is a UTF-16 code unit, as a number. A string builder is a string that is appended to:
// JavaScript engines make that constant time.

export function getCharacterAt(text: string, index: number): number {
  return index >= 0 && index < text.length
    ? text.charCodeAt(index)
    : throwIndexOutOfRange(index, text.length);
}

export function convertCharacterToString(character: number): string {
  return String.fromCharCode(character);
}

export function convertCodePointToString(codePoint: number): string {
  return String.fromCodePoint(codePoint);
}

export function joinCharacters(
  characters: ArrayLike<number>,
  start: number,
  count: number,
): string {
  let text = '';
  for (let offset = 0; offset < count; offset++)
    text += String.fromCharCode(characters[start + offset]);
  return text;
}

export function listCharacters(text: string): Uint16Array {
  const characters = new Uint16Array(text.length);
  for (let index = 0; index < text.length; index++) characters[index] = text.charCodeAt(index);
  return characters;
}

/** Returns the difference of the first code units that differ, or else of the lengths. */
export function compareOrdinal(first: string, second: string): number {
  const commonLength = Math.min(first.length, second.length);
  for (let index = 0; index < commonLength; index++) {
    const difference = first.charCodeAt(index) - second.charCodeAt(index);
    if (difference !== 0) return difference;
  }
  return first.length - second.length;
}

/** The polynomial hash with base 31, which Java specifies. */
export function getStringHash(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++)
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  return hash;
}

export function replaceAllText(text: string, oldText: string, newText: string): string {
  return text.split(oldText).join(newText);
}

const CHARACTER_CLASS_SOURCES = {
  letter: '\\p{L}',
  digit: '\\p{Nd}',
  number: '\\p{N}',
  upper: '\\p{Lu}',
  lower: '\\p{Ll}',
  punctuation: '\\p{P}',
  symbol: '\\p{S}',
  separator: '\\p{Z}',
  control: '\\p{Cc}',
  whiteSpace: '\\p{White_Space}',
  word: '[\\p{L}\\p{Mn}\\p{Mc}\\p{Nd}\\p{Pc}]',
};
const characterClassPatterns = new Map<string, RegExp>();

export function isInCharacterClass(
  character: number,
  className: keyof typeof CHARACTER_CLASS_SOURCES,
): boolean {
  let pattern = characterClassPatterns.get(className);
  if (!pattern) {
    pattern = new RegExp(CHARACTER_CLASS_SOURCES[className], 'u');
    characterClassPatterns.set(className, pattern);
  }
  return pattern.test(String.fromCharCode(character));
}

/** A character whose other case is not one code unit stays as it is. */
export function changeCharacterCase(character: number, isUpper: boolean): number {
  const text = String.fromCharCode(character);
  const changed = isUpper ? text.toUpperCase() : text.toLowerCase();
  return changed.length === 1 ? changed.charCodeAt(0) : character;
}

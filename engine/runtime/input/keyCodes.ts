import { getLowerCase } from '../memoize';

const CODES_BY_SHORT_NAME = new Map([
  ...Array.from(
    'abcdefghijklmnopqrstuvwxyz',
    (letter) => [letter, `Key${letter.toUpperCase()}`] as const,
  ),
  ...Array.from('0123456789', (digit) => [digit, `Digit${digit}`] as const),
  ['left', 'ArrowLeft'],
  ['right', 'ArrowRight'],
  ['up', 'ArrowUp'],
  ['down', 'ArrowDown'],
  [' ', 'Space'],
  ['space', 'Space'],
  ['enter', 'Enter'],
  ['escape', 'Escape'],
]);

/** Returns the `KeyboardEvent.code` for a code, or for a short name such as `w`, `1` or `left`. */
export function normalizeKeyCode(key: string): string {
  return CODES_BY_SHORT_NAME.get(getLowerCase(key)) ?? key;
}

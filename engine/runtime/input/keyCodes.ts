const KEY_ALIASES = new Map([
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
  if (/^[a-z]$/i.test(key)) return `Key${key.toUpperCase()}`;
  if (/^\d$/.test(key)) return `Digit${key}`;
  return KEY_ALIASES.get(key.toLowerCase()) ?? key;
}

/** The keys that the editor offers, by `KeyboardEvent.code`, with the mark on each key. */
export const KEY_LABELS = new Map([
  ['Space', 'Space'],
  ['Enter', 'Enter'],
  ['Escape', 'Esc'],
  ['Tab', 'Tab'],
  ['ShiftLeft', 'Shift'],
  ['ControlLeft', 'Ctrl'],
  ['ArrowLeft', '←'],
  ['ArrowRight', '→'],
  ['ArrowUp', '↑'],
  ['ArrowDown', '↓'],
  ...[...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => [`Key${letter}`, letter] as const),
  ...[...'0123456789'].map((digit) => [`Digit${digit}`, digit] as const),
]);

/** By index in the standard gamepad layout. */
export const GAMEPAD_BUTTON_LABELS = [
  'A',
  'B',
  'X',
  'Y',
  'LB',
  'RB',
  'LT',
  'RT',
  'Select',
  'Start',
  'L3',
  'R3',
  '↑',
  '↓',
  '←',
  '→',
];

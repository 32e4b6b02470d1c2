export type PointerPhase = 'press' | 'move' | 'release' | 'cancel';

/** In viewport pixels, with y down. */
export interface PointerInput {
  type: 'pointer';
  phase: PointerPhase;
  id: number;
  x: number;
  y: number;
}

/** Stick and tilt values are from -1 to 1, with y up. `button` and `stick` drive an input action directly. */
export type InputEvent =
  | PointerInput
  | { type: 'key'; code: string; isDown: boolean }
  | { type: 'gamepadButton'; index: number; isDown: boolean }
  | { type: 'gamepadStick'; index: number; x: number; y: number }
  | { type: 'tilt'; x: number; y: number }
  | { type: 'button'; action: string; isDown: boolean }
  | { type: 'stick'; action: string; x: number; y: number };

/** An event that applies before the frame with this index, counted from 0 at 60 frames a second. */
export type ReplayEvent = InputEvent & { frame: number };

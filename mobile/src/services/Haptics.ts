/** `selection`: a value snapped. `impact`: a drag or a long press started. */
export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  play(feedback: HapticFeedback): void;
  vibrate(durationMilliseconds: number): void;
}

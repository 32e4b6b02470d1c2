import type { Orientation } from '@glowsmith/engine/project/primitives';

/** Each method returns the function that ends its effect, so it can be the body of a `useEffect`. */
export interface ScreenControl {
  keepAwake(): () => void;
  lockOrientation(orientation: Orientation): () => void;
}

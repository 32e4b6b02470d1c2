import type { Vector3 } from '@glowsmith/engine/project/primitives';

export interface TiltSensor {
  /**
   * Reports the direction of gravity in g, on the axes of the device held in portrait: x to the
   * right, y up, z out of the screen. Returns the function that unsubscribes.
   */
  subscribe(listener: (gravity: Vector3) => void): () => void;
}

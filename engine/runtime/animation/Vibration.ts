import type { Vector3 } from '../../project/primitives';
import { setVector } from '../vectorMath';

/** An irrational ratio between the two axes, so that the path does not repeat. */
const VERTICAL_FREQUENCY_RATIO = Math.SQRT1_2;

/** The decaying offset of a shake. */
export class Vibration {
  private amplitude = 0;
  private frequency = 0;
  private duration = 0;
  private elapsedSeconds = 0;

  start(amplitude: number, frequency: number, duration: number): void {
    this.amplitude = amplitude;
    this.frequency = frequency;
    this.duration = duration;
    this.elapsedSeconds = 0;
  }

  stop(): void {
    this.duration = 0;
  }

  isRunning(): boolean {
    return this.elapsedSeconds < this.duration;
  }

  advance(deltaSeconds: number, offset: Vector3): Vector3 {
    this.elapsedSeconds += deltaSeconds;
    if (!this.isRunning()) return setVector(offset, 0, 0, 0);
    const strength = this.amplitude * (1 - this.elapsedSeconds / this.duration);
    const phase = 2 * Math.PI * this.frequency * this.elapsedSeconds;
    return setVector(
      offset,
      strength * Math.sin(phase),
      strength * Math.cos(phase * VERTICAL_FREQUENCY_RATIO),
      0,
    );
  }
}

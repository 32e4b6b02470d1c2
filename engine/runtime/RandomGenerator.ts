import type { NumberRange } from '../catalog/propertyDeclarations';

/** The Mulberry32 generator: the same seed gives the same sequence on every device. */
export class RandomGenerator {
  private readonly state = new Int32Array(1);

  constructor(seed: number) {
    this.setSeed(seed);
  }

  setSeed(seed: number): void {
    this.state[0] = seed;
  }

  /** Returns a number from 0 up to, but excluding, 1. */
  readonly getFraction = (): number => {
    this.state[0] += 0x6d2b79f5;
    let bits = this.state[0];
    bits = Math.imul(bits ^ (bits >>> 15), bits | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };

  getBetween(min: number, max: number): number {
    return min + (max - min) * this.getFraction();
  }

  getInRange({ min, max }: NumberRange): number {
    return this.getBetween(min, max);
  }
}

import type { Box2dModule } from './box2dModule';

// The layouts of structures in box2d3-wasm 5.2.0, in 32-bit words. Tests compare each with the
// binding's getters and setters, which are three times slower and allocate at every access.

/** `b2Vec2` */
export const VECTOR_LAYOUT = { x: 0, y: 1 } as const;
/** `b2Rot` */
export const ROTATION_LAYOUT = { cosine: 0, sine: 1 } as const;
/** `b2ShapeProxy`, with the first of its points. */
export const PROXY_LAYOUT = { x: 0, y: 1, radius: 17 } as const;
/** `b2BodyMoveEvent` */
export const MOVE_EVENT_LAYOUT = {
  x: 1,
  y: 2,
  cosine: 3,
  sine: 4,
  bodyIndex: 5,
  wordCount: 8,
} as const;
/** `b2RayCallbackResult`. The shape's generation is the high half of its word. */
export const CAST_RESULT_LAYOUT = {
  shapeIndex: 0,
  shapeGeneration: 1,
  pointX: 2,
  pointY: 3,
  normalX: 4,
  normalY: 5,
  fraction: 6,
} as const;

/** Returns the index in `Box2dHeap.words` and `floats` at which the binding's `structure` starts. */
export function getWordOffset(structure: { delete(): void }): number {
  return (structure as unknown as { $$: { ptr: number } }).$$.ptr >>> 2;
}

/** Views of the WebAssembly memory. Any call of the binding can grow it, so do not keep one across a call. */
export class Box2dHeap {
  private viewedWords: Uint32Array | null = null;
  private floatView: Float32Array = new Float32Array(0);

  constructor(private readonly box2d: Box2dModule) {}

  get words(): Uint32Array {
    return this.box2d.HEAPU32;
  }

  get floats(): Float32Array {
    const { words } = this;
    if (words !== this.viewedWords) {
      this.viewedWords = words;
      this.floatView = new Float32Array(words.buffer);
    }
    return this.floatView;
  }
}

import type { Matrix4 } from '../../math/matrix4';
import { MATRIX_LENGTH } from '../../math/matrix4';
import type { QuadGeometry } from './quadGeometry';
import { QUAD_LENGTH } from './quadGeometry';
import type { TextureSource } from './textureSources';
import { EDGE_V, EDGE_V_PER_PIXEL } from './textureSources';

/** A quad's numbers in world space, then its packed colour and its flags. */
export const INSTANCE_LENGTH = QUAD_LENGTH + 2;
/** The bits of the flags below this one hold an index into the batch's textures. */
export const TRIANGLE_FLAG = 256;

export interface DrawStyle {
  /** From `packColor`. It multiplies the texture. */
  color: number;
  isAdditive: boolean;
  isLit: boolean;
}

/** Consecutive instances that a painter draws with one call. */
export interface DrawBatch {
  start: number;
  count: number;
  /** Only the first `textureCount` entries belong to the batch. */
  textures: TextureSource[];
  textureCount: number;
  isAdditive: boolean;
  isLit: boolean;
}

/** The visible region in the list's own space. */
export interface DrawView {
  centerX: number;
  centerY: number;
  halfWidth: number;
  halfHeight: number;
  /** Device pixels in one unit. It sets the width of antialiased edges and the detail of curves and text. */
  pixelsPerUnit: number;
}

const NOT_RESERVED = -1;
const singleOffset = new Int32Array(1);

function createBatch(): DrawBatch {
  return { start: 0, count: 0, textures: [], textureCount: 0, isAdditive: false, isLit: false };
}

/** Textured quads and triangles in painting order. Once it has grown, refilling it allocates nothing. */
export class DrawList {
  readonly view: DrawView = {
    centerX: 0,
    centerY: 0,
    halfWidth: Infinity,
    halfHeight: Infinity,
    pixelsPerUnit: 200,
  };
  floats = new Float32Array(256 * INSTANCE_LENGTH);
  /** The same memory as `floats`. */
  integers = new Int32Array(this.floats.buffer);
  instanceCount = 0;
  /** Only the first `batchCount` entries are current. */
  readonly batches: DrawBatch[] = [];
  batchCount = 0;
  private batch = createBatch();

  constructor(private readonly maxTexturesPerBatch: number) {}

  clear(): void {
    this.instanceCount = 0;
    this.batchCount = 0;
  }

  /** Adds `geometry` under the world matrix at `offset` in `matrices`, unless it is outside the view. */
  addGeometry(geometry: QuadGeometry, style: DrawStyle, matrices: Matrix4, offset: number): void {
    singleOffset[0] = offset;
    this.addCopies(geometry, style, matrices, singleOffset, 0, 1, 1);
  }

  /** Like `addGeometry`, for each of `slots` from `start` up to `end`. A slot's matrix is at `slot * slotLength`. */
  addCopies(
    geometry: QuadGeometry,
    style: DrawStyle,
    matrices: Matrix4,
    slots: Int32Array,
    start: number,
    end: number,
    slotLength = MATRIX_LENGTH,
  ): void {
    const { centerX, centerY, halfWidth, halfHeight, quads, isTriangleFan } = geometry;
    const { centerX: viewX, centerY: viewY, halfWidth: reachX, halfHeight: reachY } = this.view;
    const { color } = style;
    const valueCount = quads.length;
    const vOffset = isTriangleFan ? EDGE_V : 0;
    let { floats, integers } = this;
    let target = this.instanceCount * INSTANCE_LENGTH;
    let flags = NOT_RESERVED;
    for (let index = start; index < end; index += 1) {
      const offset = slots[index] * slotLength;
      const xx = matrices[offset];
      const xy = matrices[offset + 1];
      const yx = matrices[offset + 4];
      const yy = matrices[offset + 5];
      const x = matrices[offset + 12];
      const y = matrices[offset + 13];
      const gapX =
        Math.abs(x + xx * centerX + yx * centerY - viewX) -
        Math.abs(xx) * halfWidth -
        Math.abs(yx) * halfHeight;
      const gapY =
        Math.abs(y + xy * centerX + yy * centerY - viewY) -
        Math.abs(xy) * halfWidth -
        Math.abs(yy) * halfHeight;
      if (!(gapX <= reachX && gapY <= reachY)) continue;

      if (flags === NOT_RESERVED) {
        const maxCount = ((end - index) * valueCount) / QUAD_LENGTH;
        flags = this.reserveInstances(maxCount, geometry.texture, style);
        if (isTriangleFan) flags |= TRIANGLE_FLAG;
        ({ floats, integers } = this);
      }
      const vScale = isTriangleFan
        ? Math.sqrt(Math.abs(xx * yy - xy * yx)) * this.view.pixelsPerUnit * EDGE_V_PER_PIXEL
        : 1;
      for (let source = 0; source < valueCount; source += QUAD_LENGTH, target += INSTANCE_LENGTH) {
        const originX = quads[source];
        const originY = quads[source + 1];
        const firstX = quads[source + 2];
        const firstY = quads[source + 3];
        const secondX = quads[source + 4];
        const secondY = quads[source + 5];
        floats[target] = x + xx * originX + yx * originY;
        floats[target + 1] = y + xy * originX + yy * originY;
        floats[target + 2] = xx * firstX + yx * firstY;
        floats[target + 3] = xy * firstX + yy * firstY;
        floats[target + 4] = xx * secondX + yx * secondY;
        floats[target + 5] = xy * secondX + yy * secondY;
        floats[target + 6] = quads[source + 6];
        floats[target + 7] = quads[source + 7] + vOffset;
        floats[target + 8] = quads[source + 8];
        floats[target + 9] = quads[source + 9] * vScale + vOffset;
        integers[target + 10] = color;
        integers[target + 11] = flags;
      }
    }
    // Copies outside the view leave their reserved instances unused.
    const unusedCount = this.instanceCount - target / INSTANCE_LENGTH;
    this.batch.count -= unusedCount;
    this.instanceCount -= unusedCount;
  }

  /** Appends `count` instances for the caller to write, and returns the texture index for their flags. */
  reserveInstances(count: number, texture: TextureSource, style: DrawStyle): number {
    const { batch } = this;
    let textureIndex = 0;
    while (textureIndex < batch.textureCount && batch.textures[textureIndex] !== texture)
      textureIndex += 1;
    const fitsBatch =
      this.batchCount > 0 &&
      textureIndex < this.maxTexturesPerBatch &&
      batch.isAdditive === style.isAdditive &&
      batch.isLit === style.isLit;
    if (!fitsBatch) {
      this.beginBatch(style);
      textureIndex = 0;
    }
    if (textureIndex === this.batch.textureCount)
      this.batch.textures[this.batch.textureCount++] = texture;
    this.batch.count += count;
    this.instanceCount += count;
    if (this.instanceCount * INSTANCE_LENGTH > this.floats.length) this.growBuffer();
    return textureIndex;
  }

  private beginBatch({ isAdditive, isLit }: DrawStyle): void {
    const batch = (this.batches[this.batchCount++] ??= createBatch());
    batch.start = this.instanceCount;
    batch.count = 0;
    batch.textureCount = 0;
    batch.isAdditive = isAdditive;
    batch.isLit = isLit;
    this.batch = batch;
  }

  private growBuffer(): void {
    const integers = new Int32Array(2 * this.instanceCount * INSTANCE_LENGTH);
    integers.set(this.integers);
    this.integers = integers;
    this.floats = new Float32Array(integers.buffer);
  }
}

import type { Matrix4 } from '../../math/matrix4';
import { growArray } from '../../runtime/arrays';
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
    const { centerX, centerY, halfWidth, halfHeight, quads, quadCount, isTriangleFan } = geometry;
    const { view } = this;
    const xx = matrices[offset];
    const xy = matrices[offset + 1];
    const yx = matrices[offset + 4];
    const yy = matrices[offset + 5];
    const x = matrices[offset + 12];
    const y = matrices[offset + 13];
    const gapX =
      Math.abs(x + xx * centerX + yx * centerY - view.centerX) -
      Math.abs(xx) * halfWidth -
      Math.abs(yx) * halfHeight;
    const gapY =
      Math.abs(y + xy * centerX + yy * centerY - view.centerY) -
      Math.abs(xy) * halfWidth -
      Math.abs(yy) * halfHeight;
    if (!(gapX <= view.halfWidth && gapY <= view.halfHeight)) return;

    let target = this.instanceCount * INSTANCE_LENGTH;
    const flags =
      this.reserveInstances(quadCount, geometry.texture, style) |
      (isTriangleFan ? TRIANGLE_FLAG : 0);
    const { floats, integers } = this;
    const vOffset = isTriangleFan ? EDGE_V : 0;
    const vScale = isTriangleFan
      ? Math.sqrt(Math.abs(xx * yy - xy * yx)) * view.pixelsPerUnit * EDGE_V_PER_PIXEL
      : 1;
    const length = quadCount * QUAD_LENGTH;
    for (let source = 0; source < length; source += QUAD_LENGTH, target += INSTANCE_LENGTH) {
      floats[target] = x + xx * quads[source] + yx * quads[source + 1];
      floats[target + 1] = y + xy * quads[source] + yy * quads[source + 1];
      floats[target + 2] = xx * quads[source + 2] + yx * quads[source + 3];
      floats[target + 3] = xy * quads[source + 2] + yy * quads[source + 3];
      floats[target + 4] = xx * quads[source + 4] + yx * quads[source + 5];
      floats[target + 5] = xy * quads[source + 4] + yy * quads[source + 5];
      floats[target + 6] = quads[source + 6];
      floats[target + 7] = quads[source + 7] + vOffset;
      floats[target + 8] = quads[source + 8];
      floats[target + 9] = quads[source + 9] * vScale + vOffset;
      integers[target + 10] = style.color;
      integers[target + 11] = flags;
    }
  }

  /** Appends `count` instances for the caller to write, and returns the texture index for their flags. */
  reserveInstances(count: number, texture: TextureSource, style: DrawStyle): number {
    const textureIndex = this.selectTexture(texture, style);
    this.ensureCapacity(count);
    this.batch.count += count;
    this.instanceCount += count;
    return textureIndex;
  }

  /** Lets a caller write `count` instances before it reserves them. It may replace `floats` and `integers`. */
  ensureCapacity(count: number): void {
    const length = (this.instanceCount + count) * INSTANCE_LENGTH;
    if (length <= this.floats.length) return;
    this.integers = growArray(this.integers, 2 * length);
    this.floats = new Float32Array(this.integers.buffer);
  }

  /** Begins a new batch unless the current one can draw `texture` in `style`. Returns the texture's index in it. */
  private selectTexture(texture: TextureSource, style: DrawStyle): number {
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
}

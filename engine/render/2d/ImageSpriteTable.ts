import { growArray } from '../../runtime/arrays';
import { PLANAR_MATRIX_LENGTH } from '../../runtime/world/packedMatrices';
import type { DrawList, DrawStyle } from './DrawList';
import { INSTANCE_LENGTH } from './DrawList';
import type { DrawOrder } from './DrawOrder';
import type { QuadGeometry } from './quadGeometry';
import type { SpriteDrawable } from './SpriteDrawable';

const ADDITIVE_FLAG = 1;
const LIT_FLAG = 2;
/** By flags. The colour is not used. */
const BATCH_STYLES = [0, 1, 2, 3].map((flags): DrawStyle => ({
  color: 0,
  isAdditive: (flags & ADDITIVE_FLAG) !== 0,
  isLit: (flags & LIT_FLAG) !== 0,
}));

/**
 * What drawing a sprite of one quad needs, in arrays by slot. Reading one object for each of many
 * thousands of sprites would miss the processor's cache every time.
 */
export class ImageSpriteTable {
  private readonly geometries: (QuadGeometry | null)[] = [];
  /** The colour and the flags of each slot. */
  private styles = new Int32Array(0);

  /** Shapes, text, nine-slice images and null leave the slot empty. */
  setSlot(slot: number, sprite: SpriteDrawable | null): void {
    while (this.geometries.length <= slot) this.geometries.push(null);
    this.geometries[slot] = sprite?.geometry?.quadCount === 1 ? sprite.geometry : null;
    if (!sprite) return;
    if (this.styles.length <= 2 * slot) this.styles = growArray(this.styles, 4 * slot + 2);
    this.styles[2 * slot] = sprite.color;
    this.styles[2 * slot + 1] =
      (sprite.isAdditive ? ADDITIVE_FLAG : 0) | (sprite.isLit ? LIT_FLAG : 0);
  }

  hasSlot(slot: number): boolean {
    return !!this.geometries[slot];
  }

  /**
   * Draws the sprites in view from `start` in `order` up to the first empty slot, and returns that
   * slot's index in `order`. `matrices` are planar.
   */
  drawRun(list: DrawList, order: DrawOrder, start: number, matrices: Float32Array): number {
    const { geometries, styles } = this;
    const { slots, count } = order;
    list.ensureCapacity(count - start);
    const { floats, integers } = list;
    const { centerX, centerY, halfWidth, halfHeight } = list.view;
    let index = start;
    while (index < count) {
      const geometry = geometries[slots[index]];
      if (!geometry) break;
      // The inner loop draws the sprites that look alike. It makes no call, so V8 keeps these in registers.
      const flags = styles[2 * slots[index] + 1];
      const { quads } = geometry;
      const localOriginX = quads[0];
      const localOriginY = quads[1];
      const localFirstX = quads[2];
      const localFirstY = quads[3];
      const localSecondX = quads[4];
      const localSecondY = quads[5];
      const u0 = quads[6];
      const v0 = quads[7];
      const u1 = quads[8];
      const v1 = quads[9];
      const firstTarget = list.instanceCount * INSTANCE_LENGTH;
      let target = firstTarget;
      let drawnCount = 0;
      for (; index < count; index += 1) {
        const slot = slots[index];
        if (geometries[slot] !== geometry || styles[2 * slot + 1] !== flags) break;
        const offset = slot * PLANAR_MATRIX_LENGTH;
        const xx = matrices[offset];
        const xy = matrices[offset + 1];
        const yx = matrices[offset + 2];
        const yy = matrices[offset + 3];
        const originX = matrices[offset + 4] + xx * localOriginX + yx * localOriginY;
        const originY = matrices[offset + 5] + xy * localOriginX + yy * localOriginY;
        const firstX = xx * localFirstX + yx * localFirstY;
        const firstY = xy * localFirstX + yy * localFirstY;
        const secondX = xx * localSecondX + yx * localSecondY;
        const secondY = xy * localSecondX + yy * localSecondY;
        const gapX =
          Math.abs(originX + (firstX + secondX) / 2 - centerX) -
          (Math.abs(firstX) + Math.abs(secondX)) / 2;
        const gapY =
          Math.abs(originY + (firstY + secondY) / 2 - centerY) -
          (Math.abs(firstY) + Math.abs(secondY)) / 2;
        if (!(gapX <= halfWidth && gapY <= halfHeight)) continue;
        floats[target] = originX;
        floats[target + 1] = originY;
        floats[target + 2] = firstX;
        floats[target + 3] = firstY;
        floats[target + 4] = secondX;
        floats[target + 5] = secondY;
        floats[target + 6] = u0;
        floats[target + 7] = v0;
        floats[target + 8] = u1;
        floats[target + 9] = v1;
        integers[target + 10] = styles[2 * slot];
        target += INSTANCE_LENGTH;
        drawnCount += 1;
      }
      if (drawnCount === 0) continue;
      const textureIndex = list.reserveInstances(drawnCount, geometry.texture, BATCH_STYLES[flags]);
      for (let offset = firstTarget; offset < target; offset += INSTANCE_LENGTH)
        integers[offset + 11] = textureIndex;
    }
    return index;
  }
}

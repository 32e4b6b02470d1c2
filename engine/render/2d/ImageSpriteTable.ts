import type { Matrix4 } from '../../math/matrix4';
import { growArray } from '../../runtime/arrays';
import type { DrawList, DrawStyle } from './DrawList';
import type { DrawOrder } from './DrawOrder';
import type { QuadGeometry } from './quadGeometry';
import type { SpriteDrawable } from './SpriteDrawable';

const ADDITIVE_FLAG = 1;
const LIT_FLAG = 2;

/**
 * What drawing an image or a sheet frame needs, in arrays by slot. Reading one object for each of
 * many thousands of sprites would miss the processor's cache every time.
 */
export class ImageSpriteTable {
  private readonly geometries: (QuadGeometry | null)[] = [];
  /** The colour and the flags of each slot. */
  private styles = new Int32Array(0);
  private readonly style: DrawStyle = { color: 0, isAdditive: false, isLit: false };

  /** Shapes, text and null leave the slot empty. */
  setSlot(slot: number, sprite: SpriteDrawable | null): void {
    while (this.geometries.length <= slot) this.geometries.push(null);
    this.geometries[slot] = sprite?.geometry ?? null;
    if (!sprite) return;
    if (this.styles.length <= 2 * slot) this.styles = growArray(this.styles, 4 * slot + 2);
    this.styles[2 * slot] = sprite.color;
    this.styles[2 * slot + 1] =
      (sprite.isAdditive ? ADDITIVE_FLAG : 0) | (sprite.isLit ? LIT_FLAG : 0);
  }

  /**
   * Draws the sprite at `start` in `order` and those directly after it that look the same. Returns
   * how many it drew, which is 0 if the slot is empty.
   */
  drawRun(list: DrawList, { slots, count }: DrawOrder, start: number, matrices: Matrix4): number {
    const { geometries, style, styles } = this;
    const geometry = geometries[slots[start]];
    if (!geometry) return 0;
    const color = styles[2 * slots[start]];
    const flags = styles[2 * slots[start] + 1];
    let end = start + 1;
    for (; end < count; end += 1) {
      const slot = slots[end];
      if (
        geometries[slot] !== geometry ||
        styles[2 * slot] !== color ||
        styles[2 * slot + 1] !== flags
      )
        break;
    }
    style.color = color;
    style.isAdditive = (flags & ADDITIVE_FLAG) !== 0;
    style.isLit = (flags & LIT_FLAG) !== 0;
    list.addCopies(geometry, style, matrices, slots, start, end);
    return end - start;
  }
}

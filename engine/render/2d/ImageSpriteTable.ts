import type { Matrix4 } from '../../math/matrix4';
import { MATRIX_LENGTH } from '../../math/matrix4';
import { growArray } from '../../runtime/arrays';
import type { DrawList, DrawStyle } from './DrawList';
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

  /** Returns false if the slot is empty. */
  drawSlot(list: DrawList, slot: number, matrices: Matrix4): boolean {
    const geometry = this.geometries[slot];
    if (!geometry) return false;
    const { style, styles } = this;
    style.color = styles[2 * slot];
    style.isAdditive = (styles[2 * slot + 1] & ADDITIVE_FLAG) !== 0;
    style.isLit = (styles[2 * slot + 1] & LIT_FLAG) !== 0;
    list.addGeometry(geometry, style, matrices, slot * MATRIX_LENGTH);
    return true;
  }
}

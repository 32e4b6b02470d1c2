import { packHexColor } from '../../math/color';
import type { Matrix4 } from '../../math/matrix4';
import type { DrawList, DrawStyle } from './DrawList';
import type { QuadGeometry } from './quadGeometry';
import type { SpriteProps } from './spriteGeometry';
import type { SpriteModel } from './SpriteModel';
import type { SpriteModelCache } from './SpriteModelCache';

/** A sprite's props, resolved once so that drawing it each frame is cheap. */
export class SpriteDrawable implements DrawStyle {
  color = 0;
  isAdditive = false;
  isLit = true;
  /** Null for shapes and text, whose geometry follows their size on screen. */
  geometry: QuadGeometry | null = null;
  private model: SpriteModel;

  constructor(models: SpriteModelCache, props: SpriteProps) {
    this.model = models.getModel(props);
    this.applyProps(props);
  }

  update(models: SpriteModelCache, props: SpriteProps): void {
    this.model = models.getModel(props, this.model);
    this.applyProps(props);
  }

  /** The world matrix starts at `offset` in `matrices`. */
  draw(list: DrawList, matrices: Matrix4, offset: number): void {
    list.addGeometry(
      this.geometry ?? this.selectDetail(list, matrices, offset),
      this,
      matrices,
      offset,
    );
  }

  private selectDetail(list: DrawList, matrices: Matrix4, offset: number): QuadGeometry {
    const squaredScale = Math.max(
      matrices[offset] ** 2 + matrices[offset + 1] ** 2,
      matrices[offset + 4] ** 2 + matrices[offset + 5] ** 2,
    );
    const level = 32 - Math.clz32(Math.sqrt(squaredScale) * list.view.pixelsPerUnit);
    return this.model.getDetailedGeometry(level, matrices[offset + 1] === 0);
  }

  private applyProps(props: SpriteProps): void {
    this.color = packHexColor(props.tint, props.opacity);
    this.isAdditive = props.blendMode === 'additive';
    this.isLit = props.isLit;
    this.geometry = this.model.hasDetailLevels ? null : this.model.getFrameGeometry(props.frame);
  }
}

import type { LineMeasurer } from '../../math/textMetrics';
import { createPlainFontStyle } from '../../math/textMetrics';
import type { AssetOfType } from '../../project/records/asset';
import { isSameVector } from '../isSameVector';
import type { QuadGeometry } from './quadGeometry';
import type { SpriteProps } from './spriteGeometry';
import {
  createFrameGeometry,
  createImageGeometry,
  createPlaceholderGeometry,
  createShapeGeometry,
  createSolidGeometry,
  createTextGeometry,
} from './spriteGeometry';

export interface SpriteAssets {
  image: AssetOfType<'image'> | undefined;
  sheet: AssetOfType<'animation'> | undefined;
  font: AssetOfType<'font'> | undefined;
}

const GEOMETRY_VECTOR_KEYS = ['size', 'pivot', 'sliceBorder'] as const;
const MAX_DETAIL_LEVEL = 14;

/** Compares the properties that shape a sprite's geometry. A loop over their names is much slower. */
function hasSameGeometry(first: SpriteProps, second: SpriteProps): boolean {
  return (
    isSameVector(first.size, second.size) &&
    isSameVector(first.pivot, second.pivot) &&
    isSameVector(first.sliceBorder, second.sliceBorder) &&
    first.appearance === second.appearance &&
    first.shape === second.shape &&
    first.cornerRadius === second.cornerRadius &&
    first.text === second.text &&
    first.fontFamily === second.fontFamily &&
    first.fontSize === second.fontSize &&
    first.textAlign === second.textAlign &&
    first.flipX === second.flipX &&
    first.flipY === second.flipY &&
    first.filtering === second.filtering &&
    first.drawMode === second.drawMode
  );
}

/** The geometry that sprites of one look share, built on first use for each frame or level of detail. */
export class SpriteModel {
  /** Whether `getDetailedGeometry` applies, as it does to shapes and text. */
  readonly hasDetailLevels: boolean;
  private readonly props: SpriteProps;
  private readonly assets: SpriteAssets;
  private readonly frames: QuadGeometry[] = [];
  private readonly detailLevels: QuadGeometry[] = [];

  constructor(
    props: SpriteProps,
    assets: SpriteAssets,
    private readonly measureLine: LineMeasurer,
  ) {
    // A running game changes its props in place.
    this.props = { ...props };
    for (const key of GEOMETRY_VECTOR_KEYS) this.props[key] = { ...props[key] };
    this.assets = { ...assets };
    this.hasDetailLevels = props.appearance === 'shape' || props.appearance === 'text';
  }

  matchesSprite(props: SpriteProps, { image, sheet, font }: SpriteAssets): boolean {
    const { assets } = this;
    return (
      assets.image === image &&
      assets.sheet === sheet &&
      assets.font === font &&
      hasSameGeometry(this.props, props)
    );
  }

  /** Returns an image's or a sheet frame's geometry. A frame beyond the sheet shows the last one. */
  getFrameGeometry(frameIndex: number): QuadGeometry {
    const { props } = this;
    const { image, sheet } = this.assets;
    const index = sheet
      ? Math.max(0, Math.min(Math.floor(frameIndex), sheet.frames.length - 1))
      : 0;
    const frame = sheet?.frames[index];
    if (!image) return (this.frames[0] ??= createPlaceholderGeometry(props));
    return (this.frames[index] ??= frame
      ? createFrameGeometry(props, image, frame)
      : createImageGeometry(props, image));
  }

  /** Returns a shape's or a text's geometry for a screen that has up to 2^`level` pixels in one unit. */
  getDetailedGeometry(level: number, isAxisAligned: boolean): QuadGeometry {
    const { props } = this;
    if (
      isAxisAligned &&
      props.appearance === 'shape' &&
      props.shape === 'rectangle' &&
      props.cornerRadius === 0
    ) {
      return (this.frames[0] ??= createSolidGeometry(props));
    }
    const index = Math.min(level, MAX_DETAIL_LEVEL);
    return (this.detailLevels[index] ??=
      props.appearance === 'shape'
        ? createShapeGeometry(props, 2 ** index)
        : createTextGeometry(
            props,
            this.assets.font?.style ?? createPlainFontStyle(props.fontFamily),
            2 ** index,
            this.measureLine,
          ));
  }
}

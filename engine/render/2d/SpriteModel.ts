import type { LineMeasurer } from '../../math/textMetrics';
import { createPlainFontStyle } from '../../math/textMetrics';
import type { AssetOfType } from '../../project/records/asset';
import { isSameVector } from '../isSameVector';
import type { QuadGeometry } from './quadGeometry';
import { createFanGeometry, createQuadGeometry, WHOLE_TEXTURE } from './quadGeometry';
import type { SpriteProps } from './spriteGeometry';
import {
  createTextGeometry,
  getSpriteTexture,
  writeFilledGeometry,
  writeFrameGeometry,
  writeImageGeometry,
  writeShapeGeometry,
  writeSolidGeometry,
} from './spriteGeometry';
import { EDGE_TEXTURE, PLACEHOLDER_TEXTURE } from './textureSources';

export interface SpriteAssets {
  image: AssetOfType<'image'> | undefined;
  sheet: AssetOfType<'animation'> | undefined;
  font: AssetOfType<'font'> | undefined;
}

const GEOMETRY_VECTOR_KEYS = ['size', 'pivot', 'sliceBorder'] as const;
const MAX_DETAIL_LEVEL = 14;

/** Compares the properties that `SpriteModel.resize` copies. */
function hasSameDimensions(first: SpriteProps, second: SpriteProps): boolean {
  return (
    isSameVector(first.size, second.size) &&
    isSameVector(first.pivot, second.pivot) &&
    first.cornerRadius === second.cornerRadius
  );
}

/** Compares the other properties that shape a sprite's geometry. A loop over their names is much slower. */
function hasSameContent(first: SpriteProps, second: SpriteProps): boolean {
  return (
    isSameVector(first.sliceBorder, second.sliceBorder) &&
    first.appearance === second.appearance &&
    first.shape === second.shape &&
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

function clearGeometries(geometries: readonly (QuadGeometry | undefined)[]): void {
  for (let index = 0; index < geometries.length; index += 1) {
    const geometry = geometries[index];
    if (geometry) geometry.quadCount = 0;
  }
}

/** The geometry of one look, written on first use for each frame or level of detail. */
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
    /** False if it belongs to one sprite, whose dimensions change. */
    readonly isShared: boolean,
  ) {
    // A running game changes its props in place.
    this.props = { ...props };
    for (const key of GEOMETRY_VECTOR_KEYS) this.props[key] = { ...props[key] };
    this.assets = { ...assets };
    this.hasDetailLevels = props.appearance === 'shape' || props.appearance === 'text';
  }

  matchesSprite(props: SpriteProps, assets: SpriteAssets): boolean {
    return hasSameDimensions(this.props, props) && this.matchesContent(props, assets);
  }

  /** Whether the sprite matches, except perhaps in its size, pivot and corner radius. */
  matchesContent(props: SpriteProps, { image, sheet, font }: SpriteAssets): boolean {
    const { assets } = this;
    return (
      assets.image === image &&
      assets.sheet === sheet &&
      assets.font === font &&
      hasSameContent(this.props, props)
    );
  }

  /** Each geometry is rewritten in place on its next use. The model must not be shared or show text. */
  resize({ size, pivot, cornerRadius }: SpriteProps): void {
    const { props } = this;
    props.size.x = size.x;
    props.size.y = size.y;
    props.pivot.x = pivot.x;
    props.pivot.y = pivot.y;
    props.cornerRadius = cornerRadius;
    clearGeometries(this.frames);
    clearGeometries(this.detailLevels);
  }

  /** Returns an image's or a sheet frame's geometry. A frame beyond the sheet shows the last one. */
  getFrameGeometry(frameIndex: number): QuadGeometry {
    const { props } = this;
    const { image, sheet } = this.assets;
    const index =
      image && sheet ? Math.max(0, Math.min(Math.floor(frameIndex), sheet.frames.length - 1)) : 0;
    const frame = sheet?.frames[index];
    const geometry = (this.frames[index] ??= createQuadGeometry(
      image ? getSpriteTexture(props, image, frame) : PLACEHOLDER_TEXTURE,
    ));
    if (geometry.quadCount > 0) return geometry;
    if (!image) writeFilledGeometry(geometry, props, WHOLE_TEXTURE);
    else if (frame) writeFrameGeometry(geometry, props, image, frame);
    else writeImageGeometry(geometry, props, image);
    return geometry;
  }

  /** Returns a shape's or a text's geometry for a screen that has up to 2^`level` pixels in one unit. */
  getDetailedGeometry(level: number, isAxisAligned: boolean): QuadGeometry {
    const { props } = this;
    const index = Math.min(level, MAX_DETAIL_LEVEL);
    if (props.appearance === 'text') {
      return (this.detailLevels[index] ??= createTextGeometry(
        props,
        this.assets.font?.style ?? createPlainFontStyle(props.fontFamily),
        1 << index,
        this.measureLine,
      ));
    }
    if (isAxisAligned && props.shape === 'rectangle' && props.cornerRadius === 0) {
      const solid = (this.frames[0] ??= createQuadGeometry(EDGE_TEXTURE));
      if (solid.quadCount === 0) writeSolidGeometry(solid, props);
      return solid;
    }
    const fan = (this.detailLevels[index] ??= createFanGeometry(EDGE_TEXTURE));
    if (fan.quadCount === 0) writeShapeGeometry(fan, props, 1 << index);
    return fan;
  }
}

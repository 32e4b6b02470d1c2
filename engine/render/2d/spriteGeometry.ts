import type { ElementProps } from '../../catalog/elements/elementKinds';
import { createSpriteOutline } from '../../math/shapeOutlines';
import type { LineMeasurer } from '../../math/textMetrics';
import { measureText } from '../../math/textMetrics';
import type { Vector2 } from '../../project/primitives';
import type { AssetOfType, SheetFrame } from '../../project/records/asset';
import type { FontStyle } from '../../project/records/interfaceStyles';
import type { QuadGeometry, Rectangle } from './quadGeometry';
import {
  createFanGeometry,
  createQuad,
  createQuadGeometry,
  getAtlasRectangle,
  QUAD_LENGTH,
  WHOLE_TEXTURE,
} from './quadGeometry';
import { layOutText } from './textLayout';
import type { TextureSource } from './textureSources';
import {
  createTextTexture,
  EDGE_TEXTURE,
  getImageTexture,
  PLACEHOLDER_TEXTURE,
  SOLID_V,
} from './textureSources';

export type SpriteProps = ElementProps<'sprite'>;
type ImageAsset = AssetOfType<'image'>;

/** The largest distance between a curve and its segments, in screen pixels. */
const CURVE_TOLERANCE = 0.25;
const MAX_SEGMENT_COUNT = 256;

/** `values` are quads in a box of `size` whose bottom left is the origin. Applies the pivot and flips. */
function placeQuads(
  texture: TextureSource,
  values: number[],
  { pivot, flipX, flipY }: SpriteProps,
  size: Vector2,
): QuadGeometry {
  const placedValues = values.map((value, index) => {
    const field = index % QUAD_LENGTH;
    if (field >= 6) return value;
    const shifted = value - (field === 0 ? pivot.x * size.x : field === 1 ? pivot.y * size.y : 0);
    return (field % 2 === 0 ? flipX : flipY) ? -shifted : shifted;
  });
  return createQuadGeometry(texture, placedValues);
}

function createFilledGeometry(
  texture: TextureSource,
  source: Rectangle,
  props: SpriteProps,
): QuadGeometry {
  const { size } = props;
  return placeQuads(
    texture,
    createQuad({ x: 0, y: 0, width: size.x, height: size.y }, source),
    props,
    size,
  );
}

export function createPlaceholderGeometry(props: SpriteProps): QuadGeometry {
  return createFilledGeometry(PLACEHOLDER_TEXTURE, WHOLE_TEXTURE, props);
}

/** A rectangle with hard edges, which meets its neighbours without a seam. */
export function createSolidGeometry(props: SpriteProps): QuadGeometry {
  return createFilledGeometry(EDGE_TEXTURE, { x: 0, y: SOLID_V, width: 0, height: 0 }, props);
}

export function createShapeGeometry(props: SpriteProps, pixelsPerUnit: number): QuadGeometry {
  const { shape, size, cornerRadius, pivot, flipX, flipY } = props;
  const radius = Math.min(
    shape === 'rectangle' ? cornerRadius : Infinity,
    Math.max(size.x, size.y) / 2,
  );
  const segmentCount = Math.PI * Math.sqrt((radius * pixelsPerUnit) / (2 * CURVE_TOLERANCE));
  const outline = createSpriteOutline(
    props,
    Math.min(MAX_SEGMENT_COUNT, 4 * Math.max(2, Math.ceil(segmentCount / 4))),
  );
  return createFanGeometry(outline, {
    x: (0.5 - pivot.x) * size.x * (flipX ? -1 : 1),
    y: (0.5 - pivot.y) * size.y * (flipY ? -1 : 1),
  });
}

function createNineSliceQuads({ size, sliceBorder }: SpriteProps, image: ImageAsset): number[] {
  const borderX = Math.min(sliceBorder.x, image.width / 2);
  const borderY = Math.min(sliceBorder.y, image.height / 2);
  // Corners shrink together when the sprite is smaller than they are.
  const scale = Math.min(1 / image.pixelsPerUnit, size.x / (2 * borderX), size.y / (2 * borderY));
  const xs = [0, borderX * scale, size.x - borderX * scale, size.x];
  const ys = [0, borderY * scale, size.y - borderY * scale, size.y];
  const us = [0, borderX / image.width, 1 - borderX / image.width, 1];
  const vs = [1, 1 - borderY / image.height, borderY / image.height, 0];
  return [0, 1, 2].flatMap((row) =>
    [0, 1, 2].flatMap((column) => [
      xs[column],
      ys[row],
      xs[column + 1] - xs[column],
      0,
      0,
      ys[row + 1] - ys[row],
      us[column],
      vs[row],
      us[column + 1],
      vs[row + 1],
    ]),
  );
}

export function createImageGeometry(props: SpriteProps, image: ImageAsset): QuadGeometry {
  const { size, drawMode, filtering } = props;
  const usesMipmaps = filtering === 'smooth' && drawMode !== 'nineSlice';
  const texture = getImageTexture(image, {
    filtering,
    isRepeating: drawMode === 'tile',
    usesMipmaps,
  });
  if (drawMode === 'nineSlice')
    return placeQuads(texture, createNineSliceQuads(props, image), props, size);
  // Tiling starts at the top left, with each copy at the image's own size.
  const repetitions = {
    x: 0,
    y: 0,
    width: (size.x * image.pixelsPerUnit) / image.width,
    height: (size.y * image.pixelsPerUnit) / image.height,
  };
  return createFilledGeometry(texture, drawMode === 'tile' ? repetitions : WHOLE_TEXTURE, props);
}

export function createFrameGeometry(
  props: SpriteProps,
  image: ImageAsset,
  frame: SheetFrame,
): QuadGeometry {
  const { size, filtering } = props;
  const texture = getImageTexture(image, { filtering, isRepeating: false, usesMipmaps: false });
  const scaleX = size.x / frame.sourceWidth;
  const scaleY = size.y / frame.sourceHeight;
  const x = frame.offsetX * scaleX;
  const y = size.y - (frame.offsetY + frame.height) * scaleY;
  const width = frame.width * scaleX;
  const height = frame.height * scaleY;
  if (!frame.isRotated) {
    return placeQuads(
      texture,
      createQuad({ x, y, width, height }, getAtlasRectangle(frame, image, filtering)),
      props,
      size,
    );
  }
  // Turned clockwise, the frame has its bottom left at the top left, and u runs up its height.
  const source = getAtlasRectangle(
    { ...frame, width: frame.height, height: frame.width },
    image,
    filtering,
  );
  const quad = [
    x,
    y,
    0,
    height,
    width,
    0,
    source.x,
    source.y,
    source.x + source.width,
    source.y + source.height,
  ];
  return placeQuads(texture, quad, props, size);
}

export function createTextGeometry(
  props: SpriteProps,
  style: FontStyle,
  pixelsPerUnit: number,
  measureLine: LineMeasurer,
): QuadGeometry {
  const layout = layOutText(
    props.text,
    style,
    props.textAlign,
    props.fontSize * pixelsPerUnit,
    measureLine,
  );
  const relativeSize = measureText(props.text, style, measureLine);
  const size = { x: relativeSize.x * props.fontSize, y: relativeSize.y * props.fontSize };
  const scale = props.fontSize / layout.fontSize;
  const target = {
    x: -layout.padding * scale,
    y: size.y + (layout.padding - layout.height) * scale,
    width: layout.width * scale,
    height: layout.height * scale,
  };
  return placeQuads(createTextTexture(layout), createQuad(target, WHOLE_TEXTURE), props, size);
}

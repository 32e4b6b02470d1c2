import type { ElementProps } from '../../catalog/elements/elementKinds';
import { createOutline, writeSpriteOutline } from '../../math/shapeOutlines';
import type { LineMeasurer } from '../../math/textMetrics';
import { measureText } from '../../math/textMetrics';
import type { Vector2 } from '../../project/primitives';
import type { AssetOfType, SheetFrame } from '../../project/records/asset';
import type { FontStyle } from '../../project/records/interfaceStyles';
import { createRectangle } from '../../ui/layout/rectangles';
import type { QuadGeometry, Rectangle } from './quadGeometry';
import {
  createQuadGeometry,
  getAtlasRectangle,
  QUAD_LENGTH,
  setQuads,
  WHOLE_TEXTURE,
  writeQuad,
} from './quadGeometry';
import { layOutText } from './textLayout';
import type { TextureSource } from './textureSources';
import { createTextTexture, getImageTexture, SOLID_V } from './textureSources';

export type SpriteProps = ElementProps<'sprite'>;
type ImageAsset = AssetOfType<'image'>;

/** The largest distance between a curve and its segments, in screen pixels. */
const CURVE_TOLERANCE = 0.25;
const MAX_SEGMENT_COUNT = 256;
/** A rounded rectangle has four straight sides besides its segments. */
const MAX_QUAD_COUNT = MAX_SEGMENT_COUNT + 4;
const SOLID_TEXELS = createRectangle(0, SOLID_V, 0, 0);

// The `write` functions replace the quads of `geometry`. They work in these, and allocate nothing.
const values = new Float64Array(MAX_QUAD_COUNT * QUAD_LENGTH);
const outline = createOutline();
const target = createRectangle();
const source = createRectangle();
const sliceXs = [0, 0, 0, 0];
const sliceYs = [0, 0, 0, 0];
const sliceUs = [0, 0, 0, 1];
const sliceVs = [1, 0, 0, 0];

/** `values` holds quads in a box of `size` whose bottom left is the origin. Applies the pivot and flips. */
function placeQuads(
  geometry: QuadGeometry,
  quadCount: number,
  { pivot, flipX, flipY }: SpriteProps,
  size: Vector2,
): void {
  for (let start = 0; start < quadCount * QUAD_LENGTH; start += QUAD_LENGTH) {
    values[start] -= pivot.x * size.x;
    values[start + 1] -= pivot.y * size.y;
    // The origin and the two edges.
    for (let offset = start; offset < start + 6; offset += 2) {
      if (flipX) values[offset] *= -1;
      if (flipY) values[offset + 1] *= -1;
    }
  }
  setQuads(geometry, values, quadCount);
}

/** Stretches `region`, in texture coordinates, over the sprite. */
export function writeFilledGeometry(
  geometry: QuadGeometry,
  props: SpriteProps,
  region: Rectangle,
): void {
  target.x = target.y = 0;
  target.width = props.size.x;
  target.height = props.size.y;
  writeQuad(values, 0, target, region);
  placeQuads(geometry, 1, props, props.size);
}

/** A rectangle of `EDGE_TEXTURE` with hard edges, which meets its neighbours without a seam. */
export function writeSolidGeometry(geometry: QuadGeometry, props: SpriteProps): void {
  writeFilledGeometry(geometry, props, SOLID_TEXELS);
}

/** `geometry` must be a triangle fan of `EDGE_TEXTURE`, which antialiases its edges. */
export function writeShapeGeometry(
  geometry: QuadGeometry,
  props: SpriteProps,
  pixelsPerUnit: number,
): void {
  const { shape, size, cornerRadius, pivot, flipX, flipY } = props;
  const radius = Math.min(
    shape === 'rectangle' ? cornerRadius : Infinity,
    Math.max(size.x, size.y) / 2,
  );
  const segmentCount = Math.PI * Math.sqrt((radius * pixelsPerUnit) / (2 * CURVE_TOLERANCE));
  writeSpriteOutline(
    outline,
    props,
    Math.min(MAX_SEGMENT_COUNT, 4 * Math.max(2, Math.ceil(segmentCount / 4))),
  );
  const { xs, ys, pointCount } = outline;
  const centerX = (0.5 - pivot.x) * size.x * (flipX ? -1 : 1);
  const centerY = (0.5 - pivot.y) * size.y * (flipY ? -1 : 1);
  for (let index = 0; index < pointCount; index += 1) {
    const next = (index + 1) % pointCount;
    const edgeX = xs[next] - xs[index];
    const edgeY = ys[next] - ys[index];
    const inwardX = centerX - xs[index];
    const inwardY = centerY - ys[index];
    const offset = index * QUAD_LENGTH;
    values[offset] = xs[index];
    values[offset + 1] = ys[index];
    values[offset + 2] = edgeX;
    values[offset + 3] = edgeY;
    values[offset + 4] = inwardX;
    values[offset + 5] = inwardY;
    values[offset + 6] = 0;
    values[offset + 7] = 0;
    values[offset + 8] = 0;
    values[offset + 9] =
      Math.abs(edgeX * inwardY - edgeY * inwardX) / Math.sqrt(edgeX ** 2 + edgeY ** 2);
  }
  setQuads(geometry, values, pointCount);
}

function writeNineSliceGeometry(
  geometry: QuadGeometry,
  props: SpriteProps,
  image: ImageAsset,
): void {
  const { size, sliceBorder } = props;
  const borderX = Math.min(sliceBorder.x, image.width / 2);
  const borderY = Math.min(sliceBorder.y, image.height / 2);
  // Corners shrink together when the sprite is smaller than they are.
  const scale = Math.min(1 / image.pixelsPerUnit, size.x / (2 * borderX), size.y / (2 * borderY));
  sliceXs[1] = borderX * scale;
  sliceXs[2] = size.x - borderX * scale;
  sliceXs[3] = size.x;
  sliceYs[1] = borderY * scale;
  sliceYs[2] = size.y - borderY * scale;
  sliceYs[3] = size.y;
  sliceUs[1] = borderX / image.width;
  sliceUs[2] = 1 - borderX / image.width;
  sliceVs[1] = 1 - borderY / image.height;
  sliceVs[2] = borderY / image.height;
  for (let row = 0; row < 3; row += 1) {
    target.y = sliceYs[row];
    target.height = sliceYs[row + 1] - sliceYs[row];
    source.y = sliceVs[row + 1];
    source.height = sliceVs[row] - sliceVs[row + 1];
    for (let column = 0; column < 3; column += 1) {
      target.x = sliceXs[column];
      target.width = sliceXs[column + 1] - sliceXs[column];
      source.x = sliceUs[column];
      source.width = sliceUs[column + 1] - sliceUs[column];
      writeQuad(values, (3 * row + column) * QUAD_LENGTH, target, source);
    }
  }
  placeQuads(geometry, 9, props, size);
}

/** `frame` is undefined unless `image` is the atlas of a sheet. */
export function getSpriteTexture(
  { drawMode, filtering }: SpriteProps,
  image: ImageAsset,
  frame: SheetFrame | undefined,
): TextureSource {
  return getImageTexture(image, {
    filtering,
    isRepeating: !frame && drawMode === 'tile',
    usesMipmaps: !frame && filtering === 'smooth' && drawMode !== 'nineSlice',
  });
}

export function writeImageGeometry(
  geometry: QuadGeometry,
  props: SpriteProps,
  image: ImageAsset,
): void {
  const { size, drawMode } = props;
  if (drawMode === 'nineSlice') return writeNineSliceGeometry(geometry, props, image);
  if (drawMode === 'stretch') return writeFilledGeometry(geometry, props, WHOLE_TEXTURE);
  // Tiling starts at the top left, with each copy at the image's own size.
  source.x = source.y = 0;
  source.width = (size.x * image.pixelsPerUnit) / image.width;
  source.height = (size.y * image.pixelsPerUnit) / image.height;
  writeFilledGeometry(geometry, props, source);
}

export function writeFrameGeometry(
  geometry: QuadGeometry,
  props: SpriteProps,
  image: ImageAsset,
  frame: SheetFrame,
): void {
  const { size, filtering } = props;
  const scaleX = size.x / frame.sourceWidth;
  const scaleY = size.y / frame.sourceHeight;
  target.x = frame.offsetX * scaleX;
  target.y = size.y - (frame.offsetY + frame.height) * scaleY;
  target.width = frame.width * scaleX;
  target.height = frame.height * scaleY;
  source.x = frame.x;
  source.y = frame.y;
  source.width = frame.isRotated ? frame.height : frame.width;
  source.height = frame.isRotated ? frame.width : frame.height;
  writeQuad(values, 0, target, getAtlasRectangle(source, image, filtering, source));
  if (frame.isRotated) {
    // Turned clockwise, the frame has its bottom left at the top left, and u runs up its height.
    values[2] = values[5] = 0;
    values[3] = target.height;
    values[4] = target.width;
    values[7] = source.y;
    values[9] = source.y + source.height;
  }
  placeQuads(geometry, 1, props, size);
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
  target.x = -layout.padding * scale;
  target.y = size.y + (layout.padding - layout.height) * scale;
  target.width = layout.width * scale;
  target.height = layout.height * scale;
  const geometry = createQuadGeometry(createTextTexture(layout));
  writeQuad(values, 0, target, WHOLE_TEXTURE);
  placeQuads(geometry, 1, props, size);
  return geometry;
}

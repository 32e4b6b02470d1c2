import { AppError } from '../../errors/AppError';
import type { SheetFrame } from '../../project/records/asset';
import { MAX_SHEET_FRAME_COUNT } from '../assetLimits';
import type { ImageSize } from '../images/imageSize';

export interface SheetGrid {
  columnCount: number;
  rowCount: number;
  /** Pixels between the image's edges and the outer frames. */
  margin: number;
  /** Pixels between two frames. */
  spacing: number;
}

/** Cuts an image into equal frames of whole pixels, row by row from the top left. */
export function sliceSheet(
  image: ImageSize,
  { columnCount, rowCount, margin, spacing }: SheetGrid,
): SheetFrame[] {
  if (columnCount * rowCount > MAX_SHEET_FRAME_COUNT)
    throw new AppError('assets.tooManyFrames', { limit: MAX_SHEET_FRAME_COUNT });
  const getFrameLength = (imageLength: number, count: number): number =>
    Math.floor((imageLength - 2 * margin - (count - 1) * spacing) / count);
  const width = getFrameLength(image.width, columnCount);
  const height = getFrameLength(image.height, rowCount);
  if (Math.min(width, height, columnCount, rowCount) < 1) throw new AppError('assets.emptyGrid');

  return Array.from({ length: columnCount * rowCount }, (_value, index) => ({
    x: margin + (index % columnCount) * (width + spacing),
    y: margin + Math.floor(index / columnCount) * (height + spacing),
    width,
    height,
    isRotated: false,
    sourceWidth: width,
    sourceHeight: height,
    offsetX: 0,
    offsetY: 0,
  }));
}

/** Returns the grid that `frames` lie on, or undefined if they are packed in another way. */
function findGrid(frames: readonly SheetFrame[]): SheetGrid | undefined {
  const [first, second] = frames;
  const columnCount = new Set(frames.map(({ x }) => x)).size;
  const rowCount = new Set(frames.map(({ y }) => y)).size;
  if (!second || columnCount * rowCount !== frames.length) return undefined;
  const spacing =
    columnCount > 1 ? second.x - first.x - first.width : second.y - first.y - first.height;
  return { columnCount, rowCount, margin: first.x, spacing: Math.max(0, spacing) };
}

/** Returns the grid of `currentFrames`; else square frames for a strip, and 4 by 4 for another image. */
export function suggestSheetGrid(
  { width, height }: ImageSize,
  currentFrames: readonly SheetFrame[] = [],
): SheetGrid {
  const frameLength = Math.min(width, height);
  const isStrip = width !== height && Math.max(width, height) % frameLength === 0;
  const [columnCount, rowCount] = isStrip
    ? [width / frameLength, height / frameLength]
    : [Math.min(4, width), Math.min(4, height)];
  return findGrid(currentFrames) ?? { columnCount, rowCount, margin: 0, spacing: 0 };
}

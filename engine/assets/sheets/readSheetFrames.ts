import { AppError } from '../../errors/AppError';
import type { SheetFrame } from '../../project/records/asset';
import type { ImageSize } from '../images/imageSize';
import { exceedsTextureSize, fitTextureSize } from '../images/imageSize';
import type { SheetFile } from './sheetFileSchema';

/** Returns the size that the frames are measured in: larger than `image` if import scaled it down. */
function getExportedSize(sheet: SheetFile, image: ImageSize): ImageSize {
  const size = sheet.meta?.size && { width: sheet.meta.size.w, height: sheet.meta.size.h };
  if (!size || !exceedsTextureSize(size)) return image;
  const { width, height } = fitTextureSize(size);
  return width === image.width && height === image.height ? size : image;
}

/** Returns the frames in the pixels of the stored `image`. Throws if one lies outside it. */
export function readSheetFrames(sheet: SheetFile, image: ImageSize): SheetFrame[] {
  const { width, height } = getExportedSize(sheet, image);
  const scaleX = image.width / width;
  const scaleY = image.height / height;
  return sheet.frames.map(({ frame, rotated, spriteSourceSize, sourceSize }, index) => {
    const [spanX, spanY] = rotated ? [frame.h, frame.w] : [frame.w, frame.h];
    if (frame.x + spanX > width || frame.y + spanY > height)
      throw new AppError('assets.frameOutsideImage', { frame: index + 1, width, height });
    return {
      x: frame.x * scaleX,
      y: frame.y * scaleY,
      width: frame.w * scaleX,
      height: frame.h * scaleY,
      isRotated: rotated ?? false,
      sourceWidth: (sourceSize ?? frame).w * scaleX,
      sourceHeight: (sourceSize ?? frame).h * scaleY,
      offsetX: (spriteSourceSize?.x ?? 0) * scaleX,
      offsetY: (spriteSourceSize?.y ?? 0) * scaleY,
    };
  });
}

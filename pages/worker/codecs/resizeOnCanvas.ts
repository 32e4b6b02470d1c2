import type { ResizeRequest } from '@glowsmith/engine/assets/images/ImageResizer';
import { JPEG_QUALITY } from '@glowsmith/engine/assets/images/ImageResizer';
import { AppError } from '@glowsmith/engine/errors/AppError';

/** The browser's decoder applies the EXIF orientation. */
export async function resizeOnCanvas({
  bytes,
  width,
  height,
  outputExtension,
}: ResizeRequest): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>])).catch(
    (cause: unknown) => {
      throw new AppError(
        'assets.damagedFile',
        { format: outputExtension.toUpperCase() },
        { cause },
      );
    },
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new AppError('assets.workerStopped');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({
    type: outputExtension === 'jpg' ? 'image/jpeg' : 'image/png',
    quality: JPEG_QUALITY,
  });
  return new Uint8Array(await blob.arrayBuffer());
}

import type { AssetOfType } from '@glowsmith/engine/project/records/asset';

import { decodeBitmap } from './decodeBitmap';
import type { FileCache } from './FileCache';

type ImageAsset = AssetOfType<'image'>;

/** Premultiplied images for the quad painter, by content hash. */
export class BitmapCache {
  private readonly bitmaps = new Map<string, ImageBitmap>();

  constructor(private readonly files: FileCache) {}

  findBitmap = (asset: ImageAsset): ImageBitmap | undefined => this.bitmaps.get(asset.contentHash);

  /** Decodes those of `images` that are new, and frees those whose files were dropped. */
  async loadImages(images: readonly ImageAsset[]): Promise<void> {
    for (const [contentHash, bitmap] of this.bitmaps) {
      if (this.files.hasFile(contentHash)) continue;
      bitmap.close();
      this.bitmaps.delete(contentHash);
    }
    const newImages = images.filter((image) => !this.findBitmap(image));
    await Promise.all(
      newImages.map(async (image) => {
        const bitmap = await this.files.decodeFile(image, (bytes) =>
          decodeBitmap(bytes, 'premultiply'),
        );
        if (bitmap) this.bitmaps.set(image.contentHash, bitmap);
      }),
    );
  }
}

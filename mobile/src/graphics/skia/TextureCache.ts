import type { FileAsset } from '@glowsmith/engine/project/records/asset';
import type { ImageTexture, TextureSource } from '@glowsmith/engine/render/2d/textureSources';
import { PLACEHOLDER_TEXTURE } from '@glowsmith/engine/render/2d/textureSources';
import type { SkImage } from '@shopify/react-native-skia';

import { createImage, decodeImage } from './skiaImages';
import type { TextRasterizer } from './TextRasterizer';

/** Beyond this count, the image that was used least recently is freed. Pictures keep their own references. */
const MAX_IMAGE_COUNT = 400;

/** The Skia images behind a draw list's textures. */
export class TextureCache {
  private readonly imagesByKey = new Map<string, SkImage>();
  private readonly loadsByKey = new Map<string, Promise<void>>();
  private readonly listeners = new Set<() => void>();

  constructor(
    readonly textRasterizer: TextRasterizer,
    private readonly readAssetContent: (asset: FileAsset) => Promise<Uint8Array>,
  ) {}

  /** Calls `listener` each time that an image has loaded. Returns the function that unsubscribes. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns null while the image loads. A missing or damaged file gives the placeholder. The cache owns the image. */
  getImage(source: TextureSource): SkImage | null {
    const image = this.imagesByKey.get(source.key) ?? this.createSourceImage(source);
    if (image) this.storeImage(source.key, image);
    return image;
  }

  /** Resolves when every image that `getImage` has been asked for is ready. */
  async waitForImages(): Promise<void> {
    await Promise.all(this.loadsByKey.values());
  }

  private createSourceImage(source: TextureSource): SkImage | null {
    if (source.type === 'pixels') return createImage(source.image);
    if (source.type === 'text') return this.textRasterizer.rasterizeText(source.layout);
    if (!this.loadsByKey.has(source.key)) this.loadsByKey.set(source.key, this.loadImage(source));
    return null;
  }

  private async loadImage({ key, asset }: ImageTexture): Promise<void> {
    const image = await this.readAssetContent(asset)
      .then(decodeImage)
      .catch(() => createImage(PLACEHOLDER_TEXTURE.image));
    this.storeImage(key, image);
    this.loadsByKey.delete(key);
    for (const listener of [...this.listeners]) listener();
  }

  private storeImage(key: string, image: SkImage): void {
    this.imagesByKey.delete(key);
    this.imagesByKey.set(key, image);
    if (this.imagesByKey.size <= MAX_IMAGE_COUNT) return;
    const [[oldestKey, oldestImage]] = this.imagesByKey;
    this.imagesByKey.delete(oldestKey);
    oldestImage.dispose();
  }
}

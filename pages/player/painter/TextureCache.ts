import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import type { RgbaImage, TextureSource } from '@glowsmith/engine/render/2d/textureSources';
import { PLACEHOLDER_TEXTURE } from '@glowsmith/engine/render/2d/textureSources';

import { rasterizeText } from '../text/rasterizeText';

/** Returns a premultiplied bitmap, or undefined if the image is missing or damaged. */
export type BitmapFinder = (asset: AssetOfType<'image'>) => ImageBitmap | undefined;

/** A generated texture, such as text, that has not been drawn for this many frames is freed. */
const UNUSED_LIFETIME_FRAME_COUNT = 60;

interface CachedTexture {
  texture: WebGLTexture;
  lastUsedFrame: number;
}

function createImageData({ rgba, width, height }: RgbaImage): ImageData {
  return new ImageData(new Uint8ClampedArray(rgba), width, height);
}

/** Uploads each texture source on first use. */
export class TextureCache {
  private readonly textures = new Map<TextureSource, CachedTexture>();
  private frameIndex = 0;

  constructor(
    private readonly gl: WebGL2RenderingContext,
    private readonly findBitmap: BitmapFinder,
  ) {}

  /** Binds the texture to the active unit. */
  bindTexture(source: TextureSource): void {
    const cached = this.textures.get(source) ?? this.uploadTexture(source);
    cached.lastUsedFrame = this.frameIndex;
    this.gl.bindTexture(this.gl.TEXTURE_2D, cached.texture);
  }

  endFrame(): void {
    if (++this.frameIndex % UNUSED_LIFETIME_FRAME_COUNT === 0)
      this.textures.forEach(this.deleteUnusedTexture);
  }

  clear(): void {
    for (const { texture } of this.textures.values()) this.gl.deleteTexture(texture);
    this.textures.clear();
  }

  private readonly deleteUnusedTexture = (cached: CachedTexture, source: TextureSource): void => {
    const unusedFrameCount = this.frameIndex - cached.lastUsedFrame;
    if (source.type === 'image' || unusedFrameCount <= UNUSED_LIFETIME_FRAME_COUNT) return;
    this.gl.deleteTexture(cached.texture);
    this.textures.delete(source);
  };

  private uploadTexture(requestedSource: TextureSource): CachedTexture {
    const { gl } = this;
    const isMissing = requestedSource.type === 'image' && !this.findBitmap(requestedSource.asset);
    const source = isMissing ? PLACEHOLDER_TEXTURE : requestedSource;
    const pixels =
      source.type === 'image'
        ? this.findBitmap(source.asset)!
        : source.type === 'text'
          ? rasterizeText(source.layout)
          : createImageData(source.image);
    const cached = { texture: gl.createTexture(), lastUsedFrame: this.frameIndex };
    const filter = source.filtering === 'pixel' ? gl.NEAREST : gl.LINEAR;
    const wrap = source.isRepeating ? gl.REPEAT : gl.CLAMP_TO_EDGE;
    gl.bindTexture(gl.TEXTURE_2D, cached.texture);
    gl.pixelStorei(gl.UNPACK_PREMULTIPLY_ALPHA_WEBGL, true);
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
    gl.pixelStorei(gl.UNPACK_PREMULTIPLY_ALPHA_WEBGL, false);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, filter);
    gl.texParameteri(
      gl.TEXTURE_2D,
      gl.TEXTURE_MIN_FILTER,
      source.usesMipmaps ? gl.LINEAR_MIPMAP_LINEAR : filter,
    );
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, wrap);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, wrap);
    if (source.usesMipmaps) gl.generateMipmap(gl.TEXTURE_2D);
    this.textures.set(requestedSource, cached);
    return cached;
  }
}

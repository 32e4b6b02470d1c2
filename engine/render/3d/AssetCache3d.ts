import type { Texture } from 'three';
import {
  ClampToEdgeWrapping,
  LinearFilter,
  LinearMipmapLinearFilter,
  NearestFilter,
  RepeatWrapping,
  SRGBColorSpace,
} from 'three';

import type { LineMeasurer } from '../../math/textMetrics';
import type { AssetOfType, FileAsset } from '../../project/records/asset';
import type { TextLayout } from '../2d/textLayout';
import type {
  ImageTexture,
  PixelTexture,
  TextureSampling,
  TextureSource,
} from '../2d/textureSources';
import { PLACEHOLDER_TEXTURE } from '../2d/textureSources';
import { bakeModel } from './bakeModel';
import type { ImageDecoder, Model } from './loadModel';
import { createRgbaTexture, disposeModel, loadModel } from './loadModel';

/** What a 3D scene needs from the platform that shows it. */
export interface SceneResources {
  readAssetContent(asset: FileAsset): Promise<Uint8Array>;
  decodeImage: ImageDecoder;
  /** Returns a texture like those of `decodeImage`. */
  rasterizeText(layout: TextLayout): Texture;
  measureLine: LineMeasurer;
  /** Called when an asset has loaded or failed, so that the scene is drawn again. */
  onAssetSettled(asset: FileAsset, error?: unknown): void;
}

export const LOADING = 'loading';

interface Entry<Value> {
  /** Null after a failure. */
  value: Value | null | typeof LOADING;
  settled: Promise<void>;
}

export function applySampling(
  texture: Texture,
  { filtering, isRepeating, usesMipmaps }: TextureSampling,
): Texture {
  texture.colorSpace = SRGBColorSpace;
  texture.flipY = false;
  texture.magFilter = filtering === 'pixel' ? NearestFilter : LinearFilter;
  texture.minFilter = usesMipmaps ? LinearMipmapLinearFilter : texture.magFilter;
  texture.generateMipmaps = usesMipmaps;
  texture.wrapS = texture.wrapT = isRepeating ? RepeatWrapping : ClampToEdgeWrapping;
  texture.needsUpdate = true;
  return texture;
}

/** Models and images by content hash. It can outlive the scenes that use it. */
export class AssetCache3d {
  /** Increases each time that an asset loads or fails. */
  revision = 0;
  private readonly models = new Map<string, Entry<Model>>();
  private readonly images = new Map<string, Entry<Texture>>();
  private readonly textures = new Map<TextureSource, Texture>();

  constructor(readonly resources: SceneResources) {}

  /** Starts loading on first use. Returns null if the file is missing or damaged. */
  getModel(asset: AssetOfType<'glb'>): Model | null | typeof LOADING {
    return this.getModelEntry(asset).value;
  }

  /** Returns a shared texture. An image that failed gives the placeholder. */
  getTexture(source: ImageTexture | PixelTexture): Texture | typeof LOADING {
    let texture = this.textures.get(source);
    if (texture) return texture;
    const image =
      source.type === 'pixels'
        ? createRgbaTexture(source.image)
        : this.getImageEntry(source.asset).value;
    if (image === LOADING) return LOADING;
    if (image === null) return this.getTexture(PLACEHOLDER_TEXTURE);
    texture = applySampling(image.clone(), source);
    this.textures.set(source, texture);
    return texture;
  }

  /** Resolves once `asset` has loaded or failed. */
  loadAsset(asset: AssetOfType<'glb' | 'image'>): Promise<void> {
    return (asset.type === 'glb' ? this.getModelEntry(asset) : this.getImageEntry(asset)).settled;
  }

  /** Frees every asset whose content hash is not in `keptHashes`. No scene may be showing them. */
  releaseAssets(keptHashes: ReadonlySet<string> = new Set()): void {
    for (const [hash, { value }] of this.models) {
      if (keptHashes.has(hash)) continue;
      if (value && value !== LOADING) disposeModel(value);
      this.models.delete(hash);
    }
    for (const hash of this.images.keys()) if (!keptHashes.has(hash)) this.images.delete(hash);
    for (const [source, texture] of this.textures) {
      if (keptHashes.has(source.key)) continue;
      texture.dispose();
      this.textures.delete(source);
    }
  }

  private getModelEntry(asset: FileAsset): Entry<Model> {
    return (
      this.models.get(asset.contentHash) ??
      this.addEntry(this.models, asset, (bytes) =>
        loadModel(bytes, this.resources.decodeImage).then(bakeModel),
      )
    );
  }

  private getImageEntry(asset: FileAsset): Entry<Texture> {
    return (
      this.images.get(asset.contentHash) ??
      this.addEntry(this.images, asset, this.resources.decodeImage)
    );
  }

  private addEntry<Value>(
    entries: Map<string, Entry<Value>>,
    asset: FileAsset,
    decode: (bytes: Uint8Array) => Promise<Value>,
  ): Entry<Value> {
    const settleEntry = (value: Value | null, error?: unknown): void => {
      entry.value = value;
      this.revision += 1;
      this.resources.onAssetSettled(asset, error);
    };
    const entry: Entry<Value> = {
      value: LOADING,
      settled: this.resources
        .readAssetContent(asset)
        .then(decode)
        .then(settleEntry, (error) => settleEntry(null, error)),
    };
    entries.set(asset.contentHash, entry);
    return entry;
  }
}

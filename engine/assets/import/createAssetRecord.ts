import { createId } from '../../project/primitives';
import type { AssetOfType, AssetRecord } from '../../project/records/asset';
import { DESIGN_PIXELS_PER_METER } from '../../project/records/project';
import type { ImageSize } from '../images/imageSize';
import { suggestModelScale } from '../models/modelPlacement';
import type { DecodedAsset } from './decodeAssetFile';
import type { AssetSettings } from './SourceFile';

const PIXEL_ART_SIZE = 32;

export type DecodedProjectAsset = DecodedAsset<AssetOfType<'image'>>;

export interface AssetOrigin {
  path: string;
  /** Ignored for an animation, which has no file. */
  contentHash: string;
  storeListingId: string | null;
  settings?: AssetSettings;
}

/** At the usual density a small pixel-art sprite or strip would be a speck in the scene. */
function suggestPixelsPerUnit({ width, height }: ImageSize): number {
  return Math.min(width, height) <= PIXEL_ART_SIZE ? PIXEL_ART_SIZE : DESIGN_PIXELS_PER_METER;
}

export function createAssetRecord(
  decoded: DecodedProjectAsset,
  { path, contentHash, storeListingId, settings = {} }: AssetOrigin,
): AssetRecord {
  const { recipe, colliderShape } = settings;
  const common = {
    recordType: 'asset' as const,
    id: createId(),
    path,
    storeListingId,
    ...(recipe && { recipe }),
  };
  if (decoded.type === 'animation') {
    const { image, frames, clips } = decoded;
    return { ...common, type: 'animation', sizeBytes: 0, imageId: image.id, frames, clips };
  }

  const file = { ...common, contentHash, sizeBytes: decoded.bytes.length };
  switch (decoded.type) {
    case 'image':
      return {
        ...file,
        type: 'image',
        width: decoded.width,
        height: decoded.height,
        pixelsPerUnit: settings.pixelsPerUnit ?? suggestPixelsPerUnit(decoded),
      };
    case 'sound':
      return { ...file, type: 'sound', durationSeconds: decoded.durationSeconds };
    case 'glb': {
      const { triangleCount, textureCount, bounds, clips } = decoded.summary;
      return {
        ...file,
        type: 'glb',
        triangleCount,
        textureCount,
        bounds,
        clips: clips.map(({ name, durationSeconds }) => ({ name, durationSeconds })),
        defaultScale: settings.defaultScale ?? suggestModelScale(bounds),
        ...(colliderShape && { colliderShape }),
      };
    }
  }
}

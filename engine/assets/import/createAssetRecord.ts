import { createId } from '../../project/primitives';
import type { AssetOfType, AssetRecord } from '../../project/records/asset';
import { DESIGN_PIXELS_PER_METER } from '../../project/records/project';
import { suggestModelScale } from '../models/modelPlacement';
import type { DecodedAsset } from './decodeAssetFile';
import type { AssetSettings } from './SourceFile';

export type DecodedProjectAsset = DecodedAsset<AssetOfType<'image'>>;

export interface AssetOrigin {
  path: string;
  /** Ignored for an animation, which has no file. */
  contentHash: string;
  storeListingId: string | null;
  settings?: AssetSettings;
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
        pixelsPerUnit: settings.pixelsPerUnit ?? DESIGN_PIXELS_PER_METER,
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

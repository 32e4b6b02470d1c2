import type { ImageSize } from '@glowsmith/engine/assets/images/imageSize';
import type { DecodedAsset } from '@glowsmith/engine/assets/import/decodeAssetFile';
import { suggestModelScale } from '@glowsmith/engine/assets/models/modelPlacement';
import { getClipDuration } from '@glowsmith/engine/assets/sheets/readSheetClips';

import { decodeFileOnDisk } from '../assets/decodeFileOnDisk';
import { printJson, resolveUserPath } from '../commandLine';

function describeAsset(asset: DecodedAsset<ImageSize>): object {
  switch (asset.type) {
    case 'image':
      return { width: asset.width, height: asset.height, isScaledDown: asset.isScaledDown };
    case 'sound':
      return { durationSeconds: asset.durationSeconds };
    case 'glb': {
      const { triangleCount, textureCount, bounds, clips } = asset.summary;
      const animations = clips.map(({ sourceName, durationSeconds }) => ({
        name: sourceName,
        durationSeconds,
      }));
      return {
        triangleCount,
        textureCount,
        animations,
        bounds,
        suggestedScale: suggestModelScale(bounds),
      };
    }
    case 'animation': {
      const animations = asset.clips.map((clip) => ({
        name: clip.name,
        durationSeconds: getClipDuration(clip),
      }));
      return { frameCount: asset.frames.length, animations, ...asset.image };
    }
  }
}

export async function inspectAsset(file: string): Promise<void> {
  const asset = await decodeFileOnDisk(resolveUserPath(file));
  printJson({ type: asset.type, ...describeAsset(asset) });
}

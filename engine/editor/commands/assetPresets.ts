import { getAssetName } from '../../assets/assetPaths';
import type { ProjectReader } from '../../project/ProjectReader';
import type { AssetOfType, AssetRecord } from '../../project/records/asset';
import type { ElementPreset } from './addCommands';

/** An image or frame of at most this many pixels on each side is taken for pixel art. */
const MAX_PIXEL_ART_SIZE = 64;

function getImageProps(width: number, height: number, { pixelsPerUnit }: AssetOfType<'image'>) {
  return {
    size: { x: width / pixelsPerUnit, y: height / pixelsPerUnit },
    filtering:
      Math.max(width, height) <= MAX_PIXEL_ART_SIZE ? ('pixel' as const) : ('smooth' as const),
  };
}

/** Returns the element that shows `asset` at its natural size, or null if the project's scenes cannot show it. */
export function createAssetPreset(reader: ProjectReader, asset: AssetRecord): ElementPreset | null {
  const name = getAssetName(asset);
  switch (asset.type) {
    case 'image':
      return {
        kind: 'sprite',
        name,
        props: {
          appearance: 'image',
          image: asset.id,
          ...getImageProps(asset.width, asset.height, asset),
        },
      };
    case 'animation': {
      const image = reader.findRecord('asset', asset.imageId);
      const clip = asset.clips.at(0);
      const frameIndex = clip?.frames.at(0)?.index ?? 0;
      const frame = asset.frames.at(frameIndex);
      if (image?.type !== 'image' || !frame) return null;
      const imageProps = getImageProps(
        Math.max(frame.sourceWidth, 1),
        Math.max(frame.sourceHeight, 1),
        image,
      );
      return {
        kind: 'sprite',
        name,
        props: { appearance: 'sheet', sheet: asset.id, frame: frameIndex, ...imageProps },
        animation: clip && { clip: clip.name },
      };
    }
    case 'glb': {
      if (reader.getProject().dimension === '2d') return null;
      const { defaultScale, colliderShape } = asset;
      return {
        kind: 'mesh',
        name,
        props: { source: 'model', model: asset.id },
        transform: { scale: { x: defaultScale, y: defaultScale, z: defaultScale } },
        body: colliderShape && { type: 'static', shape: colliderShape },
      };
    }
    case 'font':
      return { kind: 'sprite', name, props: { appearance: 'text', text: name, font: asset.id } };
    case 'sound':
      return null;
  }
}

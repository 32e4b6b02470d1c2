import { BYTES_PER_MEGABYTE } from '@glowsmith/engine/assets/assetLimits';
import type { AssetOfType, AssetRecord } from '@glowsmith/engine/project/records/asset';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { Icon } from '~/atoms/Icon';
import { useTheme } from '~/theme/ThemeContext';

import { FILE_KIND_ICONS } from '../assetLabels';
import { FontSample } from '../previews/FontSample';
import { useImageUri } from '../previews/useImageUri';
import { useWaveform } from '../previews/useWaveform';
import { Waveform } from '../previews/Waveform';
import { SheetFrameView } from '../sheets/SheetFrameView';
import { getGlyphSize, ThumbnailFrame } from './ThumbnailFrame';
import { useModelThumbnail } from './useModelThumbnail';

/** A longer sound is decoded only when its preview opens. */
const MAX_THUMBNAIL_SOUND_BYTES = 2 * BYTES_PER_MEGABYTE;
const CONTENT_FRACTION = 0.8;

interface AssetPictureProps {
  asset: AssetRecord;
  /** The image of an animation. */
  sheetImage?: AssetRecord;
  size: number;
}

/** The thumbnail of an asset record, which may belong to a pack and not to the project. */
export function AssetPicture({ size, ...props }: AssetPictureProps): ReactElement {
  return (
    <ThumbnailFrame size={size}>
      <PictureContent {...props} size={size} />
    </ThumbnailFrame>
  );
}

function PictureContent({ asset, sheetImage, size }: AssetPictureProps): ReactElement {
  switch (asset.type) {
    case 'image':
      return <ImagePicture image={asset} size={size} />;
    case 'sound':
      return <SoundPicture sound={asset} size={size} />;
    case 'glb':
      return <ModelPicture model={asset} size={size} />;
    case 'font':
      return <FontSample fontStyle={asset.style} fontSize={size * 0.45} />;
    case 'animation': {
      const frame = asset.frames[asset.clips[0]?.frames[0]?.index ?? 0];
      if (sheetImage?.type !== 'image' || !frame) return <KindGlyph type="animation" size={size} />;
      return <SheetFrameView image={sheetImage} frame={frame} size={size * CONTENT_FRACTION} />;
    }
  }
}

function KindGlyph({ type, size }: { type: AssetRecord['type']; size: number }): ReactElement {
  return <Icon name={FILE_KIND_ICONS[type]} size={getGlyphSize(size)} color="mutedText" />;
}

function ImagePicture({
  image,
  size,
}: {
  image: AssetOfType<'image'>;
  size: number;
}): ReactElement {
  const { data: uri, error } = useImageUri(image);
  if (error) return <Icon name="image-off" size={getGlyphSize(size)} color="error" />;
  const side = size * CONTENT_FRACTION;
  return (
    <Image
      source={uri}
      recyclingKey={image.contentHash}
      contentFit="contain"
      cachePolicy="memory"
      style={{ width: side, height: side }}
    />
  );
}

function SoundPicture({
  sound,
  size,
}: {
  sound: AssetOfType<'sound'>;
  size: number;
}): ReactElement {
  const { colors } = useTheme();
  const { data: peaks } = useWaveform(sound, sound.sizeBytes <= MAX_THUMBNAIL_SOUND_BYTES);
  if (!peaks) return <KindGlyph type="sound" size={size} />;
  return (
    <Waveform
      peaks={peaks}
      width={size * CONTENT_FRACTION}
      height={size / 2}
      color={colors.accent}
    />
  );
}

function ModelPicture({ model, size }: { model: AssetOfType<'glb'>; size: number }): ReactElement {
  const { data: uri } = useModelThumbnail(model);
  if (!uri) return <KindGlyph type="glb" size={size} />;
  return (
    <Image
      source={uri}
      recyclingKey={model.contentHash}
      cachePolicy="memory"
      style={{ width: size, height: size }}
    />
  );
}

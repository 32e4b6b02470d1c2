import { findTileRectangle } from '@glowsmith/engine/render/2d/TilemapDrawable';
import { getImageTexture } from '@glowsmith/engine/render/2d/textureSources';
import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { convertToDataUri, renderImage, withDisposal } from '~/graphics/skia/skiaImages';
import type { TextureCache } from '~/graphics/skia/TextureCache';

import { useSceneWorkspace } from '../SceneWorkspace';
import type { Tileset } from './useTileset';

const IMAGE_SIZE = { width: 96, height: 96 };

async function renderTile(
  textures: TextureCache,
  { props, image }: Tileset,
  tile: number,
): Promise<string | null> {
  const texture = getImageTexture(image, {
    filtering: props.filtering,
    isRepeating: false,
    usesMipmaps: false,
  });
  textures.getImage(texture);
  await textures.waitForImages();
  const tilesetImage = textures.getImage(texture);
  const rectangle = findTileRectangle(props, image, tile);
  if (!tilesetImage || !rectangle) return null;
  const filterMode = props.filtering === 'pixel' ? FilterMode.Nearest : FilterMode.Linear;
  return convertToDataUri(
    renderImage(IMAGE_SIZE, (canvas) =>
      withDisposal(Skia.Paint(), (paint) =>
        canvas.drawImageRectOptions(
          tilesetImage,
          rectangle,
          { x: 0, y: 0, ...IMAGE_SIZE },
          filterMode,
          MipmapMode.None,
          paint,
        ),
      ),
    ),
  );
}

/** One tile, enlarged with the map's own filtering, which an image view cannot do for pixel art. */
export function TilePicture({
  tileset,
  tile,
  size,
}: {
  tileset: Tileset;
  tile: number;
  size: number;
}): ReactElement {
  const { textures } = useSceneWorkspace();
  const { props, image } = tileset;
  const { data: uri } = useQuery({
    queryKey: [
      'tilePicture',
      image.contentHash,
      props.filtering,
      findTileRectangle(props, image, tile),
    ],
    queryFn: () => renderTile(textures, tileset, tile),
    staleTime: Infinity,
    networkMode: 'always',
  });
  return (
    <Image
      source={uri}
      cachePolicy="memory"
      style={{ width: size, height: size, borderRadius: 6 }}
    />
  );
}

import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { decodeImage, renderImage, withDisposal } from '~/graphics/skia/skiaImages';

const PREVIEW_SIZE = { width: 640, height: 480 };
const MAX_PICTURE_COUNT = 9;
/** The part of its grid cell that a picture fills. */
const PICTURE_FRACTION = 0.88;
/** An image that is enlarged more than this is taken for pixel art, and stays sharp. */
const PIXEL_ART_SCALE = 2;

function drawInGrid(canvas: SkCanvas, images: readonly SkImage[]): void {
  const columnCount = Math.ceil(Math.sqrt(images.length));
  const cellWidth = PREVIEW_SIZE.width / columnCount;
  const cellHeight = PREVIEW_SIZE.height / Math.ceil(images.length / columnCount);
  for (const [index, image] of images.entries()) {
    const source = Skia.XYWHRect(0, 0, image.width(), image.height());
    const scale = PICTURE_FRACTION * Math.min(cellWidth / source.width, cellHeight / source.height);
    const [width, height] = [source.width * scale, source.height * scale];
    const left = ((index % columnCount) + 0.5) * cellWidth - width / 2;
    const top = (Math.floor(index / columnCount) + 0.5) * cellHeight - height / 2;
    const filter = scale > PIXEL_ART_SCALE ? FilterMode.Nearest : FilterMode.Linear;
    canvas.drawImageRectOptions(
      image,
      source,
      Skia.XYWHRect(left, top, width, height),
      filter,
      MipmapMode.Linear,
    );
  }
}

/** Returns a function that draws the first models and images as one PNG, or null if there are none. */
export function useListingPreviewRenderer(): (
  assets: readonly AssetRecord[],
) => Promise<Uint8Array | null> {
  const services = useServices();
  const session = useProjectSession();

  async function readPicture(asset: AssetRecord | undefined): Promise<Uint8Array | null> {
    if (asset?.type === 'animation')
      return readPicture(session.store.findRecord('asset', asset.imageId));
    if (asset?.type === 'image') return session.readAssetContent(asset);
    if (asset?.type !== 'glb') return null;
    const { renderModelThumbnail } = await import('~/views/files/thumbnails/renderModelThumbnail');
    return renderModelThumbnail(
      services,
      await session.readAssetContent(asset),
      asset.bounds,
      PREVIEW_SIZE.height,
    );
  }

  return async (assets) => {
    const images: SkImage[] = [];
    try {
      for (const asset of assets) {
        const bytes = images.length < MAX_PICTURE_COUNT ? await readPicture(asset) : null;
        if (bytes) images.push(decodeImage(bytes));
      }
      if (images.length === 0) return null;
      return withDisposal(
        renderImage(PREVIEW_SIZE, (canvas) => drawInGrid(canvas, images)),
        (preview) => preview.encodeToBytes(),
      );
    } finally {
      for (const image of images) image.dispose();
    }
  };
}

import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import { FilterMode, MipmapMode } from '@shopify/react-native-skia';
import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '~/contexts/ServicesContext';
import { decodeImage, withDisposal } from '~/graphics/skia/skiaImages';

import { drawPng } from './drawPng';
import { useAssetFiles } from './useAssetFiles';

const MAX_PIXEL_ART_SIZE = 128;
const ENLARGED_SIZE = 256;
const MAX_ENLARGED_PIXEL_COUNT = 1024 * 1024;

function getEnlargement({ width, height }: AssetOfType<'image'>, visibleSize: number): number {
  if (visibleSize > MAX_PIXEL_ART_SIZE) return 1;
  const maxFactor = Math.floor(Math.sqrt(MAX_ENLARGED_PIXEL_COUNT / (width * height)));
  return Math.max(1, Math.min(Math.ceil(ENLARGED_SIZE / visibleSize), maxFactor));
}

function enlargeImage(bytes: Uint8Array, factor: number): Uint8Array {
  return withDisposal(decodeImage(bytes), (image) =>
    drawPng({ width: image.width() * factor, height: image.height() * factor }, (canvas) => {
      canvas.scale(factor, factor);
      canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
    }),
  );
}

/**
 * Returns a URI for expo-image, which blurs what it enlarges: pixel art gets a larger copy with
 * sharp pixels. `visibleSize` is the longest side, in pixels, of the part that is shown.
 */
export function useImageUri(
  image: AssetOfType<'image'>,
  visibleSize = Math.max(image.width, image.height),
): UseQueryResult<string> {
  const { getFileUri } = useServices();
  const { cache, getPath, readBytes } = useAssetFiles();
  const factor = getEnlargement(image, visibleSize);
  const getEnlargedPath = (): Promise<string> =>
    cache.ensureFile(`${image.contentHash}-${factor}x.png`, async () =>
      enlargeImage(await readBytes(image), factor),
    );
  return useQuery({
    queryKey: ['imageUri', image.contentHash, factor],
    queryFn: async () => getFileUri(await (factor === 1 ? getPath(image) : getEnlargedPath())),
    staleTime: Infinity,
  });
}

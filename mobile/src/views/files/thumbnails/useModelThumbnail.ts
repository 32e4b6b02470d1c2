import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '~/contexts/ServicesContext';
import { createSerialQueue } from '~/utils/createSerialQueue';

import { useAssetFiles } from '../previews/useAssetFiles';

/** Keeps one model in memory at a time, and skips those that have scrolled out of view. */
const enqueueRender = createSerialQueue();

/** Returns the URI of a picture of the model. Each model is rendered once and then cached. */
export function useModelThumbnail(model: AssetOfType<'glb'>): UseQueryResult<string> {
  const services = useServices();
  const { cache, readBytes } = useAssetFiles();
  async function renderPicture(): Promise<Uint8Array> {
    const { renderModelThumbnail } = await import('./renderModelThumbnail');
    return renderModelThumbnail(services, await readBytes(model), model.bounds);
  }
  return useQuery({
    queryKey: ['modelThumbnail', model.contentHash],
    queryFn: async ({ signal }) =>
      services.getFileUri(
        await cache.ensureFile(`${model.contentHash}-thumbnail.png`, () =>
          enqueueRender(renderPicture, signal),
        ),
      ),
    staleTime: Infinity,
  });
}

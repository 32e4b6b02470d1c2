import { AppError } from '@glowsmith/engine/errors/AppError';
import type { FileAsset } from '@glowsmith/engine/project/records/asset';
import { useMemo } from 'react';

import { useOptionalProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';

import { PreviewCache } from './PreviewCache';

export interface AssetFiles {
  cache: PreviewCache;
  getPath(asset: FileAsset): Promise<string>;
  readBytes(asset: FileAsset): Promise<Uint8Array>;
}

/** Finds the content of an asset of the open project, or of a pack entry that is being previewed. */
export function useAssetFiles(): AssetFiles {
  const services = useServices();
  const session = useOptionalProjectSession();
  return useMemo(() => {
    const cache = new PreviewCache(services);
    const getPath = (asset: FileAsset): Promise<string> =>
      cache.ensureAssetFile(asset, async () => {
        if (!session) throw new AppError('project.fileMissing', { path: asset.path });
        return session.getAssetContentPath(asset);
      });
    return {
      cache,
      getPath,
      readBytes: async (asset) => services.fileSystem.readBytes(await getPath(asset)),
    };
  }, [services, session]);
}

import type { AssetRecord } from '@glowsmith/engine/project/records/asset';

import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';

import { useAssetImport } from './import/useAssetImport';

/** The ways to add assets to the open project. Each resolves with the assets that were added. */
export interface AssetSources {
  importDocuments(): Promise<AssetRecord[]>;
  importPhotos(): Promise<AssetRecord[]>;
  /** With `offersPlacement`, the user may also add the icon to the scene or its interface. */
  browseIcons(options?: { offersPlacement: boolean }): Promise<AssetRecord[]>;
  browsePacks(): Promise<AssetRecord[]>;
}

export function useAssetSources(directory?: string): AssetSources {
  const session = useProjectSession();
  const { showDialog } = useDialogs();
  const { pickAndImport } = useAssetImport();
  return {
    importDocuments: () => pickAndImport(session, { source: 'documents', directory }),
    importPhotos: () => pickAndImport(session, { source: 'photos', directory }),
    async browseIcons(options) {
      const { IconLibrarySheet } = await import('./icons/IconLibrarySheet');
      return showDialog((close) => (
        <IconLibrarySheet {...options} directory={directory} onClose={close} />
      ));
    },
    async browsePacks() {
      const { ResourcePacksSheet } = await import('./packs/ResourcePacksSheet');
      return showDialog((close) => <ResourcePacksSheet onClose={close} />);
    },
  };
}

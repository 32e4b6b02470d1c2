import { guessTileSize } from '@glowsmith/engine/editor/tiles/guessTileSize';
import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import { findAsset } from '@glowsmith/engine/render/findAsset';

import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';
import { AssetPickerSheet } from '~/views/files/picker/AssetPickerSheet';

export function useChooseTileset(elementId: string): () => Promise<void> {
  const translate = useTranslator(sceneMessages);
  const { showDialog } = useDialogs();
  const { store } = useProjectSession();
  const applyEdit = useApplyEdit();
  return async () => {
    const tileset = await showDialog<string | null>((close) => (
      <AssetPickerSheet
        assetType="image"
        title={translate('chooseTileset')}
        onSelect={close}
        onClose={() => close(null)}
      />
    ));
    const image = findAsset(store, 'image', tileset);
    if (image)
      applyEdit((transaction) =>
        updateElement(transaction, elementId, {
          props: { tileset, tileSize: guessTileSize(image) },
        }),
      );
  };
}

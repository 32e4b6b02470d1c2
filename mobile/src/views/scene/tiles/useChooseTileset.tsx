import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';

import { useDialogs } from '~/contexts/DialogContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';
import { AssetPickerSheet } from '~/views/files/picker/AssetPickerSheet';

export function useChooseTileset(elementId: string): () => Promise<void> {
  const translate = useTranslator(sceneMessages);
  const { showDialog } = useDialogs();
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
    if (tileset)
      applyEdit((transaction) => updateElement(transaction, elementId, { props: { tileset } }));
  };
}

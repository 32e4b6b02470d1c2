import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import type { ElementKind } from '@glowsmith/engine/catalog/elements/elementKinds';
import type { ElementPreset } from '@glowsmith/engine/editor/commands/addCommands';
import { createAssetPreset } from '@glowsmith/engine/editor/commands/assetPresets';
import type { NewElement } from '@glowsmith/engine/project/edits/elementEdits';
import { addElement } from '@glowsmith/engine/project/edits/elementEdits';
import { getDefaultParentId } from '@glowsmith/engine/project/prefabs/prefabRules';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';

import { useEditorStore } from '~/contexts/EditorStateContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import type { EditorTab } from '~/state/editorState';

/** Adding selects the new element, and switches to the tab that shows it. */
export interface AssetPlacement {
  canAddToScene(asset: AssetRecord): boolean;
  addToScene(asset: AssetRecord): void;
  addToInterface(image: AssetRecord): void;
}

export function useAssetPlacement(): AssetPlacement {
  const { store } = useProjectSession();
  const editorStore = useEditorStore();
  const applyEdit = useApplyEdit();

  function addAndSelect(preset: ElementPreset | null, tab: EditorTab): void {
    const { containerId, selectElements, setTab } = editorStore.getState();
    const parentId = getDefaultParentId(store, containerId);
    const element =
      preset &&
      applyEdit((transaction) =>
        addElement(transaction, { ...preset, containerId, parentId } as NewElement<ElementKind>),
      );
    if (!element) return;
    selectElements([element.id]);
    setTab(tab);
  }

  return {
    canAddToScene: (asset) => createAssetPreset(store, asset) !== null,
    addToScene: (asset) => addAndSelect(createAssetPreset(store, asset), 'scene'),
    addToInterface: (image) =>
      addAndSelect(
        { kind: 'ui', name: getAssetName(image), props: { widget: 'image', image: image.id } },
        'interface',
      ),
  };
}

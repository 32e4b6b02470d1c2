import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import type { ElementPreset } from '@glowsmith/engine/editor/commands/addCommands';
import { addPreset } from '@glowsmith/engine/editor/commands/addCommands';
import { createAssetPreset } from '@glowsmith/engine/editor/commands/assetPresets';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';

import { useCurrentProject } from '~/contexts/ProjectContext';
import { useToast } from '~/contexts/ToastContext';
import type { EditorTab } from '~/state/editorState';
import { loadSceneWorkspace } from '~/views/scene/SceneWorkspace';

/** Adding selects the new element, and switches to the tab that shows it. */
export interface AssetPlacement {
  canAddToScene(asset: AssetRecord): boolean;
  addToScene(asset: AssetRecord): void;
  addToInterface(image: AssetRecord): void;
}

export function useAssetPlacement(): AssetPlacement {
  const project = useCurrentProject();
  const { store } = project.session;
  const { showError } = useToast();

  function addAndShow(preset: ElementPreset | null, tab: EditorTab): void {
    if (!preset) return;
    loadSceneWorkspace(project)
      .then((workspace) => {
        addPreset(workspace.state.getState().editor, preset);
        project.editorStore.getState().setTab(tab);
      })
      .catch(showError);
  }

  return {
    canAddToScene: (asset) => createAssetPreset(store, asset) !== null,
    addToScene: (asset) => addAndShow(createAssetPreset(store, asset), 'scene'),
    addToInterface: (image) =>
      addAndShow(
        { kind: 'ui', name: getAssetName(image), props: { widget: 'image', image: image.id } },
        'interface',
      ),
  };
}

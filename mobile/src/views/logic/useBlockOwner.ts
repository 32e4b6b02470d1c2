import { getTemplateRoot } from '@glowsmith/engine/project/prefabs/instances';
import type { RecordOfType } from '@glowsmith/engine/project/records/recordTypes';
import { useCallback } from 'react';

import { useEditorState } from '~/contexts/EditorStateContext';
import { useCurrentProject } from '~/contexts/ProjectContext';
import { useProjectSelector } from '~/hooks/useProjectSelector';

import { useLogicState, useLogicStore } from './logicState';

export type BlockOwner = RecordOfType<'scene' | 'element' | 'customBlock'>;

/** Returns whose blocks are shown: an open custom block, the selected element, or else the scene or the prefab's root. */
export function useBlockOwner(): BlockOwner {
  const customBlockId = useLogicState((state) => state.customBlockId);
  const elementId = useEditorState((state) => state.selectedElementIds.at(-1) ?? null);
  const containerId = useEditorState((state) => state.containerId);
  return useProjectSelector(
    (reader) =>
      reader.findRecord('customBlock', customBlockId) ??
      reader.findRecord('element', elementId) ??
      (reader.findRecord('prefab', containerId)
        ? getTemplateRoot(reader, containerId)
        : undefined) ??
      reader.findRecord('scene', containerId) ??
      reader.getRecord('scene', reader.getProject().mainSceneId),
  );
}

/** Returns a function that shows the blocks of a scene, a prefab, an element or a custom block. */
export function useOpenBlocks(): (ownerId: string) => void {
  const { session, editorStore } = useCurrentProject();
  const logicStore = useLogicStore();
  return useCallback(
    (ownerId) => {
      const { openContainer, selectElements } = editorStore.getState();
      const element = session.store.findRecord('element', ownerId);
      const customBlockId = session.store.findRecord('customBlock', ownerId)?.id ?? null;
      if (!customBlockId) {
        openContainer(element?.containerId ?? ownerId);
        selectElements(element ? [element.id] : []);
      }
      logicStore.setState({ editor: 'blocks', segment: 'blocks', customBlockId, selection: null });
    },
    [session, editorStore, logicStore],
  );
}

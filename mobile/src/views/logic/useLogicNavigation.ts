import { getRootBlock, listScripts } from '@glowsmith/engine/blocks/blockScripts';
import { findBlockPath } from '@glowsmith/engine/blocks/blockTree';
import { useLayoutEffect } from 'react';

import { useEditorState } from '~/contexts/EditorStateContext';
import { useCurrentProject } from '~/contexts/ProjectContext';

import { useLogicStore } from './logicState';
import { useOpenBlocks } from './useBlockOwner';

/** Fulfils a request to show a block or the variables. For a script it opens the code editor, which clears the request. */
export function useLogicNavigation(): void {
  const { session, editorStore } = useCurrentProject();
  const logicStore = useLogicStore();
  const openBlocks = useOpenBlocks();
  const target = useEditorState((state) => state.navigationTarget);

  useLayoutEffect(() => {
    if (target?.type === 'script') logicStore.setState({ editor: 'code' });
    if (target?.type === 'variables')
      logicStore.setState({ editor: 'blocks', segment: 'variables' });
    if (target?.type === 'block') {
      const { ownerId, blockId = '' } = target;
      const script = listScripts(session.store, ownerId).find((candidate) =>
        findBlockPath(getRootBlock(candidate), blockId),
      );
      openBlocks(ownerId);
      if (script) logicStore.setState({ selection: { scriptId: script.id, blockId } });
    }
    if (target?.type === 'variables' || target?.type === 'block')
      editorStore.getState().clearNavigationTarget();
  }, [target, session, editorStore, logicStore, openBlocks]);
}

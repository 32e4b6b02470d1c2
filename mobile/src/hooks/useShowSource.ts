import { useCallback } from 'react';

import { useCurrentProject } from '~/contexts/ProjectContext';
import type { SourcePosition } from '~/services/play/sourcePositions';
import { findSourceTarget } from '~/services/play/sourcePositions';

/** Returns a function that opens the line, block or element of a problem in the editor. */
export function useShowSource(): (position: SourcePosition) => void {
  const { session, editorStore } = useCurrentProject();
  return useCallback(
    (position) => {
      const editor = editorStore.getState();
      const element =
        'elementId' in position
          ? session.store.findRecord('element', position.elementId)
          : undefined;
      if (element) {
        editor.openContainer(element.containerId);
        editor.selectElements([element.id]);
        editor.setTab('scene');
        return;
      }
      const target = 'elementId' in position ? null : findSourceTarget(session.store, position);
      if (target) editor.navigateTo(target);
    },
    [session, editorStore],
  );
}

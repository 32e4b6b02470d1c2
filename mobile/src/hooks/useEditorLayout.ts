import { useEditorState } from '~/contexts/EditorStateContext';

import { useIsLandscape } from './useIsLandscape';

interface EditorLayout {
  layout: 'vertical' | 'horizontal';
  /** Overrides the layout until the next rotation. */
  toggleLayout(): void;
}

export function useEditorLayout(): EditorLayout {
  const layoutMode = useEditorState((state) => state.layoutMode);
  const setLayoutMode = useEditorState((state) => state.setLayoutMode);
  const automaticLayout = useIsLandscape() ? 'horizontal' : 'vertical';
  const layout = layoutMode === 'auto' ? automaticLayout : layoutMode;
  return {
    layout,
    toggleLayout: () => setLayoutMode(layout === 'vertical' ? 'horizontal' : 'vertical'),
  };
}

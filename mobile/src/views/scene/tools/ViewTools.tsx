import { getFocusCamera } from '@glowsmith/engine/editor/commands/viewCommands';
import type { ReactElement } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { useDialogs } from '~/contexts/DialogContext';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { useCameraAnimation } from '../canvas/useCameraAnimation';
import { useSceneEditor, useSceneWorkspace } from '../SceneWorkspace';
import { ToolGroup } from './ToolGroup';
import { ViewSheet } from './ViewSheet';

export function ViewTools({ isVertical }: { isVertical: boolean }): ReactElement {
  const translate = useTranslator(sceneMessages);
  const { showDialog } = useDialogs();
  const workspace = useSceneWorkspace();
  const editor = useSceneEditor();
  const animateCamera = useCameraAnimation(editor);
  const hasSelection = useEditorState((state) => state.selectedElementIds.length > 0);
  return (
    <ToolGroup isVertical={isVertical}>
      <IconButton
        icon="focus"
        accessibilityLabel={translate(hasSelection ? 'focusSelection' : 'showAll')}
        onPress={() => animateCamera(getFocusCamera(editor))}
      />
      <IconButton
        icon={editor.dimension === '3d' ? 'axis-3d' : 'grid-3x3'}
        accessibilityLabel={translate('view')}
        onPress={() => showDialog<void>((close) => <ViewSheet editor={editor} onClose={close} />)}
      />
      <IconButton
        icon="square-dashed-mouse-pointer"
        accessibilityLabel={translate('multiSelect')}
        onPress={() => editor.state.setState({ isMultiSelecting: true })}
      />
      {hasSelection && (
        <IconButton
          icon="gamepad-directional"
          accessibilityLabel={translate('nudge')}
          onPress={() => workspace.state.setState({ isNudging: true })}
        />
      )}
    </ToolGroup>
  );
}

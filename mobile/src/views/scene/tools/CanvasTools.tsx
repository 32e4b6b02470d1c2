import type { ReactElement } from 'react';
import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '~/atoms/IconButton';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { useAddSheet } from '../add/useAddSheet';
import { useCanvasRequests } from '../canvasRequests';
import type { StageLayout } from '../CanvasStage';
import { useSceneEditor, useWorkspaceState } from '../SceneWorkspace';
import { TileTools } from '../tiles/TileTools';
import { DragReadout } from './DragReadout';
import { HandleBar } from './HandleBar';
import { ModeBar } from './ModeBar';
import { NudgeBar } from './NudgeBar';
import { PanelTools } from './PanelTools';
import { ToolLayer, toolStyles } from './ToolLayer';
import { TransformTools } from './TransformTools';
import { ViewTools } from './ViewTools';

const BottomTools = memo(function BottomTools({
  isVertical,
}: {
  isVertical: boolean;
}): ReactElement {
  const translate = useTranslator(sceneMessages);
  const { state } = useSceneEditor();
  const showAddSheet = useAddSheet();
  const targetType = useCanvasRequests(({ handleTarget }) => handleTarget?.type);
  const isMultiSelecting = useStore(state, (current) => current.isMultiSelecting);
  const isNudging = useWorkspaceState((current) => current.isNudging);
  const hasSelection = useEditorState(({ selectedElementIds }) => selectedElementIds.length > 0);
  if (targetType === 'tiles') return <View />;
  if (targetType) return <HandleBar targetType={targetType} />;
  if (isMultiSelecting)
    return (
      <ModeBar
        hint={translate('multiSelectHint')}
        onDone={() => state.setState({ isMultiSelecting: false })}
      />
    );
  if (isNudging && hasSelection) return <NudgeBar />;
  return (
    <>
      <ViewTools isVertical={isVertical} />
      <IconButton
        icon="plus"
        variant="outline"
        accessibilityLabel={translate('addElement')}
        onPress={showAddSheet}
        style={toolStyles.addButton}
      />
    </>
  );
});

/** The controls that float above the scene's canvas. */
export function CanvasTools({ layout }: { layout: StageLayout }): ReactElement {
  const { isNarrow, isLow } = layout;
  const editor = useSceneEditor();
  const isPainting = useCanvasRequests(({ handleTarget }) => handleTarget?.type === 'tiles');
  return (
    <ToolLayer layout={layout}>
      <View style={[toolStyles.row, toolStyles.topRow]}>
        {isPainting ? (
          <TileTools isVertical={isNarrow} />
        ) : (
          <TransformTools editor={editor} isVertical={isNarrow} />
        )}
        <PanelTools isVertical={isNarrow} />
      </View>
      <DragReadout editor={editor} />
      {!isLow && (
        <View style={toolStyles.row}>
          <BottomTools isVertical={isNarrow} />
        </View>
      )}
    </ToolLayer>
  );
}

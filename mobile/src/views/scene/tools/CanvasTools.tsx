import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '~/atoms/IconButton';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useEditorLayout } from '~/hooks/useEditorLayout';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { useAddSheet } from '../add/useAddSheet';
import { useCanvasRequests } from '../canvasRequests';
import { useSceneEditor, useSceneWorkspace, useWorkspaceState } from '../SceneWorkspace';
import { TileTools } from '../tiles/TileTools';
import { DragReadout } from './DragReadout';
import { HandleBar } from './HandleBar';
import { ModeBar } from './ModeBar';
import { NudgeBar } from './NudgeBar';
import { ToolGroup } from './ToolGroup';
import { TransformTools } from './TransformTools';
import { ViewTools } from './ViewTools';

function PanelTools({ isVertical }: { isVertical: boolean }): ReactElement {
  const translate = useTranslator(sceneMessages);
  const { state } = useSceneWorkspace();
  const { layout, toggleLayout } = useEditorLayout();
  const showsHierarchy = useWorkspaceState(
    ({ panelTab, chosenDetent }) =>
      panelTab === 'hierarchy' && (layout === 'horizontal' || chosenDetent !== 'collapsed'),
  );
  function toggleHierarchy(): void {
    const { chosenDetent } = state.getState();
    state.setState(
      showsHierarchy
        ? { panelTab: 'inspector' }
        : {
            panelTab: 'hierarchy',
            chosenDetent: chosenDetent === 'collapsed' ? 'half' : chosenDetent,
          },
    );
  }
  return (
    <ToolGroup isVertical={isVertical}>
      <IconButton
        icon="list-tree"
        accessibilityLabel={translate('hierarchy')}
        isSelected={showsHierarchy}
        onPress={toggleHierarchy}
      />
      <IconButton
        icon={layout === 'vertical' ? 'panel-right' : 'panel-bottom'}
        accessibilityLabel={translate(
          layout === 'vertical' ? 'horizontalLayout' : 'verticalLayout',
        )}
        onPress={toggleLayout}
      />
    </ToolGroup>
  );
}

function BottomTools({ isVertical }: { isVertical: boolean }): ReactElement {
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
        style={styles.addButton}
      />
    </>
  );
}

interface CanvasToolsProps {
  /** The height that the sheet covers, in dp. */
  coveredHeight: number;
  /** Whether the canvas is too narrow for rows of tools. */
  isNarrow: boolean;
  /** Whether the uncovered canvas is too low for a second row. */
  isLow: boolean;
}

/** The controls that float above the canvas. Touches between them reach the canvas. */
export function CanvasTools({ coveredHeight, isNarrow, isLow }: CanvasToolsProps): ReactElement {
  const editor = useSceneEditor();
  const isPainting = useCanvasRequests(({ handleTarget }) => handleTarget?.type === 'tiles');
  return (
    <View style={[styles.tools, isNarrow && styles.narrowTools, { bottom: coveredHeight }]}>
      <View style={[styles.row, styles.topRow]}>
        {isPainting ? (
          <TileTools isVertical={isNarrow} />
        ) : (
          <TransformTools editor={editor} isVertical={isNarrow} />
        )}
        <PanelTools isVertical={isNarrow} />
      </View>
      <DragReadout editor={editor} />
      {!isLow && (
        <View style={styles.row}>
          <BottomTools isVertical={isNarrow} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: 8,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  narrowTools: { paddingHorizontal: 2 },
  topRow: { alignItems: 'flex-start' },
  addButton: { width: 50, height: 50, borderRadius: 15 },
});

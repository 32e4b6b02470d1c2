import type { ViewportSize } from '@glowsmith/engine/editor/viewport/Projection';
import type { ReactElement } from 'react';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { getSheetHeights } from '~/components/overlays/sheetDetents';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { usePlayTestState } from '~/views/play/PlayTestContext';

import { EmptySceneHint } from './canvas/EmptySceneHint';
import { SceneViewport } from './canvas/SceneViewport';
import { useSelectionReveal } from './canvas/useSelectionReveal';
import { BottomPanel, useSheetDetent } from './panel/BottomPanel';
import { useSceneEditor, useSceneWorkspace } from './SceneWorkspace';
import { CanvasTools } from './tools/CanvasTools';
import { useElementMenu } from './useElementMenu';

// Sizes of the uncovered canvas, in dp.
const MIN_WIDTH_FOR_TOOL_ROWS = 310;
const MIN_HEIGHT_FOR_BOTTOM_TOOLS = 140;
const MIN_HEIGHT_FOR_HINT = 280;

/** The canvas with its floating tools and, in the vertical layout, the sheet over its bottom. */
export function SceneStage({ hasSheet }: { hasSheet: boolean }): ReactElement {
  const { haptics } = useServices();
  const session = useProjectSession();
  const workspace = useSceneWorkspace();
  const editor = useSceneEditor();
  const openMenu = useElementMenu();
  const isPlaying = usePlayTestState(({ phase }) => phase !== 'stopped');
  const [size, setSize] = useState<ViewportSize>({ width: 0, height: 0 });
  const detent = useSheetDetent();
  const sheetHeights = useMemo(() => getSheetHeights(size.height), [size.height]);
  // A full sheet hides the whole canvas, which then stays arranged for the half one.
  const coveredHeight = hasSheet ? sheetHeights[detent === 'full' ? 'half' : detent] : 0;
  const visibleHeight = size.height - coveredHeight;
  const isNarrow = size.width < MIN_WIDTH_FOR_TOOL_ROWS;

  useLayoutEffect(() => {
    if (size.width > 0) workspace.setViewport(size, coveredHeight);
  }, [workspace, size, coveredHeight]);
  useSelectionReveal(editor, { width: size.width, height: visibleHeight });
  useEffect(() => {
    function handleContextMenu(): void {
      haptics.play('impact');
      openMenu();
    }
    editor.events.on('contextMenu', handleContextMenu);
    return () => {
      editor.events.off('contextMenu', handleContextMenu);
    };
  }, [editor, haptics, openMenu]);

  useEffect(
    () =>
      editor.requests.subscribe(({ handleTarget }, previous) => {
        if (!handleTarget || handleTarget === previous.handleTarget) return;
        // Handles need the canvas, and a brush needs the palette, which replaces the inspector.
        workspace.state.setState(({ chosenDetent }) => ({
          panelTab: 'inspector',
          chosenDetent: chosenDetent && 'half',
        }));
      }),
    [editor, workspace],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report no size.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }
  return (
    <View style={styles.stage} onLayout={handleLayout}>
      {size.width > 0 && (
        <>
          <SceneViewport
            editor={editor}
            session={session}
            textures={workspace.textures}
            isPaused={isPlaying}
          />
          {!isNarrow && visibleHeight >= MIN_HEIGHT_FOR_HINT && (
            <EmptySceneHint coveredHeight={coveredHeight} />
          )}
          <CanvasTools
            coveredHeight={coveredHeight}
            isNarrow={isNarrow}
            isLow={visibleHeight < MIN_HEIGHT_FOR_BOTTOM_TOOLS}
          />
          {hasSheet && <BottomPanel heights={sheetHeights} detent={detent} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });

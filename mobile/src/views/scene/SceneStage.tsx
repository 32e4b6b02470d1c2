import type { ReactElement } from 'react';
import { useEffect, useLayoutEffect } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { usePlayTestState } from '~/views/play/PlayTestContext';

import { EmptySceneHint } from './canvas/EmptySceneHint';
import { SceneViewport } from './canvas/SceneViewport';
import { useSelectionReveal } from './canvas/useSelectionReveal';
import type { StageLayout } from './CanvasStage';
import { useSceneEditor, useSceneWorkspace } from './SceneWorkspace';
import { CanvasTools } from './tools/CanvasTools';
import { useElementMenu } from './useElementMenu';

/** The scene's canvas with its floating tools. */
export function SceneStage({ layout }: { layout: StageLayout }): ReactElement {
  const { haptics } = useServices();
  const { showError } = useToast();
  const session = useProjectSession();
  const workspace = useSceneWorkspace();
  const editor = useSceneEditor();
  const openMenu = useElementMenu();
  const isPlaying = usePlayTestState(({ phase }) => phase !== 'stopped');
  const { size, coveredHeight } = layout;

  useLayoutEffect(
    () => workspace.setViewport(size, coveredHeight),
    [workspace, size, coveredHeight],
  );
  useSelectionReveal(editor, { width: size.width, height: size.height - coveredHeight });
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
  useEffect(() => {
    editor.events.on('editError', showError);
    return () => {
      editor.events.off('editError', showError);
    };
  }, [editor, showError]);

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

  return (
    <>
      <SceneViewport
        editor={editor}
        session={session}
        textures={workspace.textures}
        isPaused={isPlaying}
      />
      {layout.hasRoomForHint && <EmptySceneHint coveredHeight={coveredHeight} />}
      <CanvasTools layout={layout} />
    </>
  );
}

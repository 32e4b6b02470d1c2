import type { InterfaceEditor } from '@glowsmith/engine/ui/editor/InterfaceEditor';
import type { ScreenRectangle } from '@glowsmith/engine/ui/layout/rectangles';
import { createRectangle } from '@glowsmith/engine/ui/layout/rectangles';
import type { ReactElement } from 'react';
import { useEffectEvent, useLayoutEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useEditorState } from '~/contexts/EditorStateContext';
import { useTranslator } from '~/hooks/useTranslator';
import { interfaceMessages } from '~/locales/interface';
import { CanvasHint } from '~/views/scene/canvas/CanvasHint';
import type { StageLayout } from '~/views/scene/CanvasStage';

import { useAddWidgetSheet } from './add/AddWidgetSheet';
import { InterfaceCanvas } from './canvas/InterfaceCanvas';
import { InterfaceTools } from './InterfaceTools';
import { useInterfaceEditor } from './useInterfaceEditor';

// The space that the tools and the handles need around the device, in dp.
const TOOL_ROW_HEIGHT = 70;
const EDGE_MARGIN = 20;
/** At a lower zoom, the handles would cover a button. */
const MIN_EDITING_ZOOM = 0.4;
/** In a lower canvas, the bottom tools overlap the device. */
const MIN_HEIGHT_FOR_TOOL_MARGINS = 300;

function getFreeArea({ size }: StageLayout, coveredHeight: number): ScreenRectangle {
  const height = size.height - coveredHeight;
  const bottomMargin = height < MIN_HEIGHT_FOR_TOOL_MARGINS ? EDGE_MARGIN : TOOL_ROW_HEIGHT;
  return createRectangle(
    EDGE_MARGIN,
    TOOL_ROW_HEIGHT,
    Math.max(1, size.width - 2 * EDGE_MARGIN),
    Math.max(1, height - TOOL_ROW_HEIGHT - bottomMargin),
  );
}

/** With a selection, the device keeps the size that it has above a collapsed sheet, and pans to show the widget. */
function useCameraFraming(editor: InterfaceEditor, layout: StageLayout): () => void {
  const { size, coveredHeight, collapsedHeight } = layout;
  const selectedIds = useEditorState((state) => state.selectedElementIds);
  const deviceKey = useStore(editor.state, (state) => state.deviceKey);
  const orientation = useStore(editor.state, (state) => state.orientation);
  const freeArea = getFreeArea(layout, coveredHeight);
  const frameDevice = useEffectEvent(() =>
    selectedIds.length > 0
      ? editor.frameDevice(getFreeArea(layout, collapsedHeight), MIN_EDITING_ZOOM)
      : editor.frameDevice(freeArea),
  );
  const revealSelection = useEffectEvent(() => editor.revealSelection(freeArea));
  const hasSelection = selectedIds.length > 0;
  useLayoutEffect(() => frameDevice(), [editor, size, deviceKey, orientation]);
  useLayoutEffect(() => {
    if (!editor.isCameraManual) frameDevice();
  }, [editor, coveredHeight, hasSelection]);
  useLayoutEffect(
    () => revealSelection(),
    [editor, size, coveredHeight, deviceKey, orientation, selectedIds],
  );
  return () => editor.frameDevice(freeArea);
}

/** The previewed device with its floating tools. */
export function InterfaceStage({ layout }: { layout: StageLayout }): ReactElement {
  const translate = useTranslator(interfaceMessages);
  const editor = useInterfaceEditor();
  const showAddSheet = useAddWidgetSheet();
  const fitScreen = useCameraFraming(editor, layout);
  const isEmpty = useSyncExternalStore(editor.subscribe, () => editor.tree.widgetsById.size === 0);
  const isScene = useEditorState((state) => state.prefabId === null);
  const { coveredHeight, hasRoomForHint } = layout;
  return (
    <>
      <InterfaceCanvas editor={editor} />
      {isEmpty && isScene && hasRoomForHint && (
        <CanvasHint
          coveredHeight={coveredHeight}
          title={translate('emptyTitle')}
          message={translate('emptyMessage')}
          actionLabel={translate('chooseLayout')}
          onAction={() => showAddSheet('layouts')}
        />
      )}
      <InterfaceTools editor={editor} layout={layout} onFitScreen={fitScreen} />
    </>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDialogs } from '~/contexts/DialogContext';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useBackButton } from '~/hooks/useBackButton';
import { useEditorLayout } from '~/hooks/useEditorLayout';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import { useRecord } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';
import { EditorTopBar } from '~/views/editor/EditorTopBar';

import type { StageComponent } from './CanvasStage';
import { CanvasStage } from './CanvasStage';
import { SidePanel } from './panel/SidePanel';
import { SceneSwitcherSheet } from './switcher/SceneSwitcherSheet';

/** The side panel's share of the window, and its limits in dp. */
const PANEL_FRACTION = 0.35;
const MIN_PANEL_WIDTH = 284;
const MAX_PANEL_WIDTH = 380;
/** Two columns of tools fit in this width, in dp. */
const MIN_CANVAS_WIDTH = 106;

function getPanelWidth(windowWidth: number): number {
  const preferredWidth = Math.max(MIN_PANEL_WIDTH, Math.round(windowWidth * PANEL_FRACTION));
  return Math.min(preferredWidth, MAX_PANEL_WIDTH, windowWidth - MIN_CANVAS_WIDTH);
}

function SceneTopBar(): ReactElement {
  const translate = useTranslator(sceneMessages);
  const { showDialog } = useDialogs();
  const sceneId = useEditorState((state) => state.sceneId);
  const openContainer = useEditorState((state) => state.openContainer);
  const scene = useRecord('scene', sceneId);
  const prefab = useRecord(
    'prefab',
    useEditorState((state) => state.prefabId),
  );
  const closePrefab = (): void => openContainer(sceneId);
  useBackButton(prefab !== undefined, closePrefab);
  return (
    <EditorTopBar
      title={prefab?.name ?? scene?.name ?? ''}
      subtitle={prefab && translate('editingPrefab')}
      onBack={prefab && closePrefab}
      onTitlePress={() => showDialog<void>((close) => <SceneSwitcherSheet onClose={close} />)}
    />
  );
}

/** The frame that the Scene and Interface tabs share: the top bar, a canvas, and the panel beside or over it. */
export function CanvasTab({ stage }: { stage: StageComponent }): ReactElement {
  const { layout } = useEditorLayout();
  const isLandscape = useIsLandscape();
  const panelWidth = getPanelWidth(useWindowDimensions().width);
  // The stage keeps its position in this tree in every layout, so a rotation does not remount the canvas.
  return (
    <View style={styles.fill}>
      {!isLandscape && <SceneTopBar />}
      <View style={styles.row}>
        <View style={styles.fill}>
          {isLandscape && <SceneTopBar />}
          <CanvasStage stage={stage} hasSheet={layout === 'vertical'} />
        </View>
        {layout === 'horizontal' && <SidePanel width={panelWidth} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});

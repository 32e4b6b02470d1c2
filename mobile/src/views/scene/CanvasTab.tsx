import type { ReactElement } from 'react';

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
import { SceneSwitcherSheet } from './switcher/SceneSwitcherSheet';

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
  return (
    <>
      {!isLandscape && <SceneTopBar />}
      <CanvasStage
        stage={stage}
        hasSheet={layout === 'vertical'}
        topBar={isLandscape && <SceneTopBar />}
      />
    </>
  );
}

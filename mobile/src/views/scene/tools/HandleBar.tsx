import type { HandleTarget } from '@glowsmith/engine/editor/canvasRequests';
import { getFocusCamera } from '@glowsmith/engine/editor/commands/viewCommands';
import { findHandleSet } from '@glowsmith/engine/editor/handles/findHandleSet';
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '~/atoms/IconButton';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { useCameraAnimation } from '../canvas/useCameraAnimation';
import { useSceneEditor } from '../SceneWorkspace';
import { useSettledRevision } from '../useSettledRevision';
import { ModeBar } from './ModeBar';

export function HandleBar({
  targetType,
}: {
  targetType: Exclude<HandleTarget['type'], 'tiles'>;
}): ReactElement {
  const translate = useTranslator(sceneMessages);
  const applyEdit = useApplyEdit();
  const editor = useSceneEditor();
  const pointIndex = useStore(editor.state, (state) => state.activePointIndex);
  useSettledRevision();
  const animateCamera = useCameraAnimation(editor);
  // The handles of a small collider would cover its element.
  useEffect(() => {
    const camera = getFocusCamera(editor);
    if (
      targetType === 'collider' &&
      camera.pixelsPerMeter > editor.projection.camera.pixelsPerMeter
    )
      animateCamera(camera);
  }, [animateCamera, editor, targetType]);
  const handleSet = findHandleSet(editor);
  const hasPoints = handleSet?.handles.some(({ role }) => role === 'insertion') ?? false;

  function removeActivePoint(): void {
    if (pointIndex !== null)
      applyEdit((transaction) => handleSet?.removeVertex?.(transaction, pointIndex));
    editor.state.setState({ activePointIndex: null });
  }
  return (
    <ModeBar
      hint={translate(hasPoints ? 'points' : targetType)}
      onDone={() => editor.requests.setState({ handleTarget: null })}
    >
      {hasPoints && (
        <IconButton
          icon="trash"
          accessibilityLabel={translate('removePoint')}
          isDisabled={pointIndex === null || !handleSet?.removeVertex}
          onPress={removeActivePoint}
        />
      )}
    </ModeBar>
  );
}

import { getOrientedCamera } from '@glowsmith/engine/editor/commands/viewCommands';
import { GRID_STEPS } from '@glowsmith/engine/editor/gizmos/snapping';
import type { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import type { ViewOrientation } from '@glowsmith/engine/editor/viewport/cameraMoves';
import { VIEW_ORIENTATIONS } from '@glowsmith/engine/editor/viewport/cameraMoves';
import type { ViewportCamera } from '@glowsmith/engine/editor/viewport/Projection';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { Switch } from '~/atoms/Switch';
import { ListRow } from '~/components/ListRow';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { useCameraAnimation } from '../canvas/useCameraAnimation';

const ORIENTATIONS = Object.keys(VIEW_ORIENTATIONS) as ViewOrientation[];

function getOrientation({ isOrthographic, yaw, pitch }: ViewportCamera): ViewOrientation {
  const matchesCamera = (orientation: ViewOrientation): boolean =>
    VIEW_ORIENTATIONS[orientation].yaw === yaw && VIEW_ORIENTATIONS[orientation].pitch === pitch;
  return (isOrthographic && ORIENTATIONS.find(matchesCamera)) || 'perspective';
}

export function ViewSheet({
  editor,
  onClose,
}: {
  editor: SceneEditor;
  onClose(): void;
}): ReactElement {
  const translate = useTranslator(sceneMessages);
  const animateCamera = useCameraAnimation(editor);
  const { state } = editor;
  const { camera, showsGrid, isSnapping, gridStep } = useStore(state);
  return (
    <ModalSheet title={translate('view')} onClose={onClose}>
      {editor.dimension === '3d' && (
        <>
          <AppText variant="label" color="mutedText">
            {translate('viewDirection')}
          </AppText>
          <SegmentedControl
            accessibilityLabel={translate('viewDirection')}
            options={ORIENTATIONS.map((value) => ({ value, label: translate(value) }))}
            value={getOrientation(camera)}
            onChange={(orientation) => {
              onClose();
              animateCamera(getOrientedCamera(editor, orientation));
            }}
          />
        </>
      )}
      <AppText variant="label" color="mutedText">
        {translate('gridStep')}
      </AppText>
      <SegmentedControl<number>
        accessibilityLabel={translate('gridStep')}
        options={GRID_STEPS.map((value) => ({ value, label: `${value}` }))}
        value={gridStep}
        onChange={(value) => state.setState({ gridStep: value })}
      />
      <Card isFlush>
        <ListRow
          icon="grid-3x3"
          title={translate('showGrid')}
          trailing={
            <Switch
              accessibilityLabel={translate('showGrid')}
              value={showsGrid}
              onChange={(value) => state.setState({ showsGrid: value })}
            />
          }
        />
        <ListRow
          icon="magnet"
          title={translate('snap')}
          trailing={
            <Switch
              accessibilityLabel={translate('snap')}
              value={isSnapping}
              onChange={(value) => state.setState({ isSnapping: value })}
            />
          }
        />
      </Card>
    </ModalSheet>
  );
}

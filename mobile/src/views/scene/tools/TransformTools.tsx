import { GIZMO_MODES } from '@glowsmith/engine/editor/gizmos/gizmoHandles';
import type { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import type { ReactElement } from 'react';
import { memo } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { ToolGroup } from './ToolGroup';

const MODE_ICONS = { move: 'move', rotate: 'rotate-cw', scale: 'scaling' } as const;

export const TransformTools = memo(function TransformTools({
  editor: { state },
  isVertical,
}: {
  editor: Pick<SceneEditor, 'state'>;
  isVertical?: boolean;
}): ReactElement {
  const translate = useTranslator(sceneMessages);
  const activeMode = useStore(state, ({ gizmoMode }) => gizmoMode);
  const isSnapping = useStore(state, (current) => current.isSnapping);
  return (
    <ToolGroup isVertical={isVertical}>
      {GIZMO_MODES.map((gizmoMode) => (
        <IconButton
          key={gizmoMode}
          icon={MODE_ICONS[gizmoMode]}
          accessibilityLabel={translate(gizmoMode)}
          isSelected={gizmoMode === activeMode}
          onPress={() => state.setState({ gizmoMode })}
        />
      ))}
      <IconButton
        icon="magnet"
        accessibilityLabel={translate('snap')}
        isSelected={isSnapping}
        onPress={() => state.setState({ isSnapping: !isSnapping })}
      />
    </ToolGroup>
  );
});

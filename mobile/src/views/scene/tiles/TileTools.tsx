import { TILE_TOOLS } from '@glowsmith/engine/editor/editorState';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { useSceneEditor } from '../SceneWorkspace';
import { ToolGroup } from '../tools/ToolGroup';

const TOOL_ICONS = {
  brush: 'paintbrush',
  rectangle: 'square',
  fill: 'paint-bucket',
  erase: 'eraser',
  pick: 'pipette',
} as const;

export function TileTools({ isVertical }: { isVertical: boolean }): ReactElement {
  const translate = useTranslator(sceneMessages);
  const { state } = useSceneEditor();
  const activeTool = useStore(state, ({ tileTool }) => tileTool);
  return (
    <ToolGroup isVertical={isVertical}>
      {TILE_TOOLS.map((tileTool) => (
        <IconButton
          key={tileTool}
          icon={TOOL_ICONS[tileTool]}
          accessibilityLabel={translate(tileTool)}
          isSelected={tileTool === activeTool}
          onPress={() => state.setState({ tileTool })}
        />
      ))}
    </ToolGroup>
  );
}

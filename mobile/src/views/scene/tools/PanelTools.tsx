import type { ReactElement } from 'react';
import { memo } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { useEditorLayout } from '~/hooks/useEditorLayout';
import { useTranslator } from '~/hooks/useTranslator';
import { useIsCompactWidth } from '~/hooks/useWindowClass';
import { sceneMessages } from '~/locales/scene';

import { useSceneWorkspace, useWorkspaceState } from '../SceneWorkspace';
import { ToolGroup } from './ToolGroup';

export const PanelTools = memo(function PanelTools({
  isVertical,
}: {
  isVertical: boolean;
}): ReactElement {
  const translate = useTranslator(sceneMessages);
  const { state } = useSceneWorkspace();
  const { layout, toggleLayout } = useEditorLayout();
  const isCollapsible = useIsCompactWidth() || layout === 'vertical';
  const showsHierarchy = useWorkspaceState(
    ({ panelTab, chosenDetent }) =>
      panelTab === 'hierarchy' && (!isCollapsible || chosenDetent !== 'collapsed'),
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
});

import type { InterfaceEditor } from '@glowsmith/engine/ui/editor/InterfaceEditor';
import { DEVICE_KEYS, getPreviewDevice } from '@glowsmith/engine/ui/editor/previewDevices';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '~/atoms/IconButton';
import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { interfaceMessages } from '~/locales/interface';
import type { StageLayout } from '~/views/scene/CanvasStage';
import { useSceneWorkspace } from '~/views/scene/SceneWorkspace';
import { PanelTools } from '~/views/scene/tools/PanelTools';
import { ToolGroup } from '~/views/scene/tools/ToolGroup';
import { ToolLayer, toolStyles } from '~/views/scene/tools/ToolLayer';

import { useAddWidgetSheet } from './add/AddWidgetSheet';
import { HiddenWidgetChips } from './HiddenWidgetChips';

interface InterfaceToolsProps {
  editor: InterfaceEditor;
  layout: StageLayout;
  onFitScreen(): void;
}

export function InterfaceTools({ editor, layout, onFitScreen }: InterfaceToolsProps): ReactElement {
  const translate = useTranslator(interfaceMessages);
  const { showActionMenu } = useDialogs();
  const workspace = useSceneWorkspace();
  const showAddSheet = useAddWidgetSheet();
  const { isNarrow, isLow } = layout;
  const { state } = editor;
  const { deviceKey, isSnapping, picksAnchors } = useStore(state);

  function showDeviceMenu(): void {
    const deviceActions = DEVICE_KEYS.map((key) => {
      const { width, height } = getPreviewDevice(key, editor.orientation);
      return {
        label: translate(key),
        subtitle: `\u2066${width} × ${height}\u2069`,
        icon: key === 'tablet' ? ('tablet' as const) : ('smartphone' as const),
        isSelected: key === deviceKey,
        onPress: () => state.setState({ deviceKey: key }),
      };
    });
    showActionMenu({
      title: translate('screenSize'),
      actions: [
        ...deviceActions,
        { label: translate('fitScreen'), icon: 'scan', onPress: onFitScreen },
      ],
    });
  }
  function showTheme(): void {
    editor.selection.setIds([]);
    workspace.state.setState({ panelTab: 'inspector', chosenDetent: 'half' });
  }
  return (
    <ToolLayer layout={layout}>
      <View style={[toolStyles.row, toolStyles.topRow]}>
        <ToolGroup isVertical={isNarrow}>
          <IconButton icon="palette" accessibilityLabel={translate('theme')} onPress={showTheme} />
          <IconButton
            icon="tablet-smartphone"
            accessibilityLabel={translate('screenSize')}
            onPress={showDeviceMenu}
          />
          <IconButton
            icon="rotate-cw-square"
            accessibilityLabel={translate('rotateScreen')}
            onPress={() =>
              state.setState({
                orientation: editor.orientation === 'portrait' ? 'landscape' : 'portrait',
              })
            }
          />
          <IconButton
            icon="magnet"
            accessibilityLabel={translate('snap')}
            isSelected={isSnapping}
            onPress={() => state.setState({ isSnapping: !isSnapping })}
          />
          <IconButton
            icon="anchor"
            accessibilityLabel={translate('pickAnchors')}
            isSelected={picksAnchors}
            onPress={() => state.setState({ picksAnchors: !picksAnchors })}
          />
        </ToolGroup>
        <PanelTools isVertical={isNarrow} />
      </View>
      {!isLow && (
        <View style={[toolStyles.row, styles.bottomRow]}>
          <HiddenWidgetChips editor={editor} />
          <IconButton
            icon="plus"
            variant="outline"
            accessibilityLabel={translate('addWidget')}
            onPress={() => showAddSheet('widgets')}
            style={toolStyles.addButton}
          />
        </View>
      )}
    </ToolLayer>
  );
}

const styles = StyleSheet.create({ bottomRow: { gap: 8 } });

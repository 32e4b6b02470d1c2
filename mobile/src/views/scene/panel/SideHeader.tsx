import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { useSceneWorkspace, useWorkspaceState } from '../SceneWorkspace';
import { TilePaletteHeader } from '../tiles/TilePaletteHeader';
import { usePaintedTilemapId } from './PanelContent';
import { SelectionHeader } from './SelectionHeader';

const PANEL_TABS = ['hierarchy', 'inspector'] as const;
const MIN_WIDE_WIDTH = 340;

interface SideHeaderProps {
  width: number;
  /** Adds the button that collapses the panel. */
  onCollapse?(): void;
}

/** The panel's header in the horizontal layout. */
export function SideHeader({ width, onCollapse }: SideHeaderProps): ReactElement {
  const translate = useTranslator(sceneMessages);
  const { state } = useSceneWorkspace();
  const panelTab = useWorkspaceState((current) => current.panelTab);
  const tilemapId = usePaintedTilemapId();
  return (
    <>
      <View style={[styles.row, onCollapse && styles.collapsibleRow]}>
        {onCollapse && (
          <IconButton
            icon="chevron-right"
            accessibilityLabel={translate('collapsePanel')}
            onPress={onCollapse}
          />
        )}
        <SegmentedControl
          accessibilityLabel={translate('panel')}
          options={PANEL_TABS.map((value) => ({ value, label: translate(value) }))}
          value={panelTab}
          onChange={(value) => state.setState({ panelTab: value })}
          style={styles.tabs}
        />
      </View>
      {panelTab === 'inspector' &&
        (tilemapId ? (
          <TilePaletteHeader elementId={tilemapId} />
        ) : (
          <SelectionHeader isWide={width >= MIN_WIDE_WIDTH} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 12, paddingTop: 8, paddingBottom: 6 },
  collapsibleRow: { paddingStart: 0 },
  tabs: { flex: 1 },
});

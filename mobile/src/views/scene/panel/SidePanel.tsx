import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';
import { createThemedStyles } from '~/theme/ThemeContext';

import { useSceneWorkspace, useWorkspaceState } from '../SceneWorkspace';
import { TilePaletteHeader } from '../tiles/TilePaletteHeader';
import { PanelContent, usePaintedTilemapId } from './PanelContent';
import { SelectionHeader } from './SelectionHeader';

const PANEL_TABS = ['hierarchy', 'inspector'] as const;
const MIN_WIDE_WIDTH = 340;

export function SidePanel({ width }: { width: number }): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(sceneMessages);
  const { state } = useSceneWorkspace();
  const panelTab = useWorkspaceState((current) => current.panelTab);
  const tilemapId = usePaintedTilemapId();
  return (
    <View style={[styles.panel, { width }]}>
      <SegmentedControl
        accessibilityLabel={translate('panel')}
        options={PANEL_TABS.map((value) => ({ value, label: translate(value) }))}
        value={panelTab}
        onChange={(value) => state.setState({ panelTab: value })}
        style={styles.tabs}
      />
      {panelTab === 'inspector' &&
        (tilemapId ? (
          <TilePaletteHeader elementId={tilemapId} />
        ) : (
          <SelectionHeader isWide={width >= MIN_WIDE_WIDTH} />
        ))}
      <PanelContent />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { borderStartWidth: 1, borderColor: colors.border, backgroundColor: colors.sheet },
  tabs: { marginHorizontal: 12, marginTop: 8, marginBottom: 6 },
}));

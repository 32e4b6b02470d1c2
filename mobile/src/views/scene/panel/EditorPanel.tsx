import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { PanelSheet } from '~/components/overlays/PanelSheet';
import type { SheetDetent, SheetHeights } from '~/components/overlays/sheetDetents';
import { useBackButton } from '~/hooks/useBackButton';
import { useTranslator } from '~/hooks/useTranslator';
import { useIsCompactWidth } from '~/hooks/useWindowClass';
import { sceneMessages } from '~/locales/scene';

import { useSceneWorkspace, useWorkspaceState } from '../SceneWorkspace';
import { PanelContent } from './PanelContent';
import { SheetHeader } from './SheetHeader';
import { SideHeader } from './SideHeader';

/** The side panel's share of the window, and its limits in dp. */
const PANEL_FRACTION = 0.35;
const MIN_PANEL_WIDTH = 284;
const MAX_PANEL_WIDTH = 380;
const COLLAPSED_PANEL_WIDTH = 49;
/** Two columns of tools fit in this width, in dp. */
const MIN_CANVAS_WIDTH = 106;

function getPanelWidth(windowWidth: number): number {
  const preferredWidth = Math.max(MIN_PANEL_WIDTH, Math.round(windowWidth * PANEL_FRACTION));
  return Math.min(preferredWidth, MAX_PANEL_WIDTH, windowWidth - MIN_CANVAS_WIDTH);
}

interface EditorPanelProps {
  isSheet: boolean;
  heights: SheetHeights;
  detent: SheetDetent;
}

/**
 * The inspector and the hierarchy, as a sheet or as a side panel. Its content stays mounted when the
 * layout changes, and so keeps its scroll position, its collapsed cards and its drafts.
 */
export const EditorPanel = memo(function EditorPanel({
  isSheet,
  heights,
  detent,
}: EditorPanelProps): ReactElement {
  const translate = useTranslator(sceneMessages);
  const { state } = useSceneWorkspace();
  const openWidth = getPanelWidth(useWindowDimensions().width);
  const isCollapsible = useIsCompactWidth() && !isSheet;
  // An open side panel leaves a narrow window little canvas, so a selection alone does not open it.
  const isRequested = useWorkspaceState(({ chosenDetent, panelTab }) =>
    chosenDetent ? chosenDetent !== 'collapsed' : panelTab === 'hierarchy',
  );
  const isCollapsed = isCollapsible && !isRequested;
  const setDetent = (chosenDetent: SheetDetent): void => state.setState({ chosenDetent });
  const collapsePanel = (): void => setDetent('collapsed');
  useBackButton(isSheet && detent === 'full', () => setDetent('half'));
  useBackButton(isCollapsible && isRequested, collapsePanel);

  function renderHeader(): ReactElement {
    if (isSheet) return <SheetHeader detent={detent} />;
    if (!isCollapsed)
      return (
        <SideHeader width={openWidth} onCollapse={isCollapsible ? collapsePanel : undefined} />
      );
    return (
      <IconButton
        icon="sliders-horizontal"
        color="accent"
        accessibilityLabel={translate('inspector')}
        onPress={() => state.setState({ panelTab: 'inspector', chosenDetent: 'half' })}
        style={styles.openButton}
      />
    );
  }

  const sideWidth = isCollapsed ? COLLAPSED_PANEL_WIDTH : openWidth;
  return (
    <PanelSheet
      heights={heights}
      detent={detent}
      onDetentChange={setDetent}
      dockedWidth={isSheet ? undefined : sideWidth}
      header={renderHeader()}
    >
      {!isCollapsed && <PanelContent />}
    </PanelSheet>
  );
});

const styles = StyleSheet.create({ openButton: { alignSelf: 'center', marginTop: 12 } });

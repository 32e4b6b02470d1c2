import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import type { ReactElement, ReactNode } from 'react';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '~/atoms/Button';
import { Screen } from '~/components/Screen';
import { useToast } from '~/contexts/ToastContext';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { toolsMessages } from '~/locales/tools';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ToolActions } from './ToolActions';
import type { WorkspaceProps } from './ToolScreen';

interface ToolFrameProps<Document> extends WorkspaceProps<Document> {
  /** The canvas or preview. It fills the space beside the panel. */
  stage: ReactNode;
  /** The stage's height relative to the panel's, in portrait. */
  stageRatio: number;
  /** The panel's controls, which scroll. */
  children: ReactNode;
}

/** The layout that the tools share: a header, a stage, and a panel below it or at its side. */
export function ToolFrame<Document>({
  session,
  directory,
  stage,
  stageRatio,
  children,
}: ToolFrameProps<Document>): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(toolsMessages);
  const isLandscape = useIsLandscape();
  const { showError } = useToast();
  const { assetId, hasChanges } = useStore(session.state);
  const asset = useProjectSelector((reader) => reader.findRecord('asset', assetId));
  const status = translate(hasChanges ? 'draft' : asset ? 'saved' : 'notSaved');

  useEffect(() => {
    session.events.on('draftError', showError);
    return () => void session.events.off('draftError', showError);
  }, [session, showError]);

  return (
    <Screen
      title={translate(session.tool.key)}
      subtitle={asset ? `${getAssetName(asset)} · ${status}` : status}
      isScrollable={false}
      actions={<ToolActions session={session} directory={directory} />}
    >
      <View style={[styles.body, isLandscape && styles.row]}>
        <View style={[styles.stage, { flex: isLandscape ? 1 : stageRatio }]}>{stage}</View>
        <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
          <ScrollView contentContainerStyle={styles.panelContent}>
            {children}
            {hasChanges && (
              <Button
                variant="text"
                icon="rotate-ccw"
                label={translate(asset ? 'discardChanges' : 'startOver')}
                onPress={() => session.discardChanges()}
              />
            )}
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { overflow: 'hidden' },
  panel: { overflow: 'hidden', borderColor: colors.border, backgroundColor: colors.sheet },
  bottomPanel: { flex: 1, borderTopWidth: 1 },
  sidePanel: { width: 368, maxWidth: '55%', borderStartWidth: 1, borderTopWidth: 1 },
  panelContent: { gap: 10, padding: 12 },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { playMessages } from '~/locales/play';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { LogList } from './LogList';
import { usePlayTest, usePlayTestState } from './PlayTestContext';
import { VariableList } from './VariableList';

export type DebugTab = 'log' | 'variables';

const DEBUG_TABS: DebugTab[] = ['log', 'variables'];

/** The log and the live variables. The game keeps running and takes touches beside it. */
export function DebugPanel({
  tab,
  onTabChange,
}: {
  tab: DebugTab;
  onTabChange(tab: DebugTab | null): void;
}): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(playMessages);
  const translateCommon = useTranslator(commonMessages);
  const playTest = usePlayTest();
  const hasLogRows = usePlayTestState(({ logRows }) => logRows.length > 0);
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
      <View style={styles.header}>
        <SegmentedControl<DebugTab>
          accessibilityLabel={translate('tools')}
          options={DEBUG_TABS.map((value) => ({ value, label: translate(value) }))}
          value={tab}
          onChange={onTabChange}
          style={styles.tabs}
        />
        {tab === 'log' && hasLogRows && (
          <IconButton
            icon="eraser"
            color="mutedText"
            accessibilityLabel={translate('clearLog')}
            onPress={() => playTest.clearLog()}
          />
        )}
        <IconButton
          icon="x"
          color="mutedText"
          accessibilityLabel={translateCommon('close')}
          onPress={() => onTabChange(null)}
        />
      </View>
      {tab === 'log' ? <LogList /> : <VariableList />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  panel: {
    margin: 8,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sheet,
    boxShadow: elevation,
  },
  bottomPanel: { height: '40%' },
  sidePanel: { width: '34%', minWidth: 260 },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingEnd: 2 },
  tabs: { flex: 1 },
}));

import type { DiffLine } from '@glowsmith/engine/git/diff/createFileDiff';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { createThemedStyles } from '~/theme/ThemeContext';

const MARKERS = {
  added: { symbol: '+', color: 'success' },
  removed: { symbol: '−', color: 'error' },
  unchanged: { symbol: '', color: 'mutedText' },
  gap: { symbol: '⋯', color: 'mutedText' },
} as const;

/** A unified diff that fills its parent and scrolls. */
export function DiffLines({ lines }: { lines: DiffLine[] }): ReactElement {
  const styles = useStyles();
  function renderLine({ item: { kind, text, lineNumber } }: { item: DiffLine }): ReactElement {
    return (
      <View style={[styles.line, styles[kind]]}>
        <AppText
          variant="mono"
          color="mutedText"
          align="end"
          style={[styles.text, styles.lineNumber]}
        >
          {lineNumber}
        </AppText>
        <AppText
          variant="mono"
          color={MARKERS[kind].color}
          align="center"
          style={[styles.text, styles.marker]}
        >
          {MARKERS[kind].symbol}
        </AppText>
        <AppText variant="mono" style={[styles.text, styles.source]}>
          {text}
        </AppText>
      </View>
    );
  }
  return (
    <DirectionView direction="ltr" style={styles.list}>
      <FlashList data={lines} renderItem={renderLine} />
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1, paddingVertical: 6, backgroundColor: colors.field },
  line: { flexDirection: 'row', paddingEnd: 12 },
  added: { backgroundColor: `${colors.success}22` },
  removed: { backgroundColor: `${colors.error}22` },
  unchanged: {},
  gap: { marginVertical: 4, backgroundColor: colors.card },
  text: { fontSize: 12.5, lineHeight: 21 },
  lineNumber: { minWidth: 38 },
  marker: { width: 24 },
  source: { flex: 1 },
}));

import type { PrintedScript } from '@glowsmith/engine/compiler/blocks/printer/printBlocks';
import { getFileName } from '@glowsmith/engine/files/paths';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { Icon } from '~/atoms/Icon';
import { getSyntaxColors } from '~/theme/syntaxColors';
import { createThemedStyles, useTheme } from '~/theme/ThemeContext';

import { highlightLine } from './highlightLine';

/** In dp for each leading space, half of a character, so that more code fits a phone. */
const SPACE_WIDTH = 3.5;

type ListingRow = { fileName: string } | { lineNumber: number; line: string };

/** Read-only, highlighted source. A long line wraps below its own indentation. */
export function SourceListing({ scripts }: { scripts: readonly PrintedScript[] }): ReactElement {
  const styles = useStyles();
  const syntaxColors = getSyntaxColors(useTheme());
  const rows = scripts.flatMap(({ path, source }): ListingRow[] => [
    { fileName: getFileName(path) },
    ...source
      .trimEnd()
      .split('\n')
      .map((line, index) => ({ lineNumber: index + 1, line })),
  ]);

  function renderRow(row: ListingRow): ReactElement {
    if ('fileName' in row) {
      return (
        <View style={styles.fileName}>
          <Icon name="file-code" size={16} color="accent" />
          <AppText variant="label">{row.fileName}</AppText>
        </View>
      );
    }
    const code = row.line.trimStart();
    return (
      <View style={styles.line}>
        <AppText aria-hidden variant="mono" color="mutedText" style={styles.lineNumber}>
          {row.lineNumber}
        </AppText>
        <AppText
          variant="mono"
          style={[styles.code, { paddingLeft: (row.line.length - code.length) * SPACE_WIDTH }]}
        >
          {highlightLine(code).map(({ kind, text }, index) =>
            kind === 'plain' ? (
              text
            ) : (
              <Text key={index} style={{ color: syntaxColors[kind] }}>
                {text}
              </Text>
            ),
          )}
        </AppText>
      </View>
    );
  }

  return (
    <DirectionView direction="ltr" style={styles.listing}>
      <FlashList
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        getItemType={(row) => ('fileName' in row ? 'file' : 'line')}
        contentContainerStyle={styles.content}
      />
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  listing: { flex: 1 },
  content: { paddingBottom: 16 },
  fileName: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 12,
    marginBottom: 6,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  line: { flexDirection: 'row', gap: 10, paddingRight: 8 },
  lineNumber: { minWidth: 30, fontSize: 11, textAlign: 'right' },
  code: { flex: 1, fontVariant: ['no-contextual'], fontSize: 12, textAlign: 'left' },
}));

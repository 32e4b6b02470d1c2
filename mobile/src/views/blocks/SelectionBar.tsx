import type { BlockRow, StatementRow } from '@glowsmith/engine/blocks/blockRows';
import { findAdjacentGap } from '@glowsmith/engine/blocks/dropGaps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { commonMessages } from '~/locales/common';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import type { BlockCommands } from './useBlockCommands';
import { isDefinitionRow } from './useBlockCommands';

interface SelectionBarProps {
  rows: readonly BlockRow[];
  row: StatementRow;
  commands: BlockCommands;
  onOpenMenu(): void;
}

/** The common actions on the selected block. The arrows also move it into and out of other blocks. */
export function SelectionBar({ rows, row, commands, onOpenMenu }: SelectionBarProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(blockEditorMessages);
  const translateCommon = useTranslator(commonMessages);
  const [gapAbove, gapBelow] = [
    findAdjacentGap(rows, row, 'up'),
    findAdjacentGap(rows, row, 'down'),
  ];
  const isDefinition = isDefinitionRow(row);
  return (
    <View role="toolbar" style={styles.bar}>
      <IconButton
        icon="arrow-up"
        accessibilityLabel={translate('moveUp')}
        isDisabled={!gapAbove}
        onPress={() => gapAbove && commands.moveBlock(row, gapAbove.position)}
      />
      <IconButton
        icon="arrow-down"
        accessibilityLabel={translate('moveDown')}
        isDisabled={!gapBelow}
        onPress={() => gapBelow && commands.moveBlock(row, gapBelow.position)}
      />
      <IconButton
        icon="copy-plus"
        accessibilityLabel={translateCommon('duplicate')}
        isDisabled={isDefinition}
        onPress={() => commands.duplicateBlock(row)}
      />
      <IconButton
        icon="trash"
        color="error"
        accessibilityLabel={translateCommon('delete')}
        onPress={() => commands.deleteBlock(row)}
      />
      <IconButton
        icon="ellipsis"
        accessibilityLabel={translateCommon('moreActions')}
        onPress={onOpenMenu}
      />
      <IconButton
        icon="x"
        color="mutedText"
        accessibilityLabel={translate('deselect')}
        onPress={() => commands.selectBlock(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    margin: 8,
    marginBottom: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));

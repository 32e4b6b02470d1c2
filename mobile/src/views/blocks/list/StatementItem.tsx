import type { StatementRow } from '@glowsmith/engine/blocks/blockRows';
import { describeBlock } from '@glowsmith/engine/blocks/blockSentence';
import { listBlocks } from '@glowsmith/engine/blocks/blockTree';
import type { ResolvedSlot } from '@glowsmith/engine/blocks/expressions/expressionDraft';
import { describeProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';
import type { Problem } from '@glowsmith/engine/compiler/diagnostics/DiagnosticList';
import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useLanguage } from '~/contexts/SettingsContext';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { BLOCK_COLORS, MIN_TOUCH_SIZE } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { DISABLED_COLOR, PILL_COLORS } from '../blockAppearance';
import { BlockFace } from '../sentence/BlockFace';
import { useBlockTexts } from '../useBlockTexts';

const HOLD_DELAY_MILLISECONDS = 350;

export interface StatementHandlers {
  onPress(row: StatementRow): void;
  onSlotPress(row: StatementRow, slot: ResolvedSlot): void;
  onExpand(row: StatementRow): void;
  onHold(row: StatementRow, pageY: number): void;
  onRelease(): void;
}

interface StatementItemProps extends StatementHandlers {
  row: StatementRow;
  isSelected: boolean;
  problemsByBlockId: ReadonlyMap<string, Problem>;
}

export const StatementItem = memo(function StatementItem({
  row,
  isSelected,
  problemsByBlockId,
  ...handlers
}: StatementItemProps): ReactElement {
  const styles = useStyles();
  const texts = useBlockTexts();
  const language = useLanguage();
  const translate = useTranslator(blockEditorMessages);
  const { block, scope } = row;
  // A collapsed block also shows the problems of its children.
  const shownBlocks =
    problemsByBlockId.size === 0
      ? []
      : listBlocks(block.isCollapsed ? block : { ...block, children: [] });
  const problem = shownBlocks.map(({ id }) => problemsByBlockId.get(id)).find(Boolean);
  const holdProps = {
    delayLongPress: HOLD_DELAY_MILLISECONDS,
    onLongPress: ({ nativeEvent }: { nativeEvent: { pageY: number } }) =>
      handlers.onHold(row, nativeEvent.pageY),
    onPressOut: handlers.onRelease,
  };

  return (
    <BlockFace
      scope={scope}
      block={block}
      interaction={{ holdProps, onSlotPress: (slot) => handlers.onSlotPress(row, slot) }}
      style={[
        row.ancestors.length === 0 && styles.root,
        row.isContainer && !block.isCollapsed && styles.openContainer,
        row.isDisabled && styles.disabled,
        problem?.severity === 'error' && styles.failing,
        isSelected && styles.selected,
      ]}
      background={
        <Touchable
          {...holdProps}
          accessibilityLabel={describeBlock(texts, scope, block)}
          aria-selected={isSelected}
          onPress={() => handlers.onPress(row)}
          style={StyleSheet.absoluteFill}
        />
      }
      trailing={
        block.isCollapsed && (
          <Touchable
            accessibilityLabel={translate('expand')}
            onPress={() => handlers.onExpand(row)}
            style={styles.expander}
          >
            <AppText variant="label" style={styles.darkText}>
              {block.children.length}
            </AppText>
            <Icon name="chevrons-up-down" size={16} tint={BLOCK_COLORS.text} />
          </Touchable>
        )
      }
      footer={
        <>
          {!!block.comment && (
            <View style={[styles.note, styles.comment]}>
              <Icon name="message-square" size={14} tint={BLOCK_COLORS.text} />
              <AppText variant="caption" style={[styles.noteText, styles.darkText]}>
                {block.comment}
              </AppText>
            </View>
          )}
          {problem && (
            <View style={[styles.note, styles.problem]}>
              <Icon
                name={problem.severity === 'error' ? 'circle-x' : 'triangle-exclamation-point'}
                size={14}
                color={problem.severity}
              />
              <AppText variant="caption" style={styles.noteText}>
                {describeProblem(problem, language)}
              </AppText>
            </View>
          )}
        </>
      }
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  root: { borderTopStartRadius: 18, paddingTop: 4, paddingBottom: 4 },
  openContainer: { borderBottomStartRadius: 0 },
  disabled: { backgroundColor: DISABLED_COLOR },
  failing: { boxShadow: `inset 0 0 0 2px ${PILL_COLORS.errorFill}` },
  selected: { boxShadow: `inset 0 0 0 2.5px ${colors.text}, inset 0 0 0 4px ${colors.background}` },
  expander: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    marginStart: 'auto',
  },
  darkText: { color: BLOCK_COLORS.text },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 7,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 7,
    pointerEvents: 'none',
  },
  comment: { backgroundColor: '#FFFFFF73' },
  problem: { backgroundColor: colors.errorFill },
  noteText: { flex: 1 },
}));

import type { BlockRow, StatementRow } from '@glowsmith/engine/blocks/blockRows';
import { isRowInGroup } from '@glowsmith/engine/blocks/blockRows';
import type { BlockPosition } from '@glowsmith/engine/blocks/edits/blockEdits';
import type { Problem } from '@glowsmith/engine/compiler/diagnostics/DiagnosticList';
import type { FlashListRef } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompileProblems } from '~/hooks/useCompileProblems';
import { useStableCallback } from '~/hooks/useStableCallback';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';

import { AddBlockButton } from './AddBlockButton';
import { DragOverlay } from './DragOverlay';
import { HeldCell } from './HeldCell';
import { LIST_PADDING, RowFrame } from './RowFrame';
import type { StatementHandlers } from './StatementItem';
import { StatementItem } from './StatementItem';
import { useBlockDrag } from './useBlockDrag';

interface BlockListProps extends Pick<StatementHandlers, 'onPress' | 'onSlotPress' | 'onExpand'> {
  rows: readonly BlockRow[];
  selectedRow: StatementRow | undefined;
  footer?: ReactElement;
  onAdd(position: BlockPosition): void;
  onDrop(row: StatementRow, position: BlockPosition): void;
  /** Called when a long press ends without a drag. */
  onOpenMenu(row: StatementRow): void;
}

function indexProblems(problems: readonly Problem[]): Map<string, Problem> {
  return new Map(
    problems.flatMap((problem) =>
      'blockId' in problem.location ? [[problem.location.blockId, problem]] : [],
    ),
  );
}

/** The virtualized column of blocks. */
export function BlockList({
  rows,
  selectedRow,
  footer,
  onAdd,
  onDrop,
  onOpenMenu,
  onPress,
  onSlotPress,
  onExpand,
}: BlockListProps): ReactElement {
  const translate = useTranslator(blockEditorMessages);
  const problems = useCompileProblems();
  const problemsByBlockId = useMemo(() => indexProblems(problems), [problems]);
  const listRef = useRef<FlashListRef<BlockRow>>(null);
  const frameRef = useRef<View>(null);
  const {
    heldItem: heldRow,
    holdItem,
    releaseItem,
    frameProps,
    dragStore,
  } = useBlockDrag({ rows, listRef, frameRef, onDrop, onRelease: onOpenMenu });
  const handlers: StatementHandlers = {
    onPress: useStableCallback(onPress),
    onSlotPress: useStableCallback(onSlotPress),
    onExpand: useStableCallback(onExpand),
    onHold: useStableCallback(holdItem),
    onRelease: useStableCallback(releaseItem),
  };

  const selectedIndex = selectedRow ? rows.indexOf(selectedRow) : -1;
  function revealSelectedRow(): void {
    const list = listRef.current;
    const layout = selectedIndex < 0 ? undefined : list?.getLayout(selectedIndex);
    if (!list || !layout) return;
    const top = list.getFirstItemOffset() + layout.y - list.getAbsoluteLastScrollOffset();
    if (top < 0 || top + layout.height > list.getWindowSize().height)
      void list.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }
  const revealAfterSelection = useEffectEvent(revealSelectedRow);
  useEffect(() => revealAfterSelection(), [selectedIndex]);

  function renderRow(row: BlockRow): ReactElement {
    const isDragged = !!heldRow && isRowInGroup(row, heldRow);
    return (
      <RowFrame row={row} isDragged={isDragged}>
        {row.kind === 'block' && (
          <StatementItem
            row={row}
            isSelected={row === selectedRow}
            problemsByBlockId={problemsByBlockId}
            {...handlers}
          />
        )}
        {row.kind === 'add' && (
          <AddBlockButton label={translate('addBlock')} onPress={() => onAdd(row.position)} />
        )}
      </RowFrame>
    );
  }

  return (
    <View
      ref={frameRef}
      collapsable={false}
      style={styles.frame}
      onLayout={() => requestAnimationFrame(revealSelectedRow)}
      {...frameProps}
    >
      <FlashList
        ref={listRef}
        testID="block-list"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <HeldCell row={item} heldRow={heldRow} renderRow={renderRow} />}
        scrollEnabled={!heldRow}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={revealSelectedRow}
        contentContainerStyle={styles.content}
        ListFooterComponent={footer}
      />
      <DragOverlay dragStore={dragStore} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: LIST_PADDING, paddingBottom: 24 },
});

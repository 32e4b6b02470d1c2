import type { BlockRow, StatementRow } from '@glowsmith/engine/blocks/blockRows';
import type { DropGap } from '@glowsmith/engine/blocks/dropGaps';
import { listDropGaps } from '@glowsmith/engine/blocks/dropGaps';
import type { BlockPosition } from '@glowsmith/engine/blocks/edits/blockEdits';
import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { useState } from 'react';
import type { View } from 'react-native';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

import { useServices } from '~/contexts/ServicesContext';
import type { DragPoint, ListDrag } from '~/hooks/useListDrag';
import { useListDrag } from '~/hooks/useListDrag';

export interface BlockDrag {
  row: StatementRow;
  gaps: readonly DropGap[];
  gap: DropGap;
  /** Distances from the top of the list's frame, in dp. */
  pointerY: number;
  gapY: number;
}

interface BlockDragOptions {
  rows: readonly BlockRow[];
  listRef: RefObject<FlashListRef<BlockRow> | null>;
  frameRef: RefObject<View | null>;
  onDrop(row: StatementRow, position: BlockPosition): void;
  onRelease(row: StatementRow): void;
}

/** Drags a block to the gap nearest the finger. A custom block's definition stays where it is. */
export function useBlockDrag({
  rows,
  listRef,
  frameRef,
  onDrop,
  onRelease,
}: BlockDragOptions): ListDrag<StatementRow> & { dragStore: StoreApi<BlockDrag | null> } {
  const { haptics } = useServices();
  const [dragStore] = useState(() => createStore<BlockDrag | null>(() => null));

  function getGapOffset({ rowIndex }: DropGap): number {
    const list = listRef.current;
    const layout = list?.getLayout(Math.min(rowIndex, rows.length - 1));
    return list && layout
      ? list.getFirstItemOffset() + layout.y + (rowIndex === rows.length ? layout.height : 0)
      : 0;
  }

  function computeDrag(row: StatementRow, { pointerY, scrollOffset }: DragPoint): BlockDrag {
    const gaps = dragStore.getState()?.gaps ?? listDropGaps(rows, row);
    const getDistance = (gap: DropGap) => Math.abs(getGapOffset(gap) - scrollOffset - pointerY);
    const gap = gaps.reduce((nearest, candidate) =>
      getDistance(candidate) < getDistance(nearest) ? candidate : nearest,
    );
    return { row, gaps, gap, pointerY, gapY: getGapOffset(gap) - scrollOffset };
  }

  const listDrag = useListDrag<StatementRow>({
    listRef,
    frameRef,
    onRelease,
    onMove(row, point) {
      const drag = point && computeDrag(row, point);
      if (drag && drag.gap !== dragStore.getState()?.gap) haptics.play('selection');
      dragStore.setState(drag, true);
    },
    onDrop: (row, point) => onDrop(row, computeDrag(row, point).gap.position),
  });
  return { ...listDrag, dragStore };
}

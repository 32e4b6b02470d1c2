import type { DropTarget, HierarchyRow } from '@glowsmith/engine/editor/hierarchy/hierarchyRows';
import { findDropTarget } from '@glowsmith/engine/editor/hierarchy/hierarchyRows';
import { moveElementsInSteps } from '@glowsmith/engine/project/edits/hierarchyEdits';
import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { useState } from 'react';
import type { View } from 'react-native';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

import { useCurrentProject } from '~/contexts/ProjectContext';
import { useApplyEditInSlices } from '~/hooks/useApplyEdit';
import type { DragPoint, ListDrag } from '~/hooks/useListDrag';
import { useListDrag } from '~/hooks/useListDrag';

import { ROW_HEIGHT } from './rowMetrics';

export interface RowDragState {
  elementId: string;
  /** Distances from the top of the list's frame, in dp. */
  pointerY: number;
  targetY: number;
  target: DropTarget;
}

/** A store, so that a move of the finger renders the indicator and not the list. */
export type RowDragStore = StoreApi<RowDragState | null>;

interface RowDragOptions {
  rows: readonly HierarchyRow[];
  listRef: RefObject<FlashListRef<HierarchyRow> | null>;
  frameRef: RefObject<View | null>;
  /** Called when a long press ends without a drag. */
  onRelease(): void;
}

/** Drags the selection to another tree position after a long press on a row. */
export function useRowDrag({
  rows,
  ...listOptions
}: RowDragOptions): ListDrag<string> & { dragStore: RowDragStore } {
  const { session, editorStore } = useCurrentProject();
  const applyEditInSlices = useApplyEditInSlices();
  const [dragStore] = useState(() => createStore<RowDragState | null>(() => null));

  function computeDrag(elementId: string, { pointerY, scrollOffset }: DragPoint): RowDragState {
    const target = findDropTarget(session.store, rows, (pointerY + scrollOffset) / ROW_HEIGHT);
    return { elementId, pointerY, target, targetY: target.rowIndex * ROW_HEIGHT - scrollOffset };
  }
  const listDrag = useListDrag<string>({
    ...listOptions,
    onMove: (elementId, point) => dragStore.setState(point && computeDrag(elementId, point), true),
    onDrop(elementId, point) {
      const { position } = computeDrag(elementId, point).target;
      const { selectedElementIds } = editorStore.getState();
      // A drop on a dragged row cancels the drag.
      if (!selectedElementIds.includes(position.parentId ?? ''))
        void applyEditInSlices((transaction) =>
          moveElementsInSteps(transaction, selectedElementIds, position),
        );
    },
  });
  return { ...listDrag, dragStore };
}

import type { DropTarget, HierarchyRow } from '@glowsmith/engine/editor/hierarchy/hierarchyRows';
import { findDropTarget } from '@glowsmith/engine/editor/hierarchy/hierarchyRows';
import { DRAG_THRESHOLD } from '@glowsmith/engine/editor/input/PointerController';
import { moveElements } from '@glowsmith/engine/project/edits/hierarchyEdits';
import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View, ViewProps } from 'react-native';

import { useCurrentProject } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';

import { ROW_HEIGHT } from './rowMetrics';

/** In dp. Within this distance of the list's top or bottom, a drag scrolls it by up to `MAX_SCROLL_STEP` a frame. */
const SCROLL_ZONE = 44;
const MAX_SCROLL_STEP = 14;

export interface RowDragState {
  elementId: string;
  /** Distances from the top of the list's frame, in dp. */
  pointerY: number;
  targetY: number;
  target: DropTarget;
}

interface RowDragOptions {
  rows: readonly HierarchyRow[];
  listRef: RefObject<FlashListRef<HierarchyRow> | null>;
  frameRef: RefObject<View | null>;
  /** Called when a long press ends without a drag. */
  onRelease(): void;
}

interface RowDrag {
  /** While a row is held, the list must not scroll by itself. */
  isHolding: boolean;
  drag: RowDragState | null;
  holdRow(elementId: string, pageY: number): void;
  releaseRow(): void;
  frameProps: ViewProps;
}

interface Hold {
  elementId: string;
  startPageY: number;
  /** Null until the pointer has moved. */
  pageY: number | null;
  frameTop: number;
  frameHeight: number;
}

/** Drags the selection to another tree position after a long press on a row. */
export function useRowDrag({ rows, listRef, frameRef, onRelease }: RowDragOptions): RowDrag {
  const { session, editorStore } = useCurrentProject();
  const { haptics } = useServices();
  const applyEdit = useApplyEdit();
  const holdRef = useRef<Hold | null>(null);
  const [isHolding, setIsHolding] = useState(false);
  const [drag, setDrag] = useState<RowDragState | null>(null);

  function computeDrag(): RowDragState | null {
    const hold = holdRef.current;
    if (!hold || hold.pageY === null) return null;
    const pointerY = Math.max(0, Math.min(hold.frameHeight, hold.pageY - hold.frameTop));
    const scrollOffset = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
    const target = findDropTarget(session.store, rows, (pointerY + scrollOffset) / ROW_HEIGHT);
    return {
      elementId: hold.elementId,
      pointerY,
      target,
      targetY: target.rowIndex * ROW_HEIGHT - scrollOffset,
    };
  }

  const scrollAtEdges = useEffectEvent(() => {
    const currentDrag = computeDrag();
    const list = listRef.current;
    if (!currentDrag || !list || !holdRef.current) return;
    const { pointerY } = currentDrag;
    const overlap =
      Math.min(0, pointerY - SCROLL_ZONE) +
      Math.max(0, pointerY - (holdRef.current.frameHeight - SCROLL_ZONE));
    if (overlap === 0) return;
    list.scrollToOffset({
      offset: Math.max(
        0,
        list.getAbsoluteLastScrollOffset() + (overlap / SCROLL_ZONE) * MAX_SCROLL_STEP,
      ),
      animated: false,
    });
    setDrag(currentDrag);
  });
  useEffect(() => {
    if (!isHolding) return undefined;
    const timer = setInterval(() => scrollAtEdges(), 16);
    return () => clearInterval(timer);
  }, [isHolding]);

  function endHold(): void {
    holdRef.current = null;
    setIsHolding(false);
    setDrag(null);
  }

  return {
    isHolding,
    drag,
    holdRow(elementId, startPageY) {
      const hold: Hold = { elementId, startPageY, pageY: null, frameTop: 0, frameHeight: 0 };
      frameRef.current?.measure((_x, _y, _width, frameHeight, _pageX, frameTop) =>
        Object.assign(hold, { frameTop, frameHeight }),
      );
      holdRef.current = hold;
      setIsHolding(true);
      haptics.play('impact');
    },
    releaseRow() {
      // The row's press also ends when the frame takes the touch over for a drag.
      if (holdRef.current?.pageY !== null) return;
      endHold();
      onRelease();
    },
    frameProps: {
      onMoveShouldSetResponderCapture({ nativeEvent: { pageY } }) {
        const hold = holdRef.current;
        if (!hold || Math.abs(pageY - hold.startPageY) <= DRAG_THRESHOLD) return false;
        hold.pageY = pageY;
        return true;
      },
      onResponderMove({ nativeEvent: { pageY } }) {
        if (holdRef.current) holdRef.current.pageY = pageY;
        setDrag(computeDrag());
      },
      onResponderRelease() {
        const position = computeDrag()?.target.position;
        const { selectedElementIds } = editorStore.getState();
        endHold();
        // A drop on a dragged row itself is a change of mind.
        if (position && !selectedElementIds.includes(position.parentId ?? ''))
          applyEdit((transaction) => moveElements(transaction, selectedElementIds, position));
      },
      onResponderTerminationRequest: () => false,
      onResponderTerminate: endHold,
    },
  };
}

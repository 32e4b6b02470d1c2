import { DRAG_THRESHOLD } from '@glowsmith/engine/editor/input/PointerController';
import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View, ViewProps } from 'react-native';

/** In dp. Within this distance of the list's top or bottom, a drag scrolls it by up to `MAX_SCROLL_STEP` a frame. */
const SCROLL_ZONE = 48;
const MAX_SCROLL_STEP = 14;
const FRAME_MILLISECONDS = 16;

export interface DragPoint {
  /** From the top of the list's frame, in dp. */
  pointerY: number;
  scrollOffset: number;
}

interface ListDragOptions<Item> {
  listRef: RefObject<Pick<
    FlashListRef<unknown>,
    'getAbsoluteLastScrollOffset' | 'scrollToOffset'
  > | null>;
  frameRef: RefObject<View | null>;
  /** Gets null when the drag ends. */
  onMove(item: Item, point: DragPoint | null): void;
  onDrop(item: Item, point: DragPoint): void;
  /** Called when a long press ends without a drag. */
  onRelease(item: Item): void;
}

export interface ListDrag<Item> {
  /** While an item is held, the list must not scroll by itself. */
  heldItem: Item | null;
  /** Call these from a row's `onLongPress` and `onPressOut`. */
  holdItem(item: Item, pageY: number): void;
  releaseItem(): void;
  frameProps: ViewProps;
}

interface Hold<Item> {
  item: Item;
  startPageY: number;
  /** Null until the pointer has moved. */
  pageY: number | null;
  frameTop: number;
  frameHeight: number;
}

/** Drags an item of a vertical list after a long press, and scrolls the list near its edges. */
export function useListDrag<Item>({
  listRef,
  frameRef,
  onMove,
  onDrop,
  onRelease,
}: ListDragOptions<Item>): ListDrag<Item> {
  const holdRef = useRef<Hold<Item> | null>(null);
  const [heldItem, setHeldItem] = useState<Item | null>(null);

  function getPoint({ pageY, startPageY, frameTop, frameHeight }: Hold<Item>): DragPoint {
    return {
      pointerY: Math.max(0, Math.min(frameHeight, (pageY ?? startPageY) - frameTop)),
      scrollOffset: listRef.current?.getAbsoluteLastScrollOffset() ?? 0,
    };
  }

  const scrollAtEdges = useEffectEvent(() => {
    const hold = holdRef.current;
    if (!hold || hold.pageY === null) return;
    const point = getPoint(hold);
    const overlap =
      Math.min(0, point.pointerY - SCROLL_ZONE) +
      Math.max(0, point.pointerY - hold.frameHeight + SCROLL_ZONE);
    if (overlap === 0) return;
    listRef.current?.scrollToOffset({
      offset: Math.max(0, point.scrollOffset + (overlap / SCROLL_ZONE) * MAX_SCROLL_STEP),
      animated: false,
    });
    onMove(hold.item, point);
  });
  useEffect(() => {
    if (heldItem === null) return undefined;
    const timer = setInterval(() => scrollAtEdges(), FRAME_MILLISECONDS);
    return () => clearInterval(timer);
  }, [heldItem]);

  function endHold(): Hold<Item> | null {
    const hold = holdRef.current;
    holdRef.current = null;
    setHeldItem(null);
    if (hold) onMove(hold.item, null);
    return hold;
  }

  return {
    heldItem,
    holdItem(item, startPageY) {
      const hold: Hold<Item> = { item, startPageY, pageY: null, frameTop: 0, frameHeight: 0 };
      frameRef.current?.measure((_x, _y, _width, frameHeight, _pageX, frameTop) =>
        Object.assign(hold, { frameTop, frameHeight }),
      );
      holdRef.current = hold;
      setHeldItem(item);
    },
    releaseItem() {
      // The row's press also ends when the frame takes the touch over for a drag.
      const hold = holdRef.current?.pageY === null ? endHold() : null;
      if (hold) onRelease(hold.item);
    },
    frameProps: {
      onMoveShouldSetResponderCapture({ nativeEvent: { pageY } }) {
        const hold = holdRef.current;
        if (!hold || Math.abs(pageY - hold.startPageY) <= DRAG_THRESHOLD) return false;
        hold.pageY = pageY;
        return true;
      },
      onResponderMove({ nativeEvent: { pageY } }) {
        const hold = holdRef.current;
        if (!hold) return;
        hold.pageY = pageY;
        onMove(hold.item, getPoint(hold));
      },
      onResponderRelease() {
        const hold = endHold();
        if (hold) onDrop(hold.item, getPoint(hold));
      },
      onResponderTerminationRequest: () => false,
      onResponderTerminate: () => void endHold(),
    },
  };
}

import type { PointerController } from '@glowsmith/engine/editor/input/PointerController';
import type { ReactElement } from 'react';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Fills its parent and forwards each touch to `pointers`, in dp from its top left corner in any language. */
export function PointerSurface({
  pointers,
  accessibilityLabel,
}: {
  pointers: PointerController;
  accessibilityLabel: string;
}): ReactElement {
  const gesture = useMemo(
    () =>
      // The pan itself is unused. Its activation keeps a parent, such as the back swipe, from taking the touch.
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onTouchesDown(({ changedTouches }) =>
          changedTouches.forEach((touch) => pointers.handlePointerDown(touch)),
        )
        .onTouchesMove(({ changedTouches }) => pointers.handlePointerMove(changedTouches))
        .onTouchesUp(({ changedTouches }) =>
          changedTouches.forEach(({ id }) => pointers.handlePointerUp(id)),
        )
        .onTouchesCancelled(() => pointers.cancelPointers()),
    [pointers],
  );
  useEffect(() => () => pointers.cancelPointers(), [pointers]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

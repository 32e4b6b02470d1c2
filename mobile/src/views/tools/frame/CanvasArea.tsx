import type { ViewportSize } from '@glowsmith/engine/editor/viewport/Projection';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent, and reports its size. */
export function CanvasArea({
  onResize,
  children,
}: {
  onResize(size: ViewportSize): void;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A screen that another one covers can report no size.
        if (width > 0 && height > 0) onResize({ width, height });
      }}
    >
      {children}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StageLayout } from '../CanvasStage';

/** Spreads rows of tools over the uncovered canvas. Touches between them reach the canvas. */
export function ToolLayer({
  layout,
  children,
}: {
  layout: StageLayout;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      style={[
        toolStyles.tools,
        layout.isNarrow && toolStyles.narrowTools,
        { bottom: layout.coveredHeight },
      ]}
    >
      {children}
    </View>
  );
}

export const toolStyles = StyleSheet.create({
  tools: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: 8,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  narrowTools: { paddingHorizontal: 2 },
  topRow: { alignItems: 'flex-start' },
  addButton: { width: 50, height: 50, borderRadius: 15 },
});

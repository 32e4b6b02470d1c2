import type { ViewportSize } from '@glowsmith/engine/editor/viewport/Projection';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { getSheetHeights } from '~/components/overlays/sheetDetents';

import { EditorPanel } from './panel/EditorPanel';
import { useSheetDetent } from './panel/useSheetDetent';

// Sizes of the uncovered canvas, in dp.
const MIN_WIDTH_FOR_TOOL_ROWS = 340;
const MIN_HEIGHT_FOR_BOTTOM_TOOLS = 140;
const MIN_HEIGHT_FOR_HINT = 280;

/** Lengths are in dp. */
export interface StageLayout {
  size: ViewportSize;
  /** The height that the sheet covers now, and the one that it covers when collapsed. */
  coveredHeight: number;
  collapsedHeight: number;
  /** Whether the canvas is too narrow for rows of tools. */
  isNarrow: boolean;
  /** Whether the uncovered canvas is too low for a second row. */
  isLow: boolean;
  hasRoomForHint: boolean;
}

/** A canvas with its floating tools. */
export type StageComponent = ComponentType<{ layout: StageLayout }>;

/** Measures the space for `stage`, and puts the panel over its bottom or beside it. */
export function CanvasStage({
  stage: Stage,
  hasSheet,
  topBar,
}: {
  stage: StageComponent;
  hasSheet: boolean;
  /** Sits above the stage and beside a side panel. */
  topBar: ReactNode;
}): ReactElement {
  const [size, setSize] = useState<ViewportSize>({ width: 0, height: 0 });
  const detent = useSheetDetent();
  const sheetHeights = useMemo(() => getSheetHeights(size.height), [size.height]);
  // A full sheet hides the whole canvas, which then stays arranged for the half one.
  const coveredHeight = hasSheet ? sheetHeights[detent === 'full' ? 'half' : detent] : 0;
  const visibleHeight = size.height - coveredHeight;
  const isNarrow = size.width < MIN_WIDTH_FOR_TOOL_ROWS;
  const stageLayout = {
    size,
    coveredHeight,
    collapsedHeight: hasSheet ? sheetHeights.collapsed : 0,
    isNarrow,
    isLow: visibleHeight < MIN_HEIGHT_FOR_BOTTOM_TOOLS,
    hasRoomForHint: !isNarrow && visibleHeight >= MIN_HEIGHT_FOR_HINT,
  };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report no size.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }
  // The stage and the panel keep their positions in this tree, so a rotation remounts neither.
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        {topBar}
        <View style={styles.fill} onLayout={handleLayout}>
          {size.width > 0 && <Stage layout={stageLayout} />}
        </View>
      </View>
      {(!hasSheet || size.width > 0) && (
        <EditorPanel isSheet={hasSheet} heights={sheetHeights} detent={detent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, overflow: 'hidden' },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StoreApi } from 'zustand';
import { useStore } from 'zustand';

import { MAX_CONTENT_WIDTH } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { getIndent } from '../blockAppearance';
import { BlockFace } from '../sentence/BlockFace';
import { LIST_PADDING } from './RowFrame';
import type { BlockDrag } from './useBlockDrag';

/** Keeps the dragged block clear of the finger and of the indicator. */
const GHOST_OFFSET = 14;

/** The dragged block, and a line where it will land. Only this renders while the finger moves. */
export function DragOverlay({
  dragStore,
}: {
  dragStore: StoreApi<BlockDrag | null>;
}): ReactElement | null {
  const styles = useStyles();
  const drag = useStore(dragStore);
  if (!drag) return null;
  return (
    <View style={styles.overlay}>
      <View style={styles.column}>
        <View style={[styles.ghost, { transform: [{ translateY: drag.pointerY + GHOST_OFFSET }] }]}>
          <BlockFace scope={drag.row.scope} block={drag.row.block} style={styles.ghostFace} />
        </View>
        <View
          testID="drop-indicator"
          style={[styles.indicator, { top: drag.gapY - 1, start: getIndent(drag.gap.depth) }]}
        >
          <View style={styles.indicatorHead} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    paddingHorizontal: LIST_PADDING,
    pointerEvents: 'none',
  },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  ghost: { position: 'absolute', top: 0, start: 56, end: 0, alignItems: 'flex-end' },
  ghostFace: { maxWidth: '100%', boxShadow: elevation },
  indicator: {
    position: 'absolute',
    end: 0,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 2px ${colors.background}`,
  },
  indicatorHead: {
    width: 15,
    height: 15,
    marginTop: -5,
    marginStart: -4,
    borderRadius: 8,
    borderWidth: 3.5,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
}));

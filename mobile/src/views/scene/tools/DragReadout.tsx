import { listAxes } from '@glowsmith/engine/editor/geometry/vectors';
import type { TransformDelta } from '@glowsmith/engine/editor/gizmos/transformDelta';
import type { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import type { Dimension } from '@glowsmith/engine/project/primitives';
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { useServices } from '~/contexts/ServicesContext';
import { createThemedStyles } from '~/theme/ThemeContext';

function formatDelta(delta: TransformDelta, dimension: Dimension): string {
  if (delta.type === 'rotate') return `${delta.degrees}°`;
  const [values, neutralValue] = delta.type === 'move' ? [delta.offset, 0] : [delta.factors, 1];
  const changedAxes = listAxes(dimension).filter(
    (axis) => Math.abs(values[axis] - neutralValue) > 1e-6,
  );
  if (delta.type === 'scale') return `×${values[changedAxes[0] ?? 'x'].toFixed(2)}`;
  return changedAxes
    .map((axis) => `${axis.toUpperCase()} ${values[axis] > 0 ? '+' : ''}${values[axis].toFixed(2)}`)
    .join('  ');
}

/** Shows the amount of a gizmo drag, which the finger hides, and ticks at each snapped step. */
export function DragReadout({
  editor: { state, dimension },
}: {
  editor: Pick<SceneEditor, 'state' | 'dimension'>;
}): ReactElement | null {
  const styles = useStyles();
  const { haptics } = useServices();
  const text = useStore(state, ({ dragDelta }) =>
    dragDelta ? formatDelta(dragDelta, dimension) : '',
  );
  useEffect(() => {
    if (text && state.getState().isSnapping) haptics.play('selection');
  }, [haptics, state, text]);
  if (!text) return null;
  return (
    <DirectionView direction="ltr" style={styles.readout}>
      <AppText variant="mono" color="accent">
        {text}
      </AppText>
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  readout: {
    position: 'absolute',
    top: 68,
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 12,
    backgroundColor: `${colors.sheet}F2`,
    pointerEvents: 'none',
  },
}));

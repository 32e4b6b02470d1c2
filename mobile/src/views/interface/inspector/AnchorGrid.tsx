import { ANCHORS } from '@glowsmith/engine/catalog/elements/widget';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DirectionView } from '~/atoms/DirectionView';
import { Touchable } from '~/atoms/Touchable';
import { PropertyRow } from '~/components/properties/PropertyRow';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';
import { useUpdateElements } from '~/views/inspector/useUpdateElements';

import { useCommonWidgetProp } from './useCommonWidgetProp';

/** Choosing an anchor also moves the widgets to it. */
export function AnchorGrid({ elementIds }: { elementIds: readonly string[] }): ReactElement {
  const styles = useStyles();
  const labels = useCatalogLabels();
  const updateElements = useUpdateElements(elementIds);
  const selectedAnchor = useCommonWidgetProp(elementIds, 'anchor');
  return (
    <PropertyRow label={labels.getPropertyLabel('widget', 'anchor')}>
      <DirectionView direction="ltr" style={styles.grid}>
        {ANCHORS.map((anchor) => (
          <Touchable
            key={anchor}
            accessibilityLabel={labels.getOptionLabel('widget', anchor)}
            aria-selected={anchor === selectedAnchor}
            onPress={() => updateElements({ props: { anchor, offset: { x: 0, y: 0 } } })}
            style={[styles.cell, anchor === selectedAnchor && styles.selectedCell]}
          >
            <View style={[styles.dot, anchor === selectedAnchor && styles.selectedDot]} />
          </Touchable>
        ))}
      </DirectionView>
    </PropertyRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control - 2,
    backgroundColor: colors.field,
  },
  cell: {
    width: '33.3%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - 2,
  },
  selectedCell: { backgroundColor: colors.selectedFill },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.mutedText },
  selectedDot: { width: 22, height: 12, borderRadius: 4, backgroundColor: colors.accent },
}));

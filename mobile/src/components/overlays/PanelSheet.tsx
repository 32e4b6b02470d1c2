import type { ReactElement, ReactNode } from 'react';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Touchable } from '~/atoms/Touchable';
import { useServices } from '~/contexts/ServicesContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { SURFACE_TIMING } from '~/theme/motion';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import type { SheetDetent, SheetHeights } from './sheetDetents';
import { findNearestDetent } from './sheetDetents';
import { SheetHandle } from './SheetHandle';

const NEXT_DETENTS: Record<SheetDetent, SheetDetent> = {
  collapsed: 'half',
  half: 'full',
  full: 'collapsed',
};

interface PanelSheetProps {
  heights: SheetHeights;
  detent: SheetDetent;
  onDetentChange(detent: SheetDetent): void;
  /** Makes it a side panel of this width in its parent's row, without remounting `children`. */
  dockedWidth?: number;
  /** Stays visible when the sheet is collapsed, and drags the sheet. */
  header?: ReactNode;
  children: ReactNode;
}

/** A non-modal sheet over the bottom of its parent. Dragging or tapping its handle resizes it. */
export function PanelSheet({
  heights,
  detent,
  onDetentChange,
  dockedWidth,
  header,
  children,
}: PanelSheetProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(commonMessages);
  const { haptics } = useServices();
  const isDocked = dockedWidth !== undefined;
  const restingHeight = heights[detent];
  const height = useSharedValue(restingHeight);
  useEffect(() => height.set(withTiming(restingHeight, SURFACE_TIMING)), [height, restingHeight]);
  const heightStyle = useAnimatedStyle(() => ({ height: isDocked ? '100%' : height.get() }));

  const resizeGesture = Gesture.Pan()
    .enabled(!isDocked)
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .onUpdate(({ translationY }) =>
      height.set(Math.min(heights.full, Math.max(heights.collapsed, restingHeight - translationY))),
    )
    .onEnd(({ translationY, velocityY }) => {
      const nearestDetent = findNearestDetent(heights, restingHeight - translationY, velocityY);
      height.set(withTiming(heights[nearestDetent], SURFACE_TIMING));
      if (nearestDetent !== detent) haptics.play('selection');
      onDetentChange(nearestDetent);
    });

  return (
    <Animated.View
      style={[isDocked ? styles.dockedPanel : styles.sheet, { width: dockedWidth }, heightStyle]}
    >
      <GestureDetector gesture={resizeGesture}>
        <View collapsable={false}>
          {!isDocked && (
            <Touchable
              accessibilityLabel={translate('resizePanel')}
              hitSlop={{ bottom: 26 }}
              onPress={() => onDetentChange(NEXT_DETENTS[detent])}
              style={styles.handleTarget}
            >
              <SheetHandle />
            </Touchable>
          )}
          {header}
        </View>
      </GestureDetector>
      <View style={styles.content}>{children}</View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  dockedPanel: { borderStartWidth: 1, borderColor: colors.border, backgroundColor: colors.sheet },
  handleTarget: { height: 18 },
  content: { flex: 1 },
}));

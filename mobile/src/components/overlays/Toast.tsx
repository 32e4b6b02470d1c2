import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BannerProps } from '~/components/Banner';
import { Banner } from '~/components/Banner';
import { useIsCompactHeight } from '~/hooks/useWindowClass';
import { useEntryProgress } from '~/theme/motion';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

const MAX_TOAST_WIDTH = 480;
/** Clears the tab bar and a screen's primary button. */
const BOTTOM_OFFSET = 84;
const COMPACT_BOTTOM_OFFSET = 68;
const TOP_OFFSET = 8;

interface ToastProps extends BannerProps {
  placement: 'top' | 'bottom';
  onClose(): void;
}

export function Toast({ placement, action, onClose, ...bannerProps }: ToastProps): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width - 24, MAX_TOAST_WIDTH);
  const insets = useSafeAreaInsets();
  const bottomOffset = useIsCompactHeight() ? COMPACT_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const isAtTop = placement === 'top';
  const margins = isAtTop
    ? { marginTop: insets.top + TOP_OFFSET }
    : { marginBottom: insets.bottom + bottomOffset };
  const progress = useEntryProgress();
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * (isAtTop ? -16 : 16) }],
  }));
  const closingAction = action && {
    label: action.label,
    onPress() {
      onClose();
      action.onPress();
    },
  };
  return (
    <Animated.View
      style={[styles.toast, !action && styles.passThrough, { width }, margins, entryStyle]}
    >
      <Banner {...bannerProps} action={closingAction} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ elevation }) => ({
  toast: { borderRadius: RADII.control, boxShadow: elevation },
  passThrough: { pointerEvents: 'none' },
}));

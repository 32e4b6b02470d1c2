import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '~/theme/motion';

interface HighlightProps {
  isActive: boolean;
  style: StyleProp<ViewStyle>;
}

/** The mark behind a selected segment or tab. It grows and fades in. */
export function Highlight({ isActive, style }: HighlightProps): ReactElement {
  const progress = useAnimatedNumber(isActive ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.85 + 0.15 * progress.get() }],
  }));
  return <Animated.View style={[style, animatedStyle]} />;
}

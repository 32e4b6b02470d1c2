import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '~/atoms/Card';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { createThemedStyles } from '~/theme/ThemeContext';

const ROW_COUNT = 2;

/** Pulsing cards that hold the grid's shape while listings load. */
export function ListingSkeletons({ columnCount }: { columnCount: number }): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(commonMessages);
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      aria-label={translate('loading')}
      style={[styles.grid, pulseStyle]}
    >
      {Array.from({ length: ROW_COUNT * columnCount }, (_value, index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <Card isFlush>
            <View style={styles.picture} />
            <View style={styles.texts}>
              <View style={[styles.line, styles.title]} />
              <View style={styles.line} />
            </View>
          </Card>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: 6 },
  picture: { aspectRatio: 4 / 3, backgroundColor: colors.raised },
  texts: { height: 80, gap: 10, padding: 12 },
  line: { width: '40%', height: 10, borderRadius: 5, backgroundColor: colors.raised },
  title: { width: '75%' },
}));

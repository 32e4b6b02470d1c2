import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '~/theme/ThemeContext';

import { useIsRightToLeft } from './DirectionView';

/** Each trace starts at a pad at (x, y) and continues by relative path commands. */
type Trace = [x: number, y: number, commands: string];

const PATTERNS: Record<'corner' | 'radial', { width: number; height: number; traces: Trace[] }> = {
  corner: {
    width: 230,
    height: 80,
    traces: [
      [10, 26, 'h50l16-16v-10'],
      [50, 48, 'h44l22-22h114'],
      [84, 62, 'h22l12 12h112'],
    ],
  },
  radial: {
    width: 280,
    height: 120,
    traces: [
      [30, 24, 'h34l20 20h20'],
      [8, 60, 'h96'],
      [44, 100, 'h18l24-24h18'],
      [236, 20, 'h-18l-24 24h-18'],
      [272, 60, 'h-96'],
      [250, 96, 'h-34l-20-20h-20'],
    ],
  },
};

interface CircuitTracesProps {
  /** `corner` enters from the end edge of a header; `radial` surrounds a 72 dp icon. */
  pattern: keyof typeof PATTERNS;
  style?: StyleProp<ViewStyle>;
}

export function CircuitTraces({ pattern, style }: CircuitTracesProps): ReactElement {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const { width, height, traces } = PATTERNS[pattern];
  return (
    <View aria-hidden style={[styles.traces, isRightToLeft && styles.mirrored, style]}>
      <Svg width={width} height={height} stroke={colors.outline} strokeWidth={1.5} fill="none">
        <Path d={traces.map(([x, y, commands]) => `M${x} ${y}${commands}`).join('')} />
        {traces.map(([x, y], index) => (
          <Circle key={index} cx={x} cy={y} r={4} fill={colors.background} />
        ))}
      </Svg>
    </View>
  );
}

/** The corner pattern behind a screen's header, clipped to the screen. */
export function HeaderTraces({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={styles.clip}>
      <CircuitTraces pattern="corner" style={style} />
    </View>
  );
}

const styles = StyleSheet.create({
  traces: { position: 'absolute', opacity: 0.45, pointerEvents: 'none' },
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});

import type { ReactElement } from 'react';
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADII } from '~/theme/theme';

const THUMB_SIZE = 26;

/** Fractions of the surface's size, from its top left corner. */
interface SurfacePoint {
  x: number;
  y: number;
}

interface ColorSurfaceProps {
  accessibilityLabel: string;
  height: number;
  /** Evenly spaced from left to right. */
  stops: readonly { color: string; opacity?: number }[];
  /** Also fades to black from top to bottom. */
  hasShade?: boolean;
  thumbPosition: SurfacePoint;
  thumbColor: string;
  onChange(position: SurfacePoint): void;
}

const clampFraction = (value: number): number => Math.min(1, Math.max(0, value));

/** A gradient with a thumb that follows the finger. */
export function ColorSurface({
  accessibilityLabel,
  height,
  stops,
  hasShade,
  thumbPosition,
  thumbColor,
  onChange,
}: ColorSurfaceProps): ReactElement {
  const gradientId = useId();
  const [width, setWidth] = useState(1);
  const moveThumb = ({ x, y }: SurfacePoint): void =>
    onChange({ x: clampFraction(x / width), y: clampFraction(y / height) });
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveThumb).onUpdate(moveThumb);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(thumbPosition.x * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange({
            ...thumbPosition,
            x: clampFraction(
              thumbPosition.x + (nativeEvent.actionName === 'increment' ? 0.05 : -0.05),
            ),
          })
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        <Svg width={width} height={height} style={styles.gradient}>
          <Defs>
            <LinearGradient id={gradientId}>
              {stops.map(({ color, opacity = 1 }, index) => (
                <Stop
                  key={index}
                  offset={index / (stops.length - 1)}
                  stopColor={color}
                  stopOpacity={opacity}
                />
              ))}
            </LinearGradient>
            <LinearGradient id={`${gradientId}shade`} x2={0} y2={1}>
              <Stop offset={0} stopColor="black" stopOpacity={0} />
              <Stop offset={1} stopColor="black" />
            </LinearGradient>
          </Defs>
          <Rect width={width} height={height} rx={RADII.control} fill={`url(#${gradientId})`} />
          {hasShade && (
            <Rect
              width={width}
              height={height}
              rx={RADII.control}
              fill={`url(#${gradientId}shade)`}
            />
          )}
        </Svg>
        <View
          style={[
            styles.thumb,
            {
              backgroundColor: thumbColor,
              left: thumbPosition.x * (width - THUMB_SIZE),
              top: thumbPosition.y * (height - THUMB_SIZE),
            },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: 'white',
    boxShadow: '0 1px 4px #00000099',
    pointerEvents: 'none',
  },
});

import type { ImageSize } from '@glowsmith/engine/assets/images/imageSize';
import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

/** Fills its parent, and centres what `children` returns for that size. */
export function MeasuredView({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children(size: ImageSize): ReactNode;
}): ReactElement {
  const [size, setSize] = useState<ImageSize | null>(null);
  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <View style={styles.content}>
        {size && size.width > 0 && size.height > 0 && children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch' },
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});

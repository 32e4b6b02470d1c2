import type { ReactElement } from 'react';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebGLRenderer } from 'three';

import { useServices } from '~/contexts/ServicesContext';
import type { GlContext } from '~/services/GlView';

import type { PixelSize } from '../skia/skiaImages';
import type { SubscribeToInvalidation } from '../useFrameLoop';
import { useFrameLoop } from '../useFrameLoop';
import { createGlRenderer } from './createGlRenderer';

interface ThreeCanvasProps {
  /** Renders at most one frame; `size` is in dp. Returns true to ask for another. A new function redraws. */
  drawFrame(renderer: WebGLRenderer, size: PixelSize): boolean | void;
  subscribe?: SubscribeToInvalidation;
}

function GlSurface({
  drawFrame,
  subscribe,
  size,
}: ThreeCanvasProps & { size: PixelSize }): ReactElement {
  const { GlView } = useServices();
  const [surface, setSurface] = useState<{ context: GlContext; renderer: WebGLRenderer } | null>(
    null,
  );
  useEffect(() => () => surface?.renderer.dispose(), [surface]);
  const content = useMemo(() => [surface, drawFrame], [surface, drawFrame]);
  useFrameLoop(content, subscribe, () => {
    if (!surface) return false;
    const { context, renderer } = surface;
    const previousFrameCount = renderer.info.render.frame;
    const needsFrame = drawFrame(renderer, size) === true;
    // Presenting a buffer that was not drawn would replace the previous picture.
    if (renderer.info.render.frame !== previousFrameCount) context.endFrameEXP();
    return needsFrame;
  });
  return (
    <GlView
      style={styles.canvas}
      onContextCreate={(context) => setSurface({ context, renderer: createGlRenderer(context) })}
    />
  );
}

/** A three.js canvas on expo-gl that fills its parent and takes no touches. A resize replaces the renderer. */
export function ThreeCanvas(props: ThreeCanvasProps): ReactElement {
  const [size, setSize] = useState<PixelSize | null>(null);
  return (
    <View
      style={styles.canvas}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can report no size. Its context stays.
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <GlSurface key={`${size.width} ${size.height}`} {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

import type { ModelBounds } from '@glowsmith/engine/assets/models/modelConversion';
import type { ModelStage, OrbitView } from '@glowsmith/engine/assets/models/ModelStage';
import { DEFAULT_ORBIT_VIEW } from '@glowsmith/engine/assets/models/ModelStage';
import type { ColliderShape } from '@glowsmith/engine/project/records/asset';
import { renderWhenPrepared } from '@glowsmith/engine/render/3d/renderWhenPrepared';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useReducedMotion } from 'react-native-reanimated';

import { Chip } from '~/atoms/Chip';
import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';
import { ThreeCanvas } from '~/graphics/gl/ThreeCanvas';
import { useTranslator } from '~/hooks/useTranslator';
import { assetDetailsMessages } from '~/locales/assetDetails';
import { useTheme } from '~/theme/ThemeContext';

import { loadModelStage } from './loadModelStage';

const DEGREES_PER_POINT = 0.5;
const MAX_PITCH = 85;
const MIN_ZOOM = 0.4;
const MAX_ZOOM = 6;

export interface ModelViewerProps {
  /** A plain GLB file. It and `bounds` must keep their identity between renders. */
  bytes: Uint8Array;
  bounds: ModelBounds;
  clips: readonly { name: string }[];
  colliderShape?: ColliderShape;
}

/** Fills its parent with a model that the user can orbit, and whose clips they can play. */
export function ModelViewer({ bytes, bounds, ...props }: ModelViewerProps): ReactElement {
  const [loadState, setLoadState] = useState<{ stage?: ModelStage; error?: unknown }>({});
  useEffect(() => {
    const loading = loadModelStage(bytes, bounds);
    loading.then(
      (stage) => setLoadState({ stage }),
      (error: unknown) => setLoadState({ error }),
    );
    return () =>
      void loading.then(
        (stage) => stage.dispose(),
        () => undefined,
      );
  }, [bytes, bounds]);
  if (loadState.error) return <ErrorState error={loadState.error} />;
  return loadState.stage ? <StageView stage={loadState.stage} {...props} /> : <LoadingState />;
}

function StageView({
  stage,
  clips,
  colliderShape,
}: Omit<ModelViewerProps, 'bytes' | 'bounds'> & { stage: ModelStage }): ReactElement {
  const translate = useTranslator(assetDetailsMessages);
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [view, setView] = useState<OrbitView>(DEFAULT_ORBIT_VIEW);
  const [playback, setPlayback] = useState(() => ({
    clipName: isMotionReduced ? '' : (clips[0]?.name ?? ''),
    startTime: Date.now(),
  }));
  useEffect(
    () =>
      stage.decorate({
        backgroundColor: colors.raised,
        gridColor: isDark ? colors.outline : colors.border,
        colliderColor: colors.success,
        colliderShape,
      }),
    [stage, colors, isDark, colliderShape],
  );

  const orbitGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onChange(({ changeX, changeY }) =>
      setView(({ yaw, pitch, zoom }) => ({
        yaw: yaw - changeX * DEGREES_PER_POINT,
        pitch: clamp(pitch + changeY * DEGREES_PER_POINT, -MAX_PITCH, MAX_PITCH),
        zoom,
      })),
    );
  const zoomGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setView((current) => ({
        ...current,
        zoom: clamp(current.zoom * scaleChange, MIN_ZOOM, MAX_ZOOM),
      })),
    );

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={Gesture.Simultaneous(orbitGesture, zoomGesture)}>
        <View
          role="img"
          aria-label={translate('modelPreview')}
          collapsable={false}
          style={styles.fill}
        >
          <ThreeCanvas
            drawFrame={(renderer, { width, height }) => {
              stage.setPose(playback.clipName, (Date.now() - playback.startTime) / 1000);
              const camera = stage.prepareFrame(view, width / height);
              const isRendered = renderWhenPrepared(renderer, stage.scene, camera);
              return playback.clipName !== '' || !isRendered;
            }}
          />
        </View>
      </GestureDetector>
      {clips.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.clipBar}
          contentContainerStyle={styles.clips}
        >
          {['', ...clips.map(({ name }) => name)].map((clipName) => (
            <Chip
              key={clipName}
              label={clipName || translate('restPose')}
              icon={clipName ? 'play' : 'pause'}
              isSelected={clipName === playback.clipName}
              onPress={() => setPlayback({ clipName, startTime: Date.now() })}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clipBar: { flexGrow: 0 },
  clips: { gap: 6, padding: 8 },
});

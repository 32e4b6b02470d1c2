import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';
import { useWorkerTasks } from '~/services/worker/workerTasks';

import { LazyModelViewer } from './LazyModelViewer';
import { ModelFacts } from './ModelFacts';
import { PreviewFrame } from './PreviewFrame';
import { useBytesQuery } from './useBytesQuery';

const VIEWER_HEIGHT = 300;

/** Shows a self-contained GLB file that is in no project, with its counts. It has its own height. */
export function ModelPreview({ bytes }: { bytes: Uint8Array }): ReactElement {
  const runWorkerTask = useWorkerTasks();
  const {
    data: conversion,
    error,
    refetch,
  } = useBytesQuery('modelConversion', bytes, (signal) =>
    runWorkerTask('convertModel', { bytes, externalFiles: [] }, signal),
  );
  if (!conversion)
    return (
      <PreviewFrame style={styles.viewer}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </PreviewFrame>
    );

  const { convertedBytes, summary } = conversion;
  return (
    <View style={styles.preview}>
      <PreviewFrame style={styles.viewer}>
        <LazyModelViewer
          bytes={convertedBytes ?? bytes}
          bounds={summary.bounds}
          clips={summary.clips}
        />
      </PreviewFrame>
      <ModelFacts {...summary} sizeBytes={bytes.length} />
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: 12 }, viewer: { minHeight: VIEWER_HEIGHT } });

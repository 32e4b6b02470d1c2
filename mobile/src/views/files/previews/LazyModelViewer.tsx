import type { ReactElement } from 'react';
import { lazy, Suspense } from 'react';

import { LoadingState } from '~/components/LoadingState';

import type { ModelViewerProps } from './ModelViewer';

const ModelViewer = lazy(async () => ({ default: (await import('./ModelViewer')).ModelViewer }));

/** Loads three.js when the first model is shown. */
export function LazyModelViewer(props: ModelViewerProps): ReactElement {
  return (
    <Suspense fallback={<LoadingState />}>
      <ModelViewer {...props} />
    </Suspense>
  );
}

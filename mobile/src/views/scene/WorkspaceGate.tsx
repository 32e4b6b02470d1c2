import type { ReactElement } from 'react';

import { LoadingState } from '~/components/LoadingState';

import { useIsWorkspaceSettled } from './SceneWorkspace';

/** Shows its child as soon as the scene workspace has loaded. Suspense would wait at least 300 ms. */
export function WorkspaceGate({ children }: { children: ReactElement }): ReactElement {
  return useIsWorkspaceSettled() ? children : <LoadingState />;
}

import type { ReactElement } from 'react';
import { lazy } from 'react';

import { useLogicState } from './logicState';
import { useLogicNavigation } from './useLogicNavigation';

const BlocksView = lazy(async () => ({ default: (await import('./BlocksView')).BlocksView }));
const CodeView = lazy(async () => ({ default: (await import('~/views/code/CodeView')).CodeView }));

export function LogicTab(): ReactElement {
  useLogicNavigation();
  return useLogicState((state) => state.editor) === 'code' ? <CodeView /> : <BlocksView />;
}

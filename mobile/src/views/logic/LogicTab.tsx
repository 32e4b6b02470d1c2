import type { ReactElement } from 'react';

import { deferComponent } from '~/components/deferComponent';

import { useLogicState } from './logicState';
import { useLogicNavigation } from './useLogicNavigation';

const BlocksView = deferComponent(
  (): typeof import('./BlocksView') => require('./BlocksView'),
  'BlocksView',
);
const CodeView = deferComponent(
  (): typeof import('~/views/code/CodeView') => require('~/views/code/CodeView'),
  'CodeView',
);

export function LogicTab(): ReactElement {
  useLogicNavigation();
  return useLogicState((state) => state.editor) === 'code' ? <CodeView /> : <BlocksView />;
}

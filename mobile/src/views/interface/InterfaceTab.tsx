import type { ReactElement } from 'react';

import { CanvasTab } from '~/views/scene/CanvasTab';

import { InterfaceStage } from './InterfaceStage';

export function InterfaceTab(): ReactElement {
  return <CanvasTab stage={InterfaceStage} />;
}

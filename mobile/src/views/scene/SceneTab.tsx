import type { ReactElement } from 'react';
import { useEffect } from 'react';

import { useCanvasRequests } from './canvasRequests';
import { CanvasTab } from './CanvasTab';
import { SceneStage } from './SceneStage';
import { useProjectThumbnail } from './thumbnails/useProjectThumbnail';

export function SceneTab(): ReactElement {
  useProjectThumbnail();
  useEffect(() => () => useCanvasRequests.setState({ handleTarget: null, previewPose: null }), []);
  return <CanvasTab stage={SceneStage} />;
}

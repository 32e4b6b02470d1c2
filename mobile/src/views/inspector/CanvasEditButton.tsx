import type { HandleTarget } from '@glowsmith/engine/editor/canvasRequests';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';
import { useCanvasRequests } from '~/views/scene/canvasRequests';

const BUTTONS = {
  collider: { messageKey: 'editCollider', icon: 'scan' },
  points: { messageKey: 'editPoints', icon: 'waypoints' },
  jointAnchors: { messageKey: 'editAnchors', icon: 'anchor' },
  tiles: { messageKey: 'paintTiles', icon: 'paintbrush' },
} as const;

/** Asks the canvas to show the handles or the brush for `target`. */
export function CanvasEditButton({ target }: { target: HandleTarget }): ReactElement {
  const translate = useTranslator(inspectorMessages);
  const { messageKey, icon } = BUTTONS[target.type];
  return (
    <Button
      label={translate(messageKey)}
      icon={icon}
      onPress={() => useCanvasRequests.setState({ handleTarget: target })}
    />
  );
}

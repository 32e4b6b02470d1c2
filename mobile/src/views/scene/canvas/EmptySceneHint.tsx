import type { ReactElement } from 'react';

import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { useAddSheet } from '../add/useAddSheet';
import { useSceneEditor } from '../SceneWorkspace';
import { CanvasHint } from './CanvasHint';

export function EmptySceneHint({ coveredHeight }: { coveredHeight: number }): ReactElement | null {
  const translate = useTranslator(sceneMessages);
  const showAddSheet = useAddSheet();
  const { containerId, dimension } = useSceneEditor();
  if (useProjectSelector((reader) => reader.hasChildren(containerId))) return null;
  return (
    <CanvasHint
      coveredHeight={coveredHeight}
      title={translate('emptySceneTitle')}
      message={translate(dimension === '2d' ? 'emptySceneMessage2d' : 'emptySceneMessage')}
      actionLabel={translate('addFirstElement')}
      onAction={showAddSheet}
    />
  );
}

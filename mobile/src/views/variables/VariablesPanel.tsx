import type { ReactElement } from 'react';

import { ScrollContent } from '~/components/ScrollContent';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useRecord } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { variableMessages } from '~/locales/variables';

import { VariablesCard } from './VariablesCard';

/** The variables of the game, of the open scene, and of one element. */
export function VariablesPanel({ elementId }: { elementId: string | null }): ReactElement {
  const translate = useTranslator(variableMessages);
  const scene = useRecord(
    'scene',
    useEditorState((state) => state.containerId),
  );
  const element = useRecord('element', elementId);
  return (
    <ScrollContent>
      <VariablesCard scope="global" ownerId={null} title={translate('global')} />
      {scene && (
        <VariablesCard
          scope="scene"
          ownerId={scene.id}
          title={`${translate('scene')} · ${scene.name}`}
        />
      )}
      {element && (
        <VariablesCard
          scope="element"
          ownerId={element.id}
          title={`${translate('element')} · ${element.name}`}
        />
      )}
    </ScrollContent>
  );
}

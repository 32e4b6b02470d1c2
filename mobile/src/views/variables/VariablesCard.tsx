import { listElementVariables, sortVariables } from '@glowsmith/engine/project/visibleVariables';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { SectionCard } from '~/components/SectionCard';
import { useDialogs } from '~/contexts/DialogContext';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { variableMessages } from '~/locales/variables';

import type { VariableScope } from './NewVariableDialog';
import { NewVariableDialog } from './NewVariableDialog';
import { VariableRow } from './VariableRow';

const SCOPE_ICONS = { global: 'globe', scene: 'clapperboard', element: 'variable' } as const;

interface VariablesCardProps {
  scope: VariableScope;
  /** The scene or the element; null for the global scope. */
  ownerId: string | null;
  title: string;
}

export function VariablesCard({ scope, ownerId, title }: VariablesCardProps): ReactElement {
  const translate = useTranslator(variableMessages);
  const { showDialog } = useDialogs();
  const containerId = useEditorState((state) => state.containerId);
  const elementId = useProjectSelector((store) => store.findRecord('element', ownerId)?.id);
  const variables = useProjectSelector((store) => {
    const element = store.findRecord('element', ownerId);
    return element
      ? listElementVariables(store, element.id)
      : sortVariables(store.listOwnedBy('variable', ownerId));
  });
  return (
    <SectionCard title={title} icon={SCOPE_ICONS[scope]}>
      {variables.length === 0 && (
        <AppText variant="caption" color="mutedText">
          {translate(`${scope}Hint`)}
        </AppText>
      )}
      {variables.map((variable) => (
        <VariableRow key={variable.name} variable={variable} ownerId={ownerId} />
      ))}
      <Button
        label={translate('addVariable')}
        icon="plus"
        onPress={() =>
          showDialog((close) => (
            <NewVariableDialog
              containerId={containerId}
              elementId={elementId}
              initialScope={scope}
              onClose={close}
            />
          ))
        }
      />
    </SectionCard>
  );
}

import { addVariable } from '@glowsmith/engine/project/edits/variableEdits';
import type { VariableRecord, VariableType } from '@glowsmith/engine/project/records/variable';
import { VARIABLE_TYPES } from '@glowsmith/engine/project/records/variable';
import type { ReactElement } from 'react';
import { useState } from 'react';

import { TextField } from '~/atoms/TextField';
import { Dialog } from '~/components/overlays/Dialog';
import { OptionRow } from '~/components/properties/OptionRow';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { variableMessages } from '~/locales/variables';

export type VariableScope = VariableRecord['scope'];

interface NewVariableDialogProps {
  containerId: string;
  elementId?: string;
  initialScope?: VariableScope;
  initialType?: VariableType;
  /** Receives the new variable's id, or null if the user cancels. */
  onClose(variableId: string | null): void;
}

export function NewVariableDialog({
  containerId,
  elementId,
  initialScope = 'global',
  initialType = 'number',
  onClose,
}: NewVariableDialogProps): ReactElement {
  const { store, history } = useProjectSession();
  const translate = useTranslator(variableMessages);
  const translateCommon = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  const [name, setName] = useState('');
  const [type, setType] = useState(initialType);
  const [scope, setScope] = useState(initialScope);
  const [errorText, setErrorText] = useState<string | null>(null);
  // A prefab has no scene scope.
  const ownerIdByScope = {
    global: null,
    scene: store.findRecord('scene', containerId)?.id,
    element: elementId,
  };
  const scopes = (['global', 'scene', 'element'] as const).filter(
    (value) => ownerIdByScope[value] !== undefined,
  );

  function createVariable(): void {
    try {
      const ownerId = ownerIdByScope[scope] ?? null;
      onClose(
        history.applyEdit((transaction) => addVariable(transaction, { name, type, ownerId })).id,
      );
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  return (
    <Dialog
      title={translate('newVariable')}
      onClose={() => onClose(null)}
      buttons={[
        { label: translateCommon('cancel'), onPress: () => onClose(null) },
        { label: translateCommon('create'), variant: 'filled', onPress: createVariable },
      ]}
    >
      <TextField
        label={translateCommon('name')}
        placeholder="score"
        isCode
        autoFocus
        value={name}
        errorText={errorText}
        onChangeText={setName}
        onSubmitEditing={createVariable}
      />
      <OptionRow
        label={translate('type')}
        options={VARIABLE_TYPES.map((value) => ({ value, label: translate(value) }))}
        value={type}
        onChange={setType}
      />
      <OptionRow
        label={translate('scope')}
        options={scopes.map((value) => ({ value, label: translate(value) }))}
        value={scope}
        onChange={setScope}
      />
    </Dialog>
  );
}

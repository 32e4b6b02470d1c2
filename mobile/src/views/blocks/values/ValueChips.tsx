import { createArgument, createBlock, readLocal } from '@glowsmith/engine/blocks/blockBuilder';
import type { BlockScope } from '@glowsmith/engine/blocks/blockScope';
import type { ResolvedSlot } from '@glowsmith/engine/blocks/expressions/expressionDraft';
import {
  EXPRESSION_TYPE_BY_VARIABLE_TYPE,
  isAssignable,
  isVector,
  toExpressionType,
} from '@glowsmith/engine/blocks/valueTypes';
import { findConstant } from '@glowsmith/engine/blocks/blockTree';
import { ZERO_VECTOR } from '@glowsmith/engine/catalog/gameplay/functionGroups';
import type { BlockArgument } from '@glowsmith/engine/project/records/blocks';
import { VARIABLE_TYPES } from '@glowsmith/engine/project/records/variable';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '~/atoms/Chip';
import { useDialogs } from '~/contexts/DialogContext';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { variableMessages } from '~/locales/variables';
import { NewVariableDialog } from '~/views/variables/NewVariableDialog';

import { useBlockTexts } from '../useBlockTexts';
import { findOwnerElementId, listScopeVariables } from './scopeOwner';
import type { PickedArgument } from './useArgumentPicker';
import { hasPicker, useArgumentPicker } from './useArgumentPicker';

interface ValueChipsProps {
  scope: BlockScope;
  slot: ResolvedSlot;
  onChoose(argument: PickedArgument): void;
}

function readVariable(variableId: string): BlockArgument {
  return { block: createBlock('getVariable', { variable: variableId }) };
}

/** What can fill a slot besides a typed constant. Only values of the slot's type are offered. */
export function ValueChips({ scope, slot, onChoose }: ValueChipsProps): ReactElement {
  const translate = useTranslator(blockEditorMessages);
  const translateVariables = useTranslator(variableMessages);
  const texts = useBlockTexts();
  const { showDialog } = useDialogs();
  const { pickArgument, pickExpression } = useArgumentPicker();
  const containerId = useEditorState((state) => state.containerId);
  const { type } = slot;
  const variables = useProjectSelector(() =>
    listScopeVariables(scope, containerId).filter((variable) =>
      isAssignable(EXPRESSION_TYPE_BY_VARIABLE_TYPE[variable.type], type),
    ),
  );
  const constant = findConstant(slot.block, slot.slotName);
  const newVariableType =
    VARIABLE_TYPES.find(
      (candidate) => EXPRESSION_TYPE_BY_VARIABLE_TYPE[candidate] === toExpressionType(type),
    ) ?? (isAssignable('number', type) ? 'number' : undefined);

  async function createVariable(): Promise<void> {
    const id = await showDialog<string | null>((close) => (
      <NewVariableDialog
        containerId={containerId}
        elementId={findOwnerElementId(scope)}
        initialType={newVariableType}
        onClose={close}
      />
    ));
    if (
      id &&
      isAssignable(
        EXPRESSION_TYPE_BY_VARIABLE_TYPE[scope.reader.getRecord('variable', id).type],
        type,
      )
    )
      onChoose(readVariable(id));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {hasPicker(type) && (
        <Chip
          icon="list"
          label={translate('choose')}
          onPress={async () => onChoose(await pickArgument(scope, slot))}
        />
      )}
      {type === 'vector' && (
        <Chip
          icon="move-3d"
          label={translate('vector')}
          onPress={() =>
            onChoose(createArgument(slot.slot, isVector(constant) ? constant : ZERO_VECTOR))
          }
        />
      )}
      {type !== 'list' && (
        <Chip
          icon="square-function"
          label={translate(type === 'boolean' ? 'condition' : 'moreValues')}
          onPress={async () => onChoose(await pickExpression(scope, slot))}
        />
      )}
      {scope.locals
        .filter((local) => isAssignable(local.type, type))
        .map((local) => (
          <Chip
            key={local.name}
            icon="square-dot"
            label={texts.getLocalLabel(local)}
            onPress={() => onChoose({ block: readLocal(local.name) })}
          />
        ))}
      {variables.map(({ id, name }) => (
        <Chip key={id} icon="variable" label={name} onPress={() => onChoose(readVariable(id))} />
      ))}
      {newVariableType && (
        <Chip icon="plus" label={translateVariables('newVariable')} onPress={createVariable} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -16 },
  chips: { gap: 6, paddingHorizontal: 16 },
});

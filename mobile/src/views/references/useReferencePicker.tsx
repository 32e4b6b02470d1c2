import type { AssetType } from '@glowsmith/engine/catalog/propertyDeclarations';
import { addTag } from '@glowsmith/engine/project/edits/settingsEdits';

import { ChoiceSheet } from '~/components/choices/ChoiceSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useEditorStore } from '~/contexts/EditorStateContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { inspectorMessages } from '~/locales/inspector';
import { variableMessages } from '~/locales/variables';
import { AssetPickerSheet } from '~/views/files/picker/AssetPickerSheet';
import { NewVariableDialog } from '~/views/variables/NewVariableDialog';

import type { ListedReferenceType } from './referenceChoices';
import { listReferenceChoices } from './referenceChoices';

export type ReferenceType = ListedReferenceType | AssetType;

export interface ReferenceRequest {
  title: string;
  referenceType: ReferenceType;
  /** The element whose clips and variables are offered. */
  elementId?: string;
  selectedValue?: string | null;
  isOptional?: boolean;
  isChoiceAllowed?(value: string): boolean;
}

/** An id or a name; null for "None"; undefined if the user cancels. */
type PickedReference = string | null | undefined;

export function isAssetType(type: ReferenceType): type is AssetType {
  return ['image', 'sound', 'animation', 'glb', 'font'].includes(type);
}

export function useReferencePicker(): (request: ReferenceRequest) => Promise<PickedReference> {
  const { store, history } = useProjectSession();
  const editorStore = useEditorStore();
  const { showDialog, promptText } = useDialogs();
  const translate = useTranslator(inspectorMessages);
  const translateCommon = useTranslator(commonMessages);
  const translateVariable = useTranslator(variableMessages);

  async function createTag(): Promise<string | null> {
    const name = await promptText({
      title: translate('newTag'),
      label: translateCommon('name'),
      onSubmit: (text) => history.applyEdit((transaction) => addTag(transaction, text)),
    });
    return name?.trim() ?? null;
  }

  return ({ referenceType, elementId, isChoiceAllowed = () => true, ...sheetProps }) => {
    if (isAssetType(referenceType)) {
      return showDialog<PickedReference>((close) => (
        <AssetPickerSheet
          title={sheetProps.title}
          assetType={referenceType}
          selectedId={sheetProps.selectedValue ?? null}
          onSelect={close}
          onClose={() => close(undefined)}
        />
      ));
    }
    const { containerId } = editorStore.getState();
    const choices = listReferenceChoices(store, referenceType, { containerId, elementId }).filter(
      ({ value }) => isChoiceAllowed(value),
    );
    const creations = new Map([
      ['tag', { label: translate('newTag'), create: createTag }],
      [
        'variable',
        {
          label: translateVariable('newVariable'),
          create: () =>
            showDialog<string | null>((close) => (
              <NewVariableDialog containerId={containerId} elementId={elementId} onClose={close} />
            )),
        },
      ],
    ]);
    return showDialog<PickedReference>((close) => (
      <ChoiceSheet
        {...sheetProps}
        choices={choices}
        creation={creations.get(referenceType)}
        onClose={close}
      />
    ));
  };
}

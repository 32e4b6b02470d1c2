import { createFileEntry } from '@glowsmith/engine/assets/projectTree';
import { getFileName } from '@glowsmith/engine/files/paths';
import { attachScript } from '@glowsmith/engine/project/edits/scriptEdits';
import { deriveId } from '@glowsmith/engine/project/primitives';
import { useQueryClient } from '@tanstack/react-query';

import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useToast } from '~/contexts/ToastContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useShowSource } from '~/hooks/useShowSource';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';
import { useWorkerTasks } from '~/services/worker/workerTasks';
import { useEntryActions } from '~/views/files/browser/useEntryActions';
import { useReferencePicker } from '~/views/references/useReferencePicker';

import { ApiReferenceSheet } from './ApiReferenceSheet';
import { getApiReferenceQuery } from './getApiReferenceQuery';
import { TextSettingsSheet } from './TextSettingsSheet';
import type { CodeChannel } from './useCodePage';

export interface ScriptActions {
  /** Opens the declaration of the name at the cursor, or its entry in the API reference. */
  goToDefinition(channel: CodeChannel): void;
  showScriptMenu(channel: CodeChannel): void;
}

export function useScriptActions(path: string, openSearch: () => void): ScriptActions {
  const { store } = useProjectSession();
  const queryClient = useQueryClient();
  const runWorkerTask = useWorkerTasks();
  const translate = useTranslator(codeMessages);
  const { showDialog, showActionMenu } = useDialogs();
  const { showToast, showError } = useToast();
  const { listEditActions } = useEntryActions();
  const applyEdit = useApplyEdit();
  const showSource = useShowSource();
  const pickReference = useReferencePicker();
  const getScript = () => store.getRecord('script', deriveId(path));

  function showApiReference(initialQuery: string): void {
    showDialog<void>((close) => (
      <ApiReferenceSheet
        scriptLanguage={getScript().language}
        initialQuery={initialQuery}
        onClose={() => close()}
      />
    ));
  }

  async function showDefinition(channel: CodeChannel): Promise<void> {
    const { name, location } = await channel.sendRequest('findDefinition', null);
    if (location) return showSource(location);
    const sections = await queryClient.fetchQuery(
      getApiReferenceQuery(runWorkerTask, getScript().language),
    );
    if (sections.some(({ typeName }) => typeName === name)) showApiReference(`${name}.`);
    else if (sections.some(({ members }) => members.some((member) => member.name === name)))
      showApiReference(name);
    else showToast({ message: translate('noDefinition') });
  }

  async function attachToElement(): Promise<void> {
    const elementId = await pickReference({
      title: translate('attachToElement'),
      referenceType: 'element',
    });
    if (!elementId) return;
    applyEdit((transaction) => attachScript(transaction, elementId, path));
    showToast({
      tone: 'success',
      message: translate('attached', {
        script: getFileName(path),
        element: store.getRecord('element', elementId).name,
      }),
    });
  }

  const goToDefinition = (channel: CodeChannel): void =>
    void showDefinition(channel).catch(showError);

  function showScriptMenu(channel: CodeChannel): void {
    channel.sendEvent('runCommand', 'hideKeyboard');
    showActionMenu({
      title: getFileName(path),
      actions: [
        { label: translate('findAndReplace'), icon: 'search', onPress: openSearch },
        {
          label: translate('goToDefinition'),
          icon: 'locate-fixed',
          onPress: () => goToDefinition(channel),
        },
        {
          label: translate('apiReference'),
          icon: 'book-open',
          onPress: () => showApiReference(''),
        },
        { label: translate('attachToElement'), icon: 'link', onPress: attachToElement },
        {
          label: translate('reindent'),
          icon: 'list-indent-increase',
          onPress: () => channel.sendEvent('runCommand', 'reindent'),
        },
        {
          label: translate('textSettings'),
          icon: 'type',
          onPress: () => showDialog<void>((close) => <TextSettingsSheet onClose={() => close()} />),
        },
        ...listEditActions(createFileEntry(getScript())),
      ],
    });
  }

  return { goToDefinition, showScriptMenu };
}

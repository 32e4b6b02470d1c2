import { findCodeLanguage } from '@glowsmith/engine/project/codeLanguage';
import {
  addScript,
  attachScript,
  parseNewScriptPath,
} from '@glowsmith/engine/project/edits/scriptEdits';
import type { ScriptLanguage } from '@glowsmith/engine/project/primitives';
import { SCRIPT_LANGUAGES } from '@glowsmith/engine/project/primitives';
import type { ScriptRecord } from '@glowsmith/engine/project/records/textFiles';

import { ChoiceSheet } from '~/components/choices/ChoiceSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';
import { commonMessages } from '~/locales/common';
import { projectOptionMessages } from '~/locales/projectOptions';
import { useWorkerTasks } from '~/services/worker/workerTasks';

/** Turns the element name "big rock 2" into the class name `BigRock2`. */
function suggestClassName(elementName: string): string {
  const words = elementName.match(/[\p{L}\p{Nd}]+/gu) ?? [];
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join('');
}

/** Returns a function that asks for a name, adds the script and attaches it to `elementIds`. It resolves to null on cancel. */
export function useCreateScript(): (
  elementIds?: readonly string[],
) => Promise<ScriptRecord | null> {
  const { store, history } = useProjectSession();
  const { showDialog, promptText } = useDialogs();
  const runWorkerTask = useWorkerTasks();
  const translate = useTranslator(codeMessages);
  const translateCommon = useTranslator(commonMessages);
  const translateOption = useTranslator(projectOptionMessages);

  async function pickLanguage(): Promise<ScriptLanguage | undefined> {
    const choice = await showDialog<string | null | undefined>((close) => (
      <ChoiceSheet
        title={translate('chooseLanguage')}
        choices={SCRIPT_LANGUAGES.map((value) => ({
          value,
          title: translateOption(value),
          icon: 'file-code',
        }))}
        onClose={close}
      />
    ));
    return SCRIPT_LANGUAGES.find((language) => language === choice);
  }

  return async (elementIds = []) => {
    const language = findCodeLanguage(store) ?? (await pickLanguage());
    if (!language) return null;
    let script: ScriptRecord | null = null;
    await promptText({
      title: translate('newScript'),
      message: translate('newScriptHint', { language: translateOption(language) }),
      label: translateCommon('name'),
      initialValue: suggestClassName(
        store.findRecord('element', elementIds.at(0) ?? null)?.name ?? '',
      ),
      placeholder: 'Player',
      isCode: true,
      confirmLabel: translateCommon('create'),
      async onSubmit(name) {
        const path = parseNewScriptPath(name, language);
        const source = await runWorkerTask('createStarterSource', { language, path });
        script = history.applyEdit((transaction) => {
          const addedScript = addScript(transaction, path, source);
          for (const id of elementIds) attachScript(transaction, id, addedScript.path);
          return addedScript;
        });
      },
    });
    return script;
  };
}

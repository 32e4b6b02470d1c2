import { getFileName } from '@glowsmith/engine/files/paths';
import { attachScript } from '@glowsmith/engine/project/edits/scriptEdits';
import type { ReactElement } from 'react';

import { Chip } from '~/atoms/Chip';
import { ChoiceSheet } from '~/components/choices/ChoiceSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';
import { useCreateScript } from '~/views/code/useCreateScript';

/** Attaches one of the project's scripts, or a new one, to each selected element. */
export function AddScriptChip({ elementIds }: { elementIds: readonly string[] }): ReactElement {
  const { store } = useProjectSession();
  const translate = useTranslator(codeMessages);
  const { showDialog } = useDialogs();
  const applyEdit = useApplyEdit();
  const createScript = useCreateScript();

  function isAttachedToAll(path: string): boolean {
    return elementIds.every((id) =>
      store.getRecord('element', id).scripts.some((attachment) => attachment.path === path),
    );
  }

  async function pickScript(): Promise<void> {
    const paths = store
      .listRecords('script')
      .map(({ path }) => path)
      .filter((path) => !isAttachedToAll(path))
      .sort();
    if (paths.length === 0) return void createScript(elementIds);
    const path = await showDialog<string | null | undefined>((close) => (
      <ChoiceSheet
        title={translate('addScript')}
        choices={paths.map((value) => ({ value, title: getFileName(value), icon: 'file-code' }))}
        creation={{
          label: translate('newScript'),
          create: async () => (await createScript(elementIds))?.path ?? null,
        }}
        onClose={close}
      />
    ));
    if (path)
      applyEdit((transaction) => elementIds.forEach((id) => attachScript(transaction, id, path)));
  }

  return <Chip label={translate('addScript')} icon="file-code" onPress={pickScript} />;
}

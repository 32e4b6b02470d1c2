import { KeystoreLibrary } from '@glowsmith/engine/export/keystore/KeystoreLibrary';
import { useQuery } from '@tanstack/react-query';

import { useDialogs } from '~/contexts/DialogContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { exportMessages } from '~/locales/export';
import { useWorkerTasks } from '~/services/worker/workerTasks';

import { CreateKeystoreDialog } from './CreateKeystoreDialog';

export interface KeystoreActions {
  fileNames: string[];
  createKeystore(): Promise<void>;
  importKeystore(): Promise<void>;
  backUpKeystore(fileName: string): Promise<void>;
  removeKeystore(fileName: string): Promise<void>;
}

export function useKeystoreLibrary(): KeystoreLibrary {
  const { fileSystem, documentDirectory } = useServices();
  return new KeystoreLibrary(fileSystem, documentDirectory);
}

/** `selectKeystore` receives a new keystore, with its password if it was just created, or '' after a removal. */
export function useKeystores(
  selectKeystore: (fileName: string, password?: string) => void,
): KeystoreActions {
  const { fileSystem, filePicker, sharing } = useServices();
  const translate = useTranslator(exportMessages);
  const translateCommon = useTranslator(commonMessages);
  const { confirm, showDialog } = useDialogs();
  const { showError } = useToast();
  const runWorkerTask = useWorkerTasks();
  const library = useKeystoreLibrary();
  const { data: fileNames = [], refetch } = useQuery({
    queryKey: ['keystores'],
    queryFn: () => library.listFileNames(),
  });

  const backUpKeystore = (fileName: string) =>
    sharing.shareFile(library.getPath(fileName), 'application/octet-stream').catch(showError);

  async function createKeystore(): Promise<void> {
    const created = await showDialog<{ fileName: string; password: string } | null>((close) => (
      <CreateKeystoreDialog
        onCancel={() => close(null)}
        onSubmit={async (options) => {
          const fileName = await library.addKeystore(
            options.ownerName,
            await runWorkerTask('createKeystore', options),
          );
          close({ fileName, password: options.password });
        }}
      />
    ));
    if (!created) return;
    await refetch();
    selectKeystore(created.fileName, created.password);
    const question = {
      title: translate('backUpTitle'),
      message: translate('backUpMessage'),
      confirmLabel: translate('backUp'),
      cancelLabel: translate('later'),
    };
    if (await confirm(question)) await backUpKeystore(created.fileName);
  }

  async function importKeystore(): Promise<void> {
    const [file] = await filePicker.pickDocuments({ allowsMultiple: false });
    if (!file) return;
    selectKeystore(await library.importKeystore(file).finally(() => fileSystem.remove(file.path)));
    await refetch();
  }

  async function removeKeystore(fileName: string): Promise<void> {
    const question = {
      title: translate('deleteFile', { fileName }),
      message: translate('deleteKeystoreMessage'),
      confirmLabel: translateCommon('delete'),
      isDestructive: true,
    };
    if (!(await confirm(question))) return;
    await library.removeKeystore(fileName);
    selectKeystore(fileNames.find((otherName) => otherName !== fileName) ?? '');
    await refetch();
  }

  return {
    fileNames,
    createKeystore,
    backUpKeystore,
    importKeystore: () => importKeystore().catch(showError),
    removeKeystore: (fileName) => removeKeystore(fileName).catch(showError),
  };
}

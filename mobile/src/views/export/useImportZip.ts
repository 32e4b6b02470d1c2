import { useServices } from '~/contexts/ServicesContext';
import { useProgressDialog } from '~/hooks/useProgressDialog';
import { useTranslator } from '~/hooks/useTranslator';
import { exportMessages } from '~/locales/export';
import { createZipWorker } from '~/services/worker/createExportWorker';
import { useWorkerTasks } from '~/services/worker/workerTasks';

import { useAddProject } from './useAddProject';

/** Returns a function that asks for a project ZIP, and opens it as a new project. */
export function useImportZip(): () => Promise<void> {
  const { fileSystem, filePicker } = useServices();
  const translate = useTranslator(exportMessages);
  const runWorkerTask = useWorkerTasks();
  const runWithProgress = useProgressDialog();
  const addProject = useAddProject();

  function extractArchive(archivePath: string, filesDirectory: string): Promise<void> {
    const message = translate('unpacking');
    return runWithProgress(
      { title: translate('importZip'), message },
      async (signal, reportProgress) => {
        const { extractProjectZip } = await import('@glowsmith/engine/export/projectZip');
        const worker = createZipWorker(runWorkerTask, signal);
        await extractProjectZip({
          fileSystem,
          worker,
          archivePath,
          filesDirectory,
          signal,
          onProgress: (fraction) => reportProgress({ message, fraction }),
        });
      },
    );
  }

  return async () => {
    const [file] = await filePicker.pickDocuments({ allowsMultiple: false });
    if (file)
      await addProject(({ filesDirectory }) => extractArchive(file.path, filesDirectory)).finally(
        () => fileSystem.remove(file.path),
      );
  };
}

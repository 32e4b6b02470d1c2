import type { ExportRequest } from '@glowsmith/engine/export/Builder';
import { EXPORT_FILE_TYPES, type ExportFormat } from '@glowsmith/engine/export/exportFormats';
import { ExportHistory, type ExportJob } from '@glowsmith/engine/export/ExportHistory';
import { ProjectBuilder } from '@glowsmith/engine/export/ProjectBuilder';
import { getPlayerPageName } from '@glowsmith/engine/player/gameRecords';
import { compileInWorker } from '@glowsmith/engine/worker/compileInWorker';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useLanguage } from '~/contexts/SettingsContext';
import { useToast } from '~/contexts/ToastContext';
import { useProgressDialog } from '~/hooks/useProgressDialog';
import { useTranslator } from '~/hooks/useTranslator';
import { exportMessages } from '~/locales/export';
import { createExportWorker } from '~/services/worker/createExportWorker';
import { useWorkerTasks } from '~/services/worker/workerTasks';

export interface Exports {
  jobs: UseQueryResult<ExportJob[]>;
  /** Shows progress, and then the share sheet. Rejects if the build fails or is cancelled. */
  exportProject(format: ExportFormat, signing?: ExportRequest['signing']): Promise<void>;
  shareJob(job: ExportJob): void;
  removeJob(job: ExportJob): Promise<void>;
}

export function useExports(): Exports {
  const { fileSystem, cryptography, sharing, loadBundledFile } = useServices();
  const session = useProjectSession();
  const language = useLanguage();
  const translate = useTranslator(exportMessages);
  const { showToast, showError } = useToast();
  const runWorkerTask = useWorkerTasks();
  const runWithProgress = useProgressDialog();
  const history = new ExportHistory(fileSystem, session.localDirectory);
  const jobs = useQuery({
    queryKey: ['exportJobs', session.localId],
    queryFn: () => history.listJobs(),
  });

  function shareJob(job: ExportJob): void {
    sharing
      .shareFile(history.getOutputPath(job), EXPORT_FILE_TYPES[job.format].mimeType)
      .catch(showError);
  }

  async function exportProject(
    format: ExportFormat,
    signing?: ExportRequest['signing'],
  ): Promise<void> {
    const description = {
      title: translate('exporting', { format: translate(format) }),
      message: translate('checking'),
    };
    const job = await runWithProgress(description, async (signal, reportProgress) => {
      await session.save();
      const builder = new ProjectBuilder({
        fileSystem,
        worker: createExportWorker(runWorkerTask, cryptography, signal),
        compileProject: (reader) => compileInWorker(runWorkerTask, reader, signal),
        loadPlayerArchive: (dimension) => loadBundledFile(`${getPlayerPageName(dimension)}.zip`),
      });
      return history.runJob(builder, {
        format,
        signing,
        language,
        signal,
        reader: session.store,
        filesDirectory: session.filesDirectory,
        onProgress: ({ step, fraction }) => reportProgress({ message: translate(step), fraction }),
      });
    }).finally(jobs.refetch);
    showToast({ tone: 'success', message: translate('ready', { fileName: job.fileName }) });
    shareJob(job);
  }

  async function removeJob(job: ExportJob): Promise<void> {
    await history.removeJob(job.id).catch(showError);
    await jobs.refetch();
  }

  return { jobs, exportProject, shareJob, removeJob };
}

import type {
  ImportOptions,
  ImportReport,
  ImportTarget,
} from '@glowsmith/engine/assets/import/importContract';
import type { SourceFile } from '@glowsmith/engine/assets/import/SourceFile';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import { createStore } from 'zustand';

import { useDialogs } from '~/contexts/DialogContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { assetImportMessages } from '~/locales/assetImport';
import type { PickedFile } from '~/services/FilePicker';
import { createZipWorker } from '~/services/worker/createExportWorker';
import { useWorkerTasks } from '~/services/worker/workerTasks';

import type { ImportStatus } from './ImportDialog';
import { ImportDialog } from './ImportDialog';
import { ImportReportSheet } from './ImportReportSheet';
import { createAssetConverter, removePickedFiles, toSourceFile } from './importServices';

type BatchOptions = Pick<ImportOptions, 'directory' | 'companionFiles' | 'storeListingId'>;
export type ImportSource = 'photos' | 'documents';

/** Each function shows its own progress and outcome, and resolves with the assets that it added. */
export interface AssetImport {
  pickAndImport(
    target: ImportTarget,
    options: { source: ImportSource; directory?: string },
  ): Promise<AssetRecord[]>;
  importSourceFiles(
    target: ImportTarget,
    files: readonly SourceFile[],
    options?: BatchOptions,
  ): Promise<AssetRecord[]>;
  importPack(
    target: ImportTarget,
    bytes: Uint8Array,
    options?: { entryPaths?: readonly string[]; storeListingId?: string },
  ): Promise<AssetRecord[]>;
}

export function useAssetImport(): AssetImport {
  const { fileSystem, filePicker, cryptography } = useServices();
  const runWorkerTask = useWorkerTasks();
  const { showDialog } = useDialogs();
  const { showToast, showError } = useToast();
  const translate = useTranslator(assetImportMessages);

  async function runBatch(
    target: ImportTarget,
    files: readonly SourceFile[],
    options?: BatchOptions,
  ): Promise<ImportReport> {
    const { importFiles } = await import('@glowsmith/engine/assets/import/importFiles');
    const controller = new AbortController();
    const status = createStore<ImportStatus>(() => ({
      progress: { fileName: '', completedCount: 0, totalCount: files.length },
      question: null,
    }));
    const requestedFiles: PickedFile[] = [];
    const report = importFiles(target, files, {
      ...options,
      converter: createAssetConverter(runWorkerTask, controller.signal),
      hashBytes: cryptography.computeSha256,
      signal: controller.signal,
      onProgress: (progress) => status.setState({ progress }),
      async requestMissingFile(request) {
        const shouldPickFile = await new Promise<boolean>((answer) =>
          status.setState({ question: { ...request, answer } }),
        );
        status.setState({ question: null });
        const [file] = shouldPickFile
          ? await filePicker.pickDocuments({ allowsMultiple: false })
          : [];
        if (!file) return null;
        requestedFiles.push(file);
        return toSourceFile(fileSystem, file);
      },
    });
    await showDialog<unknown>((close) => {
      report.then(close, close);
      return <ImportDialog status={status} onCancel={() => controller.abort()} />;
    });
    await removePickedFiles(fileSystem, requestedFiles);
    return report;
  }

  async function presentOutcome(
    runImport: () => Promise<ImportReport | null>,
  ): Promise<AssetRecord[]> {
    const report = await runImport().catch(showError);
    if (!report) return [];
    const { importedFiles, failedFiles } = report;
    if (failedFiles.length > 0 || importedFiles.some(({ notices }) => notices.length > 0))
      await showDialog<void>((close) => (
        <ImportReportSheet report={report} onClose={() => close()} />
      ));
    else
      showToast({
        tone: 'success',
        message: translate('importedCount', { count: importedFiles.length }),
      });
    return importedFiles.map(({ asset }) => asset);
  }

  return {
    importSourceFiles: (target, files, options) =>
      presentOutcome(() => runBatch(target, files, options)),
    pickAndImport: (target, { source, directory }) =>
      presentOutcome(async () => {
        const pickOptions = { allowsMultiple: true };
        const pickedFiles = await (source === 'photos'
          ? filePicker.pickImages(pickOptions)
          : filePicker.pickDocuments(pickOptions));
        if (pickedFiles.length === 0) return null;
        const files = pickedFiles.map((file) => toSourceFile(fileSystem, file));
        return runBatch(target, files, { directory }).finally(() =>
          removePickedFiles(fileSystem, pickedFiles),
        );
      }),
    importPack: (target, bytes, { entryPaths, storeListingId } = {}) =>
      presentOutcome(async () => {
        const { planPackImport, readResourcePack } =
          await import('@glowsmith/engine/assets/packs/readResourcePack');
        const { files, ...options } = planPackImport(
          await readResourcePack(bytes, createZipWorker(runWorkerTask)),
          entryPaths,
        );
        return runBatch(target, files, { ...options, storeListingId });
      }),
  };
}

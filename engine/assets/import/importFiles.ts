import { throwIfCancelled } from '../../errors/cancellation';
import { getFileName } from '../../files/paths';
import type { Transaction } from '../../project/ProjectReader';
import { yieldToEventLoop } from '../../tasks/steps';
import { findImportableType } from '../assetFormats';
import { collectUsedPaths, reserveAssetPath } from '../assetPaths';
import type { BatchStorage } from './ImportBatch';
import { ImportBatch } from './ImportBatch';
import type { ImportedFile, ImportOptions, ImportReport, ImportTarget } from './importContract';
import type { SourceFile } from './SourceFile';

function addPreparedFiles(
  transaction: Transaction,
  preparedFiles: readonly ImportedFile[],
): ImportedFile[] {
  const usedPaths = collectUsedPaths(transaction);
  return preparedFiles.map((file) => {
    const asset = { ...file.asset, path: reserveAssetPath(file.asset.path, usedPaths) };
    transaction.putRecord(asset);
    if (asset.path === file.asset.path) return file;
    return {
      ...file,
      asset,
      notices: [...file.notices, { code: 'renamed', name: getFileName(asset.path) }],
    };
  });
}

/**
 * Adds the valid files to the project as one undo entry, and reports the others. It overwrites
 * nothing. If `options.signal` aborts, it rejects with `cancelled` and adds no file.
 */
export async function importFiles(
  target: ImportTarget,
  files: readonly SourceFile[],
  options: ImportOptions,
): Promise<ImportReport> {
  const storage: BatchStorage = {
    reader: target.store,
    readContent: (asset) => target.readAssetContent(asset),
    storeContent: (asset, bytes) => target.addAssetContent(asset.contentHash, bytes),
  };
  const batch = new ImportBatch(storage, files, options);
  const failures: { file: SourceFile; error: unknown }[] = [];
  for (const [index, file] of files.entries()) {
    options.onProgress?.({
      fileName: getFileName(file.path),
      completedCount: index,
      totalCount: files.length,
    });
    await yieldToEventLoop();
    throwIfCancelled(options.signal);
    await batch.prepareFile(file).catch((error: unknown) => failures.push({ file, error }));
  }
  await yieldToEventLoop();
  throwIfCancelled(options.signal);

  // A model's `.bin` file is no asset, and no mistake either.
  const isModelData = (file: SourceFile): boolean =>
    batch.embeddedFiles.has(file) && !findImportableType(file.path);
  return {
    importedFiles: target.history.applyEdit((transaction) =>
      addPreparedFiles(transaction, batch.preparedFiles),
    ),
    failedFiles: failures
      .filter(({ file }) => !isModelData(file))
      .map(({ file, error }) => ({ fileName: getFileName(file.path), error })),
  };
}

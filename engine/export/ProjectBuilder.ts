import { BYTES_PER_MEGABYTE } from '../assets/assetLimits';
import type { ProjectCompilation } from '../compiler/compileProject';
import { describeProblem, formatProblem } from '../compiler/diagnostics/describeProblem';
import { AppError } from '../errors/AppError';
import { throwIfCancelled } from '../errors/cancellation';
import type { FileSystem } from '../files/FileSystem';
import { listFiles } from '../files/listFiles';
import { getExtension, joinPath } from '../files/paths';
import { listStandaloneFiles } from '../player/standaloneFiles';
import type { Dimension } from '../project/primitives';
import type { ProjectReader } from '../project/ProjectReader';
import { isFileAsset } from '../project/records/asset';
import { writeAab } from './android/aab/writeAab';
import { writeApk } from './android/apk/writeApk';
import type { ArchiveFile } from './ArchiveFile';
import type { Builder, ExportRequest } from './Builder';
import { listDesktopFiles } from './desktopFiles';
import { findIconAsset, findSettingsErrors, readExportSettings } from './exportSettings';
import type { ExportWorker } from './ExportWorker';
import { listProjectZipFiles } from './projectZip';
import { type ArchiveTarget, writeArchive } from './writeArchive';

export const MIN_FREE_MEGABYTES = 200;
/** Where each step starts in the progress of the whole export. */
const STEP_FRACTIONS = { checking: 0, compiling: 0.08, packing: 0.15, signing: 0.9 };

export interface BuilderServices {
  fileSystem: FileSystem;
  worker: ExportWorker;
  compileProject(reader: ProjectReader): Promise<ProjectCompilation>;
  /** Returns the player page's ZIP, as `npm run build:pages` writes it. */
  loadPlayerArchive(dimension: Dimension): Promise<Uint8Array>;
}

/** Builds every export format, with no network and no SDK. */
export class ProjectBuilder implements Builder {
  constructor(private readonly services: BuilderServices) {}

  async build(request: ExportRequest): Promise<void> {
    const { fileSystem, worker } = this.services;
    const { outputPath, signal, onProgress } = request;
    onProgress?.({ step: 'checking', fraction: STEP_FRACTIONS.checking });
    if ((await fileSystem.getFreeSpaceBytes()) < MIN_FREE_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new AppError('export.storageLow', { required: MIN_FREE_MEGABYTES });
    }

    const archivePath = `${outputPath}.partial`;
    function reportPacking(packedFraction: number): void {
      const step = packedFraction === 1 && request.signing ? 'signing' : 'packing';
      onProgress?.({
        step,
        fraction:
          STEP_FRACTIONS.packing +
          packedFraction * (STEP_FRACTIONS.signing - STEP_FRACTIONS.packing),
      });
    }
    await fileSystem.remove(archivePath);
    try {
      await this.writeFormat(request, {
        fileSystem,
        worker,
        archivePath,
        signal,
        onProgress: reportPacking,
      });
      throwIfCancelled(signal);
      await fileSystem.remove(outputPath);
      await fileSystem.move(archivePath, outputPath);
    } finally {
      await fileSystem.remove(archivePath);
    }
  }

  private async writeFormat(request: ExportRequest, target: ArchiveTarget): Promise<void> {
    switch (request.format) {
      case 'project-zip':
        // Not compiled, so that unfinished work can be backed up and shared.
        return writeArchive(
          target,
          await listProjectZipFiles(target.fileSystem, request.filesDirectory, request.outputPath),
        );
      case 'web-zip':
        return writeArchive(target, await this.listGameFiles(request));
      case 'desktop':
        return writeArchive(
          target,
          listDesktopFiles(request.reader.getProject(), await this.listGameFiles(request)),
        );
      case 'apk':
      case 'aab':
        return this.writeAndroidApp(request, target);
    }
  }

  private async writeAndroidApp(request: ExportRequest, target: ArchiveTarget): Promise<void> {
    const { fileSystem, worker } = this.services;
    const { reader, filesDirectory, signing } = request;
    const project = reader.getProject();
    const settings = await readExportSettings(fileSystem, filesDirectory, project);
    const [settingsError] = findSettingsErrors(settings, reader).values();
    if (settingsError) throw settingsError;
    if (!signing) throw new AppError('export.keystoreRequired');
    const key = await worker.unlockKeystore(signing.keystore, signing.credentials);

    const gameFiles = await this.listGameFiles(request);
    const iconAsset = findIconAsset(reader, settings.iconAssetId);
    const icon = iconAsset
      ? {
          extension: getExtension(iconAsset.path),
          bytes: await fileSystem.readBytes(joinPath(filesDirectory, iconAsset.path)),
        }
      : { extension: 'png', bytes: await worker.drawDefaultIcon() };
    const writeApp = request.format === 'apk' ? writeApk : writeAab;
    await writeApp(target, { ...settings, orientation: project.orientation, icon, gameFiles }, key);
  }

  private async listGameFiles({
    reader,
    filesDirectory,
    language,
    onProgress,
  }: ExportRequest): Promise<ArchiveFile[]> {
    const { fileSystem, compileProject, loadPlayerArchive } = this.services;
    onProgress?.({ step: 'compiling', fraction: STEP_FRACTIONS.compiling });
    const { code, problems } = await compileProject(reader);
    if (code === null) {
      const [firstError] = problems.filter(({ severity }) => severity === 'error');
      // A block or an element has only an id, which means nothing to a creator.
      const describeError = 'path' in firstError.location ? formatProblem : describeProblem;
      throw new AppError('export.compileFailed', { problem: describeError(firstError, language) });
    }
    const existingPaths = new Set(await listFiles(fileSystem, filesDirectory, ['.git']));
    const missingAsset = reader
      .listRecords('asset')
      .find((asset) => isFileAsset(asset) && !existingPaths.has(asset.path));
    if (missingAsset) throw new AppError('project.fileMissing', { path: missingAsset.path });

    return listStandaloneFiles({
      reader,
      code,
      playerArchive: await loadPlayerArchive(reader.getProject().dimension),
      readAssetContent: (asset) => fileSystem.readBytes(joinPath(filesDirectory, asset.path)),
    });
  }
}

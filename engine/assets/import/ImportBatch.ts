import { AppError } from '../../errors/AppError';
import { throwIfCancelled } from '../../errors/cancellation';
import {
  getFileName,
  getFileStem,
  getParentPath,
  joinPath,
  normalizePathCase,
} from '../../files/paths';
import type { ProjectReader } from '../../project/ProjectReader';
import type { AssetOfType, FileAsset } from '../../project/records/asset';
import { prevalidateAsset } from '../../project/records/asset';
import { runInSlices } from '../../tasks/steps';
import { findImportableType } from '../assetFormats';
import { MAX_TEXTURE_SIZE } from '../assetLimits';
import { ASSET_ROOT, sanitizeName } from '../assetPaths';
import type { DecodedProjectAsset } from './createAssetRecord';
import { createAssetRecord } from './createAssetRecord';
import { decodeAssetFile, readSourceFile } from './decodeAssetFile';
import { findDependencies } from './findDependencies';
import type { ImportedFile, ImportNotice, ImportOptions } from './importContract';
import type { SourceFile } from './SourceFile';

type ImageAsset = AssetOfType<'image'>;

/** Where a batch finds existing images and puts new contents. */
export interface BatchStorage {
  reader: ProjectReader;
  readContent(asset: FileAsset): Promise<Uint8Array>;
  storeContent(asset: FileAsset, bytes: Uint8Array): Promise<unknown>;
}

function listDecodingNotices(decoded: DecodedProjectAsset): ImportNotice[] {
  if (decoded.type === 'image' && decoded.isScaledDown)
    return [{ code: 'imageScaled', width: decoded.width, height: decoded.height }];
  if (decoded.type === 'glb' && decoded.summary.scaledTextureCount > 0)
    return [{ code: 'texturesScaled', size: MAX_TEXTURE_SIZE }];
  return [];
}

/** Turns files into records and stored contents, one file in memory at a time. It edits nothing. */
export class ImportBatch {
  readonly preparedFiles: ImportedFile[] = [];
  /** Files that went into a model, which need no record of their own. */
  readonly embeddedFiles = new Set<SourceFile>();

  private readonly availableFiles: SourceFile[];
  private readonly preparations = new Map<SourceFile, Promise<ImportedFile>>();
  /** A kit's models share a texture, so the user is asked for each name once. */
  private readonly answerByMissingName = new Map<string, SourceFile | null>();

  constructor(
    private readonly storage: BatchStorage,
    files: readonly SourceFile[],
    private readonly options: ImportOptions,
  ) {
    this.availableFiles = [...files, ...(options.companionFiles ?? [])];
  }

  /** A file that is prepared twice, as a sheet's image and in its own right, gives one record. */
  prepareFile(file: SourceFile): Promise<ImportedFile> {
    const preparation = this.preparations.get(file) ?? this.decodeAndStore(file);
    this.preparations.set(file, preparation);
    return preparation;
  }

  private async decodeAndStore(file: SourceFile): Promise<ImportedFile> {
    const { converter, hashBytes, signal, storeListingId = null } = this.options;
    const notices: ImportNotice[] = [];
    const decoded = await decodeAssetFile(file, converter, {
      readModelFile: (path) => this.readModelFile(file, path, notices),
      resolveSheetImage: (path) => this.resolveSheetImage(file, path, notices),
    });
    throwIfCancelled(signal);

    const bytes = 'bytes' in decoded ? decoded.bytes : null;
    const contentHash = bytes ? await hashBytes(bytes) : '';
    const path = `${this.getTargetStem(file)}.${decoded.extension}`;
    const asset = createAssetRecord(decoded, {
      path,
      contentHash,
      storeListingId,
      settings: file.settings,
    });
    await runInSlices(prevalidateAsset(asset));
    if (bytes) await this.storage.storeContent(asset as FileAsset, bytes);
    notices.push(...listDecodingNotices(decoded));
    if (asset.type === 'glb' && asset.defaultScale !== 1 && !file.settings?.defaultScale)
      notices.push({ code: 'modelScaled', scale: asset.defaultScale });

    const preparedFile = { fileName: getFileName(file.path), asset, notices };
    this.preparedFiles.push(preparedFile);
    return preparedFile;
  }

  private getTargetStem({ path }: SourceFile): string {
    const segments = [...getParentPath(path).split('/').filter(Boolean), getFileStem(path)];
    return joinPath(this.options.directory ?? ASSET_ROOT, ...segments.map(sanitizeName));
  }

  private async readModelFile(
    referrer: SourceFile,
    path: string,
    notices: ImportNotice[],
  ): Promise<Uint8Array> {
    const dependency = await this.findDependency(referrer, path, notices);
    if ('recordType' in dependency) return this.storage.readContent(dependency);
    this.embeddedFiles.add(dependency);
    return readSourceFile(dependency);
  }

  private async resolveSheetImage(
    referrer: SourceFile,
    path: string,
    notices: ImportNotice[],
  ): Promise<ImageAsset> {
    const dependency = await this.findDependency(referrer, path, notices);
    if ('recordType' in dependency) return dependency;
    if (findImportableType(dependency.path) !== 'image')
      throw new AppError('assets.missingFile', { name: getFileName(path) });
    return (await this.prepareFile(dependency)).asset as ImageAsset;
  }

  private async findDependency(
    referrer: SourceFile,
    path: string,
    notices: ImportNotice[],
  ): Promise<SourceFile | ImageAsset> {
    const [availableFile] = findDependencies(this.availableFiles, referrer.path, path);
    if (availableFile) return availableFile;

    const images = this.storage.reader
      .listRecords('asset')
      .filter((asset) => asset.type === 'image');
    const matches = findDependencies(images, this.getTargetStem(referrer), path);
    // Different images with one name belong to different kits, and only the user knows which fits.
    if (new Set(matches.map(({ contentHash }) => contentHash)).size === 1) {
      notices.push({ code: 'projectImageUsed', name: getFileName(matches[0].path) });
      return matches[0];
    }
    return this.requestMissingFile(referrer, getFileName(path));
  }

  private async requestMissingFile(referrer: SourceFile, missingName: string): Promise<SourceFile> {
    const key = normalizePathCase(missingName);
    if (!this.answerByMissingName.has(key)) {
      const answer = await this.options.requestMissingFile?.({
        missingName,
        referrerName: getFileName(referrer.path),
      });
      this.answerByMissingName.set(key, answer ?? null);
      // As an asset of the project, the image also serves the models of later imports.
      if (answer && findImportableType(answer.path) === 'image') await this.prepareFile(answer);
    }
    const file = this.answerByMissingName.get(key);
    if (!file) throw new AppError('assets.missingFile', { name: missingName });
    return file;
  }
}

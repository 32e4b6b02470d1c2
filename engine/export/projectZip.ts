import { BYTES_PER_MEGABYTE } from '../assets/assetLimits';
import { AppError } from '../errors/AppError';
import { type CancellationSignal, throwIfCancelled } from '../errors/cancellation';
import type { FileSystem } from '../files/FileSystem';
import { listFiles } from '../files/listFiles';
import {
  getFileName,
  getParentPath,
  isSafeRelativePath,
  joinPath,
  normalizePathCase,
} from '../files/paths';
import { PROJECT_FILE_PATH } from '../project/format/filePaths';
import type { ArchiveFile } from './ArchiveFile';
import type { ExportWorker } from './ExportWorker';
import { isKeystorePath } from './keystore/keystoreRules';
import { type ZipEntry, ZipReader } from './zip/ZipReader';

export const MAX_FILE_MEGABYTES = 100;
export const MAX_PROJECT_MEGABYTES = 1024;
export const MAX_FILE_COUNT = 10_000;

/** What Git, macOS and Windows add to a directory. */
const SYSTEM_ENTRY_PATTERN =
  /(^|\/)(__MACOSX\/|\.git(\/|$)|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

export interface ExtractionRequest {
  fileSystem: FileSystem;
  worker: Pick<ExportWorker, 'computeCrc32' | 'inflateEntry'>;
  archivePath: string;
  /** An empty directory. */
  filesDirectory: string;
  signal?: CancellationSignal;
  onProgress?(fraction: number): void;
}

/** Lists a project's files, without `.git/`, keystores and the export's own `outputPath`. */
export async function listProjectZipFiles(
  fileSystem: FileSystem,
  filesDirectory: string,
  outputPath: string,
): Promise<ArchiveFile[]> {
  const files = [];
  for (const path of await listFiles(fileSystem, filesDirectory, ['.git'])) {
    const absolutePath = joinPath(filesDirectory, path);
    if (absolutePath === outputPath || isKeystorePath(path)) continue;
    const sizeBytes = (await fileSystem.getStatus(absolutePath))?.sizeBytes ?? 0;
    files.push({ path, sizeBytes, readContent: () => fileSystem.readBytes(absolutePath) });
  }
  requireSizeLimits(files);
  return files;
}

/** Unpacks a project ZIP. Paths and stated sizes are checked before the first file is written. */
export async function extractProjectZip({
  fileSystem,
  worker,
  archivePath,
  filesDirectory,
  signal,
  onProgress,
}: ExtractionRequest): Promise<void> {
  const reader = new ZipReader(fileSystem, worker, archivePath);
  const entries = selectProjectEntries(await reader.listEntries());
  const totalBytes = requireSizeLimits(
    entries.map(({ path, sizeBytes, compressedSizeBytes }) => ({
      path,
      sizeBytes: Math.max(sizeBytes, compressedSizeBytes),
    })),
  );
  if (totalBytes > (await fileSystem.getFreeSpaceBytes())) {
    throw new AppError('export.importStorageLow', {
      required: Math.ceil(totalBytes / BYTES_PER_MEGABYTE),
    });
  }
  for (const [index, entry] of entries.entries()) {
    throwIfCancelled(signal);
    const path = joinPath(filesDirectory, entry.path);
    await fileSystem.makeDirectory(getParentPath(path));
    await fileSystem.writeBytes(path, await reader.readEntry(entry));
    onProgress?.((index + 1) / entries.length);
  }
}

/** Returns the entries below the directory of `project.json`, with paths relative to it. */
function selectProjectEntries(allEntries: ZipEntry[]): ZipEntry[] {
  const entries = allEntries.filter(
    ({ path }) => !SYSTEM_ENTRY_PATTERN.test(path) && !isKeystorePath(path),
  );
  const seenPaths = new Set<string>();
  for (const { path } of entries) {
    if (!isSafeRelativePath(path) || /^[a-z]:\//i.test(path))
      throw new AppError('export.zipUnsafePath', { path });
    if (seenPaths.has(normalizePathCase(path)))
      throw new AppError('export.zipDuplicatePath', { path });
    seenPaths.add(normalizePathCase(path));
  }

  const [rootPrefix, ...otherPrefixes] = entries
    .filter(({ path }) => getFileName(path) === PROJECT_FILE_PATH)
    .map(({ path }) => path.slice(0, -PROJECT_FILE_PATH.length))
    .sort((first, second) => first.length - second.length);
  if (rootPrefix === undefined) throw new AppError('export.zipHasNoProject');
  if (otherPrefixes.some((prefix) => !prefix.startsWith(rootPrefix)))
    throw new AppError('export.zipHasSeveralProjects');
  return entries
    .filter(({ path }) => path.startsWith(rootPrefix))
    .map((entry) => ({ ...entry, path: entry.path.slice(rootPrefix.length) }));
}

/** Returns the total size. Export and import share the limits, so every export can be imported. */
function requireSizeLimits(files: { path: string; sizeBytes: number }[]): number {
  const largeFile = files.find(
    ({ sizeBytes }) => sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE,
  );
  if (largeFile)
    throw new AppError('export.fileTooLarge', { path: largeFile.path, max: MAX_FILE_MEGABYTES });
  const totalBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  if (files.length > MAX_FILE_COUNT || totalBytes > MAX_PROJECT_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AppError('export.projectTooLarge', {
      maxSize: MAX_PROJECT_MEGABYTES,
      maxCount: MAX_FILE_COUNT,
    });
  }
  return totalBytes;
}

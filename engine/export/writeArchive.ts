import { type CancellationSignal, throwIfCancelled } from '../errors/cancellation';
import type { FileSystem } from '../files/FileSystem';
import type { ArchiveFile } from './ArchiveFile';
import type { ExportWorker } from './ExportWorker';
import { ZipWriter } from './zip/ZipWriter';

/** Where an archive goes, and who follows its progress. */
export interface ArchiveTarget {
  fileSystem: FileSystem;
  worker: ExportWorker;
  /** Must not exist yet. */
  archivePath: string;
  signal?: CancellationSignal;
  /** Receives the written part of the files, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Writes the entries, and returns the writer for the caller to finish. */
export async function writeEntries(
  target: ArchiveTarget,
  files: ArchiveFile[],
): Promise<ZipWriter> {
  const writer = new ZipWriter(target.fileSystem, target.worker, target.archivePath);
  for (const [index, file] of files.entries()) {
    throwIfCancelled(target.signal);
    await writer.addEntry(file);
    target.onProgress?.((index + 1) / files.length);
  }
  return writer;
}

export async function writeArchive(target: ArchiveTarget, files: ArchiveFile[]): Promise<void> {
  const writer = await writeEntries(target, files);
  await writer.finish();
}

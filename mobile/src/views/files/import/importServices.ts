import type { AssetConverter } from '@glowsmith/engine/assets/import/decodeAssetFile';
import type { SourceFile } from '@glowsmith/engine/assets/import/SourceFile';
import type { FileSystem } from '@glowsmith/engine/files/FileSystem';

import type { PickedFile } from '~/services/FilePicker';
import type { RunWorkerTask } from '~/services/worker/WorkerTaskQueue';

export function createAssetConverter(
  runWorkerTask: RunWorkerTask,
  signal?: AbortSignal,
): AssetConverter {
  return {
    inspectModel: (request) => runWorkerTask('inspectModel', request, signal),
    convertModel: (request) => runWorkerTask('convertModel', request, signal),
    resizeImage: (request) => runWorkerTask('resizeImage', request, signal),
  };
}

export function toSourceFile(
  fileSystem: FileSystem,
  { name, sizeBytes, path }: PickedFile,
): SourceFile {
  // A document provider may put a slash in a name, which is not a directory.
  return { path: name.replace(/\//g, '_'), sizeBytes, readBytes: () => fileSystem.readBytes(path) };
}

/** Removes the picker's copies from the cache directory. */
export async function removePickedFiles(
  fileSystem: FileSystem,
  files: readonly PickedFile[],
): Promise<void> {
  await Promise.all(files.map(({ path }) => fileSystem.remove(path)));
}

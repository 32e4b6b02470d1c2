import type { FileSystem } from '@glowsmith/engine/files/FileSystem';
import { joinPath } from '@glowsmith/engine/files/paths';

/** Returns the total size in bytes of the files below `directory`. */
export async function measureDirectorySize(
  fileSystem: FileSystem,
  directory: string,
): Promise<number> {
  const entries = await fileSystem.listDirectory(directory);
  const sizes = await Promise.all(
    entries.map(({ name, isDirectory, sizeBytes }) =>
      isDirectory ? measureDirectorySize(fileSystem, joinPath(directory, name)) : sizeBytes,
    ),
  );
  return sizes.reduce((total, size) => total + size, 0);
}

import type { FileSystem } from './FileSystem';
import { joinPath } from './paths';

/** Returns the sorted relative paths of all files below `directory`; none if it is missing. */
export async function listFiles(
  fileSystem: FileSystem,
  directory: string,
  excludedNames: readonly string[] = [],
): Promise<string[]> {
  async function listBelow(relativePath: string): Promise<string[]> {
    const entries = await fileSystem.listDirectory(joinPath(directory, relativePath));
    const paths = await Promise.all(
      entries
        .filter((entry) => !excludedNames.includes(entry.name))
        .map((entry) => {
          const path = joinPath(relativePath, entry.name);
          return entry.isDirectory ? listBelow(path) : [path];
        }),
    );
    return paths.flat();
  }
  return (await fileSystem.getStatus(directory)) ? (await listBelow('')).sort() : [];
}

/** A file of a commit or of the working tree. */
export interface TreeFile {
  oid: string;
  /** Git's octal mode. */
  mode: string;
}

/** Every file below a directory, by relative path. */
export type FileTree = Map<string, TreeFile>;

export const REGULAR_FILE_MODE = '100644';

/** Symbolic links and submodules stay in commits but are never checked out. */
export function isRegularFile(file: TreeFile): boolean {
  return file.mode.startsWith('100');
}

export function listAllPaths(...trees: FileTree[]): string[] {
  return [...new Set(trees.flatMap((tree) => [...tree.keys()]))].sort();
}

export function listChangedPaths(before: FileTree, after: FileTree): string[] {
  return listAllPaths(before, after).filter(
    (path) => before.get(path)?.oid !== after.get(path)?.oid,
  );
}

import type { PromiseFsClient } from 'isomorphic-git';

import type { FileStatus, FileSystem } from '../../files/FileSystem';

type Encoding = string | { encoding?: string } | undefined;

function createSystemError(code: string, path: string): Error {
  return Object.assign(new Error(`${code}: ${path}`), { code });
}

/** Presents `fileSystem` as the part of Node's `fs.promises` that isomorphic-git calls. */
export function createGitFileSystem(fileSystem: FileSystem): PromiseFsClient {
  async function requireStatus(path: string | undefined): Promise<FileStatus> {
    // isomorphic-git calls `readFile()` without a path to detect promise support.
    const status = path && (await fileSystem.getStatus(path));
    if (!status) throw createSystemError('ENOENT', String(path));
    return status;
  }

  async function stat(path: string) {
    const { isDirectory, sizeBytes, modifiedAt } = await requireStatus(path);
    return {
      size: sizeBytes,
      mtimeMs: modifiedAt,
      isDirectory: () => isDirectory,
      isFile: () => !isDirectory,
      isSymbolicLink: () => false,
    };
  }

  async function rejectLink(path: string): Promise<never> {
    throw createSystemError('ENOSYS', path);
  }

  return {
    promises: {
      async readFile(path: string, options: Encoding) {
        if ((await requireStatus(path)).isDirectory) throw createSystemError('EISDIR', path);
        const encoding = typeof options === 'string' ? options : options?.encoding;
        return encoding ? fileSystem.readText(path) : fileSystem.readBytes(path);
      },
      writeFile: (path: string, content: string | Uint8Array) =>
        typeof content === 'string'
          ? fileSystem.writeText(path, content)
          : // Native modules take a plain Uint8Array, not a Buffer.
            fileSystem.writeBytes(
              path,
              new Uint8Array(content.buffer, content.byteOffset, content.length),
            ),
      async readdir(path: string) {
        if (!(await requireStatus(path)).isDirectory) throw createSystemError('ENOTDIR', path);
        return (await fileSystem.listDirectory(path)).map((entry) => entry.name);
      },
      mkdir: (path: string) => fileSystem.makeDirectory(path),
      unlink: (path: string) => fileSystem.remove(path),
      rmdir: (path: string) => fileSystem.remove(path),
      stat,
      lstat: stat,
      readlink: rejectLink,
      symlink: rejectLink,
    },
  };
}

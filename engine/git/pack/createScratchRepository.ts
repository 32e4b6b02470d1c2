import type { PromiseFsClient } from 'isomorphic-git';

import { getFileName, getParentPath } from '../../files/paths';

/** Returns the options of isomorphic-git for a repository whose files are `bytesByPath`. */
export function createScratchRepository(bytesByPath: Map<string, Uint8Array>): {
  fs: PromiseFsClient;
  dir: string;
  gitdir: string;
  cache: object;
} {
  async function rejectPath(path: string): Promise<never> {
    throw Object.assign(new Error(`ENOENT: ${path}`), { code: 'ENOENT' });
  }
  async function stat(path: string) {
    const isFile = bytesByPath.has(path);
    if (!isFile && path !== '/git') return rejectPath(path);
    return { isDirectory: () => !isFile, isFile: () => isFile };
  }
  const promises = {
    readFile: async (path: string) => bytesByPath.get(path) ?? rejectPath(path),
    writeFile: async (path: string, bytes: Uint8Array) => void bytesByPath.set(path, bytes),
    readdir: async (directory: string) =>
      [...bytesByPath.keys()].filter((path) => getParentPath(path) === directory).map(getFileName),
    stat,
    lstat: stat,
    mkdir: rejectPath,
    rmdir: rejectPath,
    unlink: rejectPath,
    readlink: rejectPath,
    symlink: rejectPath,
  };
  return { fs: { promises }, dir: '/git', gitdir: '/git', cache: {} };
}

import { constants, type Stats } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { FileStatus, FileSystem } from '@glowsmith/engine/files/FileSystem';

function toFileStatus(stats: Stats): FileStatus {
  return { isDirectory: stats.isDirectory(), sizeBytes: stats.size, modifiedAt: stats.mtimeMs };
}

async function getStatus(path: string): Promise<FileStatus | null> {
  try {
    return toFileStatus(await fs.stat(path));
  } catch (error) {
    if (['ENOENT', 'ENOTDIR'].includes((error as NodeJS.ErrnoException).code ?? '')) return null;
    throw error;
  }
}

export const nodeFileSystem: FileSystem = {
  readText: (path) => fs.readFile(path, 'utf8'),
  readBytes: async (path) => new Uint8Array(await fs.readFile(path)),
  async readByteRange(path, offset, length) {
    const file = await fs.open(path);
    try {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    } finally {
      await file.close();
    }
  },
  writeText: (path, text) => fs.writeFile(path, text),
  writeBytes: (path, bytes) => fs.writeFile(path, bytes),
  appendBytes: (path, bytes) => fs.appendFile(path, bytes),
  getStatus,
  async listDirectory(path) {
    // A symbolic link could lead out of the project, so it is not listed.
    const entries = (await fs.readdir(path, { withFileTypes: true })).filter(
      (entry) => !entry.isSymbolicLink(),
    );
    return Promise.all(
      entries.map(async ({ name }) => ({ name, ...toFileStatus(await fs.stat(join(path, name))) })),
    );
  },
  async makeDirectory(path) {
    await fs.mkdir(path, { recursive: true });
  },
  async move(sourcePath, destinationPath) {
    if (await getStatus(destinationPath))
      throw new Error(`destinationPath exists: ${destinationPath}`);
    await fs.rename(sourcePath, destinationPath);
  },
  copyFile: (sourcePath, destinationPath) =>
    fs.copyFile(sourcePath, destinationPath, constants.COPYFILE_EXCL),
  remove: (path) => fs.rm(path, { recursive: true, force: true }),
  async getFreeSpaceBytes() {
    const { bavail, bsize } = await fs.statfs(tmpdir());
    return bavail * bsize;
  },
};

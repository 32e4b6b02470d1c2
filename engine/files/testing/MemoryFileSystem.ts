import { strFromU8, strToU8 } from 'fflate';

import type { FileSystem } from '../FileSystem';
import { getFileName, getParentPath } from '../paths';

/** A FileSystem in memory with a phone's limits, and with injectable write failures. */
export class MemoryFileSystem implements FileSystem {
  files = new Map<string, { bytes: Uint8Array; modifiedAt: number }>();
  directories = new Set(['']);
  freeSpaceBytes = 2 ** 34;
  /** Modifications that still succeed. At 0 each one fails, and a write leaves half its bytes. */
  remainingWriteCount = Infinity;

  async readText(path) {
    return strFromU8(await this.readBytes(path));
  }

  async readBytes(path) {
    const file = this.files.get(path);
    if (!file) throw new Error(`ENOENT: ${path}`);
    return file.bytes.slice();
  }

  async readByteRange(path, offset, length) {
    return (await this.readBytes(path)).slice(offset, offset + length);
  }

  writeText(path, text) {
    return this.writeBytes(path, strToU8(text));
  }

  async writeBytes(path, bytes) {
    this.requireDirectory(getParentPath(path));
    const byteCount = this.remainingWriteCount > 0 ? bytes.length : bytes.length >> 1;
    const modifiedAt = Math.floor(Date.now() / 1000) * 1000;
    this.files.set(path, { bytes: new Uint8Array(bytes.subarray(0, byteCount)), modifiedAt });
    this.countWrite();
  }

  async appendBytes(path, bytes) {
    const existingBytes = this.files.get(path)?.bytes ?? new Uint8Array();
    const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    joinedBytes.set(existingBytes);
    joinedBytes.set(bytes, existingBytes.length);
    await this.writeBytes(path, joinedBytes);
  }

  async getStatus(path) {
    const file = this.files.get(path);
    if (file)
      return { isDirectory: false, sizeBytes: file.bytes.length, modifiedAt: file.modifiedAt };
    return this.directories.has(path) ? { isDirectory: true, sizeBytes: 0, modifiedAt: 0 } : null;
  }

  async listDirectory(path) {
    this.requireDirectory(path);
    const children = this.listPaths().filter((child) => child && getParentPath(child) === path);
    return Promise.all(
      children.map(async (child) => ({
        name: getFileName(child),
        ...(await this.getStatus(child)),
      })),
    );
  }

  async makeDirectory(path) {
    if (this.directories.has(path)) return;
    this.countWrite();
    for (let current = path; current; current = getParentPath(current))
      this.directories.add(current);
  }

  async move(sourcePath, destinationPath) {
    if (!(await this.getStatus(sourcePath))) throw new Error(`ENOENT: ${sourcePath}`);
    if (await this.getStatus(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
    this.requireDirectory(getParentPath(destinationPath));
    this.countWrite();
    for (const path of this.listSubtree(sourcePath)) {
      const movedPath = destinationPath + path.slice(sourcePath.length);
      if (this.directories.delete(path)) this.directories.add(movedPath);
      else this.files.set(movedPath, this.files.get(path));
      this.files.delete(path);
    }
  }

  async copyFile(sourcePath, destinationPath) {
    if (await this.getStatus(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
    await this.writeBytes(destinationPath, await this.readBytes(sourcePath));
  }

  async remove(rootPath) {
    for (const path of this.listSubtree(rootPath).reverse()) {
      this.countWrite();
      this.files.delete(path);
      this.directories.delete(path);
    }
  }

  async getFreeSpaceBytes() {
    return this.freeSpaceBytes;
  }

  listPaths() {
    return [...this.directories, ...this.files.keys()];
  }

  listSubtree(rootPath) {
    return this.listPaths()
      .filter((path) => path === rootPath || path.startsWith(`${rootPath}/`))
      .sort();
  }

  requireDirectory(path) {
    if (!this.directories.has(path)) throw new Error(`ENOENT: ${path}`);
  }

  countWrite() {
    if (this.remainingWriteCount <= 0) throw new Error('ENOSPC: no space left on device');
    this.remainingWriteCount -= 1;
  }
}

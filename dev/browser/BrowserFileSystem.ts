import type { DirectoryEntry, FileStatus, FileSystem } from '@glowsmith/engine/files/FileSystem';
import { getFileName, getParentPath } from '@glowsmith/engine/files/paths';
import { createStore, entries, promisifyRequest } from 'idb-keyval';

import type { StoredEntry } from './storageLayout';
import { FILE_DATABASE_NAME, FILE_STORE_NAME } from './storageLayout';

type EntryChange = [path: string, entry: StoredEntry | undefined];

const database = createStore(FILE_DATABASE_NAME, FILE_STORE_NAME);

/** Android reports modification times in whole seconds. */
function createEntry(content: Blob | null): StoredEntry {
  return { content, modifiedAt: Math.floor(Date.now() / 1000) * 1000 };
}

function getEntryStatus({ content, modifiedAt }: StoredEntry): FileStatus {
  return { isDirectory: content === null, sizeBytes: content?.size ?? 0, modifiedAt };
}

/** Files in IndexedDB. Like iOS, it refuses to move or copy onto an existing path. */
export class BrowserFileSystem implements FileSystem {
  private constructor(private readonly entriesByPath: Map<string, StoredEntry>) {}

  static async open(): Promise<BrowserFileSystem> {
    return new BrowserFileSystem(
      new Map([['', createEntry(null)], ...(await entries<string, StoredEntry>(database))]),
    );
  }

  getBlob(path: string): Blob {
    const content = this.entriesByPath.get(path)?.content;
    if (!content) throw new Error(`ENOENT: no such file, ${path}`);
    return content;
  }

  async writeBlob(path: string, content: Blob): Promise<void> {
    this.requireDirectory(getParentPath(path));
    if (this.entriesByPath.get(path)?.content === null) throw new Error(`EISDIR: ${path}`);
    await this.applyChanges([[path, createEntry(content)]]);
  }

  async readText(path: string): Promise<string> {
    // Android keeps a byte order mark, which `Blob.text` would remove.
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(await this.readBytes(path));
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(await this.getBlob(path).arrayBuffer());
  }

  async readByteRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    return new Uint8Array(
      await this.getBlob(path)
        .slice(offset, offset + length)
        .arrayBuffer(),
    );
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeBlob(path, new Blob([text]));
  }

  writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.writeBlob(path, new Blob([bytes as BlobPart]));
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.writeBlob(
      path,
      new Blob([this.entriesByPath.get(path)?.content ?? '', bytes as BlobPart]),
    );
  }

  async getStatus(path: string): Promise<FileStatus | null> {
    const entry = this.entriesByPath.get(path);
    return entry ? getEntryStatus(entry) : null;
  }

  async listDirectory(directory: string): Promise<DirectoryEntry[]> {
    this.requireDirectory(directory);
    return this.listSubtree(directory)
      .filter(([path]) => path !== directory && getParentPath(path) === directory)
      .map(([path, entry]) => ({ name: getFileName(path), ...getEntryStatus(entry) }));
  }

  async makeDirectory(directory: string): Promise<void> {
    const changes: EntryChange[] = [];
    let path = directory;
    for (; !this.entriesByPath.has(path); path = getParentPath(path))
      changes.push([path, createEntry(null)]);
    this.requireDirectory(path);
    await this.applyChanges(changes);
  }

  async move(sourcePath: string, destinationPath: string): Promise<void> {
    if (!this.entriesByPath.has(sourcePath)) throw new Error(`ENOENT: no such file, ${sourcePath}`);
    this.requireAbsent(destinationPath);
    this.requireDirectory(getParentPath(destinationPath));
    await this.applyChanges(
      this.listSubtree(sourcePath).flatMap(([path, entry]): EntryChange[] => [
        [path, undefined],
        [destinationPath + path.slice(sourcePath.length), entry],
      ]),
    );
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.requireAbsent(destinationPath);
    await this.writeBlob(destinationPath, this.getBlob(sourcePath));
  }

  remove(rootPath: string): Promise<void> {
    return this.applyChanges(this.listSubtree(rootPath).map(([path]) => [path, undefined]));
  }

  async getFreeSpaceBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  private listSubtree(rootPath: string): [string, StoredEntry][] {
    return [...this.entriesByPath].filter(
      ([path]) => path === rootPath || path.startsWith(`${rootPath}/`),
    );
  }

  private requireDirectory(path: string): void {
    if (this.entriesByPath.get(path)?.content !== null)
      throw new Error(`ENOENT: no such directory, ${path}`);
  }

  private requireAbsent(path: string): void {
    if (this.entriesByPath.has(path)) throw new Error(`EEXIST: ${path}`);
  }

  private async applyChanges(changes: EntryChange[]): Promise<void> {
    if (changes.length === 0) return;
    await database('readwrite', (store) => {
      for (const [path, entry] of changes) {
        if (entry) store.put(entry, path);
        else store.delete(path);
      }
      return promisifyRequest(store.transaction);
    });
    for (const [path, entry] of changes) {
      if (entry) this.entriesByPath.set(path, entry);
      else this.entriesByPath.delete(path);
    }
  }
}

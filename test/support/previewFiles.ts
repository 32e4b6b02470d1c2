import { MemoryFileSystem } from '@glowsmith/engine/files/testing/MemoryFileSystem';
import type { ProjectStore } from '@glowsmith/engine/project/ProjectStore';
import { ProjectLibrary } from '@glowsmith/engine/project/storage/ProjectLibrary';
import type { Page } from '@playwright/test';

import {
  DOCUMENT_DIRECTORY,
  FILE_DATABASE_NAME,
  FILE_STORE_NAME,
} from '../../dev/browser/storageLayout';

const DATABASE = { databaseName: FILE_DATABASE_NAME, storeName: FILE_STORE_NAME };

/** A path and its base64 content, which is null for a directory. */
type SerializedEntry = [path: string, content: string | null];

/** Copies `fileSystem` into the preview's storage. The app sees the files when it next starts. */
export async function writePreviewFiles(page: Page, fileSystem: MemoryFileSystem): Promise<void> {
  const entries: SerializedEntry[] = fileSystem.listPaths().map((path) => {
    const file = fileSystem.files.get(path);
    return [path, file ? Buffer.from(file.bytes).toString('base64') : null];
  });
  await page.evaluate(
    async ({ databaseName, storeName, entries }) => {
      const request = indexedDB.open(databaseName);
      request.onupgradeneeded = () => request.result.createObjectStore(storeName);
      await new Promise((resolve) => (request.onsuccess = resolve));
      const transaction = request.result.transaction(storeName, 'readwrite');
      for (const [path, text] of entries) {
        const content =
          text === null
            ? null
            : new Blob([Uint8Array.from(atob(text), (character) => character.charCodeAt(0))]);
        transaction.objectStore(storeName).put({ content, modifiedAt: Date.now() }, path);
      }
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    { ...DATABASE, entries },
  );
}

/** Returns a consistent copy of every file in the preview's storage. */
export async function readPreviewFiles(page: Page): Promise<MemoryFileSystem> {
  const entries = await page.evaluate(async ({ databaseName, storeName }) => {
    const request = indexedDB.open(databaseName);
    await new Promise((resolve) => (request.onsuccess = resolve));
    const store = request.result.transaction(storeName).objectStore(storeName);
    const [paths, values] = [store.getAllKeys(), store.getAll()];
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
    return Promise.all(
      values.result.map(async ({ content }, index) => {
        if (!content) return [paths.result[index], null];
        const reader = new FileReader();
        reader.readAsDataURL(content);
        await new Promise((resolve) => (reader.onload = resolve));
        return [paths.result[index], String(reader.result).split(',')[1] ?? ''];
      }),
    );
  }, DATABASE);

  const fileSystem = new MemoryFileSystem();
  for (const [path, content] of entries as SerializedEntry[]) {
    if (content === null) fileSystem.directories.add(path);
    else
      fileSystem.files.set(path, {
        bytes: new Uint8Array(Buffer.from(content, 'base64')),
        modifiedAt: 0,
      });
  }
  return fileSystem;
}

/**
 * Reads the project called `name`, or the last edited one, as it is saved now. Autosave follows an
 * edit after a delay, so call this inside `expect.poll`.
 */
export async function readSavedProject(page: Page, name?: string): Promise<ProjectStore> {
  const library = new ProjectLibrary(await readPreviewFiles(page), DOCUMENT_DIRECTORY);
  const summary = (await library.listProjects()).find(
    ({ project }) => name === undefined || project?.name === name,
  );
  if (!summary) throw new Error(`The preview has no project named ${name}`);
  return (await library.openProject(summary.localId)).store;
}

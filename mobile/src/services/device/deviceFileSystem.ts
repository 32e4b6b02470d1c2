import {
  copyFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { AppError } from '@glowsmith/engine/errors/AppError';
import type { FileStatus, FileSystem } from '@glowsmith/engine/files/FileSystem';
import { File, FileMode } from 'expo-file-system';

import { resolveBundledAsset } from '../resolveBundledAsset';
import { convertPathToUri } from './fileUris';

/** A write that fails with less free space than its size plus this margin failed for lack of space. */
const FREE_SPACE_MARGIN_BYTES = 1024 * 1024;

/** Expo's modules write and hash on the JavaScript thread, so one call gets at most this much. */
export const MAX_SYNCHRONOUS_BYTE_COUNT = 2 * 1024 * 1024;

function getFile(path: string): File {
  return new File(convertPathToUri(path));
}

function convertStatus(item: {
  isDirectory(): boolean;
  size: number;
  mtime?: Date | null;
}): FileStatus {
  const isDirectory = item.isDirectory();
  return {
    isDirectory,
    sizeBytes: isDirectory ? 0 : item.size,
    modifiedAt: item.mtime?.getTime() ?? 0,
  };
}

/** Android would overwrite the destination, where iOS refuses. */
async function requireAbsent(path: string): Promise<void> {
  if (await exists(path)) throw new Error(`EEXIST: ${path} already exists`);
}

async function getFreeSpaceBytes(): Promise<number> {
  return (await getFSInfo()).freeSpace;
}

async function hasSpaceFor(content: string | Uint8Array): Promise<boolean> {
  return (await getFreeSpaceBytes()) >= content.length + FREE_SPACE_MARGIN_BYTES;
}

async function writeContent(
  path: string,
  content: string | Uint8Array,
  append: boolean,
): Promise<void> {
  // On a full disk, iOS appends with a call that raises an exception which Swift cannot catch.
  if (append && !(await hasSpaceFor(content))) throw new AppError('device.storageFull');
  try {
    getFile(path).write(content, { append });
  } catch (error) {
    // The native message is localized on iOS, so it cannot identify the cause.
    throw (await hasSpaceFor(content))
      ? error
      : new AppError('device.storageFull', {}, { cause: error });
  }
}

async function writeInSlices(path: string, bytes: Uint8Array, append: boolean): Promise<void> {
  await writeContent(path, bytes.subarray(0, MAX_SYNCHRONOUS_BYTE_COUNT), append);
  // Each append first awaits a native call, which lets the event loop handle touches.
  for (
    let start = MAX_SYNCHRONOUS_BYTE_COUNT;
    start < bytes.length;
    start += MAX_SYNCHRONOUS_BYTE_COUNT
  )
    await writeContent(path, bytes.subarray(start, start + MAX_SYNCHRONOUS_BYTE_COUNT), true);
}

/**
 * react-native-fs handles directories and metadata off the JavaScript thread. Contents go through
 * expo-file-system, because react-native-fs converts them to base64 in JavaScript.
 */
export const deviceFileSystem: FileSystem = {
  readText: async (path) => getFile(path).text(),
  readBytes: async (path) => getFile(path).bytes(),
  async readByteRange(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  writeText: (path, text) => writeContent(path, text, false),
  writeBytes: (path, bytes) => writeInSlices(path, bytes, false),
  appendBytes: (path, bytes) => writeInSlices(path, bytes, true),
  getStatus: async (path) => ((await exists(path)) ? convertStatus(await stat(path)) : null),
  listDirectory: async (path) =>
    (await readDir(path)).map((item) => ({ name: item.name, ...convertStatus(item) })),
  makeDirectory: (path) => mkdir(path),
  async move(sourcePath, destinationPath) {
    await requireAbsent(destinationPath);
    await moveFile(sourcePath, destinationPath);
  },
  async copyFile(sourcePath, destinationPath) {
    await requireAbsent(destinationPath);
    await copyFile(sourcePath, destinationPath);
  },
  async remove(path) {
    if (await exists(path)) await unlink(path);
  },
  getFreeSpaceBytes,
};

export async function loadBundledFile(fileName: string): Promise<Uint8Array> {
  // On Android this copies the resource out of the APK; it uses no network in a release.
  const { localUri } = await resolveBundledAsset(fileName).downloadAsync();
  if (!localUri) throw new Error(`Bundled file ${fileName} has no local URI`);
  return new File(localUri).bytes();
}

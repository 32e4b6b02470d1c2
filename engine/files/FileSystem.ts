export interface FileStatus {
  isDirectory: boolean;
  sizeBytes: number;
  /** Milliseconds since the epoch. Android reports whole seconds. */
  modifiedAt: number;
}

export interface DirectoryEntry extends FileStatus {
  name: string;
}

/**
 * File access with the limits of a phone. Paths are absolute and separated by `/`.
 * A write is not atomic, and needs its parent directory to exist.
 */
export interface FileSystem {
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readByteRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns null if nothing exists at `path`. */
  getStatus(path: string): Promise<FileStatus | null>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Creates missing parents, and succeeds if the directory exists. */
  makeDirectory(path: string): Promise<void>;
  /** Moves a file or a directory. Rejects if `destinationPath` exists, as iOS does. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Rejects if `destinationPath` exists, as iOS does. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a whole directory, and succeeds if nothing exists at `path`. */
  remove(path: string): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
}

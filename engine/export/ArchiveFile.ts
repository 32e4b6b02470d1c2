import { strToU8 } from 'fflate';

import type { CodedEntry } from './zip/entryCodec';

/** A raw deflate stream, with the checksum and the length of the content. */
export interface DeflatedContent extends CodedEntry {
  sizeBytes: number;
}

/** A file of an export. Its content is read when its turn comes, and released afterwards. */
export interface ArchiveFile {
  path: string;
  readContent(): Promise<Uint8Array>;
  /** For a file that was compressed in advance. */
  readDeflatedContent?(): DeflatedContent;
  isExecutable?: boolean;
}

export function createArchiveFile(path: string, content: Uint8Array | string): ArchiveFile {
  return {
    path,
    readContent: async () => (typeof content === 'string' ? strToU8(content) : content),
  };
}

export function moveIntoDirectory(directory: string, files: ArchiveFile[]): ArchiveFile[] {
  return files.map((file) => ({ ...file, path: `${directory}/${file.path}` }));
}

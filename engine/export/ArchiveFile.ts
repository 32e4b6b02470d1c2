import { strToU8 } from 'fflate';

/** A file of an export. Its content is read when its turn comes, and released afterwards. */
export interface ArchiveFile {
  path: string;
  readContent(): Promise<Uint8Array>;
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

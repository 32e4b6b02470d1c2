import type { FileDiff } from './diff/createFileDiff';

/** The steps of Git that are too slow in JavaScript on Hermes. */
export interface GitWorker {
  /** Returns the digest in lower-case hexadecimal. */
  computeSha1(bytes: Uint8Array): Promise<string>;
  /** Returns a zlib stream. */
  compress(bytes: Uint8Array): Promise<Uint8Array>;
  decompress(bytes: Uint8Array): Promise<Uint8Array>;
  createFileDiff(
    path: string,
    before: Uint8Array | null,
    after: Uint8Array | null,
  ): Promise<FileDiff>;
}

import type { TreeObject } from 'isomorphic-git';

import type { FileDiff } from './diff/createFileDiff';
import type { AssetMerge, AssetMergeRequest } from './merge/mergeAssets';
import type { ContentMerge, ContentMergeRequest } from './merge/mergeContents';
import type { UnpackedResponse } from './pack/packfiles';
import type { LooseObject } from './repository/looseObjects';

/** The steps of Git that are too slow in JavaScript on Hermes. */
export interface GitWorker {
  /** Returns the digest in lower-case hexadecimal. */
  computeSha1(bytes: Uint8Array): Promise<string>;
  /** Returns a zlib stream. */
  compress(bytes: Uint8Array): Promise<Uint8Array>;
  decompress(bytes: Uint8Array): Promise<Uint8Array>;
  decodeTree(tree: LooseObject): Promise<TreeObject>;
  encodeTree(entries: TreeObject): Promise<LooseObject>;
  createPack(objects: LooseObject[]): Promise<Uint8Array>;
  unpackObjects(pack: Uint8Array): Promise<LooseObject[]>;
  unpackResponse(response: Uint8Array): Promise<UnpackedResponse>;
  mergeContents(request: ContentMergeRequest): Promise<ContentMerge | null>;
  mergeAssets(request: AssetMergeRequest): Promise<AssetMerge>;
  createFileDiff(
    path: string,
    before: LooseObject | null,
    after: Uint8Array | null,
  ): Promise<FileDiff>;
}

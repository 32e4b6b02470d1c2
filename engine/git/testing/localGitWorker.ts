import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { unzlibSync, zlibSync } from 'fflate';

import { createFileDiff } from '../diff/createFileDiff';
import { mergeAssets } from '../merge/mergeAssets';
import { mergeContents } from '../merge/mergeContents';
import { inflateBlob } from '../pack/blobs';
import { createPack, unpackObjects, unpackResponse } from '../pack/packfiles';
import { decodeTree, encodeTree } from '../pack/trees';

/** Runs the steps on the calling thread, with the libraries of the worker page. */
export const localGitWorker = {
  computeSha1: async (bytes) => bytesToHex(sha1(bytes)),
  compress: async (bytes) => zlibSync(bytes),
  decompress: async (bytes) => unzlibSync(bytes),
  decodeTree,
  encodeTree,
  createPack,
  unpackObjects,
  unpackResponse,
  mergeContents: async (request) => mergeContents(request),
  mergeAssets: async (request) => mergeAssets(request),
  createFileDiff: async (path, before, after) =>
    createFileDiff(path, before && inflateBlob(before), after),
};

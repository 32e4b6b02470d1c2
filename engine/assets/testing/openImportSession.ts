import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { computeCrc32 } from '../../export/binary/checksums';
import { inflateEntry } from '../../export/zip/entryCodec';
import { openTestSession } from '../../project/testing/openTestSession';
import { importFiles } from '../import/importFiles';
import { createSourceFile } from '../import/SourceFile';
import { inspectModel } from '../models/checkModelStructure';
import { convertModel } from '../models/convertModel';

async function rejectDecoding(): Promise<never> {
  throw new Error('The decoders belong to pages/worker, and cli/assets tests them');
}

const codecs = {
  loadDracoDecoder: rejectDecoding,
  loadMeshoptDecoder: rejectDecoding,
  decodeKtx2: rejectDecoding,
  resizeImage: rejectDecoding,
};

export const plainConverter = {
  inspectModel,
  convertModel: (request) => convertModel(request, codecs),
  resizeImage: rejectDecoding,
};

export const packWorker = {
  computeCrc32: async (bytes) => computeCrc32(bytes),
  inflateEntry: async (bytes, sizeBytes) => inflateEntry(bytes, sizeBytes),
};

/** Returns a project in memory. `importBytes` takes file contents by name. */
export async function openImportSession() {
  const { session, sceneId, fileSystem } = await openTestSession();
  const hashBytes = async (bytes) => bytesToHex(sha256(bytes));
  const importSourceFiles = (files, options = {}) =>
    importFiles(session, files, { converter: plainConverter, hashBytes, ...options });
  const importBytes = (bytesByName: Record<string, Uint8Array>, options = {}) =>
    importSourceFiles(
      Object.entries(bytesByName).map(([name, bytes]) => createSourceFile(name, bytes)),
      options,
    );
  const listPaths = () =>
    session.store
      .listRecords('asset')
      .map(({ path }) => path)
      .sort();
  const getAsset = (path) =>
    session.store.listRecords('asset').find((asset) => asset.path === path);
  return { session, sceneId, fileSystem, importSourceFiles, importBytes, listPaths, getAsset };
}

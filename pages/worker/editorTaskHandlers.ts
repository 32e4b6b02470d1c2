import { loadCodeReference } from '@glowsmith/engine/assistant/tools/loadCodeReference';
import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { loadFrontEnd } from '@glowsmith/engine/compiler/loadFrontEnd';
import { createFileDiff } from '@glowsmith/engine/git/diff/createFileDiff';
import { mergeAssets } from '@glowsmith/engine/git/merge/mergeAssets';
import { mergeContents } from '@glowsmith/engine/git/merge/mergeContents';
import { inflateBlob } from '@glowsmith/engine/git/pack/blobs';
import { createPack, unpackObjects, unpackResponse } from '@glowsmith/engine/git/pack/packfiles';
import { decodeTree, encodeTree } from '@glowsmith/engine/git/pack/trees';
import { createStarterSource } from '@glowsmith/engine/project/edits/scriptEdits';
import { RecordTable } from '@glowsmith/engine/project/RecordTable';
import { localToolEncoder } from '@glowsmith/engine/tools/localToolEncoder';
import type { editorTasks } from '@glowsmith/engine/worker/editorTasks';
import type { WorkerTaskHandlers } from '@glowsmith/engine/worker/workerProtocol';
import { unzlibSync, zlibSync } from 'fflate';

import type { BooleanTaskName } from './createBooleanTaskHandlers';

export const editorTaskHandlers: WorkerTaskHandlers<
  Exclude<keyof typeof editorTasks, BooleanTaskName>
> = {
  compileProject: ({ recordTexts }) =>
    compileProject(new RecordTable(recordTexts.map((text) => JSON.parse(text)))),
  listScriptFields: async ({ language, files, path }) =>
    (await loadFrontEnd(language)).listScriptFields({ files, target: 'game' }, path),
  listApiReference: async (language) => (await loadFrontEnd(language)).listApiReference(),
  loadCodeReference,
  createStarterSource: async ({ language, path }) =>
    createStarterSource(await loadFrontEnd(language), path),
  ...localToolEncoder,
  compressGitObject: ({ content }) => zlibSync(content),
  decompressGitObject: ({ content }) => unzlibSync(content),
  decodeGitTree: decodeTree,
  encodeGitTree: encodeTree,
  createGitPack: ({ objects }) => createPack(objects),
  unpackGitObjects: ({ pack }) => unpackObjects(pack),
  unpackGitResponse: ({ response }) => unpackResponse(response),
  mergeFileContents: mergeContents,
  mergeGitAssets: mergeAssets,
  createFileDiff: ({ path, before, after }) =>
    createFileDiff(path, before && inflateBlob(before), after),
};

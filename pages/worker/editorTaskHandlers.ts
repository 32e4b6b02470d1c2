import { loadCodeReference } from '@glowsmith/engine/assistant/tools/loadCodeReference';
import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { loadFrontEnd } from '@glowsmith/engine/compiler/loadFrontEnd';
import { createFileDiff } from '@glowsmith/engine/git/diff/createFileDiff';
import { mergeContents } from '@glowsmith/engine/git/merge/mergeContents';
import { createPack, unpackResponse } from '@glowsmith/engine/git/pack/packfiles';
import { createStarterSource } from '@glowsmith/engine/project/edits/scriptEdits';
import { RecordTable } from '@glowsmith/engine/project/RecordTable';
import { localToolEncoder } from '@glowsmith/engine/tools/localToolEncoder';
import { subtractParts, uniteParts } from '@glowsmith/engine/tools/model/booleanOperations';
import type { editorTasks } from '@glowsmith/engine/worker/editorTasks';
import type { WorkerTaskHandlers } from '@glowsmith/engine/worker/workerProtocol';
import { unzlibSync, zlibSync } from 'fflate';

export const editorTaskHandlers: WorkerTaskHandlers<keyof typeof editorTasks> = {
  compileProject: ({ recordTexts }) =>
    compileProject(new RecordTable(recordTexts.map((text) => JSON.parse(text)))),
  listScriptFields: async ({ language, files, path }) =>
    (await loadFrontEnd(language)).listScriptFields({ files, target: 'game' }, path),
  listApiReference: async (language) => (await loadFrontEnd(language)).listApiReference(),
  loadCodeReference,
  createStarterSource: async ({ language, path }) =>
    createStarterSource(await loadFrontEnd(language), path),
  uniteParts: ({ parts }) => [uniteParts(parts)],
  subtractParts: ({ targets, cutters }) => subtractParts(targets, cutters),
  ...localToolEncoder,
  compressGitObject: ({ content }) => zlibSync(content),
  decompressGitObject: ({ content }) => unzlibSync(content),
  createGitPack: ({ objects }) => createPack(objects),
  unpackGitResponse: ({ response }) => unpackResponse(response),
  mergeFileContents: mergeContents,
  createFileDiff: ({ path, before, after }) => createFileDiff(path, before, after),
};

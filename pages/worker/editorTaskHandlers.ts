import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { loadFrontEnd } from '@glowsmith/engine/compiler/loadFrontEnd';
import { RecordTable } from '@glowsmith/engine/project/RecordTable';
import { localToolEncoder } from '@glowsmith/engine/tools/localToolEncoder';
import { subtractParts, uniteParts } from '@glowsmith/engine/tools/model/booleanOperations';
import type { editorTasks } from '@glowsmith/engine/worker/editorTasks';
import type { WorkerTaskHandlers } from '@glowsmith/engine/worker/workerProtocol';
import { zlibSync } from 'fflate';

export const editorTaskHandlers: WorkerTaskHandlers<keyof typeof editorTasks> = {
  compileProject: ({ recordTexts }) =>
    compileProject(new RecordTable(recordTexts.map((text) => JSON.parse(text)))),
  listScriptFields: async ({ language, files, path }) =>
    (await loadFrontEnd(language)).listScriptFields({ files, target: 'game' }, path),
  uniteParts: ({ parts }) => [uniteParts(parts)],
  subtractParts: ({ targets, cutters }) => subtractParts(targets, cutters),
  ...localToolEncoder,
  compressGitObject: ({ content }) => zlibSync(content),
};

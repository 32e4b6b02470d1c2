import type { ProjectCompilation } from '@glowsmith/engine/compiler/compileProject';
import { listProgramRecordTexts } from '@glowsmith/engine/project/programRecords';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import { runInSlices } from '@glowsmith/engine/tasks/steps';

import type { RunWorkerTask } from './WorkerTaskQueue';

/** About 250 blocks, which Hermes compiles in less time than the worker page takes to load. */
export const MAX_LOCAL_PROGRAM_LENGTH = 40_000;

/** Compiles in the worker page, unless the project has only a few blocks and no code. */
export async function compileInWorker(
  runTask: RunWorkerTask,
  project: ProjectReader,
  signal?: AbortSignal,
): Promise<ProjectCompilation> {
  const recordTexts = await runInSlices(listProgramRecordTexts(project), signal);
  const programLength = recordTexts.reduce((length, text) => length + text.length, 0);
  if (programLength > MAX_LOCAL_PROGRAM_LENGTH || project.listRecords('script').length > 0)
    return runTask('compileProject', { recordTexts }, signal);
  const { compileProject } = await import('@glowsmith/engine/compiler/compileProject');
  return compileProject(project);
}

import type { ProjectCompilation } from '../compiler/compileProject';
import type { CancellationSignal } from '../errors/cancellation';
import { listProgramRecordTexts } from '../project/programRecords';
import type { ProjectReader } from '../project/ProjectReader';
import { runInSlices } from '../tasks/steps';

/** About 250 blocks, which Hermes compiles in less time than the worker page takes to load. */
const MAX_LOCAL_PROGRAM_LENGTH = 40_000;

/** Compiles in the worker page, unless the project has only a few blocks and no code. */
export async function compileInWorker<Signal extends CancellationSignal = never>(
  runTask: (
    name: 'compileProject',
    parameters: { recordTexts: string[] },
    signal?: Signal,
  ) => Promise<ProjectCompilation>,
  project: ProjectReader,
  signal?: Signal,
): Promise<ProjectCompilation> {
  const recordTexts = await runInSlices(listProgramRecordTexts(project), signal);
  const programLength = recordTexts.reduce((length, text) => length + text.length, 0);
  if (programLength > MAX_LOCAL_PROGRAM_LENGTH || project.listRecords('script').length > 0)
    return runTask('compileProject', { recordTexts }, signal);
  const { compileProject } = await import('../compiler/compileProject');
  return compileProject(project);
}

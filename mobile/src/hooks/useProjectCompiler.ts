import { useProjectSession } from '~/contexts/ProjectContext';
import type { ProjectCompiler } from '~/services/play/ProjectCompiler';
import { getProjectCompiler } from '~/services/play/ProjectCompiler';
import { useWorkerTasks } from '~/services/worker/workerTasks';

export function useProjectCompiler(): ProjectCompiler {
  return getProjectCompiler(useProjectSession(), useWorkerTasks());
}

import type { ApiReferenceSection } from '@glowsmith/engine/compiler/languageFrontEnd';
import type { ScriptLanguage } from '@glowsmith/engine/project/primitives';

import type { RunWorkerTask } from '~/services/worker/WorkerTaskQueue';

/** The gameplay API as `language` spells it. Listing it needs the compiler, which runs in the worker page. */
export function getApiReferenceQuery(
  runWorkerTask: RunWorkerTask,
  language: ScriptLanguage,
): { queryKey: string[]; queryFn(): Promise<ApiReferenceSection[]>; staleTime: number } {
  return {
    queryKey: ['apiReference', language],
    queryFn: () => runWorkerTask('listApiReference', language),
    staleTime: Infinity,
  };
}

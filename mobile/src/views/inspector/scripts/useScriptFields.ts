import type { ScriptField } from '@glowsmith/engine/compiler/languageFrontEnd';
import { createId } from '@glowsmith/engine/project/primitives';
import type { ScriptRecord } from '@glowsmith/engine/project/records/textFiles';
import type { UseQueryResult } from '@tanstack/react-query';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useWorkerTasks } from '~/services/worker/workerTasks';

const versionIds = new WeakMap<ScriptRecord, string>();

/** Records are immutable, so this identifies a text without hashing it. */
function getVersionId(script: ScriptRecord): string {
  const versionId = versionIds.get(script) ?? createId();
  versionIds.set(script, versionId);
  return versionId;
}

/** Finds a script's public fields in the worker page. The data is null if the script cannot be attached. */
export function useScriptFields({
  path,
  language,
}: ScriptRecord): UseQueryResult<ScriptField[] | null> {
  const runWorkerTask = useWorkerTasks();
  // A base class or an enum may be declared in another file.
  const files = useProjectSelector((reader) =>
    reader.listRecords('script').filter((script) => script.language === language),
  );
  return useQuery({
    queryKey: ['scriptFields', path, files.map(getVersionId)],
    queryFn: () => runWorkerTask('listScriptFields', { language, files, path }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

import { findCodeLanguage } from '@glowsmith/engine/project/codeLanguage';
import type { ScriptLanguage } from '@glowsmith/engine/project/primitives';

import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useLogicState } from '~/views/logic/logicState';

/** Returns the language in which blocks are shown as code: the chosen one, or else the project's. */
export function useSourceLanguage(): ScriptLanguage {
  const chosenLanguage = useLogicState((state) => state.sourceLanguage);
  const projectLanguage = useProjectSelector(findCodeLanguage);
  return chosenLanguage ?? projectLanguage ?? 'csharp';
}

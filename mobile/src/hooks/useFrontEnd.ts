import type { LanguageFrontEnd } from '@glowsmith/engine/compiler/languageFrontEnd';
import { loadFrontEnd } from '@glowsmith/engine/compiler/loadFrontEnd';
import type { ScriptLanguage } from '@glowsmith/engine/project/primitives';
import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';

/** Loads the compiler of `language` on first use. */
export function useFrontEnd(language: ScriptLanguage): UseQueryResult<LanguageFrontEnd> {
  return useQuery({
    queryKey: ['frontEnd', language],
    queryFn: () => loadFrontEnd(language),
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
  });
}

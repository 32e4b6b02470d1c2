import type { Problem } from '@glowsmith/engine/compiler/diagnostics/DiagnosticList';
import { useSyncExternalStore } from 'react';

import { useProjectCompiler } from '~/hooks/useProjectCompiler';

/** Returns the open project's errors and warnings. They follow an edit after a short delay, and never during a gesture. */
export function useCompileProblems(): readonly Problem[] {
  const compiler = useProjectCompiler();
  return useSyncExternalStore(compiler.subscribe, compiler.getProblems);
}

import { loadFrontEnd } from '../../compiler/loadFrontEnd';
import type { ScriptLanguage } from '../../project/primitives';
import type { CodeReference } from './referenceText';

/** Loads the compiler of `language`, so the app calls it through the worker page. */
export async function loadCodeReference(language: ScriptLanguage): Promise<CodeReference> {
  const frontEnd = await loadFrontEnd(language);
  return {
    exampleSource: frontEnd.createStarterScript('Example'),
    sections: frontEnd.listApiReference(),
  };
}

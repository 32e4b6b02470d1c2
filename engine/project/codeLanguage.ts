import type { ScriptLanguage } from './primitives';
import type { ProjectReader } from './ProjectReader';

/** A project has one code language: its scripting mode, or that of its first file. A blocks project without code has none. */
export function findCodeLanguage(reader: ProjectReader): ScriptLanguage | undefined {
  const { scriptMode } = reader.getProject();
  const scripts = reader
    .listRecords('script')
    .sort((first, second) => (first.path < second.path ? -1 : 1));
  const script = scripts.find(({ language }) => language === scriptMode) ?? scripts.at(0);
  return script?.language ?? (scriptMode === 'blocks' ? undefined : scriptMode);
}

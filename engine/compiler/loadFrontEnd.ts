import type { ScriptLanguage } from '../project/primitives';
import type { LanguageFrontEnd } from './languageFrontEnd';

const LOADERS: Partial<Record<ScriptLanguage, () => Promise<LanguageFrontEnd>>> = {
  csharp: async () => (await import('./csharp/csharpFrontEnd')).csharpFrontEnd,
  cpp: async () => (await import('./cpp/cppFrontEnd')).cppFrontEnd,
  java: async () => (await import('./java/javaFrontEnd')).javaFrontEnd,
};

/** Loads a language's compiler on first use. */
export async function loadFrontEnd(language: ScriptLanguage): Promise<LanguageFrontEnd> {
  const load = LOADERS[language];
  if (!load) throw new Error(`No front end is registered for language: ${language}`);
  return load();
}

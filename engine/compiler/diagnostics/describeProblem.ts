import { translateMessage } from '../../i18n/createTranslator';
import type { Language } from '../../i18n/messages';
import { diagnosticMessages } from '../../locales/compiler/diagnosticMessages';
import type { Problem } from './DiagnosticList';

export function describeProblem({ code, parameters }: Problem, language: Language): string {
  return translateMessage(diagnosticMessages[code], language, parameters);
}

/** Returns `file:line:column: message`, with the block or element id in place of a file's position. */
export function formatProblem(problem: Problem, language: Language): string {
  const { location } = problem;
  const message = describeProblem(problem, language);
  if ('path' in location) return `${location.path}:${location.line}:${location.column}: ${message}`;
  return 'blockId' in location
    ? `block ${location.blockId}: ${message}`
    : `element ${location.elementId}: ${message}`;
}

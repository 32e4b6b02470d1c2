import { getSymbolHelp } from '@glowsmith/engine/codeEditor/symbolHelp';
import { describeProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';
import type { SourceRange, SourceText } from '@glowsmith/engine/compiler/diagnostics/SourceFile';
import type {
  CompilationInput,
  CompletionList,
  LanguageFrontEnd,
  SharedSignature,
  SignatureHelp,
  SourcePosition,
} from '@glowsmith/engine/compiler/languageFrontEnd';
import { loadFrontEnd } from '@glowsmith/engine/compiler/loadFrontEnd';
import type { Language } from '@glowsmith/engine/i18n/messages';
import type { ScriptLanguage } from '@glowsmith/engine/project/primitives';

export interface QueryContext {
  scriptLanguage: ScriptLanguage;
  files: SourceText[];
  customBlocks: SharedSignature[];
  position: SourcePosition;
  /** The language of messages and help. */
  language: Language;
}

/** The `documentation` of each symbol is its translated help. */
export interface QueryResults {
  diagnostics: { from: number; to: number; severity: 'error' | 'warning'; message: string }[];
  completions: CompletionList;
  signatureHelp: SignatureHelp | null;
  definition: SourceRange | null;
}
export type QueryName = keyof QueryResults;

const QUERIES: {
  [Name in QueryName]: (
    frontEnd: LanguageFrontEnd,
    input: CompilationInput,
    context: QueryContext,
  ) => QueryResults[Name];
} = {
  diagnostics: (frontEnd, input, { position, language }) =>
    frontEnd
      .check(input)
      .filter(({ location }) => location.path === position.path)
      .map((diagnostic) => ({
        from: diagnostic.location.start,
        to: diagnostic.location.end,
        severity: diagnostic.severity,
        message: describeProblem(diagnostic, language),
      })),
  completions(frontEnd, input, { position, language }) {
    const { start, items } = frontEnd.listCompletions(input, position);
    return {
      start,
      items: items.map((item) => ({ ...item, documentation: getSymbolHelp(item, language) })),
    };
  },
  signatureHelp(frontEnd, input, { position, language }) {
    const help = frontEnd.getSignatureHelp(input, position);
    return (
      help && {
        ...help,
        overloads: help.overloads.map((overload) => ({
          ...overload,
          documentation: getSymbolHelp(overload, language),
        })),
      }
    );
  },
  definition: (frontEnd, input, { position }) => frontEnd.findDefinition(input, position),
};

export async function answerQuery<Name extends QueryName>(
  name: Name,
  context: QueryContext,
): Promise<QueryResults[Name]> {
  // No query runs a custom block, so its signature is enough.
  const customBlocks = context.customBlocks.map((signature) => ({
    ...signature,
    target: { parameters: [], body: [] },
  }));
  const frontEnd = await loadFrontEnd(context.scriptLanguage);
  return QUERIES[name](frontEnd, { files: context.files, target: 'game', customBlocks }, context);
}

import type { SourceRange, Span } from '../../diagnostics/SourceFile';
import type {
  CompilationInput,
  CompletionList,
  SignatureHelp,
  SourcePosition,
} from '../../languageFrontEnd';
import { guardComplexity } from '../analyzeProgram';
import { isError } from '../binding/operands';
import type { BodyBinder } from '../generation/BodyBinder';
import { formatParameters } from '../symbols/formatSymbols';
import { isMemberAccessible } from '../symbols/memberLookup';
import { bindAtPosition, containsOffset } from './bindAtPosition';
import type { BindingObserver } from './BindingObserver';
import {
  listDeclarationCompletions,
  listMemberCompletions,
  listScopeCompletions,
  removeNamesakes,
} from './completions';
import { describeMember } from './describeSymbols';

/** Inserted at the cursor, so that the parser finds a name there even where none is typed yet. */
const CURSOR_MARKER = '__cursor__';

const WORD_CHARACTER = /[\w\u00c0-\u1fff]/;

function getSource(input: CompilationInput, { path }: SourcePosition): string {
  return input.files.find((file) => file.path === path)?.source ?? '';
}

/** At the end of a line a semicolon follows, or the next line would continue the statement. */
function insertMarker(input: CompilationInput, position: SourcePosition): CompilationInput {
  const source = getSource(input, position);
  const rest = source.slice(position.offset);
  const marked =
    source.slice(0, position.offset) +
    CURSOR_MARKER +
    (/^[ \t]*(\r?\n|$)/.test(rest) ? ';' : '') +
    rest;
  return {
    ...input,
    files: input.files.map((file) =>
      file.path === position.path ? { path: file.path, source: marked } : file,
    ),
  };
}

/** Answers an editor's questions by watching the binder at the cursor. */
export class LanguageService {
  constructor(
    private readonly createBodyBinder: (
      input: CompilationInput,
      observer: BindingObserver,
    ) => BodyBinder,
  ) {}

  listCompletions(input: CompilationInput, position: SourcePosition): CompletionList {
    const source = getSource(input, position);
    let start = position.offset;
    while (start > 0 && WORD_CHARACTER.test(source[start - 1])) start--;
    const linePrefix = source.slice(source.lastIndexOf('\n', start - 1) + 1, start);

    let listItems: (() => CompletionList['items']) | undefined;
    const bodies = this.createBodyBinder(insertMarker(input, position), {
      visitSimpleName(context, name, binder) {
        // The scope changes as binding goes on, so it is listed at once.
        const items =
          name.text.includes(CURSOR_MARKER) &&
          listScopeCompletions(bodies.compilation, context, binder);
        if (items) listItems = () => items;
      },
      visitQualifiedName(context, name, target) {
        if (name.text.includes(CURSOR_MARKER) && !(listItems && isError(target)))
          listItems = () => listMemberCompletions(bodies, context, target);
      },
    });
    bindAtPosition(bodies, position);
    const isAfterOverride = /\boverride\s+(\w+\s+)?$/.test(linePrefix);
    const items = guardComplexity(bodies, () =>
      listItems && !isAfterOverride
        ? listItems()
        : listDeclarationCompletions(bodies.compilation, position, linePrefix),
    );
    return {
      start,
      items: removeNamesakes(items ?? []).filter(({ name }) => !name.includes(CURSOR_MARKER)),
    };
  }

  getSignatureHelp(input: CompilationInput, position: SourcePosition): SignatureHelp | null {
    const { path, offset } = position;
    const source = getSource(input, position);
    const isArgumentMissing =
      /[(,]$/.test(source.slice(0, offset).trimEnd()) &&
      /^[ \t]*([),;}\r\n]|$)/.test(source.slice(offset));
    let innermost: { start: number; help: SignatureHelp } | undefined;
    const bodies = this.createBodyBinder(
      isArgumentMissing ? insertMarker(input, position) : input,
      {
        visitCall(context, call, candidates, isExtension) {
          const isClosed = context.file.source[call.end - 1] === ')';
          const isInside =
            context.file.path === path &&
            offset > call.start &&
            offset <= call.end - Number(isClosed);
          if (!isInside || (innermost && innermost.start > call.start)) return;
          const { compilation } = bodies;
          const overloads = candidates
            .filter(({ member }) => isMemberAccessible(context, member))
            .map((candidate) => ({
              ...describeMember(compilation, candidate),
              parameters: formatParameters(compilation.dialect, candidate).slice(
                Number(isExtension),
              ),
            }));
          const activeParameterIndex = Math.max(
            0,
            Math.min(
              call.arguments.filter(({ value }) => value.end < offset).length,
              call.arguments.length - 1,
            ),
          );
          const activeOverloadIndex = Math.max(
            0,
            overloads.findIndex(({ parameters }) => parameters.length >= call.arguments.length),
          );
          if (overloads.length > 0)
            innermost = {
              start: call.start,
              help: { overloads, activeOverloadIndex, activeParameterIndex },
            };
        },
      },
    );
    bindAtPosition(bodies, position);
    return innermost?.help ?? null;
  }

  findDefinition(input: CompilationInput, position: SourcePosition): SourceRange | null {
    let definition: SourceRange | null = null;
    const isAtCursor = (name: Span) =>
      name.end > name.start && containsOffset(name, position.offset);
    const bodies = this.createBodyBinder(input, {
      visitReference(context, name, symbol) {
        if (context.isLibrary || context.file.path !== position.path || !isAtCursor(name)) return;
        const [home, span] =
          'member' in symbol
            ? [symbol.member.context, symbol.member.head.name]
            : symbol.kind === 'definition'
              ? [symbol.context, symbol.syntax.name]
              : [context, symbol.name];
        definition = home.isLibrary ? null : home.file.getRange(span);
      },
    });
    bindAtPosition(bodies, position);
    return definition;
  }
}

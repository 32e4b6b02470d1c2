import type { DiagnosticList } from '../diagnostics/DiagnosticList';
import type { Span } from '../diagnostics/SourceFile';
import type { Lexer, LexicalGrammar, Token } from './Lexer';

// A program uses a small part of the prelude, and lexing all of it takes seconds on Hermes. So the
// body of a prelude type is one token at first, and is parsed when its members are first needed.

export const DEFERRED_BODY = '{…}';

const TYPE_KEYWORD = /\b(class|struct|interface|enum|record) [A-Z]/;
const BRACE_OR_LITERAL = /[{}]|@"[^"]*"|"(\\.|[^"\\])*"|'(\\.|[^'\\])*'|\/\/.*/g;

function findEndOfBraces(source: string, start: number): number {
  BRACE_OR_LITERAL.lastIndex = start;
  let depth = 0;
  for (let match = BRACE_OR_LITERAL.exec(source); match; match = BRACE_OR_LITERAL.exec(source)) {
    depth += Number(match[0] === '{') - Number(match[0] === '}');
    if (depth === 0) return BRACE_OR_LITERAL.lastIndex;
  }
  return source.length;
}

/** A body with a nested type is not deferred, because that type must be declared at once. */
function scanDeferredBody(lexer: Lexer, headerStart: number): Token | null {
  const { source, offset: start } = lexer;
  const keyword = TYPE_KEYWORD.exec(
    source.slice(headerStart, start).replace(/^[^]*[;}]|\/\/.*/g, ''),
  )?.[1];
  if (!keyword || keyword === 'enum') return null;
  const end = findEndOfBraces(source, start);
  if (TYPE_KEYWORD.test(source.slice(start, end))) return null;
  lexer.offset = end;
  return lexer.createToken('special', DEFERRED_BODY, start);
}

/** For the prelude only: it reports no error inside a deferred body. */
export function createDeferringGrammar(grammar: LexicalGrammar): LexicalGrammar {
  let headerStart = 0;
  return {
    ...grammar,
    specialStarts: `${grammar.specialStarts}{`,
    scanSpecial(lexer) {
      if (lexer.source[lexer.offset] !== '{') return grammar.scanSpecial?.(lexer) ?? null;
      const token = scanDeferredBody(lexer, headerStart);
      headerStart = lexer.offset;
      return token;
    },
  };
}

/** Scans the tokens of the deferred `body`, and returns what `parse` makes of them. */
export function parseDeferredBody<Node>(
  lexer: Lexer,
  body: Span,
  diagnostics: DiagnosticList,
  parse: (tokens: Token[]) => Node,
): Node {
  const tokens: Token[] = [];
  for (lexer.offset = body.start; lexer.offset < body.end;) tokens.push(lexer.scanToken());
  const parsed = parse([...tokens, lexer.createToken('end', '', body.end)]);
  if (diagnostics.count > 0)
    throw new Error(
      `The prelude has syntax errors: ${JSON.stringify(diagnostics.listDiagnostics())}`,
    );
  return parsed;
}

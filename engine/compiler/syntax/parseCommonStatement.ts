import type { Span } from '../diagnostics/SourceFile';
import type { TokenCursor } from './TokenCursor';

export interface BlockStatement<Statement> extends Span {
  kind: 'block';
  statements: Statement[];
}

export interface IfStatement<Expression, Statement> extends Span {
  kind: 'if';
  condition: Expression;
  whenTrue: Statement;
  whenFalse: Statement | null;
}

export interface WhileStatement<Expression, Statement> extends Span {
  kind: 'while' | 'do';
  condition: Expression;
  body: Statement;
}

export type JumpStatement<Expression> = Span &
  (
    | { kind: 'break' | 'continue'; label: string | null }
    | { kind: 'return'; value: Expression | null }
  );

/** The statements that C#, Java and C++ write alike. An empty statement is an empty block. */
export type CommonStatement<Expression, Statement> =
  | BlockStatement<Statement>
  | IfStatement<Expression, Statement>
  | WhileStatement<Expression, Statement>
  | JumpStatement<Expression>;

export interface StatementGrammar<Expression, Statement> {
  parseExpression(): Expression;
  parseStatement(): Statement;
  /** Parses the body of a branch or loop. The default is `parseStatement`. */
  parseEmbeddedStatement?(): Statement;
  hasLabeledJumps?: boolean;
}

export function parseParenthesized<Node>(cursor: TokenCursor, parse: () => Node): Node {
  cursor.require('(');
  const node = parse();
  cursor.expect(')');
  return node;
}

/**
 * Parses the body of a branch or loop. One that is not typed yet becomes an empty block, so that
 * the editor can still analyze the head. `Statement` must include `BlockStatement`.
 */
export function parseBody<Statement>(cursor: TokenCursor, parse: () => Statement): Statement {
  if (!cursor.isAt('}') && !cursor.isAtEnd) return parse();
  const { end } = cursor.peek(-1);
  cursor.reportError({ start: end, end }, 'expectedStatement');
  return { kind: 'block', statements: [], start: end, end } as Statement;
}

/** Returns null, without moving the cursor, if the statement is not a common one. */
export function parseCommonStatement<Expression, Statement>(
  cursor: TokenCursor,
  grammar: StatementGrammar<Expression, Statement>,
): CommonStatement<Expression, Statement> | null {
  const { start, kind, text } = cursor.current;
  if (kind !== 'keyword' && kind !== 'punctuator') return null;
  const parseCondition = () => parseParenthesized(cursor, () => grammar.parseExpression());
  const parseOwnBody = () =>
    parseBody(cursor, () => grammar.parseEmbeddedStatement?.() ?? grammar.parseStatement());
  const getSpan = () => cursor.getSpanFrom(start);
  const finishWithSemicolon = () => {
    cursor.expect(';');
    return getSpan();
  };

  if (text === '{')
    return {
      kind: 'block',
      statements: cursor.parseBraced(() => grammar.parseStatement()),
      ...getSpan(),
    };
  if (cursor.accept(';')) return { kind: 'block', statements: [], ...getSpan() };
  if (cursor.accept('if')) {
    return {
      kind: 'if',
      condition: parseCondition(),
      whenTrue: parseOwnBody(),
      whenFalse: cursor.accept('else') ? parseOwnBody() : null,
      ...getSpan(),
    };
  }
  if (cursor.accept('while'))
    return { kind: 'while', condition: parseCondition(), body: parseOwnBody(), ...getSpan() };
  if (cursor.accept('do')) {
    const body = parseOwnBody();
    if (!cursor.requireUnlessUnfinished('while'))
      return { kind: 'block', statements: [body], ...getSpan() };
    return { kind: 'do', body, condition: parseCondition(), ...finishWithSemicolon() };
  }
  if (text === 'break' || text === 'continue') {
    cursor.advance();
    const hasLabel = grammar.hasLabeledJumps && cursor.current.kind === 'identifier';
    return { kind: text, label: hasLabel ? cursor.advance().text : null, ...finishWithSemicolon() };
  }
  if (!cursor.accept('return')) return null;
  return {
    kind: 'return',
    value: cursor.isAt(';') ? null : grammar.parseExpression(),
    ...finishWithSemicolon(),
  };
}

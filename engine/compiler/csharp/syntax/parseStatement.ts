import { bindGoto } from '../../classModel/binding/gotoStatements';
import type {
  CaseLabel,
  CatchClause,
  ExpressionSyntax,
  LocalDeclaration,
  StatementSyntax,
  TypeSyntax,
} from '../../classModel/syntaxTree';
import {
  parseBody,
  parseCommonStatement,
  parseParenthesized,
} from '../../syntax/parseCommonStatement';
import { lowerAsyncMethod } from '../asyncFunctions';
import type { CSharpParser } from './CSharpParser';
import { scanDeclaration } from './parseArguments';
import { parseVariableInitializer } from './parseCreation';
import { parseCaseLabel } from './parseExpression';
import { createHelperCall } from './parseLiteral';
import { parseRefLocal } from './parseRefLocal';
import { parseAttributes, parseMethodRest } from './parseSignature';
import { createNamedType, parseType, scanOrRewind, scanType } from './parseType';

function parseEmbeddedStatement(parser: CSharpParser): StatementSyntax {
  const statement = parseBody(parser, () => parser.parseStatement());
  if (statement.kind === 'local' || statement.kind === 'localFunction')
    parser.reportError(statement, 'misplacedDeclaration');
  return statement;
}

/** Returns the type that starts a declaration. Returns null, without moving, before an expression. */
function scanDeclaredType(parser: CSharpParser): TypeSyntax | null {
  if (parser.isAt('await') || parser.isAt('async')) return null;
  return scanOrRewind(parser, () => {
    const type = scanType(parser);
    if (!type || !parser.isAtIdentifier() || parser.isAt('with')) return null;
    return type.kind !== 'nullable' ||
      ['=', ';', ',', '(', '<'].some((text) => parser.isAt(text, 1))
      ? type
      : null;
  });
}

function parseVariables(
  parser: CSharpParser,
  type: TypeSyntax,
  modifier: LocalDeclaration['modifier'],
): LocalDeclaration {
  const variables: LocalDeclaration['variables'] = [];
  do
    variables.push({
      type,
      name: parser.parseName(),
      initializer: parser.accept('=') ? parseVariableInitializer(parser) : null,
    });
  while (parser.accept(','));
  return { kind: 'local', modifier, variables, ...parser.getSpanFrom(type.start) };
}

function toStatement(expression: ExpressionSyntax): StatementSyntax {
  return { kind: 'expression', expression, start: expression.start, end: expression.end };
}

function parseFor(parser: CSharpParser, start: number): StatementSyntax {
  parser.require('(');
  const type = scanDeclaredType(parser);
  const initializers = type
    ? [parseVariables(parser, type, null)]
    : parser.parseList(';', () => toStatement(parser.parseExpression()));
  if (type) parser.expect(';');
  const condition = parser.isAt(';') || parser.isAt(')') ? null : parser.parseExpression();
  parser.expect(';');
  const updates = parser.parseList(')', () => parser.parseExpression());
  return {
    kind: 'for',
    initializers,
    condition,
    updates,
    body: parseEmbeddedStatement(parser),
    ...parser.getSpanFrom(start),
  };
}

function parseForEach(parser: CSharpParser, start: number): StatementSyntax {
  parser.require('(');
  const variable = scanDeclaration(parser) ?? parser.parseUnary();
  if (variable.kind !== 'declaration' && variable.kind !== 'tuple')
    parser.fail('expectedType', {}, variable);
  parser.require('in');
  const collection = parser.parseExpression();
  parser.expect(')');
  return {
    kind: 'forEach',
    variable,
    collection,
    body: parseEmbeddedStatement(parser),
    ...parser.getSpanFrom(start),
  };
}

function isAtCaseLabel(parser: CSharpParser): boolean {
  return parser.isAt('case') || (parser.isAt('default') && parser.isAt(':', 1));
}

function parseSwitchSection(parser: CSharpParser): {
  labels: CaseLabel[];
  statements: StatementSyntax[];
} {
  const labels: CaseLabel[] = [];
  if (!isAtCaseLabel(parser)) parser.require('case');
  while (isAtCaseLabel(parser)) {
    const { text, start, end } = parser.advance();
    labels.push(
      text === 'case' ? parseCaseLabel(parser) : { pattern: null, guard: null, start, end },
    );
    parser.expect(':');
  }
  const statements: StatementSyntax[] = [];
  while (!isAtCaseLabel(parser) && !parser.isAt('}') && !parser.isAtEnd) {
    const statement = parser.parseWithRecovery(() => parser.parseStatement());
    if (statement) statements.push(statement);
  }
  return { labels, statements };
}

function parseSwitch(parser: CSharpParser, start: number): StatementSyntax {
  if (!parser.isAt('(')) parser.require('(');
  return {
    kind: 'switch',
    operand: parser.parseUnary(),
    sections: parser.parseBraced(() => parseSwitchSection(parser)),
    ...parser.getSpanFrom(start),
  };
}

/** Whether the tokens up to `endDistance` name only the exception, its members and constants such as `Kind.First`. */
function readsOnlyException(parser: CSharpParser, endDistance: number, name?: string): boolean {
  for (let distance = 1; distance < endDistance; distance++) {
    const isRoot =
      parser.isAtIdentifier(distance) &&
      !['.', '?.', 'is', 'not', 'or'].some((text) => parser.isAt(text, distance - 1));
    const { text } = parser.peek(distance);
    const isConstant =
      /^[A-Z]/.test(text) && parser.isAt('.', distance + 1) && !parser.isAt('(', distance + 3);
    if (isRoot && !isConstant && ![name, 'not', 'or', 'and'].includes(text)) return false;
  }
  return true;
}

/** A filter runs after the inner `finally` blocks here, so one that could notice that checks for them. */
function parseFilter(parser: CSharpParser, exceptionName?: string): ExpressionSyntax {
  const needsCheck = !readsOnlyException(parser, parser.findEndOfParentheses(0), exceptionName);
  const right = parseParenthesized(parser, () => parser.parseExpression());
  const span = { start: right.start, end: right.end };
  const left = createHelperCall('CheckFilterOrder', [], span);
  return needsCheck ? { kind: 'binary', operator: '&&', left, right, ...span } : right;
}

function parseCatchClause(parser: CSharpParser): CatchClause {
  const { start } = parser.advance();
  const types = parser.accept('(') ? [parseType(parser)] : [];
  const name = types.length > 0 && parser.isAtIdentifier() ? parser.parseName() : null;
  if (types.length > 0) parser.expect(')');
  const filter = parser.accept('when') ? parseFilter(parser, name?.text) : null;
  return { types, name, filter, body: parser.parseBlock(), ...parser.getSpanFrom(start) };
}

function parseTry(parser: CSharpParser, start: number): StatementSyntax {
  const body = parser.parseBlock();
  const catches: CatchClause[] = [];
  for (; parser.isAt('catch'); parser.enterLevel()) catches.push(parseCatchClause(parser));
  const finalizer = parser.accept('finally') ? parser.parseBlock() : null;
  if (!finalizer && catches.length === 0) parser.expect('catch');
  return { kind: 'try', body, catches, finalizer, ...parser.getSpanFrom(start) };
}

function parseUsing(parser: CSharpParser, start: number): StatementSyntax {
  if (!parser.accept('('))
    return finishWithSemicolon(parser, parseVariables(parser, parseType(parser), 'using'));
  const type = scanDeclaredType(parser);
  const span = { start, end: start };
  const resource: LocalDeclaration = type
    ? parseVariables(parser, type, 'using')
    : {
        kind: 'local',
        modifier: 'using',
        variables: [
          {
            type: createNamedType('var', span),
            name: { ...span, text: `.resource${start}` },
            initializer: parser.parseExpression(),
          },
        ],
        ...span,
      };
  parser.expect(')');
  return {
    kind: 'block',
    statements: [resource, parseEmbeddedStatement(parser)],
    ...parser.getSpanFrom(start),
  };
}

function finishWithSemicolon(parser: CSharpParser, statement: StatementSyntax): StatementSyntax {
  parser.expect(';');
  return statement;
}

/** Scripts run on one thread, so a lock excludes nothing. */
function parseLock(parser: CSharpParser, start: number): StatementSyntax {
  const operand = parseParenthesized(parser, () => parser.parseExpression());
  const evaluation = toStatement(
    createHelperCall('EnterLock', [operand], { start, end: operand.end }),
  );
  return {
    kind: 'block',
    statements: [evaluation, parseEmbeddedStatement(parser)],
    ...parser.getSpanFrom(start),
  };
}

function parseGoto(parser: CSharpParser, start: number): StatementSyntax {
  const target = parser.accept('case')
    ? parser.parseExpression()
    : parser.accept('default')
      ? 'default'
      : parser.parseName().text;
  const span = parser.getSpanFrom(start);
  return finishWithSemicolon(parser, {
    kind: 'custom',
    bind: (binder) => bindGoto(binder, target, span),
    ...span,
  });
}

const KEYWORD_STATEMENTS = new Map(
  Object.entries<(parser: CSharpParser, start: number) => StatementSyntax>({
    for: parseFor,
    foreach: parseForEach,
    switch: parseSwitch,
    try: parseTry,
    using: parseUsing,
    lock: parseLock,
    goto: parseGoto,
    ref: parseRefLocal,
    const: (parser) =>
      finishWithSemicolon(parser, parseVariables(parser, parseType(parser), 'const')),
    throw: (parser, start) =>
      finishWithSemicolon(
        parser,
        toStatement({
          kind: 'throw',
          operand: parser.isAt(';') ? null : parser.parseExpression(),
          ...parser.getSpanFrom(start),
        }),
      ),
  }),
);

function parseYield(parser: CSharpParser): StatementSyntax {
  const { start } = parser.advance();
  parser.facts.isIterator = true;
  const value = parser.advance().text === 'return' ? parser.parseExpression() : null;
  return finishWithSemicolon(parser, { kind: 'yield', value, ...parser.getSpanFrom(start) });
}

function parseDeclarationOrExpression(parser: CSharpParser): StatementSyntax {
  const { start } = parser.current;
  parseAttributes(parser);
  const isStatic = parser.accept('static');
  const isAsync = parser.peek(1).kind !== 'punctuator' && parser.accept('async');
  const isFunction = isStatic || isAsync;
  const type = isFunction ? parseType(parser) : scanDeclaredType(parser);
  if (!type) return finishWithSemicolon(parser, toStatement(parser.parseExpression()));
  if (!isFunction && !parser.isAt('(', 1) && !parser.isAt('<', 1))
    return finishWithSemicolon(parser, parseVariables(parser, type, null));
  const declaration = lowerAsyncMethod({
    name: parser.parseName(),
    returnType: type,
    modifiers: new Set(isAsync ? ['async'] : []),
    attributes: [],
    ...parseMethodRest(parser),
    ...parser.getSpanFrom(start),
  });
  return { kind: 'localFunction', declaration, ...parser.getSpanFrom(start) };
}

export function parseStatement(parser: CSharpParser): StatementSyntax {
  const { kind, text, start } = parser.current;
  const common = parseCommonStatement<ExpressionSyntax, StatementSyntax>(parser, {
    parseExpression: () => parser.parseExpression(),
    parseStatement: () => parser.parseStatement(),
    parseEmbeddedStatement: () => parseEmbeddedStatement(parser),
  });
  if (common?.kind === 'return' && common.value) parser.facts.returnsValue = true;
  if (common) return common;
  const parseKeywordStatement = kind === 'keyword' ? KEYWORD_STATEMENTS.get(text) : undefined;
  if (parseKeywordStatement) return parseKeywordStatement(parser, parser.advance().start);
  if (parser.isAt('yield') && (parser.isAt('return', 1) || parser.isAt('break', 1)))
    return parseYield(parser);
  if ((parser.isAt('checked') || parser.isAt('unchecked')) && parser.isAt('{', 1)) {
    return {
      kind: 'overflowContext',
      isChecked: parser.advance().text === 'checked',
      body: parser.parseBlock(),
      ...parser.getSpanFrom(start),
    };
  }
  if (kind === 'identifier' && parser.isAt(':', 1)) {
    parser.index += 2;
    return { kind: 'gotoLabel', name: text, ...parser.getSpanFrom(start) };
  }
  return parseDeclarationOrExpression(parser);
}

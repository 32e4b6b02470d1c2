import type {
  CatchClause,
  ExpressionSyntax,
  LocalDeclaration,
  StatementSyntax,
  TypeSyntax,
} from '../../classModel/syntaxTree';
import { evaluate, requireNonNull } from '../../ir/builders';
import { parseCommonStatement, parseParenthesized } from '../../syntax/parseCommonStatement';
import { bindAssertion } from '../binding/assertions';
import { bindResource } from '../binding/exceptions';
import { bindLocalClass } from '../binding/localClasses';
import { bindSwitchStatement } from '../binding/switches';
import type { JavaParser } from './JavaParser';
import { parseInitializer } from './parseExpression';
import { parseModifiers } from './parseModifiers';
import { parseSwitch, parseYieldedValue } from './parseSwitch';
import { checkTypeArguments, isAtKeywordType, parseDimensions, parseType } from './parseType';
import { isAtTypeDeclaration, parseLocalClass } from './parseTypeDeclaration';

/** Returns null, without moving the cursor, unless a type and a name follow. */
function parseVariableType(parser: JavaParser): TypeSyntax | null {
  const type = isAtKeywordType(parser)
    ? parseType(parser)
    : parser.attempt(() => {
        const candidate = parseType(parser);
        return parser.current.kind === 'identifier' ? candidate : null;
      });
  return type && checkTypeArguments(parser, type);
}

function parseVariables(
  parser: JavaParser,
  baseType: TypeSyntax,
  isFinal: boolean,
): LocalDeclaration {
  const variables = parser.parseSeparated(',', () => {
    const name = parser.requireIdentifier();
    const type = parseDimensions(parser, baseType);
    const initializer = parser.accept('=') ? parseInitializer(parser) : null;
    parser.fileIndex.initializers.set(name, initializer);
    return { name, type, initializer };
  });
  return {
    kind: 'local',
    modifier: isFinal ? 'readonly' : null,
    variables,
    ...parser.getSpanFrom(baseType.start),
  };
}

function toStatement(expression: ExpressionSyntax): StatementSyntax {
  return { kind: 'expression', expression, start: expression.start, end: expression.end };
}

function parseExpressions(parser: JavaParser, closer: string): ExpressionSyntax[] {
  return parser.parseList(closer, () => parser.parseExpression());
}

function parseFor(parser: JavaParser, start: number): StatementSyntax {
  parser.require('(');
  const isFinal = parseModifiers(parser).keywords.has('final');
  const type = parseVariableType(parser);
  const variable =
    type &&
    parser.attempt((): ExpressionSyntax | null => {
      const declaration = {
        name: parser.requireIdentifier(),
        type: parseDimensions(parser, type),
        ...parser.getSpanFrom(type.start),
      };
      return parser.accept(':') ? { kind: 'declaration', ...declaration } : null;
    });
  if (variable) {
    const collection = parser.parseExpression();
    parser.expect(')');
    return {
      kind: 'forEach',
      variable,
      collection,
      body: parser.parseEmbeddedStatement(),
      ...parser.getSpanFrom(start),
    };
  }
  const initializers = type
    ? [parseVariables(parser, type, isFinal)]
    : parseExpressions(parser, ';').map(toStatement);
  if (type) parser.expect(';');
  const condition = parser.isAt(';') || parser.isAt(')') ? null : parser.parseExpression();
  parser.expect(';');
  return {
    kind: 'for',
    initializers,
    condition,
    updates: parseExpressions(parser, ')'),
    body: parser.parseEmbeddedStatement(),
    ...parser.getSpanFrom(start),
  };
}

function parseCatch(parser: JavaParser): CatchClause {
  const { start } = parser.advance();
  parser.fileIndex.hasCatchClause = true;
  const head = parseParenthesized(parser, () => {
    parseModifiers(parser);
    return {
      types: parser.parseSeparated('|', () => parseType(parser)),
      name: parser.requireIdentifier(),
    };
  });
  return { ...head, filter: null, body: parser.parseBlock(), ...parser.getSpanFrom(start) };
}

/** Parses the remaining resources and the block. Each resource protects what follows it. */
function parseResources(parser: JavaParser): StatementSyntax {
  if (parser.accept(')')) return parser.parseBlock();
  const { start } = parser.current;
  parseModifiers(parser);
  const type = parseVariableType(parser);
  const declaration = type && parseVariables(parser, type, true);
  const name = declaration?.variables[0].name;
  const resource: ExpressionSyntax = name
    ? { ...name, kind: 'name', name, typeArguments: [] }
    : parser.parseExpression();
  if (!parser.isAt(')')) parser.require(';');
  const body = parser.parseNested(() => parseResources(parser));
  const span = parser.getSpanFrom(start);
  return {
    kind: 'block',
    statements: [
      ...(declaration ? [declaration] : []),
      { kind: 'custom', bind: (binder) => bindResource(binder, resource, body), ...span },
    ],
    ...span,
  };
}

function parseTry(parser: JavaParser, start: number): StatementSyntax {
  const hasResources = parser.accept('(');
  const body = hasResources ? parseResources(parser) : parser.parseBlock();
  const catches: CatchClause[] = [];
  while (parser.isAt('catch')) catches.push(parseCatch(parser));
  parser.fileIndex.handlers.push({
    start,
    end: body.end,
    types: catches.flatMap(({ types }) => types),
  });
  const finalizer = parser.accept('finally') ? parser.parseBlock() : null;
  if (catches.length > 0 || finalizer)
    return { kind: 'try', body, catches, finalizer, ...parser.getSpanFrom(start) };
  if (!hasResources)
    parser.reportError({ start, end: start + 'try'.length }, 'expectedToken', { token: 'catch' });
  return body;
}

function parseAssertion(parser: JavaParser, start: number): StatementSyntax {
  const condition = parser.parseExpression();
  if (parser.accept(':')) parser.parseExpression();
  parser.expect(';');
  parser.fileIndex.hasAssertion = true;
  return {
    kind: 'custom',
    bind: (binder) => bindAssertion(binder, condition),
    ...parser.getSpanFrom(start),
  };
}

/** There is one thread, so the lock is only evaluated. */
function parseSynchronized(parser: JavaParser, start: number): StatementSyntax {
  const lock = parseParenthesized(parser, () => parser.parseExpression());
  const evaluation: StatementSyntax = {
    kind: 'custom',
    bind: (binder) => [evaluate(requireNonNull(binder.bindValue(lock).code))],
    ...parser.getSpanFrom(start),
  };
  return {
    kind: 'block',
    statements: [evaluation, parser.parseBlock()],
    ...parser.getSpanFrom(start),
  };
}

function parseKeywordStatement(parser: JavaParser): StatementSyntax | null {
  const { start } = parser.current;
  if (parser.accept('for')) return parseFor(parser, start);
  if (parser.accept('try')) return parseTry(parser, start);
  if (parser.accept('assert')) return parseAssertion(parser, start);
  if (parser.isAt('switch')) {
    const syntax = parseSwitch(parser, false);
    return {
      kind: 'custom',
      bind: (binder) => bindSwitchStatement(binder, syntax),
      ...parser.getSpanFrom(start),
    };
  }
  if (parser.accept('throw')) {
    const operand = parser.parseExpression();
    parser.expect(';');
    return toStatement({ kind: 'throw', operand, ...parser.getSpanFrom(start) });
  }
  if (parser.accept('synchronized')) return parseSynchronized(parser, start);
  const isYield =
    parser.isAt('yield') && !['=', '.', '[', '++', '--'].some((text) => parser.isAt(text, 1));
  return isYield && parser.accept('yield') ? parseYieldedValue(parser) : null;
}

/** A local class is visible in the rest of its block, which therefore becomes part of its statement. */
function parseClassStatement(
  parser: JavaParser,
  head: ReturnType<typeof parseModifiers>,
): StatementSyntax {
  const declaration = parseLocalClass(parser, head);
  const following: StatementSyntax[] = [];
  while (!parser.isAtEnd && !['case', 'default', '}'].some((text) => parser.isAt(text))) {
    const statement = parser.parseWithRecovery(() => parser.parseStatement());
    if (statement) following.push(statement);
  }
  return {
    kind: 'custom',
    bind: (binder) => bindLocalClass(binder, declaration, following),
    ...parser.getSpanFrom(head.start),
  };
}

/** Only a negated pattern declares its variable for the statements after the `if`. */
function limitPatternScope(statement: StatementSyntax): StatementSyntax {
  if (statement.kind !== 'if') return statement;
  const { condition, start, end } = statement;
  const isNegated =
    condition.kind === 'unary' || (condition.kind === 'binary' && condition.operator === '||');
  return isNegated ? statement : { kind: 'block', statements: [statement], start, end };
}

export function parseStatement(parser: JavaParser): StatementSyntax {
  const { current, patternCount } = parser;
  const statement =
    parseCommonStatement<ExpressionSyntax, StatementSyntax>(parser, parser) ??
    parseKeywordStatement(parser);
  if (statement)
    return parser.patternCount > patternCount ? limitPatternScope(statement) : statement;
  if (current.kind === 'identifier' && parser.isAt(':', 1)) {
    parser.index += 2;
    return {
      kind: 'labeled',
      label: current.text,
      body: parser.parseEmbeddedStatement(),
      ...parser.getSpanFrom(current.start),
    };
  }
  const head = parseModifiers(parser);
  if (isAtTypeDeclaration(parser)) return parseClassStatement(parser, head);
  const modifier = [...head.keywords].find((keyword) => keyword !== 'final');
  if (modifier) parser.reportError(current, 'invalidModifier', { modifier });
  const type = parseVariableType(parser);
  const simple = type
    ? parseVariables(parser, type, head.keywords.has('final'))
    : toStatement(parser.parseExpression());
  parser.expect(';');
  return simple;
}

export function parseEmbeddedStatement(parser: JavaParser): StatementSyntax {
  const statement = parser.parseStatement();
  if (statement.kind === 'local') parser.reportError(statement, 'misplacedDeclaration');
  return statement;
}

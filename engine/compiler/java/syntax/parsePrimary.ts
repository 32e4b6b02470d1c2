import type { ArgumentSyntax, ExpressionSyntax, TypeSyntax } from '../../classModel/syntaxTree';
import { parseParenthesized } from '../../syntax/parseCommonStatement';
import { bindArrayCreation } from '../binding/creation';
import { bindQualifiedSuper, bindQualifiedThis } from '../binding/enclosingInstances';
import { bindMethodReference } from '../binding/methodReferences';
import { bindSwitchExpression } from '../binding/switches';
import { bindClassLiteral } from '../binding/typeTests';
import type { JavaCreation, MethodReferenceSyntax } from './javaNodes';
import { convertToTypeSyntax } from './javaNodes';
import type { JavaParser } from './JavaParser';
import { parseInitializer } from './parseExpression';
import { parseLiteral } from './parseLiteral';
import { parseSwitch } from './parseSwitch';
import {
  checkTypeArguments,
  isAtKeywordType,
  parseDimensions,
  parseNamedType,
  parseType,
  parseTypeArguments,
} from './parseType';
import { parseAnonymousClass } from './parseTypeDeclaration';

/** In synthesized members, `__helpers.name(…)` calls the prelude's helper class. */
export const HELPERS_NAME = '__helpers';

export function parseArguments(parser: JavaParser): ArgumentSyntax[] {
  parser.require('(');
  return parser.parseList(')', () => ({ value: parser.parseExpression() }));
}

function parseArrayCreation(parser: JavaParser, base: TypeSyntax, start: number): ExpressionSyntax {
  const lengths: ExpressionSyntax[] = [];
  while (!parser.isAt(']', 1) && parser.accept('[')) {
    parser.enterLevel();
    lengths.push(parser.parseExpression());
    parser.require(']');
  }
  const type = parseDimensions(parser, base);
  if (lengths.length > 0)
    return {
      kind: 'custom',
      bind: (binder) => bindArrayCreation(binder, type, lengths),
      ...parser.getSpanFrom(start),
    };
  if (!parser.isAt('{')) parser.require('{');
  return { kind: 'cast', type, operand: parseInitializer(parser), ...parser.getSpanFrom(start) };
}

/** The cursor is after `new`. */
function parseCreation(
  parser: JavaParser,
  start: number,
  outer?: ExpressionSyntax,
): ExpressionSyntax {
  const type = parseNamedType(parser);
  if (parser.isAt('[')) return parseArrayCreation(parser, type, start);
  checkTypeArguments(parser, type);
  const creation: JavaCreation = {
    kind: 'new',
    type,
    isDiamond: type.argumentKinds?.length === 0,
    outer,
    initializer: null,
    arguments: parseArguments(parser),
    body: parser.isAt('{') ? parseAnonymousClass(parser, type.name.text) : undefined,
    ...parser.getSpanFrom(start),
  };
  return creation;
}

/** The cursor is after `::`. */
function parseMethodReference(
  parser: JavaParser,
  target: MethodReferenceSyntax['target'],
  start: number,
): ExpressionSyntax {
  parseTypeArguments(parser);
  const name = parser.isAt('new') ? parser.advance() : parser.requireIdentifier();
  const span = parser.getSpanFrom(start);
  return {
    kind: 'custom',
    bind: (binder) => bindMethodReference(binder, { target, name, ...span }),
    ...span,
  };
}

/** Parses `int[]::new`, `List<String>::size` or `int.class`, which begin with no expression. */
function parseTypeOperand(parser: JavaParser): ExpressionSyntax | null {
  const { start } = parser.current;
  let distance = 1;
  while (parser.isAt('.', distance) && parser.peek(distance + 1).kind === 'identifier')
    distance += 2;
  if (
    !isAtKeywordType(parser) &&
    !parser.isAt('<', distance) &&
    !(parser.isAt('[', distance) && parser.isAt(']', distance + 1))
  )
    return null;
  const type = parser.attempt(() => {
    const candidate = parseType(parser);
    return parser.isAt('::') || (parser.isAt('.') && parser.isAt('class', 1)) ? candidate : null;
  });
  if (!type) return null;
  if (parser.accept('::')) return parseMethodReference(parser, { type }, start);
  parser.index += 2;
  return {
    kind: 'custom',
    bind: (binder) => bindClassLiteral(binder, type),
    ...parser.getSpanFrom(start),
  };
}

function parsePrimary(parser: JavaParser): ExpressionSyntax {
  const { start, end, kind } = parser.current;
  const special = parseLiteral(parser) ?? parseTypeOperand(parser);
  if (special) return special;
  if (kind === 'identifier')
    return { kind: 'name', name: parser.advance(), typeArguments: [], start, end };
  if (parser.isAt('(')) return parseParenthesized(parser, () => parser.parseExpression());
  if (parser.accept('this')) return { kind: 'this', start, end };
  if (parser.accept('super')) return { kind: 'base', start, end };
  if (parser.accept('new')) return parseCreation(parser, start);
  if (!parser.isAt('switch')) parser.fail('expectedExpression');
  const syntax = parseSwitch(parser, true);
  return {
    kind: 'custom',
    bind: (binder) => bindSwitchExpression(binder, syntax),
    ...parser.getSpanFrom(start),
  };
}

const BINDERS_BY_KEYWORD = new Map([
  ['class', bindClassLiteral],
  ['this', bindQualifiedThis],
  ['super', bindQualifiedSuper],
]);

/** The cursor is after the dot. */
function parseSelection(parser: JavaParser, target: ExpressionSyntax): ExpressionSyntax {
  const { start } = target;
  if (parser.accept('new')) return parseCreation(parser, start, target);
  const bindKeyword =
    parser.current.kind === 'keyword' && BINDERS_BY_KEYWORD.get(parser.current.text);
  const type = bindKeyword && convertToTypeSyntax(target);
  if (type) {
    parser.advance();
    return {
      kind: 'custom',
      bind: (binder) => bindKeyword(binder, type),
      ...parser.getSpanFrom(start),
    };
  }
  const { typeArguments } = parseTypeArguments(parser);
  const name = parser.requireIdentifier();
  if (name.text === 'intern') parser.fileIndex.callsIntern = true;
  if (parser.isLibrary && target.kind === 'name' && target.name.text === HELPERS_NAME)
    return {
      kind: 'helperCall',
      name: name.text,
      typeArguments,
      arguments: parseArguments(parser).map(({ value }) => value),
      ...parser.getSpanFrom(start),
    };
  return { kind: 'member', target, name, typeArguments, ...parser.getSpanFrom(start) };
}

export function parsePostfix(parser: JavaParser): ExpressionSyntax {
  const { start } = parser.current;
  let target = parsePrimary(parser);
  for (; ; parser.enterLevel()) {
    const { kind, text } = parser.current;
    if (parser.accept('.')) target = parseSelection(parser, target);
    else if (parser.isAt('('))
      target = {
        kind: 'call',
        callee: target,
        arguments: parseArguments(parser),
        ...parser.getSpanFrom(start),
      };
    else if (parser.accept('::'))
      target = parseMethodReference(parser, { expression: target }, start);
    else if (parser.accept('[')) {
      const value = parser.parseExpression();
      parser.expect(']');
      target = { kind: 'index', target, arguments: [{ value }], ...parser.getSpanFrom(start) };
    } else if (kind === 'punctuator' && (text === '++' || text === '--')) {
      parser.advance();
      if (target.kind === 'name') parser.fileIndex.assignedNames.add(target.name.text);
      target = {
        kind: 'increment',
        operator: text,
        isPrefix: false,
        operand: target,
        ...parser.getSpanFrom(start),
      };
    } else return target;
  }
}

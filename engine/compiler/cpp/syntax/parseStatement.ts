import { parseDeclaration, parseVariableHead } from './parseDeclaration';
import {
  parseConditional,
  parseExpression,
  parseInitializer,
  parseParenthesized,
} from './parseExpression';
import { parseName } from './parseName';
import type { Parser } from './Parser';
import {
  BUILTIN_KEYWORDS,
  isTypeName,
  parseParameter,
  parseTypeSpecifiers,
  SPECIFIER_KEYWORDS,
} from './parseType';
import type { Condition, StatementNode, StatementOf } from './syntaxTree';
import { createNameExpression } from './syntaxTree';

const DECLARATION_KEYWORDS = `${BUILTIN_KEYWORDS} ${SPECIFIER_KEYWORDS} const volatile auto decltype typename struct class enum union using namespace static_assert alignas`;

function isAtDeclaration(parser: Parser): boolean {
  const isFunctionalCast =
    parser.isAtAny(BUILTIN_KEYWORDS) &&
    parser.isAtAny('( {', 1) &&
    !parser.isAtAny('* &', 2) &&
    !(parser.isAt('::', 3) && parser.isAt('*', 4));
  if (parser.isAtAny(DECLARATION_KEYWORDS)) return !isFunctionalCast;
  if (!parser.isAtIdentifier() && !parser.isAt('::')) return false;
  const { index } = parser;
  const isValue = parser.scope.find(parser.current.text) === 'value';
  const name = parser.attempt(() => parseName(parser, 'expression'));
  const isType = name !== null && isTypeName(parser, name);
  const isDeclaration =
    (name !== null && ((parser.isAtIdentifier() && !isValue) || parser.isAt('const'))) ||
    (isType &&
      (parser.isAtIdentifier() ||
        parser.isAtAny('* & &&') ||
        (parser.isAt('(') && parser.isAt('::', 2) && parser.isAt('*', 3)) ||
        (parser.isAt('(') &&
          parser.isAtAny('* &', 1) &&
          parser.isAt(')', 3) &&
          parser.isAtAny('( [', 4)))) ||
    (!isValue && parser.isAtAny('* &') && parser.isAtIdentifier(1) && parser.isAt('=', 2));
  parser.index = index;
  if (isDeclaration || isValue || !parser.isAt('<', parser.isAt('::', 1) ? 3 : 1))
    return isDeclaration;
  // An unknown template, which is reported by name.
  const isUnknownTemplate =
    parser.attempt(() => parseName(parser, 'type')) !== null &&
    parser.isAtIdentifier() &&
    parser.isAtAny('; = ( {', 1);
  parser.index = index;
  return isUnknownTemplate;
}

function parseSimpleStatement(parser: Parser): StatementNode {
  const { token } = parser;
  if (parser.accept(';')) return { kind: 'block', token, body: [] };
  if (isAtDeclaration(parser))
    return { kind: 'declarations', token, declarations: parseDeclaration(parser, 'local') };
  const expression = parseExpression(parser);
  parser.expect(';');
  return { kind: 'expression', token, expression };
}

function parseCondition(parser: Parser): Condition {
  if (!isAtDeclaration(parser)) return { declarations: [], value: parseExpression(parser) };
  const variable = parseVariableHead(parser, parseTypeSpecifiers(parser));
  const { token } = variable;
  return {
    declarations: [
      {
        kind: 'declarations',
        token,
        declarations: [{ ...variable, initializer: parseInitializer(parser) }],
      },
    ],
    value: createNameExpression(token),
  };
}

/** Tests whether `separator` comes before the parenthesis that closes the statement's head. */
function isInHead(parser: Parser, separator: string): boolean {
  for (
    let distance = 0, depth = 0;
    depth >= 0 && parser.peek(distance).kind !== 'end';
    distance++
  ) {
    if (depth === 0 && parser.isAt(separator, distance)) return true;
    depth += Number(parser.isAtAny('( {', distance)) - Number(parser.isAtAny(') }', distance));
  }
  return false;
}

function parseHead(parser: Parser): Condition {
  parser.require('(');
  const initializers = isInHead(parser, ';') ? [parseSimpleStatement(parser)] : [];
  const { declarations, value } = parseCondition(parser);
  parser.expect(')');
  return { declarations: [...initializers, ...declarations], value };
}

function parseFor(parser: Parser): StatementNode {
  const token = parser.takeToken();
  parser.require('(');
  if (!isInHead(parser, ';') && isInHead(parser, ':')) {
    const variable = parseVariableHead(parser, parseTypeSpecifiers(parser));
    parser.require(':');
    const range = parseExpression(parser);
    parser.expect(')');
    return { kind: 'rangeFor', token, variable, range, body: parseStatement(parser) };
  }
  const initializer = parseSimpleStatement(parser);
  const condition = parser.isAtAny('; )') ? null : parseCondition(parser);
  parser.expect(';');
  const update = parser.isAt(')') ? null : parseExpression(parser);
  parser.expect(')');
  return {
    kind: 'loop',
    token,
    initializer,
    condition,
    update,
    body: parseStatement(parser),
    isPostTest: false,
  };
}

function parseTry(parser: Parser): StatementNode {
  const token = parser.takeToken();
  const body = parseStatement(parser);
  const handlers: StatementOf<'try'>['handlers'] = [];
  if (!parser.isAt('catch')) parser.expect('catch');
  while (parser.accept('catch')) {
    parser.require('(');
    const parameter = parser.accept('...') ? null : parseParameter(parser);
    parser.expect(')');
    handlers.push({ parameter, body: parseStatement(parser) });
  }
  return { kind: 'try', token, body, handlers };
}

function parseSwitchBody(parser: Parser): StatementNode[] {
  const body = [parseStatement(parser)];
  while (body[body.length - 1].kind === 'case') body.push(parseStatement(parser));
  return body[0].kind === 'block' ? body[0].body : body;
}

function parseCompoundStatement(parser: Parser): StatementNode {
  const { token } = parser;
  if (parser.isAt('{'))
    return { kind: 'block', token, body: parser.parseBraced(() => parseStatement(parser)) };
  if (parser.isAt('for')) return parseFor(parser);
  if (parser.isAt('try')) return parseTry(parser);
  parser.advance();
  if (token.text === 'if') {
    const isConstexpr = parser.accept('constexpr');
    return {
      kind: 'if',
      token,
      isConstexpr,
      condition: parseHead(parser),
      whenTrue: parseStatement(parser),
      whenFalse: parser.accept('else') ? parseStatement(parser) : null,
    };
  }
  if (token.text === 'switch')
    return {
      kind: 'switch',
      token,
      condition: parseHead(parser),
      body: parseSwitchBody(parser),
    };
  const loop = { kind: 'loop', token, initializer: null, update: null } as const;
  if (token.text === 'while')
    return {
      ...loop,
      condition: parseHead(parser),
      body: parseStatement(parser),
      isPostTest: false,
    };
  const body = parseStatement(parser);
  const isUnfinished = !parser.isAt('while');
  parser.expect('while');
  if (isUnfinished) return body;
  const value = parseParenthesized(parser);
  parser.expect(';');
  return { ...loop, condition: { declarations: [], value }, body, isPostTest: true };
}

function parseJump(parser: Parser): StatementNode {
  const token = parser.takeToken();
  if (token.text === 'goto') return { kind: 'goto', token: parser.takeIdentifier() };
  if (token.text !== 'return') return { kind: token.text as 'break' | 'continue', token };
  const value = parser.isAt(';') ? null : parseExpression(parser);
  parser.returnedValues.push(value);
  return { kind: 'return', token, value };
}

export function parseStatement(parser: Parser): StatementNode {
  parser.skipAttributes();
  const { token } = parser;
  // The statement that lacks its body stays in the tree, so that completion works in its head.
  if (parser.isAt('}')) {
    const { end } = parser.peek(-1);
    parser.reportError({ start: end, end }, 'expectedStatement');
    return { kind: 'block', token, body: [] };
  }
  if (parser.isAtAny('{ if for while do switch try'))
    return parser.parseInScope(() => parseCompoundStatement(parser));
  if (parser.isAtAny('break continue goto return')) {
    const statement = parseJump(parser);
    parser.expect(';');
    return statement;
  }
  if (parser.isAtAny('case default')) {
    const value = parser.advance().text === 'case' ? parseConditional(parser) : null;
    const lastValue = parser.accept('...') ? parseConditional(parser) : undefined;
    parser.expect(':');
    return { kind: 'case', token, value, lastValue };
  }
  if (!parser.isAtIdentifier() || !parser.isAt(':', 1)) return parseSimpleStatement(parser);
  parser.index += 2;
  return { kind: 'label', token };
}

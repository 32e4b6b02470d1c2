import type { CppToken } from './tokens';
import type { ExpressionNode, TypeNode } from './syntaxTree';
import { createNameExpression } from './syntaxTree';
import { Parser } from './Parser';
import { decodeByteText } from '../library/byteStrings';

const CHARACTER_TYPES = new Map(
  Object.entries({ L: 'wchar_t', u: 'char16_t', U: 'char32_t', u8: 'char' }),
);

/** A number with a suffix of the program's, or one of <chrono> or <complex>. */
const SUFFIXED_NUMBER = /^(?!0x)([\d.']+(?:e[-+]?\d+)?)(_\w+|h|min|[mun]?s|i)$/;

function callLiteralOperator(token: CppToken, suffix: string, values: CppToken[]): ExpressionNode {
  const callee = createNameExpression(token, `operator""${suffix}`);
  return {
    kind: 'call',
    token,
    callee,
    arguments: values.map((value) => ({ kind: 'literal', token: value })),
  };
}

export function parseLiteral(parser: Parser): ExpressionNode {
  let token = parser.takeToken();
  const [, digits, suffix] = (token.kind === 'number' && SUFFIXED_NUMBER.exec(token.text)) || [];
  if (suffix)
    return callLiteralOperator(token, suffix, [
      { ...token, text: digits + (/[.e]/.test(digits) ? 'L' : 'ULL') },
    ]);
  while (token.kind === 'string' && parser.current.kind === 'string')
    token = { ...token, text: token.text + parser.advance().text };
  const literal: ExpressionNode = { kind: 'literal', token };
  if (token.kind === 'string' && !parser.token.hasSpaceBefore && parser.token.text.startsWith('_'))
    return callLiteralOperator(token, parser.advance().text, [
      token,
      { ...token, kind: 'number', text: `${token.text.length}UL` },
    ]);
  if (
    token.kind !== 'string' ||
    parser.token.hasSpaceBefore ||
    !(parser.isAt('s') || parser.isAt('sv'))
  )
    return literal;
  const last = { token, text: parser.advance().text === 's' ? 'string' : 'string_view' };
  const type: TypeNode = {
    kind: 'namedType',
    name: { isGlobal: false, qualifiers: [{ token, text: 'std' }], last },
  };
  return { kind: 'construct', token, type, initializer: { style: 'direct', arguments: [literal] } };
}

/** Parses a literal such as `L'a'` or `u8"text"`. Returns null if none is at the cursor. */
export function parsePrefixedLiteral(parser: Parser): ExpressionNode | null {
  const { token } = parser;
  if (parser.isAt('u8') && parser.peek(1).kind === 'string') {
    parser.advance();
    return parseLiteral(parser);
  }
  if (
    CHARACTER_TYPES.has(token.text) &&
    parser.isAtIdentifier() &&
    parser.peek(1).kind === 'character'
  ) {
    parser.advance();
    const codePoint = decodeByteText(parser.takeToken().text).codePointAt(0) ?? 0;
    const type: TypeNode = { kind: 'builtinType', name: CHARACTER_TYPES.get(token.text) ?? '' };
    return {
      kind: 'cast',
      token,
      keyword: '(',
      type,
      operand: { kind: 'literal', token: { ...token, kind: 'number', text: String(codePoint) } },
    };
  }
  if (/^(L|u|U|u8)$/.test(token.text) && /^(string|character)$/.test(parser.peek(1).kind))
    parser.failUnsupported(`${token.text}"…"`);
  return null;
}

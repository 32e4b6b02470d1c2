import type { TypeRole } from '../../classModel/dialect';
import type { ExpressionSyntax } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import type { ConstantValue } from '../../ir/nodes';
import type { IntegerType } from '../../ir/numericTypes';
import { isInRange, wrapInteger } from '../../ir/numericTypes';
import type { Token } from '../../syntax/Lexer';
import type { CSharpParser } from './CSharpParser';
import type { InterpolatedStringToken, Interpolation } from './StringScanner';

const INTEGER = /^(0x[\da-f]+|0b[01]+|\d+)(u|l|ul|lu)?$/;
const REAL = /^(\d*)\.?(\d*)(?:e([+-]?\d+))?([fdm]?)$/;
const TYPES_BY_SUFFIX: Record<string, IntegerType[]> = {
  '': ['int32', 'uint32', 'int64', 'uint64'],
  u: ['uint32', 'uint64'],
  l: ['int64', 'uint64'],
  ul: ['uint64'],
  lu: ['uint64'],
};
const MAX_DECIMAL_EXPONENT = 60;

export function createLiteral(
  value: ConstantValue,
  role: TypeRole | 'null',
  { start, end }: Span,
): ExpressionSyntax {
  return { kind: 'literal', value, role, start, end };
}

export function createHelperCall(
  name: string,
  values: ExpressionSyntax[],
  { start, end }: Span,
): ExpressionSyntax {
  return { kind: 'helperCall', name, typeArguments: [], arguments: values, start, end };
}

function interpretNumber(token: Token): ExpressionSyntax | null {
  const text = token.text.replace(/_/g, '').toLowerCase();
  const integer = INTEGER.exec(text);
  if (integer) {
    const value = BigInt(integer[1]);
    const type = TYPES_BY_SUFFIX[integer[2] ?? ''].find((candidate) => isInRange(value, candidate));
    return type ? createLiteral(wrapInteger(value, type), type, token) : null;
  }
  const [, whole, fraction, exponent = '0', suffix] = REAL.exec(text) ?? [];
  if (suffix === 'm') {
    const scale = fraction.length - Number(exponent);
    const parts = [
      createLiteral(BigInt(whole + fraction), 'bigInteger', token),
      createLiteral(scale, 'int32', token),
    ];
    return Math.abs(scale) <= MAX_DECIMAL_EXPONENT
      ? createHelperCall('CreateDecimal', parts, token)
      : null;
  }
  const value = Number(text.replace(/[fd]$/, ''));
  const rounded = suffix === 'f' ? Math.fround(value) : value;
  return suffix !== undefined && Number.isFinite(rounded)
    ? createLiteral(rounded, suffix === 'f' ? 'float32' : 'float64', token)
    : null;
}

/** `-2147483648` is an `int`, although its magnitude is not. Returns null for any other number. */
export function findMinimumLiteral(token: Token): ExpressionSyntax | null {
  if (token.kind !== 'number') return null;
  if (token.text === '2147483648') return createLiteral(-2147483648, 'int32', token);
  return /^9223372036854775808l?$/i.test(token.text)
    ? createLiteral(-9223372036854775808n, 'int64', token)
    : null;
}

function parseInterpolation(
  outer: CSharpParser,
  { tokens, format }: Interpolation,
): ExpressionSyntax {
  const parser = outer.createInnerParser(tokens);
  const value = parser.parseExpression();
  const alignment = parser.accept(',') ? parser.parseExpression() : null;
  if (!parser.isAtEnd) parser.fail('unexpectedToken', { token: parser.current.text });
  if (!alignment && format === null) return value;
  return createHelperCall(
    'FormatAligned',
    [
      value,
      createLiteral(format, format === null ? 'null' : 'string', value),
      alignment ?? createLiteral(0, 'int32', value),
    ],
    value,
  );
}

function parseInterpolatedString(
  parser: CSharpParser,
  token: InterpolatedStringToken,
): ExpressionSyntax {
  const { start, end } = token;
  return parser.parseNested(() =>
    token.parts
      .filter((part, index) => part !== '' || index === 0)
      .map((part) =>
        typeof part === 'string'
          ? createLiteral(part, 'string', token)
          : parseInterpolation(parser, part),
      )
      .reduce((left, right) => {
        parser.enterLevel();
        return {
          kind: 'binary',
          operator: '+',
          left,
          right: right.kind === 'literal' ? right : createHelperCall('ToText', [right], right),
          start,
          end,
        };
      }),
  );
}

/** Returns null, without moving, if the token is no literal. */
export function parseLiteral(parser: CSharpParser): ExpressionSyntax | null {
  const token = parser.current;
  if (token.kind === 'identifier' || token.kind === 'punctuator' || token.kind === 'end')
    return null;
  if (token.kind === 'keyword' && !['true', 'false', 'null'].includes(token.text)) return null;
  parser.advance();
  switch (token.kind) {
    case 'keyword':
      return token.text === 'null'
        ? createLiteral(null, 'null', token)
        : createLiteral(token.text === 'true', 'boolean', token);
    case 'number':
      return interpretNumber(token) ?? parser.fail('invalidNumber', { text: token.text }, token);
    case 'string':
      return createLiteral(token.text, 'string', token);
    case 'special':
      return parseInterpolatedString(parser, token as InterpolatedStringToken);
    case 'character':
      if (token.text.length !== 1) parser.reportError(token, 'invalidCharacter');
      return createLiteral(token.text.charCodeAt(0) || 0, 'char', token);
  }
}

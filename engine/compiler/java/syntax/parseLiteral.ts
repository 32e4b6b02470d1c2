import type { ExpressionOf } from '../../classModel/syntaxTree';
import type { JavaParser } from './JavaParser';

type Literal = Pick<ExpressionOf<'literal'>, 'value' | 'role'>;

const INTEGER = /^(0x[\da-f]+|0b[01]+|0[0-7]*|[1-9]\d*)(l?)$/i;
const HEXADECIMAL_FLOAT = /^0x([\da-f]*)\.?([\da-f]*)p([+-]?\d+)([fd]?)$/i;
const FLOAT = /^((?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?)([fd]?)$/i;

/** The magnitude of the smallest integer is valid only after a minus sign. */
function decodeNumber(spelling: string, isNegated: boolean): Literal | null {
  const text = spelling.replace(/_/g, '');
  const [, digits, longSuffix] = INTEGER.exec(text) ?? [];
  if (digits) {
    const bitCount = longSuffix ? 64 : 32;
    const magnitude = BigInt(/^0\d/.test(digits) ? `0o${digits}` : digits);
    const limit =
      digits[0] === '0'
        ? 1n << BigInt(bitCount)
        : (1n << BigInt(bitCount - 1)) + BigInt(Number(isNegated));
    if (magnitude >= limit) return null;
    const value = BigInt.asIntN(bitCount, magnitude);
    return longSuffix ? { role: 'int64', value } : { role: 'int32', value: Number(value) };
  }
  const [, whole, fraction, exponent, suffix] = HEXADECIMAL_FLOAT.exec(text) ?? [];
  if (exponent)
    return decodeNumber(
      `${parseInt(whole + fraction, 16) * 2 ** (Number(exponent) - 4 * fraction.length)}${suffix || 'd'}`,
      false,
    );
  const [, decimal, floatSuffix] = /^\d+$/.test(text) ? [] : (FLOAT.exec(text) ?? []);
  const isSingle = floatSuffix?.toLowerCase() === 'f';
  const value = isSingle ? Math.fround(Number(decimal)) : Number(decimal);
  return Number.isFinite(value) ? { role: isSingle ? 'float32' : 'float64', value } : null;
}

function decodeLiteral(parser: JavaParser): Literal | null {
  const { kind, text } = parser.current;
  if (kind === 'string') return { role: 'string', value: text };
  if (kind === 'number')
    return decodeNumber(text, parser.isAt('-', -1)) ?? parser.fail('invalidNumber', { text });
  if (kind === 'character')
    return text.length === 1
      ? { role: 'char', value: text.charCodeAt(0) }
      : parser.fail('invalidCharacter');
  if (text === 'true' || text === 'false') return { role: 'boolean', value: text === 'true' };
  return text === 'null' ? { role: 'null', value: null } : null;
}

/** Returns null, without moving the cursor, if there is no literal. */
export function parseLiteral(parser: JavaParser): ExpressionOf<'literal'> | null {
  const literal = decodeLiteral(parser);
  if (!literal) return null;
  const { start, end } = parser.advance();
  return { kind: 'literal', ...literal, start, end };
}

import type { ArithmeticOperator } from '../ir/nodes';
import type { ArithmeticType, NumericType } from '../ir/numericTypes';
import { getIntegerRange, INTEGER_LAYOUTS, isBigIntType, isFloatType } from '../ir/numericTypes';
import { emitLiteral } from './emitLiteral';

/** Returns the identifier of a library function. */
type LibraryResolver = (name: string) => string;

/** Brings the result of a JavaScript operator, which `code` need not parenthesize, into `type`. */
export function emitWrapped(code: string, type: NumericType): string {
  switch (type) {
    case 'int8':
      return `((${code})<<24>>24)`;
    case 'uint8':
      return `((${code})&255)`;
    case 'int16':
      return `((${code})<<16>>16)`;
    case 'uint16':
      return `((${code})&65535)`;
    case 'int32':
      return `((${code})|0)`;
    case 'uint32':
      return `((${code})>>>0)`;
    case 'int64':
      return `BigInt.asIntN(64,${code})`;
    case 'uint64':
      return `BigInt.asUintN(64,${code})`;
    case 'float32':
      return `Math.fround(${code})`;
    default:
      return `(${code})`;
  }
}

function emitBigIntShift(
  operator: ArithmeticOperator,
  type: ArithmeticType,
  left: string,
  right: string,
): string {
  const count = type === 'bigInteger' ? `BigInt(${right})` : `BigInt(${right}&63)`;
  return operator === '>>>'
    ? emitWrapped(`${emitWrapped(left, 'uint64')}>>${count}`, type)
    : emitWrapped(`${left}${operator}${count}`, type);
}

export function emitArithmetic(
  operator: ArithmeticOperator,
  type: ArithmeticType,
  left: string,
  right: string,
  resolveLibrary: LibraryResolver,
): string {
  if (isFloatType(type)) return emitWrapped(`${left}${operator}${right}`, type);
  if (operator === '/' || operator === '%') {
    const isNonZeroLiteral = /^[1-9]\d*n?$/.test(right);
    const divisor = isNonZeroLiteral
      ? right
      : `(${right}||${resolveLibrary('throwDivideByZero')}())`;
    return emitWrapped(`${left}${operator}${divisor}`, type);
  }
  if (isBigIntType(type)) {
    const isShift = operator === '<<' || operator === '>>' || operator === '>>>';
    return isShift
      ? emitBigIntShift(operator, type, left, right)
      : emitWrapped(`${left}${operator}${right}`, type);
  }
  if (operator === '*') {
    const product = `Math.imul(${left},${right})`;
    return type === 'int32' ? product : emitWrapped(product, type);
  }
  if (type === 'uint32' && operator === '>>') return `(${left}>>>${right})`;
  const code = `${left}${operator}${right}`;
  const isInt32Already = operator !== '+' && operator !== '-' && operator !== '>>>';
  return type === 'int32' && isInt32Already ? `(${code})` : emitWrapped(code, type);
}

export function emitUnary(operator: '-' | '~', type: ArithmeticType, operand: string): string {
  return isFloatType(type) ? `(-${operand})` : emitWrapped(`${operator}${operand}`, type);
}

export function emitConversion(
  from: NumericType,
  to: NumericType,
  operand: string,
  resolveLibrary: LibraryResolver,
): string {
  if (to === 'float32' && isBigIntType(from))
    return `${resolveLibrary('roundBigIntToFloat32')}(${operand})`;
  if (isFloatType(to)) return emitWrapped(isBigIntType(from) ? `Number(${operand})` : operand, to);
  if (isFloatType(from)) {
    const isNarrow = to !== 'uint32' && !isBigIntType(to);
    return isNarrow
      ? emitWrapped(`${resolveLibrary('truncateToInt32')}(${operand})`, to)
      : `${resolveLibrary('truncateToInteger')}(${operand},${emitLiteral(to)})`;
  }
  const widened = isBigIntType(to) && !isBigIntType(from) ? `BigInt(${operand})` : operand;
  if (to === 'bigInteger') return widened;
  if (from !== 'bigInteger') {
    const [source, target] = [getIntegerRange(from), getIntegerRange(to)];
    if (source.minimum >= target.minimum && source.maximum <= target.maximum) return widened;
  }
  const isNarrowingBigInt = isBigIntType(from) && INTEGER_LAYOUTS[to].bitCount < 64;
  return emitWrapped(isNarrowingBigInt ? `Number(BigInt.asIntN(32,${operand}))` : widened, to);
}

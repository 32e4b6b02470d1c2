import { callLibrary, createConstant, createSequence, TRUE } from '../../ir/builders';
import type { ArithmeticOperator, ComparisonOperator, Expression } from '../../ir/nodes';
import type { ArithmeticType as IrArithmeticType } from '../../ir/numericTypes';
import { isBigIntType, isFloatType, isInRange } from '../../ir/numericTypes';
import {
  convertNumber,
  createArithmetic,
  createComparison,
  createNumber,
} from '../../ir/operations';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import type { Operand } from '../model/operands';
import { createValue } from '../model/operands';
import type { ArithmeticType, Type } from '../model/types';
import {
  BOOL,
  findArithmeticType,
  formatType,
  getCommonType,
  INT,
  isFloating,
  promoteType,
  LONG_DOUBLE,
} from '../model/types';
import { convertToScalar } from './conversions';
import { convertToLongDouble, convertFromLongDouble, applyLongDoubleOperator } from './longDoubles';

// 64-bit integers are bigints, which are slow. Most come from `size()`, so a comparison or a
// truncation whose operands were widened from `int` is computed on those operands instead.

function findUnwidened(code: Expression): Expression | null {
  if (code.kind === 'constant')
    return typeof code.value === 'bigint' && code.value >= 0n && isInRange(code.value, 'int32')
      ? createNumber(Number(code.value), 'int32')
      : null;
  if (code.kind === 'convert') return code.from === 'int32' ? code.operand : null;
  const result = code.kind === 'sequence' ? findUnwidened(code.result) : null;
  return result && code.kind === 'sequence' ? createSequence(code.effects, result) : null;
}

function findTruncated(code: Expression): Expression | null {
  if (code.kind !== 'arithmetic' || !'+-*'.includes(code.operator)) return findUnwidened(code);
  const [left, right] = [findTruncated(code.left), findTruncated(code.right)];
  return left && right && createArithmetic(code.operator, 'int32', left, right);
}

/** The IR's integers without a width stand for `__int128`, so their results are wrapped here. */
export function wrapResult(code: Expression, { numeric, key }: ArithmeticType): Expression {
  return numeric === 'bigInteger'
    ? callLibrary('wrapInt128', code, createConstant(!key.startsWith('unsigned')))
    : code;
}

export function convertArithmetic(
  code: Expression,
  from: ArithmeticType,
  to: ArithmeticType,
): Expression {
  if (from.key === to.key) return code;
  if (to.key === BOOL.key) return createComparison('!=', code, createNumber(0, from.numeric));
  if (from.key === BOOL.key) {
    const [one, zero] = [createNumber(1, to.numeric), createNumber(0, to.numeric)];
    return code.kind === 'constant'
      ? code.value
        ? one
        : zero
      : { kind: 'conditional', condition: code, whenTrue: one, whenFalse: zero };
  }
  if (to.key === LONG_DOUBLE.key) return convertToLongDouble(code, from);
  if (from.key === LONG_DOUBLE.key) return wrapResult(convertFromLongDouble(code, to), to);
  if (isFloating(from) && !isFloating(to) && to.size <= 8 && code.kind !== 'constant')
    return to.size < 4 || to.numeric === 'int32'
      ? convertNumber(callLibrary('truncateToInt', code), 'int32', to.numeric)
      : convertNumber(
          callLibrary('truncateToLong', code, createConstant(to.numeric === 'uint64')),
          'int64',
          to.numeric,
        );
  const truncated =
    isBigIntType(from.numeric) && to.size < 8 && !isFloatType(to.numeric)
      ? findTruncated(code)
      : null;
  return truncated
    ? convertNumber(truncated, 'int32', to.numeric)
    : wrapResult(convertNumber(code, from.numeric, to.numeric), to);
}

/** Converts an array index, a length or a pointer offset to `int`. */
export function convertToIndex(context: Context, operand: Operand): Expression {
  const scalar = convertToScalar(context, operand);
  const type = findArithmeticType(scalar.type);
  if (!type || isFloating(type))
    fail(context, 'cannotConvert', { from: formatType(operand.type), to: 'int' });
  return convertArithmetic(scalar.code, type, INT);
}

export function isComparison(operator: string): operator is ComparisonOperator {
  return /^([=!<>]=|[<>])$/.test(operator);
}

function compareNumbers(
  operator: ComparisonOperator,
  type: ArithmeticType,
  left: Expression,
  right: Expression,
): Expression {
  const [first, second] = isBigIntType(type.numeric)
    ? [findUnwidened(left), findUnwidened(right)]
    : [];
  if (!first || !second) return createComparison(operator, left, right);
  const narrowType = type.numeric === 'uint64' ? 'uint32' : 'int32';
  return createComparison(
    operator,
    convertNumber(first, 'int32', narrowType),
    convertNumber(second, 'int32', narrowType),
  );
}

/** Applies a built-in binary operator to numbers. Returns null if it does not apply. */
export function applyArithmetic(operator: string, left: Operand, right: Operand): Operand | null {
  if (left.type.kind === 'enum' && left.type.key === right.type.key && isComparison(operator))
    return createValue(BOOL, createComparison(operator, left.code, right.code));
  const [leftType, rightType] = [findArithmeticType(left.type), findArithmeticType(right.type)];
  if (!leftType || !rightType) return null;
  if (/^([%&|^]|<<|>>)$/.test(operator) && (isFloating(leftType) || isFloating(rightType)))
    return null;
  const isShift = operator === '<<' || operator === '>>';
  const type = isShift ? promoteType(leftType) : getCommonType(leftType, rightType);
  const [first, second] = [
    convertArithmetic(left.code, leftType, type),
    convertArithmetic(right.code, rightType, isShift ? INT : type),
  ];
  if (type.key === LONG_DOUBLE.key) return applyLongDoubleOperator(operator, first, second);
  if (isComparison(operator))
    return createValue(BOOL, compareNumbers(operator, type, first, second));
  const result = createArithmetic(
    operator as ArithmeticOperator,
    type.numeric as IrArithmeticType,
    first,
    second,
  );
  // A folded NaN would lose the sign that the processor gives it.
  const isInvalid = result.kind === 'constant' && Number.isNaN(result.value);
  return createValue(type, isInvalid ? callLibrary('createNaN', TRUE) : wrapResult(result, type));
}

/** Keeps the low `bitWidth` bits of a value of `type`, as a bit-field stores it. */
export function wrapBitField(
  code: Expression,
  type: Type,
  bitWidth: number | undefined,
): Expression {
  const integerType = type.kind === 'enum' ? type.symbol.underlyingType : type;
  if (!bitWidth || integerType.kind !== 'arithmetic' || type.key === BOOL.key) return code;
  const isSigned =
    integerType.numeric[0] !== 'u' && !(type.kind === 'enum' && type.symbol.isUnsigned);
  const wideType = isSigned ? 'int64' : 'uint64';
  const shift = createConstant(64 - bitWidth);
  const shifted = createArithmetic(
    '<<',
    wideType,
    convertNumber(code, integerType.numeric, wideType),
    shift,
  );
  return convertNumber(
    createArithmetic('>>', wideType, shifted, shift),
    wideType,
    integerType.numeric,
  );
}

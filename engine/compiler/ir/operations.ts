import { createConstant, NULL } from './builders';
import type { ArithmeticOperator, ComparisonOperator, ConstantValue, Expression } from './nodes';
import type { ArithmeticType, NumericType } from './numericTypes';
import {
  INTEGER_LAYOUTS,
  isBigIntType,
  isFloatType,
  roundBigIntToFloat32,
  truncateFloat,
  wrapInteger,
} from './numericTypes';

// These builders fold constant operands, so a constant expression of a script is a `constant` node.

type Numeric = number | bigint;

function findNumericConstant(expression: Expression): Numeric | undefined {
  if (expression.kind !== 'constant') return undefined;
  const { value } = expression;
  return typeof value === 'number' || typeof value === 'bigint' ? value : undefined;
}

function roundFloat(value: number, type: 'float32' | 'float64'): number {
  return type === 'float32' ? Math.fround(value) : value;
}

function foldFloat(operator: ArithmeticOperator, left: number, right: number): number {
  if (operator === '+') return left + right;
  if (operator === '-') return left - right;
  if (operator === '*') return left * right;
  return operator === '/' ? left / right : left % right;
}

/** Returns the result before wrapping, or undefined for a division by zero. */
function foldInteger(
  operator: ArithmeticOperator,
  bitCount: number,
  left: bigint,
  right: bigint,
): bigint | undefined {
  const shiftCount = right & BigInt(bitCount - 1);
  switch (operator) {
    case '+':
      return left + right;
    case '-':
      return left - right;
    case '*':
      return left * right;
    case '/':
      return right === 0n ? undefined : left / right;
    case '%':
      return right === 0n ? undefined : left % right;
    case '&':
      return left & right;
    case '|':
      return left | right;
    case '^':
      return left ^ right;
    case '<<':
      return left << shiftCount;
    case '>>':
      return left >> shiftCount;
    case '>>>':
      return BigInt.asUintN(bitCount, left) >> shiftCount;
  }
}

export function createArithmetic(
  operator: ArithmeticOperator,
  type: ArithmeticType,
  left: Expression,
  right: Expression,
): Expression {
  const first = findNumericConstant(left);
  const second = findNumericConstant(right);
  if (first !== undefined && second !== undefined && type !== 'bigInteger') {
    if (isFloatType(type))
      return createConstant(roundFloat(foldFloat(operator, Number(first), Number(second)), type));
    const result = foldInteger(
      operator,
      INTEGER_LAYOUTS[type].bitCount,
      BigInt(first),
      BigInt(second),
    );
    if (result !== undefined) return createConstant(wrapInteger(result, type));
  }
  return { kind: 'arithmetic', operator, type, left, right };
}

export function createUnary(
  operator: '-' | '~',
  type: ArithmeticType,
  operand: Expression,
): Expression {
  const value = findNumericConstant(operand);
  if (value === undefined) return { kind: 'unary', operator, type, operand };
  if (isFloatType(type)) return createConstant(-value);
  return createConstant(wrapInteger(operator === '-' ? -BigInt(value) : ~BigInt(value), type));
}

export function convertNumber(operand: Expression, from: NumericType, to: NumericType): Expression {
  if (from === to) return operand;
  const value = findNumericConstant(operand);
  if (value === undefined || (to === 'bigInteger' && isFloatType(from)))
    return { kind: 'convert', from, to, operand };
  if (to === 'float32' && typeof value === 'bigint')
    return createConstant(roundBigIntToFloat32(value));
  if (isFloatType(to)) return createConstant(roundFloat(Number(value), to));
  return createConstant(
    isFloatType(from) ? truncateFloat(Number(value), to) : wrapInteger(BigInt(value), to),
  );
}

/** `value` is an integer that `type` can hold. */
export function createNumber(value: number, type: NumericType): Expression {
  return createConstant(isBigIntType(type) ? BigInt(value) : value);
}

function foldComparison(
  operator: ComparisonOperator,
  left: ConstantValue,
  right: ConstantValue,
): boolean {
  if (operator === '==' || operator === '!=') return (left === right) === (operator === '==');
  const [first, second] = [left, right] as Numeric[];
  if (operator === '<') return first < second;
  if (operator === '<=') return first <= second;
  return operator === '>' ? first > second : first >= second;
}

export function createComparison(
  operator: ComparisonOperator,
  left: Expression,
  right: Expression,
): Expression {
  return left.kind === 'constant' && right.kind === 'constant'
    ? createConstant(foldComparison(operator, left.value, right.value))
    : { kind: 'compare', operator, left, right };
}

export function compareWithNull(operator: '==' | '!=', operand: Expression): Expression {
  return createComparison(operator, operand, NULL);
}

export function createLogical(
  operator: '&&' | '||' | '??',
  left: Expression,
  right: Expression,
): Expression {
  if (left.kind !== 'constant') return { kind: 'logical', operator, left, right };
  const isDecided = operator === '??' ? left.value !== null : left.value === (operator === '||');
  return isDecided ? left : right;
}

export function createNot(operand: Expression): Expression {
  return operand.kind === 'constant' ? createConstant(!operand.value) : { kind: 'not', operand };
}

export function createConditional(
  condition: Expression,
  whenTrue: Expression,
  whenFalse: Expression,
): Expression {
  return condition.kind === 'constant' &&
    whenTrue.kind === 'constant' &&
    whenFalse.kind === 'constant'
    ? condition.value
      ? whenTrue
      : whenFalse
    : { kind: 'conditional', condition, whenTrue, whenFalse };
}

/** Longer constants are joined at run time, so that doubling one repeatedly cannot fill memory. */
const MAX_FOLDED_STRING_LENGTH = 100_000;

export function createConcatenation(parts: Expression[]): Expression {
  let text = '';
  for (const part of parts) {
    if (part.kind !== 'constant' || text.length > MAX_FOLDED_STRING_LENGTH)
      return { kind: 'concatenate', parts };
    text += String(part.value);
  }
  return createConstant(text);
}

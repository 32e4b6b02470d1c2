import type { ArithmeticType, NumericType } from '../../ir/numericTypes';
import { getIntegerRange, isFloatType, isInRange } from '../../ir/numericTypes';
import type { Type } from '../symbols/types';
import { findNumericType, hasRole, isNumeric } from '../symbols/types';
import type { Value } from './operands';

const PROMOTED_TYPES: readonly ArithmeticType[] = [
  'int32',
  'uint32',
  'int64',
  'uint64',
  'float32',
  'float64',
  'bigInteger',
];

function widensTo(from: NumericType, to: NumericType): boolean {
  if (from === to) return true;
  if (from === 'bigInteger' || from === 'float64') return false;
  if (from === 'float32') return to === 'float64';
  if (isFloatType(to) || to === 'bigInteger') return true;
  const [source, target] = [getIntegerRange(from), getIntegerRange(to)];
  return source.minimum >= target.minimum && source.maximum <= target.maximum;
}

export function isImplicitNumericConversion(from: Type, to: Type): boolean {
  const [source, target] = [findNumericType(from), findNumericType(to)];
  return (
    !!source &&
    !!target &&
    isNumeric(from) &&
    isNumeric(to) &&
    !hasRole(to, 'char') &&
    widensTo(source, target)
  );
}

/** An `int` constant converts to any integer type that holds it, and a `long` one to `ulong`. */
export function isFittingConstant({ type, code }: Value, to: NumericType): boolean {
  if (code.kind !== 'constant' || isFloatType(to) || to === 'bigInteger') return false;
  return (
    (hasRole(type, 'int32') || (hasRole(type, 'int64') && to === 'uint64')) &&
    isInRange(code.value as number | bigint, to)
  );
}

/** Returns the type in which an operator on `operands` computes, or null if there is none. */
export function promoteOperands(...operands: Value[]): ArithmeticType | null {
  if (!operands.every(({ type }) => isNumeric(type))) return null;
  const accepts = (candidate: ArithmeticType) =>
    operands.every(
      (operand) =>
        widensTo(findNumericType(operand.type) as NumericType, candidate) ||
        isFittingConstant(operand, candidate),
    );
  const promoted = PROMOTED_TYPES.find(accepts) ?? null;
  const hasFloat = operands.some(
    ({ type }) => hasRole(type, 'float32') || hasRole(type, 'float64'),
  );
  return promoted && isFloatType(promoted) && !hasFloat ? null : promoted;
}

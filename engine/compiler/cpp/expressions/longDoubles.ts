import type { LongDouble } from '../library/longDoubles';
import type { Expression } from '../../ir/nodes';
import { createConstant, callLibrary } from '../../ir/builders';
import type { ArithmeticType } from '../model/types';
import { isBigIntType, isFloatType } from '../../ir/numericTypes';
import { convertNumber, createComparison } from '../../ir/operations';
import { convertIntegerToLongDouble } from '../library/longDoubles';
import type { Operand } from '../model/operands';
import { isComparison } from './numbers';
import { createValue } from '../model/operands';
import { BOOL, LONG_DOUBLE } from '../model/types';

// A `long double` is computed by library/longDoubles.ts, because the IR has no such type.

export function createLongDoubleConstant(value: LongDouble): Expression {
  return typeof value === 'number'
    ? createConstant(value)
    : callLibrary(
        'createLongDouble',
        createConstant(value.mantissa),
        createConstant(value.exponent),
      );
}

export function convertToLongDouble(code: Expression, { numeric }: ArithmeticType): Expression {
  if (!isBigIntType(numeric)) return convertNumber(code, numeric, 'float64');
  return code.kind === 'constant'
    ? createLongDoubleConstant(convertIntegerToLongDouble(BigInt(code.value ?? 0)))
    : callLibrary('convertIntegerToLongDouble', code);
}

export function convertFromLongDouble(code: Expression, { numeric }: ArithmeticType): Expression {
  if (code.kind === 'constant') return convertNumber(code, 'float64', numeric);
  if (!isFloatType(numeric))
    return convertNumber(callLibrary('truncateLongDouble', code), 'bigInteger', numeric);
  const nearest = callLibrary(
    'narrowLongDouble',
    code,
    createConstant(numeric === 'float32' ? 24 : 53),
  );
  return convertNumber(nearest, 'float64', numeric);
}

export function applyLongDoubleOperator(
  operator: string,
  left: Expression,
  right: Expression,
): Operand {
  if (isComparison(operator))
    return createValue(
      BOOL,
      createComparison(operator, callLibrary('compareLongDoubles', left, right), createConstant(0)),
    );
  return createValue(
    LONG_DOUBLE,
    callLibrary('computeLongDouble', createConstant(operator), left, right),
  );
}

import type { Span } from '../../diagnostics/SourceFile';
import {
  callLibrary,
  captureValue,
  createConstant,
  createSequence,
  FALSE,
  NULL,
} from '../../ir/builders';
import type { ArithmeticOperator, ComparisonOperator, Expression } from '../../ir/nodes';
import type { ArithmeticType, NumericType } from '../../ir/numericTypes';
import { isFloatType, isInRange } from '../../ir/numericTypes';
import {
  compareWithNull,
  convertNumber,
  createArithmetic,
  createComparison,
  createConcatenation,
  createConditional,
  createLogical,
  createNot,
} from '../../ir/operations';
import { listDeclaredMethods } from '../symbols/overrides';
import { listSupertypes } from '../symbols/typeRelations';
import type { Type } from '../symbols/types';
import {
  findNumericType,
  findRoleArguments,
  hasCategory,
  hasRole,
  isNumeric,
  isPrimitive,
  isReferenceType,
  isSameType,
  isValueType,
  stripNullable,
} from '../symbols/types';
import type { Binder } from './Binder';
import { emitResolvedCall } from './calls';
import { canConvert, readTupleElement } from './conversions';
import { promoteOperands } from './numericRules';
import type { Value } from './operands';
import { createValue, ERROR_VALUE, isError } from './operands';
import { resolveOverload } from './overloadResolution';

const COMPARISONS = new Set(['==', '!=', '<', '<=', '>', '>=']);
const BITWISE_OPERATORS = new Set(['&', '|', '^']);
export const SHIFT_OPERATORS = new Set(['<<', '>>', '>>>']);

export function toNumber({ type, code }: Value, to: NumericType): Expression {
  return convertNumber(code, findNumericType(type) as NumericType, to);
}

export function captureOperand(value: Value, effects: Expression[]): Value {
  return { ...value, code: captureValue(value.code, effects) };
}

function overflowsAsConstant(
  operator: string,
  type: ArithmeticType,
  left: Expression,
  right: Expression,
): boolean {
  if (
    left.kind !== 'constant' ||
    right.kind !== 'constant' ||
    isFloatType(type) ||
    type === 'bigInteger'
  )
    return false;
  const [first, second] = [left.value, right.value].map((value) => BigInt(value ?? 0));
  return !isInRange(
    operator === '+' ? first + second : operator === '-' ? first - second : first * second,
    type,
  );
}

function canDivisionOverflow(
  node: Expression,
): node is Extract<Expression, { kind: 'arithmetic' }> {
  return (
    node.kind === 'arithmetic' &&
    (node.operator === '/' || node.operator === '%') &&
    (node.type === 'int32' || node.type === 'int64') &&
    (node.right.kind !== 'constant' || Number(node.right.value) === -1)
  );
}

function emitArithmetic(
  binder: Binder,
  operator: ArithmeticOperator,
  type: ArithmeticType,
  left: Expression,
  right: Expression,
  span: Span,
): Value {
  const resultType = binder.getRole(type);
  const canOverflow =
    !isFloatType(type) &&
    type !== 'bigInteger' &&
    (operator === '+' || operator === '-' || operator === '*');
  if (binder.dialect.checksConstantArithmetic) {
    const isZeroDivisor =
      (operator === '/' || operator === '%') &&
      !isFloatType(type) &&
      left.kind === 'constant' &&
      right.kind === 'constant' &&
      !right.value;
    if (isZeroDivisor) return binder.fail(span, 'divisionByZero');
    if (
      canOverflow &&
      binder.overflowContext !== 'unchecked' &&
      overflowsAsConstant(operator, type, left, right)
    )
      return binder.fail(span, 'constantOverflow', { type: binder.formatType(resultType) });
  }
  const result = createArithmetic(operator, type, left, right);
  if (binder.dialect.checksDivisionOverflow && canDivisionOverflow(result))
    return createValue(resultType, { ...result, checksDivisionOverflow: true });
  if (!canOverflow || binder.overflowContext !== 'checked' || result.kind === 'constant')
    return createValue(resultType, result);
  const exact = createArithmetic(
    operator,
    'bigInteger',
    convertNumber(left, type, 'bigInteger'),
    convertNumber(right, type, 'bigInteger'),
  );
  return createValue(resultType, callLibrary('convertChecked', exact, createConstant(type)));
}

function applyNumeric(
  binder: Binder,
  operator: string,
  left: Value,
  right: Value,
  span: Span,
): Value | null {
  const isShift = SHIFT_OPERATORS.has(operator);
  const type = isShift ? promoteOperands(left) : promoteOperands(left, right);
  if (!type || ((isShift || BITWISE_OPERATORS.has(operator)) && isFloatType(type))) return null;
  if (COMPARISONS.has(operator))
    return createValue(
      binder.getRole('boolean'),
      createComparison(operator as ComparisonOperator, toNumber(left, type), toNumber(right, type)),
    );
  if (isShift && promoteOperands(right) !== 'int32' && promoteOperands(right) !== 'int64')
    return null;
  return emitArithmetic(
    binder,
    operator as ArithmeticOperator,
    type,
    toNumber(left, type),
    toNumber(right, isShift ? 'int32' : type),
    span,
  );
}

export function toUnderlying(binder: Binder, value: Value): Value {
  return hasCategory(value.type, 'enum')
    ? { ...value, type: binder.getRole(findNumericType(value.type) as NumericType) }
    : value;
}

export function toEnum(result: Value, type: Type): Value {
  return isError(result)
    ? result
    : createValue(type, toNumber(result, findNumericType(type) as NumericType));
}

function applyToEnum(
  binder: Binder,
  operator: string,
  left: Value,
  right: Value,
  span: Span,
): Value | null {
  const enumType = hasCategory(left.type, 'enum') ? left.type : right.type;
  if (!hasCategory(enumType, 'enum')) return null;
  const areBothEnums = canConvert(binder, left, enumType) && canConvert(binder, right, enumType);
  const isOffset =
    (operator === '+' || operator === '-') && (isNumeric(left.type) || isNumeric(right.type));
  if (
    !isOffset &&
    !(
      areBothEnums &&
      (COMPARISONS.has(operator) || BITWISE_OPERATORS.has(operator) || operator === '-')
    )
  )
    return null;
  const result = applyNumeric(
    binder,
    operator,
    toUnderlying(binder, left),
    toUnderlying(binder, right),
    span,
  );
  return result && (isOffset || BITWISE_OPERATORS.has(operator))
    ? toEnum(result, enumType)
    : result;
}

function applyToBooleans(operator: string, left: Value, right: Value): Value | null {
  if (!hasRole(left.type, 'boolean') || !hasRole(right.type, 'boolean')) return null;
  if (operator === '==' || operator === '!=' || operator === '^')
    return createValue(
      left.type,
      createComparison(operator === '==' ? '==' : '!=', left.code, right.code),
    );
  if (operator !== '&' && operator !== '|') return null;
  const effects: Expression[] = [];
  const combined = createLogical(
    operator === '&' ? '&&' : '||',
    captureValue(left.code, effects),
    captureValue(right.code, effects),
  );
  return createValue(left.type, createSequence(effects, combined));
}

export function applyUserOperator(
  binder: Binder,
  operator: string,
  operands: Value[],
  span: Span,
): Value | null {
  const owners = new Set(
    operands.flatMap(({ type }) =>
      isPrimitive(type) ? [] : listSupertypes(binder.compilation, type),
    ),
  );
  const methods = [...owners].flatMap((owner) =>
    listDeclaredMethods(owner, `operator ${operator}`),
  );
  const callArguments = operands.map((operand) => ({ operand, span }));
  const resolution = methods.length > 0 ? resolveOverload(binder, methods, callArguments) : null;
  return resolution?.kind === 'resolved'
    ? emitResolvedCall(binder, resolution.candidate, callArguments, { receiver: null })
    : null;
}

/** Converts as string concatenation does. */
export function convertToText(binder: Binder, value: Value, span: Span): Expression {
  const { type, code } = value;
  if (type.kind === 'null') return createConstant('');
  const isNonNullString =
    hasRole(type, 'string') &&
    (code.kind === 'concatenate' || (code.kind === 'constant' && code.value !== null));
  return isNonNullString ? code : binder.callHelper('ToText', [], [value], span).code;
}

function concatenate(binder: Binder, left: Value, right: Value, span: Span): Value | null {
  if (!hasRole(left.type, 'string') && !hasRole(right.type, 'string')) return null;
  if (left.type.kind === 'void' || right.type.kind === 'void') return null;
  return createValue(
    binder.getRole('string'),
    createConcatenation([convertToText(binder, left, span), convertToText(binder, right, span)]),
  );
}

function compareTuples(binder: Binder, left: Value, right: Value, span: Span): Expression | null {
  const elementCount = findRoleArguments(left.type, 'tuple')?.length;
  if (!elementCount || elementCount !== findRoleArguments(right.type, 'tuple')?.length) return null;
  const effects: Expression[] = [];
  const [first, second] = [left, right].map((value) => captureOperand(value, effects));
  const tests = Array.from(
    { length: elementCount },
    (_unused, index) =>
      applyBinary(
        binder,
        '==',
        readTupleElement(first, index),
        readTupleElement(second, index),
        span,
      ).code,
  );
  return createSequence(
    effects,
    tests.reduce((all, test) => createLogical('&&', all, test)),
  );
}

function compareReferences(
  binder: Binder,
  left: Value,
  right: Value,
  span: Span,
): Expression | null {
  if (left.type.kind === 'null' || right.type.kind === 'null') {
    const other = left.type.kind === 'null' ? right : left;
    return other.type.kind === 'void' ? null : compareWithNull('==', other.code);
  }
  if (!isReferenceType(left.type) || !isReferenceType(right.type))
    return compareTuples(binder, left, right, span);
  if (hasCategory(left.type, 'delegate') && isSameType(left.type, right.type))
    return callLibrary('areDelegatesEqual', left.code, right.code);
  const mayBeBoxes =
    !binder.context.isLibrary && hasRole(left.type, 'object') && hasRole(right.type, 'object');
  if (mayBeBoxes && !binder.dialect.hasErasedGenerics)
    return binder.callHelper('AreSameReference', [], [left, right], span).code;
  const areRelated =
    canConvert(binder, left, right.type, true) || canConvert(binder, right, left.type, true);
  return areRelated ? createComparison('==', left.code, right.code) : null;
}

/** Applies the operator of `T` to `T?`. */
function liftBinary(
  binder: Binder,
  operator: string,
  left: Value,
  right: Value,
  span: Span,
): Value | null {
  const isLifted =
    [left, right].some(({ type }) => hasRole(type, 'nullable')) &&
    isValueType(left.type) &&
    isValueType(right.type);
  if (!isLifted) return null;
  if (hasRole(stripNullable(left.type), 'boolean') && (operator === '&' || operator === '|')) {
    const helperName = operator === '&' ? 'AndNullable' : 'OrNullable';
    return binder.callHelper(helperName, [], [left, right], span);
  }
  const effects: Expression[] = [];
  const [first, second] = [left, right].map((value) => ({
    ...captureOperand(value, effects),
    type: stripNullable(value.type),
  }));
  const result = findBinary(binder, operator, first, second, span);
  if (!result) return null;
  const hasNull = createLogical(
    '||',
    compareWithNull('==', first.code),
    compareWithNull('==', second.code),
  );
  const whenNull =
    operator === '==' || operator === '!='
      ? createComparison(operator, first.code, second.code)
      : COMPARISONS.has(operator)
        ? FALSE
        : NULL;
  const type =
    COMPARISONS.has(operator) || !isValueType(result.type)
      ? result.type
      : binder.compilation.constructRole('nullable', [result.type]);
  return createValue(
    type,
    createSequence(effects, createConditional(hasNull, whenNull, result.code)),
  );
}

function findBinary(
  binder: Binder,
  operator: string,
  left: Value,
  right: Value,
  span: Span,
): Value | null {
  const builtIn =
    applyNumeric(binder, operator, left, right, span) ??
    applyToBooleans(operator, left, right) ??
    applyToEnum(binder, operator, left, right, span);
  const result =
    builtIn ??
    applyUserOperator(binder, operator, [left, right], span) ??
    liftBinary(binder, operator, left, right, span);
  if (result) return result;
  if (
    (operator === '+' || operator === '-') &&
    hasCategory(left.type, 'delegate') &&
    canConvert(binder, right, left.type)
  ) {
    return createValue(
      left.type,
      callLibrary(operator === '+' ? 'combineDelegates' : 'removeDelegate', left.code, right.code),
    );
  }
  if (operator === '+') return concatenate(binder, left, right, span);
  const equality =
    operator === '==' || operator === '!=' ? compareReferences(binder, left, right, span) : null;
  return (
    equality &&
    createValue(binder.getRole('boolean'), operator === '==' ? equality : createNot(equality))
  );
}

export function reportOperands(
  binder: Binder,
  operator: string,
  operands: Value[],
  span: Span,
): Value {
  if (operands.some(isError)) return ERROR_VALUE;
  return binder.fail(span, 'invalidOperands', {
    operator,
    types: operands.map(({ type }) => `'${binder.formatType(type)}'`).join(', '),
  });
}

/** Applies an operator that evaluates both operands. */
export function applyBinary(
  binder: Binder,
  operator: string,
  left: Value,
  right: Value,
  span: Span,
): Value {
  const result =
    isError(left) || isError(right) ? null : findBinary(binder, operator, left, right, span);
  return result ?? reportOperands(binder, operator, [left, right], span);
}

import { prepareTarget } from '../../classModel/binding/assignments';
import type { Binder } from '../../classModel/binding/Binder';
import { convertExplicitly } from '../../classModel/binding/conversions';
import type { Operand, Value } from '../../classModel/binding/operands';
import { createValue } from '../../classModel/binding/operands';
import { applyBinary, captureOperand, reportOperands } from '../../classModel/binding/operators';
import { applyUnary } from '../../classModel/binding/unaryOperators';
import { hasNativeBox } from '../../classModel/generation/Generator';
import type { Type } from '../../classModel/symbols/types';
import { hasRole, isNumeric, isPrimitive, isReferenceType } from '../../classModel/symbols/types';
import type { ExpressionOf, ExpressionSyntax } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import { callLibrary, captureValue, createConstant, createSequence } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { createConcatenation, createNot } from '../../ir/operations';
import { formatJavaFloat } from '../library/javaNumberText';
import { checkStore, needsStoreCheck } from './arrayTypes';
import { getUnboxedType, unboxValue } from './boxing';
import { canCast } from './conversions';
import { recordAssignment } from './effectivelyFinal';
import { observesCheckOrder } from './exceptions';
import { compareIdentity } from './identity';
import { relaxCast } from './uncheckedValues';

/** Converts as string concatenation does. */
function formatOperand(binder: Binder, value: Value, span: Span): Expression {
  const { type, code } = value;
  if (code.kind === 'constant' && !hasRole(type, 'float32')) {
    if (hasRole(type, 'char')) return createConstant(String.fromCharCode(code.value as number));
    return createConstant(
      hasRole(type, 'float64') ? formatJavaFloat(code.value as number, false) : String(code.value),
    );
  }
  if (code.kind === 'concatenate') return code;
  if (hasRole(type, 'char')) return callLibrary('convertCharacterToString', code);
  if (hasRole(type, 'float32') || hasRole(type, 'float64'))
    return callLibrary('formatJavaFloat', code, createConstant(hasRole(type, 'float32')));
  const uncast = hasRole(type, 'string') ? code : relaxCast(binder, code, binder.getRole('object'));
  const isNative = isPrimitive(type) || (hasNativeBox(type) && !hasRole(type, 'element'));
  return isNative && uncast === code
    ? callLibrary('formatNativeValue', code)
    : binder.callHelper('formatObject', [], [value], span).code;
}

function applyOperator(
  binder: Binder,
  operator: string,
  left: Value,
  right: Value,
  span: Span,
): Value {
  const isConcatenation =
    operator === '+' &&
    [left, right].some(({ type }) => hasRole(type, 'string')) &&
    [left, right].every(({ type }) => type.kind !== 'void');
  if (isConcatenation)
    return createValue(
      binder.getRole('string'),
      createConcatenation([formatOperand(binder, left, span), formatOperand(binder, right, span)]),
    );
  const [first, second] = [unboxValue(binder, left), unboxValue(binder, right)];
  return isPrimitive(first.type) && isPrimitive(second.type)
    ? applyBinary(binder, operator, first, second, span)
    : reportOperands(binder, operator, [left, right], span);
}

export function bindBinaryOperator(binder: Binder, syntax: ExpressionOf<'binary'>): Value | null {
  const { operator } = syntax;
  if (operator === '&&' || operator === '||') return null;
  const [left, right] = [binder.bindValue(syntax.left), binder.bindValue(syntax.right)];
  const comparesReferences =
    (operator === '==' || operator === '!=') &&
    [left, right].every(({ type }) => isReferenceType(type) || type.kind === 'null');
  if (!comparesReferences) return applyOperator(binder, operator, left, right, syntax);
  if (!canCast(binder, left.type, right.type))
    return reportOperands(binder, operator, [left, right], syntax);
  const test = compareIdentity(binder, syntax, left, right);
  return createValue(binder.getRole('boolean'), operator === '==' ? test : createNot(test));
}

export function bindUnaryOperator(binder: Binder, syntax: ExpressionOf<'unary'>): Value {
  return applyUnary(
    binder,
    syntax.operator,
    unboxValue(binder, binder.bindValue(syntax.operand)),
    syntax,
  );
}

/** A compound assignment or an increment narrows its result to the type of its target. */
function convertResult(binder: Binder, result: Value, type: Type, span: Span): Expression {
  const narrowed = isPrimitive(result.type)
    ? convertExplicitly(binder, result, getUnboxedType(binder, type), span)
    : result;
  return binder.convert(narrowed, type, span).code;
}

function bindTargetOperand(binder: Binder, syntax: ExpressionSyntax): Operand {
  if (syntax.kind === 'name') recordAssignment(binder, syntax.name);
  const operand = binder.bindOperand(syntax);
  return operand.kind === 'value'
    ? { ...operand, code: relaxCast(binder, operand.code, binder.getRole('object')) }
    : operand;
}

export function bindAssignmentOperator(binder: Binder, syntax: ExpressionOf<'assignment'>): Value {
  const effects: Expression[] = [];
  const operand = bindTargetOperand(binder, syntax.target);
  const checksStore =
    syntax.target.kind === 'index' &&
    operand.kind === 'value' &&
    needsStoreCheck(binder, operand.type);
  const storesLast = syntax.target.kind === 'index' && observesCheckOrder(binder);
  const capturesTarget = syntax.operator || checksStore || storesLast;
  const target = prepareTarget(binder, operand, syntax.target, capturesTarget ? effects : null);
  const value = syntax.operator
    ? convertResult(
        binder,
        applyOperator(
          binder,
          syntax.operator,
          target.read(),
          binder.bindValue(syntax.value),
          syntax,
        ),
        target.type,
        syntax,
      )
    : binder.bindConverted(syntax.value, target.type);
  const place = checksStore ? target.read().code : null;
  const stored = place?.kind === 'element' ? checkStore(binder, place.array, value, syntax) : value;
  const write = target.write(storesLast ? captureValue(stored, effects) : stored);
  return createValue(target.type, createSequence(effects, write));
}

export function bindIncrementOperator(binder: Binder, syntax: ExpressionOf<'increment'>): Value {
  const effects: Expression[] = [];
  const operand = bindTargetOperand(binder, syntax.operand);
  const target = prepareTarget(binder, operand, syntax.operand, effects);
  const current = syntax.isPrefix ? target.read() : captureOperand(target.read(), effects);
  if (!isNumeric(getUnboxedType(binder, target.type)))
    return reportOperands(binder, syntax.operator, [current], syntax);
  const result = applyOperator(
    binder,
    syntax.operator[0],
    current,
    createValue(binder.getRole('int32'), createConstant(1)),
    syntax,
  );
  const write = target.write(convertResult(binder, result, target.type, syntax));
  return createValue(
    target.type,
    syntax.isPrefix
      ? createSequence(effects, write)
      : createSequence([...effects, write], current.code),
  );
}

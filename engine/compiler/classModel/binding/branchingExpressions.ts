import type { Span } from '../../diagnostics/SourceFile';
import { createSequence, NULL } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { compareWithNull, createConditional, createLogical } from '../../ir/operations';
import type { Type } from '../symbols/types';
import { ComplexityLimitExceeded, hasRole, isValueType, stripNullable } from '../symbols/types';
import type { ExpressionOf } from '../syntaxTree';
import type { Binder } from './Binder';
import { canConvert, describeOperand, findCommonType } from './conversions';
import type { Argument, Operand, Value } from './operands';
import { createValue, ERROR_VALUE, findOperandType, isError } from './operands';
import { captureOperand } from './operators';
import { matchLabel, matchPattern, matchType } from './patterns';

/** Tests that run one after another nest in the emitted code. */
export const MAX_SEQUENTIAL_TESTS = 500;

/** An expression whose value is one of `branches`. It has their common type, or that of its use. */
export function createChoice(
  binder: Binder,
  branches: readonly Argument[],
  combine: (codes: Expression[]) => Expression,
): Operand {
  const operands = branches.map(({ operand }) => operand);
  if (operands.some(isError)) return ERROR_VALUE;
  const convertTo = (type: Type) =>
    createValue(
      type,
      combine(branches.map(({ operand, span }) => binder.convert(operand, type, span).code)),
    );
  const commonType = findCommonType(binder, operands);
  // `byte level = isHigh ? 2 : 1` converts each constant, which their common type would forbid.
  const areIntegerConstants =
    !!commonType &&
    hasRole(commonType, 'int32') &&
    operands.every((operand) => operand.kind === 'value' && operand.code.kind === 'constant');
  if (
    commonType &&
    !areIntegerConstants &&
    operands.every((operand) => operand.kind !== 'targetTyped' || !operand.lambda)
  )
    return convertTo(commonType);
  const description = operands.map((operand) => describeOperand(binder, operand)).join(' : ');
  return {
    kind: 'targetTyped',
    description,
    convertTo,
    canConvertTo: (type) => operands.every((operand) => canConvert(binder, operand, type)),
    getNaturalType: () => commonType,
  };
}

function bindBranch(binder: Binder, syntax: ExpressionOf<'conditional'>['whenTrue']): Argument {
  return { operand: binder.bindOperand(syntax), span: syntax };
}

export function bindConditional(binder: Binder, syntax: ExpressionOf<'conditional'>): Operand {
  const condition = binder.bindCondition(syntax.condition);
  return createChoice(
    binder,
    [bindBranch(binder, syntax.whenTrue), bindBranch(binder, syntax.whenFalse)],
    ([whenTrue, whenFalse]) => createConditional(condition, whenTrue, whenFalse),
  );
}

export function bindSwitchExpression(binder: Binder, syntax: ExpressionOf<'switch'>): Operand {
  if (syntax.arms.length > MAX_SEQUENTIAL_TESTS) throw new ComplexityLimitExceeded();
  const effects: Expression[] = [];
  const input = captureOperand(binder.bindValue(syntax.operand), effects);
  const arms = syntax.arms.map(({ label, value }) =>
    binder.withScope(() => ({
      test: matchLabel(binder, input, label),
      ...bindBranch(binder, value),
    })),
  );
  const isExhaustive = arms.some(({ test }) => test.kind === 'constant' && test.value);
  const unmatched = isExhaustive
    ? NULL
    : binder.callHelper('ThrowUnmatchedValue', [], [input], syntax).code;
  return createChoice(binder, arms, (codes) =>
    createSequence(
      effects,
      arms.reduceRight(
        (rest, { test }, index) => createConditional(test, codes[index], rest),
        unmatched,
      ),
    ),
  );
}

export function bindCoalescing(binder: Binder, syntax: ExpressionOf<'binary'>): Value {
  const left = binder.bindValue(syntax.left);
  const right = binder.bindOperand(syntax.right);
  const valueType = stripNullable(left.type);
  if (valueType === left.type && isValueType(valueType))
    return binder.fail(syntax, 'invalidOperands', {
      operator: '??',
      types: `'${binder.formatType(valueType)}'`,
    });
  const type =
    [valueType, left.type].find((candidate) => canConvert(binder, right, candidate)) ??
    findOperandType(right) ??
    left.type;
  const effects: Expression[] = [];
  const captured = captureOperand(left, effects);
  const present = binder.convert({ ...captured, type: valueType }, type, syntax.left).code;
  const fallback = binder.convert(right, type, syntax.right).code;
  return createValue(
    type,
    present === captured.code
      ? createLogical('??', left.code, fallback)
      : createSequence(
          effects,
          createConditional(compareWithNull('==', captured.code), fallback, present),
        ),
  );
}

function makeNullable(binder: Binder, type: Type): Type {
  return isValueType(type) && !hasRole(type, 'nullable')
    ? binder.compilation.constructRole('nullable', [type])
    : type;
}

export function bindConditionalAccess(
  binder: Binder,
  syntax: ExpressionOf<'conditionalAccess'>,
): Value {
  const effects: Expression[] = [];
  const target = captureOperand(binder.bindValue(syntax.target), effects);
  const outerReceiver = binder.conditionalReceiver;
  binder.conditionalReceiver = { ...target, type: stripNullable(target.type), storage: 'readOnly' };
  const { type, code } = binder.bindValue(syntax.whenNotNull);
  binder.conditionalReceiver = outerReceiver;
  return createValue(
    makeNullable(binder, type),
    createSequence(effects, createConditional(compareWithNull('==', target.code), NULL, code)),
    'readOnly',
  );
}

function matchOnce(
  binder: Binder,
  operand: ExpressionOf<'is'>['operand'],
  type: Type,
  build: (input: Value) => Expression,
): Value {
  const effects: Expression[] = [];
  const input = captureOperand(binder.bindValue(operand), effects);
  return createValue(type, createSequence(effects, build(input)), 'readOnly');
}

export function bindIs(binder: Binder, { operand, pattern }: ExpressionOf<'is'>): Value {
  return matchOnce(
    binder,
    operand,
    binder.getRole('boolean'),
    (input) => matchPattern(binder, input, pattern).test,
  );
}

export function bindAs(binder: Binder, syntax: ExpressionOf<'as' | 'cast'> & Span): Value {
  const type = binder.resolveType(syntax.type);
  if (makeNullable(binder, type) !== type)
    return binder.fail(syntax, 'invalidOperands', {
      operator: 'as',
      types: `'${binder.formatType(type)}'`,
    });
  return matchOnce(binder, syntax.operand, type, (input) => {
    const { test, narrowed } = matchType(binder, input, stripNullable(type), syntax);
    return createConditional(test, narrowed.code, NULL);
  });
}

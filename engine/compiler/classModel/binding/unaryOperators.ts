import type { Span } from '../../diagnostics/SourceFile';
import { createSequence, NULL } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { isFloatType } from '../../ir/numericTypes';
import { compareWithNull, createConditional, createNot, createUnary } from '../../ir/operations';
import { hasCategory, hasRole, stripNullable } from '../symbols/types';
import type { Binder } from './Binder';
import { promoteOperands } from './numericRules';
import type { Value } from './operands';
import { createValue } from './operands';
import {
  applyUserOperator,
  captureOperand,
  reportOperands,
  toEnum,
  toNumber,
  toUnderlying,
} from './operators';

function findUnary(binder: Binder, operator: string, operand: Value, span: Span): Value | null {
  const { type, code } = operand;
  if (operator === '!' && hasRole(type, 'boolean')) return createValue(type, createNot(code));
  if (hasCategory(type, 'enum'))
    return operator === '~'
      ? toEnum(applyUnary(binder, '~', toUnderlying(binder, operand), span), type)
      : null;
  if (hasRole(type, 'nullable')) {
    const effects: Expression[] = [];
    const captured = captureOperand(operand, effects);
    const result = findUnary(binder, operator, { ...captured, type: stripNullable(type) }, span);
    return (
      result &&
      createValue(
        binder.compilation.constructRole('nullable', [result.type]),
        createSequence(
          effects,
          createConditional(compareWithNull('==', captured.code), NULL, result.code),
        ),
      )
    );
  }
  const promoted = operator === '!' ? null : promoteOperands(operand);
  if (!promoted) return applyUserOperator(binder, operator, [operand], span);
  if (operator === '~' ? isFloatType(promoted) : operator === '-' && promoted === 'uint64')
    return null;
  const resultType = operator === '-' && promoted === 'uint32' ? 'int64' : promoted;
  const widened = toNumber(operand, resultType);
  return createValue(
    binder.getRole(resultType),
    operator === '+' ? widened : createUnary(operator as '-' | '~', resultType, widened),
  );
}

export function applyUnary(binder: Binder, operator: string, operand: Value, span: Span): Value {
  return (
    findUnary(binder, operator, operand, span) ?? reportOperands(binder, operator, [operand], span)
  );
}

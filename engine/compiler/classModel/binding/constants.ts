import { createConstant } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import type { NumericType } from '../../ir/numericTypes';
import { convertNumber, createArithmetic, createNumber } from '../../ir/operations';
import type { FieldSymbol } from '../symbols/members';
import type { Type } from '../symbols/types';
import { findNumericType, hasRole, NO_SUBSTITUTION } from '../symbols/types';
import type { ExpressionSyntax } from '../syntaxTree';
import type { Binder } from './Binder';

/** A `decimal` is accepted as it is, since the IR has no constant for one. */
export function bindConstant(binder: Binder, syntax: ExpressionSyntax, type: Type): Expression {
  const { code } = binder.convert(binder.bindOperand(syntax), type, syntax);
  return code.kind === 'constant' || hasRole(type, 'decimal')
    ? code
    : binder.fail(syntax, 'constantRequired').code;
}

function evaluateEnumMember(binder: Binder, field: FieldSymbol): Expression {
  const { supertypes, members } = field.owner;
  const numericType = findNumericType(field.type) as NumericType;
  if (field.initializer)
    return bindConstant(
      binder,
      field.initializer,
      supertypes.underlyingType ?? binder.getRole('int32'),
    );
  const index = members.fields.indexOf(field);
  let anchorIndex = index;
  while (
    anchorIndex > 0 &&
    !members.fields[anchorIndex].initializer &&
    !members.fields[anchorIndex - 1].constantValue
  )
    anchorIndex--;
  if (!members.fields[anchorIndex].initializer && anchorIndex === 0)
    return createNumber(index, numericType);
  if (!members.fields[anchorIndex].initializer) anchorIndex--;
  const anchor = convertNumber(
    evaluateConstantField(binder, members.fields[anchorIndex]),
    numericType,
    'int64',
  );
  return convertNumber(
    createArithmetic('+', 'int64', anchor, createNumber(index - anchorIndex, 'int64')),
    'int64',
    numericType,
  );
}

export function evaluateConstantField(requester: Binder, field: FieldSymbol): Expression {
  if (field.constantValue && field.constantValue !== 'evaluating') return field.constantValue;
  const binder = requester.createNested(
    null,
    {
      context: field.context,
      substitution: NO_SUBSTITUTION,
      method: null,
      thisValue: null,
      speculation: null,
    },
    null,
  );
  if (field.constantValue) {
    binder.fail(field.head.name, 'circularDefinition', { name: field.name });
    return createConstant(0);
  }
  field.constantValue = 'evaluating';
  if (field.owner.category === 'enum') field.constantValue = evaluateEnumMember(binder, field);
  else
    field.constantValue = field.initializer
      ? bindConstant(binder, field.initializer, field.type)
      : binder.fail(field.head.name, 'constantRequired').code;
  return field.constantValue;
}

import { createConstant, NULL, requireNonNull } from '../../ir/builders';
import { createLogical } from '../../ir/operations';
import { getBaseType } from '../symbols/typeRelations';
import type { NamedType, Type } from '../symbols/types';
import { findRoleArguments, hasCategory, NULL_TYPE, stripNullable } from '../symbols/types';
import type { ExpressionOf, ExpressionSyntax } from '../syntaxTree';
import { bindArrayInitializer, bindCollection, bindElementAccess, bindNewArray } from './arrays';
import { bindAssignment, bindIncrement } from './assignments';
import type { Binder } from './Binder';
import {
  bindAs,
  bindCoalescing,
  bindConditional,
  bindConditionalAccess,
  bindIs,
  bindSwitchExpression,
} from './branchingExpressions';
import { bindCall } from './calls';
import { canConvert, convertExplicitly, createTuple, describeOperand } from './conversions';
import { bindLambda } from './lambdas';
import { bindMemberAccess, bindSimpleName } from './memberAccess';
import { bindNew, bindWith } from './objectCreation';
import type { Operand, TargetTyped, Value } from './operands';
import { createTargetTyped, createValue, ERROR_VALUE, findOperandType } from './operands';
import { applyBinary } from './operators';
import { applyUnary } from './unaryOperators';

function bindBinary(binder: Binder, syntax: ExpressionOf<'binary'>): Value {
  const { operator } = syntax;
  if (operator === '??') return bindCoalescing(binder, syntax);
  if (operator === '&&' || operator === '||') {
    return createValue(
      binder.getRole('boolean'),
      createLogical(
        operator,
        binder.bindCondition(syntax.left),
        binder.bindCondition(syntax.right),
      ),
    );
  }
  const left = binder.bindValue(syntax.left);
  const right = binder.bindOperand(syntax.right);
  const takesLeftType =
    (right.kind === 'targetTyped' && !findOperandType(right)) ||
    (hasCategory(left.type, 'delegate') && right.kind !== 'value');
  return applyBinary(
    binder,
    operator,
    left,
    takesLeftType
      ? binder.convert(right, left.type, syntax.right)
      : binder.toValue(right, syntax.right),
    syntax,
  );
}

/** Returns the name that a tuple element or an anonymous type's member takes from its value. */
export function inferMemberName(value: ExpressionSyntax): string | null {
  if (value.kind === 'conditionalAccess') return inferMemberName(value.whenNotNull);
  return value.kind === 'name' || value.kind === 'member' ? value.name.text : null;
}

function bindTuple(binder: Binder, syntax: ExpressionOf<'tuple'>): TargetTyped {
  const elements = syntax.elements.map(({ value }) => binder.bindOperand(value));
  const names = syntax.elements
    .map(({ name, value }) => name ?? inferMemberName(value))
    .map((name) => (name && /^Item\d$/.test(name) ? null : name));
  const elementTypes = elements.map(findOperandType);
  const isTyped = elementTypes.every(
    (type) => type && type.kind !== 'null' && type.kind !== 'void',
  );
  const naturalType = isTyped
    ? binder.resolver.createTupleType(elementTypes as Type[], names, syntax)
    : null;
  const findTargets = (type: Type) => findRoleArguments(stripNullable(type), 'tuple');
  return {
    kind: 'targetTyped',
    elements,
    getNaturalType: () => naturalType,
    description: `(${elements.map((element) => describeOperand(binder, element)).join(', ')})`,
    canConvertTo: (type) =>
      findTargets(type)?.length === elements.length &&
      elements.every((element, index) =>
        canConvert(binder, element, (findTargets(type) as Type[])[index]),
      ),
    convertTo(type) {
      const codes = findTargets(type)?.map(
        (target, index) =>
          binder.convert(elements[index], target, syntax.elements[index].value).code,
      );
      return codes
        ? createValue(type, createTuple(binder, stripNullable(type) as NamedType, codes))
        : ERROR_VALUE;
    },
  };
}

function bindThrow(binder: Binder, syntax: ExpressionOf<'throw'>): TargetTyped {
  const rethrown = binder.state.caughtException;
  const operand = syntax.operand
    ? requireNonNull(binder.bindConverted(syntax.operand, binder.getRole('exception')))
    : (rethrown ?? binder.fail(syntax, 'misplacedKeyword', { keyword: 'throw' }).code);
  return createTargetTyped('throw', (type) => createValue(type, { kind: 'throw', operand }));
}

function bindSelf(binder: Binder, syntax: ExpressionSyntax): Value {
  const { thisValue } = binder.environment;
  if (!thisValue) return binder.fail(syntax, 'misplacedKeyword', { keyword: syntax.kind });
  return syntax.kind === 'this'
    ? thisValue
    : {
        ...thisValue,
        type: getBaseType(binder.enclosingType.selfType) ?? binder.getRole('object'),
        isBase: true,
      };
}

export function withOverflowContext<Result>(
  binder: Binder,
  isChecked: boolean,
  bind: () => Result,
): Result {
  const outerContext = binder.overflowContext;
  binder.overflowContext = isChecked ? 'checked' : 'unchecked';
  const result = bind();
  binder.overflowContext = outerContext;
  return result;
}

/** Inside the declaration of an enum, its own members have the underlying type. */
function bindName(binder: Binder, syntax: ExpressionOf<'name'>): Operand {
  const operand = bindSimpleName(binder, syntax, false);
  const { category, selfType, supertypes } = binder.enclosingType;
  return category === 'enum' && operand.kind === 'value' && operand.type === selfType
    ? { ...operand, type: supertypes.underlyingType ?? binder.getRole('int32') }
    : operand;
}

export function bindExpression(binder: Binder, syntax: ExpressionSyntax): Operand {
  switch (syntax.kind) {
    case 'literal':
      return syntax.role === 'null'
        ? createValue(NULL_TYPE, NULL)
        : createValue(binder.getRole(syntax.role), createConstant(syntax.value));
    case 'name':
      return bindName(binder, syntax);
    case 'member':
      return bindMemberAccess(binder, syntax, false);
    case 'conditionalAccess':
      return bindConditionalAccess(binder, syntax);
    case 'conditionalReceiver':
      return binder.conditionalReceiver ?? ERROR_VALUE;
    case 'this':
    case 'base':
      return bindSelf(binder, syntax);
    case 'call':
      return bindCall(binder, syntax);
    case 'index':
      return bindElementAccess(binder, syntax);
    case 'helperCall':
      return binder.callHelper(
        syntax.name,
        syntax.typeArguments.map((type) => binder.resolveType(type)),
        syntax.arguments.map((value) => binder.bindOperand(value)),
        syntax,
      );
    case 'unary':
      return applyUnary(binder, syntax.operator, binder.bindValue(syntax.operand), syntax);
    case 'increment':
      return bindIncrement(binder, syntax);
    case 'binary':
      return bindBinary(binder, syntax);
    case 'assignment':
      return bindAssignment(binder, syntax);
    case 'conditional':
      return bindConditional(binder, syntax);
    case 'cast':
      return convertExplicitly(
        binder,
        binder.bindOperand(syntax.operand),
        binder.resolveType(syntax.type),
        syntax,
      );
    case 'as':
      return bindAs(binder, syntax);
    case 'is':
      return bindIs(binder, syntax);
    case 'switch':
      return bindSwitchExpression(binder, syntax);
    case 'lambda':
      return bindLambda(binder, syntax);
    case 'new':
      return bindNew(binder, syntax);
    case 'with':
      return bindWith(binder, syntax);
    case 'newArray':
      return bindNewArray(binder, syntax);
    case 'arrayInitializer':
      return bindArrayInitializer(binder, syntax);
    case 'collection':
      return bindCollection(binder, syntax);
    case 'tuple':
      return bindTuple(binder, syntax);
    case 'declaration':
      return binder.fail(syntax, 'expectedExpression');
    case 'throw':
      return bindThrow(binder, syntax);
    case 'default': {
      const createDefault = (type: Type) => createValue(type, binder.getDefaultValue(type));
      return syntax.type
        ? createDefault(binder.resolveType(syntax.type))
        : createTargetTyped('default', createDefault);
    }
    case 'overflowContext':
      return withOverflowContext(binder, syntax.isChecked, () => binder.bindValue(syntax.operand));
    case 'custom':
      return syntax.bind(binder);
  }
}

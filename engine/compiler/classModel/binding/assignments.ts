import type { Span } from '../../diagnostics/SourceFile';
import {
  callLibrary,
  capturePlace,
  captureValue,
  createAssignment,
  createConstant,
  createSequence,
  createTemporary,
  isPlace,
  NULL,
  readField,
} from '../../ir/builders';
import type { Expression, Place } from '../../ir/nodes';
import { createLogical } from '../../ir/operations';
import { listDeclaredMethods } from '../symbols/overrides';
import type { NamedType, Type } from '../symbols/types';
import {
  ERROR_TYPE,
  findNumericType,
  findRoleArguments,
  hasRole,
  isReferenceType,
  isValueType,
  stripNullable,
  VOID_TYPE,
} from '../symbols/types';
import type { ExpressionOf, ExpressionSyntax } from '../syntaxTree';
import type { Binder } from './Binder';
import { bindDeclarationTarget } from './callArguments';
import { callNamedMethod } from './calls';
import { canConvert, convertExplicitly, readTupleElement } from './conversions';
import { emitCall, emitPropertyWrite, readProperty } from './emitCall';
import type { Operand, PropertyAccess, Value } from './operands';
import { createTargetTyped, createValue, ERROR_VALUE, findOperandType, isError } from './operands';
import {
  applyBinary,
  applyUserOperator,
  captureOperand,
  reportOperands,
  SHIFT_OPERATORS,
} from './operators';

interface AssignmentTarget {
  type: Type;
  read(): Value;
  /** The result of the expression is the value. */
  write(value: Expression): Expression;
}

const INVALID_TARGET: AssignmentTarget = {
  type: ERROR_TYPE,
  read: () => ERROR_VALUE,
  write: () => NULL,
};

function preparePropertyTarget(
  binder: Binder,
  original: PropertyAccess,
  span: Span,
  effects: Expression[] | null,
): AssignmentTarget {
  const { receiver, member } = original;
  if (
    receiver &&
    !member.isStatic &&
    isValueType(receiver.type) &&
    receiver.storage !== 'variable'
  ) {
    binder.fail(span, 'modifiedCopy', { type: binder.formatType(receiver.type) });
    return INVALID_TARGET;
  }
  effects?.push(...(original.setup ?? []));
  const property = effects
    ? {
        ...original,
        setup: [],
        receiver: receiver && captureOperand(receiver, effects),
        indexes: original.indexes.map((index) => captureValue(index, effects)),
      }
    : original;
  return {
    type: property.type,
    read: () => readProperty(binder, property, span),
    write(value) {
      const result = createTemporary();
      const write = emitPropertyWrite(binder, property, createAssignment(result, value));
      return write
        ? createSequence([...(property.setup ?? []), write], result)
        : binder.fail(span, 'notAssignable').code;
    },
  };
}

/** Assigning to `this` in a struct changes the object in place, since the caller holds it. */
function prepareThisTarget(binder: Binder, self: Value): AssignmentTarget {
  const { definition } = self.type as NamedType;
  binder.generator.mutatedStructs.add(definition);
  return {
    type: self.type,
    read: () => self,
    write(value) {
      const effects: Expression[] = [];
      const source = captureValue(value, effects);
      const fields = definition.members.fields.filter((field) => !field.isStatic);
      return createSequence(
        [
          ...effects,
          ...fields.map(({ member }) =>
            createAssignment(readField(self.code, member), readField(source, member)),
          ),
        ],
        self.code,
      );
    },
  };
}

/** Whether an array of `elementType` can be one of a more derived type. */
function canBeCovariant(binder: Binder, elementType: Type): elementType is NamedType {
  return (
    !!binder.dialect.checksArrayStores &&
    !binder.context.isLibrary &&
    elementType.kind === 'named' &&
    !elementType.isOpen &&
    !elementType.definition.isSealed &&
    isReferenceType(elementType)
  );
}

function emitCheckedStore(
  binder: Binder,
  place: Place & { kind: 'element' },
  elementType: NamedType,
  value: Expression,
): Expression {
  const effects: Expression[] = [];
  const array = captureValue(place.array, effects);
  const arrayName = createConstant(`${binder.dialect.getRuntimeTypeName(elementType)}[]`);
  const checked = callLibrary('checkArrayStore', array, value, arrayName);
  return createSequence(effects, createAssignment({ ...place, array }, checked));
}

/** With `effects`, the target's operands are evaluated there, so that it can be used repeatedly. */
export function prepareTarget(
  binder: Binder,
  operand: Operand,
  span: Span,
  effects: Expression[] | null,
): AssignmentTarget {
  if (operand.kind === 'property') return preparePropertyTarget(binder, operand, span, effects);
  if (operand.kind !== 'value' || operand.storage !== 'variable' || !isPlace(operand.code)) {
    const owner =
      operand.kind === 'value' && operand.field && !operand.field.isReadOnly
        ? operand.field.owner
        : null;
    if (!isError(operand))
      binder.fail(span, owner ? 'modifiedCopy' : 'notAssignable', { type: owner?.name ?? '' });
    return INVALID_TARGET;
  }
  if (operand.isThis) return prepareThisTarget(binder, operand);
  if (operand.field) binder.generator.mutatedStructs.add(operand.field.owner);
  const place = effects ? capturePlace(operand.code, effects) : operand.code;
  return {
    type: operand.type,
    read: () => ({ ...operand, code: place }),
    write: (value) =>
      place.kind === 'element' && canBeCovariant(binder, operand.type)
        ? emitCheckedStore(binder, place, operand.type, value)
        : createAssignment(place, value),
  };
}

export function assignOperand(
  binder: Binder,
  operand: Operand,
  source: Operand,
  span: Span,
  sourceSpan = span,
): Value {
  const target = prepareTarget(binder, operand, span, null);
  return createValue(
    target.type,
    target.write(binder.convert(source, target.type, sourceSpan).code),
    'readOnly',
  );
}

/** Splits a tuple, or a value with a `Deconstruct` method, into `count` operands. */
export function splitValue(
  binder: Binder,
  source: Operand,
  count: number,
  span: Span,
  effects: Expression[],
): Operand[] {
  if (source.kind === 'targetTyped' && source.elements?.length === count) return source.elements;
  const value = captureOperand(binder.toValue(source, span), effects);
  const elementCount = findRoleArguments(value.type, 'tuple')?.length;
  const parts: Operand[] = Array.from({ length: count }, () => ERROR_VALUE);
  if (elementCount === count) return parts.map((_part, index) => readTupleElement(value, index));
  if (elementCount) binder.fail(span, 'wrongElementCount', { expected: elementCount });
  if (elementCount || isError(value)) return parts;
  const discard = { text: '_', start: span.start, end: span.start };
  const outputs = parts.map((_part, index) => ({
    span,
    mode: 'out' as const,
    operand: createTargetTyped(
      'var',
      (type) => (parts[index] = binder.declareHoistedLocal(discard, type)),
    ),
  }));
  effects.push(callNamedMethod(binder, value, 'Deconstruct', outputs, span).code);
  return parts;
}

/** Evaluates the operands of all targets, then all values, and then assigns. */
function deconstruct(
  binder: Binder,
  syntax: ExpressionSyntax,
  source: Operand,
  phases: Record<'targets' | 'values' | 'writes', Expression[]>,
): void {
  if (syntax.kind === 'tuple') {
    const parts = splitValue(binder, source, syntax.elements.length, syntax, phases.values);
    syntax.elements.forEach(({ value }, index) => deconstruct(binder, value, parts[index], phases));
    return;
  }
  const declared = bindDeclarationTarget(binder, syntax);
  const value = declared?.kind === 'targetTyped' ? binder.toValue(source, syntax) : source;
  const operand =
    declared?.kind === 'targetTyped'
      ? declared.convertTo(findOperandType(value) ?? ERROR_TYPE)
      : (declared ?? binder.bindOperand(syntax));
  const target = prepareTarget(binder, operand, syntax, phases.targets);
  phases.writes.push(
    target.write(captureValue(binder.convert(value, target.type, syntax).code, phases.values)),
  );
}

export function bindDeconstruction(
  binder: Binder,
  target: ExpressionSyntax,
  source: Operand,
): Value {
  const phases = { targets: [], values: [], writes: [] };
  deconstruct(binder, target, source, phases);
  return createValue(
    VOID_TYPE,
    createSequence([...phases.targets, ...phases.values, ...phases.writes], NULL),
  );
}

function narrowResult(
  binder: Binder,
  result: Value,
  type: Type,
  canNarrow: boolean,
  span: Span,
): Expression {
  const isBuiltIn =
    findNumericType(stripNullable(type)) !== null &&
    findNumericType(stripNullable(result.type)) !== null;
  return (
    isBuiltIn && canNarrow
      ? convertExplicitly(binder, result, type, span)
      : binder.convert(result, type, span)
  ).code;
}

/** Returns null unless `syntax` is `+=` or `-=` on an event, outside the accessor that it calls. */
function bindEventAccessor(
  binder: Binder,
  { member, owner, receiver, type }: PropertyAccess,
  { operator, value }: ExpressionOf<'assignment'>,
): Value | null {
  if (operator !== '+' && operator !== '-') return null;
  const [accessor] = listDeclaredMethods(
    owner,
    `${operator === '+' ? 'add' : 'remove'} ${member.name}`,
  );
  if (!accessor || accessor.member === binder.environment.method) return null;
  const handler = binder.bindConverted(value, type);
  return createValue(
    VOID_TYPE,
    emitCall(binder, { ...accessor, typeArguments: [] }, receiver, [handler]),
  );
}

export function bindAssignment(binder: Binder, syntax: ExpressionOf<'assignment'>): Value {
  const { operator, target: targetSyntax, value: valueSyntax } = syntax;
  const isPattern =
    targetSyntax.kind === 'tuple' ||
    (targetSyntax.kind === 'name' && targetSyntax.name.text === '_' && !binder.scope.find('_'));
  if (!operator && isPattern)
    return bindDeconstruction(binder, targetSyntax, binder.bindOperand(valueSyntax));
  const operand = binder.bindOperand(targetSyntax);
  if (!operator)
    return assignOperand(
      binder,
      operand,
      binder.bindOperand(valueSyntax),
      targetSyntax,
      valueSyntax,
    );

  const subscription = operand.kind === 'property' && bindEventAccessor(binder, operand, syntax);
  if (subscription) return subscription;

  const effects: Expression[] = [];
  const target = prepareTarget(binder, operand, targetSyntax, effects);
  const right = binder.bindOperand(valueSyntax);
  if (operator === '??') {
    const type = canConvert(binder, right, stripNullable(target.type))
      ? stripNullable(target.type)
      : target.type;
    const write = target.write(binder.convert(right, target.type, valueSyntax).code);
    return createValue(
      type,
      createSequence(effects, createLogical('??', target.read().code, write)),
      'readOnly',
    );
  }
  const takesTargetType =
    right.kind === 'methods' ||
    (right.kind === 'targetTyped' && (right.lambda || !findOperandType(right)));
  const value = takesTargetType
    ? binder.convert(right, target.type, valueSyntax)
    : binder.toValue(right, valueSyntax);
  const result = applyBinary(binder, operator, target.read(), value, syntax);
  const canNarrow =
    binder.dialect.narrowsCompoundAssignment ||
    SHIFT_OPERATORS.has(operator) ||
    canConvert(binder, value, target.type);
  return createValue(
    target.type,
    createSequence(
      effects,
      target.write(narrowResult(binder, result, target.type, canNarrow, syntax)),
    ),
    'readOnly',
  );
}

export function bindIncrement(binder: Binder, syntax: ExpressionOf<'increment'>): Value {
  const { operator, isPrefix } = syntax;
  const effects: Expression[] = [];
  const target = prepareTarget(binder, binder.bindOperand(syntax.operand), syntax.operand, effects);
  const current = isPrefix
    ? target.read()
    : captureOperand(binder.convert(target.read(), target.type, syntax), effects);
  const valueType = stripNullable(target.type);
  const result =
    findNumericType(valueType) !== null || hasRole(valueType, 'decimal')
      ? applyBinary(
          binder,
          operator[0],
          current,
          createValue(binder.getRole('int32'), createConstant(1)),
          syntax,
        )
      : (applyUserOperator(binder, operator, [current], syntax) ??
        reportOperands(binder, operator, [current], syntax));
  const write = target.write(narrowResult(binder, result, target.type, true, syntax));
  return createValue(
    target.type,
    isPrefix ? createSequence(effects, write) : createSequence([...effects, write], current.code),
    'readOnly',
  );
}

import type { Span } from '../../diagnostics/SourceFile';
import {
  callLibrary,
  captureValue,
  createConstant,
  createSequence,
  NULL,
  readField,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import type { NumericType } from '../../ir/numericTypes';
import { isFloatType, isInRange } from '../../ir/numericTypes';
import { convertNumber } from '../../ir/operations';
import { castValue, copyValue, mapNonNull, widenValue } from '../generation/representation';
import type { MemberReference, MethodSymbol } from '../symbols/members';
import { listDeclaredMethods } from '../symbols/overrides';
import { isSubtype, listClassChain } from '../symbols/typeRelations';
import type { NamedType, Type } from '../symbols/types';
import {
  containsError,
  findNumericType,
  findRoleArguments,
  getSubstitution,
  hasCategory,
  hasRole,
  isReferenceType,
  isSameType,
  isValueType,
  stripNullable,
  substituteType,
} from '../symbols/types';
import { CONSTRUCTOR_NAME } from '../syntaxTree';
import type { Binder } from './Binder';
import { emitCall, emitDirectCall, getConcreteInstance, readProperty } from './emitCall';
import { isHiddenSupertype, rejectNonGenericCollection } from './nonGenericCollections';
import { isFittingConstant, isImplicitNumericConversion } from './numericRules';
import type { Operand, Value } from './operands';
import { createValue, ERROR_VALUE, findOperandType } from './operands';

/** Emits a conversion that is known to exist. */
type Conversion = (code: Expression) => Expression;

const IDENTITY: Conversion = (code) => code;

/** A value of `type` that stands for any, to ask whether a conversion exists. */
function createOpaqueValue(type: Type): Value {
  return createValue(type, createSequence([NULL], NULL));
}

export function createTuple(binder: Binder, type: NamedType, elements: Expression[]): Expression {
  const instance = getConcreteInstance(binder, {
    ...listDeclaredMethods(type, CONSTRUCTOR_NAME)[0],
    typeArguments: [],
  });
  return emitDirectCall(binder, instance, [
    { kind: 'newObject', class: binder.generator.getClass(instance.owner) },
    ...elements,
  ]);
}

export function readTupleElement({ type, code }: Value, index: number): Value {
  const { definition, typeArguments } = type as NamedType;
  return createValue(
    typeArguments[index],
    readField(code, definition.members.fields[index].member),
    'readOnly',
  );
}

function createNumericConversion(binder: Binder, from: NumericType, to: NumericType): Conversion {
  return (code) =>
    binder.overflowContext === 'checked' &&
    code.kind !== 'constant' &&
    !isFloatType(to) &&
    to !== 'bigInteger'
      ? callLibrary('convertChecked', code, createConstant(to))
      : convertNumber(code, from, to);
}

function findTupleConversion(
  binder: Binder,
  from: Type,
  to: Type,
  isExplicit: boolean,
): Conversion | null {
  const [sources, targets] = [findRoleArguments(from, 'tuple'), findRoleArguments(to, 'tuple')];
  if (!sources || sources.length !== targets?.length) return null;
  const conversions = sources.map((source, index) =>
    findConversion(binder, createOpaqueValue(source), targets[index], isExplicit),
  );
  if (conversions.includes(null)) return null;
  return (code) => {
    const effects: Expression[] = [];
    const tuple = createValue(from, captureValue(code, effects));
    return createSequence(
      effects,
      createTuple(
        binder,
        to as NamedType,
        conversions.map((convert, index) =>
          (convert as Conversion)(readTupleElement(tuple, index).code),
        ),
      ),
    );
  };
}

function canCastReference(binder: Binder, from: Type, to: Type): boolean {
  if (isSubtype(binder.compilation, to, from)) return true;
  if (from.kind === 'array' && to.kind === 'array') return false;
  const isOpenToInterfaces = (type: Type) =>
    type.kind === 'parameter' || (type.kind === 'named' && !type.definition.isSealed);
  return (
    (hasCategory(from, 'interface') && isOpenToInterfaces(to)) ||
    (hasCategory(to, 'interface') && isOpenToInterfaces(from))
  );
}

function findStandardConversion(
  binder: Binder,
  source: Value,
  to: Type,
  isExplicit: boolean,
): Conversion | null {
  const { generator, compilation } = binder;
  const from = source.type;
  if (isSameType(from, to) || containsError(from) || containsError(to))
    return from.kind === 'void' ? null : IDENTITY;
  if (from.kind === 'null') return isReferenceType(to) || hasRole(to, 'nullable') ? IDENTITY : null;

  const [fromNumeric, toNumeric] = [findNumericType(from), findNumericType(to)];
  if (fromNumeric && toNumeric) {
    const isZero = source.code.kind === 'constant' && source.code.value === 0;
    const acceptsConstant = hasCategory(to, 'enum')
      ? isZero
      : !hasRole(to, 'char') || binder.dialect.narrowsCompoundAssignment;
    if (
      isImplicitNumericConversion(from, to) ||
      (acceptsConstant && isFittingConstant(source, toNumeric))
    )
      return (code) => convertNumber(code, fromNumeric, toNumeric);
    if (isExplicit && fromNumeric === 'bigInteger' && !isFloatType(toNumeric))
      return (code) => callLibrary('narrowBigInteger', code, createConstant(toNumeric));
    return isExplicit ? createNumericConversion(binder, fromNumeric, toNumeric) : null;
  }

  const [fromValue, toValue] = [stripNullable(from), stripNullable(to)];
  if (isValueType(from) && isValueType(to) && (fromValue !== from || toValue !== to)) {
    const convert = findStandardConversion(
      binder,
      { ...source, type: fromValue },
      toValue,
      isExplicit,
    );
    if (!convert || fromValue === from) return convert;
    if (toValue !== to) return (code) => mapNonNull(code, convert);
    return isExplicit
      ? (code) =>
          convert(
            emitCall(
              binder,
              { ...listDeclaredMethods(from as NamedType, 'get Value')[0], typeArguments: [] },
              createValue(from, code),
              [],
            ),
          )
      : null;
  }

  if (isSubtype(compilation, fromValue, to) && !isHiddenSupertype(binder, from, to))
    return (code) =>
      widenValue(generator, code, binder.getConcreteType(from), binder.getConcreteType(to));
  if (isExplicit && canCastReference(binder, fromValue, toValue)) {
    return (code) =>
      copyValue(
        generator,
        rejectNonGenericCollection(
          binder,
          castValue(generator, code, binder.getConcreteType(from), binder.getConcreteType(to)),
          to,
        ),
        binder.getConcreteType(to),
      );
  }
  return findTupleConversion(binder, from, to, isExplicit);
}

function findUserConversion(
  binder: Binder,
  source: Value,
  to: Type,
  isExplicit: boolean,
): Conversion | null {
  const names = isExplicit ? ['operator implicit', 'operator explicit'] : ['operator implicit'];
  const owners = [stripNullable(source.type), stripNullable(to)].flatMap((type) =>
    type.kind === 'named' && !findNumericType(type) ? listClassChain(type) : [],
  );
  let best: { rank: number; convert: Conversion } | null = null;
  for (const reference of owners.flatMap((owner) =>
    names.flatMap((name) => listDeclaredMethods(owner, name)),
  )) {
    const [parameterType, resultType] = getConversionTypes(reference);
    const steps = [
      [source, parameterType],
      [createOpaqueValue(resultType), to],
    ] as const;
    const implicitSteps = steps.map(([value, type]) =>
      findStandardConversion(binder, value, type, false),
    );
    const [before, after] = steps.map(
      ([value, type], index) =>
        implicitSteps[index] ??
        (isExplicit ? findStandardConversion(binder, value, type, true) : null),
    );
    if (!before || !after) continue;
    const rank = steps.reduce(
      (sum, [value, type], index) =>
        sum + (isSameType(value.type, type) ? 0 : implicitSteps[index] ? 1 : 3),
      0,
    );
    if (!best || rank < best.rank)
      best = {
        rank,
        convert: (code) =>
          after(emitCall(binder, { ...reference, typeArguments: [] }, null, [before(code)])),
      };
  }
  if (best || !hasRole(source.type, 'nullable') || !hasRole(to, 'nullable'))
    return best?.convert ?? null;
  const lifted = findUserConversion(
    binder,
    createOpaqueValue(stripNullable(source.type)),
    stripNullable(to),
    isExplicit,
  );
  return lifted && ((code) => mapNonNull(code, lifted));
}

function getConversionTypes({ member, owner }: MemberReference<MethodSymbol>): Type[] {
  return [member.parameters[0]?.type ?? member.returnType, member.returnType].map((type) =>
    substituteType(type, getSubstitution(owner)),
  );
}

function findConversion(
  binder: Binder,
  source: Value,
  to: Type,
  isExplicit: boolean,
): Conversion | null {
  const { rules } = binder.dialect;
  if (rules) return rules.findConversion(binder, source, to, isExplicit);
  return (
    findStandardConversion(binder, source, to, isExplicit) ??
    findUserConversion(binder, source, to, isExplicit)
  );
}

export function canConvertType(binder: Binder, from: Type, to: Type): boolean {
  return findConversion(binder, createOpaqueValue(from), to, false) !== null;
}

export function canConvert(
  binder: Binder,
  original: Operand,
  to: Type,
  isExplicit = false,
): boolean {
  const operand = binder.resolveGroup(original);
  if (operand.kind === 'value' || operand.kind === 'property') {
    return (
      findConversion(
        binder,
        operand.kind === 'value' ? operand : createOpaqueValue(operand.type),
        to,
        isExplicit,
      ) !== null
    );
  }
  if (operand.kind !== 'targetTyped') return false;
  if (to.kind === 'error' || operand.canConvertTo(to)) return true;
  const naturalType = operand.getNaturalType?.();
  return !!naturalType && canConvert(binder, createOpaqueValue(naturalType), to, isExplicit);
}

export function describeOperand(binder: Binder, operand: Operand): string {
  const type = operand.kind === 'type' ? operand.type : findOperandType(operand);
  if (type) return binder.formatType(type);
  return operand.kind === 'targetTyped'
    ? operand.description
    : operand.kind === 'methods'
      ? operand.name.text
      : (operand as { name: string }).name;
}

export function convertToValue(binder: Binder, original: Operand, span: Span): Value {
  const operand = binder.resolveGroup(original);
  if (operand.kind === 'value') return operand;
  if (operand.kind === 'property') return readProperty(binder, operand, span);
  if (operand.kind === 'type' && operand.type.kind === 'error') return ERROR_VALUE;
  const type = findOperandType(operand);
  if (operand.kind === 'targetTyped' && type) return operand.convertTo(type);
  const needsType = original.kind === 'targetTyped';
  return binder.fail(span, needsType ? 'cannotInferType' : 'notAValue', {
    name: describeOperand(binder, operand),
  });
}

function convertOperand(
  binder: Binder,
  original: Operand,
  to: Type,
  span: Span,
  isExplicit: boolean,
): Value {
  const operand = binder.resolveGroup(original);
  const fail = (code: 'cannotConvert' | 'castRequired') =>
    binder.fail(span, code, { from: describeOperand(binder, operand), to: binder.formatType(to) });
  if (operand.kind === 'targetTyped') {
    if (to.kind === 'error' && !operand.lambda) return ERROR_VALUE;
    if (to.kind === 'error' || operand.canConvertTo(to)) return operand.convertTo(to);
    // Converting a lambda to the wrong delegate type reports what is wrong inside it.
    if (
      original.kind === 'targetTyped' &&
      operand.lambda &&
      binder.dialect.findFunctionalMethod(to)
    )
      return operand.convertTo(to);
    if (!operand.getNaturalType?.()) return fail('cannotConvert');
  }
  const source = convertToValue(binder, operand, span);
  const convert =
    findConversion(binder, source, to, false) ??
    (isExplicit ? findConversion(binder, source, to, true) : null);
  if (!convert)
    return fail(findConversion(binder, source, to, true) ? 'castRequired' : 'cannotConvert');
  const owned =
    source.storage === 'temporary'
      ? source.code
      : copyValue(binder.generator, source.code, binder.getConcreteType(source.type));
  return createValue(source.type.kind === 'error' ? source.type : to, convert(owned));
}

export function convertImplicitly(binder: Binder, operand: Operand, to: Type, span: Span): Value {
  return convertOperand(binder, operand, to, span, false);
}

export function convertExplicitly(binder: Binder, operand: Operand, to: Type, span: Span): Value {
  const numericType = findNumericType(to);
  const constant =
    operand.kind === 'value' && operand.code.kind === 'constant' ? operand.code.value : null;
  const isChecked =
    binder.dialect.checksConstantArithmetic && binder.overflowContext !== 'unchecked';
  if (
    isChecked &&
    numericType &&
    !isFloatType(numericType) &&
    numericType !== 'bigInteger' &&
    (typeof constant === 'number' || typeof constant === 'bigint')
  ) {
    if (!isInRange(typeof constant === 'number' ? Math.trunc(constant) : constant, numericType))
      return binder.fail(span, 'constantOverflow', { type: binder.formatType(to) });
  }
  return convertOperand(binder, operand, to, span, true);
}

/** Returns the one type of `operands` to which all of them convert, or null. */
export function findCommonType(binder: Binder, operands: readonly Operand[]): Type | null {
  if (binder.dialect.rules) return binder.dialect.rules.findCommonType(binder, operands);
  const candidates = [...new Set(operands.map(findOperandType))].filter(
    (type): type is Type => !!type && type.kind !== 'null',
  );
  const accepting = candidates.filter((candidate) =>
    operands.every((operand) => canConvert(binder, operand, candidate)),
  );
  return (
    accepting.find((candidate) =>
      accepting.every((other) => canConvertType(binder, other, candidate)),
    ) ??
    accepting[0] ??
    null
  );
}

import type { Binder } from '../../classModel/binding/Binder';
import { abandonArguments } from '../../classModel/binding/callArguments';
import { canConvertType, describeOperand } from '../../classModel/binding/conversions';
import type { Argument, Operand, TargetTyped } from '../../classModel/binding/operands';
import { isError } from '../../classModel/binding/operands';
import { findFunctionalSignature } from '../../classModel/binding/typeInference';
import type { MemberReference, MethodSymbol } from '../../classModel/symbols/members';
import type { Type, TypeParameter } from '../../classModel/symbols/types';
import {
  extendSubstitution,
  getAdditionalBounds,
  getSubstitution,
  hasRole,
  isPrimitive,
  substituteType,
} from '../../classModel/symbols/types';
import type { Identifier } from '../../classModel/syntaxTree';
import { hasConflictingBounds } from './conflictingBounds';
import { isMethodReferenceOperand } from './methodReferences';
import { completeType, isPolyExpression, UNKNOWN_TYPE } from './partialTypes';

/** A method that accepts the arguments of a call. */
export interface Overload extends MemberReference<MethodSymbol> {
  /** Whether the trailing arguments are the elements of the variadic parameter. */
  isExpanded: boolean;
  /** Those of the method, and with a diamond those of its class. */
  inferredParameters: readonly TypeParameter[];
}

const PHASES = [
  { allowsBoxing: false, isExpanded: false },
  { allowsBoxing: true, isExpanded: false },
  { allowsBoxing: true, isExpanded: true },
];

/** Returns the declared type of the parameter that takes the argument at `index`. */
export function getFormalType(
  { member: { parameters }, isExpanded }: Overload,
  index: number,
): Type {
  const { type } = parameters[Math.min(index, parameters.length - 1)];
  return isExpanded && index >= parameters.length - 1 && type.kind === 'array'
    ? type.element
    : type;
}

/** Like `getFormalType`, with each inferred parameter as the erasure of its bound. */
function getLooseType(binder: Binder, overload: Overload, index: number): Type {
  const { inferredParameters, owner } = overload;
  const bounds = inferredParameters.map(({ bounds: [bound] }) =>
    bound ? binder.getConcreteType(bound) : binder.getRole('object'),
  );
  return substituteType(
    getFormalType(overload, index),
    extendSubstitution(getSubstitution(owner), inferredParameters, bounds),
  );
}

function isAssignable(binder: Binder, from: Type, to: Type, allowsBoxing: boolean): boolean {
  return (
    (allowsBoxing || from.kind === 'error' || isPrimitive(from) === isPrimitive(to)) &&
    canConvertType(binder, from, to)
  );
}

function acceptsOperand(
  binder: Binder,
  operand: Operand,
  overload: Overload,
  index: number,
  allowsBoxing: boolean,
): boolean {
  const type = getLooseType(binder, overload, index);
  if (isPolyExpression(operand)) {
    const natural = operand.inferType(UNKNOWN_TYPE);
    return natural === UNKNOWN_TYPE
      ? !isPrimitive(type) || allowsBoxing
      : isAssignable(
          binder,
          binder.getConcreteType(completeType(binder, natural)),
          binder.getConcreteType(type),
          allowsBoxing,
        ) ||
          getAdditionalBounds(natural).some((bound) => isAssignable(binder, bound, type, false)) ||
          (allowsBoxing && operand.canConvertTo(type));
  }
  if (operand.kind !== 'targetTyped')
    return operand.kind === 'value' && isAssignable(binder, operand.type, type, allowsBoxing);
  if (!operand.lambda) return operand.canConvertTo(type);
  const parameterCount = findFunctionalSignature(binder, type)?.parameterTypes.length;
  if (parameterCount === undefined)
    return overload.inferredParameters.includes(getFormalType(overload, index) as TypeParameter);
  return isMethodReferenceOperand(operand)
    ? operand.acceptsArity(parameterCount)
    : operand.lambda.parameterCount === parameterCount;
}

function hasTypeArgumentConflict(
  binder: Binder,
  overload: Overload,
  operands: readonly Operand[],
  includesInferred: boolean,
): boolean {
  const { inferredParameters, member } = overload;
  if (inferredParameters.length === 0 || member.context.isLibrary) return false;
  const formalTypes = operands.map((_operand, index) => getFormalType(overload, index));
  return hasConflictingBounds(binder, inferredParameters, formalTypes, operands, includesInferred);
}

function isApplicable(
  binder: Binder,
  overload: Overload,
  operands: readonly Operand[],
  allowsBoxing: boolean,
): boolean {
  return (
    operands.every((operand, index) =>
      acceptsOperand(binder, operand, overload, index, allowsBoxing),
    ) && !hasTypeArgumentConflict(binder, overload, operands, false)
  );
}

/** Of two functional interfaces, the better one fits the lambda's body, and its kind of result. */
function rateFunctionalType(binder: Binder, operand: TargetTyped, type: Type): number {
  const signature = findFunctionalSignature(binder, type);
  if (!signature || !operand.canConvertTo(type)) return 0;
  if (signature.returnType.kind === 'void') return 1;
  const result = operand.lambda?.inferReturnType(signature.parameterTypes);
  return result && isPrimitive(result) === isPrimitive(signature.returnType) ? 3 : 2;
}

function isAsSpecific(
  binder: Binder,
  operands: readonly Operand[],
  first: Overload,
  second: Overload,
): boolean {
  const count = first.isExpanded
    ? Math.max(operands.length, first.member.parameters.length)
    : operands.length;
  return Array.from({ length: count }).every((_unused, index) => {
    const [own, other] = [first, second].map((overload) => getLooseType(binder, overload, index));
    const operand: Operand | undefined = operands[index];
    // An argument whose type nothing decides is an `Object`.
    if (operand && isPolyExpression(operand) && operand.inferType(UNKNOWN_TYPE) === UNKNOWN_TYPE)
      return hasRole(own, 'object') || !hasRole(other, 'object');
    if (isAssignable(binder, binder.getConcreteType(own), binder.getConcreteType(other), false))
      return true;
    return (
      operand?.kind === 'targetTyped' &&
      !!operand.lambda &&
      rateFunctionalType(binder, operand, own) > rateFunctionalType(binder, operand, other)
    );
  });
}

function listOverloads(
  methods: readonly MemberReference<MethodSymbol>[],
  argumentCount: number,
  isExpanded: boolean,
  classParameters: readonly TypeParameter[],
): Overload[] {
  return methods
    .filter(({ member: { parameters } }) =>
      isExpanded
        ? parameters[parameters.length - 1]?.isVariadic && argumentCount >= parameters.length - 1
        : argumentCount === parameters.length,
    )
    .map((method) => ({
      ...method,
      isExpanded,
      inferredParameters: [...classParameters, ...method.member.typeParameters],
    }));
}

/** Chooses in Java's three phases: by subtyping, then with boxing, then with variable arity. */
export function selectOverload(
  binder: Binder,
  methods: readonly MemberReference<MethodSymbol>[],
  operands: readonly Operand[],
  classParameters: readonly TypeParameter[] = [],
): Overload | 'ambiguous' | null {
  for (const { allowsBoxing, isExpanded } of PHASES) {
    const applicable = listOverloads(methods, operands.length, isExpanded, classParameters).filter(
      (overload) => isApplicable(binder, overload, operands, allowsBoxing),
    );
    if (applicable.length === 0) continue;
    const best = applicable.find((first) =>
      applicable.every(
        (second) => first === second || isAsSpecific(binder, operands, first, second),
      ),
    );
    return best ?? (operands.some(isError) ? applicable[0] : 'ambiguous');
  }
  return null;
}

export function selectOrReport(
  binder: Binder,
  name: Identifier,
  methods: readonly MemberReference<MethodSymbol>[],
  callArguments: readonly Argument[],
  classParameters: readonly TypeParameter[] = [],
): Overload | null {
  const operands = callArguments.map(({ operand }) => operand);
  const overload = selectOverload(binder, methods, operands, classParameters);
  if (overload && overload !== 'ambiguous') {
    const isUncertain =
      hasTypeArgumentConflict(binder, overload, operands, true) &&
      selectOverload(
        binder,
        methods.filter(({ member }) => member !== overload.member),
        operands,
        classParameters,
      ) !== null;
    if (isUncertain)
      binder.failUnsupported(name, `An overload of ${name.text} chosen by inferred type arguments`);
    return overload;
  }
  if (overload) binder.fail(name, 'ambiguousName', { name: name.text });
  else if (!operands.some(isError))
    binder.fail(name, 'noMatchingOverload', {
      name: name.text,
      types: operands.map((operand) => describeOperand(binder, operand)).join(', '),
    });
  abandonArguments(callArguments);
  return null;
}

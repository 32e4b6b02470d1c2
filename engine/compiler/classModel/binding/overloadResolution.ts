import type { MethodInstance } from '../generation/Generator';
import type { MemberReference, MethodSymbol } from '../symbols/members';
import { getRootMethod, listDeclaredMethods } from '../symbols/overrides';
import { derivesFrom, isSubtype } from '../symbols/typeRelations';
import type { Substitution, Type, TypeParameter } from '../symbols/types';
import {
  extendSubstitution,
  getSubstitution,
  hasRole,
  isNumeric,
  isReferenceType,
  isSameType,
  isValueType,
  stripNullable,
  substituteType,
} from '../symbols/types';
import { CONSTRUCTOR_NAME } from '../syntaxTree';
import type { Binder } from './Binder';
import { canConvert, canConvertType } from './conversions';
import type { Argument, Operand } from './operands';
import { findOperandType } from './operands';
import { findFunctionalSignature, TypeInference } from './typeInference';

/** A method with its arguments matched to its parameters. */
export interface Candidate extends MethodInstance {
  substitution: Substitution;
  /** Whether the trailing arguments are the elements of the variadic parameter. */
  isExpanded: boolean;
  /** By argument. */
  parameterIndexes: number[];
  targetTypes: Type[];
  /** The first argument that does not convert to its target type, or -1. */
  mismatchIndex: number;
}

export type Resolution =
  | { kind: 'resolved'; candidate: Candidate }
  | { kind: 'ambiguous' }
  /** `nearest` has the right number of arguments. */
  | { kind: 'failed'; nearest?: Candidate };

function hasDefaultConstructor(type: Type): boolean {
  if (isValueType(type)) return true;
  if (type.kind !== 'named') return type.kind === 'parameter' && type.constraints.has('new');
  return (
    !type.definition.isAbstract &&
    listDeclaredMethods(type, CONSTRUCTOR_NAME).some(
      ({ member }) =>
        member.parameters.every((parameter) => parameter.defaultValue) &&
        member.accessibility === 'public',
    )
  );
}

export function satisfiesConstraints(
  binder: Binder,
  { constraints, bounds }: TypeParameter,
  type: Type,
  substitution: Substitution,
): boolean {
  if (type.kind === 'error' || binder.context.isLibrary) return true;
  if (constraints.has('class') && !isReferenceType(type)) return false;
  if (constraints.has('struct') && (!isValueType(type) || hasRole(type, 'nullable'))) return false;
  if (constraints.has('new') && !hasDefaultConstructor(type)) return false;
  return bounds.every((bound) =>
    isSubtype(binder.compilation, type, substituteType(bound, substitution)),
  );
}

function matchParameters(
  { parameters }: MethodSymbol,
  callArguments: readonly Argument[],
  isExpanded: boolean,
): number[] | null {
  const variadicIndex = isExpanded ? parameters.length - 1 : -1;
  const indexes = callArguments.map(({ name }, position) =>
    name
      ? parameters.findIndex((parameter) => parameter.name.text === name)
      : isExpanded
        ? Math.min(position, variadicIndex)
        : position,
  );
  const isValid =
    indexes.every(
      (index, position) =>
        index >= 0 &&
        index < parameters.length &&
        (index === variadicIndex || indexes.indexOf(index) === position),
    ) &&
    parameters.every(
      (parameter, index) =>
        parameter.defaultValue || index === variadicIndex || indexes.includes(index),
    );
  return isValid ? indexes : null;
}

function acceptsArgument(
  binder: Binder,
  { operand, mode = 'value' }: Argument,
  parameterMode: string,
  type: Type,
): boolean {
  if (mode !== parameterMode) return false;
  const argumentType = findOperandType(operand);
  if (mode === 'value' || !argumentType) return canConvert(binder, operand, type);
  return isSameType(argumentType, type) || argumentType.kind === 'error' || type.kind === 'error';
}

function createCandidate(
  binder: Binder,
  reference: MemberReference<MethodSymbol>,
  callArguments: readonly Argument[],
  explicitTypes: readonly Type[],
  isExpanded: boolean,
): Candidate | null {
  const { typeParameters, parameters } = reference.member;
  const parameterIndexes = matchParameters(reference.member, callArguments, isExpanded);
  if (
    !parameterIndexes ||
    (explicitTypes.length > 0 && explicitTypes.length !== typeParameters.length)
  )
    return null;
  const declaredTypes = parameterIndexes.map((index) => {
    const { type } = parameters[index];
    return isExpanded && index === parameters.length - 1 && type.kind === 'array'
      ? type.element
      : type;
  });

  let typeArguments: readonly Type[] | null = explicitTypes;
  const ownerSubstitution = getSubstitution(reference.owner);
  if (typeParameters.length > explicitTypes.length) {
    const inference = new TypeInference(binder, typeParameters);
    callArguments.forEach(({ operand, mode }, position) =>
      inference.addArgument(
        operand,
        substituteType(declaredTypes[position], ownerSubstitution),
        mode && mode !== 'value' ? 'exact' : 'lower',
      ),
    );
    typeArguments = inference.solve();
    if (!typeArguments) return null;
  }
  const substitution = extendSubstitution(ownerSubstitution, typeParameters, typeArguments);
  if (
    !typeArguments.every((type, index) =>
      satisfiesConstraints(binder, typeParameters[index], type, substitution),
    )
  )
    return null;
  const targetTypes = declaredTypes.map((type) => substituteType(type, substitution));
  const mismatchIndex = callArguments.findIndex(
    (argument, position) =>
      !acceptsArgument(
        binder,
        argument,
        parameters[parameterIndexes[position]].mode,
        targetTypes[position],
      ),
  );
  return {
    member: reference.member,
    owner: reference.owner,
    typeArguments,
    substitution,
    isExpanded,
    parameterIndexes,
    targetTypes,
    mismatchIndex,
  };
}

function isSignedInteger(type: Type): boolean {
  return type.kind === 'named' && !!type.definition.role?.startsWith('int');
}

/** Positive if `first` is the better target for a value of type `source`, negative if `second` is. */
function compareTargetTypes(
  binder: Binder,
  source: Type | null,
  first: Type,
  second: Type,
): number {
  const exactness = source
    ? Number(isSameType(source, first)) - Number(isSameType(source, second))
    : 0;
  const specificity =
    exactness ||
    Number(canConvertType(binder, first, second)) - Number(canConvertType(binder, second, first));
  const [firstValue, secondValue] = [stripNullable(first), stripNullable(second)];
  return (
    specificity ||
    (isNumeric(firstValue) && isNumeric(secondValue)
      ? Number(isSignedInteger(firstValue)) - Number(isSignedInteger(secondValue))
      : 0)
  );
}

function compareConversions(binder: Binder, original: Operand, first: Type, second: Type): number {
  if (isSameType(first, second)) return 0;
  const operand = binder.resolveGroup(original);
  const lambda = operand.kind === 'targetTyped' ? operand.lambda : undefined;
  if (!lambda) return compareTargetTypes(binder, findOperandType(operand), first, second);
  const [firstSignature, secondSignature] = [first, second].map((type) =>
    findFunctionalSignature(binder, type),
  );
  if (!firstSignature || !secondSignature)
    return Number(!!firstSignature) - Number(!!secondSignature);
  const [firstResult, secondResult] = [firstSignature.returnType, secondSignature.returnType];
  if (firstResult.kind === 'void' || secondResult.kind === 'void')
    return Number(secondResult.kind === 'void') - Number(firstResult.kind === 'void');
  return compareTargetTypes(
    binder,
    lambda.inferReturnType(firstSignature.parameterTypes),
    firstResult,
    secondResult,
  );
}

/** Lower is better. These decide between candidates whose conversions are equally good. */
function listTieBreakers({ member, isExpanded, parameterIndexes }: Candidate): number[] {
  const declaredTypes = parameterIndexes.map((index) => member.parameters[index].type);
  return [
    Math.sign(member.typeParameters.length),
    Number(isExpanded),
    isExpanded ? -member.parameters.length : member.parameters.length,
    declaredTypes.filter((type) => type.kind === 'parameter').length,
    -declaredTypes.reduce((sum, type) => sum + type.size, 0),
  ];
}

function isBetter(
  binder: Binder,
  callArguments: readonly Argument[],
  first: Candidate,
  second: Candidate,
): boolean {
  const comparisons = callArguments.map(({ operand }, index) =>
    compareConversions(binder, operand, first.targetTypes[index], second.targetTypes[index]),
  );
  if (comparisons.some((comparison) => comparison !== 0))
    return comparisons.every((comparison) => comparison >= 0);
  const rivalRanks = listTieBreakers(second);
  return (
    (listTieBreakers(first)
      .map((rank, index) => rank - rivalRanks[index])
      .find((difference) => difference !== 0) ?? 0) < 0
  );
}

function isDeclaredBelow(derived: Candidate, base: Candidate): boolean {
  const [derivedOwner, baseOwner] = [derived, base].map(
    ({ member }) => getRootMethod(member).owner,
  );
  return (
    derivedOwner !== baseOwner &&
    !derived.member.name.startsWith('operator ') &&
    derivesFrom(derivedOwner, baseOwner)
  );
}

export function resolveOverload(
  binder: Binder,
  methods: readonly MemberReference<MethodSymbol>[],
  callArguments: readonly Argument[],
  explicitTypes: readonly Type[] = [],
): Resolution {
  const candidates = methods.flatMap((reference) => {
    const normal = createCandidate(binder, reference, callArguments, explicitTypes, false);
    const canExpand =
      normal?.mismatchIndex !== -1 &&
      reference.member.parameters.some((parameter) => parameter.isVariadic);
    return (
      (canExpand ? createCandidate(binder, reference, callArguments, explicitTypes, true) : null) ??
      normal ??
      []
    );
  });
  const applicable = candidates.filter((candidate) => candidate.mismatchIndex < 0);
  if (applicable.length === 0)
    return {
      kind: 'failed',
      nearest: candidates.sort((first, second) => second.mismatchIndex - first.mismatchIndex)[0],
    };
  const contenders = binder.dialect.prefersDerivedOverloads
    ? applicable.filter((base) => !applicable.some((derived) => isDeclaredBelow(derived, base)))
    : applicable;
  const best = contenders.find((first) =>
    contenders.every(
      (second) => first === second || isBetter(binder, callArguments, first, second),
    ),
  );
  if (best) return { kind: 'resolved', candidate: best };
  // An argument with an error converts to everything, and the error is the one to report.
  const hasFaultyArgument = callArguments.some(({ operand }, index) => {
    const signature = findFunctionalSignature(binder, contenders[0].targetTypes[index]);
    const type =
      operand.kind === 'targetTyped' && operand.lambda && signature
        ? operand.lambda.inferReturnType(signature.parameterTypes)
        : findOperandType(operand);
    return type?.kind === 'error';
  });
  return hasFaultyArgument ? { kind: 'resolved', candidate: contenders[0] } : { kind: 'ambiguous' };
}

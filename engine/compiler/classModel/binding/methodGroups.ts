import {
  callLibrary,
  createExpressionFunction,
  createTemporary,
  requireNonNull,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import type { MethodSymbol } from '../symbols/members';
import { isSubtype } from '../symbols/typeRelations';
import type { NamedType, Type } from '../symbols/types';
import {
  ERROR_TYPE,
  getSubstitution,
  isReferenceType,
  isSameType,
  substituteType,
} from '../symbols/types';
import type { Binder } from './Binder';
import { bindDefaultValue } from './callArguments';
import { resolveGroupCall } from './calls';
import { emitCall, getConcreteInstance } from './emitCall';
import { constructDelegateType } from './lambdas';
import type { MethodGroup, TargetTyped, Value } from './operands';
import { createValue, ERROR_VALUE } from './operands';
import type { Candidate } from './overloadResolution';
import { findFunctionalSignature } from './typeInference';

function isCompatible(binder: Binder, from: Type, to: Type): boolean {
  return (
    isSameType(from, to) ||
    from.kind === 'error' ||
    (isReferenceType(from) && isSubtype(binder.compilation, from, to))
  );
}

function resolveForParameters(
  binder: Binder,
  group: MethodGroup,
  parameterTypes: readonly Type[],
  delegateType?: Type,
): Candidate | null {
  const modes =
    delegateType &&
    binder.dialect.findFunctionalMethod(delegateType)?.member.parameters.map(({ mode }) => mode);
  const givenArguments = parameterTypes.map((type, index) => ({
    operand: createValue(type, createTemporary()),
    span: group.name,
    mode: modes?.[index],
  }));
  // The prelude has optional parameters where the real library has overloads.
  const fitsArity = ({ parameters, context }: MethodSymbol, count: number) =>
    parameters.length === count || (context.isLibrary && !!parameters[count]?.defaultValue);
  const { resolution, callArguments } = resolveGroupCall(
    binder,
    {
      ...group,
      methods: group.methods.filter(({ member }) => fitsArity(member, parameterTypes.length)),
    },
    givenArguments,
  );
  if (
    resolution.kind !== 'resolved' ||
    resolution.candidate.isExpanded ||
    !fitsArity(resolution.candidate.member, callArguments.length)
  )
    return null;
  return resolution.candidate;
}

function getReturnType({ member, substitution }: Candidate): Type {
  return substituteType(member.returnType, substitution);
}

function resolveForDelegate(binder: Binder, group: MethodGroup, type: Type): Candidate | null {
  const signature = findFunctionalSignature(binder, type);
  const candidate =
    signature && resolveForParameters(binder, group, signature.parameterTypes, type);
  return candidate && isCompatible(binder, getReturnType(candidate), signature.returnType)
    ? candidate
    : null;
}

export function getMethodGroupShape(
  binder: Binder,
  group: MethodGroup,
): Pick<TargetTyped, 'lambda' | 'getNaturalType'> {
  return {
    lambda: {
      parameterCount: null,
      explicitParameterTypes: null,
      inferReturnType(parameterTypes) {
        const candidate = parameterTypes.includes(ERROR_TYPE)
          ? null
          : resolveForParameters(binder, group, parameterTypes);
        return candidate && getReturnType(candidate);
      },
    },
    getNaturalType() {
      if (group.methods.length !== 1 || group.methods[0].member.typeParameters.length > 0)
        return null;
      const [{ member, owner }] = group.methods;
      const substitute = (type: Type) => substituteType(type, getSubstitution(owner));
      return constructDelegateType(
        binder,
        member.parameters.map(({ type }) => substitute(type)),
        substitute(member.returnType),
      );
    },
  };
}

export function canConvertMethodGroup(binder: Binder, group: MethodGroup, type: Type): boolean {
  return resolveForDelegate(binder, group, type) !== null;
}

/** Two delegates of one method share a function, so that `-=` can find what `+=` added. */
function emitClosure(
  binder: Binder,
  group: MethodGroup,
  candidate: Candidate,
  parameterTypes: readonly Type[],
): Expression {
  const { generator } = binder;
  const instance = getConcreteInstance(binder, candidate);
  if (group.localFunction) return group.localFunction.getClosure(instance.typeArguments);
  const isExtension = candidate.targetTypes.length > parameterTypes.length;
  const receiver =
    group.receiver && (isExtension || !candidate.member.isStatic) ? group.receiver : null;
  const inputTypes = receiver ? [receiver.type, ...parameterTypes] : parameterTypes;
  const createAdapter = () =>
    createExpressionFunction(inputTypes.length, (...parameters) => {
      const inputs = parameters.map((code, index) => createValue(inputTypes[index], code));
      const self = receiver && !isExtension ? { ...receiver, ...inputs.shift() } : null;
      const values = inputs.map(
        (input, index) => binder.convert(input, candidate.targetTypes[index], group.name).code,
      );
      const defaults = candidate.member.parameters
        .slice(values.length)
        .map((parameter) =>
          bindDefaultValue(binder, candidate.member, parameter, candidate.substitution),
        );
      return emitCall(binder, candidate, self, [...values, ...defaults]);
    });
  const signatureKey = [
    instance.owner,
    ...instance.typeArguments,
    ...inputTypes
      .slice(receiver && isReferenceType(receiver.type) && receiver.type.kind !== 'array' ? 1 : 0)
      .map((type) => binder.getConcreteType(type)),
  ];
  const adapter: Expression = {
    kind: 'functionValue',
    target: receiver?.isBase
      ? createAdapter()
      : generator.getAdapter(candidate.member, signatureKey, createAdapter),
  };
  if (!receiver) return adapter;
  const target = binder.convert(receiver, receiver.type, group.name).code;
  return callLibrary('bindMethod', adapter, isExtension ? target : requireNonNull(target));
}

export function convertMethodGroup(binder: Binder, group: MethodGroup, type: Type): Value {
  const signature = findFunctionalSignature(binder, type);
  const candidate = resolveForDelegate(binder, group, type);
  if (!signature || !candidate) return ERROR_VALUE;
  return createValue(
    type,
    binder.dialect.createFunctionalValue(
      binder,
      type as NamedType,
      emitClosure(binder, group, candidate, signature.parameterTypes),
    ),
  );
}

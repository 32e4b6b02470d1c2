import { createArrayLiteral } from '../../classModel/binding/arrays';
import type { Binder } from '../../classModel/binding/Binder';
import { canConvertType } from '../../classModel/binding/conversions';
import type { Argument, Value } from '../../classModel/binding/operands';
import { mentionsType } from '../../classModel/binding/typeInference';
import type { Substitution, Type } from '../../classModel/symbols/types';
import {
  createTypeParameter,
  extendSubstitution,
  getSubstitution,
  substituteType,
} from '../../classModel/symbols/types';
import type { Span } from '../../diagnostics/SourceFile';
import type { Expression } from '../../ir/nodes';
import { checkThrownTypes } from './exceptions';
import { Inference } from './Inference';
import type { Overload } from './overloads';
import { getFormalType } from './overloads';
import type { PolyExpression } from './partialTypes';
import { completeType, UNKNOWN_TYPE } from './partialTypes';

/** A call whose overload is chosen. */
export interface Invocation {
  overload: Overload;
  callArguments: readonly Argument[];
  explicitTypes: readonly Type[];
  /** As declared. */
  resultType: Type;
  /** Takes one value per parameter. */
  emit(values: Expression[], resultType: Type): Value;
  span: Span;
}

function emitInvocation(binder: Binder, invocation: Invocation, substitution: Substitution): Value {
  const { overload, callArguments, resultType, span } = invocation;
  const { parameters } = overload.member;
  const getTarget = (index: number) => substituteType(getFormalType(overload, index), substitution);
  const fixedCount = parameters.length - Number(overload.isExpanded);
  const values = callArguments
    .slice(0, fixedCount)
    .map(
      ({ operand, span: argumentSpan }, index) =>
        binder.convert(operand, getTarget(index), argumentSpan).code,
    );
  if (overload.isExpanded)
    values.push(
      createArrayLiteral(binder, getTarget(fixedCount), callArguments.slice(fixedCount)).code,
    );
  checkThrownTypes(binder, overload.member, span);
  return invocation.emit(values, substituteType(resultType, substitution));
}

/** Emits the call, or defers it while its type arguments depend on where its result is used. */
export function bindInvocation(binder: Binder, invocation: Invocation): Value | PolyExpression {
  const { overload, callArguments, explicitTypes, span } = invocation;
  const { inferredParameters: parameters } = overload;
  const ownerSubstitution = getSubstitution(overload.owner);
  if (explicitTypes.length === parameters.length)
    return emitInvocation(
      binder,
      invocation,
      extendSubstitution(ownerSubstitution, parameters, explicitTypes),
    );

  // A recursive call mentions the caller's own type parameters, so fresh ones are inferred.
  const variables = parameters.map(({ name }) => createTypeParameter(name, null));
  const renaming = extendSubstitution(ownerSubstitution, parameters, variables);
  variables.forEach((variable, index) =>
    variable.bounds.push(
      ...parameters[index].bounds.map((bound) => substituteType(bound, renaming)),
    ),
  );
  const resultType = substituteType(invocation.resultType, renaming);
  const inputs = callArguments.map(({ operand }, index) => ({
    operand,
    formalType: substituteType(getFormalType(overload, index), renaming),
  }));
  const solutions = new Map<Type, Substitution>();

  function solve(expected: Type): Substitution {
    const solution =
      solutions.get(expected) ??
      new Inference(binder, variables).solve(inputs, resultType, expected);
    solutions.set(expected, solution);
    return solution;
  }

  function completeSolution(expected: Type): Substitution {
    const typeArguments = variables.map((variable) => {
      const type = solve(expected).get(variable) as Type;
      return type === UNKNOWN_TYPE && variable.bounds.length > 0
        ? binder.getConcreteType(variable.bounds[0])
        : completeType(binder, type);
    });
    return extendSubstitution(ownerSubstitution, parameters, typeArguments);
  }

  if (!variables.some((variable) => mentionsType(resultType, variable)))
    return emitInvocation(binder, invocation, completeSolution(UNKNOWN_TYPE));
  const getType = (expected: Type) =>
    substituteType(invocation.resultType, completeSolution(expected));
  return {
    kind: 'targetTyped',
    description: overload.member.name,
    inferType: (expected) => substituteType(resultType, solve(expected)),
    getNaturalType: () => getType(UNKNOWN_TYPE),
    canConvertTo: (type) => canConvertType(binder, getType(type), type),
    convertTo: (type) =>
      binder.convert(emitInvocation(binder, invocation, completeSolution(type)), type, span),
  };
}

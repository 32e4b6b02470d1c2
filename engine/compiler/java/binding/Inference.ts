import type { Binder } from '../../classModel/binding/Binder';
import type { Operand, TargetTyped } from '../../classModel/binding/operands';
import { findOperandType } from '../../classModel/binding/operands';
import { findFunctionalSignature, mentionsType } from '../../classModel/binding/typeInference';
import type { Substitution, Type, TypeParameter } from '../../classModel/symbols/types';
import { hasRole, substituteType } from '../../classModel/symbols/types';
import { findCommonSupertype, satisfiesAllBounds } from './conversions';
import {
  completeType,
  forgetObjectArguments,
  isKnown,
  isPolyExpression,
  matchTypes,
  refineType,
  UNKNOWN_TYPE,
} from './partialTypes';

/** What is known about one type parameter, the strongest evidence first. */
interface Bounds {
  /** From the type arguments of an argument. */
  exact: Type[];
  /** From the type arguments of the expected result. */
  expected: Type[];
  lower: Type[];
  /** From the parameters of an exact method reference, or from the expected result as a whole. */
  upper: Type[];
}

export interface InferenceArgument {
  operand: Operand;
  formalType: Type;
}

/**
 * Infers the type arguments of one call. It only chooses types: whether the arguments convert to
 * the result is checked when the call is emitted.
 */
export class Inference {
  private readonly bounds = new Map<TypeParameter, Bounds>();

  constructor(
    private readonly binder: Binder,
    private readonly parameters: readonly TypeParameter[],
  ) {
    for (const parameter of parameters)
      this.bounds.set(parameter, { exact: [], expected: [], lower: [], upper: [] });
  }

  /** Returns the type arguments, which can have unknown parts. */
  solve(
    callArguments: readonly InferenceArgument[],
    resultType: Type,
    expected: Type,
  ): Substitution {
    const { binder } = this;
    matchTypes(binder, resultType, expected, (parameter, type, isArgument) => {
      if (!hasRole(type, 'object'))
        this.bounds.get(parameter)?.[isArgument ? 'expected' : 'upper'].push(type);
    });
    const pending = callArguments.filter((argument) => !this.addStandaloneArgument(argument));
    while (pending.length > 0) {
      const ranks = pending.map((argument) => this.getRank(argument));
      this.addPendingArgument(pending.splice(ranks.indexOf(Math.min(...ranks)), 1)[0]);
    }
    this.applyDeclaredBounds();
    return this.getSolution();
  }

  private addArgumentType(formalType: Type, actual: Type): void {
    matchTypes(this.binder, formalType, actual, (parameter, type, isArgument) =>
      this.bounds.get(parameter)?.[isArgument ? 'exact' : 'lower'].push(type),
    );
  }

  /** Returns false if the argument's type depends on the others. */
  private addStandaloneArgument({ operand, formalType }: InferenceArgument): boolean {
    if (!formalType.isOpen) return true;
    if (operand.kind === 'value') this.addArgumentType(formalType, operand.type);
    if (operand.kind !== 'targetTyped') return true;
    const signature = operand.lambda && findFunctionalSignature(this.binder, formalType);
    signature?.parameterTypes.forEach((pattern, index) =>
      matchTypes(
        this.binder,
        pattern,
        operand.lambda?.explicitParameterTypes?.[index] ?? UNKNOWN_TYPE,
        (parameter, type) => this.bounds.get(parameter)?.upper.unshift(type),
      ),
    );
    return false;
  }

  private listLambdaInputs({ operand, formalType }: InferenceArgument): Type[] | null {
    const signature =
      operand.kind === 'targetTyped' &&
      operand.lambda &&
      findFunctionalSignature(this.binder, formalType);
    if (!signature) return null;
    const solution = this.getSolution();
    return signature.parameterTypes.map((type) => substituteType(type, solution));
  }

  /** An argument that needs nothing from the others comes first, and a lambda with unknown inputs last. */
  private getRank(argument: InferenceArgument): number {
    const { operand } = argument;
    if (isPolyExpression(operand)) return isKnown(operand.inferType(UNKNOWN_TYPE)) ? 0 : 2;
    const inputs = this.listLambdaInputs(argument);
    return !inputs ? 0 : inputs.every(isKnown) ? 1 : 3;
  }

  private addPendingArgument(argument: InferenceArgument): void {
    const { binder } = this;
    const { operand, formalType } = argument;
    const inputs = this.listLambdaInputs(argument);
    const signature = findFunctionalSignature(binder, formalType);
    if (isPolyExpression(operand))
      this.addArgumentType(
        formalType,
        operand.inferType(substituteType(formalType, this.getSolution())),
      );
    else if (!inputs || !signature)
      this.addArgumentType(formalType, findOperandType(operand) ?? UNKNOWN_TYPE);
    else if (this.parameters.some((parameter) => mentionsType(signature.returnType, parameter))) {
      const result = (operand as TargetTyped).lambda?.inferReturnType(
        inputs.map((type) => completeType(binder, type)),
      );
      this.addArgumentType(
        signature.returnType,
        result ? forgetObjectArguments(result) : UNKNOWN_TYPE,
      );
    }
    this.applyDeclaredBounds();
  }

  /** `C extends Collection<T>` relates the arguments of `C` and `T`. */
  private applyDeclaredBounds(): void {
    for (const [parameter, { exact }] of this.bounds) {
      const type = this.resolveParameter(parameter);
      for (const bound of type === UNKNOWN_TYPE ? [] : parameter.bounds) {
        if (!isKnown(type))
          exact.unshift(refineType(this.binder, type, substituteType(bound, this.getSolution())));
        matchTypes(
          this.binder,
          bound,
          type,
          (other, found) => other !== parameter && this.bounds.get(other)?.upper.push(found),
        );
      }
    }
  }

  private resolveParameter(parameter: TypeParameter): Type {
    const { binder } = this;
    const { exact, expected, lower, upper } = this.bounds.get(parameter) as Bounds;
    const isBelow = (type: Type, other: Type) =>
      satisfiesAllBounds(binder, completeType(binder, type), completeType(binder, other));
    const fits = (candidate: Type) =>
      lower.every((type) => isBelow(type, candidate)) &&
      exact.every((type) => isBelow(type, candidate) || isBelow(candidate, type));
    const evidence = [...exact, ...lower];
    const chosen =
      [...exact, ...expected, ...lower].find(fits) ??
      (evidence.length > 0
        ? findCommonSupertype(
            binder,
            evidence.map((type) => completeType(binder, type)),
          )
        : UNKNOWN_TYPE);
    return [...evidence, ...expected, ...upper].reduce(
      (type, other) => refineType(binder, type, other),
      chosen,
    );
  }

  private getSolution(): Substitution {
    return new Map(
      this.parameters.map((parameter) => [parameter, this.resolveParameter(parameter)]),
    );
  }
}

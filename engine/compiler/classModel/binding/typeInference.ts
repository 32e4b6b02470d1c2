import { findSupertype } from '../symbols/typeRelations';
import type { Substitution, Type, TypeParameter } from '../symbols/types';
import {
  findRoleArguments,
  getSubstitution,
  hasRole,
  isReferenceType,
  stripNullable,
  substituteType,
} from '../symbols/types';
import type { Binder } from './Binder';
import { canConvertType } from './conversions';
import type { LambdaShape, Operand } from './operands';
import { findOperandType } from './operands';

type BoundKind = 'exact' | 'lower' | 'upper';

export interface FunctionalSignature {
  parameterTypes: Type[];
  returnType: Type;
}

/** The signature that a lambda must have to become a `type`. */
export function findFunctionalSignature(binder: Binder, type: Type): FunctionalSignature | null {
  const method = binder.dialect.findFunctionalMethod(type);
  if (!method) return null;
  const substitution = getSubstitution(method.owner);
  return {
    parameterTypes: method.member.parameters.map((parameter) =>
      substituteType(parameter.type, substitution),
    ),
    returnType: substituteType(method.member.returnType, substitution),
  };
}

export function mentionsType(type: Type, parameter: TypeParameter): boolean {
  if (!type.isOpen || type === parameter) return type === parameter;
  return type.kind === 'array'
    ? mentionsType(type.element, parameter)
    : type.kind === 'named' &&
        type.typeArguments.some((argument) => mentionsType(argument, parameter));
}

/** Infers the type arguments of one call from its arguments. */
export class TypeInference {
  private readonly bounds = new Map<TypeParameter, Record<BoundKind, Type[]>>();
  private readonly fixedTypes = new Map<TypeParameter, Type>();
  private readonly pendingLambdas: { shape: LambdaShape; signature: FunctionalSignature }[] = [];

  constructor(
    private readonly binder: Binder,
    private readonly parameters: readonly TypeParameter[],
  ) {
    for (const parameter of parameters)
      this.bounds.set(parameter, { exact: [], lower: [], upper: [] });
  }

  addArgument(original: Operand, parameterType: Type, kind: BoundKind): void {
    if (!parameterType.isOpen) return;
    const operand = this.binder.resolveGroup(original);
    const targetTyped = operand.kind === 'targetTyped' ? operand : null;
    const signature = targetTyped?.lambda && findFunctionalSignature(this.binder, parameterType);
    const elementTypes = findRoleArguments(parameterType, 'tuple');
    if (targetTyped?.lambda && signature) {
      targetTyped.lambda.explicitParameterTypes
        ?.slice(0, signature.parameterTypes.length)
        .forEach((type, index) => this.addBound(type, signature.parameterTypes[index], 'exact'));
      this.pendingLambdas.push({ shape: targetTyped.lambda, signature });
    } else if (elementTypes && targetTyped?.elements?.length === elementTypes.length) {
      targetTyped.elements.forEach((element, index) =>
        this.addArgument(element, elementTypes[index], kind),
      );
    } else {
      const type = findOperandType(operand);
      if (type && type.kind !== 'null') this.addBound(type, parameterType, kind);
    }
  }

  /** Returns null if some type argument cannot be inferred. */
  solve(): Type[] | null {
    for (let index = this.findReadyLambda(); index >= 0; index = this.findReadyLambda()) {
      const [{ shape, signature }] = this.pendingLambdas.splice(index, 1);
      if (!this.listInputs(signature).every((parameter) => this.fixParameter(parameter)))
        return null;
      if (shape.parameterCount !== null && shape.parameterCount !== signature.parameterTypes.length)
        return null;
      if (!signature.returnType.isOpen) continue;
      const returnType = shape.inferReturnType(
        signature.parameterTypes.map((type) =>
          substituteType(type, this.fixedTypes as Substitution),
        ),
      );
      if (returnType && returnType.kind !== 'void')
        this.addBound(returnType, signature.returnType, 'lower');
    }
    return this.parameters.every((parameter) => this.fixParameter(parameter))
      ? this.parameters.map((parameter) => this.fixedTypes.get(parameter) as Type)
      : null;
  }

  private listInputs({ parameterTypes }: FunctionalSignature): TypeParameter[] {
    return this.parameters.filter((parameter) =>
      parameterTypes.some((type) => mentionsType(type, parameter)),
    );
  }

  private findReadyLambda(): number {
    return this.pendingLambdas.findIndex(({ signature }) =>
      this.listInputs(signature).every((parameter) => this.listCandidates(parameter).length > 0),
    );
  }

  private listCandidates(parameter: TypeParameter): Type[] {
    return Object.values(this.bounds.get(parameter) ?? {}).flat();
  }

  private fixParameter(parameter: TypeParameter): boolean {
    if (this.fixedTypes.has(parameter)) return true;
    const { binder } = this;
    const { exact, lower, upper } = this.bounds.get(parameter) as Record<BoundKind, Type[]>;
    const fits = (candidate: Type) =>
      lower.every((bound) => canConvertType(binder, bound, candidate)) &&
      upper.every((bound) => canConvertType(binder, candidate, bound));
    const type = exact[0] ?? this.listCandidates(parameter).find(fits);
    if (type) this.fixedTypes.set(parameter, type);
    return !!type;
  }

  private addBound(source: Type, target: Type, kind: BoundKind): void {
    if (!target.isOpen) return;
    if (source.kind === 'error') {
      for (const [parameter, bounds] of this.bounds)
        if (mentionsType(target, parameter)) bounds.exact.push(source);
    } else if (target.kind === 'parameter') {
      this.bounds.get(target)?.[kind].push(source);
    } else if (target.kind === 'array') {
      if (source.kind === 'array')
        this.addBound(
          source.element,
          target.element,
          isReferenceType(source.element) ? kind : 'exact',
        );
    } else if (hasRole(target, 'nullable')) {
      this.addBound(stripNullable(source), stripNullable(target), kind);
    } else if (target.kind === 'named') {
      const match = findSupertype(this.binder.compilation, source, target.definition);
      match?.typeArguments.forEach((argument, index) => {
        const { variance } = target.definition.typeParameters[index];
        const isVariant = kind !== 'exact' && variance !== null && isReferenceType(argument);
        this.addBound(
          argument,
          target.typeArguments[index],
          !isVariant ? 'exact' : (variance === 'out') === (kind === 'lower') ? 'lower' : 'upper',
        );
      });
    }
  }
}

import { isSubtype } from '../symbols/typeRelations';
import { createLocal } from '../../ir/builders';
import type { IrFunction } from '../../ir/nodes';
import { canComplete } from '../../ir/controlFlow';
import type { NamedType, Type } from '../symbols/types';
import {
  ComplexityLimitExceeded,
  constructType,
  ERROR_TYPE,
  getTypeListKey,
  isReferenceType,
  isSameType,
  VOID_TYPE,
} from '../symbols/types';
import type { ExpressionOf } from '../syntaxTree';
import type { Binder } from './Binder';
import { isStatementExpression } from './expressionStatements';
import { canConvert, findCommonType } from './conversions';
import { bindFunctionBody, declareParameters } from './functionBodies';
import type { Operand, TargetTyped, Value } from './operands';
import { createValue, ERROR_VALUE } from './operands';
import { findFunctionalSignature } from './typeInference';

/** Each level of nesting binds the lambdas inside it again, so one body's total is limited. */
const MAX_LAMBDA_BINDINGS = 20_000;

/** What binding a lambda's body with certain parameter types showed. */
interface Trial {
  results: Operand[];
  hasErrors: boolean;
  canComplete: boolean;
}

/** Returns the `Func` or `Action` with this signature, if the language has one. */
export function constructDelegateType(
  binder: Binder,
  parameterTypes: readonly Type[],
  returnType: Type,
): Type | null {
  const typeArguments =
    returnType.kind === 'void' ? parameterTypes : [...parameterTypes, returnType];
  const definition = binder.compilation.findRoleDefinition(
    returnType.kind === 'void' ? 'action' : 'function',
    typeArguments.length,
  );
  return definition ? constructType(definition, typeArguments) : null;
}

export function bindLambda(binder: Binder, syntax: ExpressionOf<'lambda'>): TargetTyped {
  const { scope, environment } = binder;
  const { parameters, body } = syntax;
  const explicitTypes = parameters?.every(({ type }) => type)
    ? parameters.map(({ type }) => (type ? binder.resolveType(type) : ERROR_TYPE))
    : null;
  const trials = new Map<string, Trial>();

  function bindWith(nested: Binder, parameterTypes: readonly Type[]): IrFunction {
    if (++environment.work.lambdaCount > MAX_LAMBDA_BINDINGS) throw new ComplexityLimitExceeded();
    const declared = parameters?.map(({ name, mode = 'value' }, index) => ({
      name,
      mode,
      type: explicitTypes?.[index] ?? parameterTypes[index] ?? ERROR_TYPE,
    }));
    return {
      parameters: declared ? declareParameters(nested, declared) : parameterTypes.map(createLocal),
      body: bindFunctionBody(nested, body, syntax),
    };
  }

  function getTrial(parameterTypes: readonly Type[]): Trial {
    const key = getTypeListKey(parameterTypes);
    let trial = trials.get(key);
    if (!trial) {
      const speculation = { errorCount: 0 };
      const nested = binder.createNested(
        null,
        { generator: environment.dryGenerator, speculation },
        scope,
      );
      const statements = bindWith(nested, parameterTypes).body;
      trial = {
        results: nested.state.returnedOperands,
        hasErrors: speculation.errorCount > 0,
        canComplete: canComplete(statements),
      };
      trials.set(key, trial);
    }
    return trial;
  }

  function inferReturnType(parameterTypes: readonly Type[]): Type | null {
    const { results, hasErrors } = getTrial(parameterTypes);
    if (hasErrors) return ERROR_TYPE;
    const isVoid = results.every(
      (result) => result.kind === 'value' && result.type.kind === 'void',
    );
    return isVoid ? VOID_TYPE : findCommonType(binder, results);
  }

  /** With erased generics, `expected` may be the bound of a wildcard. */
  function acceptsExplicitType(declared: Type, expected: Type): boolean {
    const canWiden =
      binder.dialect.hasErasedGenerics && isReferenceType(expected) && isReferenceType(declared);
    return canWiden
      ? isSubtype(binder.compilation, expected, declared) ||
          isSubtype(binder.compilation, declared, expected)
      : isSameType(declared, expected);
  }

  function acceptsParameters(type: Type, parameterTypes: readonly Type[]): boolean {
    const modes = binder.dialect
      .findFunctionalMethod(type)
      ?.member.parameters.map(({ mode }) => mode);
    return (
      !parameters ||
      (parameters.length === parameterTypes.length &&
        parameters.every(
          ({ mode = 'value' }, index) =>
            mode === modes?.[index] &&
            (!explicitTypes || acceptsExplicitType(explicitTypes[index], parameterTypes[index])),
        ))
    );
  }

  function canConvertTo(type: Type): boolean {
    const signature = findFunctionalSignature(binder, type);
    if (!signature || !acceptsParameters(type, signature.parameterTypes)) return false;
    const isVoid = signature.returnType.kind === 'void';
    if (isVoid && !Array.isArray(body)) return isStatementExpression(body);
    const trial = getTrial(signature.parameterTypes);
    if (isVoid) return trial.results.length === 0;
    return (
      trial.hasErrors ||
      (!trial.canComplete &&
        trial.results.every((result) => canConvert(binder, result, signature.returnType)))
    );
  }

  function convertTo(type: Type): Value {
    const signature = findFunctionalSignature(binder, type);
    if (!signature) {
      bindWith(binder.createNested(null, {}, scope), []);
      return ERROR_VALUE;
    }
    if (!acceptsParameters(type, signature.parameterTypes))
      return binder.fail(syntax, 'cannotConvert', { from: 'lambda', to: binder.formatType(type) });
    // The result of a speculative binding is discarded, and its trial has counted the errors.
    if (environment.speculation && trials.has(getTypeListKey(signature.parameterTypes))) {
      if (getTrial(signature.parameterTypes).hasErrors) environment.speculation.errorCount++;
      return createValue(type, { kind: 'closure', target: { parameters: [], body: [] } });
    }
    const target = bindWith(
      binder.createNested(signature.returnType, {}, scope),
      signature.parameterTypes,
    );
    return createValue(
      type,
      binder.dialect.createFunctionalValue(binder, type as NamedType, { kind: 'closure', target }),
    );
  }

  return {
    kind: 'targetTyped',
    description: 'lambda',
    canConvertTo,
    convertTo,
    lambda: {
      parameterCount: parameters?.length ?? null,
      explicitParameterTypes: explicitTypes,
      inferReturnType,
    },
    getNaturalType() {
      const returnType = explicitTypes && inferReturnType(explicitTypes);
      return returnType && constructDelegateType(binder, explicitTypes, returnType);
    },
  };
}

import type { Binder } from '../../classModel/binding/Binder';
import type { ExpressionSyntax } from '../../classModel/syntaxTree';
import { callLibrary, createConstant, createIf, evaluate, readVariable } from '../../ir/builders';
import type { Statement } from '../../ir/nodes';
import { createLogical, createNot } from '../../ir/operations';
import { findSupertypeInitializationFlag } from './staticInitialization';

/**
 * Assertions are disabled, as they are by default on the JVM. It still evaluates those of a class
 * that awaits the static initializer of a supertype (JLS 14.10).
 */
export function bindAssertion(binder: Binder, conditionSyntax: ExpressionSyntax): Statement[] {
  const condition = binder.bindCondition(conditionSyntax);
  const flag = findSupertypeInitializationFlag(binder.enclosingType);
  if (!flag) return [];
  const failure = callLibrary(
    'throwFault',
    createConstant('unsupported'),
    createConstant('an assert that fails during the static initializer of a superclass'),
  );
  return [
    createIf(createLogical('&&', readVariable(flag), createNot(condition)), [evaluate(failure)]),
  ];
}

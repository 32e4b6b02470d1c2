import type { Expression } from '../../ir/nodes';
import { VOID_TYPE } from '../symbols/types';
import type { ExpressionSyntax } from '../syntaxTree';
import type { Binder } from './Binder';
import { isError } from './operands';

const STATEMENT_KINDS = new Set<ExpressionSyntax['kind']>([
  'call',
  'helperCall',
  'assignment',
  'increment',
  'new',
  'throw',
  'custom',
]);

export function isStatementExpression(syntax: ExpressionSyntax): boolean {
  return syntax.kind === 'conditionalAccess'
    ? isStatementExpression(syntax.whenNotNull)
    : STATEMENT_KINDS.has(syntax.kind);
}

/** Binds an expression whose value is not used. */
export function bindEffect(binder: Binder, syntax: ExpressionSyntax): Expression {
  const operand = binder.bindOperand(
    syntax.kind === 'increment' ? { ...syntax, isPrefix: true } : syntax,
  );
  if (!isStatementExpression(syntax) && !isError(operand))
    return binder.fail(syntax, 'invalidStatement').code;
  return (
    syntax.kind === 'throw'
      ? binder.convert(operand, VOID_TYPE, syntax)
      : binder.toValue(operand, syntax)
  ).code;
}

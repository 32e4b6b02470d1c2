import type { Binder } from '../../classModel/binding/Binder';
import type { Value } from '../../classModel/binding/operands';
import { hasRole } from '../../classModel/symbols/types';
import type { ExpressionOf, ExpressionSyntax } from '../../classModel/syntaxTree';
import { callLibrary, createSequence, FALSE, TRUE } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { createComparison } from '../../ir/operations';
import { MAX_NESTING_DEPTH } from '../../syntax/TokenCursor';
import { getFileIndex, hasConstantForm } from '../syntax/javaNodes';

// A String, Integer or Long is a JavaScript primitive, which has no identity. `==` on two of them is
// decided from where they were created, and is refused where that is unknown.

/** A `shared` object is interned or cached by its value. A `fresh` one is distinct from all others. */
interface Origin {
  kind: 'shared' | 'fresh';
  syntax: ExpressionSyntax;
}

function findOrigin(binder: Binder, syntax: ExpressionSyntax, depth = 0): Origin | null {
  const isInterned =
    syntax.kind === 'call' &&
    syntax.callee.kind === 'member' &&
    syntax.callee.name.text === 'intern';
  if (isInterned || hasConstantForm(syntax, false)) return { kind: 'shared', syntax };
  if (syntax.kind === 'new') return { kind: 'fresh', syntax };
  const { initializers, assignedNames } = getFileIndex(binder.context.file);
  const local =
    syntax.kind === 'name' &&
    !assignedNames.has(syntax.name.text) &&
    binder.scope.find(syntax.name.text);
  const initializer = local && initializers.get(local.name);
  return initializer && depth < MAX_NESTING_DEPTH
    ? findOrigin(binder, initializer, depth + 1)
    : null;
}

/** Tests whether two references are one object. */
export function compareIdentity(
  binder: Binder,
  syntax: ExpressionOf<'binary'>,
  left: Value,
  right: Value,
): Expression {
  const areEqual = createComparison('==', left.code, right.code);
  const isString = hasRole(left.type, 'string') && hasRole(right.type, 'string');
  const isNumber =
    left.type === right.type &&
    (hasRole(left.type, 'boxedInt32') || hasRole(left.type, 'boxedInt64'));
  if (binder.context.isLibrary || areEqual.kind === 'constant' || !(isString || isNumber))
    return areEqual;
  const [first, second] = [syntax.left, syntax.right].map((operand) => findOrigin(binder, operand));
  if (!first || !second)
    return isString
      ? binder.fail(syntax, 'stringIdentity').code
      : callLibrary('areJavaBoxesIdentical', left.code, right.code, FALSE);
  if (first.syntax === second.syntax) return areEqual;
  if (first.kind === 'fresh' || second.kind === 'fresh') return createSequence([areEqual], FALSE);
  return isString ? areEqual : callLibrary('areJavaBoxesIdentical', left.code, right.code, TRUE);
}

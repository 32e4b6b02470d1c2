import { Binder } from '../../classModel/binding/Binder';
import type { Value } from '../../classModel/binding/operands';
import { isSubtype } from '../../classModel/symbols/typeRelations';
import { hasRole, isPrimitive } from '../../classModel/symbols/types';
import type { ExpressionOf, ExpressionSyntax } from '../../classModel/syntaxTree';
import { callLibrary, createSequence, FALSE, TRUE } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { createComparison } from '../../ir/operations';
import { MAX_NESTING_DEPTH } from '../../syntax/TokenCursor';
import { getFileIndex, hasConstantForm } from '../syntax/javaNodes';
import { findField } from './names';

// A String, Integer or Long is a JavaScript primitive, which has no identity. `==` on two of them is
// decided from where they were created, and has no result where that is unknown and they are equal.

/** A `shared` object is interned or cached by its value. A `fresh` one is distinct from all others. */
interface Origin {
  kind: 'shared' | 'fresh';
  syntax: ExpressionSyntax;
}

/** Returns the initializer of a local variable or a static field that nothing assigns. */
function findOnlyValue(binder: Binder, syntax: ExpressionSyntax): ExpressionSyntax | null {
  if (syntax.kind !== 'name') return null;
  const { text } = syntax.name;
  const { initializers, assignedNames } = getFileIndex(binder.context.file);
  const local = binder.scope.find(text);
  if (local) return (!assignedNames.has(text) && initializers.get(local.name)) || null;
  const field = findField(binder, binder.enclosingType.selfType, text)?.member;
  const isAssigned = binder.compilation.userTrees.some(({ file }) =>
    getFileIndex(file).assignedNames.has(text),
  );
  // The names in another initializer would have to be resolved in the scope of the field.
  const isSelfContained =
    field?.initializer &&
    (field.initializer.kind === 'new' || hasConstantForm(field.initializer, false));
  return field?.isStatic && !isAssigned && isSelfContained ? field.initializer : null;
}

/** Binds `syntax` again, without reporting or generating anything. */
function inspectValue(binder: Binder, syntax: ExpressionSyntax): Value {
  const changes = { generator: binder.environment.dryGenerator, speculation: { errorCount: 0 } };
  const nested = new Binder({ ...binder.environment, ...changes }, binder.state, binder.scope);
  return nested.bindValue(syntax);
}

function findOrigin(binder: Binder, syntax: ExpressionSyntax, depth = 0): Origin | null {
  const isInterned =
    syntax.kind === 'call' &&
    syntax.callee.kind === 'member' &&
    syntax.callee.name.text === 'intern';
  const value = depth < MAX_NESTING_DEPTH && findOnlyValue(binder, syntax);
  if (value) return findOrigin(binder, value, depth + 1);
  if (isInterned) return { kind: 'shared', syntax };
  // `intern()` makes its receiver the shared object, unless a literal already is.
  const isCopyOfLiteral = syntax.kind === 'new' && syntax.arguments[0]?.value.kind === 'literal';
  const canBeInterned = !isCopyOfLiteral && getFileIndex(binder.context.file).callsIntern;
  const created: Origin | null = canBeInterned ? null : { kind: 'fresh', syntax };
  if (syntax.kind === 'new') return created;
  const isSum = syntax.kind === 'binary' && syntax.operator === '+';
  if (!isSum && !hasConstantForm(syntax, true)) return null;
  const { type, code } = inspectValue(binder, syntax);
  if (code.kind === 'constant' || isPrimitive(type)) return { kind: 'shared', syntax };
  return isSum ? created : null;
}

/** Tests whether two references are one object. */
export function compareIdentity(
  binder: Binder,
  syntax: ExpressionOf<'binary'>,
  left: Value,
  right: Value,
): Expression {
  const areEqual = createComparison('==', left.code, right.code);
  const lacksIdentity = ({ type }: Value) =>
    type.kind !== 'null' &&
    (['string', 'boxedInt32', 'boxedInt64', 'boxedBoolean'] as const).some((role) =>
      isSubtype(binder.compilation, binder.getRole(role), binder.getConcreteType(type)),
    );
  if (binder.context.isLibrary || areEqual.kind === 'constant') return areEqual;
  if (!lacksIdentity(left) || !lacksIdentity(right)) return areEqual;
  const isShortcut = getFileIndex(binder.context.file).equalityShortcuts.has(syntax);
  const [first, second] = [syntax.left, syntax.right].map((operand) => findOrigin(binder, operand));
  if (!first || !second) {
    if (isShortcut) return areEqual;
    // A script is refused at once, since a game should not stop when two strings turn out equal.
    const areStrings = hasRole(left.type, 'string') && hasRole(right.type, 'string');
    return areStrings && binder.compilation.input.target === 'game'
      ? binder.fail(syntax, 'stringIdentity').code
      : callLibrary('areJavaObjectsIdentical', left.code, right.code, FALSE);
  }
  if (first.syntax === second.syntax) return areEqual;
  if (first.kind === 'fresh' || second.kind === 'fresh') return createSequence([areEqual], FALSE);
  return callLibrary('areJavaObjectsIdentical', left.code, right.code, TRUE);
}

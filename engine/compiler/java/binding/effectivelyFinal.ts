import type { Binder } from '../../classModel/binding/Binder';
import type { LocalSymbol } from '../../classModel/binding/operands';
import type { Identifier } from '../../classModel/syntaxTree';
import { getFileIndex } from '../syntax/javaNodes';

// A variable that a lambda or a local class uses may not change. Either fact can be found first.

const reassignedVariables = new WeakSet<LocalSymbol>();
const firstCaptures = new WeakMap<LocalSymbol, Identifier>();

export function recordCapture(binder: Binder, local: LocalSymbol, use: Identifier): void {
  if (reassignedVariables.has(local))
    binder.fail(use, 'capturedVariableChanges', { name: use.text });
  else if (!firstCaptures.has(local)) firstCaptures.set(local, use);
}

/** A variable that is declared without a value is taken to be assigned once. */
export function recordAssignment(binder: Binder, name: Identifier): void {
  const local = binder.scope.find(name.text);
  if (!local) return;
  const isDeclaredEmpty = getFileIndex(binder.context.file).initializers.get(local.name) === null;
  if (isDeclaredEmpty && local.declaringFunction === binder.state) return;
  reassignedVariables.add(local);
  const capture = firstCaptures.get(local);
  if (capture) binder.fail(capture, 'capturedVariableChanges', { name: name.text });
}

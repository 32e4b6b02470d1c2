import type { Binder } from '../../classModel/binding/Binder';
import type { Operand } from '../../classModel/binding/operands';
import { createTargetTyped, createValue } from '../../classModel/binding/operands';
import type { Compilation } from '../../classModel/Compilation';
import { TypeResolver } from '../../classModel/declarations/TypeResolver';
import { containsOffset } from '../../classModel/service/bindAtPosition';
import type { MethodSymbol } from '../../classModel/symbols/members';
import { isSubtype } from '../../classModel/symbols/typeRelations';
import type { Type } from '../../classModel/symbols/types';
import type { ExpressionSyntax, StatementSyntax } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import {
  createAssignment,
  createLocal,
  declareVariable,
  evaluate,
  NULL,
  readVariable,
  requireNonNull,
} from '../../ir/builders';
import type { Statement } from '../../ir/nodes';
import type { JavaMethod } from '../syntax/javaNodes';
import { getFileIndex } from '../syntax/javaNodes';
import { getLanguageType } from './boxing';

function listThrownTypes(compilation: Compilation, { syntax, context }: MethodSymbol): Type[] {
  return ((syntax as JavaMethod).thrownTypes ?? []).map((type) =>
    new TypeResolver(compilation, context).resolveType(type),
  );
}

/**
 * Java evaluates a stored value before the index is checked, and arguments before the receiver is.
 * Only a program that catches exceptions can go on after such a check, so only it pays for the order.
 */
export function observesCheckOrder({ compilation, context }: Binder): boolean {
  return (
    !context.isLibrary &&
    compilation.userTrees.some(({ file }) => getFileIndex(file).hasCatchClause)
  );
}

/** Reports a checked exception that is neither caught nor declared. */
function checkHandled(binder: Binder, type: Type, span: Span): void {
  const {
    compilation,
    context,
    environment: { method, speculation },
  } = binder;
  const isCoveredBy = (handled: Type) => isSubtype(compilation, type, handled);
  if (!method || speculation || context.isLibrary || type.kind !== 'named') return;
  if (['RuntimeException', 'Error'].some((name) => isCoveredBy(getLanguageType(compilation, name))))
    return;
  const isCaught = getFileIndex(context.file).handlers.some(
    (handler) =>
      containsOffset(handler, span.start) &&
      (handler.types?.some((syntax) => isCoveredBy(binder.resolveType(syntax))) ?? true),
  );
  if (!isCaught && !listThrownTypes(compilation, method).some(isCoveredBy))
    binder.fail(span, 'unhandledException', { type: binder.formatType(type) });
}

export function checkThrownTypes(binder: Binder, method: MethodSymbol, span: Span): void {
  for (const type of listThrownTypes(binder.compilation, method)) checkHandled(binder, type, span);
}

/** A variable is not checked, because rethrowing one has the types that its `try` block can throw. */
export function bindThrowStatement(binder: Binder, operand: ExpressionSyntax): Operand {
  const exception = binder.bindValue(operand);
  const { code } = binder.convert(exception, binder.getRole('exception'), operand);
  if (operand.kind !== 'name') checkHandled(binder, exception.type, operand);
  return createTargetTyped('throw', (type) =>
    createValue(type, { kind: 'throw', operand: requireNonNull(code) }),
  );
}

/** Binds `body`, and closes the resource after it. A failure to close is suppressed by one in `body`. */
export function bindResource(
  binder: Binder,
  syntax: ExpressionSyntax,
  body: StatementSyntax,
): Statement[] {
  const [resource, failure, caught] = [createLocal(), createLocal(), createLocal()];
  const closeable = binder.convert(
    binder.bindOperand(syntax),
    binder.getRole('disposable'),
    syntax,
  );
  const close = binder.callHelper(
    'closeResource',
    [],
    [
      { ...closeable, code: readVariable(resource) },
      createValue(binder.getRole('exception'), readVariable(failure)),
    ],
    syntax,
  );
  const rethrow = evaluate({
    kind: 'throw',
    operand: createAssignment(readVariable(failure), readVariable(caught)),
  });
  return [
    declareVariable(resource, closeable.code),
    declareVariable(failure, NULL),
    {
      kind: 'try',
      body: binder.bindBlock(body),
      handler: { variable: caught, body: [rethrow] },
      finalizer: [evaluate(close.code)],
    },
  ];
}

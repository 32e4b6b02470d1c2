import type { Span } from '../../diagnostics/SourceFile';
import { canComplete, findUnassignedOutputs, findUnassignedReads } from '../../ir/controlFlow';
import { callClosure, createLocal, dereference, readVariable } from '../../ir/builders';
import type { IrFunction, Statement, Variable } from '../../ir/nodes';
import type { MethodSymbol, ParameterSymbol } from '../symbols/members';
import type { Type } from '../symbols/types';
import type { FunctionBody } from '../syntaxTree';
import type { Binder } from './Binder';
import { createValue } from './operands';
import { createObject } from './objectCreation';

export function declareParameters(
  binder: Binder,
  parameters: readonly Pick<ParameterSymbol, 'name' | 'type' | 'mode'>[],
): Variable[] {
  return parameters.map(({ name, type, mode }) => {
    const variable = createLocal();
    binder.declareValue(
      name,
      createValue(
        type,
        mode === 'value' ? readVariable(variable) : dereference(readVariable(variable)),
        'variable',
      ),
    );
    return variable;
  });
}

/** Binds a body whose parameters are declared, and checks its control flow. */
export function bindFunctionBody(binder: Binder, body: FunctionBody, nameSpan: Span): Statement[] {
  const { returnType, yieldType, unassignedReads, unassignedVariables } = binder.state;
  const hasResult = returnType?.kind !== 'void' && !yieldType;
  const errorCount = binder.compilation.diagnostics.count;
  const statements = binder.bindStatements(
    Array.isArray(body)
      ? body
      : [
          hasResult && body.kind !== 'throw'
            ? { kind: 'return', value: body, start: body.start, end: body.end }
            : { kind: 'expression', expression: body, start: body.start, end: body.end },
        ],
  );
  if (binder.compilation.diagnostics.count > errorCount || binder.environment.speculation)
    return statements;
  if (
    hasResult &&
    returnType &&
    returnType.kind !== 'error' &&
    !binder.context.isLibrary &&
    canComplete(statements)
  )
    binder.fail(nameSpan, 'missingReturn');
  for (const read of unassignedReads.size > 0 && !binder.state.hasGoto
    ? findUnassignedReads(statements, unassignedVariables)
    : []) {
    const name = unassignedReads.get(read);
    if (name) binder.fail(name, 'unassignedVariable', { name: name.text });
  }
  return statements;
}

function checkOutputs(
  binder: Binder,
  method: MethodSymbol,
  variables: Variable[],
  statements: Statement[],
): void {
  const outputs = variables.filter((_variable, index) => method.parameters[index].mode === 'out');
  if (outputs.length === 0 || binder.context.isLibrary || binder.state.hasGoto) return;
  for (const { exit, reference } of findUnassignedOutputs(statements, outputs)) {
    const span =
      exit?.location && 'line' in exit.location
        ? binder.context.file.getLineSpan(exit.location.line)
        : method.head.name;
    binder.fail(span, 'unassignedVariable', {
      name: method.parameters[variables.indexOf(reference)].name.text,
    });
  }
}

function getYieldType(binder: Binder, { returnType, syntax }: MethodSymbol): Type {
  const elementType =
    (returnType.kind === 'named' && returnType.typeArguments[0]) || binder.getRole('object');
  const iteratorType = binder.compilation.constructRole('iterator', [elementType]);
  return binder.convert(
    createValue(iteratorType, readVariable(createLocal())),
    returnType,
    syntax.name,
  ).type.kind === 'error'
    ? returnType
    : elementType;
}

/** Fills `target` with a method or a local function. `target` may already have a receiver. */
export function bindMethodInto(binder: Binder, method: MethodSymbol, target: IrFunction): void {
  const { body, name, isIterator } = method.syntax;
  const parameters = declareParameters(binder, method.parameters);
  target.parameters.push(...parameters);
  const yieldType = isIterator ? getYieldType(binder, method) : null;
  binder.state.yieldType = yieldType;
  const statements = body
    ? bindFunctionBody(
        binder,
        body,
        binder.dialect.rules?.getMissingReturnSpan(method.syntax) ?? name,
      )
    : [];
  if (body && binder.compilation.diagnostics.count === 0)
    checkOutputs(binder, method, parameters, statements);
  if (!yieldType) {
    target.body = target.body.concat(statements);
    return;
  }
  // Each enumeration passes the arguments anew, so it has its own copy of the parameters.
  const start = callClosure(
    { kind: 'closure', target: { parameters, body: statements, isGenerator: true } },
    ...parameters.map(readVariable),
  );
  const factory = createValue(
    binder.compilation.constructRole('function', [binder.getRole('object')]),
    { kind: 'closure', target: { parameters: [], body: [{ kind: 'return', value: start }] } },
  );
  const iterator = createObject(
    binder,
    binder.compilation.constructRole('iterator', [yieldType]),
    [{ operand: factory, span: name }],
    name,
  );
  target.body.push({ kind: 'return', value: iterator.code });
}

import type { Binder, FunctionState } from '../classModel/binding/Binder';
import { canConvert, findCommonType } from '../classModel/binding/conversions';
import { bindFunctionBody } from '../classModel/binding/functionBodies';
import type { Operand, Value } from '../classModel/binding/operands';
import { createValue, ERROR_VALUE, isError } from '../classModel/binding/operands';
import { captureOperand } from '../classModel/binding/operators';
import { TOP_LEVEL_METHOD_NAME } from '../classModel/generation/generateProgram';
import type { Type } from '../classModel/symbols/types';
import { constructType, hasRole, VOID_TYPE } from '../classModel/symbols/types';
import type { ExpressionSyntax, FunctionBody, MethodSyntax } from '../classModel/syntaxTree';
import type { Span } from '../diagnostics/SourceFile';
import { createSequence, NULL } from '../ir/builders';
import type { Expression } from '../ir/nodes';
import { createNamedType } from './syntax/parseType';

// An async function is an ordinary one whose result comes from a helper of prelude/tasks.ts. That
// helper runs the body as a generator, which yields each task that it awaits.

const asyncStates = new WeakSet<FunctionState>();

/** Returns `Task` for `void`, and otherwise `Task<resultType>`. */
function getTaskType(binder: Binder, resultType: Type): Type {
  const typeArguments = resultType.kind === 'void' ? [] : [resultType];
  return constructType(
    binder.compilation
      .findDefinitions('System.Threading.Tasks.Task')
      .filter((definition) => definition.typeParameters.length === typeArguments.length)[0],
    typeArguments,
  );
}

/** The inverse of `getTaskType`. Returns null for a type that is no task. */
function findResultType(binder: Binder, type: Type): Type | null {
  const isTask =
    type.kind === 'named' &&
    binder.compilation.findDefinitions('System.Threading.Tasks.Task').includes(type.definition);
  return isTask ? (type.typeArguments[0] ?? VOID_TYPE) : null;
}

function createAsyncBinder(binder: Binder, resultType: Type | null): Binder {
  const nested = binder.createNested(resultType);
  asyncStates.add(nested.state);
  return nested;
}

function startBody(binder: Binder, body: FunctionBody, span: Span, returnType: Type): Value {
  const resultType = returnType.kind === 'void' ? VOID_TYPE : findResultType(binder, returnType);
  if (!resultType)
    return returnType.kind === 'error'
      ? ERROR_VALUE
      : binder.failUnsupported(span, `async ${binder.formatType(returnType)}`);
  const statements = bindFunctionBody(createAsyncBinder(binder, resultType), body, span);
  const start = createValue(
    binder.compilation.constructRole('function', [binder.getRole('object')]),
    { kind: 'closure', target: { parameters: [], body: statements, isGenerator: true } },
  );
  if (resultType.kind !== 'void')
    return binder.callHelper('StartAsyncWithResult', [resultType], [start], span);
  const helperName = returnType.kind === 'void' ? 'StartAsyncVoid' : 'StartAsync';
  return binder.callHelper(helperName, [], [start], span);
}

/** Stands for the result of a lambda while its return type is inferred. */
function inferBody(binder: Binder, body: FunctionBody, span: Span): Operand {
  const nested = createAsyncBinder(binder, null);
  bindFunctionBody(nested, body, span);
  const results = nested.state.returnedOperands.filter(
    (result) => result.kind !== 'value' || result.type.kind !== 'void',
  );
  const resultType = results.length === 0 ? VOID_TYPE : findCommonType(binder, results);
  return {
    kind: 'targetTyped',
    description: 'async',
    getNaturalType: () => resultType && getTaskType(binder, resultType),
    convertTo: (type) => createValue(type, NULL),
    canConvertTo(type) {
      const target = findResultType(binder, type);
      if (target?.kind === 'void') return results.length === 0 || !Array.isArray(body);
      return (
        !!target &&
        results.length > 0 &&
        results.every((result) => canConvert(binder, result, target))
      );
    },
  };
}

function createCustomSyntax(
  keyword: string,
  { start, end }: Span,
  bind: (binder: Binder) => Operand,
): ExpressionSyntax {
  return {
    kind: 'custom',
    start,
    end,
    bind: (binder) =>
      binder.compilation.input.target === 'game'
        ? binder.failUnsupported({ start, end }, keyword)
        : bind(binder),
  };
}

/** Returns the expression body that replaces `body` in an async method or lambda. */
export function createAsyncBody(body: FunctionBody, span: Span): ExpressionSyntax {
  return createCustomSyntax('async', span, (binder) => {
    const { returnType } = binder.state;
    return returnType ? startBody(binder, body, span, returnType) : inferBody(binder, body, span);
  });
}

/** Like `createAsyncBody`, for an entry point that returns `void` or `int` once its task is complete. */
function createAsyncMainBody(body: FunctionBody, span: Span): ExpressionSyntax {
  return createCustomSyntax('async', span, (binder) => {
    const { returnType } = binder.state;
    const resultType = returnType && hasRole(returnType, 'int32') ? returnType : VOID_TYPE;
    const task = startBody(binder, body, span, getTaskType(binder, resultType));
    return binder.callHelper('GetTaskResult', [], [task], span);
  });
}

/** Returns an ordinary method in place of an async one. `Main` no longer returns its task. */
export function lowerAsyncMethod(method: MethodSyntax): MethodSyntax {
  const { body, modifiers, name, returnType } = method;
  if (!body || !modifiers.has('async')) return method;
  const isMain = name.text === 'Main' || name.text === TOP_LEVEL_METHOD_NAME;
  if (!isMain || !modifiers.has('static') || returnType?.kind !== 'name')
    return { ...method, body: createAsyncBody(body, name) };
  const resultType = returnType.name.text === 'Task' ? returnType.typeArguments[0] : returnType;
  return {
    ...method,
    returnType: resultType ?? createNamedType('void', returnType),
    body: createAsyncMainBody(body, name),
  };
}

export function createAwait(operand: ExpressionSyntax, span: Span): ExpressionSyntax {
  return createCustomSyntax('await', span, (binder) => {
    if (!asyncStates.has(binder.state))
      return binder.fail(span, 'misplacedKeyword', { keyword: 'await' });
    const effects: Expression[] = [];
    const task = captureOperand(binder.bindValue(operand), effects);
    if (isError(task)) return task;
    if (!findResultType(binder, task.type))
      return binder.failUnsupported(span, `await ${binder.formatType(task.type)}`);
    const result = binder.callHelper('GetTaskResult', [], [task], span);
    effects.push({ kind: 'yield', operand: task.code });
    return { ...result, code: createSequence(effects, result.code) };
  });
}

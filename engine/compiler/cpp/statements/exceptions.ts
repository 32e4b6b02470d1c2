import {
  callLibrary,
  createAssignment,
  createConstant,
  createExpressionFunction,
  createIf,
  createLocal,
  declareVariable,
  dereference,
  evaluate,
  NULL,
  readField,
  readVariable,
} from '../../ir/builders';
import type { Expression, IrProgram, Member, Statement, Variable } from '../../ir/nodes';
import { createComparison, createConditional } from '../../ir/operations';
import { completeClass } from '../declarations/classes';
import { createHelperFunction } from '../declarations/functionBodies';
import { resolveType } from '../declarations/resolveType';
import { callPreludeFunction } from '../expressions/bindExpression';
import { convert } from '../expressions/conversions';
import { resolveFunctionOperand } from '../expressions/functionValues';
import { findDestructorValue } from '../expressions/lifetimes';
import type { Context } from '../model/Compilation';
import { enterScope, failUnsupported, isLibraryCode } from '../model/Compilation';
import { getStandardScope } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createLvalue, createValue } from '../model/operands';
import type { TypeSymbol } from '../model/symbols';
import { createValueSymbol } from '../model/symbols';
import type { Type } from '../model/types';
import {
  createPointerType,
  decayType,
  NATIVE,
  removeReference,
  VOID,
  setConst,
} from '../model/types';
import type { StatementNode, StatementOf } from '../syntax/syntaxTree';
import {
  createNameExpression,
  createHiddenVariable,
  hasNoexceptSpecifier,
} from '../syntax/syntaxTree';
import { bindBlock } from './bindStatement';
import { isPublicBase } from '../model/inheritance';
import { recordTypeComparison } from '../model/noexceptTypes';

// library/exceptions.ts describes the record that is thrown.

const TYPE_KEY: Member = { externalName: 'typeKey' };
/** The exception that the innermost running handler has caught. */
export const CURRENT_EXCEPTION: Variable = { storage: 'global' };

/** Lists the types whose handlers catch an exception of `type`. */
function listHandlerTypes(context: Context, type: Type): Type[] {
  if (type.kind === 'class') {
    const { symbol } = type;
    // A thrown pointer can point to a class that is only declared.
    if (symbol.node ?? symbol.instanceOf) completeClass(context, symbol);
    return [symbol, ...symbol.ancestors.keys()]
      .filter((base) => isPublicBase(symbol, base))
      .map((base) => setConst(base.type, type.isConst));
  }
  if (type.kind !== 'pointer') return [type];
  const { target } = type;
  return (target.kind === 'class' ? listHandlerTypes(context, target) : [target])
    .flatMap((pointee) => [pointee, setConst(pointee, true)])
    .map(createPointerType);
}

export function bindThrow(context: Context, thrown: Operand | null): Operand {
  if (!thrown)
    return createValue(VOID, {
      kind: 'throw',
      operand: callLibrary('prepareRethrow', readVariable(CURRENT_EXCEPTION)),
    });
  const operand = resolveFunctionOperand(context, thrown);
  const type = decayType(operand.type);
  const exception = callLibrary(
    'createException',
    convert(context, operand, type),
    createConstant(type.key),
    {
      kind: 'arrayLiteral',
      storage: 'any',
      elements: listHandlerTypes(context, type).map(({ key }) => createConstant(key)),
    },
    findDestructorValue(context, type) ?? NULL,
  );
  return createValue(VOID, { kind: 'throw', operand: exception });
}

/** A null `type` matches every exception, but not a fault such as a null dereference. */
function matchException(exception: Expression, type: Type | null): Expression {
  return type
    ? callLibrary('matchesHandler', exception, createConstant(type.key))
    : createComparison('!=', readField(exception, TYPE_KEY), createConstant('fault'));
}

/**
 * Stops the program when an exception leaves a destructor or a `noexcept` function. Without a `try`
 * block, every exception does that anyway. Call it after all functions are bound.
 */
export function guardNonThrowingFunctions({ compilation }: Context): void {
  if (!compilation.hasTryBlock) return;
  for (const { name, node, membership, ir } of compilation.nonThrowingFunctions) {
    const message =
      name === '~'
        ? `An exception left the destructor '~${membership?.owner.name}'`
        : `An exception left the noexcept function '${node.token.text}'`;
    const variable = createLocal();
    const fault = callLibrary(
      'convertExceptionToFault',
      readVariable(variable),
      createConstant(message),
    );
    const handler = { variable, body: [evaluate({ kind: 'throw', operand: fault })] };
    ir.body = [{ kind: 'try', body: ir.body, handler }];
  }
}

export function bindTry(context: Context, node: StatementOf<'try'>): Statement {
  if (!isLibraryCode(context)) context.compilation.hasTryBlock = true;
  const [variable, outerException] = [createLocal(), createLocal()];
  const exception = readVariable(variable);
  const current = readVariable(CURRENT_EXCEPTION);
  const body = bindBlock(context, [node.body]);
  const branches = node.handlers.map(({ parameter, body: handlerBody }) => {
    const type = parameter && decayType(removeReference(resolveType(context, parameter.type)));
    if (type?.kind === 'pointer' && type.target.kind === 'void')
      failUnsupported(context, 'catch (void*)');
    if (parameter && hasNoexceptSpecifier(parameter.type))
      failUnsupported(context, 'catch (T (*)() noexcept)');
    if (type) recordTypeComparison(context, type.key);
    const inner = enterScope(
      context,
      type ? [['(exception)', createValueSymbol(createLvalue(type, dereference(exception)))]] : [],
    );
    const token = parameter?.name ?? node.token;
    const declarations: StatementNode[] = parameter
      ? [
          {
            kind: 'declarations',
            token,
            declarations: [
              createHiddenVariable(
                token,
                token.text,
                parameter.type,
                createNameExpression(token, '(exception)'),
              ),
            ],
          },
        ]
      : [];
    const finalizer = [
      evaluate(createAssignment(current, readVariable(outerException))),
      evaluate(callLibrary('releaseException', exception)),
    ];
    const statements: Statement[] = [
      declareVariable(outerException, current),
      evaluate(createAssignment(current, callLibrary('retainException', exception))),
      { kind: 'try', body: bindBlock(inner, [...declarations, handlerBody]), finalizer },
    ];
    return { condition: matchException(exception, type), statements };
  });
  const rethrow = [evaluate({ kind: 'throw', operand: exception })];
  return {
    kind: 'try',
    body,
    handler: {
      variable,
      body: branches.reduceRight(
        (rest, { condition, statements }) => [createIf(condition, statements, rest)],
        rethrow,
      ),
    },
  };
}

/** The functions through which the runtime describes an uncaught exception or a fault. */
export function createFailureFunctions(
  context: Context,
): Pick<IrProgram, 'convertFault' | 'describeException'> {
  const standardException = (
    getStandardScope(context).symbols.get('exception') as TypeSymbol
  ).getType();
  return {
    convertFault: createExpressionFunction(2, (kind, detail) =>
      callLibrary('createFaultException', kind, detail),
    ),
    describeException: createHelperFunction(context, 1, (inner, exception) => {
      const standard = createValue(
        createPointerType(standardException),
        createConditional(
          matchException(exception, standardException),
          dereference(exception),
          NULL,
        ),
      );
      return callPreludeFunction(inner, '__describe_exception', [
        createValue(NATIVE, exception),
        standard,
      ]).code;
    }),
  };
}

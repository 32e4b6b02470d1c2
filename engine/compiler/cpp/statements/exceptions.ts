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
import { createComparison, createConditional, createLogical } from '../../ir/operations';
import { completeClass } from '../declarations/classes';
import { createHelperFunction } from '../declarations/functionBodies';
import { resolveType } from '../declarations/resolveType';
import { callPreludeFunction } from '../expressions/bindExpression';
import { convert } from '../expressions/conversions';
import { resolveFunctionOperand } from '../expressions/functionValues';
import { findDestructorValue } from '../expressions/lifetimes';
import type { Context } from '../model/Compilation';
import { enterScope, failUnsupported } from '../model/Compilation';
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
import { createNameExpression, createHiddenVariable } from '../syntax/syntaxTree';
import { bindBlock } from './bindStatement';

// library/exceptions.ts describes the record that is thrown.

const TYPE_KEY: Member = { externalName: 'typeKey' };
/** The exception that the innermost running handler has caught. */
export const CURRENT_EXCEPTION: Variable = { storage: 'global' };

function getExceptionKey(type: Type): string {
  if (type.kind === 'class') return 'class';
  return type.kind === 'pointer' && type.target.kind === 'class' ? 'class*' : type.key;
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
    createConstant(getExceptionKey(type)),
    findDestructorValue(context, type) ?? NULL,
  );
  return createValue(VOID, { kind: 'throw', operand: exception });
}

/** A null `type` matches every exception, but not a fault such as a null dereference. */
function matchException(context: Context, exception: Expression, type: Type | null): Expression {
  const typeKey = readField(exception, TYPE_KEY);
  if (!type) return createComparison('!=', typeKey, createConstant('fault'));
  // A handler for a pointer to a constant also catches a pointer to a variable.
  const mutableType =
    type.kind === 'pointer' ? createPointerType(setConst(type.target, false)) : type;
  const hasKey = [...new Set([type, mutableType].map(getExceptionKey))]
    .map((key) => createComparison('==', typeKey, createConstant(key)))
    .reduce((first, second) => createLogical('||', first, second));
  const target = type.kind === 'pointer' ? type.target : type;
  if (target.kind !== 'class') return hasKey;
  completeClass(context, target.symbol);
  return createLogical('&&', hasKey, {
    kind: 'isInstance',
    class: target.symbol.irClass,
    operand: dereference(exception),
  });
}

export function bindTry(context: Context, node: StatementOf<'try'>): Statement {
  const [variable, outerException] = [createLocal(), createLocal()];
  const exception = readVariable(variable);
  const current = readVariable(CURRENT_EXCEPTION);
  const body = bindBlock(context, [node.body]);
  const branches = node.handlers.map(({ parameter, body: handlerBody }) => {
    const type = parameter && decayType(removeReference(resolveType(context, parameter.type)));
    if (type?.kind === 'pointer' && type.target.kind === 'void')
      failUnsupported(context, 'catch (void*)');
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
    return { condition: matchException(context, exception, type), statements };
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
          matchException(inner, exception, standardException),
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

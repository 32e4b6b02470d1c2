import {
  callFunction,
  callLibrary,
  captureValue,
  createAssignment,
  createSequence,
  createTemporary,
  evaluate,
  FALSE,
} from '../../ir/builders';
import type { Expression, Statement } from '../../ir/nodes';
import { completeClass } from '../declarations/classes';
import { createHelperFunction, requestFunction } from '../declarations/functionBodies';
import { isConstraintSatisfied } from '../declarations/functions';
import type { Context } from '../model/Compilation';
import type { Operand } from '../model/operands';
import type { ClassSymbol, FunctionSymbol } from '../model/symbols';
import { listOverloads } from '../model/symbols';
import type { Type } from '../model/types';

export function getDestructor(symbol: ClassSymbol): FunctionSymbol {
  return listOverloads(symbol.scope.symbols.get('~'))[0];
}

/** Memory is collected, so only a destructor with a body, here or in a part, has to run. */
export function needsDestruction(context: Context, type: Type): boolean {
  if (type.kind !== 'class') return type.kind === 'array' && needsDestruction(context, type.target);
  const { symbol } = type;
  if (symbol.needsDestruction !== undefined) return symbol.needsDestruction;
  completeClass(context, symbol);
  // A class can hold a container of itself.
  symbol.needsDestruction = false;
  const destructor = getDestructor(symbol);
  const hasBody =
    !destructor.node.specifiers.has('default') && isConstraintSatisfied(context, destructor);
  const parts = [...symbol.bases.map((base) => base.symbol), ...symbol.fields];
  symbol.needsDestruction = hasBody || parts.some((part) => needsDestruction(context, part.type));
  return symbol.needsDestruction;
}

/** Returns a function that destroys the object that it is given, or null if nothing has to run. */
export function findDestructorValue(context: Context, type: Type): Expression | null {
  if (!needsDestruction(context, type)) return null;
  return {
    kind: 'functionValue',
    target: createHelperFunction(context, 1, (inner, object) => destroyObject(inner, type, object)),
  };
}

/** `type` must need destruction. */
export function destroyObject(context: Context, type: Type, object: Expression): Expression {
  if (type.kind === 'class')
    return callFunction(requestFunction(context, getDestructor(type.symbol)), object, FALSE);
  const destroyElement = type.kind === 'array' ? findDestructorValue(context, type.target) : null;
  return destroyElement ? callLibrary('destroyElements', object, destroyElement) : object;
}

/** Makes a prvalue with identity a temporary, which is destroyed at the end of the full-expression. */
export function materialize(context: Context, operand: Operand): Operand {
  const { type, category, code } = operand;
  if (category !== 'prvalue' || (type.kind !== 'class' && type.kind !== 'array')) return operand;
  const destructor = context.isUnevaluated ? null : findDestructorValue(context, type);
  return {
    type,
    category: 'xvalue',
    code: destructor
      ? callLibrary(
          'registerObject',
          (context.frame.temporaries ??= createTemporary()),
          code,
          destructor,
        )
      : code,
  };
}

function bindWithTemporaries(
  { frame }: Context,
  bind: () => Expression,
): { code: Expression; setup?: Expression; cleanup?: Expression } {
  const outerList = frame.temporaries;
  frame.temporaries = undefined;
  try {
    const code = bind();
    const list = frame.temporaries;
    return list
      ? {
          code,
          setup: createAssignment(list, { kind: 'arrayLiteral', storage: 'any', elements: [] }),
          cleanup: callLibrary('destroyObjects', list),
        }
      : { code };
  } finally {
    frame.temporaries = outerList;
  }
}

/** Gives the value of the expression that `bind` returns, after destroying its temporaries. */
export function bindFullExpression(context: Context, bind: () => Expression): Expression {
  const { code, setup, cleanup } = bindWithTemporaries(context, bind);
  if (!setup || !cleanup) return code;
  const effects = [setup];
  const result = captureValue(code, effects);
  return createSequence([...effects, cleanup], result);
}

/** Evaluates a full-expression and discards its value. Its temporaries are destroyed also if it throws. */
export function bindExpressionStatement(context: Context, bind: () => Operand): Statement {
  const { code, setup, cleanup } = bindWithTemporaries(
    context,
    () => materialize(context, bind()).code,
  );
  return setup && cleanup
    ? { kind: 'try', body: [evaluate(setup), evaluate(code)], finalizer: [evaluate(cleanup)] }
    : evaluate(code);
}

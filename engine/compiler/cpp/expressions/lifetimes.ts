import {
  callFunction,
  callLibrary,
  captureValue,
  createAssignment,
  createSequence,
  createTemporary,
  evaluate,
  FALSE,
  TRUE,
  createConstant,
} from '../../ir/builders';
import type { Expression, Statement, Place } from '../../ir/nodes';
import { completeClass } from '../declarations/classes';
import { createHelperFunction, requestFunction } from '../declarations/functionBodies';
import { isConstraintSatisfied } from '../declarations/functions';
import type { Context } from '../model/Compilation';
import type { Operand } from '../model/operands';
import type { ClassSymbol, FunctionSymbol } from '../model/symbols';
import { listOverloads } from '../model/symbols';
import type { Type } from '../model/types';
import { hoistDeclarations } from '../statements/switches';
import { failUnsupported } from '../model/Compilation';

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

/** Runs `bind` for code that the back end puts in a closure, which cannot share the lists of its statement. */
export function bindClosureValue(context: Context, bind: () => Expression): Expression {
  const { frame } = context;
  const outerLists = frame.statementTemporaries;
  frame.statementTemporaries = undefined;
  try {
    return bindFullExpression(context, bind);
  } finally {
    frame.statementTemporaries = outerLists;
  }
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

/** Tests whether `code` designates a temporary that has a destructor, or a subobject of one. */
export function isPartOfTemporary(code: Expression): boolean {
  if (code.kind === 'field') return isPartOfTemporary(code.object);
  if (code.kind === 'element') return isPartOfTemporary(code.array);
  return code.kind === 'callLibrary' && code.name === 'registerObject';
}

export function failTemporaryMember(context: Context): never {
  failUnsupported(context, 'A reference member bound to a temporary with a destructor');
}

export type PartGuard = (type: Type, code: Expression) => Expression;

/**
 * Builds an object from parts. `build` passes each through `guardPart`, so that the finished parts
 * are destroyed if a later one throws.
 */
export function buildFromParts(
  context: Context,
  build: (guardPart: PartGuard) => Expression,
): Expression {
  let count = 0;
  const getList = () => (context.frame.temporaries ??= createTemporary());
  const object = build((type, code) => {
    const destructor = context.isUnevaluated ? null : findDestructorValue(context, type);
    if (!destructor) return code;
    count++;
    return callLibrary('registerObject', getList(), code, destructor, TRUE);
  });
  return count > 0 ? callLibrary('releaseParts', object, getList(), createConstant(count)) : object;
}

function createObjectList(list: Place): Expression {
  return createAssignment(list, { kind: 'arrayLiteral', storage: 'any', elements: [] });
}

/** Gives the value of the expression that `bind` returns, after destroying its temporaries. */
export function bindFullExpression({ frame }: Context, bind: () => Expression): Expression {
  const outerList = frame.temporaries;
  frame.temporaries = undefined;
  try {
    const code = bind();
    const list = frame.temporaries as Place | undefined;
    if (!list) return code;
    frame.statementTemporaries?.push(list);
    const effects = [createObjectList(list)];
    const result = captureValue(code, effects);
    return createSequence([...effects, callLibrary('destroyObjects', list)], result);
  } finally {
    frame.temporaries = outerList;
  }
}

/** Makes the statements that `bind` returns destroy their temporaries also if they throw. */
export function guardTemporaries({ frame }: Context, bind: () => Statement[]): Statement[] {
  const outerLists = frame.statementTemporaries;
  const lists: Place[] = (frame.statementTemporaries = []);
  try {
    const statements = bind();
    if (lists.length === 0) return statements;
    const declarations: Statement[] = [];
    const body = hoistDeclarations(statements, declarations);
    const finalizer = lists.map((list) => evaluate(callLibrary('destroyObjects', list)));
    return [
      ...declarations,
      ...lists.map((list) => evaluate(createObjectList(list))),
      { kind: 'try', body, finalizer },
    ];
  } finally {
    frame.statementTemporaries = outerLists;
  }
}

import {
  captureValue,
  createConstant,
  createSequence,
  FALSE,
  NULL,
  readField,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { compareWithNull, createConditional } from '../../ir/operations';
import { completeClass } from '../declarations/classes';
import { callVirtual } from '../declarations/virtualFunctions';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import { checkAccess } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createValue } from '../model/operands';
import type { Type } from '../model/types';
import {
  createArrayType,
  createPointerType,
  findArrayLength,
  formatType,
  hasIdentity,
  VOID,
} from '../model/types';
import type { ExpressionOf } from '../syntax/syntaxTree';
import { bindArguments, bindExpression } from './bindExpression';
import { resolveInitializedType } from './casts';
import { convertToScalar } from './conversions';
import { initialize } from './initialization';
import { destroyObject, getDestructor, needsDestruction } from './lifetimes';
import { CONTAINER, getElementAddress } from './pointers';

export function bindNew(context: Context, node: ExpressionOf<'new'>): Operand {
  const style = node.initializer?.style ?? 'direct';
  const operands = bindArguments(context, node.initializer?.arguments ?? []);
  const type = resolveInitializedType(context, node.type, operands, style);
  if (type.kind === 'reference') fail(context, 'cannotInstantiate', { type: formatType(type) });
  if (type.kind !== 'array') {
    const value = initialize(context, type, operands, style);
    return createValue(
      createPointerType(type),
      hasIdentity(type)
        ? value
        : getElementAddress(
            type,
            { kind: 'arrayLiteral', storage: 'any', elements: [value] },
            createConstant(0),
          ),
    );
  }
  if (type.target.kind === 'array' && findArrayLength(type.target) === null)
    fail(context, 'constantRequired');
  const array = initialize(context, type, operands, style);
  return createValue(
    createPointerType(type.target),
    getElementAddress(type.target, array, createConstant(0)),
  );
}

function findDestruction(
  context: Context,
  type: Type,
  pointer: Expression,
  isArray: boolean,
): Expression | null {
  if (type.kind === 'class') {
    completeClass(context, type.symbol);
    const { selector, membership } = getDestructor(type.symbol);
    checkAccess(context, `~${type.symbol.name}`, membership);
    if (selector && !isArray) return callVirtual(context, selector, pointer, [FALSE]);
  }
  if (!needsDestruction(context, type)) return null;
  return isArray
    ? destroyObject(context, createArrayType(type, null), readField(pointer, CONTAINER))
    : destroyObject(context, type, pointer);
}

/** Runs the destructor. The garbage collector frees the memory. */
export function bindDelete(context: Context, node: ExpressionOf<'delete'>): Operand {
  const { type, code } = convertToScalar(context, bindExpression(context, node.operand));
  if (type.kind !== 'pointer')
    fail(context, 'invalidOperands', { operator: 'delete', types: formatType(type) });
  const effects: Expression[] = [];
  const pointer = captureValue(code, effects);
  const destruction = findDestruction(context, type.target, pointer, node.isArray);
  return createValue(
    VOID,
    createSequence(
      effects,
      destruction ? createConditional(compareWithNull('!=', pointer), destruction, NULL) : NULL,
    ),
  );
}

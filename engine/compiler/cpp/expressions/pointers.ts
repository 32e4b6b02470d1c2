import {
  callLibrary,
  captureValue,
  createConstant,
  createSequence,
  NULL,
  readElement,
  readField,
} from '../../ir/builders';
import type { ComparisonOperator, Expression, Member } from '../../ir/nodes';
import {
  convertNumber,
  createArithmetic,
  createComparison,
  createNot,
  createUnary,
} from '../../ir/operations';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import type { Operand } from '../model/operands';
import { createLvalue, createValue, getReference, mapLvalue } from '../model/operands';
import type { Type, TypeOf } from '../model/types';
import {
  BOOL,
  createPointerType,
  decayType,
  findArithmeticType,
  formatType,
  hasIdentity,
  LONG,
  setConst,
} from '../model/types';
import { findConversion } from './conversions';
import { convertToIndex, isComparison } from './numbers';

// library/pointers.ts describes the representation of pointers.

export const CONTAINER: Member = { externalName: 'container' };
const KEY: Member = { externalName: 'key' };

export function getElementAddress(
  elementType: Type,
  array: Expression,
  index: Expression,
): Expression {
  return callLibrary(hasIdentity(elementType) ? 'getObjectAddress' : 'createPointer', array, index);
}

/** Turns an array into a pointer to its first element, and a function into a pointer to it. */
export function decayOperand(operand: Operand): Operand {
  const { type, code } = operand;
  if (type.kind === 'array')
    return createValue(decayType(type), getElementAddress(type.target, code, createConstant(0)));
  return type.kind === 'function' ? createValue(decayType(type), code) : operand;
}

function isFirstElement(
  code: Expression,
): code is Expression & { kind: 'element'; index: { kind: 'constant' } } {
  return code.kind === 'element' && code.index.kind === 'constant' && code.index.value === 0;
}

export function takeAddress(context: Context, { type, category, code }: Operand): Operand {
  if (category !== 'lvalue') fail(context, 'cppLvalueRequired', { operator: '&' });
  const getAddress = (target: Expression): Expression => {
    // `&grid[0][0]` is the usual way to address all elements of a multidimensional array.
    if (isFirstElement(target) && isFirstElement(target.array) && !hasIdentity(type))
      return callLibrary(
        'flattenPointer',
        callLibrary('getObjectAddress', target.array.array, target.index),
      );
    if (target.kind === 'element') return getElementAddress(type, target.array, target.index);
    if (target.kind === 'callLibrary' && target.name === 'getPointedObject')
      return { ...target, name: 'offsetObjectPointer' };
    return hasIdentity(type)
      ? target
      : callLibrary('convertReferenceToPointer', getReference(target));
  };
  return createValue(createPointerType(type), mapLvalue(code, getAddress));
}

/** Returns `pointer[index]`, or `*pointer` without an index. */
export function dereferencePointer(
  context: Context,
  type: TypeOf<'pointer'>,
  pointer: Expression,
  index?: Expression,
): Operand {
  const { target } = type;
  if (target.kind === 'void')
    fail(context, 'invalidOperands', { operator: '*', types: formatType(type) });
  if (hasIdentity(target))
    return createLvalue(target, index ? callLibrary('getPointedObject', pointer, index) : pointer);
  const effects: Expression[] = [];
  const captured = pointer.kind === 'variable' ? pointer : captureValue(pointer, effects);
  const key = readField(captured, KEY);
  return createLvalue(
    target,
    createSequence(
      effects,
      readElement(
        readField(captured, CONTAINER),
        index ? createArithmetic('+', 'int32', key, index) : key,
      ),
    ),
  );
}

function offsetPointer(
  context: Context,
  { type, code }: Operand,
  offset: Operand,
  isNegated: boolean,
): Operand | null {
  if (
    type.kind !== 'pointer' ||
    type.target.kind === 'void' ||
    type.target.kind === 'function' ||
    !findArithmeticType(offset.type)
  )
    return null;
  const count = convertToIndex(context, offset);
  return createValue(
    type,
    callLibrary(
      hasIdentity(type.target) ? 'offsetObjectPointer' : 'offsetPointer',
      code,
      isNegated ? createUnary('-', 'int32', count) : count,
    ),
  );
}

/** Converts both operands to one pointer type, or returns null. */
export function unifyPointers(
  context: Context,
  left: Operand,
  right: Operand,
): [Operand, Operand] | null {
  const pointerTypes = [left.type, right.type].filter((type) => type.kind === 'pointer');
  const isConst = pointerTypes.some(({ target }) => target.isConst);
  for (const { target } of pointerTypes) {
    const type = createPointerType(setConst(target, isConst));
    const [first, second] = [
      findConversion(context, left, type, false),
      findConversion(context, right, type, false),
    ];
    if (first && second) return [first.apply(), second.apply()];
  }
  return left.type.kind === 'nullptr' && right.type.kind === 'nullptr' ? [left, right] : null;
}

function comparePointers(operator: ComparisonOperator, left: Operand, right: Operand): Expression {
  if (operator !== '==' && operator !== '!=')
    return createComparison(
      operator,
      callLibrary('comparePointers', left.code, right.code),
      createConstant(0),
    );
  const isByIdentity =
    left.type.kind !== 'pointer' ||
    hasIdentity(left.type.target) ||
    left.code === NULL ||
    right.code === NULL;
  if (isByIdentity) return createComparison(operator, left.code, right.code);
  const isEqual = callLibrary('arePointersEqual', left.code, right.code);
  return operator === '==' ? isEqual : createNot(isEqual);
}

/** Applies a built-in binary operator to decayed operands. Returns null if it does not apply. */
export function applyPointerOperator(
  context: Context,
  operator: string,
  left: Operand,
  right: Operand,
): Operand | null {
  if (operator === '+')
    return offsetPointer(context, left, right, false) ?? offsetPointer(context, right, left, false);
  if (operator === '-' && right.type.kind !== 'pointer')
    return offsetPointer(context, left, right, true);
  const pointers = unifyPointers(context, left, right);
  if (pointers && operator === '-')
    return createValue(
      LONG,
      convertNumber(
        callLibrary('subtractPointers', pointers[0].code, pointers[1].code),
        'int32',
        'int64',
      ),
    );
  const pointee = pointers?.[0].type.kind === 'pointer' ? pointers[0].type.target : null;
  if (pointee?.kind === 'class' && /^[<>]/.test(operator))
    context.compilation.orderedClasses.add(pointee.symbol);
  return pointers && isComparison(operator)
    ? createValue(BOOL, comparePointers(operator, ...pointers))
    : null;
}

/** An allocator gives ascending addresses, so objects whose pointers are ordered are numbered as they are created. */
export function addSerialNumbers({ compilation }: Context): void {
  for (const symbol of compilation.allocatedClasses)
    if ([symbol, ...symbol.ancestors.keys()].some((base) => compilation.orderedClasses.has(base)))
      symbol.irClass.fields.push({
        member: { externalName: 'serialNumber' },
        initialValue: callLibrary('takeSerialNumber'),
      });
}

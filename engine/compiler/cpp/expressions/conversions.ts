import { callLibrary, createConstant, createSequence, NULL } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { compareWithNull } from '../../ir/operations';
import { completeClass } from '../declarations/classes';
import { getReturnType } from '../declarations/functions';
import type { Context } from '../model/Compilation';
import { fail, isLibraryCode, failUnsupported } from '../model/Compilation';
import type { Operand } from '../model/operands';
import { createCell, createValue, getReference, getArrayStorage } from '../model/operands';
import type { Type, TypeOf } from '../model/types';
import {
  BOOL,
  DOUBLE,
  findArithmeticType,
  FLOAT,
  formatType,
  hasIdentity,
  promoteType,
  removeReference,
  UNSIGNED,
  INT,
  createFunctionType,
  createPointerType,
} from '../model/types';
import { findFunctionConversion, getFunctionType } from './functionValues';
import { copyObject } from './initialization';
import { materialize } from './lifetimes';
import { findListConversion } from './listInitialization';
import { convertArithmetic } from './numbers';
import { decayOperand } from './pointers';
import {
  callConversionFunction,
  findUserConversion,
  listConversionFunctions,
} from './userConversions';
import { isRepeatedBase } from '../model/inheritance';
import { rejectVolatile } from './volatileOperands';

export const RANKS = {
  exact: 0,
  promotion: 1,
  conversion: 2,
  userDefined: 3,
  ellipsis: 4,
} as const;

export interface Conversion {
  rank: number;
  /** Orders conversions of one rank, such as those to a nearer and a farther base. */
  distance?: number;
  binding?: { isRvalue: boolean; isConst: boolean };
  /** The constructor's class or the conversion function of a user-defined conversion. */
  via?: object;
  isToInitializerList?: boolean;
  /** Builds the code. For a reference, it gives the object, or the value of a scalar temporary. */
  apply(): Operand;
}

/** Returns the number of derivations from `base` to `derived`, or null if they are unrelated. */
export function findBaseDistance(context: Context, derived: Type, base: Type): number | null {
  if (derived.key === base.key) return 0;
  if (derived.kind !== 'class' || base.kind !== 'class') return null;
  if (derived.symbol.node ?? derived.symbol.instanceOf)
    completeClass(context, derived.symbol, true);
  return derived.symbol.ancestors.get(base.symbol) ?? null;
}

/** What a `void*` remembers of the type that it points to. */
export function getPointeeKey(type: Type): Expression {
  const storage = getArrayStorage(type);
  if (storage !== 'any') return createConstant(storage);
  return createConstant(type.kind === 'class' ? 'class' : type.key.replace(/ const/g, ''));
}

/** A pointer to a member of a class is also one to a member of its derived classes. */
export function isInheritedMember(context: Context, from: Type, to: Type): boolean {
  if (from.kind !== 'function' || to.kind !== 'function') return false;
  const [[base, ...rest], [derived]] = [from.parameters, to.parameters];
  return (
    base?.kind === 'reference' &&
    derived?.kind === 'reference' &&
    derived.target.kind === 'class' &&
    createFunctionType(from.returns, [derived, ...rest]).key === to.key &&
    !!findBaseDistance(context, derived.target, base.target)
  );
}

/** A pointer to a member does not record which subobject of a repeated base it selects. */
function rejectRepeatedBases(context: Context, accessor: Type): void {
  const owner = accessor.kind === 'function' ? removeReference(accessor.parameters[0]) : null;
  if (owner?.kind !== 'class') return;
  if ([...owner.symbol.ancestors.keys()].some((base) => isRepeatedBase(owner.symbol, base)))
    failUnsupported(context, 'A pointer to a member of a class that inherits a base twice');
}

function findPointerConversion(
  context: Context,
  operand: Operand,
  type: TypeOf<'pointer'>,
): Conversion | null {
  const { type: source, code } = decayOperand(operand);
  const convertTo = (rank: number, distance: number, result = code) => ({
    rank,
    distance,
    apply: () => createValue(type, result),
  });
  const isZero = operand.isLiteral && code.kind === 'constant' && Number(code.value) === 0;
  if (source.kind === 'nullptr' || isZero)
    return convertTo(
      RANKS.conversion,
      isZero ? 1 : 0,
      code.kind === 'constant' ? NULL : createSequence([code], NULL),
    );
  if (source.kind !== 'pointer') return null;
  const [from, to] = [source.target, type.target];
  // g++ lets a string literal become a `char*`.
  if (from.isConst && !to.isConst)
    return operand.isLiteral && from.key === to.key ? convertTo(RANKS.conversion, 0) : null;
  const qualification = !from.isConst && to.isConst ? 0.5 : 0;
  if (from.key.replace(/ const/g, '') === to.key.replace(/ const/g, '') && from.kind !== 'class')
    return convertTo(RANKS.exact, qualification);
  if (isInheritedMember(context, from, to)) {
    rejectRepeatedBases(context, to);
    return convertTo(RANKS.conversion, 0);
  }
  if (to.kind === 'void')
    return from.kind === 'function'
      ? null
      : convertTo(
          RANKS.conversion,
          1000 + qualification,
          callLibrary('createVoidPointer', code, getPointeeKey(from)),
        );
  const distance = findBaseDistance(context, from, to);
  return distance === null
    ? null
    : convertTo(distance === 0 ? RANKS.exact : RANKS.conversion, distance + qualification);
}

function findStandardConversion(context: Context, operand: Operand, type: Type): Conversion | null {
  const source = operand.type;
  if (type.kind === 'pointer') return findPointerConversion(context, operand, type);
  if (type.kind === 'class') {
    const distance = findBaseDistance(context, source, type);
    return distance === null
      ? null
      : {
          rank: distance === 0 ? RANKS.exact : RANKS.conversion,
          distance,
          apply: () => copyObject(context, operand, type),
        };
  }
  if (source.key === type.key && !hasIdentity(type))
    return { rank: RANKS.exact, apply: () => createValue(type, operand.code) };
  if (
    type.kind === 'nullptr' &&
    operand.isLiteral &&
    operand.code.kind === 'constant' &&
    Number(operand.code.value) === 0
  )
    return { rank: RANKS.conversion, distance: 2, apply: () => createValue(type, NULL) };
  if (type.kind !== 'arithmetic') return null;
  if (type.key === BOOL.key && /^(pointer|array|function)$/.test(source.kind))
    return {
      rank: RANKS.conversion,
      distance: 2000,
      apply: () => createValue(BOOL, compareWithNull('!=', operand.code)),
    };
  const from = findArithmeticType(source);
  if (!from) return null;
  const isPromotion =
    from.key === type.key ||
    promoteType(from).key === type.key ||
    (from.key === FLOAT.key && type.key === DOUBLE.key);
  return {
    rank: isPromotion ? RANKS.promotion : RANKS.conversion,
    distance: from.key === type.key ? -1 : 0,
    apply: () => createValue(type, convertArithmetic(operand.code, from, type)),
  };
}

function findReferenceBinding(
  context: Context,
  operand: Operand,
  { target, isRvalue }: TypeOf<'reference'>,
  allowsUserDefined: boolean,
): Conversion | null {
  const binding = { isRvalue, isConst: !!target.isConst };
  const acceptsRvalue = isRvalue || binding.isConst;
  const isSameArray =
    target.kind === 'array' &&
    operand.type.kind === 'array' &&
    operand.type.key.replace(/ const/g, '') === target.key.replace(/ const/g, '');
  const distance = isSameArray ? 0 : findBaseDistance(context, operand.type, target);
  if (distance !== null) {
    const isViable =
      (!operand.type.isConst || binding.isConst) &&
      (operand.category === 'lvalue' ? !isRvalue : acceptsRvalue);
    return isViable
      ? {
          rank: distance === 0 ? RANKS.exact : RANKS.conversion,
          distance,
          binding,
          apply: () => materialize(context, rejectVolatile(context, operand, 'volatile T&')),
        }
      : null;
  }
  if (!acceptsRvalue && operand.type.kind !== 'overloads')
    return allowsUserDefined ? findUserConversion(context, operand, target, 'lvalue') : null;
  // The result of a conversion function is bound as it is, without a copy to a base class.
  const direct =
    allowsUserDefined && !isRvalue && target.kind === 'class'
      ? findUserConversion(context, operand, target, 'lvalue')
      : null;
  if (direct) return { ...direct, binding };
  const conversion = findConversion(context, operand, target, allowsUserDefined);
  return (
    conversion && { ...conversion, binding, apply: () => materialize(context, conversion.apply()) }
  );
}

/** Finds the implicit conversion of `operand` to `type`, without building any code. */
export function findConversion(
  context: Context,
  operand: Operand,
  type: Type,
  allowsUserDefined = true,
): Conversion | null {
  const source = operand.type;
  if (type.kind === 'reference')
    return findReferenceBinding(context, operand, type, allowsUserDefined);
  if (source.kind === 'list') return findListConversion(context, source.items, type, false);
  if (
    source.kind === 'overloads' ||
    (source.kind === 'class' && source.symbol.captures && type.kind === 'pointer')
  )
    return findFunctionConversion(context, operand, type, allowsUserDefined);
  if (type.kind === 'opaque' && source.kind !== 'opaque' && !isLibraryCode(context)) return null;
  if (type.kind === 'opaque')
    return {
      rank: source.kind === 'opaque' ? RANKS.exact : RANKS.userDefined,
      apply: () => createValue(type, operand.code),
    };
  return (
    findStandardConversion(context, operand, type) ??
    (allowsUserDefined ? findUserConversion(context, operand, type, 'implicit') : null)
  );
}

/** Returns what a variable or parameter of `type` stores for the result of `Conversion.apply`. */
export function getStoredValue(type: Type, { category, code }: Operand): Expression {
  if (type.kind !== 'reference' || hasIdentity(type.target)) return code;
  return category === 'prvalue' ? createCell(code) : getReference(code);
}

export function failConversion(context: Context, operand: Operand, type: Type): never {
  fail(context, 'cannotConvert', { from: formatType(operand.type), to: formatType(type) });
}

export function convertOperand(context: Context, operand: Operand, type: Type): Operand {
  return (findConversion(context, operand, type) ?? failConversion(context, operand, type)).apply();
}

export function convert(context: Context, operand: Operand, type: Type): Expression {
  return getStoredValue(type, convertOperand(context, operand, type));
}

/** Converts a condition, for which an `explicit operator bool` applies too. */
export function convertToBoolean(context: Context, operand: Operand): Expression {
  if (operand.type.kind === 'nullptr') return createConstant(false);
  const conversion =
    operand.type.kind === 'class'
      ? findUserConversion(context, operand, BOOL, 'explicit')
      : findConversion(context, operand, BOOL);
  return (conversion ?? failConversion(context, operand, BOOL)).apply().code;
}

/** Prepares an operand of a built-in operator. A class may have a conversion function to a scalar. */
export function convertToScalar(context: Context, operand: Operand): Operand {
  const [callOperator] =
    operand.type.kind === 'class' && operand.type.symbol.captures?.length === 0
      ? operand.type.symbol.methods
      : [];
  if (callOperator && !callOperator.template)
    return convertOperand(
      context,
      operand,
      createPointerType(getFunctionType(context, callOperator)),
    );
  if (operand.type.key === UNSIGNED.key && (operand.bitWidth ?? 32) < 32)
    return createValue(INT, convertArithmetic(operand.code, UNSIGNED, INT));
  const functions = listConversionFunctions(context, operand.type, false).filter(
    (symbol) => removeReference(getReturnType(context, symbol)).kind !== 'class',
  );
  return decayOperand(
    functions.length === 1 ? callConversionFunction(context, operand, functions[0]) : operand,
  );
}

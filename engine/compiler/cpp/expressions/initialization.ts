import {
  callLibrary,
  createConstant,
  createSequence,
  FALSE,
  createExpressionFunction,
  TRUE,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { completeClass, requireCompleteType } from '../declarations/classes';
import { createHelperFunction, requestFunction } from '../declarations/functionBodies';
import { allocateObject } from '../declarations/virtualFunctions';
import type { Context } from '../model/Compilation';
import { fail, failUnsupported } from '../model/Compilation';
import type { Operand } from '../model/operands';
import { createValue, getArrayStorage, getZero } from '../model/operands';
import type { ClassSymbol, FunctionSymbol } from '../model/symbols';
import type { Type, TypeOf } from '../model/types';
import { BOOL, findArrayLength, formatType, hasIdentity } from '../model/types';
import type { Initializer } from '../syntax/syntaxTree';
import { convertArguments, emitArguments, selectOverload } from './calls';
import {
  convert,
  convertToBoolean,
  failConversion,
  findBaseDistance,
  getStoredValue,
  RANKS,
} from './conversions';
import { materialize, bindClosureValue, findDestructorValue } from './lifetimes';
import {
  findListConstructor,
  findListConversion,
  isAggregate,
  planAggregate,
} from './listInitialization';
import type { Match } from './overloadResolution';
import { findUserConversion } from './userConversions';

function callConstructor(
  context: Context,
  match: Match,
  object: Expression,
  isSubobject: Expression,
): Expression {
  const effects: Expression[] = [];
  const values = emitArguments(context, match, convertArguments(context, match), effects);
  return createSequence(effects, {
    kind: 'call',
    target: requestFunction(context, match.symbol),
    arguments: [object, ...values, isSubobject],
  });
}

/** Passes the parameters of an inheriting constructor to `symbol`, without a copy or a move. */
export function callInheritedConstructor(
  context: Context,
  symbol: FunctionSymbol,
  operands: Operand[],
  object: Expression,
): Expression {
  const conversions = operands.map((operand) => ({ rank: RANKS.exact, apply: () => operand }));
  const match = { symbol, call: { operands }, receiver: null, conversions, ranking: [] };
  return callConstructor(context, match, object, TRUE);
}

export function emitConstruction(context: Context, symbol: ClassSymbol, match: Match): Operand {
  return createValue(
    symbol.type,
    callConstructor(context, match, allocateObject(context, symbol), FALSE),
  );
}

function selectConstructor(context: Context, symbol: ClassSymbol, operands: Operand[]): Match {
  completeClass(context, symbol);
  return selectOverload(context, formatType(symbol.type), symbol.constructors, { operands });
}

/** Constructs a base of `object`, or delegates to another constructor of its class. */
export function constructInPlace(
  context: Context,
  symbol: ClassSymbol,
  operands: Operand[],
  style: Initializer['style'],
  object: Expression,
  isSubobject: Expression,
): Expression {
  const list = style === 'list' ? operands[0].type : null;
  if (list?.kind !== 'list')
    return callConstructor(
      context,
      selectConstructor(context, symbol, operands),
      object,
      isSubobject,
    );
  const aggregate = isAggregate(symbol) ? planAggregate(context, symbol, [...list.items]) : null;
  if (aggregate) return aggregate(object);
  return callConstructor(
    context,
    findListConstructor(context, symbol, list.items, true) ??
      selectConstructor(context, symbol, list.items),
    object,
    isSubobject,
  );
}

/** Copies or moves an object of the class or a derived one. A prvalue of the class is not copied. */
export function copyObject(context: Context, operand: Operand, type: TypeOf<'class'>): Operand {
  if (operand.category === 'prvalue' && operand.type.key === type.key)
    return createValue(type, operand.code);
  return emitConstruction(context, type.symbol, selectConstructor(context, type.symbol, [operand]));
}

export function createDefaultArray(
  context: Context,
  elementType: Type,
  length: Expression,
): Expression {
  const storage = getArrayStorage(elementType);
  if (storage !== 'any') return { kind: 'newArray', storage, length };
  const fill = bindClosureValue(context, () => initialize(context, elementType, [], 'direct'));
  const destructor = context.isUnevaluated ? null : findDestructorValue(context, elementType);
  if (!destructor) return { kind: 'newArray', storage, length, fill };
  const create: Expression = { kind: 'closure', target: createExpressionFunction(0, () => fill) };
  return callLibrary(
    'constructElements',
    callLibrary('checkArrayLength', length),
    create,
    destructor,
  );
}

/** Pads the array `items`, which has `itemCount` elements, with value-initialized ones. */
export function padArray(
  context: Context,
  type: TypeOf<'array'>,
  items: Expression,
  itemCount: number,
): Expression {
  const length = findArrayLength(type);
  if (!type.length || length === itemCount) return items;
  const missingCount: Expression =
    length === null
      ? {
          kind: 'arithmetic',
          operator: '-',
          type: 'int32',
          left: type.length,
          right: createConstant(itemCount),
        }
      : createConstant(length - itemCount);
  return callLibrary('joinArrays', items, createDefaultArray(context, type.target, missingCount));
}

export function isCharacterLiteralFor(type: Type, operand: Operand): boolean {
  return (
    type.kind === 'array' &&
    type.target.kind === 'arithmetic' &&
    type.target.rank === 1 &&
    operand.type.kind === 'array' &&
    !!operand.isLiteral
  );
}

function copyArray(context: Context, type: TypeOf<'array'>, source: Operand): Expression {
  if (
    source.type.kind !== 'array' ||
    (source.type.target.key !== type.target.key && !isCharacterLiteralFor(type, source))
  )
    failConversion(context, source, type);
  const sourceLength =
    findArrayLength(source.type) ?? failUnsupported(context, formatType(source.type));
  if (sourceLength > (findArrayLength(type) ?? Infinity))
    fail(context, 'wrongElementCount', { expected: findArrayLength(type) ?? 0 });
  const element = source.type.target;
  if (!hasIdentity(element))
    return padArray(
      context,
      type,
      callLibrary(
        'joinArrays',
        source.code,
        createDefaultArray(context, type.target, createConstant(0)),
      ),
      sourceLength,
    );
  const target = createHelperFunction(context, 1, (inner, code) =>
    initialize(inner, type.target, [{ type: element, category: source.category, code }], 'direct'),
  );
  return callLibrary('mapElements', source.code, { kind: 'functionValue', target });
}

function initializeClass(context: Context, type: TypeOf<'class'>, operands: Operand[]): Expression {
  const [first] = operands;
  if (operands.length === 1 && findBaseDistance(context, first.type, type) !== null)
    return copyObject(context, first, type).code;
  const conversion =
    operands.length === 1 && first.type.kind === 'class'
      ? findUserConversion(context, first, type, 'explicit')
      : null;
  if (conversion && conversion.via !== type.symbol) return conversion.apply().code;
  return emitConstruction(context, type.symbol, selectConstructor(context, type.symbol, operands))
    .code;
}

/** Returns what a new variable, field or element of `type` stores. No operands mean value-initialization. */
export function initialize(
  context: Context,
  type: Type,
  operands: Operand[],
  style: Initializer['style'],
): Expression {
  const [first] = operands;
  if (type.kind !== 'reference' && !(type.kind === 'array' && first))
    requireCompleteType(context, type);
  if (first?.type.kind === 'list' && style !== 'direct' && type.kind !== 'reference') {
    const conversion =
      findListConversion(context, first.type.items, type, style === 'list') ??
      failConversion(context, first, type);
    return getStoredValue(type, conversion.apply());
  }
  if (type.kind === 'class' && style !== 'copy') return initializeClass(context, type, operands);
  if (operands.length > 1) fail(context, 'wrongElementCount', { expected: 1 });
  if (type.kind === 'array') {
    if (first && style === 'copy' && !first.isLiteral) failConversion(context, first, type);
    return first
      ? copyArray(context, type, materialize(context, first))
      : createDefaultArray(context, type.target, type.length as Expression);
  }
  if (!first)
    return type.kind === 'reference'
      ? fail(context, 'cppInitializerRequired', { type: formatType(type) })
      : getZero(type);
  if (
    type.kind === 'reference' &&
    style === 'list' &&
    first.type.kind === 'list' &&
    first.type.items.length === 1
  )
    return convert(context, first.type.items[0], type);
  if (style === 'copy' || first.type.kind !== 'class' || type.kind === 'reference')
    return convert(context, first, type);
  if (type.key === BOOL.key) return convertToBoolean(context, first);
  return (
    findUserConversion(context, first, type, 'explicit')?.apply().code ??
    convert(context, first, type)
  );
}

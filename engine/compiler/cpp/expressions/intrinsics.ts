import {
  callExternal,
  callFunction,
  callLibrary,
  captureValue,
  createAssignment,
  createConstant,
  createSequence,
  LENGTH,
  NULL,
  readElement,
  readField,
  readVariable,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { completeClass } from '../declarations/classes';
import { STATIC_OBJECTS } from '../declarations/globalVariables';
import { classifyTransfer } from '../declarations/specialMembers';
import { findScriptBase, findGameScope } from '../game/gameplayValues';
import type { Context } from '../model/Compilation';
import { attempt } from '../model/Compilation';
import type { Operand } from '../model/operands';
import {
  captureLvalue,
  createLvalue,
  createResult,
  createValue,
  getArrayStorage,
} from '../model/operands';
import type { ClassSymbol, FunctionSymbol } from '../model/symbols';
import { hasReceiver, listOverloads } from '../model/symbols';
import type { Type } from '../model/types';
import { BOOL, hasIdentity, INT, isFloating, NATIVE, VOID, UNSIGNED } from '../model/types';
import { isPreludeToken } from '../syntax/tokens';
import { callOperand } from './calls';
import { findBaseDistance, findConversion } from './conversions';
import { destroyObject, needsDestruction } from './lifetimes';
import { convertToIndex } from './numbers';
import { decayOperand } from './pointers';
import { createDefaultArray, initialize } from './initialization';
import { isAbstract } from '../declarations/virtualFunctions';
import { CURRENT_EXCEPTION } from '../statements/exceptions';

/** Takes the explicit template arguments and the arguments of the call. */
type Intrinsic = (context: Context, types: Type[], operands: Operand[]) => Operand;

function getLiteralText({ compilation }: Context, { code }: Operand): string {
  for (const [text, array] of compilation.stringLiterals) if (array === code) return text;
  throw new Error('The argument of an intrinsic must be a string literal');
}

function listCodes(operands: Operand[]): Expression[] {
  return operands.map((operand) => decayOperand(operand).code);
}

function findTransfer(
  context: Context,
  symbol: ClassSymbol,
  kind: 'copy' | 'move',
): FunctionSymbol | undefined {
  completeClass(context, symbol);
  return symbol.constructors.find(
    (candidate) =>
      classifyTransfer(context, candidate) === kind && !candidate.node.specifiers.has('delete'),
  );
}

/** Tests whether the program can see an object of `type` being copied, moved or destroyed. */
function hasObservableLifetime(context: Context, type: Type): boolean {
  if (type.kind !== 'class')
    return type.kind === 'array' && hasObservableLifetime(context, type.target);
  const { symbol } = type;
  const transfers = [
    findTransfer(context, symbol, 'copy'),
    findTransfer(context, symbol, 'move'),
    ...listOverloads(symbol.scope.symbols.get('operator=')),
  ];
  const hasOwnTransfer = transfers.some(
    (transfer) =>
      transfer && !isPreludeToken(transfer.node.token) && !transfer.node.specifiers.has('default'),
  );
  return (
    hasOwnTransfer ||
    needsDestruction(context, type) ||
    [...symbol.bases.map((base) => base.symbol), ...symbol.fields].some((part) =>
      hasObservableLifetime(context, part.type),
    )
  );
}

/** The rule of `std::move_if_noexcept`. */
function prefersCopy(context: Context, type: Type): boolean {
  if (type.kind !== 'class') return false;
  const copy = findTransfer(context, type.symbol, 'copy');
  const node = (findTransfer(context, type.symbol, 'move') ?? copy)?.node;
  return (
    !!copy &&
    !!node &&
    !isPreludeToken(node.token) &&
    !node.specifiers.has('default') &&
    !node.type.qualifiers.has('noexcept')
  );
}

/** The element of the script whose method is being bound, or null. */
function findCallingElement(context: Context): Expression {
  const { symbol } = context.frame;
  const script =
    symbol?.membership && hasReceiver(symbol)
      ? findScriptBase(context, symbol.membership.owner)
      : undefined;
  const [field] = script?.fields ?? [];
  return symbol && field?.type.kind === 'class'
    ? readField(
        readField(readVariable(symbol.ir.parameters[0]), field.member),
        field.type.symbol.fields[0].member,
      )
    : NULL;
}

function findCompleteClass(context: Context, type: Type): ClassSymbol | undefined {
  if (type.kind !== 'class') return undefined;
  completeClass(context, type.symbol);
  return type.symbol;
}

const TRAITS: Record<string, (context: Context, ...types: Type[]) => boolean> = {
  __is_class: (_context, type) => type.kind === 'class',
  __is_enum: (_context, type) => type.kind === 'enum',
  __is_pointer: (_context, type) => type.kind === 'pointer',
  __is_array: (_context, type) => type.kind === 'array',
  __is_arithmetic: (_context, type) => type.kind === 'arithmetic',
  __is_floating: (_context, type) => isFloating(type),
  __is_signed: (_context, type) => type.kind === 'arithmetic' && type.numeric[0] !== 'u',
  __has_typed_storage: (_context, type) => getArrayStorage(type) !== 'any',
  __is_scalar: (_context, type) => !hasIdentity(type),
  __is_game: (context) => !!findGameScope(context),
  __is_function: (_context, type) => type.kind === 'function',
  __is_union: (context, type) => !!findCompleteClass(context, type)?.unionMembers,
  __is_final: (context, type) => !!findCompleteClass(context, type)?.node?.specifiers.has('final'),
  __is_polymorphic: (context, type) => !!findCompleteClass(context, type)?.overriders.size,
  __is_abstract: (context, type) => {
    const symbol = findCompleteClass(context, type);
    return !!symbol && isAbstract(symbol);
  },
  __is_empty: (context, type) => {
    const symbol = findCompleteClass(context, type);
    return (
      !!symbol &&
      symbol.irClass.fields.length + symbol.overriders.size + symbol.virtualBases.length === 0
    );
  },
  __is_constructible: (context, type, ...parameters) =>
    attempt(context, () =>
      initialize(
        { ...context, isUnevaluated: true },
        type,
        parameters.map((parameter) => createResult(parameter, NULL)),
        'direct',
      ),
    ) !== null,
  __is_same: (_context, first, second) =>
    first.key === second.key && !first.isConst === !second.isConst,
  __is_base_of: (context, base, derived) =>
    base.kind === 'class' && findBaseDistance(context, derived, base) !== null,
  __is_convertible: (context, from, to) =>
    findConversion(context, createResult(from, NULL), to) !== null,
  __is_callable: (context, callee, ...parameters) =>
    attempt(context, () =>
      callOperand(
        { ...context, isUnevaluated: true },
        createLvalue(callee, NULL),
        parameters.map((type) => createResult(type, NULL)),
      ),
    ) !== null,
  __needs_destruction: needsDestruction,
  __has_observable_lifetime: hasObservableLifetime,
  __prefers_copy: prefersCopy,
};

const INTRINSICS = new Map<string, Intrinsic>(
  Object.entries<Intrinsic>({
    ...Object.fromEntries(
      Object.entries(TRAITS).map(([name, test]): [string, Intrinsic] => [
        name,
        (context, types) => createValue(BOOL, createConstant(test(context, ...types))),
      ]),
    ),
    /** The element of a JavaScript array, as an lvalue of the given type. */
    __at: (context, [type], [array, index]) =>
      createLvalue(type, readElement(array.code, convertToIndex(context, index))),
    /** Gives a value another type. An object becomes an lvalue. */
    __as: (_context, [type], [{ code }]) =>
      hasIdentity(type) ? createLvalue(type, code) : createValue(type, code),
    __length: (_context, _types, [array]) => createLvalue(INT, readField(array.code, LENGTH)),
    __array: (_context, _types, operands) =>
      createValue(NATIVE, { kind: 'arrayLiteral', storage: 'any', elements: listCodes(operands) }),
    __typed_array: (context, [type], [length]) =>
      createValue(NATIVE, createDefaultArray(context, type, length.code)),
    __text: (context, _types, [literal]) =>
      createValue(NATIVE, createConstant(getLiteralText(context, literal))),
    /** Calls a JavaScript method: `__call<Result>(receiver, "name", arguments...)`. */
    __call: (context, [type = VOID], [receiver, name, ...operands]) =>
      createValue(
        type,
        callExternal(
          receiver.code,
          getLiteralText(context, name),
          ...operands.map(({ code }) => code),
        ),
      ),
    __destroy: (context, _types, [{ type, code }]) =>
      createValue(
        VOID,
        needsDestruction(context, type) ? destroyObject(context, type, code) : NULL,
      ),
    /** Exchanges what two lvalues store, without calling a constructor. */
    __exchange: (_context, _types, operands) => {
      const effects: Expression[] = [];
      const [first, second] = operands.map(({ code }) => captureLvalue(code, effects));
      const previous = captureValue(first, effects);
      return createValue(
        VOID,
        createSequence(
          [...effects, createAssignment(first, second)],
          createAssignment(second, previous),
        ),
      );
    },
    __call_at_exit: (_context, _types, [callback]) =>
      createValue(
        VOID,
        callLibrary('registerObject', readVariable(STATIC_OBJECTS), NULL, callback.code),
      ),
    __current_exception: () => createValue(NATIVE, readVariable(CURRENT_EXCEPTION)),
    __rethrow: (_context, _types, [exception]) =>
      createValue(VOID, { kind: 'throw', operand: callLibrary('prepareRethrow', exception.code) }),
    __destroy_static_objects: () =>
      createValue(VOID, callLibrary('destroyObjects', readVariable(STATIC_OBJECTS))),
    __underlying: (_context, [type]) =>
      createValue(
        type.kind !== 'enum'
          ? type
          : type.symbol.isUnsigned
            ? UNSIGNED
            : type.symbol.underlyingType,
        NULL,
      ),
    __type_key: (_context, [type]) =>
      createValue(NATIVE, createConstant(type.key.replace(/ const/g, ''))),
    __gameplay: (context, [type = VOID], [key, ...operands]) =>
      createValue(type, {
        kind: 'callGameplay',
        key: getLiteralText(context, key),
        arguments: listCodes(operands),
      }),
    __custom_block: (context, [type = VOID], [{ code: index }, ...operands]) =>
      createValue(
        type,
        callFunction(
          context.compilation.customBlocks[index.kind === 'constant' ? Number(index.value) : 0]
            .target,
          findCallingElement(context),
          ...listCodes(operands),
        ),
      ),
    __suspend: (_context, _types, [seconds]) =>
      createValue(VOID, { kind: 'yield', operand: seconds.code }),
  }),
);

/** The functions that only the library can call, and that the compiler implements itself. */
export const INTRINSIC_NAMES: readonly string[] = [...INTRINSICS.keys()];

export function findIntrinsic(name: string): Intrinsic | undefined {
  return INTRINSICS.get(name);
}

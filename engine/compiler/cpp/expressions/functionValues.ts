import { NULL, createSequence } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { createHelperFunction, requestFunction } from '../declarations/functionBodies';
import { getReturnType, getSignature } from '../declarations/functions';
import { allocateObject } from '../declarations/virtualFunctions';
import type { Context } from '../model/Compilation';
import { fail, failUnsupported } from '../model/Compilation';
import type { Operand } from '../model/operands';
import { createLvalue, createResult, createValue, hasSideEffects } from '../model/operands';
import type { FunctionSymbol, ClassSymbol } from '../model/symbols';
import { hasReceiver, listOverloads } from '../model/symbols';
import type { Type, TypeOf } from '../model/types';
import { BOOL, createFunctionType } from '../model/types';
import { isPreludeToken } from '../syntax/tokens';
import { deduceFunction } from '../templates/functionTemplates';
import { callOverloads } from './calls';
import type { Conversion } from './conversions';
import { findConversion, getStoredValue, RANKS, convertOperand } from './conversions';
import { findUserConversion } from './userConversions';
import { measureTemplate } from '../templates/specificity';
import { createMethodPointer } from './memberPointers';
import { materialize } from './lifetimes';
import { recordFunctionType } from '../model/noexceptTypes';

export function getFunctionType(context: Context, symbol: FunctionSymbol): TypeOf<'function'> {
  const type = createFunctionType(
    getReturnType(context, symbol),
    getSignature(context, symbol).parameters,
  );
  recordFunctionType(context, symbol.node.type, type);
  return type;
}

function createAdapter(
  context: Context,
  symbol: FunctionSymbol,
  { parameters, returns }: TypeOf<'function'>,
  getReceiver?: (context: Context) => Operand,
): Expression {
  const target = createHelperFunction(context, parameters.length, (inner, ...values) => {
    const operands = values.map((value, index) => createResult(parameters[index], value));
    return getStoredValue(
      returns,
      callOverloads(inner, symbol.name, [symbol], { operands, receiver: getReceiver?.(inner) }),
    );
  });
  return { kind: 'functionValue', target };
}

/** A library function gets an adapter, because it can be native or pass references by value. */
function createFunctionValue(context: Context, symbol: FunctionSymbol): Expression {
  if (hasReceiver(symbol))
    failUnsupported(context, `&${symbol.membership?.owner.name}::${symbol.name}`);
  if (isPreludeToken(symbol.node.token))
    return createAdapter(context, symbol, getFunctionType(context, symbol));
  return { kind: 'functionValue', target: requestFunction(context, symbol) };
}

/** The object before the name of a static method is evaluated, although its value is not used. */
function evaluateReceiver(
  context: Context,
  { receiver }: TypeOf<'overloads'>,
  functionValue: Expression,
): Expression {
  return receiver && hasSideEffects(receiver.code)
    ? createSequence([materialize(context, receiver).code], functionValue)
    : functionValue;
}

function findOnlyFunction(
  context: Context,
  { functions, templateArguments }: TypeOf<'overloads'>,
): FunctionSymbol | null {
  const candidates = functions.flatMap((symbol) =>
    templateArguments
      ? (deduceFunction(context, symbol, templateArguments, () => true) ?? [])
      : [symbol],
  );
  const own = candidates.filter(({ node }) => !isPreludeToken(node.token));
  const [only, other] = own.length > 0 ? own : candidates.filter(({ template }) => !template);
  return only && !other && !only.template ? only : null;
}

/** Returns the type of a name that denotes one function, or null. */
export function findFunctionType(context: Context, overloads: TypeOf<'overloads'>): Type | null {
  const symbol = findOnlyFunction(context, overloads);
  return symbol && getFunctionType(context, symbol);
}

/** Turns the name of one function into an lvalue. Any other operand stays as it is. */
export function resolveFunctionOperand(context: Context, operand: Operand): Operand {
  if (operand.type.kind !== 'overloads') return operand;
  const symbol =
    findOnlyFunction(context, operand.type) ??
    fail(context, 'ambiguousName', { name: operand.type.name });
  return createLvalue(
    getFunctionType(context, symbol),
    evaluateReceiver(context, operand.type, createFunctionValue(context, symbol)),
  );
}

/** Converts a function's name, or a lambda without captures, to a function pointer or a class. */
export function findFunctionConversion(
  context: Context,
  operand: Operand,
  type: Type,
  allowsUserDefined: boolean,
): Conversion | null {
  const source = operand.type;
  const expected = type.kind === 'pointer' ? type.target : type;
  if (type.kind === 'class')
    return allowsUserDefined ? findUserConversion(context, operand, type, 'implicit') : null;
  if (type.key === BOOL.key && source.kind === 'overloads' && !source.receiver)
    return findConversion(context, resolveFunctionOperand(context, operand), type);
  if (
    expected.kind !== 'function' ||
    (source.kind === 'class' && source.symbol.captures?.length !== 0)
  )
    return null;
  const functions =
    source.kind === 'overloads'
      ? source.functions
      : source.kind === 'class'
        ? listOverloads(source.symbol.scope.symbols.get('operator()'))
        : [];
  const explicitArguments = (source.kind === 'overloads' && source.templateArguments) || [];
  const [receiver, ...parameters] = expected.parameters;
  const method = functions.find(
    (candidate) =>
      hasReceiver(candidate) &&
      source.kind === 'overloads' &&
      !candidate.template &&
      receiver?.kind === 'reference' &&
      !!receiver.target.isConst === candidate.node.type.qualifiers.has('const') &&
      getFunctionType(context, candidate).key ===
        createFunctionType(expected.returns, parameters).key,
  );
  if (method)
    return {
      rank: RANKS.exact,
      apply: () => convertOperand(context, createMethodPointer(context, method), type),
    };
  const operands = expected.parameters.map((parameter) => createResult(parameter, NULL));
  for (const candidate of [...functions].sort(
    (first, second) => measureTemplate(second) - measureTemplate(first),
  )) {
    const symbol = candidate.template
      ? deduceFunction(context, candidate, explicitArguments, (deduction) =>
          deduction.matchCall(candidate.node.type.parameters, operands),
        )
      : candidate;
    if (!symbol || getFunctionType(context, symbol).key !== expected.key) continue;
    if (source.kind === 'overloads')
      return {
        rank: RANKS.exact,
        apply: () =>
          createValue(
            type,
            evaluateReceiver(context, source, createFunctionValue(context, symbol)),
          ),
      };
    return {
      rank: RANKS.userDefined,
      apply: () =>
        createValue(
          type,
          createAdapter(context, symbol, expected, (inner) =>
            createLvalue(source, allocateObject(inner, symbol.membership?.owner as ClassSymbol)),
          ),
        ),
    };
  }
  return null;
}

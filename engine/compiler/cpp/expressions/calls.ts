import {
  callLibrary,
  captureValue,
  createSequence,
  NULL,
  createConstant,
  TRUE,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { requestFunction } from '../declarations/functionBodies';
import { getReturnType, getSignature, isPassedByValue } from '../declarations/functions';
import { callVirtual } from '../declarations/virtualFunctions';
import type { Context } from '../model/Compilation';
import { fail, isLibraryCode } from '../model/Compilation';
import {
  checkAccess,
  failUnknownName,
  findName,
  findTemplate,
  listAssociatedFunctions,
  getStandardScope,
  isStandardInstance,
} from '../model/lookup';
import type { Operand } from '../model/operands';
import {
  createLvalue,
  createResult,
  hasSideEffects,
  createValue,
  captureOperand,
} from '../model/operands';
import type { FunctionSymbol } from '../model/symbols';
import { hasReceiver, isConstructor, listOverloads } from '../model/symbols';
import type { Type } from '../model/types';
import { formatType, removeReference, INT, BOOL, setConst } from '../model/types';
import type { ExpressionNode, ExpressionOf } from '../syntax/syntaxTree';
import { isQualified, isMemberPointerAccess } from '../syntax/syntaxTree';
import { isPreludeToken } from '../syntax/tokens';
import { resolveTemplateArguments } from '../templates/instantiation';
import { bindArguments, bindExpression } from './bindExpression';
import { bindConstruction } from './casts';
import { convertOperand, findBaseDistance, getStoredValue, findConversion } from './conversions';
import { inlineCall } from './inlineCall';
import { findIntrinsic } from './intrinsics';
import { materialize } from './lifetimes';
import { bindSymbol, listVisibleFunctions } from './names';
import { findOperatorCall, applyBinary } from './operators';
import type { Call, Match } from './overloadResolution';
import { findBestOverload } from './overloadResolution';

export function formatOperandTypes(operands: readonly Operand[]): string {
  return operands.map(({ type }) => formatType(type)).join(', ');
}

/** Evaluates `values` from right to left into `effects`, if the order can be observed. */
function reverseEvaluation(values: Expression[], effects: Expression[]): Expression[] {
  const isObservable =
    values.filter(({ kind }) => kind !== 'constant').length > 1 && values.some(hasSideEffects);
  return isObservable
    ? [...values]
        .reverse()
        .map((value) => captureValue(value, effects))
        .reverse()
    : values;
}

/** Checks that the selected function can be called, and converts its arguments and defaults. */
export function convertArguments(
  context: Context,
  { symbol, conversions, isAmbiguous }: Match,
): Operand[] {
  const name = symbol.name.startsWith('operator') ? symbol.name : symbol.node.token.text;
  if (isAmbiguous) fail(context, 'ambiguousName', { name });
  if (symbol.node.specifiers.has('delete')) fail(context, 'cppDeletedFunction', { name });
  checkAccess(context, name, symbol.membership);
  const { parameters, defaultValues } = getSignature(context, symbol);
  const defaultContext = { ...context, scope: symbol.scope };
  return parameters.map((type, index) => {
    const operand =
      conversions[index]?.apply() ??
      convertOperand(
        context,
        bindExpression(defaultContext, defaultValues[index] as ExpressionNode),
        type,
      );
    // The caller destroys an argument that is passed by value.
    return materialize(context, operand);
  });
}

/** Appends to `effects` what must run before the call, and returns the argument list. */
export function emitArguments(
  context: Context,
  { symbol, call }: Match,
  operands: Operand[],
  effects: Expression[],
): Expression[] {
  const { parameters } = getSignature(context, symbol);
  const values = operands.map((operand, index) =>
    getStoredValue(
      isPassedByValue(symbol, parameters[index])
        ? removeReference(parameters[index])
        : parameters[index],
      operand,
    ),
  );
  return call.isLeftToRight || isLibraryCode(context) ? values : reverseEvaluation(values, effects);
}

export function emitCall(context: Context, match: Match): Operand {
  const { symbol, call } = match;
  // The object before a static method is evaluated, although the method does not get it.
  if (call.receiver && !hasReceiver(symbol) && hasSideEffects(call.receiver.code)) {
    const result = emitCall(context, { ...match, call: { ...call, receiver: null } });
    return {
      ...result,
      code: createSequence([materialize(context, call.receiver).code], result.code),
    };
  }
  const { node, selector } = symbol;
  if (hasReceiver(symbol) && !match.receiver)
    fail(context, 'instanceRequired', { name: symbol.name });
  const receiver = match.receiver && materialize(context, match.receiver);
  if (receiver && receiver.code === context.self?.code) context.frame.exposesThis = true;
  const operands = convertArguments(context, match);
  const isLibrary = isPreludeToken(node.token);
  if (isLibrary && node.specifiers.has('inline'))
    return inlineCall(context, match, receiver, operands);

  const effects: Expression[] = [];
  const values = emitArguments(context, match, operands, effects);
  let object = receiver?.code;
  const isAssignment =
    call.isOperator &&
    !call.isLeftToRight &&
    symbol.name.endsWith('=') &&
    !/[=!<>]=$/.test(symbol.name);
  if (object && isAssignment)
    values.forEach(
      (value, index) =>
        (values[index] = object?.kind === 'variable' ? value : captureValue(value, effects)),
    );
  else if (object && effects.length > 0) {
    const receiverEffects: Expression[] = [];
    object = captureValue(object, receiverEffects);
    effects.unshift(...receiverEffects);
  }
  if (symbol.name === '~') values.push({ kind: 'constant', value: false });
  const returns = getReturnType(context, symbol);
  let code: Expression;
  if (selector && object && !call.isQualified)
    code = callVirtual(context, selector, object, values);
  else if (isLibrary && !node.body && !symbol.membership)
    code = callLibrary(symbol.name.replace(/^_+/, ''), ...values);
  else
    code = {
      kind: 'call',
      target: requestFunction(context, symbol),
      arguments: object ? [object, ...values] : values,
    };
  return createResult(returns, createSequence(effects, code));
}

export function selectOverload(
  context: Context,
  name: string,
  candidates: readonly FunctionSymbol[],
  call: Call,
): Match {
  const match = findBestOverload(context, candidates, call);
  if (match) return match;
  const needsMutableReceiver =
    call.receiver?.type.isConst &&
    !candidates.some(isConstructor) &&
    findBestOverload(context, candidates, { ...call, receiver: null });
  if (needsMutableReceiver) fail(context, 'cppConstReceiver', { name });
  fail(context, 'noMatchingOverload', { name, types: formatOperandTypes(call.operands) });
}

export function callOverloads(
  context: Context,
  name: string,
  candidates: readonly FunctionSymbol[],
  call: Call,
): Operand {
  return emitCall(context, selectOverload(context, name, candidates, call));
}

/** `std::function` and `std::bind` call a pointer to a member with a pointer to the object. */
function dereferenceReceiver(context: Context, operand: Operand, parameter: Type): Operand {
  const isSmartPointer = ['shared_ptr', 'unique_ptr'].some((name) =>
    isStandardInstance(context, operand.type, name),
  );
  const needsPointee = isSmartPointer && !findConversion(context, operand, parameter);
  const { type, code } = (needsPointee && findOperatorCall(context, '->', [operand])) || operand;
  const isReceiver =
    type.kind === 'pointer' &&
    parameter.kind === 'reference' &&
    parameter.target.kind === 'class' &&
    findBaseDistance(context, type.target, parameter.target) !== null;
  return isReceiver ? createLvalue(type.target, code) : operand;
}

/** Calls a function's name, a function pointer or an object with `operator()`. */
export function callOperand(context: Context, callee: Operand, operands: Operand[]): Operand {
  const { type } = callee;
  if (type.kind === 'overloads')
    return callOverloads(context, type.name, type.functions, { ...type, operands });
  if (type.kind === 'class')
    return (
      findOperatorCall(context, '()', [callee, ...operands]) ??
      fail(context, 'noMatchingOverload', {
        name: formatType(type),
        types: formatOperandTypes(operands),
      })
    );
  const target: Type = type.kind === 'pointer' ? type.target : type;
  if (target.kind !== 'function') fail(context, 'notCallable');
  if (operands.length !== target.parameters.length)
    fail(context, 'noMatchingOverload', {
      name: formatType(type),
      types: formatOperandTypes(operands),
    });
  const effects: Expression[] = [];
  const values = target.parameters.map((parameter, index) =>
    getStoredValue(
      parameter,
      materialize(
        context,
        convertOperand(
          context,
          index === 0 ? dereferenceReceiver(context, operands[0], parameter) : operands[index],
          parameter,
        ),
      ),
    ),
  );
  // C++17 evaluates the callee before the arguments.
  const calleeCode = values.some(hasSideEffects) ? captureValue(callee.code, effects) : callee.code;
  const call: Expression = {
    kind: 'callClosure',
    callee: calleeCode,
    arguments: reverseEvaluation(values, effects),
  };
  return createResult(target.returns, createSequence(effects, call));
}

/** g++ computes `strcmp` of two literals itself, and then gives only -1, 0 or 1. */
function foldStringComparison(
  context: Context,
  { callee, arguments: values }: ExpressionOf<'call'>,
): Operand | null {
  const [first, second] = values.flatMap(({ kind, token }) =>
    kind === 'literal' && token.kind === 'string' ? [token.text] : [],
  );
  if (callee.kind !== 'name' || callee.token.text !== 'strcmp' || second === undefined) return null;
  const isLibrary = listOverloads(findName(context, callee.name)).every(({ node }) =>
    isPreludeToken(node.token),
  );
  return isLibrary
    ? createValue(INT, createConstant(Number(first > second) - Number(first < second)))
    : null;
}

/** Binds `object.*member` and `(object.*member)(arguments)`, whose object is evaluated first. */
function bindMemberPointerAccess(context: Context, node: ExpressionOf<'call'>): Operand {
  const [objectOperand, ...operands] = bindArguments(context, node.arguments);
  const member = bindExpression(context, node.callee);
  const effects: Expression[] = [];
  const object = captureOperand(materialize(context, objectOperand), effects);
  const { type, category, code } = callOperand(context, member, [object, ...operands]);
  const isField = member.type.kind === 'pointer' && !member.type.isToMethod;
  return {
    type: isField && object.type.isConst && operands.length === 0 ? setConst(type, true) : type,
    category,
    code: createSequence(effects, code),
  };
}

export function bindCall(context: Context, node: ExpressionOf<'call'>): Operand {
  const { callee } = node;
  if (isMemberPointerAccess(node)) return bindMemberPointerAccess(context, node);
  if (callee.kind === 'member' && callee.token.text === 'flip' && node.arguments.length === 0) {
    const bit = bindExpression(context, callee.object);
    if (bit.isProxy) return applyBinary(context, '^=', bit, createValue(BOOL, TRUE));
  }
  if (callee.kind !== 'name')
    return callOperand(
      context,
      bindExpression(context, callee),
      bindArguments(context, node.arguments),
    );
  const { name } = callee;
  const resolveExplicitArguments = () =>
    name.last.templateArguments && resolveTemplateArguments(context, name.last.templateArguments);
  const intrinsic = isPreludeToken(callee.token) ? findIntrinsic(name.last.text) : undefined;
  if (intrinsic)
    return intrinsic(
      context,
      (resolveExplicitArguments() ?? []).flatMap((argument) =>
        argument.kind === 'type' ? [argument.getType()] : [],
      ),
      bindArguments(context, node.arguments),
    );

  const folded = foldStringComparison(context, node);
  if (folded) return folded;
  const symbol = findName(context, name);
  if (symbol?.kind === 'type' || (findTemplate(symbol)?.node.kind ?? 'variable') !== 'variable')
    return bindConstruction(
      context,
      { kind: 'namedType', name },
      { style: 'direct', arguments: node.arguments },
    );
  const usesArgumentLookup =
    !isQualified(name) &&
    (!symbol || (symbol.kind === 'overloads' && !symbol.functions[0].membership));
  if (!usesArgumentLookup)
    return callOperand(
      context,
      bindSymbol(context, symbol ?? failUnknownName(context, name, 'unknownName'), name),
      bindArguments(context, node.arguments),
    );
  const operands = bindArguments(context, node.arguments);
  const functions = [
    ...new Set([
      ...listVisibleFunctions(listOverloads(symbol), name.last.token),
      ...listAssociatedFunctions(
        context,
        name.last.text,
        operands.map(({ type }) => type),
      ),
    ]),
  ];
  // The iterators of `vector` and `string` are pointers here, but classes of `std` in g++.
  const hasIterator = operands.some(({ type }) => type.kind === 'pointer');
  if (
    hasIterator &&
    !findBestOverload(context, functions, {
      operands,
      templateArguments: resolveExplicitArguments(),
    })
  )
    functions.push(
      ...listOverloads(getStandardScope(context).symbols.get(name.last.text)).filter(
        ({ template }) => template,
      ),
    );
  if (functions.length === 0) failUnknownName(context, name, 'unknownName');
  return callOperand(
    context,
    {
      category: 'prvalue',
      code: NULL,
      type: {
        kind: 'overloads',
        key: '',
        name: name.last.text,
        functions,
        templateArguments: resolveExplicitArguments(),
        receiver: null,
        isQualified: false,
      },
    },
    operands,
  );
}

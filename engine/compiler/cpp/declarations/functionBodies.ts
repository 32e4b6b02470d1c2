import {
  callLibrary,
  createAssignment,
  createConstant,
  createLocal,
  createTemporary,
  evaluate,
  FALSE,
  readField,
  readVariable,
} from '../../ir/builders';
import type { Expression, IrFunction, Statement } from '../../ir/nodes';
import type { Context } from '../model/Compilation';
import { attempt, enterScope, fail } from '../model/Compilation';
import { createLvalue, createVariableOperand } from '../model/operands';
import type { FunctionSymbol, TemplateDefinition } from '../model/symbols';
import {
  createFunctionSymbol,
  createValueSymbol,
  hasReceiver,
  isConstructor,
  Scope,
} from '../model/symbols';
import { removeReference, setConst, VOID } from '../model/types';
import { bindStatements, getLocation } from '../statements/bindStatement';
import type { FunctionNode } from '../syntax/syntaxTree';
import { isQualified } from '../syntax/syntaxTree';
import { listOutOfLineDefinitions } from '../templates/declareTemplate';
import { bindConstructorBody, bindDefaultedAssignment, bindDestructorBody } from './constructors';
import { declareParameters, getSignature, hasSameParameters, isPassedByValue } from './functions';
import { isPreludeToken } from '../syntax/tokens';

function findOutOfLineDefinition(
  context: Context,
  symbol: FunctionSymbol,
): TemplateDefinition<FunctionNode> | undefined {
  for (const { node, scope, parameters } of symbol.membership
    ? listOutOfLineDefinitions(context, symbol.membership.owner, symbol.node.name.last.text)
    : []) {
    if (node.kind !== 'function') continue;
    const candidate = createFunctionSymbol(node, scope);
    const isMatch = symbol.template
      ? parameters.length > 0 && node.type.parameters.length === symbol.node.type.parameters.length
      : attempt(context, () => hasSameParameters(context, symbol, candidate));
    if (isMatch) return { node, scope, parameters };
  }
  return undefined;
}

/** For an instance, the result's scope binds the template's parameters as the definition names them. */
export function findDefinition(
  context: Context,
  symbol: FunctionSymbol,
): TemplateDefinition<FunctionNode> | undefined {
  if (symbol.definition || !symbol.instanceOf)
    return symbol.definition ?? findOutOfLineDefinition(context, symbol);
  const { template, bindings } = symbol.instanceOf;
  const definition = findDefinition(context, template);
  if (!definition) return undefined;
  const scope = new Scope(definition.scope);
  [...bindings.values()].forEach((argument, index) =>
    scope.symbols.set(definition.parameters[index]?.name, argument),
  );
  return { ...definition, scope };
}

/** Schedules the binding of the function's body, and returns the function that it will fill. */
export function requestFunction(context: Context, symbol: FunctionSymbol): IrFunction {
  const { compilation } = context;
  if (symbol.node.specifiers.has('constexpr') || symbol.node.specifiers.has('default'))
    compilation.constexprFunctions.set(symbol.ir, symbol);
  if (symbol.state === 'declared' && !context.isUnevaluated) {
    symbol.state = 'requested';
    compilation.defer(() => bindFunctionBody(context, symbol));
  }
  return symbol.ir;
}

/** Inside a closure's call operator, the captures are variables and `this` is the captured one. */
function enterReceiver(context: Context, symbol: FunctionSymbol, receiver: Expression): Context {
  const owner = symbol.membership?.owner;
  if (!owner) return context;
  const isConst = symbol.node.type.qualifiers.has('const');
  if (!owner.captures || symbol.name !== 'operator()')
    return { ...context, self: createLvalue(setConst(owner.type, isConst), receiver) };
  const inner = enterScope(context);
  for (const { name, type, member, token, isPackElement, isVolatile } of owner.captures) {
    const operand = createVariableOperand(
      isConst ? setConst(type, true) : type,
      readField(receiver, member),
    );
    const variable = { ...createValueSymbol(operand, token), frame: context.frame, isVolatile };
    const pack = inner.scope.symbols.get(name);
    if (name === 'this') inner.self = operand;
    else if (pack?.kind === 'pack') pack.items.push(variable);
    else
      inner.scope.symbols.set(name, isPackElement ? { kind: 'pack', items: [variable] } : variable);
  }
  return inner;
}

function bindOrdinaryBody(
  context: Context,
  symbol: FunctionSymbol,
  node: FunctionNode,
): Statement[] {
  const { frame } = context;
  const [first] = node.returnedValues;
  const name = first?.kind === 'name' && !isQualified(first.name) ? first.name.last.text : null;
  if (
    name !== null &&
    node.returnedValues.every((value) => value?.kind === 'name' && value.token.text === name)
  )
    frame.namedResult = { name, isReturned: createTemporary() };
  const body = bindStatements(context, node.body ?? []);
  const signature = getSignature(context, symbol);
  signature.returns ??= VOID;
  if (frame.namedResult?.symbol)
    body.unshift(evaluate(createAssignment(frame.namedResult.isReturned, FALSE)));
  if (
    signature.returns.kind === 'void' ||
    symbol.name === 'main' ||
    body[body.length - 1]?.kind === 'return'
  )
    return body;
  const failure = callLibrary(
    'throwFault',
    createConstant('unsupported'),
    createConstant(`'${symbol.name}' ended without returning a value`),
  );
  return [...body, { ...evaluate(failure), location: getLocation(node.token) }];
}

/**
 * A destructor counts even if it is `noexcept(false)`, because unwinding from one is not supported.
 * The condition of `noexcept(condition)` is not evaluated, so any but `false` counts.
 */
function isNonThrowing({ name, node }: FunctionSymbol): boolean {
  const { qualifiers } = node.type;
  return name === '~' || qualifiers.has('throw') || qualifiers.has('noexcept');
}

export function bindFunctionBody({ compilation }: Context, symbol: FunctionSymbol): void {
  if (symbol.state === 'bound') return;
  const { site } = compilation;
  const outer = compilation.createContext(symbol.scope, { symbol });
  const definition = findDefinition(outer, symbol);
  const isDefaulted = symbol.node.specifiers.has('default');
  if (!definition && !isDefaulted)
    fail(outer, 'cppUndefinedSymbol', { name: symbol.node.token.text });
  symbol.state = 'bound';
  const node = definition?.node ?? symbol.node;
  const signature = getSignature(outer, symbol);
  const { ir } = symbol;
  const addParameter = () => readVariable(ir.parameters[ir.parameters.push(createLocal()) - 1]);

  const definitionContext = { ...outer, scope: definition?.scope ?? symbol.scope };
  const context = enterScope(
    hasReceiver(symbol)
      ? enterReceiver(definitionContext, symbol, addParameter())
      : definitionContext,
  );
  context.scope.function = symbol;
  const operands = signature.parameters.map((type) =>
    createVariableOperand(
      isPassedByValue(symbol, type) ? removeReference(type) : type,
      addParameter(),
    ),
  );
  declareParameters(context, node, signature, (_type, index) => operands[index]);
  if (isConstructor(symbol))
    ir.body = bindConstructorBody(context, symbol, node, operands, addParameter());
  else if (symbol.name === '~') ir.body = bindDestructorBody(context, node, addParameter());
  else
    ir.body = isDefaulted
      ? bindDefaultedAssignment(context, symbol, operands)
      : bindOrdinaryBody(context, symbol, node);
  if (!isDefaulted && !isPreludeToken(node.token) && isNonThrowing(symbol))
    compilation.nonThrowingFunctions.push(symbol);
  compilation.site = site;
}

/** Builds a function that the generated code needs, such as the destructor of an array. */
export function createHelperFunction(
  context: Context,
  parameterCount: number,
  bindResult: (context: Context, ...parameters: Expression[]) => Expression,
): IrFunction {
  const parameters = Array.from({ length: parameterCount }, createLocal);
  return {
    parameters,
    body: [
      {
        kind: 'return',
        value: bindResult({ ...context, frame: {} }, ...parameters.map(readVariable)),
      },
    ],
  };
}

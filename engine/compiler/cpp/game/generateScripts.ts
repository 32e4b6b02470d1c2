import { captureValue, createSequence } from '../../ir/builders';
import type { Expression, IrFunction, IrScript } from '../../ir/nodes';
import type { SharedFunction } from '../../languageFrontEnd';
import { createHelperFunction } from '../declarations/functionBodies';
import { getReturnType, getSignature } from '../declarations/functions';
import { isAbstract } from '../declarations/virtualFunctions';
import { callOverloads } from '../expressions/calls';
import { initialize } from '../expressions/initialization';
import { bindFullExpression } from '../expressions/lifetimes';
import { findBestOverload } from '../expressions/overloadResolution';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import { findInScope } from '../model/lookup';
import { createLvalue } from '../model/operands';
import type { ClassSymbol, FunctionSymbol } from '../model/symbols';
import { hasReceiver, listOverloads } from '../model/symbols';
import { formatFunction } from '../syntax/formatSyntax';
import { isPreludeToken } from '../syntax/tokens';
import { toSnakeCase } from './cppNames';
import { SCRIPT_EVENTS } from './gameLibraries';
import { exportValue, findScriptBase, findValueType, importValue } from './gameplayValues';
import { applyFieldValue, listInspectorFields } from './scriptFields';

/** The `Script` subclass of each file: the one that is named like the file, or else the first. */
export function findScriptClasses(context: Context): Map<string, ClassSymbol> {
  const classesByPath = new Map<string, ClassSymbol>();
  for (const symbol of context.compilation.userClasses) {
    if (!symbol.node || !findScriptBase(context, symbol) || isAbstract(symbol)) continue;
    // A class that is declared in a header can also be attached through the file that defines its methods.
    const tokens = [
      symbol.node.token,
      ...symbol.methods.flatMap(({ definition }) => definition?.node.token ?? []),
    ];
    for (const { path } of tokens.map(({ file }) => file))
      if (!classesByPath.has(path) || `/${path}`.includes(`/${symbol.name}.`))
        classesByPath.set(path, symbol);
  }
  return classesByPath;
}

/** The result takes the receiver (or an element that it ignores), and then gameplay values. */
function createEntryPoint(context: Context, symbol: FunctionSymbol): IrFunction {
  const { parameters } = getSignature(context, symbol);
  return createHelperFunction(
    { ...context, scope: symbol.scope },
    parameters.length + 1,
    (inner, state, ...values) =>
      bindFullExpression(inner, () => {
        const receiver = symbol.membership && createLvalue(symbol.membership.owner.type, state);
        const result = callOverloads(inner, symbol.name, [symbol], {
          receiver,
          isQualified: true,
          operands: values.map((value, index) => importValue(inner, value, parameters[index])),
        });
        return hasReceiver(symbol) ? result.code : exportValue(inner, result);
      }),
  );
}

/** A handler may leave out trailing parameters of its event, and need not say `override`. */
function canHandle(context: Context, handler: FunctionSymbol, event: FunctionSymbol): boolean {
  const listValueTypes = (symbol: FunctionSymbol) =>
    getSignature(context, symbol).parameters.map((type) => findValueType(context, type));
  return (
    hasReceiver(handler) &&
    !handler.template &&
    listValueTypes(handler).every(
      (type, index) => type !== null && type === listValueTypes(event)[index],
    )
  );
}

function listHandlers(context: Context, script: ClassSymbol): IrScript['handlers'] {
  const base = findScriptBase(context, script) as ClassSymbol;
  return SCRIPT_EVENTS.flatMap(({ key, memberName }) => {
    const name = toSnakeCase(memberName);
    const namesakes = listOverloads(findInScope(context, script.scope, name)).filter(
      ({ node }) => !isPreludeToken(node.token),
    );
    if (namesakes.length === 0) return [];
    const [event] = listOverloads(base.scope.symbols.get(name));
    const handler = namesakes.find((candidate) => canHandle(context, candidate, event));
    context.compilation.moveSite((handler ?? namesakes[0]).node.token);
    if (!handler) fail(context, 'invalidEventHandler', { signature: formatFunction(event.node) });
    return [{ eventKey: key, filters: {}, target: createEntryPoint(context, handler) }];
  });
}

function createFactory(context: Context, script: ClassSymbol): IrFunction {
  if (script.node) context.compilation.moveSite(script.node.token);
  if (!findBestOverload(context, script.constructors, { operands: [] }))
    fail(context, 'scriptConstructorRequired', { name: script.name });
  return createHelperFunction(
    { ...context, scope: script.scope },
    2,
    (inner, element, fieldValues) => {
      const effects: Expression[] = [];
      const object = captureValue(
        bindFullExpression(inner, () => initialize(inner, script.type, [], 'direct')),
        effects,
      );
      return createSequence(
        [
          ...effects,
          ...listInspectorFields(inner, script).map((field) =>
            applyFieldValue(inner, field, object, element, fieldValues),
          ),
        ],
        object,
      );
    },
  );
}

export function generateScripts(context: Context): IrScript[] {
  return [...findScriptClasses(context)].map(([path, script]) => ({
    origin: { kind: 'code', path },
    create: createFactory(context, script),
    handlers: listHandlers(context, script),
  }));
}

function exportFunction(context: Context, symbol: FunctionSymbol): SharedFunction[] {
  const parameters = getSignature(context, symbol).parameters.flatMap((type, index) => {
    const valueType = findValueType(context, type);
    return valueType
      ? [
          {
            name: symbol.node.type.parameters[index].name?.text ?? `value${index + 1}`,
            type: valueType,
          },
        ]
      : [];
  });
  const returnType = getReturnType(context, symbol);
  const returns = findValueType(context, returnType);
  if (
    parameters.length < symbol.node.type.parameters.length ||
    (!returns && returnType.kind !== 'void')
  )
    return [];
  return [
    {
      name: symbol.membership ? `${symbol.membership.owner.name}.${symbol.name}` : symbol.name,
      parameters,
      returns,
      target: createEntryPoint(context, symbol),
    },
  ];
}

/** Blocks can call a global function or a public static method that has no overload and only types that they know. */
export function generateExportedFunctions(context: Context): SharedFunction[] {
  return context.compilation.userFunctions.flatMap((symbol) => {
    const { membership, scope, node, name, definition } = symbol;
    const isVisible = membership
      ? membership.access === 'public' && !hasReceiver(symbol)
      : scope === context.compilation.globalScope && !node.specifiers.has('static');
    return isVisible &&
      definition &&
      /^(?!main$|operator\W)/.test(name) &&
      listOverloads(scope.symbols.get(name)).length === 1
      ? exportFunction(context, symbol)
      : [];
  });
}

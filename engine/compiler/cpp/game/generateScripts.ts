import type { IrFunction, IrScript } from '../../ir/nodes';
import type { ValueType } from '../../../catalog/gameplayDeclarations';
import type { SharedFunction } from '../../languageFrontEnd';
import { DISPOSAL_EVENT_KEY } from '../../programInterface';
import { createHelperFunction } from '../declarations/functionBodies';
import { getReturnType, getSignature } from '../declarations/functions';
import { isAbstract } from '../declarations/virtualFunctions';
import { callOverloads } from '../expressions/calls';
import { initialize } from '../expressions/initialization';
import { bindFullExpression, needsDestruction, destroyObject } from '../expressions/lifetimes';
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
import {
  selectScriptClasses,
  acceptsPayload,
  createScriptFactory,
  findSharedSignature,
} from '../../scriptClasses/scriptEntryPoints';

/** The `Script` subclass of each file. A class of a header also belongs to the file that defines its methods. */
export function findScriptClasses(context: Context): Map<string, ClassSymbol> {
  return selectScriptClasses(
    context.compilation.userClasses.filter(
      (symbol) => findScriptBase(context, symbol) && !isAbstract(symbol),
    ),
    ({ node, methods }) =>
      [node, ...methods.map(({ definition }) => definition?.node)].flatMap(
        (declaration) => declaration?.token.file.path ?? [],
      ),
  );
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

function listValueTypes(context: Context, symbol: FunctionSymbol): (ValueType | null)[] {
  return getSignature(context, symbol).parameters.map((type) => findValueType(context, type));
}

/** A handler need not say `override`. */
function canHandle(context: Context, handler: FunctionSymbol, event: FunctionSymbol): boolean {
  return (
    hasReceiver(handler) &&
    !handler.template &&
    acceptsPayload(listValueTypes(context, handler), listValueTypes(context, event))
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

/** `element().destroy()` raises `on_destroy` at once. The destructor waits until no method is running. */
function listDestructionHandlers(context: Context, script: ClassSymbol): IrScript['handlers'] {
  if (!needsDestruction(context, script.type)) return [];
  const target = createHelperFunction(context, 1, (inner, state) =>
    destroyObject(inner, script.type, state),
  );
  return [{ eventKey: DISPOSAL_EVENT_KEY, filters: {}, target }];
}

function createFactory(context: Context, script: ClassSymbol): IrFunction {
  if (script.node) context.compilation.moveSite(script.node.token);
  if (!findBestOverload(context, script.constructors, { operands: [] }))
    fail(context, 'scriptConstructorRequired', { name: script.name });
  const inner = { ...context, scope: script.scope, frame: {} };
  return createScriptFactory(
    bindFullExpression(inner, () => initialize(inner, script.type, [], 'direct')),
    (object, element, fieldValues) =>
      listInspectorFields(inner, script).map((field) =>
        applyFieldValue(inner, field, object, element, fieldValues),
      ),
  );
}

export function generateScripts(context: Context): IrScript[] {
  return [...findScriptClasses(context)].map(([path, script]) => ({
    origin: { kind: 'code', path },
    create: createFactory(context, script),
    handlers: [...listHandlers(context, script), ...listDestructionHandlers(context, script)],
  }));
}

function exportFunction(context: Context, symbol: FunctionSymbol): SharedFunction[] {
  const { membership, name, node } = symbol;
  const returnType = getReturnType(context, symbol);
  const signature = findSharedSignature(
    membership ? `${membership.owner.name}.${name}` : name,
    listValueTypes(context, symbol).map((type, index) => ({
      name: node.type.parameters[index].name?.text ?? `value${index + 1}`,
      type,
    })),
    returnType.kind === 'void' ? 'void' : findValueType(context, returnType),
  );
  return signature ? [{ ...signature, target: createEntryPoint(context, symbol) }] : [];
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

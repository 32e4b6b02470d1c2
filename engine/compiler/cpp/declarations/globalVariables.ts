import { callLibrary, createAssignment, evaluate, readVariable } from '../../ir/builders';
import type { Expression, Place, Variable } from '../../ir/nodes';
import { findConstant } from '../expressions/constants';
import { findDestructorValue } from '../expressions/lifetimes';
import type { Context } from '../model/Compilation';
import { createLazy, fail } from '../model/Compilation';
import { findInScope, resolveQualifiers } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createVariableOperand, getZero, createNamedConstant } from '../model/operands';
import type { Membership, ValueSymbol } from '../model/symbols';
import type { Type } from '../model/types';
import { getLocation } from '../statements/bindStatement';
import type { PreparedVariable } from '../statements/prepareVariable';
import { prepareVariable } from '../statements/prepareVariable';
import type { VariableNode } from '../syntax/syntaxTree';
import { isQualified } from '../syntax/syntaxTree';
import { isPreludeToken } from '../syntax/tokens';
import { listOutOfLineDefinitions } from '../templates/declareTemplate';
import { addSymbol } from './declare';
import { resolveType } from './resolveType';
import { listChildExpressions } from '../../ir/traversal';
import { declareStructuredBindings } from '../statements/localVariables';
import { recordStaticVariable } from '../model/noexceptTypes';

/** The objects with static storage that are destroyed when the program ends. */
export const STATIC_OBJECTS: Variable = { storage: 'global' };

const declaredStorage = new WeakMap<ValueSymbol, Place>();

export function createGlobalStorage(type: Type): Place {
  const zero = getZero(type);
  return readVariable({
    storage: 'global',
    initialValue: zero.kind === 'constant' ? zero.value : null,
  });
}

/** Returns the operand for a constant's name, or null if the variable is not one. */
export function findConstantOperand(
  context: Context,
  { type }: PreparedVariable,
  value: Expression,
): Operand | null {
  const constant =
    type.isConst && (type.kind === 'arithmetic' || type.kind === 'enum')
      ? findConstant(context, value)
      : undefined;
  return constant === undefined ? null : createNamedConstant(type, constant);
}

/** Lets constant expressions read the variable in `storage`, if it is `constexpr`. */
export function recordConstant(
  { compilation }: Context,
  { specifiers }: VariableNode,
  storage: Place,
  value: Expression,
): void {
  if (specifiers.has('constexpr') && storage.kind === 'variable')
    compilation.constantInitializers.set(storage.variable, value);
}

/** Returns `value`, and schedules its destruction for the end of the program. */
export function registerStaticObject(context: Context, type: Type, value: Expression): Expression {
  const destructor = findDestructorValue(context, type);
  return destructor
    ? callLibrary('registerObject', readVariable(STATIC_OBJECTS), value, destructor)
    : value;
}

/** Tests for an initializer that calls no function and reads no variable, which runs before all others. */
function isStaticData(context: Context, code: Expression): boolean {
  if (code.kind === 'variable') {
    const initializer = context.compilation.constantInitializers.get(code.variable);
    return (
      code.variable.storage === 'temporary' ||
      (initializer?.kind === 'callLibrary' && initializer.name === 'createStringLiteral')
    );
  }
  if (code.kind === 'assign' && code.target.kind === 'field')
    return [code.target.object, code.value].every((part) => isStaticData(context, part));
  if (code.kind === 'callLibrary' && !/^(createPointer|joinArrays)$/.test(code.name)) return false;
  return (
    !/^(call|callClosure|callVirtual|callGameplay|callExternal|closure|throw)$/.test(code.kind) &&
    listChildExpressions(code).every((child) => isStaticData(context, child))
  );
}

/** `publish` receives the variable before its initializer is bound, which may refer to it. */
export function defineGlobal(
  outer: Context,
  node: VariableNode,
  isEarly: boolean,
  publish?: (operand: Operand) => void,
  existingStorage?: Place,
): Operand {
  const { compilation } = outer;
  const context = compilation.createContext(outer.scope);

  recordStaticVariable(context, node);
  const variable = prepareVariable(context, node, false);
  const storage = existingStorage ?? createGlobalStorage(variable.type);
  const operand = createVariableOperand(variable.type, storage);
  publish?.(operand);
  const value = variable.bindValue();
  recordConstant(context, node, storage, value);
  if (node.bindings) declareStructuredBindings(context, node, operand, undefined);
  const initializers =
    isEarly || isStaticData(context, value)
      ? compilation.earlyInitializers
      : compilation.initializers;
  initializers.push({
    ...evaluate(
      createAssignment(storage, registerStaticObject(context, variable.ownedType, value)),
    ),
    location: getLocation(node.token),
  });
  return findConstantOperand(context, variable, value) ?? operand;
}

function declareWithoutDefinition(context: Context, node: VariableNode, symbol: ValueSymbol): void {
  const type = resolveType(context, node.type);
  const storage = createGlobalStorage(type);
  declaredStorage.set(symbol, storage);
  symbol.isDeclaredOnly = true;
  symbol.getOperand = () => {
    context.compilation.defer(
      () => symbol.isDeclaredOnly && fail(context, 'cppUndefinedSymbol', { name: node.token.text }),
    );
    return createVariableOperand(type, storage);
  };
}

function defineEagerly(context: Context, node: VariableNode, symbol: ValueSymbol): void {
  const publish = (operand: Operand) => void (symbol.getOperand = () => operand);
  symbol.isDeclaredOnly = false;
  publish(defineGlobal(context, node, false, publish, declaredStorage.get(symbol)));
}

/** Declares a variable of a namespace, or a static data member. */
export function declareGlobalVariable(
  context: Context,
  node: VariableNode,
  membership?: Membership,
): void {
  const name = node.name.last.text;
  const scope = resolveQualifiers(context, node.name) ?? context.scope;
  const existing = isQualified(node.name)
    ? findInScope(context, scope, name)
    : scope.symbols.get(name);
  const isDefinition =
    !!node.initializer ||
    (membership ? node.specifiers.has('inline') : !node.specifiers.has('extern'));
  if (existing?.kind === 'value') {
    // An explicit specialization defines the member of one instance of a class template.
    if (node.initializer && scope.owner?.instanceOf && isQualified(node.name))
      existing.isDeclaredOnly = true;
    if (isDefinition && existing.isDeclaredOnly)
      return defineEagerly({ ...context, scope }, node, existing);
    if (!isDefinition || (isQualified(node.name) && !node.initializer)) return;
  }
  if (isQualified(node.name)) fail(context, existing ? 'duplicateName' : 'unknownName', { name });

  const symbol: ValueSymbol = {
    kind: 'value',
    token: node.token,
    membership,
    isVolatile: node.specifiers.has('volatile'),
    getOperand: () => fail(context, null),
  };
  addSymbol(context, name, symbol);
  const isInTemplate = !!membership?.owner.instanceOf;
  if (isInTemplate || isPreludeToken(node.token)) {
    symbol.getOperand = createLazy(context, name, () => {
      const [outOfLine] =
        !isDefinition && membership
          ? listOutOfLineDefinitions(context, membership.owner, name)
          : [];
      const definition = outOfLine?.node.kind === 'variable' ? outOfLine.node : node;
      return defineGlobal({ ...context, scope: outOfLine?.scope ?? scope }, definition, true);
    });
  } else if (isDefinition) defineEagerly(context, node, symbol);
  else declareWithoutDefinition(context, node, symbol);
}

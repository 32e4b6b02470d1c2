import { NULL } from '../../ir/builders';
import { bindExpression } from '../expressions/bindExpression';
import { findConstant } from '../expressions/constants';
import { convertToBoolean } from '../expressions/conversions';
import type { Context } from '../model/Compilation';
import { attempt, enterScope, fail } from '../model/Compilation';
import { resolveQualifiers } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createLvalue, createVariableOperand } from '../model/operands';
import type { FunctionSymbol, Membership, Scope, Signature } from '../model/symbols';
import {
  createFunctionSymbol,
  createValueSymbol,
  isConstructor,
  listOverloads,
} from '../model/symbols';
import type { Type } from '../model/types';
import { hasIdentity, setConst } from '../model/types';
import { formatParameterPatterns } from '../syntax/formatSyntax';
import type { FunctionNode, TemplateParameterNode } from '../syntax/syntaxTree';
import { isQualified } from '../syntax/syntaxTree';
import { isPreludeToken } from '../syntax/tokens';
import { isInstantiatedOnUse } from './classes';
import { addSymbol } from './declare';
import { bindFunctionBody } from './functionBodies';
import { containsAuto, resolveParameterTypes, resolveType } from './resolveType';

/** Declares the parameters of `node` in the current scope. `createOperand` gets the index of each. */
export function declareParameters(
  context: Context,
  node: FunctionNode,
  { parameters, counts }: Signature,
  createOperand: (type: Type, index: number) => Operand,
): void {
  let index = 0;
  node.type.parameters.forEach(({ name, type, packNames }, nodeIndex) => {
    const items = parameters.slice(index, index + counts[nodeIndex]).map((declaredType) => {
      const operand = createOperand(declaredType, index++);
      return {
        ...createValueSymbol(
          type.kind === 'constType' ? { ...operand, type: setConst(operand.type, true) } : operand,
          name ?? undefined,
        ),
        declaredType,
        frame: context.frame,
      };
    });
    if (name) addSymbol(context, name.text, packNames ? { kind: 'pack', items } : items[0]);
  });
}

export function getSignature({ compilation }: Context, symbol: FunctionSymbol): Signature {
  if (symbol.signature) return symbol.signature;
  const { node } = symbol;
  const context = enterScope(compilation.createContext(symbol.scope, {}));
  const groups = node.type.parameters.map((parameter) => resolveParameterTypes(context, parameter));
  const defaultValues = groups.flatMap((group, index) =>
    group.map(() => node.type.parameters[index].defaultValue),
  );
  const signature: Signature = {
    parameters: groups.flat(),
    defaultValues,
    counts: groups.map(({ length }) => length),
    returns: null,
  };
  if (!containsAuto(node.type.target)) {
    // A trailing return type can name the parameters.
    declareParameters(context, node, signature, (type) => createVariableOperand(type, NULL));
    signature.returns = resolveType(
      {
        ...context,
        self: symbol.membership ? createLvalue(symbol.membership.owner.type, NULL) : null,
      },
      node.type.target,
    );
  }
  return (symbol.signature = signature);
}

export function getReturnType(context: Context, symbol: FunctionSymbol): Type {
  const signature = getSignature(context, symbol);
  if (!signature.returns) bindFunctionBody(context, symbol);
  return signature.returns ?? fail(context, 'cannotInferType');
}

/** Evaluates the `requires` clause of a library function. */
export function isConstraintSatisfied({ compilation }: Context, symbol: FunctionSymbol): boolean {
  const { constraint } = symbol.node;
  if (!constraint) return true;
  const context = { ...compilation.createContext(symbol.scope, {}), isUnevaluated: true };
  return (symbol.isConstraintSatisfied ??=
    attempt(context, () =>
      findConstant(context, convertToBoolean(context, bindExpression(context, constraint))),
    ) === true);
}

/** The library takes a constant reference to a scalar by value, which spares the caller a cell. */
export function isPassedByValue(symbol: FunctionSymbol, type: Type): boolean {
  const isScalarReference =
    type.kind === 'reference' && !hasIdentity(type.target) && !!type.target.isConst;
  const isWrittenConst = symbol.node.type.parameters.some(
    ({ type: node }) => node.kind === 'lvalueReferenceType' && node.target.kind === 'constType',
  );
  return (
    isScalarReference &&
    isWrittenConst &&
    isPreludeToken(symbol.node.token) &&
    !symbol.selector &&
    !symbol.node.specifiers.has('virtual')
  );
}

export function hasSameParameters(
  context: Context,
  first: FunctionSymbol,
  second: FunctionSymbol,
): boolean {
  const describe = (symbol: FunctionSymbol) => {
    const { type, name } = symbol.node;
    const parameters = symbol.template
      ? formatParameterPatterns(type, symbol.template.parameters)
      : getSignature(context, symbol)
          .parameters.map(({ key }) => key)
          .join();
    const conversion =
      name.last.conversionType && !symbol.template
        ? getSignature(context, symbol).returns?.key
        : '';
    return [
      !!symbol.template,
      parameters,
      conversion,
      ...['const', '&', '&&'].map((qualifier) => type.qualifiers.has(qualifier)),
    ].join(';');
  };
  return (
    first.node.type.parameters.length === second.node.type.parameters.length &&
    describe(first) === describe(second)
  );
}

export function listDeclaredFunctions(scope: Scope, name: string): FunctionSymbol[] {
  return name === '(constructor)'
    ? (scope.owner?.constructors ?? [])
    : listOverloads(scope.symbols.get(name));
}

export function addFunction(context: Context, symbol: FunctionSymbol): void {
  const { symbols } = context.scope;
  const existing = symbols.get(symbol.name);
  symbol.membership?.owner.methods.push(symbol);
  if (isConstructor(symbol)) symbol.membership?.owner.constructors.push(symbol);
  else if (existing?.kind === 'overloads')
    symbols.set(symbol.name, { ...existing, functions: [...existing.functions, symbol] });
  else addSymbol(context, symbol.name, { kind: 'overloads', functions: [symbol] });
}

function redeclareFunction(
  context: Context,
  existing: FunctionSymbol,
  { node, definition }: FunctionSymbol,
): void {
  if (existing.membership && !definition) {
    if (!node.specifiers.has('default')) fail(context, 'duplicateName', { name: node.token.text });
    existing.node = {
      ...existing.node,
      specifiers: new Set([...existing.node.specifiers, 'default']),
    };
  }
  if (definition && existing.definition && !existing.membership?.owner.instanceOf)
    fail(context, 'duplicateName', { name: node.token.text });
  existing.definition = definition ?? existing.definition;
  if (!existing.template)
    node.type.parameters.forEach(
      ({ defaultValue }, index) =>
        (getSignature(context, existing).defaultValues[index] ??= defaultValue),
    );
}

export function declareFunction(
  context: Context,
  node: FunctionNode,
  membership?: Membership,
  templateParameters?: TemplateParameterNode[],
): void {
  const isFriend = node.specifiers.has('friend');
  if (isFriend) {
    membership?.owner.friendNames.add(node.name.last.text);
    const isDeclaredElsewhere =
      isQualified(node.name) || !!templateParameters || !!membership?.owner.instanceOf;
    if (!node.body && isDeclaredElsewhere) return;
  }
  const qualifiedScope = resolveQualifiers(context, node.name);
  const homeScope =
    qualifiedScope ?? (membership && !isFriend ? context.scope : context.scope.namespace);
  const symbol = createFunctionSymbol(
    node,
    qualifiedScope ?? context.scope,
    isFriend ? undefined : membership,
  );
  if (templateParameters)
    symbol.template = { parameters: templateParameters, instances: new Map() };
  if (node.body)
    symbol.definition = { node, scope: symbol.scope, parameters: templateParameters ?? [] };
  if (isPreludeToken(node.token)) return addFunction({ ...context, scope: homeScope }, symbol);
  if (node.specifiers.has('untyped') && !homeScope.owner) fail(context, 'expectedType');

  const isLazy = isInstantiatedOnUse(context.scope);
  if (!templateParameters && !isLazy) getSignature(context, symbol);
  const isOwn = (candidate: FunctionSymbol) =>
    !isPreludeToken(candidate.node.token) && candidate.membership?.owner === homeScope.owner;
  const existing =
    isLazy && !isFriend
      ? undefined
      : listDeclaredFunctions(homeScope, symbol.name).find(
          (candidate) => isOwn(candidate) && hasSameParameters(context, candidate, symbol),
        );
  symbol.isHiddenFriend = isFriend;
  if (existing && !isFriend) existing.isHiddenFriend = false;
  if (existing) redeclareFunction(context, existing, symbol);
  else if (qualifiedScope) fail(context, 'cppNoMatchingDeclaration', { name: node.token.text });
  else addFunction({ ...context, scope: homeScope }, symbol);
  if (templateParameters || isLazy) return;
  const declared = existing ?? symbol;
  if (!existing) context.compilation.userFunctions.push(symbol);
  if (node.body && isFriend) context.compilation.defer(() => bindFunctionBody(context, declared));
  else if (node.body && !membership) bindFunctionBody(context, declared);
}

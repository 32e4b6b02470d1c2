import { createConstant } from '../../ir/builders';
import { wrapInteger } from '../../ir/numericTypes';
import type { IntegerType } from '../../ir/numericTypes';
import { bindExpression } from '../expressions/bindExpression';
import { findConstant, requireConstant } from '../expressions/constants';
import { convertToBoolean } from '../expressions/conversions';
import type { Context } from '../model/Compilation';
import { createLazy, fail } from '../model/Compilation';
import { failUnknownName, findName } from '../model/lookup';
import { createValue } from '../model/operands';
import type { EnumSymbol, Membership, NameSymbol } from '../model/symbols';
import { createTypeSymbol, createValueSymbol, listOverloads, Scope } from '../model/symbols';
import type { Type } from '../model/types';
import { formatType, INT, isFloating, LONG } from '../model/types';
import type { DeclarationNode, DeclarationOf } from '../syntax/syntaxTree';
import { isPreludeToken } from '../syntax/tokens';
import { declareTemplate, declareDeductionGuide } from '../templates/declareTemplate';
import { declareClass } from './classes';
import { declareFunction } from './functions';
import { declareGlobalVariable } from './globalVariables';
import { resolveType } from './resolveType';
import { expandPack } from '../templates/packs';

/** A variable or function may share its name with a class, which `struct name` then finds. */
export function addSymbol(context: Context, name: string, symbol: NameSymbol): void {
  const { symbols } = context.scope;
  const existing = symbols.get(name);
  if (existing?.kind === 'type' && symbol.kind !== 'type' && symbol.kind !== 'template')
    symbols.set(`struct ${name}`, existing);
  else if (existing) fail(context, 'duplicateName', { name });
  symbols.set(name, symbol);
}

function declareEnum(context: Context, node: DeclarationOf<'enum'>, membership?: Membership): void {
  const { token, isScoped } = node;
  const underlyingType = node.underlyingType ? resolveType(context, node.underlyingType) : INT;
  if (underlyingType.kind !== 'arithmetic' || isFloating(underlyingType))
    fail(context, 'invalidBaseType', { type: formatType(underlyingType) });
  if (!node.enumerators) return;
  const symbol: EnumSymbol = { scope: new Scope(context.scope), isScoped, underlyingType };
  const type: Type = {
    kind: 'enum',
    key: context.compilation.createKey(token.text, context.scope),
    symbol,
  };
  addSymbol(context, token.text, { ...createTypeSymbol(type, token), membership });
  const inner = { ...context, scope: symbol.scope };
  const declareEnumerator = (name: string, value: bigint, valueType: Type) =>
    createValueSymbol(
      createValue(
        valueType,
        createConstant(
          wrapInteger(
            value,
            (valueType === LONG ? LONG : symbol.underlyingType).numeric as IntegerType,
          ),
        ),
      ),
      node.enumerators?.find((item) => item.name.text === name)?.name,
    );
  const values = new Map<string, bigint>();
  let next = 0n;
  for (const { name, value } of node.enumerators) {
    context.compilation.moveSite(name);
    if (value) next = requireConstant(inner, bindExpression(inner, value));
    if (!node.underlyingType && next !== BigInt.asIntN(32, next)) symbol.underlyingType = LONG;
    addSymbol(inner, name.text, declareEnumerator(name.text, next, symbol.underlyingType));
    values.set(name.text, next++);
  }
  symbol.isUnsigned =
    !isScoped && !node.underlyingType && [...values.values()].every((value) => value >= 0n);
  for (const [name, value] of values) {
    const enumerator = { ...declareEnumerator(name, value, type), membership };
    symbol.scope.symbols.set(name, { ...enumerator, membership: undefined });
    if (!isScoped) addSymbol(context, name, enumerator);
  }
}

function declareAlias(
  context: Context,
  { token, type }: DeclarationOf<'alias'>,
  membership?: Membership,
): void {
  const getType = createLazy(context, token.text, () => resolveType(context, type));
  if (!isPreludeToken(token)) getType();
  const existing = context.scope.symbols.get(token.text);
  if (existing?.kind !== 'type' || existing.getType().key !== getType().key)
    addSymbol(context, token.text, { kind: 'type', token, membership, getType });
}

function declareNamespace(
  context: Context,
  { token, isInline, members }: DeclarationOf<'namespace'>,
): void {
  const { libraryScope, globalScope } = context.compilation;
  const existing =
    context.scope.symbols.get(token.text) ??
    (context.scope === globalScope ? libraryScope.symbols.get(token.text) : undefined);
  const scope = existing?.kind === 'namespace' ? existing.scope : new Scope(context.scope, true);
  if (existing?.kind !== 'namespace')
    addSymbol(context, token.text, { kind: 'namespace', token, scope });
  if (isInline) context.scope.usedNamespaces.push(scope);
  // What a program adds to `std` also sees the program's own names.
  const isReopenedLibrary = !isPreludeToken(token) && scope.parent === libraryScope;
  if (isReopenedLibrary) scope.usedNamespaces.push(globalScope);
  declareAll({ ...context, scope }, members);
}

function declareUsing(
  context: Context,
  node: DeclarationOf<'usingDirective' | 'usingDeclaration' | 'namespaceAlias'>,
  membership?: Membership,
  scope = context.scope,
): void {
  const { kind, token, name, isPack } = node;
  if (isPack) {
    for (const inner of expandPack(
      context,
      name.qualifiers.map(({ text }) => text),
    ))
      declareUsing(inner, { ...node, isPack: false }, membership, scope);
    return;
  }
  const symbol =
    findName(context, name, kind !== 'usingDeclaration') ??
    failUnknownName(context, name, 'unknownName');
  if (kind === 'usingDeclaration') {
    const { text } = name.last;
    const functions = [
      ...new Set([...listOverloads(scope.symbols.get(text)), ...listOverloads(symbol)]),
    ];
    if (symbol.kind === 'overloads')
      scope.symbols.set(text, { kind: 'overloads', functions, membership });
    else if (!scope.symbols.has(text))
      scope.symbols.set(
        text,
        membership && symbol.kind === 'field' ? { ...symbol, membership } : symbol,
      );
  } else if (symbol.kind !== 'namespace') fail(context, 'unknownName', { name: name.last.text });
  else if (kind === 'namespaceAlias') addSymbol(context, token.text, symbol);
  else if (!scope.usedNamespaces.includes(symbol.scope)) scope.usedNamespaces.push(symbol.scope);
}

/** Declares anything but a field or a local variable. */
export function declare(context: Context, node: DeclarationNode, membership?: Membership): void {
  context.compilation.moveSite(node.token);
  switch (node.kind) {
    case 'variable':
      return declareGlobalVariable(context, node, membership);
    case 'function':
      return declareFunction(context, node, membership);
    case 'class':
      return declareClass(context, node, membership);
    case 'enum':
      return declareEnum(context, node, membership);
    case 'alias':
      return declareAlias(context, node, membership);
    case 'namespace':
      return declareNamespace(context, node);
    case 'template':
      return declareTemplate(context, node, membership);
    case 'usingDirective':
    case 'usingDeclaration':
    case 'namespaceAlias':
      return declareUsing(context, node, membership);
    case 'deductionGuide':
      return declareDeductionGuide(context, node, []);
    case 'staticAssert': {
      const condition = convertToBoolean(context, bindExpression(context, node.condition));
      if (findConstant(context, condition) === false) fail(context, 'cppAssertionFailed');
      return;
    }
    default:
      fail(context, 'misplacedKeyword', { keyword: 'friend' });
  }
}

export function declareAll(context: Context, nodes: readonly DeclarationNode[]): void {
  for (const node of nodes) context.compilation.recover(() => declare(context, node));
}

import { completeClass } from '../declarations/classes';
import type { Name, NamePart } from '../syntax/syntaxTree';
import { isQualified } from '../syntax/syntaxTree';
import { isPreludeToken } from '../syntax/tokens';
import {
  instantiateTemplate,
  resolveComparedArguments,
  resolveTemplateArguments,
} from '../templates/instantiation';
import type { Context } from './Compilation';
import { fail, failUnsupported, PROBE_NAME } from './Compilation';
import type {
  ClassSymbol,
  FunctionSymbol,
  Membership,
  NameSymbol,
  Scope,
  TemplateSymbol,
} from './symbols';
import { listOverloads } from './symbols';
import type { Type } from './types';
import { formatType, removeReference, setConst } from './types';
import { resolveType } from '../declarations/resolveType';
import { instantiateStandardClass } from '../templates/functionTemplates';
import { isComparingTemplate } from './noexceptTypes';

function isTypeLike(symbol: NameSymbol): boolean {
  return symbol.kind !== 'value' && symbol.kind !== 'field' && symbol.kind !== 'overloads';
}

/** Overloads from two scopes combine. Of any other two symbols, `first` wins. */
function mergeSymbols(first?: NameSymbol, second?: NameSymbol): NameSymbol | undefined {
  if (first?.kind !== 'overloads' || second?.kind !== 'overloads') return first ?? second;
  return { kind: 'overloads', functions: [...new Set([...first.functions, ...second.functions])] };
}

function findInBases(
  context: Context,
  owner: ClassSymbol,
  name: string,
  isType: boolean,
): NameSymbol | undefined {
  const found = owner.bases.flatMap(
    ({ symbol }) => findInScope(context, symbol.scope, name, isType) ?? [],
  );
  const getOwner = (symbol: NameSymbol) =>
    (symbol.membership ?? listOverloads(symbol)[0]?.membership)?.owner as ClassSymbol;
  const visible = new Set(
    found.filter(
      (symbol) => !found.some((other) => getOwner(other)?.ancestors.has(getOwner(symbol))),
    ),
  );
  if (visible.size > 1) fail(context, 'ambiguousName', { name });
  return [...visible][0];
}

/** Searches one scope, with its bases or the namespaces that it uses. */
export function findInScope(
  context: Context,
  scope: Scope,
  name: string,
  isType = false,
  visited?: Scope[],
): NameSymbol | undefined {
  let symbol = scope.symbols.get(name);
  if (symbol && isType && !isTypeLike(symbol)) symbol = scope.symbols.get(`struct ${name}`);
  if (scope.owner && !symbol && scope.owner.bases.length > 0)
    return findInBases(context, scope.owner, name, isType);
  for (const used of scope.usedNamespaces) {
    if (!visited?.includes(used))
      symbol = mergeSymbols(
        symbol,
        findInScope(context, used, name, isType, [...(visited ?? []), scope]),
      );
  }
  return symbol;
}

function isLibrarySymbol(symbol: NameSymbol): boolean {
  const token = symbol.token ?? listOverloads(symbol)[0]?.node.token;
  return !!token && isPreludeToken(token);
}

export function findUnqualified(
  context: Context,
  name: string,
  isType = false,
): NameSymbol | undefined {
  for (let scope: Scope | null = context.scope; scope; scope = scope.parent) {
    const skipsBases = scope.owner?.hasOnlyDependentBases && !scope.symbols.has(name);
    const outer =
      skipsBases &&
      scope.parent &&
      findUnqualified({ ...context, scope: scope.parent }, name, isType);
    if (outer && !isLibrarySymbol(outer)) return outer;
    const symbol = findInScope(context, scope, name, isType);
    if (symbol?.kind !== 'overloads' || scope.owner) {
      if (symbol) return symbol;
    } else
      return mergeSymbols(
        symbol,
        scope.parent
          ? findUnqualified({ ...context, scope: scope.parent.namespace }, name)
          : undefined,
      );
  }
  return undefined;
}

export function findMember(
  context: Context,
  scope: Scope,
  name: string,
  isType = false,
): NameSymbol | undefined {
  if (name === PROBE_NAME) context.compilation.onProbe?.(context, scope);
  return findInScope(context, scope, name, isType);
}

export function getTypeScope(context: Context, type: Type): Scope {
  // A pointer stands for the iterator of a `vector`, which has member types in g++.
  if (type.kind === 'pointer')
    return getTypeScope(
      context,
      instantiateStandardClass(context, 'iterator_traits', [setConst(type, false)]),
    );
  if (type.kind === 'class') completeClass(context, type.symbol, true);
  if (type.kind !== 'class' && type.kind !== 'enum')
    fail(context, 'invalidOperands', { operator: '::', types: formatType(type) });
  return type.symbol.scope;
}

/** Inside a class template, the class's own name also stands for the template. */
export function findTemplate(symbol: NameSymbol | undefined): TemplateSymbol | undefined {
  if (symbol?.kind !== 'type') return symbol?.kind === 'template' ? symbol : undefined;
  const type = symbol.getType();
  if (type.kind === 'template') return type.symbol;
  return type.kind === 'class' ? type.symbol.instanceOf?.template : undefined;
}

/** Applies the template arguments of `part`, unless `symbol` is a function. */
export function applyTemplateArguments(
  context: Context,
  symbol: NameSymbol,
  part: NamePart,
): NameSymbol {
  if (!part.templateArguments || symbol.kind === 'overloads') return symbol;
  const template =
    findTemplate(symbol) ?? fail(context, 'wrongTypeArgumentCount', { name: part.text });
  const resolveArguments =
    !isPreludeToken(part.token) && isComparingTemplate(template)
      ? resolveComparedArguments
      : resolveTemplateArguments;
  return instantiateTemplate(context, template, resolveArguments(context, part.templateArguments));
}

/** Returns the scope that the qualifiers of `name` denote, or null if it has none. */
export function resolveQualifiers(context: Context, name: Name): Scope | null {
  const { globalScope, libraryScope } = context.compilation;
  let scope: Scope | null = name.isGlobal
    ? isPreludeToken(name.last.token)
      ? libraryScope
      : globalScope
    : null;
  for (const part of name.qualifiers) {
    if (part.qualifierType) {
      scope = getTypeScope(context, removeReference(resolveType(context, part.qualifierType)));
      continue;
    }
    const found: NameSymbol =
      findPart(context, scope, part.text, true) ??
      (scope === getStandardScope(context)
        ? failUnsupported(context, `std::${part.text}`)
        : fail(context, 'unknownName', { name: part.text }));
    const symbol = applyTemplateArguments(context, found, part);
    if (symbol.kind !== 'namespace' && symbol.kind !== 'type')
      fail(context, 'wrongTypeArgumentCount', { name: part.text });
    scope = symbol.kind === 'namespace' ? symbol.scope : getTypeScope(context, symbol.getType());
  }
  return scope;
}

function findPart(
  context: Context,
  scope: Scope | null,
  name: string,
  isType: boolean,
): NameSymbol | undefined {
  const { compilation } = context;
  if (!scope && name === PROBE_NAME) compilation.onProbe?.(context, null);
  if (!scope) return findUnqualified(context, name, isType);
  const symbol = findMember(context, scope, name, isType);
  const includesCLibrary = scope === compilation.globalScope || scope === getStandardScope(context);
  return includesCLibrary
    ? mergeSymbols(symbol, findInScope(context, compilation.libraryScope, name, isType))
    : symbol;
}

/** Finds the last part of `name`, without applying its template arguments. */
export function findName(context: Context, name: Name, isType = false): NameSymbol | undefined {
  return findPart(context, resolveQualifiers(context, name), name.last.text, isType);
}

export function failUnknownName(
  context: Context,
  name: Name,
  code: 'unknownName' | 'unknownType',
): never {
  const text = [...name.qualifiers, name.last].map((part) => part.text).join('::');
  if (name.qualifiers[0]?.text === 'std') failUnsupported(context, text);
  if (!isQualified(name) && findInScope(context, getStandardScope(context), text))
    fail(context, 'cppMissingNamespace', { name: text });
  fail(context, code, { name: text });
}

export function getStandardScope({ compilation }: Context): Scope {
  const symbol = compilation.libraryScope.symbols.get('std');
  return symbol?.kind === 'namespace' ? symbol.scope : compilation.libraryScope;
}

export function isStandardInstance(context: Context, type: Type, name: string): boolean {
  return (
    type.kind === 'class' &&
    type.symbol.name === name &&
    type.symbol.instanceOf?.template.scope === getStandardScope(context)
  );
}

function addAssociatedNamespaces(type: Type, namespaces: Set<Scope>): void {
  if ('target' in type) addAssociatedNamespaces(type.target, namespaces);
  if (type.kind === 'enum' || type.kind === 'class') namespaces.add(type.symbol.scope.namespace);
  if (type.kind === 'class')
    for (const ancestor of type.symbol.ancestors.keys()) namespaces.add(ancestor.scope.namespace);
}

/** Argument-dependent lookup. */
export function listAssociatedFunctions(
  context: Context,
  name: string,
  types: Type[],
): FunctionSymbol[] {
  const namespaces = new Set<Scope>();
  for (const type of types) {
    if (type.kind === 'class' && type.symbol.instanceOf) completeClass(context, type.symbol, true);
    addAssociatedNamespaces(type, namespaces);
    for (const argument of (type.kind === 'class' && type.symbol.instanceOf?.arguments) || [])
      if (argument.kind === 'type') addAssociatedNamespaces(argument.getType(), namespaces);
  }
  return [...namespaces].flatMap((scope) => listOverloads(scope.symbols.get(name)));
}

export function checkAccess(
  context: Context,
  name: string,
  membership: Membership | undefined,
): void {
  if (!membership || membership.access === 'public') return;
  const { owner, access } = membership;
  for (let scope: Scope | null = context.scope; scope; scope = scope.parent) {
    const current = scope.owner;
    if (current === owner || (current && access === 'protected' && current.ancestors.has(owner)))
      return;
    const friendName = current?.name ?? scope.function?.name;
    if (friendName !== undefined && owner.friendNames.has(friendName)) return;
    // The library's containers use each other's members.
    if (
      scope.function &&
      owner.node &&
      isPreludeToken(scope.function.node.token) &&
      isPreludeToken(owner.node.token)
    )
      return;
  }
  fail(context, 'inaccessibleMember', { name });
}

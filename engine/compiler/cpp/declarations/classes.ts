import { createClass } from '../../ir/builders';
import type { Context } from '../model/Compilation';
import { fail, failUnsupported } from '../model/Compilation';
import { resolveQualifiers } from '../model/lookup';
import { getZero } from '../model/operands';
import type { ClassSymbol, FieldSymbol, Membership } from '../model/symbols';
import { createTypeSymbol, Scope } from '../model/symbols';
import type { Type } from '../model/types';
import { findArrayLength, formatType } from '../model/types';
import type { Access, ClassNode, DeclarationNode, VariableNode } from '../syntax/syntaxTree';
import type { CppToken } from '../syntax/tokens';
import { isPreludeToken } from '../syntax/tokens';
import { selectClassDefinition } from '../templates/instantiation';
import { addSymbol, declare } from './declare';
import { bindFunctionBody } from './functionBodies';
import { resolveType } from './resolveType';
import { declareSpecialMembers, inheritConstructors } from './specialMembers';
import { linkVirtualFunctions } from './virtualFunctions';
import { expandPack } from '../templates/packs';
import { requireConstant } from '../expressions/constants';
import { bindExpression } from '../expressions/bindExpression';
import { exposeUnionMembers, overlayUnionMembers } from './unions';
import { listOutOfLineDefinitions } from '../templates/declareTemplate';
import { isRepeatedBase } from '../model/inheritance';

export function createClassSymbol(name: string, key: string, parent: Scope): ClassSymbol {
  const scope = new Scope(parent);
  const parts = {
    bases: [],
    virtualBases: [],
    ancestors: new Map(),
    fields: [],
    methods: [],
    constructors: [],
    overriders: new Map(),
    friendNames: new Set<string>(),
  };
  const symbol = {
    name,
    node: null,
    scope,
    state: 'declared',
    irClass: createClass(key),
    ...parts,
  } as Omit<ClassSymbol, 'type'> as ClassSymbol;
  symbol.type = { kind: 'class', key, symbol };
  scope.owner = symbol;
  return symbol;
}

/** Returns the class of this name in the current scope, and declares it if there is none. */
export function declareClassName(
  context: Context,
  token: CppToken,
  membership?: Membership,
): ClassSymbol {
  const existing = context.scope.symbols.get(token.text);
  const type = existing?.kind === 'type' ? existing.getType() : null;
  if (type?.kind === 'class') return type.symbol;

  const symbol = createClassSymbol(
    token.text,
    context.compilation.createKey(token.text, context.scope),
    context.scope,
  );
  addSymbol(context, token.text, { ...createTypeSymbol(symbol.type, token), membership });
  return symbol;
}

/** Tests whether the members of `scope` are bound only when they are used. */
export function isInstantiatedOnUse(scope: Scope | null): boolean {
  return !!scope && (!!scope.owner?.instanceOf || isInstantiatedOnUse(scope.parent));
}

function bindInlineMethods(context: Context, symbol: ClassSymbol): void {
  for (const method of symbol.methods)
    if (method.definition && !method.template)
      context.compilation.recover(() => bindFunctionBody(context, method));
}

export function declareClass(context: Context, node: ClassNode, membership?: Membership): void {
  const scope = resolveQualifiers(context, node.name) ?? context.scope;
  const symbol = declareClassName({ ...context, scope }, node.token, membership);
  if (!node.members) return;
  if (symbol.node) fail(context, 'duplicateName', { name: symbol.name });
  symbol.node = node;
  if (isPreludeToken(node.token) || isInstantiatedOnUse(scope)) return;
  context.compilation.userClasses.push(symbol);
  completeClass(context, symbol);
  // The methods of a nested class can use members that the enclosing class declares later.
  if (membership) context.compilation.defer(() => bindInlineMethods(context, symbol));
  else bindInlineMethods(context, symbol);
}

/** Fails unless an object of `type` can be created. */
export function requireCompleteType(context: Context, type: Type): void {
  if (type.kind === 'class') completeClass(context, type.symbol);
  else if (type.kind === 'array' && type.length) requireCompleteType(context, type.target);
  else if (/^(array|void|function|list|overloads|template)$/.test(type.kind))
    fail(context, 'cppIncompleteType', { type: formatType(type) });
}

function declareBases(context: Context, symbol: ClassSymbol, node: ClassNode): void {
  const bases = node.bases.flatMap((base) =>
    (base.isPack ? expandPack(context, base.names) : [context]).map((inner) => ({
      ...base,
      type: resolveType(inner, base.type),
    })),
  );
  const isParameter = (name: string) =>
    !!symbol.instanceOf && !!symbol.scope.parent?.symbols.has(name);
  symbol.hasOnlyDependentBases =
    bases.length > 0 &&
    !isPreludeToken(node.token) &&
    bases.every(({ names }) => names.some(isParameter));
  for (const { type, access, isVirtual } of bases) {
    if (type.kind !== 'class' || type.symbol.node?.specifiers.has('final'))
      fail(context, 'invalidBaseType', { type: formatType(type) });
    const base = type.symbol;
    completeClass(context, base);
    symbol.bases.push({ symbol: base, access, isVirtual });
    symbol.virtualBases = [
      ...new Set([...symbol.virtualBases, ...base.virtualBases, ...(isVirtual ? [base] : [])]),
    ];
    for (const [ancestor, distance] of [[base, 0] as const, ...base.ancestors])
      symbol.ancestors.set(ancestor, distance + 1);
  }
  // An object holds each base's fields and virtual functions once.
  for (const ancestor of symbol.ancestors.keys()) {
    if (isRepeatedBase(symbol, ancestor) && ancestor.fields.length + ancestor.overriders.size > 0)
      fail(context, 'cppRepeatedBase', { type: ancestor.name });
  }
}

function declareField(context: Context, node: VariableNode, membership: Membership): void {
  const { owner } = membership;
  const name = node.token.text;
  const type = resolveType(context, node.type);
  requireCompleteType(context, type);
  if (type.kind === 'array' && findArrayLength(type) === null) fail(context, 'constantRequired');
  if (node.bindings) failUnsupported(context, 'auto [a, b]');
  const isExternal = isPreludeToken(node.token) && owner.node?.specifiers.has('extern');
  const field: FieldSymbol = {
    kind: 'field',
    token: node.token,
    name,
    type,
    member: isExternal
      ? { externalName: name.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase()) }
      : {},
    membership,
    node,
  };
  if (node.bitWidth)
    field.bitWidth = Number(requireConstant(context, bindExpression(context, node.bitWidth)));
  addSymbol(context, name, field);
  owner.fields.push(field);
  if (node.specifiers.has('anonymous')) exposeUnionMembers(context, field);
}

function declareMember(context: Context, node: DeclarationNode, membership: Membership): void {
  const { owner } = membership;
  context.compilation.moveSite(node.token);
  if (node.kind === 'friendClass') owner.friendNames.add(node.token.text);
  else if (node.kind === 'variable' && !node.specifiers.has('static'))
    declareField(context, node, membership);
  else if (
    node.kind === 'usingDeclaration' &&
    node.name.qualifiers[node.name.qualifiers.length - 1]?.text === node.name.last.text
  )
    inheritConstructors(context, owner, resolveQualifiers(context, node.name)?.owner);
  else declare(context, node, membership);
}

/** Declares the special members and builds the run-time class, once the members are declared. */
export function finishClass(context: Context, symbol: ClassSymbol): void {
  declareSpecialMembers(context, symbol);
  linkVirtualFunctions(context, symbol);
  const ancestors = [...symbol.ancestors.keys()];
  symbol.irClass.interfaces = ancestors.map(({ irClass }) => irClass);
  symbol.irClass.fields = [...ancestors.reverse(), symbol].flatMap(({ fields }) =>
    fields.map(({ member, type }) => ({ member, initialValue: getZero(type) })),
  );
  symbol.state = 'complete';
}

/** Finds the definition of a template's nested class that is written outside the template. */
function selectNestedDefinition(context: Context, symbol: ClassSymbol): void {
  const owner = symbol.scope.parent?.owner;
  const [definition] = owner ? listOutOfLineDefinitions(context, owner, symbol.name) : [];
  if (definition?.node.kind !== 'class') return;
  symbol.node = definition.node;
  symbol.scope = new Scope(definition.scope);
  symbol.scope.owner = symbol;
}

/** With `allowsPartial`, a class whose members are still being declared is accepted. */
export function completeClass(outer: Context, symbol: ClassSymbol, allowsPartial = false): void {
  if (symbol.state === 'complete' || (symbol.state === 'completing' && allowsPartial)) return;
  if (symbol.state === 'invalid') fail(outer, null);
  if (symbol.instanceOf && !symbol.node) selectClassDefinition(outer, symbol, symbol.instanceOf);
  if (!symbol.node) selectNestedDefinition(outer, symbol);
  const { node } = symbol;
  if (!node?.members || symbol.state === 'completing')
    fail(outer, 'cppIncompleteType', { type: formatType(symbol.type) });
  const { compilation } = outer;
  const { site } = compilation;
  const context = compilation.createContext(symbol.scope);
  symbol.state = 'invalid';
  declareBases(context, symbol, node);
  symbol.state = 'completing';
  symbol.scope.symbols.set(symbol.name, {
    ...createTypeSymbol(symbol.type, node.token),
    membership: { owner: symbol, access: 'public' },
  });
  let access = node.defaultAccess;
  for (const member of node.members) {
    if (member.kind === 'access') access = member.token.text as Access;
    else compilation.recover(() => declareMember(context, member, { owner: symbol, access }));
  }
  if (node.specifiers.has('union')) compilation.recover(() => overlayUnionMembers(context, symbol));
  finishClass(context, symbol);
  compilation.site = site;
}

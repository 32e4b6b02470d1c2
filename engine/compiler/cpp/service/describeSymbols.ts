import { GAMEPLAY_FUNCTIONS } from '../../../catalog/gameplay/gameplayCatalog';
import type { ApiReferenceSection, SymbolDescription } from '../../languageFrontEnd';
import { toSnakeCase } from '../game/cppNames';
import { SCRIPT_EVENTS } from '../game/gameLibraries';
import { findGameScope } from '../game/gameplayValues';
import type { Context } from '../model/Compilation';
import { attempt } from '../model/Compilation';
import { checkAccess, getTypeScope } from '../model/lookup';
import type { FunctionSymbol, NameSymbol, Scope } from '../model/symbols';
import { formatType } from '../model/types';
import { formatFunction, formatParameter } from '../syntax/formatSyntax';
import type { CppToken } from '../syntax/tokens';
import { isPreludeToken } from '../syntax/tokens';

const CATALOG_KEYS = new Map(
  [...GAMEPLAY_FUNCTIONS, ...SCRIPT_EVENTS.map((event) => ({ ...event, className: 'Script' }))].map(
    ({ key, className, memberName }) => [`${className}::${toSnakeCase(memberName)}`, key],
  ),
);

/** Returns the `//` comment on the lines above a declaration of the creator's. */
function findDocumentation(token: CppToken | undefined): string | undefined {
  if (!token || isPreludeToken(token)) return undefined;
  const lines = token.file.source
    .slice(Math.max(0, token.start - 2000), token.start)
    .split('\n')
    .slice(0, -1);
  let start = lines.length;
  while (start > 0 && /^\s*\/\//.test(lines[start - 1])) start--;
  return (
    lines
      .slice(start)
      .map((line) => line.replace(/^\s*\/+/, '').trim())
      .join(' ') || undefined
  );
}

export function describeFunction({
  name,
  node,
  membership,
}: FunctionSymbol): SymbolDescription & { parameters: string[] } {
  const catalogKey = isPreludeToken(node.token)
    ? CATALOG_KEYS.get(`${membership?.owner.name}::${name}`)
    : undefined;
  return {
    name: node.token.text,
    kind: 'method',
    signature: formatFunction(node),
    parameters: node.type.parameters.map(formatParameter),
    catalogKey,
    documentation: findDocumentation(node.token),
  };
}

export function describeSymbol(
  context: Context,
  name: string,
  symbol: NameSymbol,
): SymbolDescription {
  if (symbol.kind === 'overloads') return describeFunction(symbol.functions[0]);
  const documentation = findDocumentation(symbol.token);
  if (symbol.kind === 'namespace')
    return { name, kind: 'namespace', signature: `namespace ${name}`, documentation };
  if (symbol.kind === 'field')
    return { name, kind: 'field', signature: `${formatType(symbol.type)} ${name}`, documentation };
  if (symbol.kind !== 'value') return { name, kind: 'type', signature: name, documentation };
  const operand =
    symbol.token && isPreludeToken(symbol.token) ? null : attempt(context, symbol.getOperand);
  return {
    name,
    kind: operand?.code.kind === 'constant' ? 'constant' : 'variable',
    signature: operand ? `${formatType(operand.type)} ${name}` : name,
    documentation,
  };
}

/** Leaves out operators, the library's internals and the members that `context` cannot access. */
export function isListed(context: Context, name: string, symbol: NameSymbol): boolean {
  const { membership } = symbol.kind === 'overloads' ? symbol.functions[0] : symbol;
  return (
    /^(?!__|operator\b)[^\s(~:]+$/.test(name) &&
    attempt(context, () => checkAccess(context, name, membership)) !== null
  );
}

/** Lists the symbols of `scope`, of its bases and of the namespaces that it uses. The first of a name wins. */
export function collectSymbols(
  scope: Scope,
  symbols = new Map<string, NameSymbol>(),
  visited = new Set<Scope>(),
): Map<string, NameSymbol> {
  if (visited.has(scope)) return symbols;
  visited.add(scope);
  for (const [name, symbol] of scope.symbols) if (!symbols.has(name)) symbols.set(name, symbol);
  for (const inner of [
    ...(scope.owner?.bases.map(({ symbol }) => symbol.scope) ?? []),
    ...scope.usedNamespaces,
  ])
    collectSymbols(inner, symbols, visited);
  return symbols;
}

export function listApiSections(context: Context): ApiReferenceSection[] {
  return [...(findGameScope(context)?.symbols ?? [])].flatMap(([typeName, symbol]) => {
    const type =
      symbol.kind === 'type' && isListed(context, typeName, symbol) ? symbol.getType() : null;
    if (type?.kind !== 'class' || type.symbol.name !== typeName) return [];
    const members = [...getTypeScope(context, type).symbols].filter(
      ([name, member]) => member.kind !== 'type' && isListed(context, name, member),
    );
    return members.length > 0
      ? [
          {
            typeName,
            members: members.map(([name, member]) => describeSymbol(context, name, member)),
          },
        ]
      : [];
  });
}

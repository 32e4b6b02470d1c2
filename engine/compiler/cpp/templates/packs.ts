import type { Context } from '../model/Compilation';
import { enterScope, fail } from '../model/Compilation';
import type { PackSymbol, Scope } from '../model/symbols';

export function findPack(scope: Scope | null, name: string): PackSymbol | undefined {
  const symbol = scope?.symbols.get(name);
  if (!symbol) return scope ? findPack(scope.parent, name) : undefined;
  return symbol.kind === 'pack' ? symbol : undefined;
}

/** Returns a context for each element of the packs among `names`, in which they name that element. */
export function expandPack(context: Context, names: readonly string[]): Context[] {
  const packs = names.flatMap((name) => {
    const pack = findPack(context.scope, name);
    return pack ? [{ name, items: pack.items }] : [];
  });
  if (packs.length === 0) fail(context, 'unexpectedToken', { token: '...' });
  const { length } = packs[0].items;
  if (packs.some(({ items }) => items.length !== length))
    fail(context, 'wrongElementCount', { expected: length });
  return packs[0].items.map((_item, index) =>
    enterScope(
      context,
      packs.map(({ name, items }) => [name, items[index]]),
    ),
  );
}

import type { ClassSymbol } from './symbols';

function countNonVirtualSubobjects(symbol: ClassSymbol, ancestor: ClassSymbol): number {
  return symbol === ancestor
    ? 1
    : symbol.bases.reduce(
        (count, base) =>
          count + (base.isVirtual ? 0 : countNonVirtualSubobjects(base.symbol, ancestor)),
        0,
      );
}

/** Tests whether an object of `symbol` has several subobjects of the class `ancestor`. */
export function isRepeatedBase(symbol: ClassSymbol, ancestor: ClassSymbol): boolean {
  const subobjectCount = [symbol, ...symbol.virtualBases].reduce(
    (sum, root) => sum + countNonVirtualSubobjects(root, ancestor),
    0,
  );
  return subobjectCount > 1;
}

function hasPublicPath(symbol: ClassSymbol, ancestor: ClassSymbol): boolean {
  return (
    symbol === ancestor ||
    symbol.bases.some((base) => base.access === 'public' && hasPublicPath(base.symbol, ancestor))
  );
}

/** Tests whether `ancestor` is `symbol` itself or a public, unambiguous base of it. */
export function isPublicBase(symbol: ClassSymbol, ancestor: ClassSymbol): boolean {
  return hasPublicPath(symbol, ancestor) && !isRepeatedBase(symbol, ancestor);
}

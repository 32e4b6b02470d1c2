import { completeClass } from '../declarations/classes';
import type { Context } from './Compilation';
import { fail, failUnsupported } from './Compilation';
import { isPreludeToken } from '../syntax/tokens';
import type { ClassSymbol, FieldSymbol } from './symbols';
import type { Type } from './types';
import { findArrayLength, formatType } from './types';

interface Layout {
  size: number;
  alignment: number;
  /** Where a derived class's first field can start. */
  dataSize: number;
}

const POINTER_SIZE = 8;
const BIT_VECTOR_SIZE = 40;

/** The sizes of libstdc++'s classes, whose fields differ from this library's. */
const LIBRARY_SIZES = new Map(
  Object.entries({
    string: 32,
    string_view: 16,
    vector: 24,
    list: 24,
    deque: 80,

    map: 48,
    set: 48,
    unordered_map: 56,
    unordered_set: 56,
    unique_ptr: 8,
    shared_ptr: 16,
    weak_ptr: 16,
    function: 32,
  }),
);

function createScalarLayout(size: number): Layout {
  return { size, alignment: Math.min(size, size === 16 ? 16 : POINTER_SIZE), dataSize: size };
}

function alignUp(offset: number, alignment: number): number {
  return Math.ceil(offset / alignment) * alignment;
}

export function getUnionLayout(context: Context, members: readonly FieldSymbol[]): Layout {
  const layouts = members.map(({ type }) => getLayout(context, type));
  const alignment = Math.max(1, ...layouts.map((layout) => layout.alignment));
  const size = alignUp(Math.max(1, ...layouts.map((layout) => layout.size)), alignment);
  return { size, alignment, dataSize: size };
}

function getClassLayout(context: Context, symbol: ClassSymbol): Layout {
  completeClass(context, symbol);
  if (symbol.unionMembers) return getUnionLayout(context, symbol.unionMembers);
  const isLibraryClass =
    symbol.node &&
    isPreludeToken(symbol.node.token) &&
    !/^(pair|array|stack|queue|complex)$/.test(symbol.name);
  const isBitVector = formatType(symbol.type).startsWith('vector<bool,');
  const librarySize = isLibraryClass
    ? isBitVector
      ? BIT_VECTOR_SIZE
      : LIBRARY_SIZES.get(symbol.name)
    : undefined;
  if (librarySize) return { size: librarySize, alignment: POINTER_SIZE, dataSize: librarySize };
  if (isLibraryClass || symbol.virtualBases.length > 0)
    failUnsupported(context, `sizeof(${formatType(symbol.type)})`);
  const hasOwnTable =
    symbol.overriders.size > 0 && symbol.bases.every((base) => base.symbol.overriders.size === 0);
  let offset = hasOwnTable ? POINTER_SIZE : 0;
  let alignment = Math.max(1, offset);
  for (const base of symbol.bases) {
    const layout = getClassLayout(context, base.symbol);
    offset = alignUp(offset, layout.alignment) + layout.dataSize;
    alignment = Math.max(alignment, layout.alignment);
  }
  // An empty base takes no space, unless a field of the same type would share its address.
  const firstType = symbol.fields[0]?.type;
  if (
    offset === 0 &&
    firstType?.kind === 'class' &&
    symbol.bases.some(
      (base) => base.symbol === firstType.symbol || firstType.symbol.ancestors.has(base.symbol),
    )
  )
    offset = 1;
  for (const { type, bitWidth, name } of symbol.fields) {
    const layout = getLayout(context, type);
    const size = bitWidth === undefined ? layout.size : bitWidth / 8;
    // A bit-field shares the storage unit of the previous one if it fits. A width of 0 ends the unit.
    const isPacked = !!bitWidth && (offset % layout.size) + size <= layout.size;
    offset = (isPacked ? offset : alignUp(offset, layout.alignment)) + size;
    if (!name.startsWith('(padding')) alignment = Math.max(alignment, layout.alignment);
  }
  offset = Math.ceil(offset);
  const isPlainData =
    symbol.overriders.size === 0 &&
    symbol.bases.length === 0 &&
    symbol.constructors.every(({ node }) => node.specifiers.has('default')) &&
    symbol.fields.every(({ membership }) => membership.access === 'public');
  const size = alignUp(offset, alignment);
  return { size: Math.max(1, size), alignment, dataSize: isPlainData ? size : offset };
}

/** The layout of the Itanium ABI on a 64-bit machine. Only `sizeof` depends on it. */
export function getLayout(context: Context, type: Type): Layout {
  if (type.kind === 'class') return getClassLayout(context, type.symbol);
  if (type.kind === 'enum') return createScalarLayout(type.symbol.underlyingType.size);
  if (type.kind === 'pointer' && type.isToMethod)
    return { size: 2 * POINTER_SIZE, alignment: POINTER_SIZE, dataSize: 2 * POINTER_SIZE };
  if (type.kind !== 'array')
    return createScalarLayout(type.kind === 'arithmetic' ? type.size : POINTER_SIZE);
  const { size, alignment } = getLayout(context, type.target);
  const totalSize =
    size *
    (findArrayLength(type) ?? fail(context, 'cppIncompleteType', { type: formatType(type) }));
  return { size: totalSize, alignment, dataSize: totalSize };
}

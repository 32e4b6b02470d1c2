import { completeClass } from '../declarations/classes';
import type { Context } from './Compilation';
import { fail, failUnsupported } from './Compilation';
import { isPreludeToken } from '../syntax/tokens';
import type { ClassSymbol } from './symbols';
import type { Type } from './types';
import { findArrayLength, formatType } from './types';

interface Layout {
  size: number;
  alignment: number;
  /** Where a derived class's first field can start. */
  dataSize: number;
}

const POINTER_SIZE = 8;

/** The sizes of libstdc++'s classes, whose fields differ from this library's. */
const LIBRARY_SIZES = new Map(
  Object.entries({
    string: 32,
    string_view: 16,
    vector: 24,
    list: 24,
    deque: 80,
    stack: 80,
    queue: 80,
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

function getClassLayout(context: Context, symbol: ClassSymbol): Layout {
  completeClass(context, symbol);
  const isLibraryClass =
    symbol.node &&
    isPreludeToken(symbol.node.token) &&
    symbol.name !== 'pair' &&
    symbol.name !== 'array';
  const librarySize = isLibraryClass ? LIBRARY_SIZES.get(symbol.name) : undefined;
  if (librarySize) return { size: librarySize, alignment: POINTER_SIZE, dataSize: librarySize };
  if (isLibraryClass || symbol.virtualBases.length > 0)
    failUnsupported(context, `sizeof(${formatType(symbol.type)})`);
  const hasOwnTable =
    symbol.overriders.size > 0 && symbol.bases.every((base) => base.symbol.overriders.size === 0);
  let offset = hasOwnTable ? POINTER_SIZE : 0;
  let alignment = Math.max(1, offset);
  const parts = [
    ...symbol.bases.map((base) => getClassLayout(context, base.symbol)),
    ...symbol.fields
      .map(({ type }) => getLayout(context, type))
      .map((layout) => ({ ...layout, dataSize: layout.size })),
  ];
  for (const part of parts) {
    offset = alignUp(offset, part.alignment) + part.dataSize;
    alignment = Math.max(alignment, part.alignment);
  }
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
  if (type.kind !== 'array')
    return createScalarLayout(type.kind === 'arithmetic' ? type.size : POINTER_SIZE);
  const { size, alignment } = getLayout(context, type.target);
  const totalSize =
    size *
    (findArrayLength(type) ?? fail(context, 'cppIncompleteType', { type: formatType(type) }));
  return { size: totalSize, alignment, dataSize: totalSize };
}

import { checkArrayLength } from '../../library/arrays';
import { throwFault, throwIndexOutOfRange, throwNullReference } from '../../library/faults';
import { getIdentityHash, SlotReference } from '../../library/objects';
import { sharesElements } from './typedStorage';
import type { NumberStorage } from './reinterpretation';
import { reinterpretNumbers } from './reinterpretation';

// A pointer to a scalar is a `Pointer`. A pointer to a class or an array is that object itself,
// which gets a `container` and a `key` when its address is taken as an element. Null is null.

export interface Container<Item = unknown> {
  [index: number]: Item;
  readonly length: number;
  /** The pointers past the elements, by index. Keeping them lets identity compare them. */
  sentinels?: Map<number, ObjectPointer>;
  /** The result of `flattenPointer` for this row. */
  flattened?: Pointer;
  /** The array of which this is a view with another element type. */
  origin?: Container;
  /** The content of a string literal. */
  text?: string;
}

export class Pointer<Item = unknown> {
  constructor(
    readonly container: Container<Item>,
    readonly key: number,
  ) {}
}

interface ObjectPointer {
  container?: Container<ObjectPointer>;
  key?: number;
  /** Set on an object of a class whose pointers the program orders. */
  serialNumber?: number;
}

interface Reference {
  value: unknown;
}

/** A `void*`. It can be cast back only to the type that it came from, or from one number type to another. */
export class VoidPointer {
  constructor(
    public pointer: Pointer | ObjectPointer | null,
    /** Null for memory from `malloc` that has no type yet. */
    public typeKey: string | null,
    readonly byteCount = 0,
  ) {}
}

type AnyPointer = Pointer | ObjectPointer | VoidPointer | null;

/** A variable or field as an array of one element. */
class SingleElement implements Container {
  [index: number]: unknown;
  readonly length = 1;

  constructor(private readonly reference: Reference) {}

  get 0(): unknown {
    return this.reference.value;
  }

  set 0(value: unknown) {
    this.reference.value = value;
  }
}

const pointersByOwner = new WeakMap<object, Map<string, Pointer>>();

export function createPointer<Item>(container: Container<Item>, key: number): Pointer<Item> {
  return new Pointer(container, key);
}

export function convertReferenceToPointer(reference: Reference): Pointer {
  const [owner, key] =
    reference instanceof SlotReference ? [reference.container, reference.key] : [reference, ''];
  if (typeof key === 'number') return new Pointer(owner as unknown as Container, key);
  const pointers = pointersByOwner.get(owner) ?? new Map<string, Pointer>();
  const pointer = pointers.get(key) ?? new Pointer(new SingleElement(reference), 0);
  pointersByOwner.set(owner, pointers.set(key, pointer));
  return pointer;
}

export function offsetPointer(pointer: Pointer | null, offset: number): Pointer | null {
  if (pointer === null) return offset === 0 ? null : throwNullReference();
  return new Pointer(pointer.container, pointer.key + offset);
}

/** The result can be compared and offset. Using its fields is an out-of-range access. */
function createSentinel(container: Container<ObjectPointer>, key: number): ObjectPointer {
  const fail = () => throwIndexOutOfRange(key, container.length);
  return new Proxy(
    { container, key },
    {
      get: (target, name) =>
        name === 'container' || name === 'key'
          ? target[name]
          : name === 'serialNumber'
            ? undefined
            : fail(),
      set: fail,
    },
  );
}

export function getObjectAddress(container: Container<ObjectPointer>, key: number): ObjectPointer {
  const element = container[key];
  if (element) {
    element.container = container;
    element.key = key;
    return element;
  }
  container.sentinels ??= new Map();
  const sentinel = container.sentinels.get(key) ?? createSentinel(container, key);
  container.sentinels.set(key, sentinel);
  return sentinel;
}

export function offsetObjectPointer(
  pointer: ObjectPointer | null,
  offset: number,
): ObjectPointer | null {
  if (offset === 0) return pointer;
  if (pointer === null) throwNullReference();
  if (!pointer.container) getObjectAddress([pointer], 0);
  return getObjectAddress(pointer.container ?? [], (pointer.key ?? 0) + offset);
}

export function getPointedObject(pointer: ObjectPointer, offset: number): ObjectPointer {
  const { container, key = 0 } = pointer;
  if (!container) return offset === 0 ? pointer : throwIndexOutOfRange(offset, 1);
  return container[key + offset] ?? throwIndexOutOfRange(key + offset, container.length);
}

function unwrapPointer(pointer: AnyPointer): Pointer | ObjectPointer | null {
  return pointer instanceof VoidPointer ? (pointer.pointer ?? (pointer as ObjectPointer)) : pointer;
}

export function arePointersEqual(first: AnyPointer, second: AnyPointer): boolean {
  // An object or an array has the address of its first part, which the representation cannot tell.
  const typeKeys =
    first instanceof VoidPointer && second instanceof VoidPointer
      ? [first.typeKey, second.typeKey]
      : [];
  if (typeKeys[0] !== typeKeys[1] && typeKeys.some((key) => key === 'class' || key?.endsWith(']')))
    throwFault('unsupported', 'A comparison of void pointers to different types');
  const left = unwrapPointer(first);
  const right = unwrapPointer(second);
  return (
    left === right ||
    (left instanceof Pointer &&
      right instanceof Pointer &&
      left.key === right.key &&
      sharesElements(left.container, right.container))
  );
}

/** The address of a reference to an object lacks its array, which can be that of `other`. */
function locateElement(
  pointer: ObjectPointer | Pointer | null,
  other: ObjectPointer | Pointer | null,
): void {
  if (!pointer || pointer instanceof Pointer || !Array.isArray(other?.container)) return;
  const { container } = other;
  if (container[pointer.key ?? -1] === pointer && pointer.container === container) return;
  if (pointer.container?.sentinels?.get(pointer.key ?? 0) === pointer) return;
  const index = container.indexOf(pointer);
  if (index >= 0) getObjectAddress(container, index);
}

export function subtractPointers(
  first: Pointer | ObjectPointer | null,
  second: Pointer | ObjectPointer | null,
): number {
  if (first === second) return 0;
  locateElement(first, second);
  locateElement(second, first);
  // In `*(&items + 1) - items`, the first pointer is into the array that would follow the second's.
  const row = first?.container as ObjectPointer | undefined;
  if (second?.container && row?.container?.[(row.key ?? 0) - 1] === second.container)
    return second.container.length + (first?.key ?? 0) - (second.key ?? 0);
  if (!first?.container || !second || !sharesElements(first.container, second.container))
    throwFault('unsupported', 'The subtracted pointers belong to different arrays');
  return (first.key ?? 0) - (second.key ?? 0);
}

const serialNumbers = new WeakMap<object, number>();
let serialCount = 0;

export function takeSerialNumber(): number {
  return ++serialCount;
}

function getSerialNumber(pointer: Pointer | ObjectPointer | null): number {
  const first = (pointer?.container?.[0] ?? pointer) as ObjectPointer | null;
  if (first?.serialNumber !== undefined) return first.serialNumber;
  const owner = pointer?.container ?? pointer;
  if (owner && !serialNumbers.has(owner)) serialNumbers.set(owner, takeSerialNumber());
  return (owner && serialNumbers.get(owner)) ?? 0;
}

/** Pointers into different arrays have an arbitrary but stable order. */
export function comparePointers(first: AnyPointer, second: AnyPointer): number {
  const left = unwrapPointer(first);
  const right = unwrapPointer(second);
  if (!left?.container || !right?.container) {
    locateElement(left, right);
    locateElement(right, left);
  }
  const isSameArray = left?.container && right && sharesElements(left.container, right.container);
  return isSameArray
    ? (left.key ?? 0) - (right.key ?? 0)
    : getSerialNumber(left) - getSerialNumber(right);
}

/** A number that stands for the address in output and in hashes. */
export function getPointerAddress(anyPointer: AnyPointer): bigint {
  const pointer = unwrapPointer(anyPointer);
  if (pointer === null) return 0n;
  const elementSize =
    (pointer.container as Partial<Int32Array> | undefined)?.BYTES_PER_ELEMENT ?? 8;
  return (
    (BigInt(getIdentityHash(pointer.container ?? pointer)) << 16n) +
    BigInt((pointer.key ?? 0) * elementSize)
  );
}

export function createVoidPointer(
  pointer: Pointer | ObjectPointer | null,
  typeKey: string,
): VoidPointer | null {
  return pointer && new VoidPointer(pointer, typeKey);
}

/** `contents` is what `realloc` keeps. */
export function allocateMemory(byteCount: number, contents: VoidPointer | null): VoidPointer {
  return new VoidPointer(contents?.pointer ?? null, null, byteCount);
}

function isNumberStorage(typeKey: string): typeKey is NumberStorage {
  return /^(u?int|float)\d+$/.test(typeKey);
}

export function castVoidPointer(
  source: VoidPointer | null,
  typeKey: string,
  elementSize: number,
  allocate: (count: number) => Container,
  hasIdentity: boolean,
): AnyPointer {
  if (source === null) return null;
  if (source.typeKey === null) {
    const container = allocate(
      checkArrayLength(Math.max(Number(hasIdentity), Math.floor(source.byteCount / elementSize))),
    );
    const contents: Container = source.pointer?.container ?? [];
    for (let index = 0; index < Math.min(contents.length, container.length); index++)
      container[index] = contents[index];
    source.pointer = hasIdentity
      ? getObjectAddress(container as Container<ObjectPointer>, 0)
      : new Pointer(container, 0);
    source.typeKey = typeKey;
  }
  if (isNumberStorage(typeKey) && isNumberStorage(source.typeKey))
    return reinterpretNumbers(source.pointer as Pointer, source.typeKey, typeKey);
  if (source.typeKey !== typeKey)
    throwFault(
      'unsupported',
      `A pointer to '${source.typeKey}' was cast to a pointer to '${typeKey}'`,
    );
  return source.pointer;
}

/** Views the rows of a multidimensional array, from `row` on, as one array of their elements. */
export function flattenPointer(row: (Container & ObjectPointer) | null): Pointer | null {
  if (row === null) return null;
  if (row.flattened) return row.flattened;
  const listInnermost = (array: Container): Container[] =>
    Array.isArray(array[0]) || ArrayBuffer.isView(array[0])
      ? Array.from(array as Container<Container>).flatMap(listInnermost)
      : [array];
  const rows = listInnermost(Array.from(row.container ?? [row]).slice(row.key ?? 0));
  const width = rows[0].length;
  const getRow = (name: string | symbol) => rows[Math.floor(Number(name) / width)];
  const handler: ProxyHandler<Container> = {
    get: (target, name) =>
      name === 'length' ? target.length : getRow(name)?.[Number(name) % width],
    set(_target, name, value) {
      getRow(name)[Number(name) % width] = value;
      return true;
    },
  };
  return (row.flattened = new Pointer(new Proxy({ length: rows.length * width }, handler), 0));
}

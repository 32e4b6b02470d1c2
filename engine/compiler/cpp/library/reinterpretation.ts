import { Pointer } from './pointers';
import type { Container } from './pointers';

const VIEW_CLASSES = {
  int8: Int8Array,
  uint8: Uint8Array,
  int16: Int16Array,
  uint16: Uint16Array,
  int32: Int32Array,
  uint32: Uint32Array,
  int64: BigInt64Array,
  uint64: BigUint64Array,
  float32: Float32Array,
  float64: Float64Array,
};

export type NumberStorage = keyof typeof VIEW_CLASSES;

/** Views the bytes of a union as one of its members. */
export function viewUnionBytes(
  bytes: Uint8Array,
  storage: NumberStorage,
  length: number,
): ArrayBufferView {
  return new VIEW_CLASSES[storage](bytes.buffer as ArrayBuffer, 0, length);
}

/** Views the numbers from `pointer` on as numbers of another type, in little-endian order. */
export function reinterpretNumbers(
  pointer: Pointer | null,
  from: NumberStorage,
  to: NumberStorage,
): Pointer | null {
  if (pointer === null || from === to) return pointer;
  const { container, key } = pointer;
  const [sourceSize, size] = [
    VIEW_CLASSES[from].BYTES_PER_ELEMENT,
    VIEW_CLASSES[to].BYTES_PER_ELEMENT,
  ];
  const buffer = new ArrayBuffer(Math.max(sourceSize, size));
  const [sources, targets]: Container[] = [
    new VIEW_CLASSES[from](buffer),
    new VIEW_CLASSES[to](buffer),
  ];
  // Elements before `key` stay reachable if the view can start at a whole element.
  const firstKey = key % sources.length;
  const length = Math.floor(((container.length - firstKey) * sourceSize) / size);
  /** Copies the source elements that hold the element `index` into `buffer`, and returns the first one's key. */
  function load(index: number): number {
    const start = firstKey + Math.floor(index / targets.length) * sources.length;
    for (let offset = 0; offset < sources.length; offset++)
      sources[offset] = container[start + offset];
    return start;
  }
  const handler: ProxyHandler<Container> = {
    get(target, name) {
      const index = Number(name);
      if (!(index >= 0 && index < length)) return Reflect.get(target, name);
      load(index);
      return targets[index % targets.length];
    },
    set(_target, name, value) {
      const start = load(Number(name));
      targets[Number(name) % targets.length] = value;
      for (let offset = 0; offset < sources.length; offset++)
        container[start + offset] = sources[offset];
      return true;
    },
  };
  return new Pointer(
    new Proxy({ length, origin: container.origin ?? container }, handler),
    ((key - firstKey) * sourceSize) / size,
  );
}

/** What x86-64 gives for a conversion that is out of range, which C++ leaves undefined. */
export function truncateToInt(value: number): number {
  return value < 2147483648 && value > -2147483649 ? value | 0 : -2147483648;
}

/** Like `truncateToInt`, in 64 bits. The caller wraps the result to its type. */
export function truncateToLong(value: number, isUnsigned: boolean): bigint {
  if (isUnsigned && value >= 2 ** 63)
    return value < 2 ** 64 ? BigInt.asIntN(64, BigInt(value)) : 0n;
  return Math.abs(value) < 2 ** 63 ? BigInt(Math.trunc(value)) : -(2n ** 63n);
}

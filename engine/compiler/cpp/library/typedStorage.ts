// A `vector` of numbers that is created with a size holds a typed array, until it outgrows that
// size. Its other sizes are views of the same buffer, so that pointers to its elements stay valid.

export const isTypedArray = ArrayBuffer.isView;

export function resizeTypedView(items: Int32Array, length: number): Int32Array {
  return new (items.constructor as typeof Int32Array)(items.buffer as ArrayBuffer, 0, length);
}

export function copyToPlainArray(items: Int32Array): number[] {
  return Array.from(items);
}

/** Tests whether two arrays are one, or are views of one buffer. */
export function sharesElements(first: object | undefined, second: object | undefined): boolean {
  return (
    first === second ||
    (isTypedArray(first) && isTypedArray(second) && first.buffer === second.buffer)
  );
}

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

/** Views the bytes of a union as one of its members. */
export function viewUnionBytes(
  bytes: Uint8Array,
  storage: keyof typeof VIEW_CLASSES,
  length: number,
): ArrayBufferView {
  return new VIEW_CLASSES[storage](bytes.buffer as ArrayBuffer, 0, length);
}

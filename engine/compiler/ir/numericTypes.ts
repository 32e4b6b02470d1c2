/** `int64`, `uint64` and `bigInteger` values are bigints at run time; the others are numbers. */
export type NumericType = IntegerType | 'bigInteger' | 'float32' | 'float64';
export type IntegerType = keyof typeof INTEGER_LAYOUTS;

/** Arithmetic is defined on these types. A front end promotes the narrower ones first. */
export type ArithmeticType = Exclude<NumericType, 'int8' | 'uint8' | 'int16' | 'uint16'>;

export const INTEGER_LAYOUTS = {
  int8: { bitCount: 8, isSigned: true },
  uint8: { bitCount: 8, isSigned: false },
  int16: { bitCount: 16, isSigned: true },
  uint16: { bitCount: 16, isSigned: false },
  int32: { bitCount: 32, isSigned: true },
  uint32: { bitCount: 32, isSigned: false },
  int64: { bitCount: 64, isSigned: true },
  uint64: { bitCount: 64, isSigned: false },
} as const;

export function isFloatType(type: NumericType): type is 'float32' | 'float64' {
  return type === 'float32' || type === 'float64';
}

export function isBigIntType(type: NumericType): boolean {
  return type === 'int64' || type === 'uint64' || type === 'bigInteger';
}

export function getIntegerRange(type: IntegerType): { minimum: bigint; maximum: bigint } {
  const { bitCount, isSigned } = INTEGER_LAYOUTS[type];
  const limit = 1n << BigInt(isSigned ? bitCount - 1 : bitCount);
  return { minimum: isSigned ? -limit : 0n, maximum: limit - 1n };
}

export function isInRange(value: number | bigint, type: IntegerType): boolean {
  const { minimum, maximum } = getIntegerRange(type);
  return value >= minimum && value <= maximum;
}

/** Returns `value` modulo the width of `type`, in the representation of `type`. */
export function wrapInteger(value: bigint, type: IntegerType | 'bigInteger'): number | bigint {
  if (type === 'bigInteger') return value;
  const { bitCount, isSigned } = INTEGER_LAYOUTS[type];
  const wrapped = isSigned ? BigInt.asIntN(bitCount, value) : BigInt.asUintN(bitCount, value);
  return bitCount === 64 ? wrapped : Number(wrapped);
}

/**
 * Truncates towards zero and saturates, with NaN giving 0. Types below 32 bits saturate as `int32`
 * and then wrap, as in .NET and Java.
 */
export function truncateFloat(value: number, type: IntegerType | 'bigInteger'): number | bigint {
  if (type === 'bigInteger') return BigInt(Math.trunc(value));
  if (Number.isNaN(value)) return wrapInteger(0n, type);
  const { minimum, maximum } = getIntegerRange(
    INTEGER_LAYOUTS[type].bitCount < 32 ? 'int32' : type,
  );
  if (value <= Number(minimum)) return wrapInteger(minimum, type);
  return wrapInteger(value >= Number(maximum) ? maximum : BigInt(Math.trunc(value)), type);
}

/**
 * Rounds a number whose nearest double is `nearest`. If that is the midpoint of two floats,
 * `compareExact` tells by its sign on which side of `nearest` the number lies.
 */
export function roundToFloat32(nearest: number, compareExact: () => bigint): number {
  const step = Math.abs(nearest) * Number.EPSILON;
  const [below, above] = [Math.fround(nearest - step), Math.fround(nearest + step)];
  const side = below < above && (below + above) / 2 === nearest ? compareExact() : 0n;
  return side === 0n ? Math.fround(nearest) : side < 0n ? below : above;
}

export function roundBigIntToFloat32(value: bigint): number {
  const nearest = Number(value);
  return roundToFloat32(nearest, () => value - BigInt(nearest));
}

import { writeEach } from '../../classModel/writeRepeated';
import { STREAM_TYPES } from './primitives';

/** The linear congruential generator that the documentation of `java.util.Random` specifies. */
export const RANDOM = String.raw`
package java.util;

public class Random implements Serializable {
  private static final long MULTIPLIER = 0x5DEECE66DL, MASK = (1L << 48) - 1;
  private long state;
  private Double spareGaussian;
  public Random() { this((long) (Native.getRandom() * MASK)); }
  public Random(long seed) { setSeed(seed); }
  public void setSeed(long seed) { state = (seed ^ MULTIPLIER) & MASK; spareGaussian = null; }
  protected int next(int bitCount) { state = state * MULTIPLIER + 11 & MASK; return (int) (state >>> 48 - bitCount); }
  public int nextInt() { return next(32); }
  public long nextLong() { return ((long) next(32) << 32) + next(32); }
  public boolean nextBoolean() { return next(1) != 0; }
  public float nextFloat() { return next(24) / (float) (1 << 24); }
  public double nextDouble() { return (next(26) * (double) (1 << 27) + next(27)) / (1L << 53); }
  public void nextBytes(byte[] bytes) { for (int index = 0, bits = 0; index < bytes.length; index++, bits >>= 8) bytes[index] = (byte) (index % 4 == 0 ? bits = nextInt() : bits); }
  public int nextInt(int bound) {
    if (bound <= 0) throw new IllegalArgumentException("bound must be positive");
    int bits = next(31);
    if ((bound & -bound) == bound) return (int) (bound * (long) bits >> 31);
    while (bits - bits % bound + bound - 1 < 0) bits = next(31);
    return bits % bound;
  }
  ${writeEach(
    STREAM_TYPES.slice(0, 2),
    ({ type, prefix }) => `public ${type} next${prefix}(${type} origin, ${type} bound) {
    if (origin >= bound) throw new IllegalArgumentException("bound must be greater than origin");
    ${type} range = bound - origin, bits = next${prefix}();
    if ((range & range - 1) == 0) return (bits & range - 1) + origin;
    if (range < 0) { while (bits < origin || bits >= bound) bits = next${prefix}(); return bits; }
    for (bits >>>= 1; bits - bits % range + range - 1 < 0; ) bits = next${prefix}() >>> 1;
    return bits % range + origin;
  }`,
  )}
  public long nextLong(long bound) { if (bound <= 0) throw new IllegalArgumentException("bound must be positive"); return nextLong(0, bound); }
  ${writeEach(
    Object.entries({ float: 'Float', double: 'Double' }),
    ([type, name]) => `public ${type} next${name}(${type} bound) {
    if (!(bound > 0 && ${name}.isFinite(bound))) throw new IllegalArgumentException("bound must be finite and positive");
    return next${name}(0, bound);
  }
  public ${type} next${name}(${type} origin, ${type} bound) {
    if (!(origin < bound && ${name}.isFinite(bound - origin))) throw new IllegalArgumentException("bound must be greater than origin");
    return Math.min(next${name}() * (bound - origin) + origin, Math.nextDown(bound));
  }`,
  )}
  public double nextGaussian() {
    Double spare = spareGaussian;
    spareGaussian = null;
    while (spare == null) {
      double x = 2 * nextDouble() - 1, y = 2 * nextDouble() - 1, square = x * x + y * y;
      if (square >= 1 || square == 0) continue;
      double scale = StrictMath.sqrt(-2 * StrictMath.log(square) / square);
      spareGaussian = y * scale;
      return x * scale;
    }
    return spare;
  }
  ${writeEach(
    STREAM_TYPES,
    ({
      type,
      prefix,
    }) => `public ${prefix}Stream ${type}s() { return ${prefix}Stream.generate(() -> next${prefix}()); }
  public ${prefix}Stream ${type}s(long count) { return ${type}s().limit(count); }
  public ${prefix}Stream ${type}s(${type} origin, ${type} bound) { return ${prefix}Stream.generate(() -> next${prefix}(origin, bound)); }
  public ${prefix}Stream ${type}s(long count, ${type} origin, ${type} bound) { return ${type}s(origin, bound).limit(count); }`,
  )}
}

public final class UUID implements Comparable<UUID>, Serializable {
  private final long high, low;
  public UUID(long high, long low) { this.high = high; this.low = low; }
  public static UUID randomUUID() { Random random = new Random(); return new UUID(random.nextLong() & ~0xf000L | 0x4000, random.nextLong() >>> 2 | Long.MIN_VALUE); }
  public int compareTo(UUID other) { return high != other.high ? Long.compare(high, other.high) : Long.compare(low, other.low); }
  public boolean equals(Object other) { return other instanceof UUID id && compareTo(id) == 0; }
  public int hashCode() { return Long.hashCode(high ^ low); }
  public String toString() { return String.format("%016x%016x", high, low).replaceFirst("(.{8})(.{4})(.{4})(.{4})", "$1-$2-$3-$4-"); }
}
`;

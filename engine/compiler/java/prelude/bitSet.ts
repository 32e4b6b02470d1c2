import { writeEach } from '../../classModel/writeRepeated';

export const BIT_SET = String.raw`
package java.util;

public class BitSet implements Cloneable, Serializable {
  // Twice as many as the JVM's 64-bit words, whose number size() tells.
  private int[] words;
  public BitSet() { this(64); }
  public BitSet(int capacity) {
    if (capacity < 0) throw new NegativeArraySizeException("nbits < 0: " + capacity);
    words = new int[capacity + 63 >>> 6 << 1];
  }
  public static BitSet valueOf(long[] values) { return collect(64 * values.length, index -> (values[index >> 6] >> index & 1) != 0); }
  public static BitSet valueOf(byte[] values) { return collect(8 * values.length, index -> (values[index >> 3] >> (index & 7) & 1) != 0); }
  private static BitSet collect(int count, IntPredicate test) {
    while (count > 0 && !test.test(count - 1)) count--;
    BitSet bits = new BitSet(count);
    for (int index = 0; index < count; index++) bits.set(index, test.test(index));
    return bits;
  }
  private static void checkIndex(String name, int index) { if (index < 0) throw new IndexOutOfBoundsException(name + " < 0: " + index); }
  private static void checkRange(int start, int end) {
    checkIndex("fromIndex", start);
    checkIndex("toIndex", end);
    if (start > end) throw new IndexOutOfBoundsException("fromIndex: " + start + " > toIndex: " + end);
  }
  private void reserve(int bitCount) { if (bitCount > size()) words = Arrays.copyOf(words, Math.max(2 * words.length, (bitCount + 63) / 64 * 2)); }
  private int getWord(int index) { return index < words.length ? words[index] : 0; }
  public int size() { return 32 * words.length; }
  public boolean get(int index) { checkIndex("bitIndex", index); return (getWord(index >> 5) >> index & 1) != 0; }
  public BitSet get(int start, int end) { checkRange(start, end); return collect(Math.max(0, Math.min(end, length()) - start), index -> get(start + index)); }
  public void flip(int index) { checkIndex("bitIndex", index); reserve(index + 1); words[index >> 5] ^= 1 << index; }
  public void set(int index, boolean value) { if (get(index) != value) flip(index); }
  public void set(int index) { set(index, true); }
  public void clear(int index) { set(index, false); }
  public void set(int start, int end, boolean value) { checkRange(start, end); for (int index = end - 1; index >= start; index--) set(index, value); }
  public void set(int start, int end) { set(start, end, true); }
  public void clear(int start, int end) { set(start, end, false); }
  public void flip(int start, int end) { checkRange(start, end); for (int index = end - 1; index >= start; index--) flip(index); }
  public void clear() { Arrays.fill(words, 0); }
  ${writeEach(
    Object.entries({ and: '&=', andNot: '&= ~', or: '|=', xor: '^=' }),
    ([name, operator]) =>
      `public void ${name}(BitSet other) { ${name.startsWith('and') ? '' : 'reserve(other.length());'} for (int index = 0; index < words.length; index++) words[index] ${operator} other.getWord(index); }`,
  )}
  public boolean intersects(BitSet other) { return stream().anyMatch(other::get); }
  public boolean isEmpty() { return length() == 0; }
  public int cardinality() { int count = 0; for (int word : words) count += Integer.bitCount(word); return count; }
  public int length() {
    int count = words.length;
    while (count > 0 && words[count - 1] == 0) count--;
    return count == 0 ? 0 : 32 * count - Integer.numberOfLeadingZeros(words[count - 1]);
  }
  public int nextSetBit(int start) { checkIndex("fromIndex", start); for (; start < size(); start++) if (get(start)) return start; return -1; }
  public int nextClearBit(int start) { checkIndex("fromIndex", start); while (get(start)) start++; return start; }
  private int findPrevious(int start, boolean value) {
    if (start < -1) throw new IndexOutOfBoundsException("fromIndex < -1: " + start);
    while (start >= 0 && get(start) != value) start--;
    return start;
  }
  public int previousSetBit(int start) { return findPrevious(Math.min(start, size()), true); }
  public int previousClearBit(int start) { return findPrevious(start, false); }
  public IntStream stream() { return IntStream.iterate(nextSetBit(0), index -> index >= 0, index -> nextSetBit(index + 1)); }
  public long[] toLongArray() { return IntStream.range(0, (length() + 63) / 64).mapToLong(index -> (long) words[2 * index + 1] << 32 | words[2 * index] & 0xffffffffL).toArray(); }
  public byte[] toByteArray() {
    byte[] bytes = new byte[(length() + 7) / 8];
    for (int index = 0; index < bytes.length; index++) bytes[index] = (byte) (words[index >> 2] >> 8 * index);
    return bytes;
  }
  public Object clone() { BitSet copy = new BitSet(); copy.words = words.clone(); return copy; }
  public boolean equals(Object other) { return other instanceof BitSet bits && Arrays.equals(toLongArray(), bits.toLongArray()); }
  public int hashCode() {
    long[] values = toLongArray();
    long hash = 1234;
    for (int index = 0; index < values.length; index++) hash ^= values[index] * (index + 1);
    return Long.hashCode(hash);
  }
  public String toString() { return stream().mapToObj(String::valueOf).collect(Collectors.joining(", ", "{", "}")); }
}
`;

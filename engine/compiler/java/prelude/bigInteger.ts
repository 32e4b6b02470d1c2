import { writeEach } from '../../classModel/writeRepeated';

export const BIG_INTEGER = String.raw`
package java.math;

public class BigInteger extends Number implements Comparable<BigInteger> {
  public static final BigInteger ZERO = valueOf(0), ONE = valueOf(1), TWO = valueOf(2), TEN = valueOf(10);
  final NativeInteger value;
  BigInteger(NativeInteger value) { this.value = value; }
  public BigInteger(String text) { this(text, 10); }
  public BigInteger(String text, int radix) {
    Object parsed = radix < 2 || radix > 36 ? null : Native.parseInteger(text, radix);
    if (parsed == null) throw radix == 10 && text.matches("[^-+0]\\w{0,8}") ? new NumberFormatException("For input string: \"" + text + '"') : new NumberFormatException().withUnknownMessage();
    value = Native.readNativeInteger(parsed);
  }
  public BigInteger(byte[] bytes) {
    if (bytes.length == 0) throw new NumberFormatException("Zero length BigInteger");
    value = joinBytes(bytes[0] < 0 ? -1 : 0, bytes);
  }
  public BigInteger(int signum, byte[] magnitude) {
    value = signum * joinBytes(0, magnitude);
    if (Math.abs(signum) > 1 || (signum == 0 && joinBytes(0, magnitude) != 0)) throw new NumberFormatException().withUnknownMessage();
  }
  public BigInteger(int bitCount, Random random) {
    if (bitCount < 0) throw new IllegalArgumentException("numBits must be non-negative");
    byte[] bytes = new byte[(bitCount + 7) / 8];
    random.nextBytes(bytes);
    value = joinBytes(0, bytes) % (ONE.value << bitCount);
  }
  private static NativeInteger joinBytes(NativeInteger high, byte[] bytes) { for (byte part : bytes) high = high << 8 | part & 0xff; return high; }
  public byte[] toByteArray() {
    byte[] bytes = new byte[bitLength() / 8 + 1];
    for (int index = 0; index < bytes.length; index++) bytes[index] = (byte) (value >> 8 * (bytes.length - 1 - index));
    return bytes;
  }
  public BigInteger andNot(BigInteger other) { return and(other.not()); }
  public BigInteger[] sqrtAndRemainder() { BigInteger root = sqrt(); return new BigInteger[] {root, subtract(root.pow(2))}; }
  public static BigInteger valueOf(long value) { return new BigInteger((NativeInteger) value); }
  ${writeEach(Object.entries({ add: '+', subtract: '-', multiply: '*', and: '&', or: '|', xor: '^' }), ([name, operator]) => `public BigInteger ${name}(BigInteger other) { return new BigInteger(value ${operator} other.value); }`)}
  private NativeInteger asDivisor() { if (value == 0) throw new ArithmeticException("BigInteger divide by zero"); return value; }
  private NativeInteger asModulus() { if (value <= 0) throw new ArithmeticException("BigInteger: modulus not positive"); return value; }
  public BigInteger divide(BigInteger other) { return new BigInteger(value / other.asDivisor()); }
  public BigInteger remainder(BigInteger other) { return new BigInteger(value % other.asDivisor()); }
  public BigInteger[] divideAndRemainder(BigInteger other) { return new BigInteger[] {divide(other), remainder(other)}; }
  public BigInteger mod(BigInteger modulus) { NativeInteger rest = value % modulus.asModulus(); return new BigInteger(rest < 0 ? rest + modulus.value : rest); }
  public BigInteger negate() { return new BigInteger(-value); }
  public BigInteger not() { return new BigInteger(-value - 1); }
  public BigInteger abs() { return value < 0 ? negate() : this; }
  public BigInteger min(BigInteger other) { return value < other.value ? this : other; }
  public BigInteger max(BigInteger other) { return value > other.value ? this : other; }
  public int signum() { return value < 0 ? -1 : value > 0 ? 1 : 0; }
  public BigInteger pow(int exponent) { if (exponent < 0) throw new ArithmeticException("Negative exponent"); return new BigInteger(Native.raiseBigInteger(value, exponent)); }
  public BigInteger shiftLeft(int count) { return new BigInteger(value << count); }
  public BigInteger shiftRight(int count) { return new BigInteger(value >> count); }
  private static BigInteger getBit(int index) { if (index < 0) throw new ArithmeticException("Negative bit address"); return ONE.shiftLeft(index); }
  public boolean testBit(int index) { return and(getBit(index)).signum() != 0; }
  public BigInteger setBit(int index) { return or(getBit(index)); }
  public BigInteger clearBit(int index) { return and(getBit(index).not()); }
  public BigInteger flipBit(int index) { return xor(getBit(index)); }
  public int bitLength() { return value < 0 ? not().bitLength() : value == 0 ? 0 : toString(2).length(); }
  public int bitCount() { return value < 0 ? not().bitCount() : Native.countSetBits(value); }
  public int getLowestSetBit() { return and(negate()).bitLength() - 1; }
  public BigInteger gcd(BigInteger other) {
    NativeInteger a = value, b = other.value;
    while (b != 0) { NativeInteger rest = a % b; a = b; b = rest; }
    return new BigInteger(a).abs();
  }
  public BigInteger sqrt() {
    if (value < 0) throw new ArithmeticException("Negative BigInteger");
    NativeInteger root = ONE.value << (bitLength() + 1) / 2;
    while (root * root > value) root = (root + value / root) / 2;
    return new BigInteger(root);
  }
  public BigInteger modPow(BigInteger exponent, BigInteger modulus) {
    NativeInteger result = 1 % modulus.asModulus(), square = (exponent.value < 0 ? modInverse(modulus) : mod(modulus)).value;
    for (NativeInteger rest = exponent.abs().value; rest > 0; rest >>= 1, square = square * square % modulus.value) if (rest % 2 == 1) result = result * square % modulus.value;
    return new BigInteger(result);
  }
  public BigInteger modInverse(BigInteger modulus) {
    NativeInteger a = mod(modulus).value, b = modulus.value, x = 1, y = 0;
    while (b != 0) { NativeInteger rest = a % b, coefficient = x - a / b * y; a = b; b = rest; x = y; y = coefficient; }
    if (a != 1) throw new ArithmeticException("BigInteger not invertible.");
    return new BigInteger(x).mod(modulus);
  }
  // Miller-Rabin with the primes up to 41, which is exact below 3 * 10^24.
  public boolean isProbablePrime(int certainty) {
    if (certainty <= 0 || value < 0) return certainty <= 0 || negate().isProbablePrime(certainty);
    if (value < 2) return false;
    BigInteger even = subtract(ONE);
    int twoCount = even.getLowestSetBit();
    for (int base : new int[] {2, 3, 5, 7, 11, 13, 17, 19, 23, 29, 31, 37, 41}) {
      if (value % base == 0) return value == base;
      NativeInteger power = valueOf(base).modPow(even.shiftRight(twoCount), this).value;
      if (power == 1) continue;
      for (int round = 1; round < twoCount && power != even.value; round++) power = power * power % value;
      if (power != even.value) return false;
    }
    return true;
  }
  public BigInteger nextProbablePrime() { if (value < 0) throw new ArithmeticException("start < 0: " + this); BigInteger next = add(ONE); while (!next.isProbablePrime(1)) next = next.add(ONE); return next; }
  ${writeEach(['int', 'long', 'float', 'double'], (type) => `public ${type} ${type}Value() { return (${type}) value; }`)}
  ${writeEach(['byte', 'short', 'int', 'long'], (type) => `public ${type} ${type}ValueExact() { if ((${type}) value != value) throw new ArithmeticException("BigInteger out of ${type} range"); return (${type}) value; }`)}
  public int compareTo(BigInteger other) { return value < other.value ? -1 : value > other.value ? 1 : 0; }
  public boolean equals(Object other) { return other instanceof BigInteger number && value == number.value; }
  public int hashCode() {
    int hash = 0;
    for (int shift = (abs().bitLength() - 1) / 32 * 32; shift >= 0; shift -= 32) hash = 31 * hash + abs().shiftRight(shift).intValue();
    return hash * signum();
  }
  public String toString() { return toString(10); }
  public String toString(int radix) { return Native.formatInteger(value, radix < 2 || radix > 36 ? 10 : radix); }
}
`;

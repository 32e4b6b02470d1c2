import { writeEach } from '../../classModel/writeRepeated';

export const BIG_NUMBERS = String.raw`
package java.math;

public class BigInteger extends Number implements Comparable<BigInteger> {
  public static final BigInteger ZERO = valueOf(0), ONE = valueOf(1), TWO = valueOf(2), TEN = valueOf(10);
  final NativeInteger value;
  BigInteger(NativeInteger value) { this.value = value; }
  public BigInteger(String text) { this(text, 10); }
  public BigInteger(String text, int radix) {
    Object parsed = Native.parseInteger(text, radix);
    if (parsed == null) throw new NumberFormatException().withUnknownMessage();
    value = Native.readNativeInteger(parsed);
  }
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
  public boolean testBit(int index) { return (value >> index & 1) != 0; }
  public BigInteger setBit(int index) { return or(ONE.shiftLeft(index)); }
  public BigInteger clearBit(int index) { return and(ONE.shiftLeft(index).not()); }
  public BigInteger flipBit(int index) { return xor(ONE.shiftLeft(index)); }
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
  public BigInteger nextProbablePrime() { BigInteger next = add(ONE); while (!next.isProbablePrime(1)) next = next.add(ONE); return next; }
  ${writeEach(['int', 'long', 'float', 'double'], (type) => `public ${type} ${type}Value() { return (${type}) value; }`)}
  ${writeEach(['int', 'long'], (type) => `public ${type} ${type}ValueExact() { if ((${type}) value != value) throw new ArithmeticException("BigInteger out of ${type} range"); return (${type}) value; }`)}
  public int compareTo(BigInteger other) { return value < other.value ? -1 : value > other.value ? 1 : 0; }
  public boolean equals(Object other) { return other instanceof BigInteger number && value == number.value; }
  public int hashCode() {
    int hash = 0;
    for (int shift = (abs().bitLength() - 1) / 32 * 32; shift >= 0; shift -= 32) hash = 31 * hash + abs().shiftRight(shift).intValue();
    return hash * signum();
  }
  public String toString() { return toString(10); }
  public String toString(int radix) { return Native.formatInteger(value, radix); }
}

public enum RoundingMode { UP, DOWN, CEILING, FLOOR, HALF_UP, HALF_DOWN, HALF_EVEN, UNNECESSARY }

public final class MathContext {
  public static final MathContext DECIMAL32 = new MathContext(7, RoundingMode.HALF_EVEN), DECIMAL64 = new MathContext(16, RoundingMode.HALF_EVEN), DECIMAL128 = new MathContext(34, RoundingMode.HALF_EVEN);
  private final int precision;
  private final RoundingMode mode;
  public MathContext(int precision) { this(precision, RoundingMode.HALF_UP); }
  public MathContext(int precision, RoundingMode mode) { this.precision = precision; this.mode = mode; }
  public int getPrecision() { return precision; }
  public RoundingMode getRoundingMode() { return mode; }
}

public class BigDecimal extends Number implements Comparable<BigDecimal> {
  public static final BigDecimal ZERO = valueOf(0), ONE = valueOf(1), TEN = valueOf(10);
  public static final RoundingMode ROUND_UP = RoundingMode.UP, ROUND_DOWN = RoundingMode.DOWN, ROUND_HALF_UP = RoundingMode.HALF_UP, ROUND_HALF_EVEN = RoundingMode.HALF_EVEN;
  private final BigInteger unscaled;
  private final int scale;
  public BigDecimal(BigInteger unscaled, int scale) { this.unscaled = unscaled; this.scale = scale; }
  public BigDecimal(BigInteger value) { this(value, 0); }
  public BigDecimal(long value) { this(BigInteger.valueOf(value)); }
  public BigDecimal(double value) { this(Double.isFinite(value) ? Native.formatExactDecimal(value) : ""); }
  public BigDecimal(String text) {
    Matcher parts = Pattern.compile("([-+]?\\d*)\\.?(\\d*)(?:[eE]([-+]?\\d+))?").matcher(text);
    if (!parts.matches()) throw new NumberFormatException().withUnknownMessage();
    unscaled = new BigInteger(parts.group(1) + parts.group(2));
    scale = parts.group(2).length() - (parts.group(3) == null ? 0 : Integer.parseInt(parts.group(3)));
  }
  public static BigDecimal valueOf(long value) { return new BigDecimal(value); }
  public static BigDecimal valueOf(long unscaled, int scale) { return new BigDecimal(BigInteger.valueOf(unscaled), scale); }
  public static BigDecimal valueOf(double value) { return new BigDecimal("" + value); }
  public int scale() { return scale; }
  public int precision() { return unscaled.abs().toString().length(); }
  public int signum() { return unscaled.signum(); }
  public BigInteger unscaledValue() { return unscaled; }
  private BigInteger shiftDigits(int count) { return count <= 0 ? unscaled : unscaled.multiply(BigInteger.TEN.pow(count)); }
  public BigDecimal add(BigDecimal other) { return new BigDecimal(shiftDigits(other.scale - scale).add(other.shiftDigits(scale - other.scale)), Math.max(scale, other.scale)); }
  public BigDecimal subtract(BigDecimal other) { return add(other.negate()); }
  public BigDecimal multiply(BigDecimal other) { return new BigDecimal(unscaled.multiply(other.unscaled), scale + other.scale); }
  public BigDecimal pow(int exponent) { return new BigDecimal(unscaled.pow(exponent), scale * exponent); }
  public BigDecimal negate() { return new BigDecimal(unscaled.negate(), scale); }
  public BigDecimal abs() { return signum() < 0 ? negate() : this; }
  public BigDecimal min(BigDecimal other) { return compareTo(other) <= 0 ? this : other; }
  public BigDecimal max(BigDecimal other) { return compareTo(other) >= 0 ? this : other; }
  ${writeEach(['add', 'subtract', 'multiply'], (name) => `public BigDecimal ${name}(BigDecimal other, MathContext context) { return ${name}(other).round(context); }`)}
  public BigDecimal divide(BigDecimal divisor, int resultScale, RoundingMode mode) {
    if (divisor.signum() == 0) throw new ArithmeticException().withUnknownMessage();
    int shift = resultScale - scale + divisor.scale, sign = signum() * divisor.signum();
    BigInteger denominator = divisor.shiftDigits(-shift).abs();
    BigInteger[] parts = shiftDigits(shift).abs().divideAndRemainder(denominator);
    int half = parts[1].shiftLeft(1).compareTo(denominator);
    boolean roundsAway = parts[1].signum() != 0 && switch (mode) {
      case UP -> true;
      case DOWN -> false;
      case CEILING -> sign > 0;
      case FLOOR -> sign < 0;
      case HALF_UP -> half >= 0;
      case HALF_DOWN -> half > 0;
      case HALF_EVEN -> half > 0 || (half == 0 && parts[0].testBit(0));
      case UNNECESSARY -> throw new ArithmeticException("Rounding necessary");
    };
    return new BigDecimal(new BigInteger((parts[0].value + (roundsAway ? 1 : 0)) * sign), resultScale);
  }
  public BigDecimal divide(BigDecimal divisor, RoundingMode mode) { return divide(divisor, scale, mode); }
  public BigDecimal divide(BigDecimal divisor) {
    if (divisor.signum() == 0) throw new ArithmeticException(signum() == 0 ? "Division undefined" : "Division by zero");
    BigDecimal quotient = divide(divisor, new MathContext(precision() + divisor.unscaled.abs().bitLength() + 1));
    if (quotient.multiply(divisor).compareTo(this) != 0) throw new ArithmeticException("Non-terminating decimal expansion; no exact representable decimal result.");
    return quotient;
  }
  public BigDecimal divide(BigDecimal divisor, MathContext context) {
    boolean hasLargerDigits = new BigDecimal(unscaled.abs(), precision()).compareTo(new BigDecimal(divisor.unscaled.abs(), divisor.precision())) >= 0;
    int wholeDigitCount = precision() - scale - divisor.precision() + divisor.scale + (hasLargerDigits ? 1 : 0);
    BigDecimal quotient = divide(divisor, context.getPrecision() - wholeDigitCount, context.getRoundingMode()).round(context);
    return quotient.multiply(divisor).compareTo(this) == 0 ? quotient.stripZerosTo(scale - divisor.scale) : quotient;
  }
  public BigDecimal remainder(BigDecimal divisor) { return subtract(divide(divisor, 0, RoundingMode.DOWN).multiply(divisor)); }
  public BigDecimal setScale(int newScale) { return setScale(newScale, RoundingMode.UNNECESSARY); }
  public BigDecimal setScale(int newScale, RoundingMode mode) { return divide(ONE, newScale, mode); }
  public BigDecimal round(MathContext context) {
    int excess = precision() - context.getPrecision();
    return excess <= 0 || context.getPrecision() == 0 ? this : setScale(scale - excess, context.getRoundingMode()).round(context);
  }
  private BigDecimal stripZerosTo(int minimumScale) {
    if (signum() == 0) return new BigDecimal(unscaled, minimumScale);
    BigDecimal stripped = this;
    while (stripped.scale > minimumScale && stripped.unscaled.value % 10 == 0) stripped = stripped.setScale(stripped.scale - 1);
    return stripped;
  }
  public BigDecimal stripTrailingZeros() { return signum() == 0 ? ZERO : stripZerosTo(Integer.MIN_VALUE); }
  public BigDecimal movePointLeft(int count) { return new BigDecimal(unscaled, scale + count).setScale(Math.max(scale + count, 0)); }
  public BigDecimal movePointRight(int count) { return movePointLeft(-count); }
  public BigInteger toBigInteger() { return setScale(0, RoundingMode.DOWN).unscaled; }
  public int intValue() { return toBigInteger().intValue(); }
  public long longValue() { return toBigInteger().longValue(); }
  public float floatValue() { return (float) doubleValue(); }
  public double doubleValue() { return Double.parseDouble(toString()); }
  public int compareTo(BigDecimal other) { return subtract(other).signum(); }
  public boolean equals(Object other) { return other instanceof BigDecimal number && scale == number.scale && unscaled.equals(number.unscaled); }
  public int hashCode() { return 31 * unscaled.hashCode() + scale; }
  public String toPlainString() { return (signum() < 0 ? "-" : "") + Native.formatJavaDecimal(unscaled.abs() + "E" + -scale, "f", Math.max(scale, 0), false); }
  public String toString() {
    int exponent = precision() - 1 - scale;
    return scale >= 0 && exponent >= -6 ? toPlainString() : new BigDecimal(unscaled, precision() - 1).toPlainString() + (exponent > 0 ? "E+" : "E") + exponent;
  }
}
`;

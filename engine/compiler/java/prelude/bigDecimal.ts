import { writeEach } from '../../classModel/writeRepeated';

export const BIG_DECIMAL = String.raw`
package java.math;

public enum RoundingMode {
  UP, DOWN, CEILING, FLOOR, HALF_UP, HALF_DOWN, HALF_EVEN, UNNECESSARY;
  public static RoundingMode valueOf(int mode) { if (mode < 0 || mode > 7) throw new IllegalArgumentException("Invalid rounding mode"); return values()[mode]; }
}

public final class MathContext {
  public static final MathContext DECIMAL32 = new MathContext(7, RoundingMode.HALF_EVEN), DECIMAL64 = new MathContext(16, RoundingMode.HALF_EVEN), DECIMAL128 = new MathContext(34, RoundingMode.HALF_EVEN);
  public static final MathContext UNLIMITED = new MathContext(0);
  private final int precision;
  private final RoundingMode mode;
  public MathContext(int precision) { this(precision, RoundingMode.HALF_UP); }
  public MathContext(int precision, RoundingMode mode) { this.precision = precision; this.mode = mode; }
  public int getPrecision() { return precision; }
  public RoundingMode getRoundingMode() { return mode; }
  public String toString() { return "precision=" + precision + " roundingMode=" + mode; }
}

public class BigDecimal extends Number implements Comparable<BigDecimal> {
  public static final BigDecimal ZERO = valueOf(0), ONE = valueOf(1), TEN = valueOf(10);
  public static final int ROUND_UP = 0, ROUND_DOWN = 1, ROUND_CEILING = 2, ROUND_FLOOR = 3, ROUND_HALF_UP = 4, ROUND_HALF_DOWN = 5, ROUND_HALF_EVEN = 6, ROUND_UNNECESSARY = 7;
  private final BigInteger unscaled;
  private final int scale;
  public BigDecimal(BigInteger unscaled, int scale) { this.unscaled = unscaled; this.scale = scale; }
  public BigDecimal(BigInteger value) { this(value, 0); }
  public BigDecimal(long value) { this(BigInteger.valueOf(value)); }
  private BigDecimal(BigDecimal other) { this(other.unscaled, other.scale); }
  ${writeEach(['long', 'double', 'String', 'BigInteger'], (type) => `public BigDecimal(${type} value, MathContext context) { this(new BigDecimal(value).round(context)); }`)}
  public BigDecimal(char[] text) { this(new String(text)); }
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
  public BigDecimal pow(int exponent) { if (exponent < 0) throw new ArithmeticException("Invalid operation"); return new BigDecimal(unscaled.pow(exponent), scale * exponent); }
  // The documented algorithm of ANSI X3.274: squaring at a precision that the exponent's digits extend.
  public BigDecimal pow(int exponent, MathContext context) {
    if (context.getPrecision() == 0 || exponent == 0) return pow(exponent);
    int magnitude = Math.abs(exponent), digitCount = ("" + magnitude).length();
    if (digitCount > context.getPrecision()) throw new ArithmeticException("Invalid operation");
    MathContext working = new MathContext(context.getPrecision() + digitCount + 1, context.getRoundingMode());
    BigDecimal result = ONE;
    for (int bit = Integer.highestOneBit(magnitude); bit > 0; bit >>= 1) {
      result = result.multiply(result, working);
      if ((magnitude & bit) != 0) result = result.multiply(this, working);
    }
    return (exponent < 0 ? ONE.divide(result, working) : result).round(context);
  }
  public BigDecimal sqrt(MathContext context) {
    if (signum() < 0) throw new ArithmeticException("Attempted square root of negative BigDecimal");
    int rootScale = Math.max(context.getPrecision(), precision()) + 2 + Math.max(0, scale + 1) / 2;
    BigInteger[] parts = shiftDigits(2 * rootScale - scale).sqrtAndRemainder();
    boolean isExact = parts[1].signum() == 0;
    if (!isExact && context.getPrecision() == 0) throw new ArithmeticException("Computed square root not exact.");
    // A last digit of 1 stands for the rest, so that rounding sees an inexact value.
    BigDecimal root = new BigDecimal(new BigInteger(10 * parts[0].value + (isExact ? 0 : 1)), rootScale + 1).round(context);
    return root.stripTrailingZeros().add(new BigDecimal(BigInteger.ZERO, scale / 2), context).stripZerosTo(scale / 2);
  }
  public BigDecimal plus() { return this; }
  ${writeEach(['abs', 'negate', 'plus'], (name) => `public BigDecimal ${name}(MathContext context) { return ${name}().round(context); }`)}
  public BigDecimal ulp() { return valueOf(1, scale); }
  public BigDecimal scaleByPowerOfTen(int count) { return new BigDecimal(unscaled, scale - count); }
  public BigDecimal setScale(int newScale, int mode) { return setScale(newScale, RoundingMode.valueOf(mode)); }
  public BigDecimal divide(BigDecimal divisor, int resultScale, int mode) { return divide(divisor, resultScale, RoundingMode.valueOf(mode)); }
  public BigDecimal divide(BigDecimal divisor, int mode) { return divide(divisor, scale, mode); }
  public BigDecimal divideToIntegralValue(BigDecimal divisor) {
    checkDivisor(divisor);
    int preferredScale = scale - divisor.scale;
    BigDecimal quotient = divide(divisor, 0, RoundingMode.DOWN);
    return preferredScale > 0 ? quotient.setScale(preferredScale) : quotient.stripZerosTo(preferredScale);
  }
  public BigDecimal[] divideAndRemainder(BigDecimal divisor) { return new BigDecimal[] {divideToIntegralValue(divisor), remainder(divisor)}; }
  public BigInteger toBigIntegerExact() { return setScale(0).unscaled; }
  ${writeEach(['int', 'long'], (type) => `public ${type} ${type}ValueExact() { BigInteger whole = toBigIntegerExact(); if (whole.${type}Value() != whole.value) throw new ArithmeticException("Overflow"); return whole.${type}Value(); }`)}
  private void checkDivisor(BigDecimal divisor) { if (divisor.signum() == 0) throw new ArithmeticException(signum() == 0 ? "Division undefined" : "Division by zero"); }
  public BigDecimal negate() { return new BigDecimal(unscaled.negate(), scale); }
  public BigDecimal abs() { return signum() < 0 ? negate() : this; }
  public BigDecimal min(BigDecimal other) { return compareTo(other) <= 0 ? this : other; }
  public BigDecimal max(BigDecimal other) { return compareTo(other) >= 0 ? this : other; }
  ${writeEach(['add', 'subtract', 'multiply'], (name) => `public BigDecimal ${name}(BigDecimal other, MathContext context) { return ${name}(other).round(context); }`)}
  public BigDecimal divide(BigDecimal divisor, int resultScale, RoundingMode mode) {
    if (divisor.signum() == 0) throw precision() + Math.abs(resultScale - scale + divisor.scale) < 18 ? new ArithmeticException("/ by zero") : new ArithmeticException().withUnknownMessage();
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
    checkDivisor(divisor);
    BigDecimal quotient = divide(divisor, new MathContext(precision() + divisor.unscaled.abs().bitLength() + 1));
    if (quotient.multiply(divisor).compareTo(this) != 0) throw new ArithmeticException("Non-terminating decimal expansion; no exact representable decimal result.");
    return quotient;
  }
  public BigDecimal divide(BigDecimal divisor, MathContext context) {
    if (context.getPrecision() == 0) return divide(divisor);
    checkDivisor(divisor);
    boolean hasLargerDigits = new BigDecimal(unscaled.abs(), precision()).compareTo(new BigDecimal(divisor.unscaled.abs(), divisor.precision())) >= 0;
    int wholeDigitCount = precision() - scale - divisor.precision() + divisor.scale + (hasLargerDigits ? 1 : 0);
    BigDecimal quotient = divide(divisor, context.getPrecision() - wholeDigitCount, context.getRoundingMode()).round(context);
    return quotient.multiply(divisor).compareTo(this) == 0 ? quotient.stripZerosTo(scale - divisor.scale) : quotient;
  }
  public BigDecimal remainder(BigDecimal divisor) { return subtract(divideToIntegralValue(divisor).multiply(divisor)); }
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
  public BigDecimal movePointLeft(int count) { return count == 0 ? this : new BigDecimal(unscaled, scale + count).setScale(Math.max(scale + count, 0)); }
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

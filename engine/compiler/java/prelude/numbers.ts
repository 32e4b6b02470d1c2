import { writeEach } from '../../classModel/writeRepeated';
import { capitalize } from '../../gameplayNames';
import { getBoxName, NUMBER_TYPES } from './primitives';

/** `Integer`, `Long` and `Boolean` are their own values. The other boxes have the value in their first field. */
export function writeBoxMembers(type: string, isNative: boolean): string {
  const box = getBoxName(type);
  const parser = type === 'int' ? 'parseInt' : `parse${box}`;
  const creation = isNative
    ? `public static ${box} valueOf(${type} value) { return value; }
  static ${box} construct(${type} value) { return value; }
  static ${box} construct(String text) { return ${parser}(text); }`
    : `private final ${type} value;
  public ${box}(${type} value) { this.value = value; }
  ${type === 'char' ? '' : `public ${box}(String text) { this(${parser}(text)); }`}
  ${
    type === 'float' || type === 'double'
      ? `public static ${box} valueOf(${type} value) { return new ${box}(value); }`
      : `private static final ${box}[] cache = new ${box}[256];
  public static ${box} valueOf(${type} value) {
    if (value < -128 || value > 127) return new ${box}(value);
    if (cache[value + 128] == null) cache[value + 128] = new ${box}(value);
    return cache[value + 128];
  }`
  }`;
  return `${creation}
  public static final Class<${box}> TYPE = ${type}.class;
  ${type === 'char' ? '' : `public static ${box} valueOf(String text) { return ${parser}(text); }`}
  ${writeEach(NUMBER_TYPES.includes(type) ? NUMBER_TYPES : [type], (target) => `public ${target} ${target}Value() { return (${target}) (${type}) this; }`)}
  public static String toString(${type} value) { return "" + value; }
  public String toString() { return "" + (${type}) this; }
  public int hashCode() { return hashCode(this); }
  public int compareTo(${box} other) { return compare(this, other); }
  public boolean equals(Object other) { return ${isNative ? 'this == other' : `other instanceof ${box} && compare(this, (${box}) other) == 0`}; }`;
}

function writeArithmetic(type: string): string {
  return `public static ${type} sum(${type} a, ${type} b) { return a + b; }
  public static ${type} max(${type} a, ${type} b) { return Math.max(a, b); }
  public static ${type} min(${type} a, ${type} b) { return Math.min(a, b); }`;
}

function writeInteger(type: string, bitCount: number): string {
  const box = getBoxName(type);
  const parser = type === 'int' ? 'parseInt' : 'parseLong';
  const limit = `(1${type === 'int' ? '' : 'L'} << ${bitCount - 1})`;
  return `public final class ${box} extends Number implements Comparable<${box}> {
  public static final ${type} MIN_VALUE = ${limit}, MAX_VALUE = ${limit} - 1;
  public static final int SIZE = ${bitCount}, BYTES = ${bitCount / 8};
  ${writeBoxMembers(type, true)}
  ${writeArithmetic(type)}
  public static ${box} valueOf(String text, int radix) { return ${parser}(text, radix); }
  public static ${type} ${parser}(String text) { return ${parser}(text, 10); }
  public static ${type} ${parser}(String text, int radix) { return (${type}) parseInRange(text, radix, MIN_VALUE, MAX_VALUE); }
  public static ${type} parseUnsigned${capitalize(type)}(String text) { return parseUnsigned${capitalize(type)}(text, 10); }
  public static ${type} parseUnsigned${capitalize(type)}(String text, int radix) { return (${type}) parseInRange(text, radix, 0, toUnsigned(-1)); }
  public static ${box} decode(String text) {
    if (text.isEmpty()) throw new NumberFormatException("Zero length string");
    String digits = text.replaceFirst("^([-+]?)(0[xX]|#)", "$1");
    return ${parser}(digits, digits != text ? 16 : text.matches("[-+]?0.+") ? 8 : 10);
  }
  public static ${type} reverseBytes(${type} value) { ${type} result = 0; for (int bit = 0; bit < SIZE; bit += 8) result = result << 8 | value >>> bit & 0xff; return result; }
  public static int hashCode(${type} value) { return ${type === 'int' ? 'value' : '(int) (value ^ value >>> 32)'}; }
  public static int compare(${type} a, ${type} b) { return a < b ? -1 : a == b ? 0 : 1; }
  public static int compareUnsigned(${type} a, ${type} b) { return compare(a + MIN_VALUE, b + MIN_VALUE); }
  public static int signum(${type} value) { return compare(value, 0); }
  private static NativeInteger toUnsigned(${type} value) { return value >= 0 ? (NativeInteger) value : value - 2 * (NativeInteger) MIN_VALUE; }
  public static long toUnsignedLong(${type} value) { return (long) toUnsigned(value); }
  public static ${type} divideUnsigned(${type} a, ${type} b) { return (${type}) (toUnsigned(a) / toUnsigned(b)); }
  public static ${type} remainderUnsigned(${type} a, ${type} b) { return (${type}) (toUnsigned(a) % toUnsigned(b)); }
  public static String toString(${type} value, int radix) { return Native.formatInteger(value, radix < 2 || radix > 36 ? 10 : radix); }
  public static String toUnsignedString(${type} value, int radix) { return Native.formatInteger(toUnsigned(value), radix < 2 || radix > 36 ? 10 : radix); }
  ${writeEach(Object.entries({ Binary: 2, Octal: 8, Unsigned: 10, Hex: 16 }), ([name, radix]) => `public static String to${name}String(${type} value) { return Native.formatInteger(toUnsigned(value), ${radix}); }`)}
  public static int bitCount(${type} value) { int count = 0; for (; value != 0; value &= value - 1) count++; return count; }
  public static int numberOfLeadingZeros(${type} value) { return ${type === 'int' ? 'Native.clz32(value)' : 'value >>> 32 == 0 ? 32 + Native.clz32((int) value) : Native.clz32((int) (value >>> 32))'}; }
  public static int numberOfTrailingZeros(${type} value) { return SIZE - numberOfLeadingZeros(~value & value - 1); }
  public static ${type} highestOneBit(${type} value) { return value & MIN_VALUE >>> numberOfLeadingZeros(value); }
  public static ${type} lowestOneBit(${type} value) { return value & -value; }
  public static ${type} rotateLeft(${type} value, int distance) { return value << distance | value >>> -distance; }
  public static ${type} rotateRight(${type} value, int distance) { return rotateLeft(value, -distance); }
  public static ${type} reverse(${type} value) { ${type} result = 0; for (int bit = 0; bit < SIZE; bit++) result = result << 1 | value >>> bit & 1; return result; }
}`;
}

function writeSmallInteger(type: string, bitCount: number): string {
  const box = getBoxName(type);
  return `public final class ${box} extends Number implements Comparable<${box}> {
  ${writeBoxMembers(type, false)}
  public static final ${type} MIN_VALUE = ${-(2 ** (bitCount - 1))}, MAX_VALUE = ${2 ** (bitCount - 1) - 1};
  public static final int SIZE = ${bitCount}, BYTES = ${bitCount / 8};
  public static ${type} parse${box}(String text) { return parse${box}(text, 10); }
  public static ${type} parse${box}(String text, int radix) {
    int value = Integer.parseInt(text, radix);
    if (value != (${type}) value) throw new NumberFormatException("Value out of range. Value:\\"" + text + "\\" Radix:" + radix);
    return (${type}) value;
  }
  public static int hashCode(${type} value) { return value; }
  public static int compare(${type} a, ${type} b) { return a - b; }
  public static int toUnsignedInt(${type} value) { return value & ${2 ** bitCount - 1}; }
  public static long toUnsignedLong(${type} value) { return toUnsignedInt(value); }
  public static int compareUnsigned(${type} a, ${type} b) { return toUnsignedInt(a) - toUnsignedInt(b); }
  public static ${box} valueOf(String text, int radix) { return parse${box}(text, radix); }
}`;
}

const FLOAT_MEMBERS = `public Float(double value) { this((float) value); }
  // The text decides where its nearest double lies halfway between two floats.
  private static float roundOnce(String text, double nearest) {
    float rounded = (float) nearest, other = Math.nextAfter(rounded, nearest);
    if (rounded == other || !isFinite(rounded) || (double) rounded + other != 2 * nearest) return rounded;
    int side = new BigDecimal(text.trim().replaceFirst("[fFdD]$", "")).compareTo(new BigDecimal(nearest));
    return side == 0 ? rounded : side > 0 ? Math.max(rounded, other) : Math.min(rounded, other);
  }`;

function writeFloat(type: string, bitCount: number, limits: string): string {
  const box = getBoxName(type);
  const bits = bitCount === 32 ? 'int' : 'long';
  return `public final class ${box} extends Number implements Comparable<${box}> {
  ${writeBoxMembers(type, false)}
  ${type === 'float' ? FLOAT_MEMBERS : ''}
  ${writeArithmetic(type)}
  public static final ${type} ${limits}, NaN = 0f / 0, POSITIVE_INFINITY = 1f / 0, NEGATIVE_INFINITY = -1f / 0;
  public static final int SIZE = ${bitCount}, BYTES = ${bitCount / 8};
  public static final int MAX_EXPONENT = ${bitCount === 32 ? 127 : 1023}, MIN_EXPONENT = 1 - MAX_EXPONENT;
  public static ${type} parse${box}(String text) {
    if (text.isBlank()) throw new NumberFormatException("empty String");
    Object value = Native.parseFloat64(text.trim().replaceAll("(?<=[\\\\d.])[fFdD]$", ""));
    if (value == null && text.matches("(?i)\\\\s*[-+]?0x.*p.*")) Native.throwFault("unsupported", "parsing a hexadecimal floating-point number");
    if (value != null && !isFinite((${type}) Native.readDouble(value)) && !text.matches(".*(\\\\d|NaN|Infinity).*\\\\s*")) value = null;
    if (value == null) throw new NumberFormatException(text.matches("[-+]?\\\\d*\\\\.\\\\d*\\\\..*") ? "multiple points" : "For input string: \\"" + text.trim() + '"');
    return ${type === 'float' ? 'roundOnce(text, Native.readDouble(value))' : 'Native.readDouble(value)'};
  }
  public static String toHexString(${type} value) {
    if (!isFinite(value)) return "" + value;
    int exponent = Math.max(Math.getExponent(value), MIN_EXPONENT);
    long mantissa = (long) Math.scalb((double) Math.abs(value), 52 - exponent);
    String fraction = Long.toHexString(mantissa | 1L << 52).substring(1).replaceFirst("(?<=.)0+$", "");
    return (Math.copySign(1, value) < 0 ? "-0x" : "0x") + (mantissa >> 52) + "." + fraction + "p" + (value == 0 ? 0 : exponent);
  }
  public static boolean isNaN(${type} value) { return value != value; }
  public static boolean isInfinite(${type} value) { return Math.abs(value) == POSITIVE_INFINITY; }
  public static boolean isFinite(${type} value) { return Math.abs(value) <= MAX_VALUE; }
  public boolean isNaN() { return isNaN(value); }
  public boolean isInfinite() { return isInfinite(value); }
  public static ${bits} ${type}To${capitalize(bits)}Bits(${type} value) { return isNaN(value) ? ${bitCount === 32 ? '0x7fc00000' : '0x7ff8000000000000L'} : Native.getFloat${bitCount}Bits(value); }
  @Library("getFloat${bitCount}Bits") public static native ${bits} ${type}ToRaw${capitalize(bits)}Bits(${type} value);
  @Library("createFloat${bitCount}FromBits") public static native ${type} ${bits}BitsTo${box}(${bits} bits);
  public static int hashCode(${type} value) { return ${getBoxName(bits)}.hashCode(${type}To${capitalize(bits)}Bits(value)); }
  public static int compare(${type} a, ${type} b) {
    if (a < b || a > b || (a == b && a != 0)) return a < b ? -1 : a > b ? 1 : 0;
    return ${getBoxName(bits)}.compare(${type}To${capitalize(bits)}Bits(a), ${type}To${capitalize(bits)}Bits(b));
  }
}`;
}

export const NUMBERS = String.raw`
package java.lang;

public abstract class Number implements Serializable {
  public abstract int intValue();
  public abstract long longValue();
  public abstract float floatValue();
  public abstract double doubleValue();
  public byte byteValue() { return (byte) intValue(); }
  public short shortValue() { return (short) intValue(); }
  static NativeInteger parseInRange(String text, int radix, NativeInteger minimum, NativeInteger maximum) {
    if (text == null) throw new NumberFormatException("Cannot parse null string");
    if (radix < 2 || radix > 36) throw new NumberFormatException("radix " + radix + (radix < 2 ? " less than Character.MIN_RADIX" : " greater than Character.MAX_RADIX"));
    Object parsed = Native.parseInteger(text, radix);
    NativeInteger value = Native.readNativeInteger(parsed);
    if (parsed == null && text.chars().anyMatch(c -> c >= 128 && Character.isDigit(c))) Native.throwFault("unsupported", "the value of a digit outside ASCII");
    if (minimum == 0 && (text.isEmpty() || text.startsWith("-") || (parsed != null && value > maximum))) throw new NumberFormatException().withUnknownMessage();
    if (parsed == null || value < minimum || value > maximum) throw new NumberFormatException("For input string: \"" + text + '"' + (radix == 10 ? "" : " under radix " + radix));
    return value;
  }
}

${writeSmallInteger('byte', 8)}
${writeSmallInteger('short', 16)}
${writeInteger('int', 32)}
${writeInteger('long', 64)}
${writeFloat('float', 32, 'MAX_VALUE = 3.4028235e38f, MIN_VALUE = 1.4e-45f, MIN_NORMAL = 1.17549435e-38f')}
${writeFloat('double', 64, 'MAX_VALUE = 1.7976931348623157e308, MIN_VALUE = 4.9e-324, MIN_NORMAL = 2.2250738585072014e-308')}

public final class Boolean implements Comparable<Boolean>, Serializable {
  public static final Boolean TRUE = true, FALSE = false;
  ${writeBoxMembers('boolean', true)}
  public static boolean parseBoolean(String text) { return "true".equalsIgnoreCase(text); }
  public static int hashCode(boolean value) { return value ? 1231 : 1237; }
  public static int compare(boolean a, boolean b) { return a == b ? 0 : a ? 1 : -1; }
  public static boolean logicalAnd(boolean a, boolean b) { return a && b; }
  public static boolean logicalOr(boolean a, boolean b) { return a || b; }
  public static boolean logicalXor(boolean a, boolean b) { return a ^ b; }
}
`;

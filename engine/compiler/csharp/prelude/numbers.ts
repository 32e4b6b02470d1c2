import type { IntegerType } from '../../ir/numericTypes';
import { getIntegerRange, INTEGER_LAYOUTS } from '../../ir/numericTypes';
import { writeEach } from '../../classModel/writeRepeated';

export interface IntegerRow {
  keyword: string;
  name: string;
  type: IntegerType;
  /** How .NET's overflow message names the type. */
  description: string;
}

export const INTEGER_ROWS: IntegerRow[] = [
  { keyword: 'sbyte', name: 'SByte', type: 'int8', description: 'a signed byte' },
  { keyword: 'byte', name: 'Byte', type: 'uint8', description: 'an unsigned byte' },
  { keyword: 'short', name: 'Int16', type: 'int16', description: 'an Int16' },
  { keyword: 'ushort', name: 'UInt16', type: 'uint16', description: 'a UInt16' },
  { keyword: 'int', name: 'Int32', type: 'int32', description: 'an Int32' },
  { keyword: 'uint', name: 'UInt32', type: 'uint32', description: 'a UInt32' },
  { keyword: 'long', name: 'Int64', type: 'int64', description: 'an Int64' },
  { keyword: 'ulong', name: 'UInt64', type: 'uint64', description: 'a UInt64' },
];

export function writeValueInterfaces(type: string): string {
  return `IComparable, IComparable<${type}>, IEquatable<${type}>`;
}

/** The members that every number has. The type declares `ToString(string)` and `ParseOrNull`. */
export function writeNumberMembers(type: string): string {
  return `public int CompareTo(object value) => Helpers.CompareWithObject(this, value);
    public override bool Equals(object obj) => obj is ${type} other && Equals(other);
    public static ${type} Parse(ReadOnlySpan<char> s) => Parse(s.ToString());
    public TypeCode GetTypeCode() => Type.GetTypeCode(typeof(${type}));
    public string ToString(IFormatProvider provider) => ToString();
    public string ToString(string format, IFormatProvider provider) => ToString(format);
    public static ${type} Parse(string s, IFormatProvider provider) => Parse(s);
    public static bool TryParse(string s, IFormatProvider provider, out ${type} result) => TryParse(s, out result);
    public static bool TryParse(string s, out ${type} result) {
      ${type}? parsed = s == null ? null : ParseOrNull(s);
      result = parsed ?? default(${type});
      return parsed != null;
    }`;
}

function writeMathShortcuts(type: string): string {
  return `public static ${type} Abs(${type} value) => Math.Abs(value);
    ${writeEach(['Min', 'Max'], (name) => `public static ${type} ${name}(${type} x, ${type} y) => Math.${name}(x, y);`)}
    public static ${type} Clamp(${type} value, ${type} min, ${type} max) => Math.Clamp(value, min, max);`;
}

function writeInteger({ keyword, name, type, description }: IntegerRow): string {
  const { minimum, maximum } = getIntegerRange(type);
  const { bitCount } = INTEGER_LAYOUTS[type];
  return `public struct ${name} : IFormattable, ${writeValueInterfaces(keyword)} {
    public const ${keyword} MinValue = ${minimum}, MaxValue = ${maximum};
    public int CompareTo(${keyword} value) => ${bitCount < 32 ? 'this - value' : 'Helpers.Compare(this, value)'};
    public bool Equals(${keyword} obj) => this == obj;
    public override int GetHashCode() => ${bitCount < 64 ? '(int)this' : '(int)this ^ (int)(this >> 32)'};
    public override string ToString() => Native.FormatInteger(this, 10);
    public string ToString(string format) => Native.FormatDotNetInteger(this, ${bitCount}, format);
    public static ${keyword} Parse(string s) => Narrow(NumberParser.ParseInteger(s, 10));
    public static ${keyword} Parse(string s, NumberStyles style, IFormatProvider provider = null) =>
      style.HasFlag(NumberStyles.AllowHexSpecifier) ? FromBits(NumberParser.ParseInteger(s, 16)) : Parse(NumberParser.RequirePlain(s, style));
    public static bool TryParse(string s, NumberStyles style, IFormatProvider provider, out ${keyword} result) {
      if (!style.HasFlag(NumberStyles.AllowHexSpecifier)) return TryParse(NumberParser.RequirePlain(s, style), out result);
      BigInteger? bits = Native.ParseInteger(s?.Trim() ?? "", 16);
      bool fits = bits >= 0 && bits.Value >> ${bitCount} == 0;
      result = fits ? FromBits(bits.Value) : default(${keyword});
      return fits;
    }
    public static bool IsEvenInteger(${keyword} value) => value % 2 == 0;
    public static bool IsOddInteger(${keyword} value) => value % 2 != 0;
    public static bool IsNegative(${keyword} value) => value < 0;
    public static bool IsPositive(${keyword} value) => value >= 0;
    public static bool IsPow2(${keyword} value) => value > 0 && (value & value - 1) == 0;
    static ${keyword}? ParseOrNull(string s) => Native.ParseInteger(s.Trim(), 10) is BigInteger value && Fits(value) ? (${keyword})value : null;
    ${keyword === 'int' || keyword === 'long' ? writeMathShortcuts(keyword) : ''}
    static bool Fits(BigInteger value) => value >= MinValue && value <= MaxValue;
    internal static ${keyword} Narrow(BigInteger value) =>
      Fits(value) ? (${keyword})value : throw new OverflowException("Value was either too large or too small for ${description}.");
    internal static ${keyword} FromBits(BigInteger value) => value >> ${bitCount} == 0 ? (${keyword})(ulong)value : Narrow(value);
    ${writeNumberMembers(keyword)}
  }`;
}

const FLOAT_FUNCTIONS = 'Sqrt Sin Cos Tan Exp Log Floor Ceiling Round Truncate'.split(' ');

function writeFloat(keyword: 'float' | 'double'): string {
  const [name, maximum, epsilon] =
    keyword === 'float'
      ? ['Single', '3.40282347E+38f', '1.4E-45f']
      : ['Double', '1.7976931348623157E+308', '4.9406564584124654E-324'];
  return `public struct ${name} : IFormattable, ${writeValueInterfaces(keyword)} {
    public const ${keyword} MaxValue = ${maximum}, MinValue = -MaxValue, Epsilon = ${epsilon};
    public const ${keyword} NaN = 0f / 0f, PositiveInfinity = 1f / 0f, NegativeInfinity = -1f / 0f;
    public int CompareTo(${keyword} value) => Helpers.Compare(this, value);
    public bool Equals(${keyword} obj) => Helpers.AreEqual(this, obj);
    public override int GetHashCode() => BitConverter.${keyword === 'float' ? 'SingleToInt32Bits' : 'DoubleToInt64Bits'}(this + 0).GetHashCode();
    public override string ToString() => ToString("G");
    public string ToString(string format) => Native.FormatDotNetFloat(this, ${keyword === 'float'}, format);
    ${writeMathShortcuts(keyword)}
    public static ${keyword} Parse(string s, NumberStyles style, IFormatProvider provider = null) => Parse(NumberParser.RequirePlain(s, style));
    public static bool TryParse(string s, NumberStyles style, IFormatProvider provider, out ${keyword} result) => TryParse(NumberParser.RequirePlain(s, style), out result);
    public const ${keyword} Pi = (${keyword})Math.PI, E = (${keyword})Math.E, Tau = (${keyword})Math.Tau;
    ${writeEach(FLOAT_FUNCTIONS, (name) => `public static ${keyword} ${name}(${keyword} x) => (${keyword})Math.${name}((double)x);`)}
    public static ${keyword} Pow(${keyword} x, ${keyword} y) => (${keyword})Math.Pow(x, y);
    public static bool IsInteger(${keyword} value) => value % 1 == 0;
    public static bool IsNegative(${keyword} value) => BitConverter.DoubleToInt64Bits(value) < 0;
    public static bool IsNaN(${keyword} value) => value != value;
    public static bool IsFinite(${keyword} value) => value - value == 0;
    public static bool IsInfinity(${keyword} value) => value == PositiveInfinity || value == NegativeInfinity;
    public static bool IsPositiveInfinity(${keyword} value) => value == PositiveInfinity;
    public static bool IsNegativeInfinity(${keyword} value) => value == NegativeInfinity;
    public static ${keyword} Parse(string s) => ParseOrNull(NumberParser.Require(s)) ?? throw NumberParser.CreateFormatError(s);
    static ${keyword}? ParseOrNull(string s) => Native.ParseFloat${keyword === 'float' ? 32 : 64}(NumberParser.RemoveGrouping(s));
    ${writeNumberMembers(keyword)}
  }`;
}

export const NUMBERS = String.raw`
namespace System {
  ${writeEach(INTEGER_ROWS, writeInteger)}
  ${writeFloat('float')}
  ${writeFloat('double')}

  public struct Boolean : ${writeValueInterfaces('bool')} {
    public const string TrueString = "True", FalseString = "False";
    public int CompareTo(bool value) => Helpers.Compare(this, value);
    public int CompareTo(object obj) => Helpers.CompareWithObject(this, obj);
    public bool Equals(bool obj) => this == obj;
    public override bool Equals(object obj) => obj is bool other && this == other;
    public override int GetHashCode() => this ? 1 : 0;
    public override string ToString() => this ? TrueString : FalseString;
    public static bool Parse(string value) =>
      TryParse(Arguments.RequireNonNull(value, "value"), out bool result) ? result : throw new FormatException("String '" + value + "' was not recognized as a valid Boolean.");
    public static bool TryParse(string value, out bool result) {
      result = value?.Trim().ToLower() == "true";
      return result || value?.Trim().ToLower() == "false";
    }
  }

  static class NumberParser {
    public static string Require(string s) => s ?? throw new ArgumentNullException("s");
    public static Exception CreateFormatError(string s) => new FormatException("The input string '" + s + "' was not in a correct format.");
    public static BigInteger ParseInteger(string s, int radix) => Native.ParseInteger(Require(s).Trim(), radix) ?? throw CreateFormatError(s);
    /// Returns text that means the same under the default style, or refuses it.
    public static string RequirePlain(string s, NumberStyles style) {
      if (s == null || !s.Any(char.IsAsciiDigit)) return s;
      string plain = style.HasFlag(NumberStyles.AllowThousands) ? RemoveGrouping(s) : s;
      bool isPlain = plain.Select((character, index) => character switch {
        '-' or '+' => index == 0 ? style.HasFlag(NumberStyles.AllowLeadingSign) : plain[index - 1] is 'e' or 'E',
        '.' => style.HasFlag(NumberStyles.AllowDecimalPoint),
        'e' or 'E' => style.HasFlag(NumberStyles.AllowExponent),
        _ => char.IsAsciiDigit(character),
      }).All(isAllowed => isAllowed);
      return isPlain ? plain : Helpers.Refuse<string>("parsing '" + s + "' with NumberStyles");
    }
    public static string RemoveGrouping(string s) {
      s = s.Trim();
      int pointIndex = s.Contains('.') ? s.IndexOf('.') : s.Length;
      return s.StartsWith(',') ? s : s.Substring(0, pointIndex).Replace(",", "") + s.Substring(pointIndex);
    }
  }

  public static class BitConverter {
    [Library("getFloat64Bits")] public static extern long DoubleToInt64Bits(double value);
    [Library("createFloat64FromBits")] public static extern double Int64BitsToDouble(long value);
    [Library("getFloat32Bits")] public static extern int SingleToInt32Bits(float value);
    [Library("createFloat32FromBits")] public static extern float Int32BitsToSingle(int value);
    public static byte[] GetBytes<T>(T value) => value switch {
      int number => SplitBytes(number, 4),
      uint number => SplitBytes(number, 4),
      long number => SplitBytes(number, 8),
      ulong number => SplitBytes((long)number, 8),
      short number => SplitBytes(number, 2),
      ushort number => SplitBytes(number, 2),
      char character => SplitBytes(character, 2),
      bool flag => SplitBytes(flag ? 1 : 0, 1),
      float number => GetBytes(SingleToInt32Bits(number)),
      double number => GetBytes(DoubleToInt64Bits(number)),
      _ => Helpers.Refuse<byte[]>("BitConverter.GetBytes(" + typeof(T).Name + ")"),
    };
    public const bool IsLittleEndian = true;
    static byte[] SplitBytes(long bits, int count) => Enumerable.Range(0, count).Select(index => (byte)(bits >> 8 * index)).ToArray();
    static long JoinBytes(byte[] value, int startIndex, int count) {
      Arguments.CheckIndex(startIndex, Arguments.RequireNonNull(value, "value").Length, "startIndex");
      if (startIndex > value.Length - count) {
        throw new ArgumentException("The array starting from the specified index is not long enough to read a value of the specified type.", "value");
      }
      return Enumerable.Range(0, count).Aggregate(0L, (bits, index) => bits | (long)value[startIndex + index] << 8 * index);
    }
    ${writeEach(INTEGER_ROWS.slice(2), ({ keyword, name, type }) => `public static ${keyword} To${name}(byte[] value, int startIndex = 0) => (${keyword})JoinBytes(value, startIndex, ${INTEGER_LAYOUTS[type].bitCount / 8});`)}
    public static float ToSingle(byte[] value, int startIndex = 0) => Int32BitsToSingle(ToInt32(value, startIndex));
    public static double ToDouble(byte[] value, int startIndex = 0) => Int64BitsToDouble(ToInt64(value, startIndex));
    public static string ToString(byte[] value) => string.Join("-", value.Select(item => item.ToString("X2")));
  }
}

namespace System.Globalization {
  [Flags] public enum NumberStyles {
    None = 0, AllowLeadingWhite = 1, AllowTrailingWhite = 2, AllowLeadingSign = 4, Integer = 7, AllowDecimalPoint = 32, AllowThousands = 64, Number = 111,
    AllowExponent = 128, Float = 167, Any = 511, AllowHexSpecifier = 512, HexNumber = 515,
  }
  public sealed class CultureInfo : IFormatProvider {
    public CultureInfo(string name) {
      if (name != "") Native.ThrowFault("unsupported", "the culture '" + name + "'");
    }
    public DateTimeFormatInfo DateTimeFormat => new DateTimeFormatInfo();
    public static CultureInfo InvariantCulture { get; } = new CultureInfo("");
    public static CultureInfo CurrentCulture { get; set; } = InvariantCulture;
    public TextInfo TextInfo => new TextInfo();
  }
  public sealed class DateTimeFormatInfo : IFormatProvider {
    internal DateTimeFormatInfo() {}
    public string GetMonthName(int month) => new DateTime(1, month, 1).ToString("MMMM");
    public string GetAbbreviatedMonthName(int month) => GetMonthName(month)[..3];
    public string GetDayName(DayOfWeek dayofweek) => dayofweek.ToString();
  }
  public sealed class TextInfo {
    internal TextInfo() {}
    /// A word that is all in capitals stays so.
    public string ToTitleCase(string str) {
      string text = "";
      for (int start = 0, end = 1; start < str.Length; start = end++) {
        while (char.IsLetter(str[start]) && end < str.Length && (char.IsLetterOrDigit(str[end]) || str[end] == '\'')) end++;
        string word = str[start..end];
        string stem = word.Split('\'')[0];
        text += stem == stem.ToUpper() ? stem + word[stem.Length..].ToLower() : char.ToUpper(word[0]) + word[1..].ToLower();
      }
      return text;
    }
  }
}

namespace System.Numerics {
  public struct BigInteger : IFormattable, ${writeValueInterfaces('BigInteger')} {
    public const BigInteger Zero = 0, One = 1, MinusOne = -1;
    static BigInteger Construct(BigInteger value) => value;
    static BigInteger Construct(decimal value) => (BigInteger)value;
    static BigInteger Construct(ulong value) => value;
    static BigInteger Construct(byte[] value) {
      BigInteger bits = value.Reverse().Aggregate(Zero, (sum, item) => sum << 8 | item);
      return value.Length > 0 && value[^1] >= 128 ? bits - (One << 8 * value.Length) : bits;
    }
    public byte[] ToByteArray() {
      BigInteger value = this;
      return Enumerable.Range(0, (int)GetBitLength() / 8 + 1).Select(index => (byte)(value >> 8 * index & 255)).ToArray();
    }
    /// A first hexadecimal digit of 8 or more makes the number negative.
    public static BigInteger Parse(string s, NumberStyles style, IFormatProvider provider = null) {
      if (!style.HasFlag(NumberStyles.AllowHexSpecifier)) return Parse(NumberParser.RequirePlain(s, style));
      BigInteger bits = Native.ParseInteger(s = s.Trim(), 16) ?? Parse("");
      return s[0] >= '8' ? bits - (One << 4 * s.Length) : bits;
    }
    static BigInteger Construct(int value) => value;
    static BigInteger Construct(uint value) => value;
    static BigInteger Construct(long value) => value;
    static BigInteger Construct(double value) => (BigInteger)value;
    public bool IsZero => this == 0;
    public bool IsOne => this == 1;
    public bool IsEven => (this & 1) == 0;
    public int Sign => CompareTo(Zero);
    public int CompareTo(BigInteger other) => Helpers.Compare(this, other);
    public bool Equals(BigInteger other) => this == other;
    public override int GetHashCode() => (int)(this % int.MaxValue);
    public override string ToString() => Native.FormatInteger(this, 10);
    public string ToString(string format) => Native.FormatDotNetInteger(this, 0, format);
    public static BigInteger Parse(string s) => ParseOrNull(Arguments.RequireNonNull(s, "value")) ?? throw new FormatException("The value could not be parsed.");
    static BigInteger? ParseOrNull(string s) => Native.ParseInteger(s.Trim(), 10);
    ${writeNumberMembers('BigInteger')}
    public static int Compare(BigInteger left, BigInteger right) => left.CompareTo(right);
    public static BigInteger Abs(BigInteger value) => value < 0 ? -value : value;
    public static BigInteger Negate(BigInteger value) => -value;
    public static BigInteger Add(BigInteger left, BigInteger right) => left + right;
    public static BigInteger Subtract(BigInteger left, BigInteger right) => left - right;
    public static BigInteger Multiply(BigInteger left, BigInteger right) => left * right;
    public static BigInteger Divide(BigInteger dividend, BigInteger divisor) => dividend / divisor;
    public static BigInteger Remainder(BigInteger dividend, BigInteger divisor) => dividend % divisor;
    public static BigInteger Min(BigInteger left, BigInteger right) => left < right ? left : right;
    public static BigInteger Max(BigInteger left, BigInteger right) => left > right ? left : right;
    public static BigInteger DivRem(BigInteger dividend, BigInteger divisor, out BigInteger remainder) {
      remainder = dividend % divisor;
      return dividend / divisor;
    }
    public static BigInteger Pow(BigInteger value, int exponent) =>
      Native.RaiseBigInteger(value, Arguments.RequireNonNegative(exponent, "exponent"));
    public static (BigInteger Quotient, BigInteger Remainder) DivRem(BigInteger left, BigInteger right) => (left / right, left % right);
    public bool IsPowerOfTwo => this > 0 && (this & this - 1) == 0;
    public long GetBitLength() => this == 0 || this == -1 ? 0 : Native.FormatInteger(this < 0 ? -this - 1 : this, 2).Length;
    /// Above 32 bits, .NET adds the logarithm of the leading 64 bits to that of a power of two.
    public static double Log(BigInteger value, double baseValue = Math.E) {
      if (value <= int.MaxValue) return value < 0 ? double.NaN : Math.Log((double)value, baseValue);
      int shift = (int)value.GetBitLength() - 64;
      return Math.Log((double)(shift < 0 ? value << -shift : value >> shift), baseValue) + shift / Math.Log(baseValue, 2);
    }
    public static double Log10(BigInteger value) => Log(value, 10);
    public static BigInteger ModPow(BigInteger value, BigInteger exponent, BigInteger modulus) {
      Arguments.RequireNonNegative(exponent.Sign, "exponent");
      BigInteger result = 1 % modulus;
      for (; exponent > 0; exponent >>= 1, value = value * value % modulus) {
        if (!exponent.IsEven) result = result * value % modulus;
      }
      return result;
    }
    public static BigInteger GreatestCommonDivisor(BigInteger left, BigInteger right) {
      while (right != 0) (left, right) = (right, left % right);
      return Abs(left);
    }
  }

  public static class BitOperations {
    public static int PopCount(ulong value) => Native.CountSetBits(value);
    public static int LeadingZeroCount(uint value) => Native.Clz32((int)value);
    public static int LeadingZeroCount(ulong value) => value == 0 ? 64 : 63 - Log2(value);
    public static int TrailingZeroCount(int value) => value == 0 ? 32 : 31 - Native.Clz32(value & -value);
    public static int TrailingZeroCount(uint value) => TrailingZeroCount((int)value);
    public static int TrailingZeroCount(long value) => TrailingZeroCount((ulong)value);
    public static int TrailingZeroCount(ulong value) => value == 0 ? 64 : Log2(value & ~value + 1);
    public static bool IsPow2(long value) => long.IsPow2(value);
    public static uint RotateLeft(uint value, int offset) => value << offset | value >> -offset;
    public static uint RotateRight(uint value, int offset) => value >> offset | value << -offset;
    public static int Log2(ulong value) => Native.FormatInteger(value, 2).Length - 1;
  }
}
`;

import type { IntegerRow } from './numbers';
import { INTEGER_ROWS } from './numbers';
import { writeEach } from '../../classModel/writeRepeated';

function writeIntegerConversions({ keyword, name }: IntegerRow): string {
  return `public static ${keyword} To${name}<T>(T value) => ${keyword}.Narrow(ToInteger(value));
    public static ${keyword} To${name}(string value) => value == null ? default(${keyword}) : ${keyword}.Parse(value);
    public static ${keyword} To${name}(string value, int fromBase) => fromBase == 10 ? ${keyword}.Parse(value) : ${keyword}.FromBits(ParseBits(value, fromBase));`;
}

export const CONVERT = String.raw`
namespace System;

public static class Convert {
  static Exception CreateCastError(object value) =>
    new InvalidCastException("Unable to cast object of type '" + value.GetType() + "' to type 'System.IConvertible'.");
  static BigInteger ToInteger<T>(T value) => value switch {
    null => 0,
    ${writeEach([...INTEGER_ROWS.map(({ keyword }) => keyword), 'char'], (keyword) => `${keyword} number => number,`)}
    float number => (BigInteger)Math.Round(number),
    double number => (BigInteger)Math.Round(number),
    decimal number => (BigInteger)decimal.Round(number),
    bool flag => flag ? 1 : 0,
    string text => BigInteger.Parse(text),
    Enum member => member.Number,
    _ => throw CreateCastError(value),
  };
  static BigInteger ParseBits(string text, int radix) =>
    NumberParser.ParseInteger(CheckBase(radix) == 16 && text.ToLower().StartsWith("0x") ? text.Substring(2) : text, radix);
  static int CheckBase(int radix) => radix is 2 or 8 or 10 or 16 ? radix : throw new ArgumentException("Invalid Base.");
  static string FormatBits(long value, ulong mask, int radix) =>
    CheckBase(radix) == 10 ? value.ToString() : Native.FormatInteger((ulong)value & mask, radix);

  ${writeEach(INTEGER_ROWS, writeIntegerConversions)}
  public static double ToDouble<T>(T value, IFormatProvider provider = null) => value switch {
    double number => number,
    float number => number,
    decimal number => (double)number,
    string text => double.Parse(text),
    _ => (double)ToInteger(value),
  };
  public static float ToSingle<T>(T value, IFormatProvider provider = null) => (float)ToDouble(value);
  public static decimal ToDecimal<T>(T value, IFormatProvider provider = null) => value switch {
    decimal number => number,
    double number => (decimal)number,
    float number => (decimal)number,
    string text => decimal.Parse(text),
    _ => (decimal)ToInteger(value),
  };
  public static bool ToBoolean<T>(T value) => value is string text ? bool.Parse(text) : ToDouble(value) != 0;
  public static char ToChar<T>(T value) => value is string text ? char.Parse(text) : checked((char)ToInteger(value));
  public static string ToString<T>(T value, IFormatProvider provider = null) => Helpers.ToText(value);
  public static string ToString(byte value, int toBase) => FormatBits(value, byte.MaxValue, toBase);
  public static string ToString(short value, int toBase) => FormatBits(value, ushort.MaxValue, toBase);
  public static string ToString(int value, int toBase) => FormatBits(value, uint.MaxValue, toBase);
  public static string ToString(long value, int toBase) => FormatBits(value, ulong.MaxValue, toBase);
  public static string ToHexString(byte[] bytes) => BitConverter.ToString(bytes).Replace("-", "");

  const string Base64Digits = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";
  public static string ToBase64String(byte[] bytes) {
    string text = "";
    foreach (byte[] group in bytes.Chunk(3)) {
      int bits = group[0] << 16 | group.ElementAtOrDefault(1) << 8 | group.ElementAtOrDefault(2);
      for (int index = 0; index < 4; index++) text += index > group.Length ? '=' : Base64Digits[bits >> 18 - 6 * index & 63];
    }
    return text;
  }
  public static byte[] FromBase64String(string s) {
    var bytes = new List<byte>();
    (int bits, int bitCount) = (0, 0);
    foreach (char digit in s.TrimEnd().TrimEnd('=').Where(character => !char.IsWhiteSpace(character))) {
      if (!Base64Digits.Contains(digit)) throw new FormatException("The input is not a valid Base-64 string.");
      bits = bits << 6 | Base64Digits.IndexOf(digit);
      bitCount += 6;
      if (bitCount >= 8) bytes.Add((byte)(bits >> (bitCount -= 8)));
    }
    return bytes.ToArray();
  }
}
`;

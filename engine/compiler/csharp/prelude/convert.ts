import type { IntegerRow } from './numbers';
import { INTEGER_ROWS } from './numbers';
import { writeEach } from '../../classModel/writeRepeated';

function writeIntegerConversions({ keyword, name }: IntegerRow): string {
  return `public static ${keyword} To${name}<T>(T value, IFormatProvider provider = null) => ${keyword}.Narrow(ToInteger(value, "${name}"));
    public static ${keyword} To${name}(string value) => value == null ? default(${keyword}) : ${keyword}.Parse(value);
    public static ${keyword} To${name}(string value, int fromBase) => fromBase == 10 ? To${name}(value) : ${keyword}.FromBits(ParseBits(value ?? "0", fromBase));`;
}

export const CONVERT = String.raw`
namespace System;

public static class Convert {
  static Exception CreateCastError(object value, string typeName) => new InvalidCastException(value is char or bool or float or double or decimal or DateTime
    ? "Invalid cast from '" + value.GetType().Name + "' to '" + typeName + "'."
    : "Unable to cast object of type '" + value.GetType() + "' to type 'System.IConvertible'.");
  /// A number that is not finite becomes one that no integer type holds.
  static BigInteger RoundToInteger(double number) => (BigInteger)Math.Round(double.IsFinite(number) ? number : double.MaxValue);
  static BigInteger ToInteger<T>(T value, string typeName) => value switch {
    null => 0,
    ${writeEach(INTEGER_ROWS, ({ keyword }) => `${keyword} number => number,`)}
    char character when typeName is not ("Double" or "Single" or "Decimal" or "Boolean") => character,
    string text => NumberParser.ParseInteger(text, 10),
    Enum member => member.Number,
    _ when typeName == "Char" => throw CreateCastError(value, typeName),
    float number => RoundToInteger(number),
    double number => RoundToInteger(number),
    decimal number => (BigInteger)decimal.Round(number),
    bool flag => flag ? 1 : 0,
    _ => throw CreateCastError(value, typeName),
  };
  static BigInteger ParseBits(string text, int radix) {
    if (CheckBase(radix) == 16 && text.ToLower().StartsWith("0x")) text = text.Substring(2);
    if (text == "") return Helpers.Refuse<BigInteger>("converting an empty string in base " + radix);
    if (text[0] == '-') throw new ArgumentException("String cannot contain a minus sign if the base is not 10.");
    return Native.ParseInteger(text, radix) ?? throw new FormatException(Native.ParseInteger(text.Substring(0, 1), radix) == null
      ? "Could not find any recognizable digits."
      : "Additional non-parsable characters are at the end of the string.");
  }
  static int CheckBase(int radix) => radix is 2 or 8 or 10 or 16 ? radix : throw new ArgumentException("Invalid Base.");
  static string FormatBits(long value, ulong mask, int radix) =>
    CheckBase(radix) == 10 ? value.ToString() : Native.FormatInteger((ulong)value & mask, radix);

  ${writeEach(INTEGER_ROWS, writeIntegerConversions)}
  static double ToFloat<T>(T value, string typeName) => value switch {
    double number => number,
    float number => number,
    decimal number => (double)number,
    string text => double.Parse(text),
    _ => (double)ToInteger(value, typeName),
  };
  public static double ToDouble<T>(T value, IFormatProvider provider = null) => ToFloat(value, "Double");
  public static float ToSingle<T>(T value, IFormatProvider provider = null) => (float)ToFloat(value, "Single");
  public static decimal ToDecimal<T>(T value, IFormatProvider provider = null) => value switch {
    decimal number => number,
    double number => (decimal)number,
    float number => (decimal)number,
    string text => decimal.Parse(text),
    _ => (decimal)ToInteger(value, "Decimal"),
  };
  public static bool ToBoolean<T>(T value) => value is string text ? bool.Parse(text) : ToFloat(value, "Boolean") != 0;
  public static char ToChar<T>(T value) => value is string text ? char.Parse(text)
    : ToInteger(value, "Char") is var code && code >= 0 && code <= char.MaxValue ? (char)code : throw new OverflowException("Value was either too large or too small for a character.");
  public static DateTime ToDateTime(string value, IFormatProvider provider = null) => value == null ? DateTime.MinValue : DateTime.Parse(value);
  public static string ToString(string value) => value;
  public static string ToString<T>(T value, IFormatProvider provider = null) => Helpers.ToText(value);
  public static string ToString(byte value, int toBase) => FormatBits(value, byte.MaxValue, toBase);
  public static string ToString(short value, int toBase) => FormatBits(value, ushort.MaxValue, toBase);
  public static string ToString(int value, int toBase) => FormatBits(value, uint.MaxValue, toBase);
  public static string ToString(long value, int toBase) => FormatBits(value, ulong.MaxValue, toBase);
  public static string ToHexString(byte[] bytes) => BitConverter.ToString(bytes).Replace("-", "");
  public static string ToHexStringLower(byte[] bytes) => ToHexString(bytes).ToLower();
  public static byte[] FromHexString(string s) => s.Length % 2 == 0 && s.All(char.IsAsciiHexDigit)
    ? s.Chunk(2).Select(pair => ToByte(new string(pair), 16)).ToArray()
    : Helpers.Refuse<byte[]>("Convert.FromHexString of invalid text");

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
    string padded = string.Concat(s.Where(character => !char.IsWhiteSpace(character))), digits = padded.TrimEnd('=');
    if (padded.Length % 4 != 0 || padded.Length - digits.Length > 2 || !digits.All(digit => Base64Digits.Contains(digit))) {
      throw new FormatException("The input is not a valid Base-64 string as it contains a non-base 64 character, more than two padding characters, or an illegal character among the padding characters.");
    }
    foreach (char digit in digits) {
      bits = bits << 6 | Base64Digits.IndexOf(digit);
      bitCount += 6;
      if (bitCount >= 8) bytes.Add((byte)(bits >> (bitCount -= 8)));
    }
    return bytes.ToArray();
  }
}
`;

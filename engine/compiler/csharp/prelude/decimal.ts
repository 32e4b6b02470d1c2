import { INTEGER_ROWS, writeNumberMembers, writeValueInterfaces } from './numbers';
import { writeEach } from '../../classModel/writeRepeated';

export const DECIMAL = String.raw`
namespace System;

public readonly struct Decimal : IFormattable, ${writeValueInterfaces('decimal')} {
  const int MaxScale = 28;
  readonly BigInteger mantissa;
  readonly int scale;
  Decimal(BigInteger mantissa, int scale) { this.mantissa = mantissa; this.scale = scale; }
  public Decimal(long value) : this(value, 0) {}
  public Decimal(double value) { this = (decimal)value; }
  public static decimal Zero => 0;
  public static decimal One => 1;
  public static decimal MinusOne => -1;
  public static decimal MaxValue => new decimal((BigInteger.One << 96) - 1, 0);
  public static decimal MinValue => -MaxValue;

  static BigInteger GetPowerOfTen(int exponent) => Native.RaiseBigInteger(10, exponent);
  static BigInteger DivideRounding(BigInteger value, BigInteger divisor, MidpointRounding mode) {
    BigInteger quotient = value / divisor, remainder = value % divisor;
    int order = BigInteger.Abs(remainder * 2).CompareTo(divisor);
    bool growsInMagnitude = mode switch {
      MidpointRounding.ToEven => order > 0 || (order == 0 && !quotient.IsEven),
      MidpointRounding.AwayFromZero => order >= 0,
      MidpointRounding.ToNegativeInfinity => remainder < 0,
      MidpointRounding.ToPositiveInfinity => remainder > 0,
      _ => false,
    };
    return growsInMagnitude ? quotient + value.Sign : quotient;
  }
  /// Rounds to the 96 bits and 28 decimals that a decimal has.
  internal static decimal Create(BigInteger mantissa, int scale) {
    if (scale < 0) return Create(mantissa * GetPowerOfTen(-scale), 0);
    for (int dropped = Math.Max(0, scale - MaxScale); dropped <= scale; dropped++) {
      BigInteger rounded = dropped == 0 ? mantissa : DivideRounding(mantissa, GetPowerOfTen(dropped), MidpointRounding.ToEven);
      if (BigInteger.Abs(rounded) >> 96 == 0) return new decimal(rounded, scale - dropped);
    }
    throw new OverflowException("Value was either too large or too small for a Decimal.");
  }
  decimal TrimZeros(int minimumScale) {
    (BigInteger digits, int decimals) = (mantissa, scale);
    for (; decimals > minimumScale && digits % 10 == 0; decimals--) digits /= 10;
    return new decimal(digits, decimals);
  }
  BigInteger AlignWith(decimal other) => other.scale > scale ? mantissa * GetPowerOfTen(other.scale - scale) : mantissa;

  public static decimal operator +(decimal a, decimal b) => Create(a.AlignWith(b) + b.AlignWith(a), Math.Max(a.scale, b.scale));
  public static decimal operator -(decimal a, decimal b) => a + -b;
  public static decimal operator -(decimal a) => new decimal(-a.mantissa, a.scale);
  public static decimal operator +(decimal a) => a;
  public static decimal operator *(decimal a, decimal b) => Create(a.mantissa * b.mantissa, a.scale + b.scale);
  public static decimal operator %(decimal a, decimal b) => Create(a.AlignWith(b) % b.AlignWith(a), Math.Max(a.scale, b.scale));
  public static decimal operator /(decimal a, decimal b) {
    const int ExtraDigits = 60;
    BigInteger quotient = BigInteger.DivRem(a.mantissa * GetPowerOfTen(ExtraDigits), b.mantissa, out BigInteger remainder);
    // A last digit of 1 keeps an inexact quotient from rounding as a tie.
    decimal result = Create(quotient * 10 + (remainder == 0 ? 0 : quotient.Sign), a.scale - b.scale + ExtraDigits + 1);
    return result.TrimZeros(Math.Max(0, a.scale - b.scale));
  }
  ${writeEach(['==', '!=', '<', '<=', '>', '>='], (operator) => `public static bool operator ${operator}(decimal a, decimal b) => a.CompareTo(b) ${operator} 0;`)}

  public static implicit operator decimal(long value) => new decimal(value, 0);
  public static implicit operator decimal(ulong value) => new decimal(value, 0);
  public static explicit operator decimal(BigInteger value) => Create(value, 0);
  public static explicit operator decimal(float value) => FromScientific(value.ToString("E6"));
  public static explicit operator decimal(double value) => FromScientific(value.ToString("E14"));
  static decimal FromScientific(string text) {
    int markerIndex = text.IndexOf('E');
    if (markerIndex < 0) throw new OverflowException("Value was either too large or too small for a Decimal.");
    decimal digits = Parse(text.Substring(0, markerIndex));
    return Create(digits.mantissa, digits.scale - int.Parse(text.Substring(markerIndex + 1))).TrimZeros(0);
  }
  public static explicit operator double(decimal value) => (double)value.mantissa / (double)GetPowerOfTen(value.scale);
  public static explicit operator float(decimal value) => (float)(double)value;
  public static explicit operator BigInteger(decimal value) => Truncate(value).mantissa;
  ${writeEach(INTEGER_ROWS, ({ keyword }) => `public static explicit operator ${keyword}(decimal value) => ${keyword}.Narrow((BigInteger)value);`)}

  public static decimal Round(decimal d, int decimals = 0, MidpointRounding mode = MidpointRounding.ToEven) =>
    decimals is < 0 or > MaxScale ? throw new ArgumentOutOfRangeException("decimals", "Decimal can only round to between 0 and 28 digits of precision.")
      : d.scale <= decimals ? d : new decimal(DivideRounding(d.mantissa, GetPowerOfTen(d.scale - decimals), mode), decimals);
  public static decimal Round(decimal d, MidpointRounding mode) => Round(d, 0, mode);
  public static decimal Truncate(decimal d) => Round(d, MidpointRounding.ToZero);
  public static decimal Floor(decimal d) => Round(d, MidpointRounding.ToNegativeInfinity);
  public static decimal Ceiling(decimal d) => Round(d, MidpointRounding.ToPositiveInfinity);
  public static decimal Add(decimal d1, decimal d2) => d1 + d2;
  public static decimal Subtract(decimal d1, decimal d2) => d1 - d2;
  public static decimal Multiply(decimal d1, decimal d2) => d1 * d2;
  public static decimal Divide(decimal d1, decimal d2) => d1 / d2;
  public static decimal Remainder(decimal d1, decimal d2) => d1 % d2;
  public static decimal Negate(decimal d) => -d;
  public static int Compare(decimal d1, decimal d2) => d1.CompareTo(d2);
  public byte Scale => (byte)scale;
  public static decimal Parse(string s, NumberStyles style, IFormatProvider provider = null) => Parse(NumberParser.RequirePlain(s, style & ~NumberStyles.AllowExponent));
  public static bool TryParse(string s, NumberStyles style, IFormatProvider provider, out decimal result) =>
    TryParse(NumberParser.RequirePlain(s, style & ~NumberStyles.AllowExponent), out result);
  ${writeEach(INTEGER_ROWS, ({ keyword, name }) => `public static ${keyword} To${name}(decimal d) => (${keyword})d;`)}
  public static float ToSingle(decimal d) => (float)d;
  public static double ToDouble(decimal d) => (double)d;

  public int CompareTo(decimal value) => AlignWith(value).CompareTo(value.AlignWith(this));
  public bool Equals(decimal value) => this == value;
  public override int GetHashCode() {
    decimal trimmed = TrimZeros(0);
    BigInteger digits = BigInteger.Abs(trimmed.mantissa);
    return (int)(uint)((digits ^ digits >> 32 ^ digits >> 64) & uint.MaxValue) ^ trimmed.scale << 16 ^ (mantissa < 0 ? int.MinValue : 0);
  }
  public override string ToString() => ToString("G");
  public string ToString(string format) => Native.FormatDotNetDecimal(mantissa, scale, format);
  public static decimal Parse(string s) => ParseOrNull(NumberParser.Require(s)) ?? throw NumberParser.CreateFormatError(s);
  static decimal? ParseOrNull(string s) {
    s = NumberParser.RemoveGrouping(s);
    if (s.EndsWith('-') || s.EndsWith('+')) s = s[^1] + s[..^1];
    int pointIndex = s.IndexOf('.');
    BigInteger? digits = Native.ParseInteger(pointIndex < 0 ? s : s.Remove(pointIndex, 1), 10);
    return digits == null ? null : Create(digits.Value, pointIndex < 0 ? 0 : s.Length - pointIndex - 1);
  }
  ${writeNumberMembers('decimal')}
}
`;

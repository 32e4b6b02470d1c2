export const ENUMS = String.raw`
namespace System;

public abstract class Enum : ValueType, IComparable, IFormattable {
  internal abstract long Number { get; }
  public abstract string ToString(string format);
  public string ToString(string format, IFormatProvider provider) => ToString(format);
  public bool HasFlag(Enum flag) => (Number & flag.Number) == flag.Number;
  public int CompareTo(object target) => target == null ? 1 : Number.CompareTo(((Enum)target).Number);
  public override bool Equals(object obj) => Helpers.HaveSameClass(this, obj) && Number == ((Enum)obj).Number;
  public override int GetHashCode() => (int)Number;

  static EnumTable GetTable(Type type) => type.EnumTable ?? throw new ArgumentException("Type provided must be an Enum.", "enumType");
  public static T[] GetValues<T>() => EnumTable<T>.ListValues();
  public static Array GetValues(Type enumType) => GetTable(enumType).GetValues();
  public static string[] GetNames<T>() => GetNames(typeof(T));
  public static string[] GetNames(Type enumType) => GetTable(enumType).GetNames();
  public static string GetName<T>(T value) => EnumTable<T>.FindName(Native.ConvertNumber<T, long>(value));
  public static string GetName(Type enumType, object value) => GetTable(enumType).GetName(Convert.ToInt64(value));
  public static bool IsDefined<T>(T value) => GetName(value) != null;
  public static bool IsDefined(Type enumType, object value) => value is string name ? GetNames(enumType).Contains(name) : GetName(enumType, value) != null;
  public static object ToObject(Type enumType, object value) => Parse(enumType, Convert.ToInt64(value).ToString());
  public static T Parse<T>(string value, bool ignoreCase = false) =>
    TryParse(Arguments.RequireNonNull(value, "value"), ignoreCase, out T result) ? result
      : value.Trim() == "" ? throw new ArgumentException("Must specify valid information for parsing in the string.", "value")
      : throw new ArgumentException("Requested value '" + value + "' was not found.");
  public static string Format(Type enumType, object value, string format) => ((Enum)ToObject(enumType, value)).ToString(format);
  public static object Parse(Type enumType, string value, bool ignoreCase = false) => GetTable(enumType).Parse(value, ignoreCase);
  public static bool TryParse(Type enumType, string value, out object result) {
    result = value == null ? null : GetTable(enumType).FindValue(value);
    return result != null;
  }
  public static bool TryParse<T>(string value, out T result) => TryParse(value, false, out result);
  public static bool TryParse<T>(string value, bool ignoreCase, out T result) {
    result = default(T);
    if (value == null) return false;
    if (!long.TryParse(value, out long number)) {
      foreach (string part in value.Split(',')) {
        int index = Array.FindIndex(Native.ListEnumNames<T>(), name => string.Compare(name, part.Trim(), ignoreCase) == 0);
        if (index < 0) return false;
        number |= Native.ConvertNumber<T, long>(Native.ListEnumValues<T>()[index]);
      }
    }
    result = Native.ConvertNumber<long, T>(number);
    return true;
  }
}

/// The base class of the enum T, and so the class of its boxes.
abstract class EnumObject<T> : Enum {
  internal override long Number => Native.ConvertNumber<T, long>((T)(object)this);
  public override string ToString() => EnumTable<T>.FindName(Number) ?? (Native.IsFlagsEnum<T>() ? FormatFlags() : Number.ToString());
  public override string ToString(string format) => format?.ToUpper() switch {
    null or "" or "G" => ToString(),
    "D" => Number.ToString(),
    "X" => Number.ToString("X16")[^CountHexDigits()..],
    "F" => EnumTable<T>.FindName(Number) ?? FormatFlags(),
    _ => throw new FormatException("Format string can be only \"G\", \"g\", \"X\", \"x\", \"F\", \"f\", \"D\" or \"d\"."),
  };
  static int CountHexDigits() => new[] { 2, 4, 8 }.FirstOrDefault(count => Native.ConvertNumber<T, long>(Native.ConvertNumber<long, T>(1L << 4 * count)) == 0, 16);
  string FormatFlags() {
    (long remaining, string text) = (Number, "");
    foreach (T value in EnumTable<T>.ListValues().Reverse()) {
      long flag = Native.ConvertNumber<T, long>(value);
      if (flag == 0 || (remaining & flag) != flag) continue;
      remaining &= ~flag;
      text = EnumTable<T>.FindName(flag) + (text == "" ? "" : ", " + text);
    }
    return remaining == 0 && text != "" ? text : Number.ToString();
  }
}

abstract class EnumTable {
  public abstract Array GetValues();
  public abstract string[] GetNames();
  public abstract string GetName(long number);
  public abstract object FindValue(string text);
  public abstract object Parse(string text, bool ignoresCase);
}

sealed class EnumTable<T> : EnumTable {
  static readonly string[] names = Native.ListEnumNames<T>();
  static readonly T[] values = Native.ListEnumValues<T>();
  static IEnumerable<int> ListIndexesInOrder() =>
    Enumerable.Range(0, values.Length).OrderBy(index => (ulong)Native.ConvertNumber<T, long>(values[index]));
  public static T[] ListValues() => ListIndexesInOrder().Select(index => values[index]).ToArray();
  public static string FindName(long number) {
    int index = Array.IndexOf(values, Native.ConvertNumber<long, T>(number));
    return index < 0 ? null : names[index];
  }
  public override Array GetValues() => ListValues();
  public override string[] GetNames() => ListIndexesInOrder().Select(index => names[index]).ToArray();
  public override string GetName(long number) => FindName(number);
  public override object FindValue(string text) => Enum.TryParse(text, out T value) ? (object)value : null;
  public override object Parse(string text, bool ignoresCase) => Enum.Parse<T>(text, ignoresCase);
}
`;

import { writeValueInterfaces } from './numbers';

export const STRING = String.raw`
namespace System;

[Flags] public enum StringSplitOptions { None = 0, RemoveEmptyEntries = 1, TrimEntries = 2 }

public enum StringComparison { CurrentCulture, CurrentCultureIgnoreCase, InvariantCulture, InvariantCultureIgnoreCase, Ordinal, OrdinalIgnoreCase }

public sealed class String : IEnumerable<char>, ICloneable, ${writeValueInterfaces('string')} {
  public const string Empty = "";
  [Library("slice")] internal extern string Slice(int start, int end);
  [Library("repeat")] internal extern string Repeat(int count);
  [Library("indexOf")] extern int Find(string text, int start);
  [Library("lastIndexOf")] extern int FindLast(string text, int start);
  [Library("startsWith")] extern bool HasPrefix(string text);
  [Library("endsWith")] extern bool HasSuffix(string text);
  [Library("split")] extern string[] SplitAt(string separator);

  static string Construct(char c, int count) => c.ToString().Repeat(CheckNonNegative(count, "count"));
  static string Construct(char[] value) => value == null ? "" : Native.JoinCharacters(value, 0, value.Length);
  static string Construct(char[] value, int startIndex, int length) => Construct(value).Substring(startIndex, length);
  static int CheckNonNegative(int value, string name) {
    if (value < 0) ArgumentOutOfRangeException.ThrowIfNegative(value, name);
    return value;
  }
  static bool IgnoresCase(StringComparison comparison) => (int)comparison % 2 == 1;
  string Fold(StringComparison comparison) => IgnoresCase(comparison) ? ToUpper() : this;

  [NativeLength] public int Length => Native.GetLength(this);
  public char this[int index] => Native.GetCharacterAt(this, index);
  public char this[Index index] => this[index.GetOffset(Length)];
  public string this[Range range] => Substring(range.Start.GetOffset(Length), range.End.GetOffset(Length) - range.Start.GetOffset(Length));
  public IEnumerator<char> GetEnumerator() => new ArrayEnumerator<char>(ToCharArray());
  public char[] ToCharArray() => Native.ListCharacters(this);
  public char[] ToCharArray(int startIndex, int length) => Substring(startIndex, length).ToCharArray();
  public void CopyTo(int sourceIndex, char[] destination, int destinationIndex, int count) => ToCharArray(sourceIndex, count).CopyTo(destination, destinationIndex);
  public object Clone() => this;
  public static string Copy(string str) => str;
  public override string ToString() => this;
  public override int GetHashCode() => Native.GetStringHash(this);
  public override bool Equals(object obj) => this == obj;
  public bool Equals(string value) => this == value;
  public bool Equals(string value, StringComparison comparisonType) => Equals(this, value, comparisonType);
  public static bool Equals(string a, string b) => a == b;
  public static bool Equals(string a, string b, StringComparison comparisonType) => a?.Fold(comparisonType) == b?.Fold(comparisonType);
  public int CompareTo(string strB) => Compare(this, strB);
  public int CompareTo(object value) => Helpers.CompareWithObject(this, value);
  public static int CompareOrdinal(string strA, string strB) => Compare(strA, strB, StringComparison.Ordinal);
  public static int CompareOrdinal(string strA, int indexA, string strB, int indexB, int length) =>
    CompareOrdinal(strA.Slice(indexA, indexA + length), strB.Slice(indexB, indexB + length));
  public static int Compare(string strA, string strB, bool ignoreCase = false) => Compare(strA, strB, (StringComparison)(ignoreCase ? 1 : 0));
  public static int Compare(string strA, int indexA, string strB, int indexB, int length, bool ignoreCase = false) =>
    Compare(strA.Slice(indexA, indexA + length), strB.Slice(indexB, indexB + length), ignoreCase);
  public static int Compare(string strA, string strB, StringComparison comparisonType) {
    if (strA == null || strB == null) return strA == strB ? 0 : strA == null ? -1 : 1;
    if (comparisonType < StringComparison.Ordinal) return Native.CompareByCulture(strA, strB, IgnoresCase(comparisonType));
    return Native.CompareOrdinal(strA.Fold(comparisonType), strB.Fold(comparisonType));
  }
  public static bool IsNullOrEmpty(string value) => value == null || value == "";
  public static bool IsNullOrWhiteSpace(string value) => value == null || value.Trim() == "";

  public string Substring(int startIndex) => Substring(startIndex, Length - startIndex);
  public string Substring(int startIndex, int length) {
    CheckNonNegative(startIndex, "startIndex");
    if (startIndex > Length) throw new ArgumentOutOfRangeException("startIndex", "startIndex cannot be larger than length of string.");
    if (CheckNonNegative(length, "length") > Length - startIndex) {
      throw new ArgumentOutOfRangeException("length", "Index and length must refer to a location within the string.");
    }
    return Slice(startIndex, startIndex + length);
  }
  public string Insert(int startIndex, string value) => Substring(0, startIndex) + value + Substring(startIndex);
  public string Remove(int startIndex) => Substring(0, startIndex);
  public string Remove(int startIndex, int count) => Substring(0, startIndex) + Substring(startIndex + CheckNonNegative(count, "count"));
  public string Replace(char oldChar, char newChar) => Replace(oldChar.ToString(), newChar.ToString());
  public string Replace(string oldValue, string newValue) => oldValue.Length > 0
    ? Native.ReplaceAllText(this, oldValue, newValue ?? "")
    : throw new ArgumentException("The value cannot be an empty string.", "oldValue");
  public string Replace(string oldValue, string newValue, StringComparison comparisonType) {
    ArgumentException.ThrowIfNullOrEmpty(oldValue);
    (string text, int start) = ("", 0);
    for (int index; (index = IndexOf(oldValue, start, comparisonType)) >= 0; start = index + oldValue.Length) text += Slice(start, index) + newValue;
    return text + Substring(start);
  }
  public string ToUpper(CultureInfo culture = null) => Native.ChangeTextCase(this, true);
  public string ToLower(CultureInfo culture = null) => Native.ChangeTextCase(this, false);
  public string ToUpperInvariant() => ToUpper();
  public string ToLowerInvariant() => ToLower();
  public string PadLeft(int totalWidth, char paddingChar = ' ') => new string(paddingChar, Math.Max(0, totalWidth - Length)) + this;
  public string PadRight(int totalWidth, char paddingChar = ' ') => this + new string(paddingChar, Math.Max(0, totalWidth - Length));
  static bool IsAmong(char character, char[] characters) =>
    characters == null || characters.Length == 0 ? char.IsWhiteSpace(character) : Array.IndexOf(characters, character) >= 0;
  public string Trim(params char[] trimChars) => TrimStart(trimChars).TrimEnd(trimChars);
  public string TrimStart(params char[] trimChars) {
    int start = 0;
    while (start < Length && IsAmong(this[start], trimChars)) start++;
    return Slice(start, Length);
  }
  public string TrimEnd(params char[] trimChars) {
    int end = Length;
    while (end > 0 && IsAmong(this[end - 1], trimChars)) end--;
    return Slice(0, end);
  }

  static string Require(string value) => value ?? throw new ArgumentNullException("value");
  public bool Contains(char value, StringComparison comparisonType) => Contains(value.ToString(), comparisonType);
  public bool Contains(char value) => IndexOf(value) >= 0;
  public bool Contains(string value, StringComparison comparisonType = StringComparison.Ordinal) => IndexOf(value, comparisonType) >= 0;
  public bool StartsWith(char value) => HasPrefix(value.ToString());
  public bool StartsWith(string value, StringComparison comparisonType = StringComparison.Ordinal) => Fold(comparisonType).HasPrefix(value.Fold(comparisonType));
  public bool EndsWith(char value) => HasSuffix(value.ToString());
  public bool EndsWith(string value, StringComparison comparisonType = StringComparison.Ordinal) => Fold(comparisonType).HasSuffix(value.Fold(comparisonType));
  public int IndexOf(char value, int startIndex = 0) => IndexOf(value.ToString(), startIndex);
  public int IndexOf(char value, int startIndex, int count) => IndexOf(value.ToString(), startIndex, count);
  public int IndexOf(string value, int startIndex, int count) => Substring(0, startIndex + count).IndexOf(value, startIndex);
  public int IndexOf(string value, StringComparison comparisonType) => IndexOf(value, 0, comparisonType);
  public int IndexOf(string value, int startIndex = 0, StringComparison comparisonType = StringComparison.Ordinal) {
    ArgumentOutOfRangeException.CheckIndex(startIndex, Length + 1, "startIndex");
    return Fold(comparisonType).Find(Require(value).Fold(comparisonType), startIndex);
  }
  public int IndexOfAny(char[] anyOf, int startIndex = 0) => Array.FindIndex(ToCharArray(), startIndex, character => anyOf.Contains(character));
  public int LastIndexOf(char value) => LastIndexOf(value.ToString());
  public int LastIndexOf(char value, int startIndex) => LastIndexOf(value.ToString(), startIndex);
  public int LastIndexOf(string value, int startIndex) => Slice(0, startIndex + 1).LastIndexOf(value);
  public int LastIndexOf(string value, StringComparison comparisonType = StringComparison.Ordinal) => Fold(comparisonType).FindLast(value.Fold(comparisonType), Length);
  public int LastIndexOfAny(char[] anyOf) => Array.FindLastIndex(ToCharArray(), character => anyOf.Contains(character));

  public string[] Split(params char[] separator) => Split(separator, int.MaxValue);
  public string[] Split(char separator, StringSplitOptions options = 0) => Split(separator.ToString(), options);
  public string[] Split(char separator, int count, StringSplitOptions options = 0) => Split(separator.ToString(), count, options);
  public string[] Split(char[] separator, StringSplitOptions options) => Split(separator, int.MaxValue, options);
  public string[] Split(char[] separator, int count, StringSplitOptions options = 0) => SplitWhere(index => IsAmong(this[index], separator) ? 1 : 0, count, options);
  public string[] Split(string separator, StringSplitOptions options = 0) =>
    options == 0 && !IsNullOrEmpty(separator) ? SplitAt(separator) : Split(separator, int.MaxValue, options);
  public string[] Split(string separator, int count, StringSplitOptions options = 0) => Split(new[] { separator }, count, options);
  public string[] Split(string[] separator, StringSplitOptions options) => Split(separator, int.MaxValue, options);
  public string[] Split(string[] separator, int count, StringSplitOptions options) =>
    SplitWhere(index => Array.Find(separator, text => !IsNullOrEmpty(text) && Slice(index, index + text.Length) == text)?.Length ?? 0, count, options);
  string[] SplitWhere(Func<int, int> measureSeparator, int count, StringSplitOptions options) {
    var parts = new List<string>();
    bool removesEmpty = (options & StringSplitOptions.RemoveEmptyEntries) != 0;
    int start = 0;
    for (int index = 0; index <= Length; index++) {
      int separatorLength = index == Length ? 1 : measureSeparator(index);
      bool isInLastPart = parts.Count == count - 1 && index < Length && !(removesEmpty && index == start);
      if (separatorLength == 0 || isInLastPart) continue;
      string part = (options & StringSplitOptions.TrimEntries) != 0 ? Slice(start, index).Trim() : Slice(start, index);
      if (part != "" || !removesEmpty) parts.Add(part);
      index += separatorLength - 1;
      start = index + 1;
    }
    return parts.ToArray();
  }

  public static string Concat(params object[] args) => Join("", args);
  public static string Concat(string text) => text ?? "";
  public static string Concat<T>(IEnumerable<T> values) => Join("", values);
  public static string Join(char separator, params object[] values) => Join<object>(separator.ToString(), values);
  public static string Join<T>(char separator, IEnumerable<T> values) => Join(separator.ToString(), values);
  public static string Join(string separator, params object[] values) => Join<object>(separator, values);
  public static string Join(string separator, params string[] value) => Join<string>(separator, value);
  public static string Join(string separator, string value) => value ?? "";
  public static string Join(string separator, string[] value, int startIndex, int count) => Join(separator, value[startIndex..(startIndex + count)]);
  public static string Join<T>(string separator, IEnumerable<T> values) {
    string text = null;
    foreach (T value in values) text = text == null ? Helpers.ToText(value) : text + separator + value;
    return text ?? "";
  }
  public static string Format(IFormatProvider provider, string format, params object[] args) => Format(format, args);
  public static string Format(string format, params object[] args) {
    string text = "";
    for (int index = 0; index < format.Length; index++) {
      char character = format[index];
      bool isBrace = character == '{' || character == '}';
      if (!isBrace || (index + 1 < format.Length && format[index + 1] == character)) {
        text += character;
        if (isBrace) index++;
        continue;
      }
      int end = format.IndexOf('}', index);
      text += FormatItem(end > index ? format.Slice(index + 1, end) : "", args ?? new object[1]);
      index = end;
    }
    return text;
  }
  static string FormatItem(string item, object[] values) {
    int colonIndex = item.IndexOf(':');
    string[] numbers = (colonIndex < 0 ? item : item.Slice(0, colonIndex)).SplitAt(",");
    int width = 0;
    if (!int.TryParse(numbers[0], out int index) || index < 0 || (numbers.Length > 1 && !int.TryParse(numbers[1], out width))) {
      throw new FormatException("Input string was not in a correct format.");
    }
    if (index >= values.Length) {
      throw new FormatException("Index (zero based) must be greater than or equal to zero and less than the size of the argument list.");
    }
    return Helpers.FormatAligned(values[index], colonIndex < 0 ? null : item.Substring(colonIndex + 1), width);
  }
}
`;

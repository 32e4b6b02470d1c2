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

  static string Construct(char c, int count) => c.ToString().Repeat(Arguments.RequireNonNegative(count, "count"));
  static string Construct(char[] value) => value == null ? "" : Native.JoinCharacters(value, 0, value.Length);
  static string Construct(ReadOnlySpan<char> value) => value.ToString();
  public static implicit operator ReadOnlySpan<char>(string value) => value.AsSpan();
  static string Construct(char[] value, int startIndex, int length) => Construct(value).Substring(startIndex, length);
  static bool IgnoresCase(StringComparison comparison) => (int)comparison % 2 == 1;
  /// A search by culture ignores null characters, and treats a letter and its combining marks as one.
  string FoldForSearch(string value, StringComparison comparison) {
    bool dependsOnCulture = comparison < StringComparison.Ordinal && !Native.IsGame() && (Require(value).Contains('\0') || Native.HasCombiningMark(this) || Native.HasCombiningMark(value));
    return dependsOnCulture ? Helpers.Refuse<string>("searching by culture in text with combining marks or null characters; use StringComparison.Ordinal") : Require(value).Fold(comparison);
  }
  string Fold(StringComparison comparison) => IgnoresCase(comparison) ? ToUpper() : this;

  [NativeLength] public int Length => Native.GetLength(this);
  public char this[int index] => Native.GetCharacterAt(this, index);
  public char this[Index index] => this[index.GetOffset(Length)];
  public string this[Range range] => Substring(range.Start.GetOffset(Length), range.End.GetOffset(Length) - range.Start.GetOffset(Length));
  public CharEnumerator GetEnumerator() => new CharEnumerator(this);
  public string ToString(IFormatProvider provider) => this;
  public char[] ToCharArray() => Native.ListCharacters(this);
  public char[] ToCharArray(int startIndex, int length) {
    ArgumentOutOfRangeException.ThrowIfGreaterThan(Arguments.RequireNonNegative(startIndex, "startIndex"), Length, "startIndex");
    ArgumentOutOfRangeException.ThrowIfGreaterThan(startIndex, Length - Arguments.RequireNonNegative(length, "length"), "startIndex");
    return Slice(startIndex, startIndex + length).ToCharArray();
  }
  public void CopyTo(int sourceIndex, char[] destination, int destinationIndex, int count) => ToCharArray(sourceIndex, count).CopyTo(destination, destinationIndex);
  public object Clone() => this;
  [Library("normalize")] extern string NormalizeTo(string form);
  public string Normalize(NormalizationForm normalizationForm = NormalizationForm.FormC) => NormalizeTo("NF" + normalizationForm.ToString().Substring("Form".Length));
  public static string Intern(string str) => str;
  public TypeCode GetTypeCode() => TypeCode.String;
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
  public static int Compare(string strA, int indexA, string strB, int indexB, int length, StringComparison comparisonType) =>
    Compare(strA.Slice(indexA, indexA + length), strB.Slice(indexB, indexB + length), comparisonType);
  public static int Compare(string strA, string strB, StringComparison comparisonType) {
    if (strA == null || strB == null) return strA == strB ? 0 : strA == null ? -1 : 1;
    if (comparisonType < StringComparison.Ordinal) return Native.CompareByCulture(strA, strB, IgnoresCase(comparisonType));
    return Native.CompareOrdinal(strA.Fold(comparisonType), strB.Fold(comparisonType));
  }
  public static bool IsNullOrEmpty(string value) => value == null || value == "";
  public static bool IsNullOrWhiteSpace(string value) => value == null || value.Trim() == "";

  public string Substring(int startIndex) => Substring(startIndex, Length - startIndex);
  public string Substring(int startIndex, int length) {
    Arguments.RequireNonNegative(startIndex, "startIndex");
    if (startIndex > Length) throw new ArgumentOutOfRangeException("startIndex", "startIndex cannot be larger than length of string.");
    if (Arguments.RequireNonNegative(length, "length") > Length - startIndex) {
      throw new ArgumentOutOfRangeException("length", "Index and length must refer to a location within the string.");
    }
    return Slice(startIndex, startIndex + length);
  }
  public string Insert(int startIndex, string value) {
    ArgumentOutOfRangeException.ThrowIfGreaterThan((uint)startIndex, (uint)Length, "startIndex");
    return Slice(0, startIndex) + Require(value) + Slice(startIndex, Length);
  }
  public string Remove(int startIndex) => startIndex >= 0
    ? Slice(0, Length - Substring(startIndex).Length)
    : throw new ArgumentOutOfRangeException("startIndex", "StartIndex cannot be less than zero.");
  public string Remove(int startIndex, int count) {
    Arguments.RequireNonNegative(startIndex, "startIndex");
    ArgumentOutOfRangeException.ThrowIfGreaterThan(Arguments.RequireNonNegative(count, "count"), Length - startIndex, "count");
    return Slice(0, startIndex) + Slice(startIndex + count, Length);
  }
  public string ReplaceLineEndings(string replacementText = "\n") => string.Join(replacementText, Replace("\r\n", "\n").Split('\n', '\r', '\f', '\u0085', '\u2028', '\u2029'));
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
  public string PadLeft(int totalWidth, char paddingChar = ' ') => CreatePadding(totalWidth, paddingChar) + this;
  public string PadRight(int totalWidth, char paddingChar = ' ') => this + CreatePadding(totalWidth, paddingChar);
  string CreatePadding(int totalWidth, char character) => new string(character, Math.Max(0, Arguments.RequireNonNegative(totalWidth, "totalWidth") - Length));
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
  public bool StartsWith(string value, StringComparison comparisonType = StringComparison.CurrentCulture) => Fold(comparisonType).HasPrefix(FoldForSearch(value, comparisonType));
  public bool EndsWith(char value) => HasSuffix(value.ToString());
  public bool EndsWith(string value, StringComparison comparisonType = StringComparison.CurrentCulture) => Fold(comparisonType).HasSuffix(FoldForSearch(value, comparisonType));
  public int IndexOf(char value, int startIndex = 0) => IndexOf(value.ToString(), startIndex, StringComparison.Ordinal);
  public int IndexOf(char value, int startIndex, int count) => IndexOf(value.ToString(), startIndex, count, StringComparison.Ordinal);
  public int IndexOf(string value, int startIndex, int count, StringComparison comparisonType = StringComparison.CurrentCulture) {
    Arguments.CheckSearchRange(startIndex, count, Length);
    return Slice(0, startIndex + count).IndexOf(value, startIndex, comparisonType);
  }
  public int IndexOf(string value, StringComparison comparisonType) => IndexOf(value, 0, comparisonType);
  public int IndexOf(string value, int startIndex = 0, StringComparison comparisonType = StringComparison.CurrentCulture) {
    Arguments.RequirePosition(startIndex, Length, "startIndex");
    return Fold(comparisonType).Find(FoldForSearch(value, comparisonType), startIndex);
  }
  public int IndexOfAny(char[] anyOf, int startIndex = 0) => IndexOfAny(anyOf, startIndex, Length - startIndex);
  public int IndexOfAny(char[] anyOf, int startIndex, int count) => Array.FindIndex(ToCharArray(), startIndex, count, character => anyOf.Contains(character));
  public int LastIndexOf(char value) => FindLast(value.ToString(), Length);
  public int LastIndexOf(char value, int startIndex) => LastIndexOf(value, startIndex, startIndex + 1);
  public int LastIndexOf(char value, int startIndex, int count) => Array.LastIndexOf(ToCharArray(), value, startIndex, count);
  public int LastIndexOf(string value, int startIndex, int count, StringComparison comparisonType = StringComparison.CurrentCulture) {
    if (Length > 0) Arguments.CheckSearchRange(0, count, Arguments.RequirePosition(startIndex, Length, "startIndex") + 1);
    int start = Math.Max(0, startIndex + 1 - count);
    return Slice(start, startIndex + 1).LastIndexOf(value, comparisonType) is >= 0 and int index ? start + index : -1;
  }
  public int LastIndexOf(string value, int startIndex, StringComparison comparisonType = StringComparison.CurrentCulture) =>
    LastIndexOf(value, startIndex, startIndex + 1, comparisonType);
  public int LastIndexOf(string value, StringComparison comparisonType = StringComparison.CurrentCulture) => Fold(comparisonType).FindLast(FoldForSearch(value, comparisonType), Length);
  public int IndexOf(char value, StringComparison comparisonType) => IndexOf(value.ToString(), comparisonType);
  public int LastIndexOfAny(char[] anyOf) => LastIndexOfAny(anyOf, Length - 1);
  public int LastIndexOfAny(char[] anyOf, int startIndex) => LastIndexOfAny(anyOf, startIndex, startIndex + 1);
  public int LastIndexOfAny(char[] anyOf, int startIndex, int count) => Array.FindLastIndex(ToCharArray(), startIndex, count, character => anyOf.Contains(character));

  public string[] Split(params char[] separator) => Split(separator, int.MaxValue);
  public string[] Split(char separator, StringSplitOptions options = 0) => Split(separator.ToString(), options);
  public string[] Split(char separator, int count, StringSplitOptions options = 0) => Split(separator.ToString(), count, options);
  public string[] Split(char[] separator, StringSplitOptions options) => Split(separator, int.MaxValue, options);
  public string[] Split(char[] separator, int count, StringSplitOptions options = 0) => SplitWhere(index => IsAmong(this[index], separator) ? 1 : 0, count, options);
  public string[] Split(string separator, StringSplitOptions options = 0) =>
    options == 0 && !IsNullOrEmpty(separator) ? SplitAt(separator) : Split(separator, int.MaxValue, options);
  public string[] Split(string separator, int count, StringSplitOptions options = 0) => Split(new[] { separator }, count, options);
  public string[] Split(string[] separator, StringSplitOptions options) => Split(separator, int.MaxValue, options);
  public string[] Split(string[] separator, int count, StringSplitOptions options) => separator is null or [] ? Split(new char[0], count, options) :
    SplitWhere(index => Array.Find(separator, text => !IsNullOrEmpty(text) && Slice(index, index + text.Length) == text)?.Length ?? 0, count, options);
  string[] SplitWhere(Func<int, int> measureSeparator, int count, StringSplitOptions options) {
    if (Arguments.RequireNonNegative(count, "count") == 0) return [];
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
  public static string Join(string separator, params string[] value) => Join<string>(separator, Arguments.RequireNonNull(value, "value"));
  public static string Join(string separator, string value) => value ?? "";
  public static string Join(string separator, string[] value, int startIndex, int count) => Join(separator, value[startIndex..(startIndex + count)]);
  public static string Join<T>(string separator, IEnumerable<T> values) {
    string text = null;
    foreach (T value in values) text = text == null ? Helpers.ToText(value) : text + separator + value;
    return text ?? "";
  }
  public static string Format(IFormatProvider provider, string format, params object[] args) => Format(format, args);
  public static string Format(string format, params object[] args) => new CompositeFormatter(Arguments.RequireNonNull(format, "format")).Format(args ?? new object[1]);
}

public sealed class CharEnumerator : IEnumerator<char>, ICloneable {
  readonly string text;
  int index = -1;
  internal CharEnumerator(string text) { this.text = text; }
  public char Current => index >= 0 && index < text.Length
    ? text[index]
    : throw CollectionErrors.CreateCurrentError(index);
  public bool MoveNext() => (index = Math.Min(index + 1, text.Length)) < text.Length;
  public void Reset() => index = -1;
  public void Dispose() {}
  public object Clone() => new CharEnumerator(text) { index = index };
}

sealed class CompositeFormatter(string format) {
  int offset;
  Exception CreateError(string reason) => new FormatException("Input string was not in a correct format. Failure to parse near offset " + offset + ". " + reason);
  char Current => offset < format.Length ? format[offset] : throw CreateError("Format item ends prematurely.");
  bool Accept(char character) {
    bool isAt = Current == character;
    if (isAt) offset++;
    return isAt;
  }
  int ReadNumber() {
    if (!char.IsAsciiDigit(Current)) throw CreateError("Expected an ASCII digit.");
    int number = 0;
    while (char.IsAsciiDigit(Current)) number = 10 * number + format[offset++] - '0';
    while (Accept(' ')) {}
    return number;
  }
  public string Format(object[] items) {
    string text = "";
    while (offset < format.Length) {
      char character = format[offset++];
      if (character is not ('{' or '}') || Accept(character)) text += character;
      else text += character == '{' ? FormatItem(items) : throw CreateError("Unexpected closing brace without a corresponding opening brace.");
    }
    return text;
  }
  string FormatItem(object[] items) {
    int index = ReadNumber(), width = 0;
    if (Accept(',')) {
      while (Accept(' ')) {}
      width = Accept('-') ? -ReadNumber() : ReadNumber();
    }
    string itemFormat = Accept(':') ? "" : null;
    while (itemFormat != null && Current is not ('{' or '}')) itemFormat += format[offset++];
    if (!Accept('}')) throw CreateError("Format item ends prematurely.");
    if (index >= items.Length) {
      throw new FormatException("Index (zero based) must be greater than or equal to zero and less than the size of the argument list.");
    }
    return Helpers.FormatAligned(items[index], itemFormat, width);
  }
}
`;

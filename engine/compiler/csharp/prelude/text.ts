import { writeValueInterfaces } from './numbers';
import { writeEach } from '../../classModel/writeRepeated';

const CHARACTER_TESTS = Object.entries({
  Digit: `c < 128 ? IsAsciiDigit(c) : Native.IsInCharacterClass(c, "digit")`,
  Letter: `c < 128 ? IsAsciiLetter(c) : Native.IsInCharacterClass(c, "letter")`,
  Upper: `c < 128 ? IsAsciiLetterUpper(c) : Native.IsInCharacterClass(c, "upper")`,
  Lower: `c < 128 ? IsAsciiLetterLower(c) : Native.IsInCharacterClass(c, "lower")`,
  WhiteSpace: `c < 128 ? c == 32 || (c >= 9 && c <= 13) : Native.IsInCharacterClass(c, "whiteSpace")`,
  LetterOrDigit: 'IsLetter(c) || IsDigit(c)',
  Surrogate: 'c >= 0xd800 && c <= 0xdfff',
  HighSurrogate: 'c >= 0xd800 && c <= 0xdbff',
  LowSurrogate: 'c >= 0xdc00 && c <= 0xdfff',
  Number: 'Native.IsInCharacterClass(c, "number")',
  Punctuation: 'Native.IsInCharacterClass(c, "punctuation")',
  Symbol: 'Native.IsInCharacterClass(c, "symbol")',
  Separator: 'Native.IsInCharacterClass(c, "separator")',
  Control: 'Native.IsInCharacterClass(c, "control")',
});

function writeCharacterTest([name, test]: [string, string]): string {
  return `public static bool Is${name}(char c) => ${test};
    public static bool Is${name}(string s, int index) => Is${name}(GetAt(s, index));`;
}

const COMPARISONS = ['CurrentCulture', 'InvariantCulture', 'Ordinal'].flatMap((name) => [
  name,
  `${name}IgnoreCase`,
]);

export const TEXT = String.raw`
namespace System {
  public struct Char : IFormattable, ${writeValueInterfaces('char')} {
    public const char MinValue = '\0', MaxValue = '\uffff';
    public int CompareTo(char value) => this - value;
    public int CompareTo(object value) => Helpers.CompareWithObject(this, value);
    public bool Equals(char obj) => this == obj;
    public override bool Equals(object obj) => obj is char other && this == other;
    public override int GetHashCode() => this | this << 16;
    public override string ToString() => Native.ConvertCharacterToString(this);
    string IFormattable.ToString(string format, IFormatProvider provider) => ToString();
    public static string ToString(char c) => c.ToString();
    public static char Parse(string s) => Arguments.RequireNonNull(s, "s").Length == 1 ? s[0] : throw new FormatException("String must be exactly one character long.");
    public static bool TryParse(string s, out char result) {
      result = s?.Length == 1 ? s[0] : MinValue;
      return s?.Length == 1;
    }
    public static bool IsAscii(char c) => c < 128;
    public static bool IsAsciiDigit(char c) => c >= '0' && c <= '9';
    public static bool IsAsciiLetterUpper(char c) => c >= 'A' && c <= 'Z';
    public static bool IsAsciiLetterLower(char c) => c >= 'a' && c <= 'z';
    public static bool IsAsciiLetter(char c) => IsAsciiLetterUpper(c) || IsAsciiLetterLower(c);
    public static bool IsAsciiLetterOrDigit(char c) => IsAsciiLetter(c) || IsAsciiDigit(c);
    public static bool IsAsciiHexDigit(char c) => IsAsciiDigit(c) || IsBetween((char)(c | 32), 'a', 'f');
    public static bool IsBetween(char c, char minInclusive, char maxInclusive) => c >= minInclusive && c <= maxInclusive;
    public static bool IsSurrogatePair(char highSurrogate, char lowSurrogate) => IsHighSurrogate(highSurrogate) && IsLowSurrogate(lowSurrogate);
    static char GetAt(string s, int index) => index >= 0 && index < Arguments.RequireNonNull(s, "s").Length ? s[index] : throw new ArgumentOutOfRangeException("index");
    public static double GetNumericValue(string s, int index) => GetNumericValue(GetAt(s, index));
    public TypeCode GetTypeCode() => TypeCode.Char;
    public static int ConvertToUtf32(char highSurrogate, char lowSurrogate) => IsSurrogatePair(highSurrogate, lowSurrogate)
      ? 0x10000 + (highSurrogate - 0xd800 << 10) + lowSurrogate - 0xdc00
      : Helpers.Refuse<int>("char.ConvertToUtf32 of an invalid surrogate pair");
    public static int ConvertToUtf32(string s, int index) => IsSurrogate(s, index) ? ConvertToUtf32(s[index], s.ElementAtOrDefault(index + 1)) : s[index];
    ${writeEach(CHARACTER_TESTS, writeCharacterTest)}
    public static double GetNumericValue(char c) {
      if (c >= 128 && IsNumber(c)) Native.ThrowFault("unsupported", "char.GetNumericValue('" + c + "')");
      return IsAsciiDigit(c) ? c - '0' : -1;
    }
    public static char ToUpper(char c, CultureInfo culture = null) => Native.ChangeCharacterCase(c, true);
    public static char ToLower(char c, CultureInfo culture = null) => Native.ChangeCharacterCase(c, false);
    public static char ToUpperInvariant(char c) => ToUpper(c);
    public static char ToLowerInvariant(char c) => ToLower(c);
    static extern string ConvertCodePointToString(int codePoint);
    public static string ConvertFromUtf32(int utf32) => utf32 is >= 0 and < 0xd800 or > 0xdfff and <= 0x10ffff
      ? ConvertCodePointToString(utf32)
      : throw new ArgumentOutOfRangeException("utf32", "A valid UTF32 value is between 0x000000 and 0x10ffff, inclusive, and should not include surrogate codepoint values (0x00d800 ~ 0x00dfff).");
  }

  public sealed class StringComparer : IComparer<string>, IEqualityComparer<string> {
    readonly StringComparison comparison;
    StringComparer(StringComparison comparison) { this.comparison = comparison; }
    ${writeEach(COMPARISONS, (name) => `public static StringComparer ${name} => new(StringComparison.${name});`)}
    public int Compare(string x, string y) => string.Compare(x, y, comparison);
    public bool Equals(string x, string y) => string.Equals(x, y, comparison);
    public int GetHashCode(string obj) => obj.ToUpper().GetHashCode();
  }
}

namespace System.Text {
  /// Appending joins strings, which engines do in constant time. Writing by index switches to a list.
  public sealed class StringBuilder {
    readonly int knownCapacity;
    int peakLength;
    string text;
    List<char> characters;
    public StringBuilder(int capacity) : this("", capacity) {}
    public StringBuilder(string value = "", int capacity = 0) {
      text = value ?? "";
      knownCapacity = Math.Max(Arguments.RequireNonNegative(capacity, "capacity") == 0 ? 16 : capacity, text.Length);
    }
    public int Capacity => SetText(ToString()).peakLength <= knownCapacity ? knownCapacity : Helpers.Refuse<int>("the Capacity of a StringBuilder that has grown");
    public int MaxCapacity => int.MaxValue;
    public void CopyTo(int sourceIndex, char[] destination, int destinationIndex, int count) => ToString().CopyTo(sourceIndex, destination, destinationIndex, count);
    public override string ToString() => characters == null ? text : new string(characters.ToArray());
    public string ToString(int startIndex, int length) => ToString().Substring(startIndex, length);
    StringBuilder SetText(string value) {
      peakLength = Math.Max(peakLength, Length);
      (text, characters) = (value, null);
      return this;
    }
    public int Length {
      get => characters == null ? text.Length : characters.Count;
      set {
        Arguments.RequireNonNegative(value, "value");
        peakLength = Math.Max(peakLength, Length);
        if (characters != null && value <= Length) characters.RemoveRange(value, Length - value);
        else SetText(ToString().PadRight(value, '\0').Substring(0, value));
      }
    }
    List<char> Characters => characters ??= new List<char>(text.ToCharArray());
    public char this[int index] {
      get => index >= 0 && index < Length ? Characters[index] : throw new IndexOutOfRangeException();
      set => Characters[index] = value;
    }
    public char this[Index index] {
      get => this[index.GetOffset(Length)];
      set => this[index.GetOffset(Length)] = value;
    }
    public StringBuilder Append(string value) {
      if (characters == null) text += value;
      else foreach (char character in value ?? "") characters.Add(character);
      return this;
    }
    public StringBuilder Append<T>(T value) => Append(Helpers.ToText(value));
    public StringBuilder Append(char[] value) => Append(new string(value));
    public StringBuilder Append(char value, int repeatCount) => Append(new string(value, Arguments.RequireNonNegative(repeatCount, "repeatCount")));
    public StringBuilder Append(string value, int startIndex, int count) => Append(value.Substring(startIndex, count));
    public StringBuilder Append(char[] value, int startIndex, int charCount) => Append(new string(value, startIndex, charCount));
    public StringBuilder AppendLine(string value = "") => Append(value).Append("\n");
    public StringBuilder AppendFormat(string format, params object[] args) => Append(string.Format(format, args));
    public StringBuilder AppendFormat(IFormatProvider provider, string format, params object[] args) => AppendFormat(format, args);
    public StringBuilder AppendJoin<T>(string separator, IEnumerable<T> values) => Append(string.Join(separator, values));
    public StringBuilder AppendJoin<T>(char separator, IEnumerable<T> values) => Append(string.Join(separator, values));
    public StringBuilder AppendJoin(string separator, params object[] values) => Append(string.Join(separator, values));
    public StringBuilder AppendJoin(char separator, params object[] values) => Append(string.Join(separator, values));
    public StringBuilder Insert<T>(int index, T value) => SetText(ToString().Insert(Arguments.RequirePosition(index, Length, "index"), Helpers.ToText(value)));
    public StringBuilder Insert(int index, char[] value) => Insert(index, new string(value));
    public StringBuilder Insert(int index, char[] value, int startIndex, int charCount) => Insert(index, new string(value, startIndex, charCount));
    public StringBuilder Insert(int index, string value, int count) => Insert(index, value.Repeat(count));
    public StringBuilder Remove(int startIndex, int length) {
      Arguments.RequireNonNegative(length, "length");
      Arguments.RequirePosition(length, Length - Arguments.RequireNonNegative(startIndex, "startIndex"), "length");
      return SetText(ToString().Remove(startIndex, length));
    }
    public StringBuilder Replace(char oldChar, char newChar) => SetText(ToString().Replace(oldChar, newChar));
    public StringBuilder Replace(string oldValue, string newValue) => SetText(ToString().Replace(oldValue, newValue));
    public StringBuilder Replace(char oldChar, char newChar, int startIndex, int count) => Replace(oldChar.ToString(), newChar.ToString(), startIndex, count);
    public StringBuilder Replace(string oldValue, string newValue, int startIndex, int count) {
      string replaced = ToString(startIndex, count).Replace(oldValue, newValue);
      return Remove(startIndex, count).Insert(startIndex, replaced);
    }
    public StringBuilder Clear() => SetText("");
    public bool Equals(StringBuilder sb) => ToString() == sb?.ToString();
  }

  public enum NormalizationForm { FormC = 1, FormD = 2, FormKC = 5, FormKD = 6 }

  public sealed class Encoding {
    readonly bool isAscii;
    Encoding(bool isAscii) { this.isAscii = isAscii; }
    public static Encoding UTF8 => new Encoding(false);
    public static Encoding ASCII => new Encoding(true);
    public byte[] GetBytes(string s) => isAscii ? s.Select(character => (byte)(character < 128 ? character : '?')).ToArray() : Native.EncodeUtf8(s);
    public static Encoding Default => UTF8;
    public byte[] GetBytes(char[] chars) => GetBytes(new string(chars));
    public char[] GetChars(byte[] bytes) => GetString(bytes).ToCharArray();
    public string GetString(byte[] bytes, int index, int count) => GetString(bytes[index..(index + count)]);
    public int GetByteCount(string s) => GetBytes(s).Length;
    public string GetString(byte[] bytes) => isAscii ? string.Concat(bytes.Select(item => item < 128 ? (char)item : '?')) : Native.DecodeUtf8(bytes);
  }
}
`;

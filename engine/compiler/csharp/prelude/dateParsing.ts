export const DATE_PARSING = String.raw`
namespace System;

public readonly partial struct DateTime {
  public static DateTime Parse(string s, IFormatProvider provider = null) =>
    TryParse(NumberParser.Require(s), out DateTime result) ? result : throw DateParser.CreateFormatError(s);
  public static DateTime ParseExact(string s, string format, IFormatProvider provider) =>
    new DateParser(NumberParser.Require(s)).Parse(format) ?? throw DateParser.CreateFormatError(s);

  /// .NET accepts many more layouts, so a text with digits in another layout is unsupported, not invalid.
  public static bool TryParse(string s, out DateTime result) {
    result = default;
    if (s == null || !s.Any(char.IsDigit)) return false;
    foreach (string format in DateParser.ListCommonFormats()) {
      if (new DateParser(s.Trim()).Parse(format) is not DateTime date) continue;
      result = date;
      return true;
    }
    Native.ThrowFault("unsupported", "DateTime.Parse(\"" + s + "\")");
    return false;
  }
}

public readonly partial struct TimeSpan {
  public static TimeSpan Parse(string s, IFormatProvider provider = null) => TryParse(Arguments.RequireNonNull(s, "input"), out TimeSpan result)
    ? result
    : throw new FormatException("String '" + s + "' was not recognized as a valid TimeSpan.");

  /// Reads [-][days.]hours:minutes[:seconds[.fraction]]. Other text with digits is unsupported, not invalid.
  public static bool TryParse(string s, out TimeSpan result) {
    result = default;
    if (s == null || !s.Any(char.IsDigit)) return false;
    var match = Text.RegularExpressions.Regex.Match(s.Trim(), @"^(-)?(?:(\d{1,6})\.)?([01]?\d|2[0-3]):([0-5]?\d)(?::([0-5]?\d)(?:\.(\d{1,7}))?)?$");
    if (!match.Success) return Helpers.Refuse<bool>("TimeSpan.Parse(\"" + s + "\")");
    int ReadGroup(int number) => int.Parse("0" + match.Groups[number].Value);
    result = new TimeSpan(ReadGroup(2), ReadGroup(3), ReadGroup(4), ReadGroup(5)) + FromTicks(int.Parse(match.Groups[6].Value.PadRight(7, '0')));
    if (match.Groups[1].Success) result = -result;
    return true;
  }
}

sealed class DateParser(string text) {
  int position, year = -1, month = -1, day = -1, hour, minute, second, meridiemIndex = -1;

  public static Exception CreateFormatError(string text) => new FormatException("String '" + text + "' was not recognized as a valid DateTime.");
  public static IEnumerable<string> ListCommonFormats() =>
    from date in new[] { "yyyy-M-d", "yyyy/M/d", "M/d/yyyy", "MMMM d, yyyy", "MMM d, yyyy", "d MMMM yyyy", "d MMM yyyy" }
    from time in new[] { "", " H:mm", " H:mm:ss", "TH:mm:ss", " h:mm tt", " h:mm:ss tt" }
    select date + time;

  /// Returns null if the text does not match a custom format, which must contain a full date.
  public DateTime? Parse(string format) {
    if (!"yMd".All(letter => format.Contains(letter)) || format.Any(letter => "zKgfF'\"\\%".Contains(letter)) || format.Contains("ddd")) {
      Native.ThrowFault("unsupported", "DateTime.ParseExact(s, \"" + format + "\")");
    }
    for (int start = 0, end = 0; start < format.Length; start = end) {
      while (end < format.Length && format[end] == format[start]) end++;
      if (!ReadRun(format[start], end - start)) return null;
    }
    if (meridiemIndex >= 0 && hour <= 12) hour = hour % 12 + 12 * meridiemIndex;
    bool isValidDate = year >= 1 && month is >= 1 and <= 12 && day >= 1 && day <= DateTime.DaysInMonth(year, month);
    if (position < text.Length || !isValidDate || hour > 23 || minute > 59 || second > 59) return null;
    return new DateTime(year, month, day, hour, minute, second);
  }

  bool ReadRun(char letter, int count) {
    switch (letter) {
      case 'y':
        if (!ReadNumber(count, out year)) return false;
        if (count <= 2) year += year < 50 ? 2000 : 1900;
        return true;
      case 'M' when count >= 3:
        month = ReadName(DateTime.MonthNames.Split(' ').Select(name => count == 3 ? name[..3] : name).ToArray()) + 1;
        return month > 0;
      case 'M': return ReadNumber(count, out month);
      case 'd': return ReadNumber(count, out day);
      case 'H': return ReadNumber(count, out hour);
      case 'h':
        meridiemIndex = Math.Max(meridiemIndex, 0);
        return ReadNumber(count, out hour) && hour <= 12;
      case 'm': return ReadNumber(count, out minute);
      case 's': return ReadNumber(count, out second);
      case 't': return (meridiemIndex = count == 1 ? ReadName("A", "P") : ReadName("AM", "PM")) >= 0;
      default: return ReadName(new string(letter, count)) == 0;
    }
  }
  bool ReadNumber(int minLength, out int value) {
    int length = text.Skip(position).Take(Math.Max(minLength, 2)).TakeWhile(char.IsAsciiDigit).Count();
    value = length > 0 ? int.Parse(text.Substring(position, length)) : 0;
    position += length;
    return length >= minLength;
  }
  /// Returns the index of the name at the current position, or -1.
  int ReadName(params string[] names) {
    int index = Array.FindIndex(names, name => text.Substring(position).StartsWith(name, StringComparison.OrdinalIgnoreCase));
    if (index >= 0) position += names[index].Length;
    return index;
  }
}
`;

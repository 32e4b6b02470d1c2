import { writeValueInterfaces } from './numbers';
import { writeEach } from '../../classModel/writeRepeated';

/** The name of a unit, its length in ticks, and how many of it make the next one. */
const UNITS = [
  ['Millisecond', 10_000, 1000],
  ['Second', 10_000_000, 60],
  ['Minute', 600_000_000, 60],
  ['Hour', 36_000_000_000, 24],
  ['Day', 864_000_000_000, 2 ** 31],
] as const;

function writeTickComparisons(type: string): string {
  return `${writeEach(['==', '!=', '<', '<=', '>', '>='], (operator) => `public static bool operator ${operator}(${type} a, ${type} b) => a.Ticks ${operator} b.Ticks;`)}
    public int CompareTo(${type} value) => Ticks.CompareTo(value.Ticks);
    public int CompareTo(object value) => Helpers.CompareWithObject(this, value);
    public static int Compare(${type} t1, ${type} t2) => t1.CompareTo(t2);
    public override int GetHashCode() => Ticks.GetHashCode();
    public static bool Equals(${type} t1, ${type} t2) => t1 == t2;
    public bool Equals(${type} value) => this == value;
    public override string ToString() => ToString("");`;
}

export const TIME = String.raw`
namespace System {
  static class Clock {
    /// The delays of tasks, which take no real time.
    public static double SkippedMilliseconds;
    public static double Milliseconds => Native.GetCurrentTime() + SkippedMilliseconds;
  }

  public enum DayOfWeek { Sunday, Monday, Tuesday, Wednesday, Thursday, Friday, Saturday }

  public readonly partial struct TimeSpan : IFormattable, ${writeValueInterfaces('TimeSpan')} {
    public long Ticks { get; }
    public TimeSpan(long ticks) { Ticks = ticks; }
    public TimeSpan(int hours, int minutes, int seconds) : this(0, hours, minutes, seconds) {}
    public TimeSpan(int days, int hours, int minutes, int seconds, int milliseconds = 0)
      : this(((((days * 24L + hours) * 60 + minutes) * 60 + seconds) * 1000 + milliseconds) * TicksPerMillisecond) {}
    static TimeSpan FromFractionalTicks(double ticks) {
      if (double.IsNaN(ticks)) throw new ArgumentException("TimeSpan does not accept floating point Not-a-Number values.");
      return Math.Abs(ticks) <= long.MaxValue ? new((long)ticks) : throw new OverflowException("TimeSpan overflowed because the duration is too long.");
    }
    public static TimeSpan MinValue => new(long.MinValue);
    public static TimeSpan MaxValue => new(long.MaxValue);
    public TimeSpan Negate() => -this;
    public TimeSpan Multiply(double factor) => this * factor;
    public TimeSpan Divide(double divisor) => this / divisor;
    public static TimeSpan operator *(double factor, TimeSpan a) => a * factor;
    public static TimeSpan Zero => default;
    public static TimeSpan FromTicks(long value) => new(value);
    ${writeEach(
      UNITS,
      ([unit, ticks, count]) => `public const long TicksPer${unit} = ${ticks};
      public int ${unit}s => (int)(Ticks / ${ticks} % ${count});
      public double Total${unit}s => (double)Ticks / ${ticks};
      public static TimeSpan From${unit}s(double value) => FromFractionalTicks(value * ${ticks});`,
    )}
    public TimeSpan Add(TimeSpan ts) => this + ts;
    public TimeSpan Subtract(TimeSpan ts) => this - ts;
    public TimeSpan Duration() => new(Math.Abs(Ticks));
    public static TimeSpan operator +(TimeSpan a, TimeSpan b) => new(a.Ticks + b.Ticks);
    public static TimeSpan operator -(TimeSpan a, TimeSpan b) => new(a.Ticks - b.Ticks);
    public static TimeSpan operator -(TimeSpan a) => new(-a.Ticks);
    public static TimeSpan operator *(TimeSpan a, double factor) => new((long)Math.Round(a.Ticks * factor));
    public static TimeSpan operator /(TimeSpan a, double divisor) => new((long)Math.Round(a.Ticks / divisor));
    public static double operator /(TimeSpan a, TimeSpan b) => (double)a.Ticks / b.Ticks;
    ${writeTickComparisons('TimeSpan')}
    public string ToString(string format, IFormatProvider provider = null) {
      TimeSpan size = Duration();
      long fraction = size.Ticks % TicksPerSecond;
      if (format is null or "" or "c") {
        return (Ticks < 0 ? "-" : "") + (size.Days > 0 ? size.Days + "." : "") + size.ToString(@"hh\:mm\:ss") + (fraction > 0 ? "." + fraction.ToString("D7") : "");
      }
      return TimePattern.Format(format, (letter, count) => letter switch {
        'd' or 'h' or 'm' or 's' => (letter == 'd' ? size.Days : letter == 'h' ? size.Hours : letter == 'm' ? size.Minutes : size.Seconds).ToString("D" + count),
        'f' => fraction.ToString("D7")[..count],
        _ => TimePattern.Refuse(format),
      });
    }
  }

  static class TimePattern {
    public static string Refuse(string format) => Helpers.Refuse<string>("ToString(\"" + format + "\")");
    /// Replaces each run of one character, apart from quoted and escaped text.
    public static string Format(string pattern, Func<char, int, string> formatRun) {
      string text = "";
      for (int start = 0, end; start < pattern.Length; start = end) {
        char first = pattern[start];
        end = start + 1;
        if (first == '\\') text += pattern[end++];
        else if (first is '\'' or '"') text += pattern[end..((end = pattern.IndexOf(first, end) + 1) - 1)];
        else if (first != '%') {
          while (end < pattern.Length && pattern[end] == first) end++;
          text += formatRun(first, end - start);
        }
      }
      return text;
    }
  }

  /// A date of the Gregorian calendar without a time zone.
  public readonly partial struct DateTime : IFormattable, ${writeValueInterfaces('DateTime')} {
    internal const string MonthNames = "January February March April May June July August September October November December";
    public long Ticks { get; }
    public DateTime(long ticks) { Ticks = ticks >= 0 && ticks < 3155378976000000000 ? ticks : throw new ArgumentOutOfRangeException("ticks"); }
    public DateTime(int year, int month, int day, int hour = 0, int minute = 0, int second = 0, int millisecond = 0) {
      if (year is < 1 or > 9999 || month is < 1 or > 12 || day < 1 || day > DaysInMonth(year, month)) {
        throw new ArgumentOutOfRangeException(null, "Year, Month, and Day parameters describe an un-representable DateTime.");
      }
      if (hour is < 0 or > 23 || minute is < 0 or > 59 || second is < 0 or > 59) {
        throw new ArgumentOutOfRangeException(null, "Hour, Minute, and Second parameters describe an un-representable DateTime.");
      }
      for (int earlier = 1; earlier < month; earlier++) day += DaysInMonth(year, earlier);
      Ticks = new TimeSpan(CountDaysBefore(year) + day - 1, hour, minute, second, millisecond).Ticks;
    }
    static int CountDaysBefore(int year) => --year * 365 + year / 4 - year / 100 + year / 400;
    public static bool IsLeapYear(int year) => year % 4 == 0 && (year % 100 != 0 || year % 400 == 0);
    public static int DaysInMonth(int year, int month) {
      if (month is < 1 or > 12) throw new ArgumentOutOfRangeException("month", month, "Month must be between one and twelve.");
      return month == 2 ? (IsLeapYear(year) ? 29 : 28) : 30 + (month + month / 8) % 2;
    }
    static Exception CreateRangeError(string name) => new ArgumentOutOfRangeException(name, "The added or subtracted value results in an un-representable DateTime.");
    DateTime Shift(long ticks, string name) => Ticks + ticks >= 0 && Ticks + ticks <= MaxValue.Ticks ? new(Ticks + ticks) : throw CreateRangeError(name);
    public static DateTime MinValue => default;
    public static DateTime MaxValue => new(3155378975999999999);
    public static DateTime UtcNow => new DateTime(1970, 1, 1).AddMilliseconds(Clock.Milliseconds);
    public static DateTime Now => UtcNow.AddMinutes(Native.GetTimeZoneMinutes());
    public static DateTime Today => Now.Date;

    int DayCount => (int)(Ticks / TimeSpan.TicksPerDay);
    public TimeSpan TimeOfDay => new(Ticks % TimeSpan.TicksPerDay);
    public DateTime Date => this - TimeOfDay;
    public DayOfWeek DayOfWeek => (DayOfWeek)((DayCount + 1) % 7);
    public int DayOfYear => DayCount - CountDaysBefore(Year) + 1;
    public int Month => SplitYear().Month;
    public int Day => SplitYear().Day;
    public int Year {
      get {
        int year = DayCount / 366 + 1;
        while (CountDaysBefore(year + 1) <= DayCount) year++;
        return year;
      }
    }
    (int Month, int Day) SplitYear() {
      (int year, int month, int day) = (Year, 1, DayOfYear);
      while (day > DaysInMonth(year, month)) day -= DaysInMonth(year, month++);
      return (month, day);
    }
    ${writeEach(UNITS.slice(0, -1), ([unit]) => `public int ${unit} => TimeOfDay.${unit}s;`)}
    ${writeEach(UNITS, ([unit]) => `public DateTime Add${unit}s(double value) => Add(TimeSpan.From${unit}s(value));`)}
    public DateTime AddTicks(long value) => Shift(value, "value");
    public DateTime AddYears(int value) => Year + value is >= 1 and <= 9999 ? AddMonths(12 * value) : throw CreateRangeError("value");
    public DateTime AddMonths(int months) {
      (int year, int monthIndex) = Math.DivRem(Year * 12 + Month - 1 + months, 12);
      if (year is < 1 or > 9999) throw CreateRangeError("months");
      return new DateTime(year, monthIndex + 1, Math.Min(Day, DaysInMonth(year, monthIndex + 1))) + TimeOfDay;
    }
    public DateTime Add(TimeSpan value) => AddTicks(value.Ticks);
    public DateTime Subtract(TimeSpan value) => Add(-value);
    public TimeSpan Subtract(DateTime value) => this - value;
    public static DateTime operator +(DateTime date, TimeSpan span) => date.Shift(span.Ticks, "t");
    public static DateTime operator -(DateTime date, TimeSpan span) => date.Shift(-span.Ticks, "t");
    public static TimeSpan operator -(DateTime a, DateTime b) => new(a.Ticks - b.Ticks);
    ${writeTickComparisons('DateTime')}

    public string ToString(IFormatProvider provider) => ToString();
    public string ToShortDateString() => ToString("d");
    public string ToLongDateString() => ToString("D");
    public string ToShortTimeString() => ToString("t");
    public string ToLongTimeString() => ToString("T");
    public string ToString(string format, IFormatProvider provider = null) => format switch {
      null or "" or "G" => ToString("MM/dd/yyyy HH:mm:ss"),
      "g" => ToString("MM/dd/yyyy HH:mm"),
      "d" => ToString("MM/dd/yyyy"),
      "D" => ToString("dddd, dd MMMM yyyy"),
      "f" => ToString("dddd, dd MMMM yyyy HH:mm"),
      "F" => ToString("dddd, dd MMMM yyyy HH:mm:ss"),
      "t" => ToString("HH:mm"),
      "T" => ToString("HH:mm:ss"),
      "s" => ToString("yyyy-MM-ddTHH:mm:ss"),
      "m" or "M" => ToString("MMMM dd"),
      "y" or "Y" => ToString("yyyy MMMM"),
      "r" or "R" => ToString("ddd, dd MMM yyyy HH:mm:ss 'GMT'"),
      "u" => ToString("yyyy-MM-dd HH:mm:ss'Z'"),
      { Length: 1 } => TimePattern.Refuse(format),
      _ => TimePattern.Format(format, FormatRun),
    };
    string FormatRun(char letter, int count) => letter switch {
      'y' => (count <= 2 ? Year % 100 : Year).ToString("D" + count),
      'M' when count >= 3 => count == 3 ? FormatRun('M', 4)[..3] : MonthNames.Split(' ')[Month - 1],
      'd' when count >= 3 => count == 3 ? FormatRun('d', 4)[..3] : DayOfWeek.ToString(),
      'M' => Month.ToString("D" + count),
      'd' => Day.ToString("D" + count),
      'H' => Hour.ToString("D" + count),
      'h' => ((Hour + 11) % 12 + 1).ToString("D" + count),
      'm' or 's' or 'f' => TimeOfDay.ToString("%" + new string(letter, count)),
      't' => (Hour < 12 ? "AM" : "PM")[..Math.Min(count, 2)],
      'z' or 'K' or 'g' or 'F' => TimePattern.Refuse(letter.ToString()),
      _ => new string(letter, count),
    };
  }
}

namespace System.Diagnostics {
  public class Stopwatch {
    double startTime, earlierMilliseconds;
    public bool IsRunning { get; private set; }
    public TimeSpan Elapsed => TimeSpan.FromMilliseconds(earlierMilliseconds + (IsRunning ? Clock.Milliseconds - startTime : 0));
    public long ElapsedMilliseconds => (long)Elapsed.TotalMilliseconds;
    public const long Frequency = 1000000000;
    public long ElapsedTicks => Elapsed.Ticks * 100;
    public static Stopwatch StartNew() {
      var stopwatch = new Stopwatch();
      stopwatch.Start();
      return stopwatch;
    }
    public void Start() {
      if (!IsRunning) (startTime, IsRunning) = (Clock.Milliseconds, true);
    }
    public void Stop() => (earlierMilliseconds, IsRunning) = (Elapsed.TotalMilliseconds, false);
    public void Reset() => (earlierMilliseconds, IsRunning) = (0, false);
    public void Restart() {
      Reset();
      Start();
    }
  }
}
`;

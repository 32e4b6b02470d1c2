import { writeEach } from '../../classModel/writeRepeated';

export const DATES = String.raw`
package java.time;

import java.time.format.*;
import java.time.temporal.*;

public enum DayOfWeek {
  MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY;
  public static DayOfWeek of(int value) { return values()[LocalDate.checkField("DayOfWeek", value, 1, 7) - 1]; }
  public int getValue() { return ordinal() + 1; }
  public DayOfWeek plus(long days) { return values()[Math.floorMod(ordinal() + days, 7)]; }
  public String getDisplayName(TextStyle style, Locale locale) { return style.abbreviate(name()); }
  public DayOfWeek minus(long days) { return plus(-days); }
}

public enum Month {
  JANUARY, FEBRUARY, MARCH, APRIL, MAY, JUNE, JULY, AUGUST, SEPTEMBER, OCTOBER, NOVEMBER, DECEMBER;
  public static Month of(int value) { return values()[LocalDate.checkField("MonthOfYear", value, 1, 12) - 1]; }
  public int getValue() { return ordinal() + 1; }
  public int length(boolean isLeapYear) { return this == FEBRUARY ? (isLeapYear ? 29 : 28) : 31 - ordinal() % 7 % 2; }
  public int maxLength() { return length(true); }
  public int minLength() { return length(false); }
  public String getDisplayName(TextStyle style, Locale locale) { return style.abbreviate(name()); }
  public Month minus(long months) { return plus(-months); }
  public Month plus(long months) { return values()[Math.floorMod(ordinal() + months, 12)]; }
}

public class DateTimeException extends RuntimeException {
  public DateTimeException(String message) { super(message); }
}

public final class Year {
  private final int year;
  private Year(int year) { this.year = year; }
  public static Year of(int year) { return new Year(year); }
  public static Year now() { return of(LocalDate.now().getYear()); }
  public int getValue() { return year; }
  public boolean isLeap() { return isLeap(year); }
  public int length() { return isLeap() ? 366 : 365; }
  public boolean equals(Object other) { return other instanceof Year value && year == value.year; }
  public int hashCode() { return year; }
  public String toString() { return "" + year; }
  public static boolean isLeap(long year) { return year % 4 == 0 && (year % 100 != 0 || year % 400 == 0); }
}

public final class LocalDate implements Temporal, Comparable<LocalDate> {
  private static final int DAYS_BEFORE_1970 = 719162, MAX_YEAR = 999_999_999;
  private final int year, month, day;
  private LocalDate(int year, int month, int day) { this.year = year; this.month = month; this.day = day; }
  static int checkField(String name, long value, int minimum, int maximum) {
    if (value < minimum || value > maximum) throw (DateTimeException) new DateTimeException(name).withUnknownMessage();
    return (int) value;
  }
  public static LocalDate of(int year, Month month, int day) { return new LocalDate(checkField("Year", year, -MAX_YEAR, MAX_YEAR), month.getValue(), checkField("DayOfMonth", day, 1, month.length(Year.isLeap(year)))); }
  public static LocalDate of(int year, int month, int day) { return of(year, Month.of(month), day); }
  public static LocalDate now() { return LocalDateTime.now().toLocalDate(); }
  public static LocalDate ofYearDay(int year, int day) { return of(year, 1, 1).plusDays(checkField("DayOfYear", day, 1, Year.of(year).length()) - 1); }
  public static LocalDate parse(CharSequence text) { return parse(text, DateTimeFormatter.ISO_LOCAL_DATE); }
  public static LocalDate parse(CharSequence text, DateTimeFormatter formatter) { return formatter.parseFields(text).toLocalDate(); }
  public String format(DateTimeFormatter formatter) { return formatter.format(this); }
  public LocalDateTime atTime(int hour, int minute) { return atTime(LocalTime.of(hour, minute)); }
  public LocalDateTime atTime(int hour, int minute, int second) { return atTime(LocalTime.of(hour, minute, second)); }
  public LocalDateTime atTime(LocalTime time) { return LocalDateTime.of(this, time); }
  public LocalDateTime atStartOfDay() { return atTime(LocalTime.MIDNIGHT); }
  public LocalDate with(TemporalAdjuster adjuster) { return adjuster.adjust(this); }
  public LocalDate withMonth(int changed) { return plusMonths(Month.of(changed).getValue() - month); }
  public LocalDate withYear(int changed) { return plusYears(changed - year); }
  public LocalDate plus(long count, ChronoUnit unit) {
    if (unit.compareTo(ChronoUnit.DAYS) < 0) throw new UnsupportedTemporalTypeException("Unsupported unit: " + unit);
    return atStartOfDay().plus(count, unit).toLocalDate();
  }
  public LocalDate minus(long count, ChronoUnit unit) { return plus(-count, unit); }
  public LocalDate plus(Period period) { return plusMonths(period.toTotalMonths()).plusDays(period.getDays()); }
  public LocalDate minus(Period period) { return minusMonths(period.toTotalMonths()).minusDays(period.getDays()); }
  public Period until(LocalDate end) { return Period.between(this, end); }
  public long until(LocalDate end, ChronoUnit unit) { return unit.between(this, end); }
  public Stream<LocalDate> datesUntil(LocalDate end) { if (end.isBefore(this)) throw new IllegalArgumentException(end + " < " + this); return LongStream.range(toEpochDay(), end.toEpochDay()).mapToObj(LocalDate::ofEpochDay); }
  public static LocalDate ofEpochDay(long epochDay) {
    int year = checkField("Year", (long) Math.floor(epochDay / 365.2425) + 1971, -MAX_YEAR, MAX_YEAR), month = 12;
    while (of(year, 1, 1).toEpochDay() > epochDay) year--;
    while (of(year, month, 1).toEpochDay() > epochDay) month--;
    return of(year, month, (int) (epochDay - of(year, month, 1).toEpochDay()) + 1);
  }
  public long toEpochDay() { return 365L * (year - 1) + Math.floorDiv(year - 1, 4) - Math.floorDiv(year - 1, 100) + Math.floorDiv(year - 1, 400) + getDayOfYear() - 1 - DAYS_BEFORE_1970; }
  public int getYear() { return year; }
  public int getMonthValue() { return month; }
  public Month getMonth() { return Month.of(month); }
  public int getDayOfMonth() { return day; }
  public int getDayOfYear() { int days = day; for (int earlier = 1; earlier < month; earlier++) days += Month.of(earlier).length(isLeapYear()); return days; }
  public DayOfWeek getDayOfWeek() { return DayOfWeek.THURSDAY.plus(toEpochDay()); }
  public boolean isLeapYear() { return Year.isLeap(year); }
  public int lengthOfMonth() { return getMonth().length(isLeapYear()); }
  public int lengthOfYear() { return isLeapYear() ? 366 : 365; }
  public LocalDate withDayOfMonth(int changed) { return of(year, month, changed); }
  public LocalDate plusDays(long count) { return ofEpochDay(toEpochDay() + count); }
  public LocalDate plusWeeks(long count) { return plusDays(7 * count); }
  public LocalDate plusYears(long count) { return plusMonths(12 * count); }
  public LocalDate plusMonths(long count) {
    LocalDate first = of(checkField("Year", year + Math.floorDiv(month - 1 + count, 12), -MAX_YEAR, MAX_YEAR), getMonth().plus(count), 1);
    return first.withDayOfMonth(Math.min(day, first.lengthOfMonth()));
  }
  ${writeEach(['Days', 'Weeks', 'Months', 'Years'], (unit) => `public LocalDate minus${unit}(long count) { return plus${unit}(-count); }`)}
  long countMonthsUntil(LocalDate end) { return (((end.year - year) * 12L + end.month - month) * 32 + end.day - day) / 32; }
  public int compareTo(LocalDate other) { return year != other.year ? year - other.year : month != other.month ? month - other.month : day - other.day; }
  public boolean isBefore(LocalDate other) { return compareTo(other) < 0; }
  public boolean isAfter(LocalDate other) { return compareTo(other) > 0; }
  public boolean isEqual(LocalDate other) { return compareTo(other) == 0; }
  public boolean equals(Object other) { return other instanceof LocalDate date && isEqual(date); }
  public int hashCode() { return year & ~0x7ff ^ (year << 11) + (month << 6) + day; }
  public String toString() { return String.format("%s%04d-%02d-%02d", year < 0 ? "-" : year > 9999 ? "+" : "", Math.abs(year), month, day); }
}

public final class YearMonth {
  private final LocalDate first;
  private YearMonth(LocalDate first) { this.first = first; }
  public static YearMonth of(int year, int month) { return new YearMonth(LocalDate.of(year, month, 1)); }
  public static YearMonth of(int year, Month month) { return of(year, month.getValue()); }
  public int getYear() { return first.getYear(); }
  public Month getMonth() { return first.getMonth(); }
  public int getMonthValue() { return first.getMonthValue(); }
  public int lengthOfMonth() { return first.lengthOfMonth(); }
  public LocalDate atDay(int day) { return first.withDayOfMonth(day); }
  public LocalDate atEndOfMonth() { return atDay(lengthOfMonth()); }
  public YearMonth plusMonths(long count) { return new YearMonth(first.plusMonths(count)); }
  public YearMonth minusMonths(long count) { return plusMonths(-count); }
  public boolean equals(Object other) { return other instanceof YearMonth month && first.equals(month.first); }
  public int hashCode() { return getYear() ^ getMonthValue() << 27; }
  public String toString() { return first.toString().replaceFirst("-01$", ""); }
}

public final class Period {
  public static final Period ZERO = of(0, 0, 0);
  private final int years, months, days;
  private Period(int years, int months, int days) { this.years = years; this.months = months; this.days = days; }
  public static Period of(int years, int months, int days) { return new Period(years, months, days); }
  public static Period ofYears(int years) { return of(years, 0, 0); }
  public static Period ofMonths(int months) { return of(0, months, 0); }
  public static Period ofWeeks(int weeks) { return ofDays(7 * weeks); }
  public static Period ofDays(int days) { return of(0, 0, days); }
  public static Period between(LocalDate start, LocalDate end) {
    int months = (int) start.countMonthsUntil(end), days = end.getDayOfMonth() - start.getDayOfMonth();
    if (end.isAfter(start) && days < 0) days = (int) (end.toEpochDay() - start.plusMonths(months).toEpochDay());
    else if (end.isBefore(start) && days > 0) days -= end.lengthOfMonth();
    return of(months / 12, months % 12, days);
  }
  public int getYears() { return years; }
  public int getMonths() { return months; }
  public int getDays() { return days; }
  public long toTotalMonths() { return 12L * years + months; }
  public boolean isZero() { return equals(ZERO); }
  public boolean isNegative() { return years < 0 || months < 0 || days < 0; }
  public boolean equals(Object other) { return other instanceof Period period && years == period.years && months == period.months && days == period.days; }
  public int hashCode() { return years + Integer.rotateLeft(months, 8) + Integer.rotateLeft(days, 16); }
  public String toString() { return isZero() ? "P0D" : "P" + (years != 0 ? years + "Y" : "") + (months != 0 ? months + "M" : "") + (days != 0 ? days + "D" : ""); }
}
`;

export const DATE_UNITS = String.raw`
package java.time.temporal;

import java.time.*;

public interface Temporal {}

public class UnsupportedTemporalTypeException extends DateTimeException {
  public UnsupportedTemporalTypeException(String message) { super(message); }
}

public enum ChronoUnit {
  NANOS(1), MICROS(1000), MILLIS(1000_000), SECONDS(1000_000_000), MINUTES(60_000_000_000L), HOURS(3600_000_000_000L),
  DAYS(86400_000_000_000L), WEEKS(604800_000_000_000L), MONTHS(1), YEARS(12), DECADES(120), CENTURIES(1200);
  // In nanoseconds, or in months from MONTHS on.
  final long length;
  ChronoUnit(long length) { this.length = length; }
  ChronoUnit requireBelow(ChronoUnit limit) { if (compareTo(limit) >= 0) throw new UnsupportedTemporalTypeException("Unsupported unit: " + this); return this; }
  boolean isCalendarUnit() { return compareTo(MONTHS) >= 0; }
  public long between(Temporal start, Temporal end) {
    boolean isSupported = start instanceof LocalDate ? compareTo(DAYS) >= 0 : start instanceof LocalDateTime || compareTo(start instanceof LocalTime ? DAYS : WEEKS) < 0;
    if (!isSupported) throw new UnsupportedTemporalTypeException("Unsupported unit: " + this);
    if (start.getClass() != end.getClass()) Native.throwFault("unsupported", "the time between values of different classes");
    LocalDateTime first = LocalDateTime.convert(start), last = LocalDateTime.convert(end);
    if (!isCalendarUnit()) return (long) ((last.nanos - first.nanos) / length);
    int direction = Integer.signum(last.toLocalDate().compareTo(first.toLocalDate()));
    boolean endsShort = direction * last.toLocalTime().compareTo(first.toLocalTime()) < 0;
    return first.toLocalDate().countMonthsUntil(last.toLocalDate().minusDays(endsShort ? direction : 0)) / length;
  }
  public String toString() { return name().charAt(0) + name().substring(1).toLowerCase(); }
}

public final class TemporalAdjuster {
  private final UnaryOperator<LocalDate> operator;
  TemporalAdjuster(UnaryOperator<LocalDate> operator) { this.operator = operator; }
  LocalDate adjust(LocalDate date) { return operator.apply(date); }
}

public final class TemporalAdjusters {
  private TemporalAdjusters() {}
  ${writeEach(
    Object.entries({
      'firstDayOfMonth()': 'date.withDayOfMonth(1)',
      'lastDayOfMonth()': 'date.withDayOfMonth(date.lengthOfMonth())',
      'firstDayOfNextMonth()': 'date.withDayOfMonth(1).plusMonths(1)',
      'firstDayOfYear()': 'LocalDate.of(date.getYear(), 1, 1)',
      'lastDayOfYear()': 'LocalDate.of(date.getYear(), 12, 31)',
      'nextOrSame(DayOfWeek day)':
        'date.plusDays(Math.floorMod(day.ordinal() - date.getDayOfWeek().ordinal(), 7))',
      'next(DayOfWeek day)': 'date.plusDays(1).with(nextOrSame(day))',
      'previousOrSame(DayOfWeek day)': 'date.minusDays(6).with(nextOrSame(day))',
      'previous(DayOfWeek day)': 'date.minusDays(7).with(nextOrSame(day))',
      'firstInMonth(DayOfWeek day)': 'date.withDayOfMonth(1).with(nextOrSame(day))',
      'lastInMonth(DayOfWeek day)': 'date.with(lastDayOfMonth()).with(previousOrSame(day))',
    }),
    ([signature, result]) =>
      `public static TemporalAdjuster ${signature} { return new TemporalAdjuster(date -> ${result}); }`,
  )}
}
`;

import { writeEach } from '../../classModel/writeRepeated';

export const DATES = String.raw`
package java.time;

public enum DayOfWeek {
  MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY;
  public static DayOfWeek of(int value) { return values()[LocalDate.checkField("DayOfWeek", value, 7) - 1]; }
  public int getValue() { return ordinal() + 1; }
  public DayOfWeek plus(long days) { return values()[Math.floorMod(ordinal() + days, 7)]; }
  public DayOfWeek minus(long days) { return plus(-days); }
}

public enum Month {
  JANUARY, FEBRUARY, MARCH, APRIL, MAY, JUNE, JULY, AUGUST, SEPTEMBER, OCTOBER, NOVEMBER, DECEMBER;
  public static Month of(int value) { return values()[LocalDate.checkField("MonthOfYear", value, 12) - 1]; }
  public int getValue() { return ordinal() + 1; }
  public int length(boolean isLeapYear) { return this == FEBRUARY ? (isLeapYear ? 29 : 28) : 31 - ordinal() % 7 % 2; }
  public Month plus(long months) { return values()[Math.floorMod(ordinal() + months, 12)]; }
}

public class DateTimeException extends RuntimeException {
  public DateTimeException(String message) { super(message); }
}

public final class Year {
  private Year() {}
  public static boolean isLeap(long year) { return year % 4 == 0 && (year % 100 != 0 || year % 400 == 0); }
}

public final class LocalDate implements Comparable<LocalDate> {
  private static final int DAYS_BEFORE_1970 = 719162;
  private final int year, month, day;
  private LocalDate(int year, int month, int day) { this.year = year; this.month = month; this.day = day; }
  static int checkField(String name, int value, int maximum) {
    if (value < 1 || value > maximum) throw (DateTimeException) new DateTimeException(name).withUnknownMessage();
    return value;
  }
  public static LocalDate of(int year, Month month, int day) { return new LocalDate(year, month.getValue(), checkField("DayOfMonth", day, month.length(Year.isLeap(year)))); }
  public static LocalDate of(int year, int month, int day) { return of(year, Month.of(month), day); }
  public static LocalDate parse(CharSequence text) {
    if (!Pattern.matches("\\d{4}-\\d\\d-\\d\\d", text)) throw (DateTimeException) new DateTimeException("" + text).withUnknownMessage();
    int[] parts = Stream.of(text.toString().split("-")).mapToInt(Integer::parseInt).toArray();
    return of(parts[0], parts[1], parts[2]);
  }
  public static LocalDate ofEpochDay(long epochDay) {
    int year = (int) Math.floor(epochDay / 365.2425) + 1971, month = 12;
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
    LocalDate first = of(year + (int) Math.floorDiv(month - 1 + count, 12), getMonth().plus(count), 1);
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
`;

export const DATE_UNITS = String.raw`
package java.time.temporal;

import java.time.LocalDate;

public enum ChronoUnit {
  DAYS, WEEKS, MONTHS, YEARS;
  public long between(LocalDate start, LocalDate end) {
    return ordinal() < MONTHS.ordinal() ? (end.toEpochDay() - start.toEpochDay()) / (this == DAYS ? 1 : 7) : start.countMonthsUntil(end) / (this == MONTHS ? 1 : 12);
  }
  public String toString() { return name().charAt(0) + name().substring(1).toLowerCase(); }
}
`;

/** The dates of java.util, from the Gregorian reform on and in the device's time zone. */
export const CALENDARS = String.raw`
package java.util;

import java.time.*;
import java.time.format.DateTimeFormatter;
import java.time.temporal.ChronoUnit;

public class Date implements Comparable<Date>, Cloneable, Serializable {
  private long time;
  public Date() { this(System.currentTimeMillis()); }
  public Date(long time) { this.time = time; }
  public Date(int yearsSince1900, int month, int day) { this(new GregorianCalendar(1900 + yearsSince1900, month, day).getTimeInMillis()); }
  public long getTime() { return time; }
  public void setTime(long changed) { time = changed; }
  public Instant toInstant() { return Instant.ofEpochMilli(time); }
  public boolean before(Date other) { return time < other.time; }
  public boolean after(Date other) { return time > other.time; }
  public int compareTo(Date other) { return Long.compare(time, other.time); }
  public boolean equals(Object other) { return other instanceof Date date && time == date.time; }
  public int hashCode() { return Long.hashCode(time); }
  public Object clone() { return new Date(time); }
  LocalDateTime toLocal() { return Calendar.requireGregorian(LocalDateTime.atDeviceZone(time)); }
  static Date fromLocal(LocalDateTime local) {
    long shifted = new Instant(Calendar.requireGregorian(local).nanos).toEpochMilli();
    return new Date(shifted - (long) Native.getZoneOffset(shifted - Native.getZoneOffset(shifted)));
  }
  public String toString() {
    if (Native.getZoneOffset(time) != 0) Native.throwFault("unsupported", "the name of the time zone. Use SimpleDateFormat.");
    return toLocal().format(DateTimeFormatter.ofPattern("EEE MMM dd HH:mm:ss 'UTC' yyyy"));
  }
}

public abstract class Calendar implements Comparable<Calendar>, Cloneable {
  public static final int YEAR = 1, MONTH = 2, WEEK_OF_YEAR = 3, DATE = 5, DAY_OF_MONTH = 5, DAY_OF_YEAR = 6, DAY_OF_WEEK = 7, AM_PM = 9, HOUR = 10, HOUR_OF_DAY = 11, MINUTE = 12, SECOND = 13, MILLISECOND = 14, AM = 0, PM = 1;
  public static final int SUNDAY = 1, MONDAY = 2, TUESDAY = 3, WEDNESDAY = 4, THURSDAY = 5, FRIDAY = 6, SATURDAY = 7;
  public static final int JANUARY = 0, FEBRUARY = 1, MARCH = 2, APRIL = 3, MAY = 4, JUNE = 5, JULY = 6, AUGUST = 7, SEPTEMBER = 8, OCTOBER = 9, NOVEMBER = 10, DECEMBER = 11;
  private static final int[] STORED_FIELDS = {YEAR, MONTH, DATE, HOUR_OF_DAY, MINUTE, SECOND, MILLISECOND};
  // By field. A value can be out of its range until the next read.
  private int[] values = new int[MILLISECOND + 1];
  Calendar() {}
  public static Calendar getInstance() { return new GregorianCalendar(); }
  static LocalDateTime requireGregorian(LocalDateTime local) {
    if (local.getYear() <= 1582) Native.throwFault("unsupported", "a Date or Calendar before 1583. Use LocalDate.");
    return local;
  }
  static LocalDateTime combine(int year, int month, int day, int hour, int minute, int second, int millisecond) {
    return LocalDate.of(year, 1, 1).plusMonths(month).plusDays(day - 1).atStartOfDay().plus(((hour * 60L + minute) * 60 + second) * 1000 + millisecond, ChronoUnit.MILLIS);
  }
  private LocalDateTime store(LocalDateTime local) { for (int field : STORED_FIELDS) values[field] = readField(local, field); return requireGregorian(local); }
  private LocalDateTime normalize() { return store(combine(values[YEAR], values[MONTH], values[DATE], values[HOUR_OF_DAY], values[MINUTE], values[SECOND], values[MILLISECOND])); }
  private static int readField(LocalDateTime local, int field) {
    return switch (field) {
      case YEAR -> local.getYear();
      case MONTH -> local.getMonthValue() - 1;
      case DATE -> local.getDayOfMonth();
      case DAY_OF_YEAR -> local.getDayOfYear();
      case DAY_OF_WEEK -> local.getDayOfWeek().getValue() % 7 + 1;
      case AM_PM -> local.getHour() / 12;
      case HOUR -> local.getHour() % 12;
      case HOUR_OF_DAY -> local.getHour();
      case MINUTE -> local.getMinute();
      case SECOND -> local.getSecond();
      case MILLISECOND -> local.getNano() / 1000_000;
      default -> throw Helpers.failUnsupported("reading the Calendar field " + field);
    };
  }
  public int get(int field) { return readField(normalize(), field); }
  public void set(int field, int value) {
    if (Arrays.binarySearch(STORED_FIELDS, field) < 0) Native.throwFault("unsupported", "setting the Calendar field " + field);
    values[field] = value;
  }
  public void set(int year, int month, int day) { set(YEAR, year); set(MONTH, month); set(DATE, day); }
  public void set(int year, int month, int day, int hour, int minute) { set(year, month, day); set(HOUR_OF_DAY, hour); set(MINUTE, minute); }
  public void set(int year, int month, int day, int hour, int minute, int second) { set(year, month, day, hour, minute); set(SECOND, second); }
  public void clear() { store(LocalDateTime.of(1970, 1, 1, 0, 0)); }
  public void add(int field, int count) {
    store(normalize().plus(count, switch (field) {
      case YEAR -> ChronoUnit.YEARS;
      case MONTH -> ChronoUnit.MONTHS;
      case WEEK_OF_YEAR -> ChronoUnit.WEEKS;
      case DATE, DAY_OF_YEAR, DAY_OF_WEEK -> ChronoUnit.DAYS;
      case HOUR, HOUR_OF_DAY -> ChronoUnit.HOURS;
      case MINUTE -> ChronoUnit.MINUTES;
      case SECOND -> ChronoUnit.SECONDS;
      case MILLISECOND -> ChronoUnit.MILLIS;
      default -> throw Helpers.failUnsupported("adding to the Calendar field " + field);
    }));
  }
  public int getActualMaximum(int field) {
    if (field != DATE && field != DAY_OF_YEAR) Native.throwFault("unsupported", "the maximum of the Calendar field " + field);
    LocalDate date = ((Calendar) clone()).normalize().toLocalDate();
    return field == DATE ? date.lengthOfMonth() : date.lengthOfYear();
  }
  public Date getTime() { return Date.fromLocal(normalize()); }
  public void setTime(Date date) { store(date.toLocal()); }
  public long getTimeInMillis() { return getTime().getTime(); }
  public void setTimeInMillis(long time) { setTime(new Date(time)); }
  public int compareTo(Calendar other) { return getTime().compareTo(other.getTime()); }
  public boolean before(Object other) { return other instanceof Calendar calendar && compareTo(calendar) < 0; }
  public boolean after(Object other) { return other instanceof Calendar calendar && compareTo(calendar) > 0; }
  public boolean equals(Object other) { return other instanceof Calendar calendar && compareTo(calendar) == 0; }
  public int hashCode() { return getTime().hashCode(); }
  public Object clone() { Calendar copy = (Calendar) Native.cloneObject(this); copy.values = values.clone(); return copy; }
  public String toString() { throw Helpers.failUnsupported("the text of a Calendar"); }
}

public class GregorianCalendar extends Calendar {
  public GregorianCalendar() { setTime(new Date()); }
  public GregorianCalendar(int year, int month, int day) { set(year, month, day); }
  public GregorianCalendar(int year, int month, int day, int hour, int minute) { set(year, month, day, hour, minute); }
  public GregorianCalendar(int year, int month, int day, int hour, int minute, int second) { set(year, month, day, hour, minute, second); }
  // The Julian rule holds before the reform.
  public boolean isLeapYear(int year) { return year > 1582 ? Year.isLeap(year) : year % 4 == 0; }
}
`;

export const CALENDAR_FORMATS = String.raw`
package java.text;

import java.time.format.*;

public abstract class DateFormat {
  DateFormat() {}
  public abstract String format(Date date);
  public abstract Date parse(String text) throws ParseException;
}

public class SimpleDateFormat extends DateFormat {
  private final String pattern;
  public SimpleDateFormat(String pattern) {
    // These letters mean something else to DateTimeFormatter.
    if (pattern.replaceAll("'[^']*'|(?<!S)SSS(?!S)", "").matches(".*[Su].*")) Native.throwFault("unsupported", "the date pattern " + pattern);
    this.pattern = pattern.replaceAll("E{5,}", "EEEE").replaceAll("M{5,}", "MMMM");
  }
  public SimpleDateFormat(String pattern, Locale locale) { this(pattern); }
  public String format(Date date) { return date.toLocal().format(DateTimeFormatter.ofPattern(pattern)); }
  public Date parse(String text) throws ParseException {
    if (pattern.matches(".*(?<!y)y{1,2}(?!y).*")) Native.throwFault("unsupported", "parsing a year of two digits");
    DateFields fields;
    try {
      fields = DateTimeFormatter.ofPattern(pattern.replaceAll("(?<![a-zA-Z])([MdHhms])\\1(?![a-zA-Z])", "$1")).parseFields(text);
    } catch (DateTimeParseException mismatch) {
      throw Helpers.failUnsupported("parsing a date that does not follow its pattern exactly");
    }
    int hour = fields.get('H', fields.get('h', 0) % 12 + 12 * fields.get('a', 0));
    return Date.fromLocal(Calendar.combine(fields.get('y', 1970), fields.get('M', 1) - 1, fields.get('d', 1), hour, fields.get('m', 0), fields.get('s', 0), fields.get('S', 0) / 1000_000));
  }
}
`;

import { writeEach } from '../../classModel/writeRepeated';

const TIME_UNITS = ['Nanos', 'Seconds', 'Minutes', 'Hours'];

const SECONDS_COMPARISON =
  'Duration.countWhole(nanos, ChronoUnit.SECONDS) == Duration.countWhole(other.nanos, ChronoUnit.SECONDS) ? getNano() - other.getNano() : nanos < other.nanos ? -1 : 1';

/** Programs print these results, whose magnitudes are the JVM's. */
const COMPARISONS: Record<string, string> = {
  Duration: SECONDS_COMPARISON,
  Instant: SECONDS_COMPARISON,
  LocalTime: 'Long.signum((long) (nanos - other.nanos))',
  LocalDateTime:
    'toLocalDate().equals(other.toLocalDate()) ? toLocalTime().compareTo(other.toLocalTime()) : toLocalDate().compareTo(other.toLocalDate())',
};

/** The members of a class whose one field is a count of nanoseconds, and which declares `plus`. */
function writeNanosecondMembers(name: string, units: string[]): string {
  return `final NativeInteger nanos;
  ${name}(NativeInteger nanos) { this.nanos = nanos; }
  public ${name} minus(long count, ChronoUnit unit) { return plus(-count, unit); }
  public ${name} plus(Duration duration) { return plus(duration.getSeconds(), ChronoUnit.SECONDS).plusNanos(duration.getNano()); }
  public ${name} minus(Duration duration) { return plus(duration.negated()); }
  ${writeEach(units, (unit) => writeEach(['plus', 'minus'], (verb) => `public ${name} ${verb}${unit}(long count) { return ${verb}(count, ChronoUnit.${unit.toUpperCase()}); }`))}
  public int getNano() { return (int) Duration.getRest(nanos, ChronoUnit.SECONDS); }
  public int compareTo(${name} other) { return ${COMPARISONS[name]}; }
  public boolean equals(Object other) { return other instanceof ${name} value && nanos == value.nanos; }
  ${name === 'Duration' ? '' : `public boolean isBefore(${name} other) { return nanos < other.nanos; } public boolean isAfter(${name} other) { return nanos > other.nanos; }`}`;
}

/** There are no time zones but the device's, which only `now()` uses. */
export const TIMES = String.raw`
package java.time;

import java.time.format.*;
import java.time.temporal.*;

public final class Duration implements Comparable<Duration> {
  public static final Duration ZERO = ofNanos(0);
  ${writeNanosecondMembers('Duration', [...TIME_UNITS, 'Millis', 'Days'])}
  static NativeInteger getRest(NativeInteger nanos, ChronoUnit unit) { return (nanos % unit.length + unit.length) % unit.length; }
  static long countWhole(NativeInteger nanos, ChronoUnit unit) { return (long) ((nanos - getRest(nanos, unit)) / unit.length); }
  public static Duration of(long count, ChronoUnit unit) {
    if (unit.compareTo(ChronoUnit.DAYS) > 0) throw new UnsupportedTemporalTypeException("Unit must not have an estimated duration");
    return new Duration((NativeInteger) count * unit.length);
  }
  public static Duration between(Temporal start, Temporal end) {
    ChronoUnit.SECONDS.between(start, end);
    return new Duration(LocalDateTime.convert(end).nanos - LocalDateTime.convert(start).nanos);
  }
  ${writeEach([...TIME_UNITS, 'Millis', 'Days'], (unit) => `public static Duration of${unit}(long count) { return of(count, ChronoUnit.${unit.toUpperCase()}); }`)}
  public Duration plus(long count, ChronoUnit unit) { return new Duration(nanos + of(count, unit).nanos); }
  public Duration multipliedBy(long factor) { return new Duration(nanos * factor); }
  public Duration negated() { return multipliedBy(-1); }
  public Duration abs() { return isNegative() ? negated() : this; }
  public boolean isNegative() { return nanos < 0; }
  public boolean isZero() { return nanos == 0; }
  public long getSeconds() { return countWhole(nanos, ChronoUnit.SECONDS); }
  public long toNanos() { return new BigInteger(nanos).longValueExact(); }
  public long toMillis() { return (long) (nanos / 1000_000); }
  ${writeEach(Object.entries({ Seconds: 1, Minutes: 60, Hours: 3600, Days: 86400 }), ([unit, seconds]) => `public long to${unit}() { return getSeconds() / ${seconds}; }`)}
  ${writeEach(Object.entries({ Seconds: 60, Minutes: 60, Hours: 24 }), ([unit, count]) => `public int to${unit}Part() { return (int) (to${unit}() % ${count}); }`)}
  public long toDaysPart() { return toDays(); }
  public int toMillisPart() { return getNano() / 1000_000; }
  public int hashCode() { return Long.hashCode(getSeconds()) + 51 * getNano(); }
  public String toString() {
    NativeInteger minutes = nanos / ChronoUnit.MINUTES.length, rest = nanos % ChronoUnit.MINUTES.length;
    String seconds = new BigDecimal(new BigInteger(rest), 9).stripTrailingZeros().toPlainString();
    return "PT" + (minutes / 60 != 0 ? (long) (minutes / 60) + "H" : "") + (minutes % 60 != 0 ? (long) (minutes % 60) + "M" : "") + (rest != 0 || isZero() ? seconds + "S" : "");
  }
}

public final class Instant implements Temporal, Comparable<Instant> {
  public static final Instant EPOCH = ofEpochMilli(0);
  ${writeNanosecondMembers('Instant', ['Nanos', 'Millis', 'Seconds'])}
  public static Instant now() { return ofEpochMilli(System.currentTimeMillis()); }
  public static Instant ofEpochMilli(long count) { return new Instant(Duration.ofMillis(count).nanos); }
  public static Instant ofEpochSecond(long count) { return new Instant(Duration.ofSeconds(count).nanos); }
  public Instant plus(long count, ChronoUnit unit) { return new Instant(nanos + Duration.of(count, unit.requireBelow(ChronoUnit.WEEKS)).nanos); }
  public long toEpochMilli() { return Duration.countWhole(nanos, ChronoUnit.MILLIS); }
  public long getEpochSecond() { return Duration.countWhole(nanos, ChronoUnit.SECONDS); }
  public int hashCode() { return new Duration(nanos).hashCode(); }
  public String toString() { return new LocalDateTime(nanos) + (Duration.getRest(nanos, ChronoUnit.MINUTES) == 0 ? ":00Z" : "Z"); }
}

public final class LocalTime implements Temporal, Comparable<LocalTime> {
  public static final LocalTime MIDNIGHT = of(0, 0), MIN = MIDNIGHT, NOON = of(12, 0), MAX = MIDNIGHT.minusNanos(1);
  ${writeNanosecondMembers('LocalTime', TIME_UNITS)}
  public static LocalTime now() { return LocalDateTime.now().toLocalTime(); }
  public static LocalTime of(int hour, int minute) { return of(hour, minute, 0); }
  public static LocalTime of(int hour, int minute, int second) { return of(hour, minute, second, 0); }
  public static LocalTime of(int hour, int minute, int second, int nano) {
    int seconds = 3600 * LocalDate.checkField("HourOfDay", hour, 0, 23) + 60 * LocalDate.checkField("MinuteOfHour", minute, 0, 59) + LocalDate.checkField("SecondOfMinute", second, 0, 59);
    return new LocalTime(Duration.ofSeconds(seconds).nanos + LocalDate.checkField("NanoOfSecond", nano, 0, 999_999_999));
  }
  public static LocalTime ofSecondOfDay(long seconds) { return MIDNIGHT.plusSeconds(LocalDate.checkField("SecondOfDay", seconds, 0, 86399)); }
  public static LocalTime parse(CharSequence text) { return parse(text, DateTimeFormatter.ISO_LOCAL_TIME); }
  public static LocalTime parse(CharSequence text, DateTimeFormatter formatter) { return formatter.parseFields(text).toLocalTime(); }
  public LocalTime plus(long count, ChronoUnit unit) { return new LocalTime(Duration.getRest(nanos + Duration.of(count, unit.requireBelow(ChronoUnit.DAYS)).nanos, ChronoUnit.DAYS)); }
  public int toSecondOfDay() { return (int) (nanos / 1000_000_000); }
  public int getHour() { return toSecondOfDay() / 3600; }
  public int getMinute() { return toSecondOfDay() / 60 % 60; }
  public int getSecond() { return toSecondOfDay() % 60; }
  public String format(DateTimeFormatter formatter) { return formatter.format(this); }
  public int hashCode() { return Long.hashCode((long) nanos); }
  public String toString() { return String.format("%02d:%02d:%02d.%09d", getHour(), getMinute(), getSecond(), getNano()).replaceFirst("(:00)?\\.0{9}$|(000){1,2}$", ""); }
}

public final class LocalDateTime implements Temporal, Comparable<LocalDateTime> {
  ${writeNanosecondMembers('LocalDateTime', [...TIME_UNITS, 'Days', 'Weeks', 'Months', 'Years'])}
  static LocalDateTime convert(Temporal value) {
    if (value instanceof LocalDate date) return date.atStartOfDay();
    return value instanceof LocalDateTime same ? same : new LocalDateTime(value instanceof Instant instant ? instant.nanos : ((LocalTime) value).nanos);
  }
  static LocalDateTime atDeviceZone(long time) { return convert(Instant.ofEpochMilli(time + (long) Native.getZoneOffset(time))); }
  public static LocalDateTime now() { return atDeviceZone(System.currentTimeMillis()); }
  public static LocalDateTime of(LocalDate date, LocalTime time) { return new LocalDateTime(Duration.ofDays(date.toEpochDay()).nanos + time.nanos); }
  ${writeEach(
    ['int', 'Month'],
    (
      monthType,
    ) => `public static LocalDateTime of(int year, ${monthType} month, int day, int hour, int minute) { return of(year, month, day, hour, minute, 0); }
  public static LocalDateTime of(int year, ${monthType} month, int day, int hour, int minute, int second) { return of(year, month, day, hour, minute, second, 0); }
  public static LocalDateTime of(int year, ${monthType} month, int day, int hour, int minute, int second, int nano) { return of(LocalDate.of(year, month, day), LocalTime.of(hour, minute, second, nano)); }`,
  )}
  public static LocalDateTime parse(CharSequence text) { return parse(text, DateTimeFormatter.ISO_LOCAL_DATE_TIME); }
  public static LocalDateTime parse(CharSequence text, DateTimeFormatter formatter) { DateFields fields = formatter.parseFields(text); return of(fields.toLocalDate(), fields.toLocalTime()); }
  public LocalDateTime plus(long count, ChronoUnit unit) {
    return unit.isCalendarUnit() ? of(toLocalDate().plusMonths(count * unit.length), toLocalTime()) : new LocalDateTime(nanos + (NativeInteger) count * unit.length);
  }
  public LocalDate toLocalDate() { return LocalDate.ofEpochDay(Duration.countWhole(nanos, ChronoUnit.DAYS)); }
  public LocalTime toLocalTime() { return new LocalTime(Duration.getRest(nanos, ChronoUnit.DAYS)); }
  ${writeEach(['int getYear', 'int getMonthValue', 'Month getMonth', 'int getDayOfMonth', 'int getDayOfYear', 'DayOfWeek getDayOfWeek'], (head) => `public ${head}() { return toLocalDate().${head.split(' ')[1]}(); }`)}
  ${writeEach(['getHour', 'getMinute', 'getSecond'], (name) => `public int ${name}() { return toLocalTime().${name}(); }`)}
  public boolean isEqual(LocalDateTime other) { return equals(other); }
  public long until(LocalDateTime end, ChronoUnit unit) { return unit.between(this, end); }
  public String format(DateTimeFormatter formatter) { return formatter.format(this); }
  public int hashCode() { return toLocalDate().hashCode() ^ toLocalTime().hashCode(); }
  public String toString() { return toLocalDate() + "T" + toLocalTime(); }
}
`;

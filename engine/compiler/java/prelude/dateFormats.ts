/** The patterns of `DateTimeFormatter`, in English. A letter that is not listed stops the script. */
export const DATE_FORMATS = String.raw`
package java.time.format;

import java.time.*;
import java.time.temporal.*;

public enum TextStyle {
  FULL, SHORT, NARROW;
  String abbreviate(String name) { return name.charAt(0) + name.toLowerCase().slice(1, this == FULL ? name.length() : this == SHORT ? 3 : 1); }
}

public class DateTimeParseException extends DateTimeException {
  DateTimeParseException() { super(null); withUnknownMessage(); }
}

// The values of a parsed text, by their pattern letters.
final class DateFields {
  final Map<Character, Integer> values = new HashMap<>();
  boolean isStrict;
  int get(char letter, int fallback) { return values.getOrDefault(letter, fallback); }
  private int require(char letter, int minimum, int maximum) {
    if (get(letter, -1) < minimum || get(letter, -1) > maximum) throw new DateTimeParseException();
    return values.get(letter);
  }
  LocalDate toLocalDate() {
    YearMonth month = YearMonth.of(require('y', 0, 9999), require('M', 1, 12));
    LocalDate date = month.atDay(Math.min(require('d', 1, isStrict ? month.lengthOfMonth() : 31), month.lengthOfMonth()));
    if (values.containsKey('E')) require('E', date.getDayOfWeek().getValue(), date.getDayOfWeek().getValue());
    return date;
  }
  LocalTime toLocalTime() {
    int hour = values.containsKey('h') ? require('h', 0, 12) % 12 + 12 * require('a', 0, 1) : require('H', 0, 23);
    return LocalTime.of(hour, values.containsKey('m') ? require('m', 0, 59) : 0, values.containsKey('s') ? require('s', 0, 59) : 0, get('S', 0));
  }
}

public final class DateTimeFormatter {
  private static final Pattern PART = Pattern.compile("'((?:[^']|'')*)'|([a-zA-Z])\\2*|[^a-zA-Z]");
  public static final DateTimeFormatter ISO_LOCAL_DATE = new DateTimeFormatter("yyyy-MM-dd", true), ISO_DATE = ISO_LOCAL_DATE, BASIC_ISO_DATE = new DateTimeFormatter("yyyyMMdd", true);
  public static final DateTimeFormatter ISO_LOCAL_TIME = new DateTimeFormatter("HH:mm:ss", true), ISO_LOCAL_DATE_TIME = new DateTimeFormatter("yyyy-MM-dd'T'HH:mm:ss", true);
  private final String pattern;
  private final boolean isIso;
  private DateTimeFormatter(String pattern, boolean isIso) { this.pattern = pattern; this.isIso = isIso; }
  public static DateTimeFormatter ofPattern(String pattern) {
    if (pattern.replaceAll("'[^']*'", "").matches(".*([\\[\\]{}#']|M{5}|E{5}|d{3}|a{2}).*")) Native.throwFault("unsupported", "the date pattern " + pattern);
    return new DateTimeFormatter(pattern, false);
  }
  public static DateTimeFormatter ofPattern(String pattern, Locale locale) { return ofPattern(pattern); }
  public DateTimeFormatter withLocale(Locale locale) { return this; }
  private static String getLiteral(MatchResult part) { return part.group(1) == null ? part.group() : part.group(1).isEmpty() ? "'" : part.group(1).replace("''", "'"); }
  private static TextStyle getStyle(int count) { return count > 3 ? TextStyle.FULL : TextStyle.SHORT; }

  public String format(Temporal value) {
    String text = PART.matcher(pattern).replaceAll(part -> Matcher.quoteReplacement(part.group(2) == null ? getLiteral(part) : formatField(value, part.group().charAt(0), part.group().length())));
    int nano = LocalDateTime.convert(value).getNano();
    return isIso && pattern.endsWith("s") && nano > 0 ? text + String.format(".%09d", nano).replaceFirst("0+$", "") : text;
  }
  private static String formatField(Temporal value, char letter, int count) {
    if (value instanceof Instant || ("HhmsSa".indexOf(letter) >= 0 ? value instanceof LocalDate : value instanceof LocalTime)) throw new UnsupportedTemporalTypeException(null).withUnknownMessage();
    LocalDateTime time = LocalDateTime.convert(value);
    if (letter == 'M' && count > 2) return time.getMonth().getDisplayName(getStyle(count), null);
    if (letter == 'E') return time.getDayOfWeek().getDisplayName(getStyle(count), null);
    if (letter == 'a') return time.getHour() < 12 ? "AM" : "PM";
    if (letter == 'S') return String.format("%09d", time.getNano()).substring(0, count);
    int number = switch (letter) {
      case 'y', 'u' -> count == 2 ? time.getYear() % 100 : time.getYear();
      case 'M' -> time.getMonthValue();
      case 'd' -> time.getDayOfMonth();
      case 'D' -> time.getDayOfYear();
      case 'H' -> time.getHour();
      case 'h' -> (time.getHour() + 11) % 12 + 1;
      case 'm' -> time.getMinute();
      case 's' -> time.getSecond();
      default -> throw Helpers.failUnsupported("the letter " + letter + " in a date pattern");
    };
    return String.format("%0" + count + "d", number);
  }

  DateFields parseFields(CharSequence input) {
    String text = input.toString(), parsedPattern = pattern;
    if (isIso && pattern.endsWith("s")) parsedPattern = text.contains(".") ? pattern + "." + "S".repeat(text.length() - 1 - text.indexOf('.')) : text.matches(".*:.*:.*") ? pattern : pattern.replace(":ss", "");
    DateFields fields = new DateFields();
    fields.isStrict = isIso;
    for (Matcher part = PART.matcher(parsedPattern); part.find(); ) {
      String written = part.group(2) == null ? getLiteral(part) : parseField(fields, text, part.group().charAt(0), part.group().length());
      if (!text.startsWith(written)) throw new DateTimeParseException();
      text = text.substring(written.length());
    }
    if (!text.isEmpty()) throw new DateTimeParseException();
    return fields;
  }
  // Returns the start of the text that the field takes.
  private static String parseField(DateFields fields, String text, char letter, int count) {
    if ("yuMdHhmsSEa".indexOf(letter) < 0) Native.throwFault("unsupported", "the letter " + letter + " in a date pattern");
    if (letter == 'a') { fields.values.put(letter, text.startsWith("PM") ? 1 : 0); return text.startsWith("PM") ? "PM" : "AM"; }
    if (letter == 'E' || (letter == 'M' && count > 2)) {
      for (Enum<?> constant : letter == 'E' ? (Enum<?>[]) DayOfWeek.values() : Month.values()) {
        String name = getStyle(count).abbreviate(constant.name());
        if (text.startsWith(name)) { fields.values.put(letter, constant.ordinal() + 1); return name; }
      }
      throw new DateTimeParseException();
    }
    Matcher digits = Pattern.compile("\\d{" + (count == 1 && letter != 'S' ? "1,9" : count) + "}").matcher(text);
    if (!digits.lookingAt()) throw new DateTimeParseException();
    int value = Integer.parseInt(letter == 'S' ? (digits.group() + "00000000").substring(0, 9) : digits.group());
    boolean isYear = letter == 'y' || letter == 'u';
    fields.values.put(isYear ? 'y' : letter, isYear && count == 2 ? 2000 + value : value);
    return digits.group();
  }
}
`;

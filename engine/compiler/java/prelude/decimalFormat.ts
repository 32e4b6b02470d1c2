import { writeEach } from '../../classModel/writeRepeated';

export const DECIMAL_FORMAT = String.raw`
package java.text;

public class ParseException extends Exception {
  private final int errorOffset;
  public ParseException(String message, int errorOffset) { super(message); this.errorOffset = errorOffset; }
  public int getErrorOffset() { return errorOffset; }
}

public class DecimalFormatSymbols {
  char decimalSeparator = '.', groupingSeparator = ',';
  public DecimalFormatSymbols() {}
  public DecimalFormatSymbols(Locale locale) {}
  public static DecimalFormatSymbols getInstance() { return new DecimalFormatSymbols(); }
  public static DecimalFormatSymbols getInstance(Locale locale) { return getInstance(); }
  public char getDecimalSeparator() { return decimalSeparator; }
  public char getGroupingSeparator() { return groupingSeparator; }
  public void setDecimalSeparator(char separator) { decimalSeparator = separator; }
  public void setGroupingSeparator(char separator) { groupingSeparator = separator; }
}

public class NumberFormat implements Cloneable {
  String prefix = "", suffix = "", negativePrefix = "-", negativeSuffix = "";
  int minimumIntegerDigits = 1, maximumIntegerDigits = Integer.MAX_VALUE, minimumFractionDigits, maximumFractionDigits = 3;
  int pointShift, groupingSize = 3, exponentDigits;
  boolean usesGrouping = true, showsPoint;
  DecimalFormatSymbols symbols = new DecimalFormatSymbols();
  private RoundingMode mode = RoundingMode.HALF_EVEN;
  NumberFormat() {}
  ${writeEach(
    Object.entries({
      getInstance: '#,##0.###',
      getNumberInstance: '#,##0.###',
      getIntegerInstance: '#,##0',
      getPercentInstance: '#,##0%',
    }),
    ([
      name,
      pattern,
    ]) => `public static NumberFormat ${name}() { return new DecimalFormat("${pattern}"); }
  public static NumberFormat ${name}(Locale locale) { return ${name}(); }`,
  )}
  public static NumberFormat getCurrencyInstance(Locale locale) { return new DecimalFormat("$#,##0.00"); }
  public void setRoundingMode(RoundingMode mode) { this.mode = mode; }
  public void setGroupingUsed(boolean usesGrouping) { this.usesGrouping = usesGrouping; }
  public RoundingMode getRoundingMode() { return mode; }
  public Object clone() { return Native.cloneObject(this); }
  public boolean isGroupingUsed() { return usesGrouping; }
  ${writeEach(
    ['IntegerDigits', 'FractionDigits'],
    (name) => `public int getMinimum${name}() { return minimum${name}; }
  public int getMaximum${name}() { return maximum${name}; }
  public void setMinimum${name}(int count) { minimum${name} = Math.max(0, count); maximum${name} = Math.max(count, maximum${name}); }
  public void setMaximum${name}(int count) { maximum${name} = Math.max(0, count); minimum${name} = Math.min(maximum${name}, minimum${name}); }`,
  )}
  public String format(long value) { return format(new BigDecimal(value).movePointRight(pointShift), value < 0); }
  public String format(double value) {
    if (Double.isNaN(value)) return "NaN";
    boolean isNegative = value < 0 || 1 / value < 0;
    double scaled = value * Math.pow(10, pointShift);
    if (Double.isInfinite(scaled)) return addAffixes("" + (char) 0x221e, isNegative);
    BigDecimal shortest = BigDecimal.valueOf(scaled).stripTrailingZeros();
    boolean needsRounding = shortest.scale() + getExponent(shortest) > maximumFractionDigits;
    // The exact binary value decides only a tie in the shortest digits.
    boolean isTie = needsRounding && shortest.scale() + getExponent(shortest) == maximumFractionDigits + 1 && shortest.unscaledValue().abs().value % 10 == 5;
    return format(isTie ? new BigDecimal(scaled) : shortest, isNegative);
  }
  public String format(Object value) {
    if (value instanceof Double || value instanceof Float) return format(((Number) value).doubleValue());
    if (!(value instanceof Number)) throw new IllegalArgumentException("Cannot format given Object as a Number");
    BigDecimal number = new BigDecimal(value.toString());
    return format(number.movePointRight(pointShift), number.signum() < 0);
  }
  private String addAffixes(String text, boolean isNegative) { return isNegative ? negativePrefix + text + negativeSuffix : prefix + text + suffix; }
  private int getExponent(BigDecimal value) { return exponentDigits == 0 || value.signum() == 0 ? 0 : value.precision() - value.scale() - minimumIntegerDigits; }
  private String format(BigDecimal value, boolean isNegative) {
    int exponent = getExponent(value.setScale(maximumFractionDigits - getExponent(value), mode));
    BigDecimal rounded = value.movePointLeft(exponent).setScale(maximumFractionDigits, mode).stripTrailingZeros().abs();
    String fraction = rounded.toPlainString().replaceFirst("^\\d+\\.?", "");
    fraction += "0".repeat(Math.max(0, minimumFractionDigits - fraction.length()));
    String whole = rounded.toBigInteger().toString();
    if (whole == "0" && !fraction.isEmpty()) whole = "";
    whole = "0".repeat(Math.max(0, minimumIntegerDigits - whole.length())) + whole.substring(Math.max(0, whole.length() - maximumIntegerDigits));
    if (usesGrouping && groupingSize > 0) whole = whole.replaceAll("(?<=\\d)(?=(\\d{" + groupingSize + "})+$)", Matcher.quoteReplacement("" + symbols.groupingSeparator));
    String power = exponentDigits == 0 ? "" : (exponent < 0 ? "E-" : "E") + String.format("%0" + exponentDigits + "d", Math.abs(exponent));
    return addAffixes(whole + (fraction.isEmpty() && !showsPoint ? "" : symbols.decimalSeparator + fraction) + power, isNegative);
  }
  public Number parse(String text) throws ParseException {
    if (symbols.decimalSeparator != '.' || maximumFractionDigits == 0) Native.throwFault("unsupported", "parsing with this number format");
    boolean isNegative = text.startsWith(negativePrefix) && negativePrefix != prefix;
    Matcher number = Pattern.compile(Pattern.quote(isNegative ? negativePrefix : prefix) + "((?=\\.?\\d)" + (usesGrouping ? "[\\d,]" : "\\d") + "*\\.?\\d*(?:E-?\\d+)?)" + Pattern.quote(isNegative ? negativeSuffix : suffix)).matcher(text);
    if (!number.lookingAt()) throw new ParseException("Unparseable number: \"" + text + '"', 0);
    BigDecimal value = new BigDecimal((isNegative ? "-" : "") + number.group(1).replace(",", "")).movePointLeft(pointShift);
    if (BigDecimal.valueOf(value.longValue()).compareTo(value) == 0) return value.longValue();
    return value.doubleValue();
  }
}

public class DecimalFormat extends NumberFormat {
  private static final String AFFIX = "((?:'[^']*'|[^#0,.;'\\xa4\\u2030])*)";
  private static final Pattern PATTERN = Pattern.compile(AFFIX + "([#,]*[0,]*)(\\.0*#*)?(?:E(0+))?" + AFFIX + "(?:;" + AFFIX + "[#0,.E]+" + AFFIX + ")?");
  public DecimalFormat() {}
  public DecimalFormat(String pattern) { applyPattern(pattern); }
  public DecimalFormat(String pattern, DecimalFormatSymbols symbols) { this(pattern); setDecimalFormatSymbols(symbols); }
  public void setDecimalFormatSymbols(DecimalFormatSymbols changed) { symbols = (DecimalFormatSymbols) Native.cloneObject(changed); }
  public DecimalFormatSymbols getDecimalFormatSymbols() { return (DecimalFormatSymbols) Native.cloneObject(symbols); }
  public void setGroupingSize(int size) { if (size < 0 || size > Byte.MAX_VALUE) throw new IllegalArgumentException("newValue is out of valid range. value: " + size); groupingSize = size; }
  public void setDecimalSeparatorAlwaysShown(boolean isShown) { showsPoint = isShown; }
  public void setPositivePrefix(String text) { prefix = text; }
  public void setPositiveSuffix(String text) { suffix = text; }
  public void setNegativePrefix(String text) { negativePrefix = text; }
  public void setNegativeSuffix(String text) { negativeSuffix = text; }
  private static String unquote(String affix) { return affix.replaceAll("'('?)", "$1"); }
  public void applyPattern(String pattern) {
    Matcher parts = PATTERN.matcher(pattern);
    boolean isSupported = parts.matches() && !(parts.group(2) + Objects.toString(parts.group(3), "")).isEmpty() && !parts.group(2).endsWith(",");
    if (!isSupported || (parts.group(4) != null && !(parts.group(2).matches("0+") || (parts.group(2) == "#" && Objects.toString(parts.group(3), "").matches("\\.#+"))))) Native.throwFault("unsupported", "the DecimalFormat pattern " + pattern);
    String whole = parts.group(2), fraction = parts.group(3) == null ? "" : parts.group(3).substring(1);
    prefix = unquote(parts.group(1));
    suffix = unquote(parts.group(5));
    negativePrefix = parts.group(6) == null ? "-" + prefix : unquote(parts.group(6));
    negativeSuffix = parts.group(7) == null ? suffix : unquote(parts.group(7));
    if (negativePrefix == prefix && negativeSuffix == suffix) negativePrefix = "-" + prefix;
    usesGrouping = whole.contains(",");
    groupingSize = usesGrouping ? whole.length() - 1 - whole.lastIndexOf(',') : 0;
    showsPoint = parts.group(3) != null && (fraction.isEmpty() || whole.isEmpty());
    exponentDigits = parts.group(4) == null ? 0 : parts.group(4).length();
    maximumFractionDigits = fraction.length();
    minimumFractionDigits = fraction.replace("#", "").length();
    minimumIntegerDigits = whole.replaceAll("[#,]", "").length();
    // Without any zero, the digit before the point, or else the one after it, is mandatory.
    boolean lacksZero = parts.group(3) != null && !(whole + fraction).contains("0");
    if (lacksZero && whole.isEmpty()) minimumFractionDigits = Math.min(1, maximumFractionDigits);
    if (lacksZero && !whole.isEmpty()) minimumIntegerDigits = 1;
    maximumIntegerDigits = exponentDigits > 0 ? whole.length() : Integer.MAX_VALUE;
    pointShift = (parts.group(1) + parts.group(5)).replaceAll("'[^']*'", "").contains("%") ? 2 : 0;
  }
}

public class MessageFormat {
  private static final Pattern PART = Pattern.compile("''|'((?:[^']|'')*)'?|\\{(\\d+)(?:,\\s*number\\s*(?:,([^}]*))?)?}|(\\{)");
  private final String pattern;
  public MessageFormat(String pattern) { this.pattern = pattern; }
  public String format(Object values) { return format(pattern, (Object[]) values); }
  public static String format(String pattern, Object... values) { return PART.matcher(pattern).replaceAll(part -> Matcher.quoteReplacement(formatPart(part, values))); }
  private static String formatPart(MatchResult part, Object[] values) {
    if (part.group(4) != null) Native.throwFault("unsupported", "a MessageFormat element that is no text or number");
    if (part.group(2) == null) return part.group(1) == null ? "'" : part.group(1).replace("''", "'");
    int index = Integer.parseInt(part.group(2));
    if (index >= values.length) return "{" + index + "}";
    if (values[index] instanceof Date) Native.throwFault("unsupported", "a date in a MessageFormat");
    if (!(values[index] instanceof Number)) return "" + values[index];
    NumberFormat format = switch (Objects.toString(part.group(3), "").trim()) {
      case "" -> NumberFormat.getInstance();
      case "integer" -> NumberFormat.getIntegerInstance();
      case "percent" -> NumberFormat.getPercentInstance();
      default -> new DecimalFormat(part.group(3));
    };
    return format.format(values[index]);
  }
}
`;

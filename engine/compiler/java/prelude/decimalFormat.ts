import { writeEach } from '../../classModel/writeRepeated';

export const DECIMAL_FORMAT = String.raw`
package java.text;

public class NumberFormat {
  String prefix = "", suffix = "";
  int minimumIntegerDigits = 1, minimumFractionDigits, maximumFractionDigits = 3, pointShift;
  boolean usesGrouping = true;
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
  public void setMinimumFractionDigits(int count) { minimumFractionDigits = count; maximumFractionDigits = Math.max(count, maximumFractionDigits); }
  public void setMaximumFractionDigits(int count) { maximumFractionDigits = count; minimumFractionDigits = Math.min(count, minimumFractionDigits); }
  public String format(long value) { return format(new BigDecimal(value).movePointRight(pointShift), value < 0); }
  public String format(double value) {
    if (!Double.isFinite(value)) Native.throwFault("unsupported", "DecimalFormat of " + value);
    double scaled = value * Math.pow(10, pointShift);
    BigDecimal shortest = BigDecimal.valueOf(scaled).stripTrailingZeros();
    return format(shortest.scale() <= maximumFractionDigits ? shortest : new BigDecimal(scaled), value < 0 || 1 / value < 0);
  }
  public String format(Object value) {
    if (value instanceof Double || value instanceof Float) return format(((Number) value).doubleValue());
    if (!(value instanceof Number)) throw new IllegalArgumentException("Cannot format given Object as a Number");
    BigDecimal number = new BigDecimal(value.toString());
    return format(number.movePointRight(pointShift), number.signum() < 0);
  }
  private String format(BigDecimal value, boolean isNegative) {
    BigDecimal rounded = value.setScale(maximumFractionDigits, mode).stripTrailingZeros().abs();
    String fraction = rounded.toPlainString().replaceFirst("^\\d+\\.?", "");
    fraction += "0".repeat(Math.max(0, minimumFractionDigits - fraction.length()));
    String whole = rounded.toBigInteger().toString();
    if (whole == "0" && !fraction.isEmpty()) whole = "";
    whole = "0".repeat(Math.max(0, minimumIntegerDigits - whole.length())) + whole;
    if (usesGrouping) whole = whole.replaceAll("(?<=\\d)(?=(\\d{3})+$)", ",");
    return (isNegative ? "-" : "") + prefix + whole + (fraction.isEmpty() ? "" : "." + fraction) + suffix;
  }
}

public class DecimalFormat extends NumberFormat {
  public DecimalFormat() {}
  public DecimalFormat(String pattern) { applyPattern(pattern); }
  public void applyPattern(String pattern) {
    Matcher parts = Pattern.compile("([^#0,.;'E]*)((?:[#0,]*,[#0]{3})|[#0]*)(?:\\.([#0]+))?([^#0,.;'E]*)").matcher(pattern);
    if (!parts.matches()) Native.throwFault("unsupported", "the DecimalFormat pattern " + pattern);
    String whole = parts.group(2), fraction = Objects.toString(parts.group(3), "");
    prefix = parts.group(1);
    suffix = parts.group(4);
    usesGrouping = whole.contains(",");
    maximumFractionDigits = fraction.length();
    minimumFractionDigits = fraction.replace("#", "").length();
    minimumIntegerDigits = whole.replaceAll("[#,]", "").length();
    // Without any zero, the digit before the point, or else the one after it, is mandatory.
    if (!pattern.contains("0") && !fraction.isEmpty() && whole.isEmpty()) minimumFractionDigits = 1;
    if (!pattern.contains("0") && !fraction.isEmpty() && !whole.isEmpty()) minimumIntegerDigits = 1;
    pointShift = pattern.contains("%") ? 2 : 0;
  }
}
`;

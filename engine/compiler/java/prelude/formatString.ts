/** The format strings of `printf` and `String.format`. */
export const FORMAT_STRING = String.raw`
package java.lang;

final class FormatString {
  private static final Pattern SPECIFIER = Pattern.compile("%(?:(\\d+)\\$)?([-#+ 0,(<]*)(\\d+)?(?:\\.(\\d+))?(.?)");
  private final String flags, conversion;
  private final int width, precision;

  private FormatString(Matcher specifier) {
    flags = specifier.group(2);
    width = specifier.group(3) == null ? 0 : Integer.parseInt(specifier.group(3));
    precision = specifier.group(4) == null ? -1 : Integer.parseInt(specifier.group(4));
    conversion = specifier.group(5);
    if (conversion.isEmpty() || !"bBhHsScCdoxXeEfgG%n".contains(conversion)) {
      if (conversion.matches("[tTaA]")) Native.throwFault("unsupported", "the format " + specifier.group());
      throw conversion.matches("[a-zA-Z]") ? new UnknownFormatConversionException("Conversion = '" + conversion + "'") : new UnknownFormatConversionException().withUnknownMessage();
    }
    String kind = conversion.toLowerCase();
    if (precision >= 0 && "cdox".contains(kind)) throw new IllegalFormatPrecisionException("" + precision);
    if (width == 0 && (flags.contains("-") || (flags.contains("0") && !"bhsc".contains(kind)))) throw new MissingFormatWidthException().withUnknownMessage();
    if ((flags.contains("-") && flags.contains("0") && !"bhsc".contains(kind)) || (flags.contains("+") && flags.contains(" "))) throw new IllegalFormatFlagsException().withUnknownMessage();
    rejectFlags("bhsc".contains(kind) ? "#+ 0,(" : kind == "d" || kind == "g" ? "#" : kind == "f" ? "" : ",");
    if (flags.contains("#") && precision == 0) Native.throwFault("unsupported", "the format " + specifier.group());
  }

  private void rejectFlags(String rejected) {
    for (char flag : rejected.toCharArray()) if (flags.indexOf(flag) >= 0) throw new FormatFlagsConversionMismatchException("Conversion = " + conversion.toLowerCase() + ", Flags = " + flag);
  }

  static String format(String format, Object[] values) {
    StringBuilder output = new StringBuilder();
    formatInto(text -> output.append(text), format, values);
    return output.toString();
  }

  // What precedes a failing specifier is already written, as it is on the JVM.
  static void formatInto(Consumer<String> output, String format, Object[] values) {
    Matcher match = SPECIFIER.matcher(format);
    int end = 0, nextIndex = 0, index = 0;
    for (; match.find(); end = match.end()) {
      FormatString specifier = new FormatString(match);
      output.accept(format.substring(end, match.start()));
      if (specifier.conversion == "n" || specifier.conversion == "%") {
        output.accept(specifier.conversion == "n" ? "\n" : specifier.pad("%"));
        continue;
      }
      if (!specifier.flags.contains("<")) index = match.group(1) == null ? nextIndex++ : Integer.parseInt(match.group(1)) - 1;
      if (values != null && index >= values.length) throw new MissingFormatArgumentException("Format specifier '" + match.group() + "'");
      String text = specifier.pad(specifier.convert(values == null ? null : values[index]));
      output.accept(Character.isUpperCase(specifier.conversion.charAt(0)) ? text.toUpperCase() : text);
    }
    output.accept(format.substring(end));
  }

  private String pad(String text) {
    String padding = " ".repeat(Math.max(0, width - text.length()));
    return flags.contains("-") ? text + padding : padding + text;
  }

  private String convert(Object value) {
    String kind = conversion.toLowerCase();
    if (kind == "b") value = value instanceof Boolean ? value : value != null;
    if (kind == "h" && value != null) value = Integer.toHexString(value.hashCode());
    if (kind == "s" || kind == "b" || kind == "h" || value == null) {
      String text = String.valueOf(value);
      return precision >= 0 ? text.slice(0, precision) : text;
    }
    boolean isInteger = value instanceof Integer || value instanceof Long || value instanceof Short || value instanceof Byte || value instanceof BigInteger;
    if (kind == "c" && value instanceof Character) return value.toString();
    if (kind == "c" && isInteger && !(value instanceof Long || value instanceof BigInteger)) {
      if (!Character.isValidCodePoint(((Number) value).intValue())) throw new IllegalFormatCodePointException().withUnknownMessage();
      return Character.toString(((Number) value).intValue());
    }
    if (kind == "d" && isInteger) return addSign(value.toString(), Native.formatJavaDecimal(value.toString(), "f", 0, flags.contains(",")));
    if ((kind == "x" || kind == "o") && isInteger) return formatBits((Number) value, kind == "x" ? 16 : 8);
    if ("efg".contains(kind) && (value instanceof Double || value instanceof Float || value instanceof BigDecimal)) {
      String text = value instanceof Float single ? "" + single.doubleValue() : value.toString();
      if (text == "NaN" || text.endsWith("Infinity")) return text == "NaN" ? text : text == "Infinity" ? getPlusSign() + text : flags.contains("(") ? "(Infinity)" : text;
      return addSign(text, Native.formatJavaDecimal(text, kind, precision < 0 ? 6 : precision, flags.contains(",")));
    }
    throw new IllegalFormatConversionException(kind + " != " + value.getClass().getName());
  }

  private String formatBits(Number value, int radix) {
    if (value instanceof BigInteger big) return addSign(big.toString(), (!flags.contains("#") ? "" : radix == 16 ? "0x" : "0") + big.abs().toString(radix));
    rejectFlags("( +");
    long mask = value instanceof Long ? -1 : value instanceof Integer ? 0xffffffffL : value instanceof Short ? 0xffff : 0xff;
    String digits = radix == 16 ? Long.toHexString(value.longValue() & mask) : Long.toOctalString(value.longValue() & mask);
    return padWithZeros(!flags.contains("#") ? "" : radix == 16 ? "0x" : "0", digits);
  }

  private String addSign(String text, String magnitude) {
    if (text.startsWith("-")) return flags.contains("(") ? padWithZeros("(", magnitude + ")") : padWithZeros("-", magnitude);
    return padWithZeros(getPlusSign(), magnitude);
  }

  private String getPlusSign() { return flags.contains("+") ? "+" : flags.contains(" ") ? " " : ""; }

  private String padWithZeros(String prefix, String digits) {
    return prefix + "0".repeat(flags.contains("0") ? Math.max(0, width - prefix.length() - digits.length()) : 0) + digits;
  }
}
`;

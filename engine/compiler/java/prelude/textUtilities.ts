import { writeEach } from '../../classModel/writeRepeated';

export const TEXT_UTILITIES = String.raw`
package java.util;

public final class Scanner implements Iterator<String>, Closeable {
  private static final Pattern LINE_END = Pattern.compile("\\r\\n|[\\r\\n]"), WHITESPACE = Pattern.compile("\\p{javaWhitespace}+");
  private final Reader source;
  private String text;
  private int index, tokenEnd;
  private Pattern delimiter = WHITESPACE;
  private boolean isClosed;
  public Scanner(Reader source) { this.source = source; }
  public Scanner(InputStream source) { this(new InputStreamReader(source)); }
  public Scanner(InputStream source, String charsetName) { this(source, Charset.forName(charsetName)); }
  public Scanner(InputStream source, Charset charset) { this(new InputStreamReader(source, charset)); }
  public Scanner(String text) { this(new StringReader(text)); }
  public Scanner useDelimiter(String pattern) { delimiter = Pattern.compile(pattern); return this; }
  public Scanner useDelimiter(Pattern pattern) { delimiter = pattern; return this; }
  public Pattern delimiter() { return delimiter; }
  public Scanner reset() { delimiter = WHITESPACE; return this; }
  public Stream<String> tokens() { return Stream.generate(() -> hasNext() ? next() : null).takeWhile(Objects::nonNull); }
  public String next(String pattern) { return takeValue(hasNext(pattern) ? peekToken() : null); }
  public boolean hasNextInt(int radix) { return peekInteger(radix) != null; }
  public int nextInt(int radix) { return takeValue(peekInteger(radix)); }
  private Integer peekInteger(int radix) {
    if (radix < Character.MIN_RADIX || radix > Character.MAX_RADIX) throw new IllegalArgumentException("radix:" + radix);
    return peekValue("[-+]?\\w+", token -> Integer.valueOf(token, radix));
  }
  public void remove() { throw new UnsupportedOperationException(); }
  public String findInLine(String pattern) {
    NativeMatch lineEnd = LINE_END.compiled.match(getText(), index, "find");
    NativeMatch match = Pattern.compile(pattern).compiled.match(lineEnd == null ? text : text.substring(0, lineEnd.start), index, "find");
    if (match != null) index = match.end;
    return match == null ? null : match.getGroup(0);
  }
  public Scanner useLocale(Locale locale) { return this; }
  public void close() { isClosed = true; }
  public String toString() { throw Helpers.failUnsupported("the text of a Scanner"); }

  private String getText() {
    if (isClosed) throw new IllegalStateException("Scanner closed");
    return text == null ? text = source.readRemainder() : text;
  }
  private int skipDelimiter() {
    NativeMatch match = delimiter.compiled.match(getText(), index, "prefix");
    return match == null ? index : match.end;
  }
  private String peekToken() {
    int start = skipDelimiter();
    if (start == text.length()) return null;
    NativeMatch match = delimiter.compiled.match(text, start, "find");
    if (match != null && match.end == start) match = delimiter.compiled.match(text, start + 1, "find");
    tokenEnd = match == null ? text.length() : match.start;
    return text.substring(start, tokenEnd);
  }
  public boolean hasNext() { return peekToken() != null; }
  public boolean hasNext(String pattern) { return hasNext() && peekToken().matches(pattern); }
  public String next() {
    String token = peekToken();
    if (token == null) throw new NoSuchElementException();
    index = tokenEnd;
    return token;
  }
  public Scanner skip(String pattern) {
    NativeMatch match = Pattern.compile(pattern).compiled.match(getText(), index, "prefix");
    if (match == null) throw new NoSuchElementException();
    index = match.end;
    return this;
  }
  public boolean hasNextLine() { return index < getText().length(); }
  public String nextLine() {
    if (!hasNextLine()) throw new NoSuchElementException("No line found");
    NativeMatch match = LINE_END.compiled.match(text, index, "find");
    String line = text.substring(index, match == null ? text.length() : match.start);
    index = match == null ? text.length() : match.end;
    return line;
  }

  private <T> T peekValue(String pattern, Function<String, T> parse) {
    try {
      return hasNext(pattern) ? parse.apply(peekToken().replace(",", "")) : null;
    } catch (NumberFormatException outOfRange) {
      return null;
    }
  }
  private <T> T takeValue(T value) {
    if (value == null && hasNext()) {
      index = skipDelimiter();
      throw peekToken().matches(INTEGER) ? new InputMismatchException().withUnknownMessage() : new InputMismatchException();
    }
    next();
    return value;
  }
  private static final String INTEGER = "[-+]?(\\d+|[1-9]\\d{0,2}(,\\d{3})+)", BOOLEAN = "(?i)true|false";
  private static final String DECIMAL = "(" + INTEGER + "\\.?\\d*|[-+]?\\.\\d+)([eE][-+]?\\d+)?|[-+]?(NaN|Infinity)";
  ${writeEach(
    [
      ['Byte', 'byte', 'INTEGER', 'Byte::valueOf'],
      ['Short', 'short', 'INTEGER', 'Short::valueOf'],
      ['Int', 'int', 'INTEGER', 'Integer::valueOf'],
      ['Long', 'long', 'INTEGER', 'Long::valueOf'],
      ['Float', 'float', 'DECIMAL', 'Float::valueOf'],
      ['Double', 'double', 'DECIMAL', 'Double::valueOf'],
      ['Boolean', 'boolean', 'BOOLEAN', 'Boolean::valueOf'],
      ['BigInteger', 'BigInteger', 'INTEGER', 'BigInteger::new'],
      ['BigDecimal', 'BigDecimal', 'DECIMAL', 'BigDecimal::new'],
    ],
    ([
      name,
      type,
      pattern,
      parse,
    ]) => `public boolean hasNext${name}() { return peekValue(${pattern}, ${parse}) != null; }
  public ${type} next${name}() { return takeValue(peekValue(${pattern}, ${parse})); }`,
  )}
}

public class StringTokenizer implements Enumeration<Object> {
  private final String text;
  private final boolean returnsDelimiters;
  private String delimiters;
  private int index;
  public StringTokenizer(String text) { this(text, " \t\n\r\f"); }
  public StringTokenizer(String text, String delimiters) { this(text, delimiters, false); }
  public StringTokenizer(String text, String delimiters, boolean returnsDelimiters) { this.text = text.toString(); this.delimiters = delimiters; this.returnsDelimiters = returnsDelimiters; }
  private int skipWhile(int start, boolean isDelimiter) { while (start < text.length() && delimiters.indexOf(text.charAt(start)) >= 0 == isDelimiter) start++; return start; }
  private int findStart(int from) { return returnsDelimiters ? from : skipWhile(from, true); }
  private int findEnd(int start) { return Math.max(start + 1, skipWhile(start, false)); }
  public boolean hasMoreTokens() { return findStart(index) < text.length(); }
  public String nextToken() {
    if (!hasMoreTokens()) throw new NoSuchElementException();
    int start = findStart(index);
    return text.substring(start, index = findEnd(start));
  }
  public String nextToken(String changedDelimiters) { delimiters = changedDelimiters; return nextToken(); }
  public boolean hasMoreElements() { return hasMoreTokens(); }
  public Object nextElement() { return nextToken(); }
  public int countTokens() { int count = 0; for (int start = findStart(index); start < text.length(); start = findStart(findEnd(start))) count++; return count; }
}

public final class Formatter implements Closeable {
  private final Appendable output;
  public Formatter() { this(new StringBuilder()); }
  public Formatter(Appendable output) { this.output = output; }
  public Formatter format(String format, Object... values) { FormatString.formatInto(output::append, format, values); return this; }
  public Formatter(Locale locale) { this(); }
  public Formatter(Appendable output, Locale locale) { this(output); }
  public Formatter format(Locale locale, String format, Object... values) { return format(format, values); }
  public Appendable out() { return output; }
  public void flush() {}
  public void close() {}
  public String toString() { return output.toString(); }
}

public final class StringJoiner {
  private final String delimiter, prefix, suffix;
  private String joined, emptyValue;
  public StringJoiner(CharSequence delimiter) { this(delimiter, "", ""); }
  public StringJoiner(CharSequence delimiter, CharSequence prefix, CharSequence suffix) {
    this.delimiter = delimiter.toString();
    this.prefix = prefix.toString();
    this.suffix = suffix.toString();
    emptyValue = this.prefix + this.suffix;
  }
  public StringJoiner setEmptyValue(CharSequence text) { emptyValue = text.toString(); return this; }
  public StringJoiner add(CharSequence item) { joined = (joined == null ? "" : joined + delimiter) + item; return this; }
  public StringJoiner merge(StringJoiner other) { return other.joined == null ? this : add(other.joined); }
  public int length() { return toString().length(); }
  public String toString() { return joined == null ? emptyValue : prefix + joined + suffix; }
}

// Only locales that format as the root locale does exist.
public final class Locale {
  public static final Locale ROOT = new Locale(), US = ROOT, ENGLISH = ROOT;
  private Locale() {}
  public static Locale getDefault() { return ROOT; }
  public static void setDefault(Locale locale) {}
}
`;

import { writeEach } from '../../classModel/writeRepeated';

export const TEXT_UTILITIES = String.raw`
package java.util;

public final class Scanner implements Iterator<String>, Closeable {
  private static final Pattern LINE_END = Pattern.compile("\\r\\n|[\\r\\n]");
  private final Reader source;
  private String text;
  private int index, tokenEnd;
  private Pattern delimiter = Pattern.compile("\\s+");
  private boolean isClosed;
  public Scanner(Reader source) { this.source = source; }
  public Scanner(InputStream source) { this(new InputStreamReader(source)); }
  public Scanner(String text) { this(new StringReader(text)); }
  public Scanner useDelimiter(String pattern) { delimiter = Pattern.compile(pattern); return this; }
  public Scanner useLocale(Locale locale) { return this; }
  public void close() { isClosed = true; }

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
  private final ArrayDeque<String> tokens = new ArrayDeque<>();
  public StringTokenizer(String text) { this(text, " \t\n\r\f"); }
  public StringTokenizer(String text, String delimiters) { this(text, delimiters, false); }
  public StringTokenizer(String text, String delimiters, boolean returnsDelimiters) {
    for (int start = 0, end = 0; end <= text.length(); end++) {
      if (end < text.length() && delimiters.indexOf(text.charAt(end)) < 0) continue;
      if (end > start) tokens.add(text.substring(start, end));
      if (returnsDelimiters && end < text.length()) tokens.add(text.substring(end, end + 1));
      start = end + 1;
    }
  }
  public boolean hasMoreTokens() { return !tokens.isEmpty(); }
  public String nextToken() { return tokens.remove(); }
  public boolean hasMoreElements() { return hasMoreTokens(); }
  public Object nextElement() { return nextToken(); }
  public int countTokens() { return tokens.size(); }
}

public final class Formatter implements Closeable {
  private final Appendable output;
  public Formatter() { this(new StringBuilder()); }
  public Formatter(Appendable output) { this.output = output; }
  public Formatter format(String format, Object... values) { FormatString.formatInto(output::append, format, values); return this; }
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

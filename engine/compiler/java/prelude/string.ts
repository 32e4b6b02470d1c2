import { writeEach } from '../../classModel/writeRepeated';

export const STRING = String.raw`
package java.lang;

public interface CharSequence {
  int length();
  char charAt(int index);
  CharSequence subSequence(int start, int end);
  default boolean isEmpty() { return length() == 0; }
  default IntStream chars() { return IntStream.range(0, length()).map(index -> charAt(index)); }
  default IntStream codePoints() { return toString().codePoints(); }
  static int compare(CharSequence first, CharSequence second) { return first.toString().compareTo(second.toString()); }
}

public final class String implements CharSequence, Comparable<String>, Serializable {
  public static final Comparator<String> CASE_INSENSITIVE_ORDER = (a, b) -> a.compareToIgnoreCase(b);
  static String construct() { return ""; }
  static String construct(CharSequence text) { return text.toString(); }
  static String construct(char[] characters) { return valueOf(characters); }
  static String construct(char[] characters, int start, int count) { return valueOf(characters, start, count); }
  static String construct(byte[] bytes) { return construct(bytes, StandardCharsets.UTF_8); }
  static String construct(byte[] bytes, Charset charset) { return charset.decodeBytes(bytes); }
  static String construct(byte[] bytes, String charsetName) throws UnsupportedEncodingException { return construct(bytes, Charset.forName(charsetName)); }
  static String construct(byte[] bytes, int start, int count) { return construct(bytes, start, count, StandardCharsets.UTF_8); }
  static String construct(byte[] bytes, int start, int count, Charset charset) { checkSlice(start, count, bytes.length); return construct(Arrays.copyOfRange(bytes, start, start + count), charset); }
  private static void checkSlice(int start, int count, int length) {
    if (start < 0 || count < 0 || count > length - start) throw new StringIndexOutOfBoundsException("offset " + start + ", count " + count + ", length " + length);
  }
  static String construct(int[] codePoints, int start, int count) { checkSlice(start, count, codePoints.length); return Arrays.stream(codePoints, start, start + count).mapToObj(Character::toString).collect(Collectors.joining()); }
  ${writeEach(['int', 'long', 'float', 'double', 'char', 'boolean', 'Object'], (type) => `public static String valueOf(${type} value) { return "" + value; }`)}
  public static String valueOf(char[] characters) { return valueOf(characters, 0, characters.length); }
  public static String valueOf(char[] characters, int start, int count) {
    checkSlice(start, count, characters.length);
    return Native.joinCharacters(characters, start, count);
  }
  public static String copyValueOf(char[] characters) { return valueOf(characters); }
  public static String copyValueOf(char[] characters, int start, int count) { return valueOf(characters, start, count); }
  public static String format(String format, Object... values) { return FormatString.format(format, values); }
  public static String format(Locale locale, String format, Object... values) { return format(format, values); }
  public String formatted(Object... values) { return format(this, values); }
  public static String join(CharSequence delimiter, CharSequence... items) { return join(delimiter, Arrays.asList(items)); }
  public static String join(CharSequence delimiter, Iterable<? extends CharSequence> items) {
    StringJoiner joiner = new StringJoiner(delimiter);
    for (CharSequence item : items) joiner.add(item);
    return joiner.toString();
  }

  native String slice(int start, int end);
  native char charCodeAt(int index);
  @Library("indexOf") native int find(String text, int start);
  @Library("lastIndexOf") native int findLast(String text, int start);
  @Library("repeat") native String repeatUnchecked(int count);
  @Library("codePointAt") native int readCodePoint(int index);
  public native String toUpperCase();
  public native String toLowerCase();
  public String toUpperCase(Locale locale) { return toUpperCase(); }
  public String toLowerCase(Locale locale) { return toLowerCase(); }
  public int length() { return Native.getLength(this); }
  public boolean isEmpty() { return length() == 0; }
  public boolean isBlank() { return strip().isEmpty(); }
  public char charAt(int index) {
    if (index < 0 || index >= length()) throw new StringIndexOutOfBoundsException("String index out of range: " + index);
    return charCodeAt(index);
  }
  public int codePointAt(int index) {
    if (index < 0 || index >= length()) throw new StringIndexOutOfBoundsException("index " + index + ", length " + length());
    return readCodePoint(index);
  }
  public int codePointBefore(int index) {
    if (index < 1 || index > length()) throw new StringIndexOutOfBoundsException(index);
    return index > 1 && readCodePoint(index - 2) > 0xffff ? readCodePoint(index - 2) : charCodeAt(index - 1);
  }
  public int offsetByCodePoints(int index, int count) {
    for (; count > 0 && index >= 0 && index < length(); count--) index += Character.charCount(codePointAt(index));
    for (; count < 0 && index > 0 && index <= length(); count++) index -= Character.charCount(codePointBefore(index));
    if (count != 0 || index < 0 || index > length()) throw new IndexOutOfBoundsException();
    return index;
  }
  public int codePointCount(int start, int end) { if (start < 0 || start > end || end > length()) throw new IndexOutOfBoundsException(); return (int) slice(start, end).codePoints().count(); }
  public IntStream codePoints() { return IntStream.iterate(0, index -> index < length(), index -> index + (codePointAt(index) > 0xffff ? 2 : 1)).map(this::codePointAt); }
  public String substring(int start) { return substring(start, length()); }
  public String substring(int start, int end) {
    if (start < 0 || start > end || end > length()) throw new StringIndexOutOfBoundsException("begin " + start + ", end " + end + ", length " + length());
    return slice(start, end);
  }
  public CharSequence subSequence(int start, int end) { return substring(start, end); }
  public int indexOf(String text) { return indexOf(text, 0); }
  public int indexOf(String text, int start) { return find(text.toString(), start); }
  public int indexOf(int character) { return indexOf(character, 0); }
  public int indexOf(int character, int start) { return Character.isValidCodePoint(character) ? find(Character.toString(character), start) : -1; }
  public int lastIndexOf(String text) { return lastIndexOf(text, length()); }
  public int lastIndexOf(String text, int start) { return start < 0 ? -1 : findLast(text.toString(), start); }
  public int lastIndexOf(int character) { return lastIndexOf(character, length()); }
  public int lastIndexOf(int character, int start) { return Character.isValidCodePoint(character) ? lastIndexOf(Character.toString(character), start) : -1; }
  public boolean contains(CharSequence text) { return indexOf(text.toString()) >= 0; }
  public boolean startsWith(String prefix) { return startsWith(prefix, 0); }
  public boolean startsWith(String prefix, int start) { return regionMatches(start, prefix, 0, prefix.length()); }
  public boolean endsWith(String suffix) { return startsWith(suffix, length() - suffix.length()); }
  public boolean regionMatches(int start, String other, int otherStart, int count) { return regionMatches(false, start, other, otherStart, count); }
  public boolean regionMatches(boolean ignoresCase, int start, String other, int otherStart, int count) {
    if (start < 0 || otherStart < 0 || start + count > length() || otherStart + count > other.length()) return false;
    if (count <= 0) return true;
    String first = slice(start, start + count), second = other.slice(otherStart, otherStart + count);
    return ignoresCase ? first.equalsIgnoreCase(second) : first == second;
  }
  public boolean equals(Object other) { return this == other; }
  public boolean contentEquals(CharSequence other) { return this == other.toString(); }
  public boolean equalsIgnoreCase(String other) { return other != null && compareToIgnoreCase(other) == 0; }
  public int compareTo(String other) { return Native.compareOrdinal(this, other); }
  public int compareToIgnoreCase(String other) {
    for (int index = 0; index < length() && index < other.length(); index++) {
      int difference = Character.toLowerCase(Character.toUpperCase(charCodeAt(index))) - Character.toLowerCase(Character.toUpperCase(other.charCodeAt(index)));
      if (difference != 0) return difference;
    }
    return length() - other.length();
  }
  public int hashCode() { return Native.getStringHash(this); }
  public String toString() { return this; }
  public String intern() { return this; }
  public String concat(String other) { return this + other.toString(); }
  public String repeat(int count) {
    if (count < 0) throw new IllegalArgumentException("count is negative: " + count);
    return repeatUnchecked(count);
  }
  private String trimWhile(IntPredicate test, boolean trimsStart, boolean trimsEnd) {
    int start = 0, end = length();
    while (trimsStart && start < end && test.test(charCodeAt(start))) start++;
    while (trimsEnd && start < end && test.test(charCodeAt(end - 1))) end--;
    return slice(start, end);
  }
  public String trim() { return trimWhile(c -> c <= ' ', true, true); }
  public String strip() { return trimWhile(Character::isWhitespace, true, true); }
  public String stripLeading() { return trimWhile(Character::isWhitespace, true, false); }
  public String stripTrailing() { return trimWhile(Character::isWhitespace, false, true); }
  public String replace(char oldCharacter, char newCharacter) { return replace("" + oldCharacter, "" + newCharacter); }
  public String replace(CharSequence target, CharSequence replacement) {
    String replaced = Native.replaceAllText(this, target.toString(), replacement.toString());
    return !target.isEmpty() ? replaced : isEmpty() ? replacement.toString() : replacement + replaced + replacement;
  }
  public boolean matches(String regex) { return Pattern.matches(regex, this); }
  public String replaceAll(String regex, String replacement) { return Pattern.compile(regex).matcher(this).replaceAll(replacement); }
  public String replaceFirst(String regex, String replacement) { return Pattern.compile(regex).matcher(this).replaceFirst(replacement); }
  public String[] split(String regex) { return split(regex, 0); }
  public String[] split(String regex, int limit) { return Pattern.compile(regex).split(this, limit); }
  public Stream<String> lines() { return new BufferedReader(new StringReader(this)).lines(); }
  public String indent(int count) { return lines().map(line -> (count >= 0 ? " ".repeat(count) + line : line.replaceFirst("^\\s{0," + -count + "}", "")) + "\n").collect(Collectors.joining()); }
  public String stripIndent() {
    String[] lines = split("\\r\\n|[\\r\\n]", -1);
    int indentation = Integer.MAX_VALUE;
    for (int index = 0; index < lines.length; index++) if (!lines[index].isBlank() || index == lines.length - 1) indentation = Math.min(indentation, lines[index].length() - lines[index].stripLeading().length());
    for (int index = 0; index < lines.length; index++) lines[index] = lines[index].slice(indentation, lines[index].length()).stripTrailing();
    return join("\n", lines);
  }
  public String translateEscapes() {
    return Pattern.compile("\\\\([0-3]?[0-7]{1,2}|\\r\\n|[\\s\\S]?)").matcher(this).replaceAll(match -> {
      String escape = match.group(1);
      if (escape.matches("[0-7]+")) return Matcher.quoteReplacement(Character.toString(Integer.parseInt(escape, 8)));
      if (escape.matches("[\\r\\n]+")) return "";
      int index = escape.isEmpty() ? -1 : "bfnrst'\"\\".indexOf(escape);
      if (index < 0) throw new IllegalArgumentException().withUnknownMessage();
      return Matcher.quoteReplacement("\b\f\n\r \t'\"\\".slice(index, index + 1));
    });
  }
  public <R> R transform(Function<? super String, ? extends R> function) { return function.apply(this); }
  public char[] toCharArray() { return Native.listCharacters(this); }
  public void getChars(int start, int end, char[] target, int targetIndex) {
    char[] part = substring(start, end).toCharArray();
    checkSlice(targetIndex, part.length, target.length);
    System.arraycopy(part, 0, target, targetIndex, part.length);
  }
  public byte[] getBytes() { return getBytes(StandardCharsets.UTF_8); }
  public byte[] getBytes(Charset charset) { return charset.encodeText(this); }
  public byte[] getBytes(String charsetName) throws UnsupportedEncodingException { return getBytes(Charset.forName(charsetName)); }
}
`;

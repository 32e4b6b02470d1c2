import { writeEach } from '../../classModel/writeRepeated';

export const STRING = String.raw`
package java.lang;

public interface CharSequence {
  int length();
  char charAt(int index);
  CharSequence subSequence(int start, int end);
  default boolean isEmpty() { return length() == 0; }
  default IntStream chars() { return IntStream.range(0, length()).map(index -> charAt(index)); }
}

public final class String implements CharSequence, Comparable<String>, Serializable {
  public static final Comparator<String> CASE_INSENSITIVE_ORDER = (a, b) -> a.compareToIgnoreCase(b);
  static String construct() { return ""; }
  static String construct(CharSequence text) { return text.toString(); }
  static String construct(char[] characters) { return valueOf(characters); }
  static String construct(char[] characters, int start, int count) { return valueOf(characters, start, count); }
  static String construct(byte[] bytes) {
    char[] unsigned = new char[bytes.length];
    for (int index = 0; index < bytes.length; index++) unsigned[index] = (char) (bytes[index] & 0xff);
    return Native.decodeUtf8(unsigned);
  }
  static String construct(byte[] bytes, Charset charset) { return construct(bytes); }
  static String construct(int[] codePoints, int start, int count) { return Arrays.stream(codePoints, start, start + count).mapToObj(Character::toString).collect(Collectors.joining()); }
  ${writeEach(['int', 'long', 'float', 'double', 'char', 'boolean', 'Object'], (type) => `public static String valueOf(${type} value) { return "" + value; }`)}
  public static String valueOf(char[] characters) { return valueOf(characters, 0, characters.length); }
  public static String valueOf(char[] characters, int start, int count) {
    if (start < 0 || count < 0 || count > characters.length - start) throw new StringIndexOutOfBoundsException("offset " + start + ", count " + count + ", length " + characters.length);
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
  public int codePointAt(int index) { charAt(index); return readCodePoint(index); }
  public int codePointCount(int start, int end) { return (int) substring(start, end).codePoints().count(); }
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
  public int indexOf(int character, int start) { return character < 0 ? -1 : find(Character.toString(character), start); }
  public int lastIndexOf(String text) { return lastIndexOf(text, length()); }
  public int lastIndexOf(String text, int start) { return start < 0 ? -1 : findLast(text.toString(), start); }
  public int lastIndexOf(int character) { return lastIndexOf(character, length()); }
  public int lastIndexOf(int character, int start) { return lastIndexOf(Character.toString(character), start); }
  public boolean contains(CharSequence text) { return indexOf(text.toString()) >= 0; }
  public boolean startsWith(String prefix) { return startsWith(prefix, 0); }
  public boolean startsWith(String prefix, int start) { return regionMatches(start, prefix, 0, prefix.length()); }
  public boolean endsWith(String suffix) { return startsWith(suffix, length() - suffix.length()); }
  public boolean regionMatches(int start, String other, int otherStart, int count) { return regionMatches(false, start, other, otherStart, count); }
  public boolean regionMatches(boolean ignoresCase, int start, String other, int otherStart, int count) {
    if (start < 0 || otherStart < 0 || start + count > length() || otherStart + count > other.length()) return false;
    String first = slice(start, start + count), second = other.slice(otherStart, otherStart + count);
    return ignoresCase ? first.equalsIgnoreCase(second) : first == second;
  }
  public boolean equals(Object other) { return this == other; }
  public boolean contentEquals(CharSequence other) { return this == other.toString(); }
  public boolean equalsIgnoreCase(String other) { return other != null && compareToIgnoreCase(other) == 0; }
  public int compareTo(String other) { return Native.compareOrdinal(this, other); }
  public int compareToIgnoreCase(String other) { return toLowerCase().compareTo(other.toLowerCase()); }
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
  public <R> R transform(Function<? super String, ? extends R> function) { return function.apply(this); }
  public char[] toCharArray() { return Native.listCharacters(this); }
  public void getChars(int start, int end, char[] target, int targetIndex) { System.arraycopy(toCharArray(), start, target, targetIndex, end - start); }
  public byte[] getBytes(Charset charset) { return getBytes(); }
  public byte[] getBytes() {
    byte[] unsigned = Native.encodeUtf8(this), bytes = new byte[unsigned.length];
    System.arraycopy(unsigned, 0, bytes, 0, bytes.length);
    return bytes;
  }
}
`;

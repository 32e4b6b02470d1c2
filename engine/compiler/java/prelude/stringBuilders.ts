import { writeEach } from '../../classModel/writeRepeated';

const APPENDED_TYPES = ['int', 'long', 'float', 'double', 'char', 'boolean', 'char[]', 'Object'];

/** The capacity has no effect, but programs print it. */
function writeBuilder(name: string): string {
  return `public final class ${name} implements CharSequence, Appendable, Comparable<${name}>, Serializable {
  private String text = "";
  private int capacity = 16;
  public ${name}() {}
  public ${name}(int capacity) { if (capacity < 0) throw new NegativeArraySizeException("" + capacity); this.capacity = capacity; }
  public ${name}(CharSequence initial) { text = initial.toString(); capacity += text.length(); }
  private ${name} store(String changed) { text = changed; ensureCapacity(changed.length()); return this; }
  public int capacity() { return capacity; }
  public void ensureCapacity(int minimum) { if (minimum > capacity) capacity = Math.max(minimum, 2 * capacity + 2); }
  public void trimToSize() { capacity = length(); }
  public ${name} append(String value) { return store(text + value); }
  ${writeEach(
    APPENDED_TYPES,
    (type) => `public ${name} append(${type} value) { return append(String.valueOf(value)); }
  public ${name} insert(int index, ${type} value) { return insertText(index, String.valueOf(value)); }`,
  )}
  public ${name} append(CharSequence value) { return append("" + value); }
  public ${name} append(CharSequence value, int start, int end) {
    if (start < 0 || start > end || end > value.length()) throw new IndexOutOfBoundsException("start " + start + ", end " + end + ", length " + value.length());
    return append(value.subSequence(start, end));
  }
  public ${name} append(char[] value, int start, int count) {
    if (start < 0 || count < 0 || start + count > value.length) throw new IndexOutOfBoundsException("start " + start + ", end " + (start + count) + ", length " + value.length);
    return append(String.valueOf(value, start, count));
  }
  public ${name} appendCodePoint(int codePoint) { return append(Character.toString(codePoint)); }
  private ${name} insertText(int index, String value) {
    if (index < 0 || index > length()) throw new StringIndexOutOfBoundsException("offset " + index + ", length " + length());
    return replace(index, index, value);
  }
  private void checkRange(int start, int end) {
    if (start < 0 || start > end || end > length()) throw new StringIndexOutOfBoundsException("start " + start + ", end " + end + ", length " + length());
  }
  public ${name} replace(int start, int end, String value) {
    checkRange(start, Math.min(end, length()));
    return store(text.slice(0, start) + value + text.slice(end, length()));
  }
  public ${name} delete(int start, int end) { return replace(start, end, ""); }
  public ${name} deleteCharAt(int index) { charAt(index); return delete(index, index + 1); }
  public void setCharAt(int index, char value) { charAt(index); replace(index, index + 1, "" + value); }
  public char charAt(int index) {
    if (index < 0 || index >= length()) throw new StringIndexOutOfBoundsException("index " + index + ", length " + length());
    return text.charCodeAt(index);
  }
  public void setLength(int length) {
    if (length < 0) throw new StringIndexOutOfBoundsException("String index out of range: " + length);
    store(length <= length() ? text.slice(0, length) : text + "\\0".repeat(length - length()));
  }
  public ${name} reverse() {
    String reversed = "";
    for (int index = text.length() - 1; index >= 0; index--) {
      boolean endsPair = index > 0 && text.readCodePoint(index - 1) > 0xffff;
      reversed += endsPair ? text.slice(--index, index + 2) : text.slice(index, index + 1);
    }
    return store(reversed);
  }
  public int length() { return text.length(); }
  public int codePointAt(int index) { return text.codePointAt(index); }
  public void getChars(int start, int end, char[] target, int targetIndex) { checkRange(start, end); text.getChars(start, end, target, targetIndex); }
  public int indexOf(String part) { return text.indexOf(part); }
  public int indexOf(String part, int start) { return text.indexOf(part, start); }
  public int lastIndexOf(String part) { return text.lastIndexOf(part); }
  public int lastIndexOf(String part, int start) { return text.lastIndexOf(part, start); }
  public int codePointBefore(int index) { return text.codePointBefore(index); }
  public int codePointCount(int start, int end) { return text.codePointCount(start, end); }
  public String substring(int start) { return substring(start, length()); }
  public String substring(int start, int end) { checkRange(start, end); return text.slice(start, end); }
  public CharSequence subSequence(int start, int end) { return substring(start, end); }
  public int compareTo(${name} other) { return text.compareTo(other.text); }
  public String toString() { return text; }
}`;
}

export const STRING_BUILDERS = `package java.lang;
${writeEach(['StringBuilder', 'StringBuffer'], writeBuilder)}`;

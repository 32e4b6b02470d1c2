import { writeEach } from '../../classModel/writeRepeated';
import { writeBoxMembers } from './numbers';

/** The constant and the Unicode abbreviation of each general category, at the index that is its value. */
const CATEGORIES =
  `UNASSIGNED:Cn UPPERCASE_LETTER:Lu LOWERCASE_LETTER:Ll TITLECASE_LETTER:Lt MODIFIER_LETTER:Lm
  OTHER_LETTER:Lo NON_SPACING_MARK:Mn ENCLOSING_MARK:Me COMBINING_SPACING_MARK:Mc DECIMAL_DIGIT_NUMBER:Nd
  LETTER_NUMBER:Nl OTHER_NUMBER:No SPACE_SEPARATOR:Zs LINE_SEPARATOR:Zl PARAGRAPH_SEPARATOR:Zp CONTROL:Cc FORMAT:Cf
  :Cn PRIVATE_USE:Co SURROGATE:Cs DASH_PUNCTUATION:Pd START_PUNCTUATION:Ps END_PUNCTUATION:Pe
  CONNECTOR_PUNCTUATION:Pc OTHER_PUNCTUATION:Po MATH_SYMBOL:Sm CURRENCY_SYMBOL:Sc MODIFIER_SYMBOL:Sk OTHER_SYMBOL:So
  INITIAL_QUOTE_PUNCTUATION:Pi FINAL_QUOTE_PUNCTUATION:Pf`
    .split(/\s+/)
    .map((entry) => entry.split(':'));

export const CHARACTERS = String.raw`
package java.lang;

public final class Character implements Comparable<Character>, Serializable {
  ${writeBoxMembers('char', false)}
  public static final char MIN_VALUE = 0, MAX_VALUE = 0xffff, MIN_SURROGATE = 0xd800, MAX_SURROGATE = 0xdfff;
  public static final int SIZE = 16, BYTES = 2, MIN_RADIX = 2, MAX_RADIX = 36, MIN_CODE_POINT = 0, MAX_CODE_POINT = 0x10ffff, MIN_SUPPLEMENTARY_CODE_POINT = 0x10000;
  ${writeEach([...CATEGORIES.entries()], ([value, [name]]) => name && `public static final byte ${name} = ${value};`)}
  public static int getType(int c) {
    String names = "${CATEGORIES.map(([, abbreviation]) => abbreviation).join('')}";
    for (int type = 0; 2 * type < names.length(); type++) if (Native.hasUnicodeProperty(c, names.slice(2 * type, 2 * type + 2))) return type;
    return UNASSIGNED;
  }
  public static int hashCode(char value) { return value; }
  public static int compare(char a, char b) { return a - b; }
  public static String toString(int codePoint) {
    if (!isValidCodePoint(codePoint)) throw new IllegalArgumentException("Not a valid Unicode code point: 0x" + Integer.toHexString(codePoint).toUpperCase());
    return Native.convertCodePointToString(codePoint);
  }
  public static char[] toChars(int codePoint) { return toString(codePoint).toCharArray(); }
  public static boolean isDigit(int c) { return c < 128 ? c >= '0' && c <= '9' : Native.hasUnicodeProperty(c, "Nd"); }
  public static boolean isUpperCase(int c) { return c < 128 ? c >= 'A' && c <= 'Z' : Native.hasUnicodeProperty(c, "Uppercase"); }
  public static boolean isLowerCase(int c) { return c < 128 ? c >= 'a' && c <= 'z' : Native.hasUnicodeProperty(c, "Lowercase"); }
  public static boolean isLetter(int c) { return c < 128 ? isUpperCase(c) || isLowerCase(c) : Native.hasUnicodeProperty(c, "L"); }
  ${writeEach(Object.entries({ Alphabetic: 'Alphabetic', SpaceChar: 'Z', ISOControl: 'Cc', TitleCase: 'Lt', Defined: 'Assigned', Ideographic: 'Ideographic', Mirrored: 'Bidi_Mirrored' }), ([name, property]) => `public static boolean is${name}(int c) { return Native.hasUnicodeProperty(c, "${property}"); }`)}
  public static boolean isLetterOrDigit(int c) { return isLetter(c) || isDigit(c); }
  public static boolean isWhitespace(int c) { return c < 128 ? (c >= 9 && c <= 13) || (c >= 28 && c <= 32) : isSpaceChar(c) && c != 0xa0 && c != 0x2007 && c != 0x202f; }
  ${writeEach(
    [
      ['Upper', "'a'", "'z'", '-'],
      ['Lower', "'A'", "'Z'", '+'],
    ],
    ([
      name,
      first,
      last,
      sign,
    ]) => `public static char to${name}Case(char c) { return (char) to${name}Case((int) c); }
  public static int to${name}Case(int c) {
    if (c < 128 || c > MAX_CODE_POINT) return c >= ${first} && c <= ${last} ? c ${sign} 32 : c;
    String changed = toString(c).to${name}Case();
    return changed.length() == charCount(c)${name === 'Lower' ? ' || c == 0x130' : ''} ? changed.codePointAt(0) : c;
  }`,
  )}
  // The digraphs from U+01C4 have a third case between their upper and lower ones.
  public static int toTitleCase(int c) { return c >= 0x1c4 && c <= 0x1cc ? c - (c - 0x1c4) % 3 + 1 : c >= 0x1f1 && c <= 0x1f3 ? 0x1f2 : toUpperCase(c); }
  public static char toTitleCase(char c) { return (char) toTitleCase((int) c); }
  public static boolean isJavaIdentifierStart(int c) { return isLetter(c) || getType(c) == LETTER_NUMBER || getType(c) == CURRENCY_SYMBOL || getType(c) == CONNECTOR_PUNCTUATION; }
  public static boolean isJavaIdentifierPart(int c) { return isJavaIdentifierStart(c) || isDigit(c) || isIdentifierIgnorable(c) || getType(c) == NON_SPACING_MARK || getType(c) == COMBINING_SPACING_MARK; }
  public static boolean isIdentifierIgnorable(int c) { return (isISOControl(c) && !isWhitespace(c)) || getType(c) == FORMAT; }
  public static boolean isHighSurrogate(char c) { return c >> 10 == 0xd800 >> 10; }
  public static boolean isLowSurrogate(char c) { return c >> 10 == 0xdc00 >> 10; }
  public static boolean isSurrogate(char c) { return isHighSurrogate(c) || isLowSurrogate(c); }
  public static boolean isSurrogatePair(char high, char low) { return isHighSurrogate(high) && isLowSurrogate(low); }
  public static int toCodePoint(char high, char low) { return (high - 0xd800 << 10) + low - 0xdc00 + MIN_SUPPLEMENTARY_CODE_POINT; }
  public static boolean isValidCodePoint(int c) { return c >= 0 && c <= MAX_CODE_POINT; }
  public static boolean isBmpCodePoint(int c) { return c >>> 16 == 0; }
  public static boolean isSupplementaryCodePoint(int c) { return isValidCodePoint(c) && !isBmpCodePoint(c); }
  public static int charCount(int codePoint) { return codePoint > 0xffff ? 2 : 1; }
  public static int codePointAt(CharSequence text, int index) { text.charAt(index); return text.toString().codePointAt(index); }
  public static int codePointAt(char[] text, int index) { return isHighSurrogate(text[index]) ? new String(text).codePointAt(index) : text[index]; }
  public static int getNumericValue(int c) { return digit(c, 36); }
  public static int digit(int c, int radix) {
    if (c >= 128 && (Native.hasUnicodeProperty(c, "N") || (c >= 0xff21 && c <= 0xff5a))) Native.throwFault("unsupported", "the value of a digit outside ASCII");
    int value = c >= 128 ? -1 : isDigit(c) ? c - '0' : isLetter(c) ? (c | 32) - 'a' + 10 : -1;
    return value < radix && radix >= MIN_RADIX && radix <= MAX_RADIX ? value : -1;
  }
  public static char forDigit(int digit, int radix) { return (char) (digit < 0 || digit >= radix || radix < MIN_RADIX || radix > MAX_RADIX ? 0 : digit < 10 ? '0' + digit : 'a' + digit - 10); }
}
`;

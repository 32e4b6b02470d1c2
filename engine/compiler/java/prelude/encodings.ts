export const CHARSETS = String.raw`
package java.nio.charset;

public final class Charset {
  private final String name;
  Charset(String name) { this.name = name; }
  public static Charset defaultCharset() { return StandardCharsets.UTF_8; }
  public static Charset forName(String name) {
    return switch (name.toUpperCase()) {
      case "UTF-8", "UTF8" -> StandardCharsets.UTF_8;
      case "US-ASCII", "ASCII" -> StandardCharsets.US_ASCII;
      case "ISO-8859-1" -> StandardCharsets.ISO_8859_1;
      case "UTF-16" -> StandardCharsets.UTF_16;
      case "UTF-16BE" -> StandardCharsets.UTF_16BE;
      case "UTF-16LE" -> StandardCharsets.UTF_16LE;
      default -> throw Helpers.failUnsupported("the charset " + name);
    };
  }
  public String name() { return name; }
  public String toString() { return name; }
  byte[] encodeText(String text) {
    if (name == "UTF-8") { byte[] unsigned = Native.encodeUtf8(text); byte[] signed = new byte[unsigned.length]; Native.copyElements(unsigned, 0, signed, 0, signed.length); return signed; }
    boolean isWide = name.startsWith("UTF-16");
    int[] units = (isWide ? (name == "UTF-16" && !text.isEmpty() ? (char) 0xfeff + text : text).chars() : text.codePoints()).toArray();
    byte[] bytes = new byte[units.length * (isWide ? 2 : 1)];
    for (int index = 0; index < bytes.length; index++)
      bytes[index] = (byte) (isWide ? units[index / 2] >> ((index % 2 == 0) == (name == "UTF-16LE") ? 0 : 8) : units[index] < (name == "US-ASCII" ? 128 : 256) ? units[index] : '?');
    return bytes;
  }
  String decodeBytes(byte[] bytes) {
    char[] units = new char[bytes.length];
    for (int index = 0; index < bytes.length; index++) units[index] = (char) (bytes[index] < 0 && name == "US-ASCII" ? 0xfffd : bytes[index] & 0xff);
    if (!name.startsWith("UTF-16")) return name == "UTF-8" ? Native.decodeUtf8(units) : new String(units);
    int mark = name == "UTF-16" && units.length > 1 ? units[0] << 8 | units[1] : 0, highOffset = name == "UTF-16LE" || mark == 0xfffe ? 1 : 0;
    String text = "";
    for (int index = mark == 0xfeff || mark == 0xfffe ? 2 : 0; index < units.length; index += 2) text += (char) (index + 1 < units.length ? units[index + highOffset] << 8 | units[index + 1 - highOffset] : 0xfffd);
    return text;
  }
}

public final class StandardCharsets {
  public static final Charset UTF_8 = new Charset("UTF-8"), US_ASCII = new Charset("US-ASCII"), ISO_8859_1 = new Charset("ISO-8859-1");
  public static final Charset UTF_16 = new Charset("UTF-16"), UTF_16BE = new Charset("UTF-16BE"), UTF_16LE = new Charset("UTF-16LE");
  private StandardCharsets() {}
}
`;

export const BASE_64 = String.raw`
package java.util;

public final class Base64 {
  private static final String DIGITS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";
  private Base64() {}
  private static final String URL_DIGITS = DIGITS.replace("+/", "-_");
  public static Encoder getEncoder() { return new Encoder(DIGITS, "="); }
  public static Decoder getDecoder() { return new Decoder(DIGITS); }
  public static Encoder getUrlEncoder() { return new Encoder(URL_DIGITS, "="); }
  public static Decoder getUrlDecoder() { return new Decoder(URL_DIGITS); }

  public static final class Encoder {
    private final String alphabet, padding;
    private Encoder(String alphabet, String padding) { this.alphabet = alphabet; this.padding = padding; }
    public Encoder withoutPadding() { return new Encoder(alphabet, ""); }
    public byte[] encode(byte[] bytes) { return encodeToString(bytes).getBytes(); }
    public String encodeToString(byte[] bytes) {
      String text = "";
      for (int bit = 0; bit < 8 * bytes.length; bit += 6) {
        int index = bit / 8, pair = (bytes[index] & 0xff) << 8 | (index + 1 < bytes.length ? bytes[index + 1] & 0xff : 0);
        text += alphabet.charAt(pair >> 10 - bit % 8 & 63);
      }
      return text + padding.repeat(-text.length() & 3);
    }
  }

  public static final class Decoder {
    private final String alphabet;
    private Decoder(String alphabet) { this.alphabet = alphabet; }
    public byte[] decode(byte[] text) { return decode(new String(text)); }
    public byte[] decode(String text) {
      String digits = text.replaceFirst("=+$", "");
      byte[] bytes = new byte[digits.length() * 6 / 8];
      for (int index = 0, bits = 0, bitCount = 0, byteCount = 0; index < digits.length(); index++) {
        int digit = alphabet.indexOf(digits.charAt(index));
        if (digit < 0) throw new IllegalArgumentException("Illegal base64 character " + Integer.toHexString(digits.charAt(index)));
        bits = bits << 6 | digit;
        if ((bitCount += 6) >= 8) bytes[byteCount++] = (byte) (bits >> (bitCount -= 8));
      }
      return bytes;
    }
  }
}
`;

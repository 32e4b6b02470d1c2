export const CHARSETS = String.raw`
package java.nio.charset;

public final class Charset {
  Charset() {}
  public String toString() { return "UTF-8"; }
}

public final class StandardCharsets {
  public static final Charset UTF_8 = new Charset();
  private StandardCharsets() {}
}
`;

export const BASE_64 = String.raw`
package java.util;

public final class Base64 {
  private static final String DIGITS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";
  private Base64() {}
  public static Encoder getEncoder() { return new Encoder(); }
  public static Decoder getDecoder() { return new Decoder(); }

  public static final class Encoder {
    private Encoder() {}
    public byte[] encode(byte[] bytes) { return encodeToString(bytes).getBytes(); }
    public String encodeToString(byte[] bytes) {
      String text = "";
      for (int bit = 0; bit < 8 * bytes.length; bit += 6) {
        int index = bit / 8, pair = (bytes[index] & 0xff) << 8 | (index + 1 < bytes.length ? bytes[index + 1] & 0xff : 0);
        text += DIGITS.charAt(pair >> 10 - bit % 8 & 63);
      }
      return text + "=".repeat(-text.length() & 3);
    }
  }

  public static final class Decoder {
    private Decoder() {}
    public byte[] decode(byte[] text) { return decode(new String(text)); }
    public byte[] decode(String text) {
      String digits = text.replaceFirst("=+$", "");
      byte[] bytes = new byte[digits.length() * 6 / 8];
      for (int index = 0, bits = 0, bitCount = 0, byteCount = 0; index < digits.length(); index++) {
        int digit = DIGITS.indexOf(digits.charAt(index));
        if (digit < 0) throw new IllegalArgumentException("Illegal base64 character " + Integer.toHexString(digits.charAt(index)));
        bits = bits << 6 | digit;
        if ((bitCount += 6) >= 8) bytes[byteCount++] = (byte) (bits >> (bitCount -= 8));
      }
      return bytes;
    }
  }
}
`;

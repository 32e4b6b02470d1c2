public class Main {
    static int crc32(byte[] data) {
        int crc = ~0;
        for (byte b : data) {
            crc ^= b & 0xff;
            for (int k = 0; k < 8; k++) crc = (crc >>> 1) ^ (0xEDB88320 & -(crc & 1));
        }
        return ~crc;
    }

    static long fnv(String text) {
        long hash = 0xcbf29ce484222325L;
        for (int i = 0; i < text.length(); i++) {
            hash ^= text.charAt(i);
            hash *= 0x100000001b3L;
        }
        return hash;
    }

    public static void main(String[] args) {
        System.out.printf("%08x %x %s%n", crc32("The quick brown fox".getBytes()), fnv("hello"),
            Long.toUnsignedString(fnv("a")));
        long state = 88172645463325252L;
        state ^= state << 13;
        state ^= state >>> 7;
        state ^= state << 17;
        System.out.println(state + " " + (short) state + " " + (state >>> 11) * 0x1.0p-53);
    }
}

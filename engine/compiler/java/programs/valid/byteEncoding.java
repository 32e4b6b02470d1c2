import java.nio.charset.StandardCharsets;
import java.util.*;

public class Main {
    public static void main(String[] args) {
        byte[] bytes = "Grüße".getBytes(StandardCharsets.UTF_8);
        StringBuilder hex = new StringBuilder();
        for (byte b : bytes) hex.append(String.format("%02X", b));
        System.out.println(hex + " " + new String(bytes, StandardCharsets.UTF_8).length());
        String encoded = Base64.getEncoder().encodeToString(bytes);
        System.out.println(encoded + " " + new String(Base64.getDecoder().decode(encoded)));
        System.out.println(String.format("%8s", Integer.toBinaryString(bytes[2] & 0xFF)).replace(' ', '0'));
    }
}

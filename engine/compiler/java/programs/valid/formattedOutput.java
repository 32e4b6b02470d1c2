import java.util.*;

public class Main {
    public static void main(String[] args) {
        System.out.printf("%d|%5d|%-5d|%05d|%,d|%+d|%(d%n", 1, 42, 42, -42, 1234567890L, 7, -7);
        System.out.printf("%f|%.2f|%10.3f|%-10.1f|%,.2f|%.0f|%08.2f%n", Math.PI, 2.675, 1.0005, 0.25f,
            1234567.891, 0.5, -3.14159);
        System.out.printf("%e|%.2E|%g|%g%n", 12345.678, 0.00012, 12345.678, 0.00001234);
        System.out.printf(
            "%s|%10s|%-10s|%.3s|%S|%c|%b|%B|%%%n", null, "right", "left", "truncate", "up", 'x', true, null);
        System.out.printf("%x|%X|%o|%#x|%08x|%02x%n", 255, -1, 8, 255, 48879L, (byte) -1);
        System.out.printf("%2$s %1$s %<s%n", "a", "b");
        System.out.println(String.format("%3d%%", 50) + "%s!".formatted(List.of(1)));
        try {
            System.out.printf("%d", 1.5);
        } catch (IllegalArgumentException e) {
            System.out.println(e);
        }
    }
}

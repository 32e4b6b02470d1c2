import java.util.*;
import java.util.stream.*;

public class Main {
    static final NavigableMap<Integer, String> NUMERALS = new TreeMap<Integer, String>() {
        {
            put(1000, "M");
            put(900, "CM");
            put(500, "D");
            put(400, "CD");
            put(100, "C");
            put(90, "XC");
            put(50, "L");
            put(40, "XL");
            put(10, "X");
            put(9, "IX");
            put(5, "V");
            put(4, "IV");
            put(1, "I");
        }
    };

    static String toRoman(int n) {
        int floor = NUMERALS.floorKey(n);
        return n == floor ? NUMERALS.get(n) : NUMERALS.get(floor) + toRoman(n - floor);
    }

    public static void main(String[] args) {
        IntStream.of(1999, 25, 944).forEach(n -> System.out.println(n + " = " + toRoman(n)));
    }
}

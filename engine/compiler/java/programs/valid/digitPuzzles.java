import java.util.*;

public class Main {
    public static void main(String[] args) {
        int num = 1234, reversed = 0;
        for (; num != 0; num /= 10) reversed = reversed * 10 + num % 10;
        System.out.println(reversed);
        long binary = 110110111;
        int decimal = 0, i = 0;
        while (binary != 0) {
            decimal += (binary % 10) * Math.pow(2, i++);
            binary /= 10;
        }
        System.out.println(decimal);
        Set<Long> seen = new HashSet<>();
        long n = 19;
        while (n != 1 && seen.add(n))
            n = String.valueOf(n).chars().map(Character::getNumericValue).mapToLong(d -> d * d).sum();
        System.out.println(seen + " " + (n == 1));
        double factorial = 1;
        for (int k = 1; k <= 22; k++)
            if ((factorial *= k) > 1e15)
                System.out.println(factorial);
    }
}

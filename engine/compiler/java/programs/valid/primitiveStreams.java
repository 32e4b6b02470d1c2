import java.util.*;
import java.util.stream.*;

public class Main {
    public static void main(String[] args) {
        System.out.println(IntStream.rangeClosed(1, 100).filter(n -> n % 3 == 0).sum() + " "
            + LongStream.rangeClosed(1, 20).reduce(1, (a, b) -> a * b) + " "
            + DoubleStream.of(0.1, 0.2, 0.3).sum());
        System.out.println(IntStream.of(4, 8, 15).summaryStatistics());
        System.out.println(
            IntStream.range(0, 5).mapToObj(i -> "x".repeat(i)).collect(Collectors.joining("|")));
        System.out.println("hello".chars()
                .filter(c -> "aeiou".indexOf(c) < 0)
                .mapToObj(c -> (char) c)
                .map(String::valueOf)
                .collect(Collectors.joining()));
        System.out.println(Arrays.stream(new int[] {3, 1, 2})
                .boxed()
                .sorted(Collections.reverseOrder())
                .mapToInt(Integer::intValue)
                .asDoubleStream()
                .map(Math::sqrt)
                .max()
                .getAsDouble());
        System.out.println("abc".chars()
                .collect(StringBuilder::new, StringBuilder::appendCodePoint, StringBuilder::append)
                .reverse());
    }
}

import java.util.*;
import java.util.stream.*;

public class Main {
    public static void main(String[] args) {
        List<String> words = List.of("stream", "map", "filter", "map", "reduce");
        System.out.println(
            words.stream().distinct().filter(w -> w.length() > 3).sorted().map(w -> w.charAt(0)).toList());
        System.out.println(words.stream().map(String::length).reduce(0, Integer::sum) + " "
            + words.stream().anyMatch(w -> w.startsWith("f"))
            + words.stream().max(Comparator.comparingInt(String::length)).get()
            + words.stream().skip(1).findFirst().get());
        System.out.println(
            Stream.of(List.of(1, 2), List.of(3)).flatMap(List::stream).reduce(1, (a, b) -> a * b));
        System.out.println(Stream.iterate(new int[] {0, 1}, f -> new int[] {f[1], f[0] + f[1]})
                .limit(10)
                .map(f -> f[0])
                .collect(Collectors.toList()));
        System.out.println(words.stream().reduce(0, (sum, w) -> sum + w.length(), Integer::sum));
        Stream.of(3, 1, 2)
            .peek(n -> System.out.print("a" + n))
            .filter(n -> n > 1)
            .peek(n -> System.out.print("b" + n))
            .sorted(Comparator.reverseOrder())
            .limit(1)
            .forEach(n -> System.out.println("c" + n));
        System.out.println(Stream.concat(Stream.of(1), Stream.of(2, 3)).dropWhile(n -> n < 2).count());
    }
}

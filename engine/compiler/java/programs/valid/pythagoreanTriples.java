import java.util.*;
import java.util.concurrent.atomic.*;
import java.util.stream.*;

public class Main {
    public static void main(String[] args) {
        IntStream.rangeClosed(1, 20)
            .boxed()
            .flatMap(a
                -> IntStream.rangeClosed(a, 20)
                    .filter(b -> Math.sqrt(a * a + b * b) % 1 == 0)
                    .mapToObj(b -> new int[] {a, b, (int) Math.sqrt(a * a + b * b)}))
            .map(Arrays::toString)
            .forEach(System.out::println);
        AtomicInteger counter = new AtomicInteger();
        System.out.println(Stream.of("a", "b", "c", "d", "e")
                .collect(Collectors.groupingBy(s -> counter.getAndIncrement() / 2))
                .values());
        PrimitiveIterator.OfInt squares = IntStream.iterate(1, n -> n + 1).map(n -> n * n).iterator();
        System.out.println(squares.nextInt() + squares.nextInt());
        Stream.Builder<String> builder = Stream.builder();
        System.out.println(builder.add("x").add("y").build().count());
    }
}

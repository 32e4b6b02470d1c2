import java.util.*;
import java.util.stream.*;

public class Main {
    public static void main(String[] args) {
        System.out.println(" " + Stream.of(1, 2, 3).peek(System.out::print).skip(1).limit(1).count());
        System.out.println(" " + Stream.concat(Stream.of(1), Stream.of(2)).peek(System.out::print).count());
        System.out.println(" " + new TreeSet<>(List.of(1, 2, 3)).stream().peek(System.out::print).sorted().findFirst());
        System.out.println(" " + IntStream.range(0, 4).peek(System.out::print).sorted().limit(1).sum());
        System.out.println(" " + Stream.of(1, 2).peek(System.out::print).collect(Collectors.summingInt(item -> { System.out.print("s"); return item; })));
    }
}

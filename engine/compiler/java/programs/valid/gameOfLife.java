import java.util.*;
import java.util.stream.*;

public class Main {
    public static void main(String[] args) {
        Set<List<Integer>> alive =
            Set.of(List.of(1, 0), List.of(2, 1), List.of(0, 2), List.of(1, 2), List.of(2, 2));
        for (int generation = 0; generation < 4; generation++) {
            final var current = alive;
            alive = current.stream()
                        .flatMap(c
                            -> IntStream.range(0, 9)
                                .filter(i -> i != 4)
                                .mapToObj(i -> List.of(c.get(0) + i % 3 - 1, c.get(1) + i / 3 - 1)))
                        .collect(Collectors.groupingBy(c -> c, Collectors.counting()))
                        .entrySet()
                        .stream()
                        .filter(e -> e.getValue() == 3 || e.getValue() == 2 && current.contains(e.getKey()))
                        .map(e -> e.getKey())
                        .collect(Collectors.toSet());
        }
        for (int y = 0; y < 4; y++) {
            for (int x = 0; x < 4; x++) System.out.print(alive.contains(Arrays.asList(x, y)) ? '#' : '.');
            System.out.println();
        }
    }
}

import java.util.*;
import java.util.function.*;

public class Main {
    public static void main(String[] args) {
        Function<Integer, Function<Integer, Integer>> add = a -> b -> a + b;
        System.out.println(add.apply(2).andThen(x -> x * 10).compose((Integer x) -> x + 1).apply(3));
        Predicate<String> empty = String::isEmpty;
        System.out.println(empty.negate().and(s -> s.length() < 3).test("ab"));
        BinaryOperator<Long> product = (var a, var b) -> a * b;
        System.out.println(product.apply(3L, 4L));
        List<Supplier<Integer>> suppliers = new ArrayList<>();
        for (int i = 0; i < 3; i++) {
            int square = i * i;
            suppliers.add(() -> square);
        }
        suppliers.forEach(s -> System.out.print(s.get()));
        int[] counter = {0};
        Runnable tick = () -> counter[0]++;
        tick.run();
        ((Runnable) () -> System.out.println(counter[0])).run();
        Map<String, BiFunction<Double, Double, Double>> operations =
            new TreeMap<>(Map.of("+", (a, b) -> a + b, "^", Math::pow));
        operations.forEach((name, f) -> System.out.println(name + f.apply(2.0, 3.0)));
        UnaryOperator<String> same = UnaryOperator.identity();
        System.out.println(same.apply("id"));
    }
}

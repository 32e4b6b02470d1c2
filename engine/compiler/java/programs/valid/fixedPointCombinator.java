import java.util.*;
import java.util.function.*;

public class Main {
    interface SelfApplying<F> extends Function<SelfApplying<F>, F> {}

    static <A, B> Function<A, B> fix(Function<Function<A, B>, Function<A, B>> f) {
        SelfApplying<Function<A, B>> r = w -> f.apply(x -> w.apply(w).apply(x));
        return r.apply(r);
    }

    @FunctionalInterface
    interface TriFunction<A, B, C, R> {
        R apply(A a, B b, C c);
    }

    static <T, R> Function<T, R> memoize(Function<T, R> f) {
        Map<T, R> cache = new HashMap<>();
        return t -> cache.computeIfAbsent(t, f);
    }

    public static void main(String[] args) {
        Function<Integer, Integer> fib = fix(f -> n -> n <= 2 ? 1 : f.apply(n - 1) + f.apply(n - 2));
        System.out.println(memoize(fib).apply(15));
        TriFunction<Integer, Double, String, String> show = (a, b, c) -> c + a * b;
        System.out.println(show.apply(2, 1.5, "="));
        List<Function<Double, Double>> steps = Arrays.asList(Math::sqrt, x -> x + 1, x -> x / 2);
        System.out.println(steps.stream().reduce(Function.identity(), Function::andThen).apply(5.0));
    }
}

import java.util.function.*;

public class Main {
    static class Box<T> {
        static int count;
        private T value;

        Box(T value) {
            this.value = value;
            count++;
        }

        T get() {
            return value;
        }

        <R> Box<R> map(Function<? super T, ? extends R> f) {
            return new Box<>(f.apply(value));
        }
    }

    static class NumberBox<N extends Number & Comparable<N>> extends Box<N> {
        NumberBox(N value) {
            super(value);
        }

        boolean exceeds(N other) {
            return get().compareTo(other) > 0 && get().doubleValue() > 0;
        }
    }

    static <T extends Comparable<? super T>> T largest(T a, T b) {
        return a.compareTo(b) >= 0 ? a : b;
    }

    static <E> void swap(E[] items, int i, int j) {
        E held = items[i];
        items[i] = items[j];
        items[j] = held;
    }

    public static void main(String[] args) {
        System.out.println(new Box<>("four").map(String::length).map(n -> n * 1.5).get());
        System.out.println(new NumberBox<>(5).exceeds(3) + " " + Box.count);
        int best = largest(3, 9);
        System.out.println(best + largest("a", "b") + Main.<Double>largest(1.0, 2.0));
        String[] words = {"x", "y"};
        swap(words, 0, 1);
        System.out.println(words[0]);
        System.out.println(new Box<>(1).getClass() == new Box<>("").getClass());
    }
}

import java.util.*;

public class Main {
    static <T> String compare(List<T> first, List<T> second) { return "same"; }
    static String compare(Object first, Object second) { return "different"; }

    static <T> String store(Collection<? super T> target, T item) { return "fits"; }
    static String store(Object target, Object item) { return "does not fit"; }

    static <T, S extends Set<T>> String merge(List<T> target, S source) { return "merged"; }
    static String merge(Object... parts) { return "separate"; }

    public static void main(String[] args) {
        List<Integer> counts = new ArrayList<>();
        List<Number> numbers = new ArrayList<>();
        Set<Integer> levels = new HashSet<>();
        System.out.println(compare(counts, counts) + ", " + compare(counts, numbers));
        System.out.println(store(numbers, 1) + ", " + store(counts, "one"));
        System.out.println(merge(counts, levels) + ", " + merge(numbers, levels));
    }
}

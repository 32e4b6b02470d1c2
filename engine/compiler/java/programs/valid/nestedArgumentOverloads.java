import java.util.*;

public class Main {
    static <T> String compare(List<List<T>> first, List<List<T>> second) { return "same"; }
    static String compare(Object first, Object second) { return "different"; }
    static <T> String pair(List<T> first, List<T> second) { return "same"; }
    static String pair(Object first, Object second) { return "different"; }

    public static void main(String[] args) {
        List<List<String>> names = new ArrayList<>();
        List<List<Integer>> numbers = new ArrayList<>();
        System.out.println(compare(names, names) + " " + compare(names, numbers));
        System.out.println(pair(names, names) + " " + pair(names, numbers));
        var inferred = List.of(1);
        System.out.println(pair(inferred, inferred) + " " + pair(List.of(1), List.of("a")));
    }
}

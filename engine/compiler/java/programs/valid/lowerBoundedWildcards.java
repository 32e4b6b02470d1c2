import java.util.*;

public class Main {
    static void describe(Object value) { System.out.println("object " + value); }
    static void describe(Integer value) { System.out.println("integer " + value); }

    static void fill(List<? super Integer> target, List<? extends Integer> source) {
        target.add(source.get(0));
        describe(target.get(0));
        describe(source.get(0));
        for (var item : target) describe(item);
        target.forEach(item -> System.out.println("item " + item));
    }

    public static void main(String[] args) {
        List<Number> numbers = new ArrayList<>(List.of(2.5));
        fill(numbers, List.of(7));
    }
}

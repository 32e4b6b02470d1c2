import java.util.*;

public class Main {
    static double total(Collection<? extends Number> numbers) {
        double sum = 0;
        for (Number n : numbers) sum += n.doubleValue();
        return sum;
    }

    static void addIntegers(List<? super Integer> target) {
        for (int i = 1; i <= 2; i++) target.add(i);
    }

    static void printAll(List<?> items) {
        for (Object item : items) System.out.print(item + " ");
        System.out.println();
    }

    static <T> void copy(List<? super T> target, List<? extends T> source) {
        for (T item : source) target.add(item);
    }

    public static void main(String[] args) {
        System.out.println(total(Arrays.asList(1, 2)) + total(List.of(1.5, 2L)));
        List<Number> numbers = new ArrayList<>();
        addIntegers(numbers);
        List<Object> objects = new ArrayList<>();
        copy(objects, numbers);
        copy(objects, List.of("s"));
        printAll(objects);
        Map<String, ? extends List<? extends Number>> table = Map.of("k", List.of(7));
        System.out.println(table.get("k").get(0).intValue());
    }
}

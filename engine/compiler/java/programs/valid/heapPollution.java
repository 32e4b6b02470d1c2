import java.util.*;

public class Main {
    static class Box<T> { T value; }

    static <T> T convert(Object value) { return (T) value; }

    static void attempt(Runnable action) {
        try {
            action.run();
        } catch (ClassCastException error) {
            System.out.println(error.getMessage());
        }
    }

    public static void main(String[] args) {
        List<Integer> numbers = new ArrayList<>(List.of(1));
        List raw = numbers;
        raw.add("two");
        Object second = numbers.get(1);
        System.out.println(second + " " + numbers.get(1) + " " + numbers);
        System.out.println((numbers.get(1) instanceof Integer) + " " + (CharSequence) ((List<Runnable>) raw).get(1));
        attempt(() -> System.out.println(numbers.get(1) + 1));
        attempt(() -> { for (int number : numbers) System.out.println(number); });
        attempt(() -> { for (Object item : numbers) System.out.println(item); });
        attempt(() -> numbers.forEach(number -> System.out.println(number * 2)));
        attempt(() -> { String text = convert(2.5); System.out.println(text); });
        Box<Integer> box = new Box<>();
        box.value = 1;
        box.value++;
        ((Box) box).value = "text";
        attempt(() -> System.out.println(box.value + 1));
        attempt(() -> new TreeSet<Object>(List.of("a", 1)));
        attempt(() -> Arrays.sort(new Object[] {1, 2.5}));
    }
}

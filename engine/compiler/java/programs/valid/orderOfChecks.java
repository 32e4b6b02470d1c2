import java.util.*;

public class Main {
    static int announce(int value) { System.out.print(value + " "); return value; }

    static void attempt(Runnable action) {
        try {
            action.run();
        } catch (RuntimeException error) {
            System.out.println(error.getClass().getSimpleName());
        }
    }

    public static void main(String[] args) {
        int[] numbers = new int[5];
        List<Integer> missing = args.length > 0 ? List.of() : null;
        attempt(() -> numbers[5] = 30 / 0);
        attempt(() -> numbers[announce(5)] = announce(1));
        attempt(() -> numbers[announce(5)] += announce(2));
        attempt(() -> missing.add(announce(3)));
        attempt(() -> { synchronized (missing) { announce(4); } });
        attempt(() -> System.arraycopy(numbers, 0, new long[5], 0, 1));
        attempt(() -> System.arraycopy(new Object[] {1}, 0, new String[1], 0, 1));
        attempt(() -> System.out.println(new int[0][-1].length));
        attempt(() -> Double.parseDouble("nan"));
        List<Integer> list = new ArrayList<>(List.of(1, 2));
        attempt(() -> list.forEach(list::remove));
        Map<Integer, Integer> memo = new TreeMap<>();
        attempt(() -> memo.computeIfAbsent(1, key -> memo.computeIfAbsent(2, other -> 3)));
    }
}

import java.util.*;

public class Main {
    static int sum(int... values) {
        int total = 0;
        for (int v : values) total += v;
        return total;
    }

    static String describe(String label, Object... items) {
        return label + items.length;
    }

    static String pick(int a, int b) {
        return "fixed";
    }

    static String pick(int... rest) {
        return "variable";
    }

    @SafeVarargs
    static <T> List<T> listOf(T... items) {
        return new ArrayList<>(Arrays.asList(items));
    }

    public static void main(String[] args) {
        System.out.println(sum() + " " + sum(1, 2, 3) + " " + sum(new int[] {4, 5}));
        System.out.println(describe("a") + describe("b", 1, "x")
            + describe("c", (Object[]) new String[] {"p", "q"}) + describe("d", new int[] {1, 2}));
        System.out.println(pick(1, 2) + pick(1));
        System.out.println(listOf(1, 2.5, "three"));
    }
}

import java.util.*;

public class Main {
    public static void main(String[] args) {
        PriorityQueue<Double> lower = new PriorityQueue<>(10, (a, b) -> - Double.compare(a, b)),
                              upper = new PriorityQueue<>();
        for (double x : new double[] {5, 15, 1, 3, 8.5}) {
            lower.add(x);
            upper.add(lower.remove());
            if (upper.size() > lower.size())
                lower.add(upper.remove());
            System.out.println(
                lower.size() > upper.size() ? lower.peek() : (lower.peek() + upper.peek()) / 2);
        }
        Object[] snapshot = lower.toArray();
        System.out.println(Arrays.toString(snapshot));
    }
}

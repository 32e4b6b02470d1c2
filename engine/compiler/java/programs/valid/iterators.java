import java.util.*;

public class Main {
    static class Range implements Iterable<Integer> {
        final int end;

        Range(int end) {
            this.end = end;
        }

        public Iterator<Integer> iterator() {
            return new Iterator<Integer>() {
                int current;
                public boolean hasNext() {
                    return current < end;
                }
                public Integer next() {
                    return current++;
                }
            };
        }
    }

    public static void main(String[] args) {
        List<Integer> numbers = new LinkedList<>();
        for (int n : new Range(6)) numbers.add(n);
        for (Iterator<Integer> it = numbers.iterator(); it.hasNext();)
            if (it.next() % 2 == 0)
                it.remove();
        ListIterator<Integer> cursor = numbers.listIterator();
        while (cursor.hasNext()) {
            int n = cursor.next();
            cursor.set(n * 10);
            if (n == 3)
                cursor.add(4);
        }
        while (cursor.hasPrevious()) System.out.print(cursor.previousIndex() + ":" + cursor.previous() + " ");
        new Range(2).forEach(System.out::println);
    }
}

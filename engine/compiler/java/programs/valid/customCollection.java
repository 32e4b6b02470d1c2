import java.util.*;

public class Main {
    static class Squares extends AbstractList<Integer> {
        private final int count;

        Squares(int count) {
            this.count = count;
        }

        @Override
        public Integer get(int index) {
            return index * index;
        }

        @Override
        public int size() {
            return count;
        }
    }

    static class Bag<T> extends ArrayList<T> {
        int additions;

        @Override
        public boolean add(T item) {
            additions++;
            return super.add(item);
        }
    }

    public static void main(String[] args) {
        List<Integer> squares = new Squares(5);
        System.out.println(squares + " " + squares.contains(9) + squares.stream().mapToInt(i -> i).sum());
        Bag<String> bag = new Bag<>();
        bag.add("a");
        bag.addAll(List.of("b", "c"));
        System.out.println(bag + " " + bag.additions);
    }
}

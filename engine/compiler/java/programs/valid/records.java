import java.util.*;

public class Main {
    record Point(int x, int y) implements Comparable<Point> {
        static final Point ORIGIN = new Point();
        Point {
            if (x < 0)
                throw new IllegalArgumentException("negative");
            y = Math.abs(y);
        }

        Point() {
            this(0, 0);
        }

        double distance() {
            return Math.hypot(x, y);
        }

        public int compareTo(Point other) {
            return Double.compare(distance(), other.distance());
        }
    }

    record Pair<A, B>(A first, B second) {
        <C> Pair<A, C> with(C value) {
            return new Pair<>(first, value);
        }
    }

    record Item(String name, double price, List<String> tags) {
        @Override
        public String name() {
            return name.toUpperCase();
        }
    }

    public static void main(String[] args) {
        Point p = new Point(3, -4);
        System.out.println(p + " " + p.distance() + " " + p.equals(new Point(3, 4)) + " " + p.hashCode());
        System.out.println(new HashSet<>(List.of(p, Point.ORIGIN, new Point(3, 4), new Point(1, 1))));
        var pair = new Pair<>("a", 1).with(2.5);
        System.out.println(pair + " " + (pair.second() * 2));
        Item item = new Item("pen", 1, List.of());
        System.out.println(item + item.name());
    }
}

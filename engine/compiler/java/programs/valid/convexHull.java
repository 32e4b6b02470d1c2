import java.util.*;
import java.util.stream.*;

public class Main {
    static class Point implements Comparable<Point> {
        private int x, y;

        public Point(int x, int y) {
            this.x = x;
            this.y = y;
        }

        @Override
        public int compareTo(Point o) {
            return Integer.compare(x, o.x);
        }

        @Override
        public String toString() {
            return String.format("(%d, %d)", x, y);
        }
    }

    private static boolean ccw(Point a, Point b, Point c) {
        return ((b.x - a.x) * (c.y - a.y)) > ((b.y - a.y) * (c.x - a.x));
    }

    public static void main(String[] args) {
        Random random = new Random(1);
        List<Point> points =
            Stream.generate(() -> new Point(random.nextInt(40) - 20, random.nextInt(40) - 20))
                .limit(80)
                .collect(Collectors.toList());
        points.sort(Point::compareTo);
        List<Point> hull = new ArrayList<>();
        for (int pass = 0; pass < 2; pass++) {
            int floor = hull.size() + 2;
            for (Point p : points) {
                while (hull.size() >= floor && !ccw(hull.get(hull.size() - 2), hull.get(hull.size() - 1), p))
                    hull.remove(hull.size() - 1);
                hull.add(p);
            }
            hull.remove(hull.size() - 1);
            Collections.reverse(points);
        }
        System.out.printf("Convex Hull: %s\n", hull);
    }
}

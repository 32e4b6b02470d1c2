import java.awt.Point;
import java.util.*;

public class Main {
    static final String[] MAZE = {"S..#....", ".#.#.##.", ".#...#..", ".####.#.", "......#E"};

    enum Direction {
        N(0, -1),
        E(1, 0),
        S(0, 1),
        W(-1, 0);
        final int dx, dy;
        Direction(int dx, int dy) {
            this.dx = dx;
            this.dy = dy;
        }
    }

    static class Node implements Comparable<Node> {
        Node parent;
        Point at;
        double g, h;

        Node(Node parent, Point at, double g, double h) {
            this.parent = parent;
            this.at = at;
            this.g = g;
            this.h = h;
        }

        @Override
        public int compareTo(Node that) {
            return (int) Math.signum((g + h) - (that.g + that.h));
        }
    }

    static boolean isOpen(Point p) {
        return p.y >= 0 && p.y < MAZE.length && p.x >= 0 && p.x < MAZE[0].length()
            && MAZE[p.y].charAt(p.x) != '#';
    }

    static List<Point> search(Point start, Point goal) {
        PriorityQueue<Node> open = new PriorityQueue<>();
        Set<Point> closed = new HashSet<>();
        open.add(new Node(null, start, 0, start.distance(goal)));
        while (!open.isEmpty()) {
            Node node = open.remove();
            if (node.at.equals(goal)) {
                LinkedList<Point> path = new LinkedList<>();
                for (; node != null; node = node.parent) path.addFirst(node.at);
                System.out.println("visited " + closed.size() + ", first " + closed.iterator().next());
                return path;
            }
            if (!closed.add(node.at))
                continue;
            for (Direction d : Direction.values()) {
                Point next = new Point(node.at.x + d.dx, node.at.y + d.dy);
                if (isOpen(next) && !closed.contains(next))
                    open.add(new Node(node, next, node.g + 1, next.distance(goal)));
            }
        }
        return Collections.emptyList();
    }

    public static void main(String[] args) {
        List<Point> path = search(new Point(0, 0), new Point(7, 4));
        StringBuilder[] rows = new StringBuilder[MAZE.length];
        for (int y = 0; y < rows.length; y++) rows[y] = new StringBuilder(MAZE[y]);
        for (Point p : path) rows[p.y].setCharAt(p.x, '*');
        System.out.println(String.join("\n", rows));
        System.out.println(path.size() - 1 + " steps");
    }
}

import java.util.*;

public class Main {
    static class Node {
        int data;
        Node left, right;

        Node(int d, Node l, Node r) {
            data = d;
            left = l;
            right = r;
        }
    }

    static class Pair<U, V> {
        public final U first;
        public final V second;

        private Pair(U first, V second) {
            this.first = first;
            this.second = second;
        }

        public static <U, V> Pair<U, V> of(U a, V b) {
            return new Pair<>(a, b);
        }
    }

    public static void main(String[] args) {
        Node root = new Node(
            1, new Node(2, null, new Node(4, null, null)), new Node(3, new Node(5, null, null), null));
        Map<Integer, Vector<Integer>> map = new TreeMap<>();
        Queue<Pair<Node, Integer>> q = new ArrayDeque<>();
        q.add(Pair.of(root, 0));
        while (!q.isEmpty()) {
            Node node = q.peek().first;
            int dist = q.poll().second;
            map.putIfAbsent(dist, new Vector<>());
            map.get(dist).add(node.data);
            if (node.left != null)
                q.add(Pair.of(node.left, dist - 1));
            if (node.right != null)
                q.add(Pair.of(node.right, dist + 1));
        }
        map.values().forEach(System.out::println);
    }
}

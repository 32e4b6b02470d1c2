public class Main {
    static class Tree<Key extends Comparable<Key>, Value> {
        private static final boolean RED = true, BLACK = false;
        private Node root;

        private class Node {
            private Key key;
            private Value value;
            private Node left, right;
            private boolean color = RED;

            Node(Key key, Value value) {
                this.key = key;
                this.value = value;
            }
        }

        private boolean isRed(Node x) {
            return x != null && x.color == RED;
        }

        private Node rotate(Node h, boolean toLeft) {
            Node x = toLeft ? h.right : h.left;
            if (toLeft) {
                h.right = x.left;
                x.left = h;
            } else {
                h.left = x.right;
                x.right = h;
            }
            x.color = h.color;
            h.color = RED;
            return x;
        }

        public void put(Key key, Value value) {
            root = put(root, key, value);
            root.color = BLACK;
        }

        private Node put(Node h, Key key, Value value) {
            if (h == null)
                return new Node(key, value);
            int cmp = key.compareTo(h.key);
            if (cmp < 0)
                h.left = put(h.left, key, value);
            else if (cmp > 0)
                h.right = put(h.right, key, value);
            else
                h.value = value;
            if (isRed(h.right) && !isRed(h.left))
                h = rotate(h, true);
            if (isRed(h.left) && isRed(h.left.left))
                h = rotate(h, false);
            if (isRed(h.left) && isRed(h.right)) {
                h.color ^= true;
                h.left.color = h.right.color = !h.color;
            }
            return h;
        }
    }

    static void print(Tree<String, Integer>.Node node, String indent) {
        if (node == null)
            return;
        System.out.println(indent + node.key + "=" + (node.value + 1) + (node.color ? " red" : ""));
        print(node.left, indent + "  ");
        print(node.right, indent + "  ");
    }

    public static void main(String[] args) {
        Tree<String, Integer> tree = new Tree<>();
        int i = 0;
        for (String key : "S E A R C H X M P L".split(" ")) tree.put(key, i++);
        print(tree.root, "");
    }
}

import java.util.*;

class AVLTree<T extends Comparable<T>> {
    private class Node {
        T key;
        int height = 1;
        Node left, right;

        Node(T key) {
            this.key = key;
        }
    }

    private Node root;

    private int height(Node n) {
        return n == null ? 0 : n.height;
    }

    private int balance(Node n) {
        return n == null ? 0 : height(n.left) - height(n.right);
    }

    private void update(Node n) {
        n.height = 1 + Math.max(height(n.left), height(n.right));
    }

    private Node rotateRight(Node y) {
        Node x = y.left;
        y.left = x.right;
        x.right = y;
        update(y);
        update(x);
        return x;
    }

    private Node rotateLeft(Node x) {
        Node y = x.right;
        x.right = y.left;
        y.left = x;
        update(x);
        update(y);
        return y;
    }

    private Node rebalance(Node n) {
        update(n);
        if (balance(n) > 1) {
            if (balance(n.left) < 0)
                n.left = rotateLeft(n.left);
            return rotateRight(n);
        }
        if (balance(n) < -1) {
            if (balance(n.right) > 0)
                n.right = rotateRight(n.right);
            return rotateLeft(n);
        }
        return n;
    }

    public void insert(T key) {
        root = insert(root, key);
    }

    private Node insert(Node n, T key) {
        if (n == null)
            return new Node(key);
        int cmp = key.compareTo(n.key);
        if (cmp < 0)
            n.left = insert(n.left, key);
        else if (cmp > 0)
            n.right = insert(n.right, key);
        return rebalance(n);
    }

    public void delete(T key) {
        root = delete(root, key);
    }

    private Node delete(Node n, T key) {
        if (n == null)
            return null;
        int cmp = key.compareTo(n.key);
        if (cmp < 0)
            n.left = delete(n.left, key);
        else if (cmp > 0)
            n.right = delete(n.right, key);
        else {
            if (n.left == null || n.right == null)
                return n.left == null ? n.right : n.left;
            Node min = n.right;
            while (min.left != null) min = min.left;
            n.key = min.key;
            n.right = delete(n.right, min.key);
        }
        return rebalance(n);
    }

    public List<List<T>> levels() {
        List<List<T>> result = new ArrayList<>();
        Queue<Node> queue = new LinkedList<>();
        queue.add(root);
        while (!queue.isEmpty()) {
            List<T> level = new ArrayList<>();
            for (int i = queue.size(); i > 0; i--) {
                Node n = queue.remove();
                level.add(n.key);
                if (n.left != null)
                    queue.add(n.left);
                if (n.right != null)
                    queue.add(n.right);
            }
            result.add(level);
        }
        return result;
    }
}

public class Main {
    public static void main(String[] args) {
        AVLTree<Integer> tree = new AVLTree<>();
        for (int i = 1; i <= 12; i++) tree.insert(i * 7 % 13);
        System.out.println(tree.levels());
        tree.delete(7);
        tree.delete(1);
        System.out.println(tree.levels());
    }
}

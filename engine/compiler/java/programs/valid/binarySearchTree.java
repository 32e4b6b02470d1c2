import java.util.*;

class Node {
    int key;
    Node left, right;

    public Node(int item) {
        key = item;
        left = right = null;
    }
}

class Main {
    Node root;

    Main() {
        root = null;
    }

    void insert(int key) {
        root = insertRec(root, key);
    }

    Node insertRec(Node root, int key) {
        if (root == null) {
            root = new Node(key);
            return root;
        } else if (key < root.key)
            root.left = insertRec(root.left, key);
        else if (key > root.key)
            root.right = insertRec(root.right, key);
        return root;
    }

    void inorder() {
        Stack<Node> s = new Stack<Node>();
        Node curr = root;
        while (curr != null || s.size() > 0) {
            while (curr != null) {
                s.push(curr);
                curr = curr.left;
            }
            curr = s.pop();
            System.out.print(curr.key + " ");
            curr = curr.right;
        }
    }

    boolean isBST(Node node, Integer min, Integer max) {
        if (node == null)
            return true;
        if ((min != null && node.key <= min) || (max != null && node.key >= max))
            return false;
        return isBST(node.left, min, node.key) && isBST(node.right, node.key, max);
    }

    public static void main(String[] args) {
        Main tree = new Main();
        for (int k : new int[] {50, 30, 20, 40, 70}) tree.insert(k);
        tree.inorder();
        System.out.println(tree.isBST(tree.root, null, null));
    }
}

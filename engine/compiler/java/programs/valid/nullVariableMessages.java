import java.util.*;

public class Main {
    static class Node {
        void link(Node next, int[] weights, long cost) {}
    }

    void useList(double weight) {
        List<String> names = null;
        names.size();
    }

    public static void main(String[] args) {
        long count = 1;
        String text = null;
        try {
            System.out.println(text.equals("a"));
        } catch (NullPointerException error) {
            System.out.println(error);
        }
        try {
            Node node = null;
            int[] weights = {};
            node.link(node, weights, count);
        } catch (NullPointerException error) {
            System.out.println(error.getMessage());
        }
        try {
            int[] numbers = null;
            System.out.println(numbers.length);
        } catch (NullPointerException error) {
            System.out.println(error.getMessage());
        }
        try {
            Node node = null;
            node.toString();
        } catch (NullPointerException error) {
            System.out.println(error.getMessage());
        }
        try {
            StringBuilder builder = null;
            builder.length();
        } catch (NullPointerException error) {
            System.out.println(error.getMessage());
        }
        try {
            new Main().useList(1);
        } catch (NullPointerException error) {
            System.out.println(error.getMessage());
        }
    }
}

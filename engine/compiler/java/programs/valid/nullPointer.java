import java.util.*;

public class Main {
    public static void main(String[] args) {
        String text = null;
        try {
            System.out.println(text.length());
        } catch (NullPointerException e) {
            System.out.println("Caught " + e.getClass().getName());
        } finally {
            System.out.println("finally");
        }
        int[] none = null;
        try {
            none[0]++;
        } catch (RuntimeException e) {
            System.out.println(e instanceof NullPointerException);
        }
        try {
            switch (text) {
                default:
                    System.out.println("no");
            }
        } catch (NullPointerException e) {
            System.out.println("switch");
        }
        try {
            new TreeMap<String, Integer>().put(null, 1);
        } catch (NullPointerException e) {
            System.out.println("key");
        }
    }
}

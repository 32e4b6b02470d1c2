import java.util.*;

public class Main {
    static void attempt(Runnable action) {
        try {
            action.run();
        } catch (RuntimeException error) {
            System.out.println(error);
        }
    }

    public static void main(String[] args) throws Exception {
        Vector<String> names = new Vector<>(2, 3);
        Collections.addAll(names, "a", "b", "c", "b");
        names.set(0, "z");
        names.remove(2);
        names.insertElementAt("y", 1);
        System.out.println(names + " " + names.capacity() + " " + names.indexOf("b", 3) + " " + names.lastIndexOf("b", 2));
        attempt(() -> names.get(9));
        attempt(() -> names.elementAt(9));
    }
}

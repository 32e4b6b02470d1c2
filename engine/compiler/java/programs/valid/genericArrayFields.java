import java.util.*;

public class Main {
    static class Box<T> {
        T[] items = (T[]) new Object[2];
        T[] getItems() { return items; }
    }

    public static void main(String[] args) {
        Box<String> box = new Box<>();
        Object[] objects = box.items;
        System.out.println(objects.length + " " + Arrays.toString(box.getItems()));
        box.items = new String[] {"a"};
        box.items[0] = "b";
        String[] names = box.getItems();
        System.out.println(names[0] + " " + box.items.length);
    }
}

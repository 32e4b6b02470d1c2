import java.util.*;

public class Main {
    static class Holder<T> {
        Object[] items;
        Holder(T[] items) { this.items = items; }
        T[] getItems() { return (T[]) items; }
        T[] copyItems() { return (T[]) Arrays.copyOf(items, 1); }
    }

    static <T> T[] castItems(Object[] items) { return (T[]) items; }

    public static void main(String[] args) {
        Holder<String> holder = new Holder<>(new String[] {"a", "b"});
        String[] names = holder.getItems();
        String[] copy = holder.copyItems();
        CharSequence[] texts = Main.<CharSequence>castItems(new String[] {"c"});
        String[] missing = Main.<String>castItems(null);
        System.out.println(names[1] + copy[0] + texts[0] + (missing == null));
    }
}

import java.util.*;

public class Main {
    public static void main(String[] args) {
        List<String> list = new ArrayList<>(Arrays.asList("d", "a", "c"));
        list.add(1, "b");
        list.set(0, "e");
        list.addAll(List.of("a", "f"));
        System.out.println(list + " " + list.indexOf("a") + list.lastIndexOf("a") + list.contains("z"));
        list.subList(1, 3).clear();
        list.removeIf(s -> s.equals("f"));
        list.replaceAll(String::toUpperCase);
        list.sort(null);
        System.out.println(list);
        String[] array = list.toArray(new String[0]);
        System.out.println(array.length + " " + list.equals(List.of("A", "C", "E")) + list.hashCode());
        try {
            for (String s : list) list.remove(s);
        } catch (ConcurrentModificationException e) {
            System.out.println("modified");
        }
        try {
            List.of(1).add(2);
        } catch (UnsupportedOperationException e) {
            System.out.println("immutable " + e.getMessage());
        }
        try {
            list.add(9, "x");
        } catch (IndexOutOfBoundsException e) {
            System.out.println(e.getMessage());
        }
    }
}

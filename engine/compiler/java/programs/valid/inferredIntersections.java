import java.util.*;

public class Main {
    interface Named {}
    interface Sized {}
    static class Box implements Named, Sized {}
    static class Bag implements Named, Sized {}
    static class Tag implements Named {}

    static String describe(Object value) { return "object"; }
    static String describe(Sized value) { return "sized"; }
    static String describe(Sized[] values) { return "sized array"; }
    static String compare(Object value) { return "object"; }
    static String compare(Comparable<?> value) { return "comparable"; }
    static String store(Object value) { return "object"; }
    static String store(java.io.Serializable value) { return "serializable"; }
    static <T> T pickFirst(T first, T second) { return first; }

    public static void main(String[] args) {
        boolean flag = args.length == 0;
        Box box = new Box();
        Bag bag = new Bag();
        var both = flag ? box : bag;
        System.out.println(describe(both));
        System.out.println(describe(flag ? box : bag));
        System.out.println(describe(List.of(box, bag).get(0)));
        System.out.println(describe(pickFirst(box, bag)));
        var items = List.of(box, bag);
        for (var item : items) System.out.println(describe(item));
        items.forEach(item -> System.out.println(describe(item)));
        System.out.println(items.stream().map(Main::describe).toList());
        System.out.println(describe(new ArrayList<>(items).get(0)));
        System.out.println(describe(items.stream().map(item -> item).findFirst().get()));
        var again = flag ? both : box;
        System.out.println(describe(again));
        System.out.println(compare(List.of(1, 2.5).get(0)));
        var copy = flag ? items : items;
        System.out.println(describe(copy.get(0)));
        System.out.println(store(List.of(1, "a").get(0)));
        var array = flag ? new Box[] {box} : new Bag[] {bag};
        System.out.println(describe(array) + " " + describe(array[0]));

        Named named = both;
        var widened = flag ? both : named;
        var mixed = flag ? both : new Tag();
        List<Named> declared = List.of(box, bag);
        System.out.println(describe(named) + " " + describe(widened) + " " + describe(mixed));
        System.out.println(describe(pickFirst(both, named)) + " " + describe(declared.get(0)));
        System.out.println(describe(List.of(box, bag, new Tag()).get(0)));
    }
}

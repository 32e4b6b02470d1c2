import java.util.*;

public class Main {
    interface Named { default String getName() { return "name"; } }
    interface Sized { default int getSize() { return 3; } }
    static class Box implements Named, Sized {}

    static String describe(Object value) { return "object"; }
    static String describe(Sized value) { return "sized"; }
    static <T extends Named & Sized> String describeBounded(T value) { return describe(value); }

    public static void main(String[] args) {
        Object box = new Box();
        System.out.println(describe((Named & Sized) box));
        var both = (Named & Sized) box;
        both = new Box();
        System.out.println(describe(both) + " " + both.getName() + " " + both.getSize());
        System.out.println(describeBounded(new Box()));
        Object text = "text";
        System.out.println(((CharSequence & Comparable<String>) text).length() + " " + (CharSequence & Comparable<String>) text);
    }
}

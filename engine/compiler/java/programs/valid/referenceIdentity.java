public class Main {
    static String shared = "hello";
    static final String PREFIX = "hel";

    static boolean areEqual(Object a, Object b) { return a == b || a != null && a.equals(b); }
    static <T> boolean areIdentical(T a, T b) { return a == b; }

    public static void main(String[] args) {
        String literal = "hello", start = "hel", joined = start + "lo";
        final String constantStart = "hel";
        final int width = 3, area = width * width;
        Object created = new String("hello"), other = literal;
        System.out.println((literal == shared) + " " + (literal == joined) + " " + (literal == constantStart + "lo") + " " + (PREFIX + "lo" == shared));
        System.out.println((created == other) + " " + (other == literal) + " " + areEqual(created, other));
        System.out.println(areIdentical(5, 5) + " " + areIdentical("a", "b") + " " + areIdentical(2.5, 2.5));
        System.out.println(start.toUpperCase() == "" || shared.substring(1) == literal);
        switch (9) { case area -> System.out.println("constant"); default -> {} }
    }
}

public class Main {
    static void show(long value) {
        System.out.println("long");
    }

    static void show(Integer value) {
        System.out.println("Integer");
    }

    static void show(Object value) {
        System.out.println("Object");
    }

    public static void main(String[] args) {
        Integer a = 127, b = 127, c = 1000, d = 1000;
        System.out.println((a == b) + " " + (c == d) + " " + c.equals(d) + " " + (c == 1000));
        a++;
        a += 5;
        System.out.println(a);
        show(1);
        show(a);
        show(1.5);
        show('c');
        Long total = 0L;
        total += 5;
        System.out.println(total.equals(5) + " " + total.equals(5L));
        Double half = 0.5;
        half *= 3;
        System.out.println(half);
        Character letter = 'a';
        letter++;
        System.out.println(letter);
        Object mixed = true ? 1 : 2.0;
        System.out.println(mixed);
        Integer missing = null;
        try {
            int value = missing;
        } catch (NullPointerException e) {
            System.out.println("null");
        }
        for (Object o : new Object[] {1, 1L, 1f, 1.0, 'c', (byte) 1, (short) 1, true, "s"})
            System.out.println(
                o.getClass().getSimpleName() + " " + (o instanceof Number) + " " + o.hashCode());
    }
}

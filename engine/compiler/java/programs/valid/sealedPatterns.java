public class Main {
    sealed interface Shape permits Circle, Square, Blob {}

    record Circle(double radius) implements Shape {}

    record Square(int side) implements Shape {}

    static non-sealed class Blob implements Shape {}

    static String describe(Object o) {
        if (o instanceof Circle s && s.radius() > 1)
            return "big " + s;
        else if (o instanceof Square s)
            return "square " + s.side();
        if (o instanceof int[] values)
            return "ints " + values.length;
        if (!(o instanceof String s))
            return "other";
        return s.toUpperCase();
    }

    public static void main(String[] args) {
        for (Object o :
            new Object[] {new Circle(2), new Circle(1), new Square(3), new Blob(), "text", null, new int[2]})
            System.out.println(describe(o));
    }
}

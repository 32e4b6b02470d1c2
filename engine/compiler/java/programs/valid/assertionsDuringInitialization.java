public class Main {
    static class Base {
        static { Derived.check("early"); }
    }

    static class Derived extends Base {
        static boolean log(String text) { System.out.println("evaluated " + text); return true; }
        static void check(String text) { assert log(text); System.out.println("checked " + text); }
    }

    public static void main(String[] args) {
        Derived.check("late");
    }
}

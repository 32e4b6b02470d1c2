import java.util.*;

class Base {
    static {
        System.out.println("Base static");
    }
    {
        System.out.println("Base block");
    }

    Base() {
        System.out.println("Base constructor " + describe());
    }

    String describe() {
        return "base";
    }
}

class Derived extends Base {
    static final int CONSTANT = 7;
    static int counter = Main.trace("Derived field");
    int size = 5;
    final List<String> names;
    static {
        System.out.println("Derived static");
    }
    {
        names = new ArrayList<>();
        System.out.println("Derived block " + size);
    }

    Derived() {
        System.out.println("Derived constructor");
    }

    String describe() {
        return "size " + size;
    }
}

public class Main {
    static {
        System.out.println("Main static");
    }

    static int trace(String text) {
        System.out.println(text);
        return 1;
    }

    public static void main(String[] args) {
        System.out.println(Derived.CONSTANT);
        new Derived();
        new Derived();
    }
}

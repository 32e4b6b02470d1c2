class Counter {
    static int instances;
    final int id;
    static final String NAME;
    static {
        NAME = "counter";
    }

    Counter() {
        id = ++instances;
    }

    static class Config {
        static boolean isVerbose = false;
    }
}

interface Limits {
    int MAX = 3;
}

public class Main implements Limits {
    static int x = 10;
    int y = 20;

    static void main(int n) {
        System.out.println("overloaded " + n);
    }

    public static void main(String[] args) {
        Counter a = new Counter(), b = new Counter();
        System.out.println(a.id + " " + b.instances + " " + Counter.NAME + MAX + Counter.Config.isVerbose);
        Main m = null;
        System.out.println(m.x);
        main(4);
        int x = 5;
        System.out.println(x + Main.x + new Main().y);
    }
}

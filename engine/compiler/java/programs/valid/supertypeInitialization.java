public class Main {
    static int counter;

    static int announce(String name) { System.out.println(name); return ++counter; }

    interface WithDefault { int ID = announce("with default"); default void run() {} }
    interface Plain { int ID = announce("plain"); }
    static class Base { static { announce("base"); } }
    static class Empty extends Base { static void call() { System.out.println("call"); } }
    static class Implementation implements Plain, WithDefault { static int id = announce("implementation"); }
    static class Snapshot { static int value = counter; static void touch() {} }

    public static void main(String[] args) {
        Empty.call();
        Snapshot.touch();
        new Implementation();
        System.out.println(Snapshot.value + " " + counter);
    }
}

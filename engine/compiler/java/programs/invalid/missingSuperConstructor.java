public class Main {
    static class Base {
        Base(int size) {}
    }

    static class Derived extends Base {
        Derived() {
            System.out.println(1);
        }
    }

    public static void main(String[] args) {}
}

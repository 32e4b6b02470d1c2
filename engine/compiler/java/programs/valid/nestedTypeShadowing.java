public class Main {
    static int count = 1;

    public static void main(String[] args) {
        class Part { String getName() { return "local"; } }
        new Object() {
            class Part { String getName() { return "member"; } }
            void print() { System.out.println(new Part().getName()); }
        }.print();
        Main missing = null;
        missing.count += 2;
        System.out.println(new Part().getName() + count);
    }
}

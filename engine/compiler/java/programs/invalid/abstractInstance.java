public class Main {
    static abstract class Shape {}

    public static void main(String[] args) {
        Shape shape = new Shape();
    }
}

public class Main {
    interface Shape {
        double area();
    }

    static class Dot implements Shape {}

    public static void main(String[] args) {}
}

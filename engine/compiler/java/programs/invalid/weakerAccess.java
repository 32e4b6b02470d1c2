public class Main {
    interface Shape {
        double area();
    }

    static class Dot implements Shape {
        double area() {
            return 0;
        }
    }

    public static void main(String[] args) {}
}

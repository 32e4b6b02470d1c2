public class Main {
    static final class Leaf {}

    static class Twig extends Leaf {}

    public static void main(String[] args) {}
}

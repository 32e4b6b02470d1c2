public class Main {
    public static void main(String[] args) {
        int n = 1;
        String word = switch (n) {
            case 1 -> "one";
        };
    }
}

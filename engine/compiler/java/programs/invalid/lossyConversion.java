public class Main {
    public static void main(String[] args) {
        long big = 1;
        int small = big;
    }
}

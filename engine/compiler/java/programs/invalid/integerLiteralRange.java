public class Main {
    public static void main(String[] args) {
        long fits = 3000000000L;
        long overflows = 3000000000;
    }
}

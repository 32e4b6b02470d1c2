public class Main {
    public static void main(String[] args) {
        byte fits = 127;
        byte overflows = 128;
    }
}

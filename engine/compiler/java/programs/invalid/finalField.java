public class Main {
    final int size;

    Main() {
        size = 1;
    }

    void grow() {
        size++;
    }

    public static void main(String[] args) {}
}

public class Main {
    static void load() {
        throw new Exception("failed");
    }

    public static void main(String[] args) {}
}

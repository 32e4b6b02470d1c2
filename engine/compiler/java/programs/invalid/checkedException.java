public class Main {
    static void load() throws Exception {}

    public static void main(String[] args) {
        load();
    }
}

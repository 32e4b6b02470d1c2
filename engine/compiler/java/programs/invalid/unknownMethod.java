public class Main {
    public static void main(String[] args) {
        String name = "a";
        System.out.println(name.size());
    }
}

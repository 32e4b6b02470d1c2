public class Main {
    int count;

    public static void main(String[] args) {
        System.out.println(count);
    }
}

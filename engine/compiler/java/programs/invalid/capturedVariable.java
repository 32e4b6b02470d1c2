public class Main {
    public static void main(String[] args) {
        int total = 0;
        Runnable show = () -> System.out.println(total);
        total++;
    }
}

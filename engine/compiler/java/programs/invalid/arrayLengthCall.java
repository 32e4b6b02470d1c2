public class Main {
    public static void main(String[] args) {
        int[] values = {1};
        System.out.println(values.length());
    }
}
